import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { FormulaMeaning } from '@/components/dictionary/FormulaMeaning';
import { Column, Divider, IconButton, Inline, Text } from '@/components/ui';
import { formatWithin } from '@/hamburg/degrees';
import type { Formula } from '@/hamburg/formula';
import { houseOf } from '@/hamburg/houses';
import type { Pattern } from '@/hamburg/pattern';
import { longitudeText } from '@/i18n/format';
import { space } from '@/theme';
import { FirstFew } from './FirstFew';
import { PatternRow } from './PatternRow';
import type { PlacedFormula } from './sensitive-model';
import { Tally } from './Tally';
import { useHouseSystem } from './use-house-system';

/** "Occupied by Mars, Saturn", or "Unoccupied". */
export function useOccupancy(): (placed: PlacedFormula) => string {
    const { t } = useTranslation();
    const { nameOf } = usePatternText();
    return ({ occupants }) =>
        occupants.length > 0
            ? t('reading.sensitive.occupied', { points: occupants.map(({ point }) => nameOf(point)).join(', ') })
            : t('reading.sensitive.unoccupied');
}

/** Inside a card: where a formula falls, what it means and what stands on it. */
export function SensitiveReading({ formula, placed }: { formula: Formula; placed: PlacedFormula }): ReactNode {
    const { t } = useTranslation();
    const { index, showDial } = useWorkspace();
    const { select } = useSelection();
    const { detailOf } = usePatternText();
    const { system, cuspsDeg } = useHouseSystem();
    const occupancyOf = useOccupancy();
    const { pattern, occupants, midpoints, expected } = placed;
    const lonDeg = pattern.axisDeg;
    const found: Pattern[] = [...occupants.map((occupant) => occupant.pattern), ...midpoints];

    const show = (): void => {
        select(pattern);
        showDial?.();
    };
    return (
        <>
            <Inline top>
                <Column gap="none" fill>
                    <Text variant="name" tone="gold">
                        {longitudeText(t, lonDeg)}
                    </Text>
                    <Text variant="small" tone="quiet">
                        {detailOf(pattern, t('dial.onDial', { position: formatWithin(lonDeg, index.dial) }))}
                    </Text>
                    {cuspsDeg.length > 0 && (
                        <Text variant="small" tone="quiet">
                            {`${t('names.house', { house: houseOf(lonDeg, cuspsDeg) })} (${t(`names.houseSystem.${system}`)})`}
                        </Text>
                    )}
                </Column>
                <IconButton icon="crosshair" tone="gold" label={t('reading.sensitive.point')} onPress={show} raised />
            </Inline>
            <FormulaMeaning formula={formula} />
            <Divider />
            <View>
                <Text variant="strong">{occupancyOf(placed)}</Text>
                <Tally wording="reading.sensitive.chance" found={found.length} expected={expected} />
            </View>
            <FirstFew>
                {found.map((each) => (
                    <View key={each.id} style={styles.row}>
                        <PatternRow pattern={each} />
                    </View>
                ))}
            </FirstFew>
        </>
    );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -space.sm, marginVertical: -space.xs } });
