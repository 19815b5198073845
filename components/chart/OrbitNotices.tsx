import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '@/components/ui';
import type { SmallBodies } from '@/hooks/use-small-bodies';
import { pointName } from '@/i18n/format';

/** Why some small bodies are not shown, or not yet. */
export function OrbitNotices({ smallBodies: { missing, pending } }: { smallBodies: SmallBodies }): ReactNode {
    const { t } = useTranslation();
    const names = missing.map((body) => pointName(t, body)).join(', ');
    return (
        <>
            {pending && (
                <Text variant="caption" tone="quiet">
                    {t('chart.computingOrbits')}
                </Text>
            )}
            {missing.length > 0 && <Notice text={t('chart.hiddenBodies', { names })} />}
        </>
    );
}
