/** What stands on the Vernal Point's or the Sun's axis, with its meaning. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { Meaning } from '@/components/dictionary/Meaning';
import { Button, Card, Column, Divider, Inline, Text, Tile } from '@/components/ui';
import { combinationHeadword } from '@/content/headwords';
import { formatSignedOrb } from '@/hamburg/degrees';
import { pointPattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { space } from '@/theme';
import { dayAxis } from './day-axis';

const FIRST_READINGS = 3;

export function AxisCard({ rootKey }: { rootKey: 'vernalPoint' | 'sun' }): ReactNode {
    const { t } = useTranslation();
    const root = useWorkspace().index.points.find(({ key }) => key === rootKey);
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
            </Inline>
            <Divider />
            {root ? <Readings root={root} /> : <Text tone="reading">{t('today.axis.hidden')}</Text>}
        </Card>
    );
}

function Readings({ root }: { root: DialPoint }): ReactNode {
    const { t } = useTranslation();
    const { index, showDial } = useWorkspace();
    const { select } = useSelection();
    const { titleOf } = usePatternText();
    const [unrolled, setUnrolled] = useState(false);
    const patterns = dayAxis(index, root);
    const more = patterns.length - FIRST_READINGS;
    const headwords = (unrolled ? patterns : patterns.slice(0, FIRST_READINGS)).map((pattern) => ({
        ...combinationHeadword(pattern.points.map(({ key }) => key)),
        label: `${titleOf(pattern)}\u2003${formatSignedOrb(pattern.orbDeg)}`,
    }));

    const turnPointer = (): void => {
        select(pointPattern(root));
        showDial?.();
    };
    if (patterns.length === 0) return <Text tone="reading">{t('today.axis.empty')}</Text>;
    return (
        <>
            <Meaning of={headwords} />
            <Inline gap="none" wrap style={styles.actions}>
                <Button kind="third" icon="crosshair" label={t('dial.showOnDial')} onPress={turnPointer} />
                {more > 0 && (
                    <Button
                        kind="third"
                        label={unrolled ? t('today.axis.fewer') : t('today.axis.more', { number: more })}
                        onPress={() => setUnrolled(!unrolled)}
                    />
                )}
            </Inline>
        </>
    );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'space-between', columnGap: space.md } });
