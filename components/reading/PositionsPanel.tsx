/** The table of every drawn point. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Explanation } from '@/components/chart/Explanation';
import { FactList } from '@/components/chart/FactList';
import { FACT_NAMES, isRetrograde, pointFacts } from '@/components/chart/point-facts';
import { RingGlyph } from '@/components/chart/RingGlyph';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { Button, Column, EmptyState, Glyph, List, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { signOf } from '@/hamburg/degrees';
import { pointPattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { useCopy } from '@/hooks/use-copy';
import { longitudeText } from '@/i18n/format';
import { tableText } from '@/records/table-text';
import { size, space } from '@/theme';
import { ShowOnDial } from './ShowOnDial';

export function PositionsPanel(): ReactNode {
    const { t } = useTranslation();
    const { points, view, horoscope } = useWorkspace();
    const { nameOf } = usePatternText();
    const copy = useCopy();
    const copyTable = (): void => {
        const header = (['point', ...FACT_NAMES] as const).map((name) => t(`reading.positions.${name}`));
        const rows = points.map((point) => {
            const facts = pointFacts(t, point, view.dial, horoscope.cuspsDeg);
            return [nameOf(point), ...FACT_NAMES.map((name) => facts[name])];
        });
        void copy(tableText([header, ...rows]));
    };
    if (points.length === 0) {
        return <EmptyState icon="eye" title={t('reading.noPoints.title')} text={t('reading.noPoints.text')} />;
    }
    return (
        <List
            data={points}
            renderItem={({ item }) => <PositionRow point={item} />}
            ListFooterComponent={
                <Button kind="third" icon="copy" label={t('reading.positions.copy')} onPress={copyTable} />
            }
            flush
        />
    );
}

function PositionRow({ point }: { point: DialPoint }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { view, horoscope } = useWorkspace();
    const { selected, select } = useSelection();
    const { nameOf } = usePatternText();
    const pattern = pointPattern(point);
    const unfolded = selected?.id === pattern.id;
    const facts = pointFacts(t, point, view.dial, horoscope.cuspsDeg);
    const onDial = t('dial.onDial', { position: facts.dial });
    const detail = [
        facts.house && t('names.house', { house: facts.house }),
        isRetrograde(point) && t('names.retrograde'),
        point.uncertaintyDeg && t('reading.uncertain'),
    ].filter(Boolean);
    return (
        <View style={styles.row}>
            <Touch
                label={[nameOf(point), facts.zodiac, onDial, ...detail].join(', ')}
                aria-expanded={unfolded}
                onPress={() => select(unfolded ? undefined : pattern)}
                style={styles.cells}
            >
                <RingGlyph point={point} />
                <Column gap="none" fill>
                    <Text variant="label" tone={unfolded ? 'gold' : 'text'}>
                        {nameOf(point)}
                    </Text>
                    {detail.length > 0 && (
                        <Text variant="caption" tone="quiet">
                            {detail.join(' · ')}
                        </Text>
                    )}
                </Column>
                <View style={styles.figures}>
                    <Text variant="figure" tone={unfolded ? 'gold' : 'text'}>
                        {longitudeText(t, point.lonDeg)}
                    </Text>
                    <Text variant="caption" tone="quiet">
                        {onDial}
                    </Text>
                </View>
                <Glyph name={signOf(point.lonDeg)} />
            </Touch>
            {unfolded && (
                <View style={styles.meaning}>
                    <FactList facts={facts} />
                    <Explanation pattern={pattern} />
                    <ShowOnDial />
                </View>
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    row: { borderBottomWidth: size.line, borderBottomColor: palette.hairline, paddingHorizontal: space.xs },
    cells: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
    figures: { alignItems: 'flex-end', flexShrink: 1 },
    meaning: { gap: space.md, paddingVertical: space.sm },
}));
