/** The cusps of every system side by side. The houses' own column stays put while the systems scroll. */
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useWorkspace } from '@/components/chart/workspace-context';
import { Column, Glyph, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { formatHouseCell, houseTable, type HouseRow } from '@/hamburg/houses';
import { houseColumnWidth, radius, size, space } from '@/theme';
import { TurnToHouses } from './TurnToHouses';
import { useHouseSystem } from './use-house-system';

/** Drawn with the tap that opens the table; the others follow at once. */
const FIRST_ROWS = 3;

export function HouseTable(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { horoscope, pointer } = useWorkspace();
    const { offered, chosen, choose, cuspsDeg } = useHouseSystem();
    const { fontScale } = useWindowDimensions();
    const [tapped, setTapped] = useState<number>();
    const table = houseTable(horoscope);
    const rows = table.slice(0, useDeferredValue(table.length, FIRST_ROWS));
    const width = houseColumnWidth.cell * fontScale;

    const headerOf = ({ house, sign }: HouseRow): string =>
        `${t('names.house', { house })}, ${t(`names.sign.${sign}`)}`;
    const turnTo = ({ house }: HouseRow): void => {
        setTapped(house);
        pointer.turnTo(cuspsDeg[house - 1]);
    };
    return (
        <Column gap="sm">
            <View style={styles.table}>
                <View style={[styles.headers, { width: houseColumnWidth.header * fontScale }]}>
                    {rows.map((row) => (
                        <Touch
                            key={row.house}
                            label={headerOf(row)}
                            onPress={() => turnTo(row)}
                            style={[styles.row, styles.header, row.house === tapped && styles.tapped]}
                        >
                            <Text variant="figure">{row.house}</Text>
                            <Glyph name={row.sign} />
                        </Touch>
                    ))}
                </View>
                <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.systems}>
                    <View role="radiogroup" aria-label={t('reading.houses.system')} style={styles.names}>
                        {offered.map(({ value, label }) => (
                            <Touch
                                key={value}
                                role="radio"
                                label={label}
                                aria-checked={value === chosen}
                                onPress={() => choose(value)}
                                style={[styles.name, { width }]}
                            >
                                <View style={[styles.pill, value === chosen && styles.chosen]}>
                                    <Text
                                        variant="tiny"
                                        tone={value === chosen ? 'onChosen' : 'reading'}
                                        numberOfLines={2}
                                        centred
                                    >
                                        {label}
                                    </Text>
                                </View>
                            </Touch>
                        ))}
                    </View>
                    {rows.map((row) => (
                        <Touch
                            key={row.house}
                            label={[
                                headerOf(row),
                                ...row.cells.map((cell, place) => `${offered[place].label} ${formatHouseCell(cell)}`),
                            ].join(', ')}
                            onPress={() => turnTo(row)}
                            style={[styles.row, row.house === tapped && styles.tapped]}
                        >
                            {row.cells.map((cell) => (
                                <Text
                                    key={cell.column}
                                    variant="figure"
                                    tone={cell.column === chosen ? 'text' : 'quiet'}
                                    style={[styles.cell, { width }]}
                                >
                                    {formatHouseCell(cell)}
                                </Text>
                            ))}
                        </Touch>
                    ))}
                </ScrollView>
            </View>
            <Text variant="caption" tone="quiet">
                {t('reading.houses.legend')}
            </Text>
            <TurnToHouses />
        </Column>
    );
}

const useStyles = themedStyles((palette) => ({
    table: { flexDirection: 'row', borderRadius: radius.row, backgroundColor: palette.card, overflow: 'hidden' },
    headers: { paddingTop: size.touch, backgroundColor: palette.raised },
    header: { justifyContent: 'flex-end', gap: space.xs, paddingRight: space.sm },
    systems: { flexDirection: 'column', flexGrow: 1 },
    names: { flexDirection: 'row', height: size.touch },
    name: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xs },
    pill: {
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.field,
        backgroundColor: palette.chip,
    },
    chosen: { backgroundColor: palette.chosen },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        height: size.touch,
        borderTopWidth: size.line,
        borderTopColor: palette.hairline,
    },
    tapped: { backgroundColor: palette.goldSoft },
    cell: { flexGrow: 1, paddingRight: space.sm, textAlign: 'right' },
}));
