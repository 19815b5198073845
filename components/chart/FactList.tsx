import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline, Text } from '@/components/ui';
import { FACT_NAMES, type PointFacts } from './point-facts';

export function FactList({ facts }: { facts: PointFacts }): ReactNode {
    const { t } = useTranslation();
    return (
        <Column gap="xs">
            {FACT_NAMES.filter((name) => facts[name]).map((name) => (
                <Inline key={name}>
                    <Text variant="small" tone="quiet" fill>
                        {t(`reading.positions.${name}`)}
                    </Text>
                    <Text variant="figure">{facts[name]}</Text>
                </Inline>
            ))}
        </Column>
    );
}
