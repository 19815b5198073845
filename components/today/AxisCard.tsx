/** What stands on the Vernal Point's or the Sun's axis, with its meaning. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { WithDictionary } from '@/components/dictionary/WithDictionary';
import { FirstFew } from '@/components/reading/FirstFew';
import { Card, Column, IconButton, Inline, Text, Tile } from '@/components/ui';
import { pointPattern } from '@/hamburg/pattern';
import { AxisReading } from './AxisReading';
import { dayAxis } from './day-axis';

export function AxisCard({ rootKey }: { rootKey: 'vernalPoint' | 'sun' }): ReactNode {
    const { t } = useTranslation();
    const { index, showDial } = useWorkspace();
    const { select } = useSelection();
    const root = index.points.find(({ key }) => key === rootKey);
    const patterns = root ? dayAxis(index, root) : [];

    const turnPointer = (): void => {
        select(root && pointPattern(root));
        showDial?.();
    };
    return (
        <Card role="group" aria-label={t(`today.axis.${rootKey}.lead`)}>
            <Inline gap="md">
                <Tile glyphs={[rootKey]} />
                <Column gap="none" fill>
                    <Text role="heading" aria-level={2} variant="name">
                        {t(`today.axis.${rootKey}.title`)}
                    </Text>
                    <Text variant="small" tone="quiet">
                        {t(`today.axis.${rootKey}.lead`)}
                    </Text>
                </Column>
                {root && <IconButton icon="crosshair" label={t('dial.showOnDial')} onPress={turnPointer} raised />}
            </Inline>
            {patterns.length > 0 ? (
                <WithDictionary>
                    {(dictionary) => (
                        <FirstFew>
                            {patterns.map((pattern) => (
                                <AxisReading key={pattern.id} pattern={pattern} dictionary={dictionary} />
                            ))}
                        </FirstFew>
                    )}
                </WithDictionary>
            ) : (
                <Text variant="small" tone="reading">
                    {t(root ? 'today.axis.empty' : 'today.axis.hidden')}
                </Text>
            )}
        </Card>
    );
}
