import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Inline, Text } from '@/components/ui';
import { countText } from '@/i18n/format';

/** A few counts side by side. The first is the key figure. */
export function Tally({ counts }: { counts: readonly { label: string; count: number }[] }): ReactNode {
    const { t } = useTranslation();
    return (
        <Card>
            <Inline gap="xs" top>
                {counts.map(({ label, count }, place) => (
                    <Column
                        key={label}
                        accessible
                        role="group"
                        aria-label={`${label}: ${count}`}
                        gap="none"
                        fill
                        centred
                    >
                        <Text
                            variant="title"
                            tone={place === 0 ? 'gold' : 'text'}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                        >
                            {countText(t, count)}
                        </Text>
                        <Text variant="caption" tone="quiet" centred>
                            {label}
                        </Text>
                    </Column>
                ))}
            </Inline>
        </Card>
    );
}
