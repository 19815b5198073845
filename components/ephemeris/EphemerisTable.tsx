/**
 * A table that scrolls both ways. Its header stands outside the list of rows, and each date slides by as much as the
 * table has scrolled sideways, so both stay in view. Only the rows and columns near the screen are drawn.
 */
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
    useAnimatedReaction,
    useAnimatedScrollHandler,
    useAnimatedStyle,
    useSharedValue,
    type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Glyph, List, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { dateText, pointName } from '@/i18n/format';
import { size, space } from '@/theme';
import { rowCells, type Cell, type Columns } from './ephemeris-model';
import { cellWriter } from './ephemeris-text';

const FIRST_ROWS = 12;
const SCREENS_DRAWN = 3;

interface TableProps {
    clocks: readonly string[];
    columns: Columns;
    onOpen: (clock: string) => void;
}

export function EphemerisTable({ clocks, columns, onOpen }: TableProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { width: screenWidth, fontScale } = useWindowDimensions();
    const width = size.tableCell * fontScale;
    const scrolled = useSharedValue(0);
    const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrolled.set(contentOffset.x));
    const [screens, setScreens] = useState(0);
    useAnimatedReaction(
        () => Math.round(scrolled.get() / screenWidth),
        (now, before) => {
            if (now !== before) scheduleOnRN(setScreens, now);
        },
    );
    const columnAt = (screen: number): number => Math.max(0, Math.round((screen * screenWidth) / width));
    // The first frame holds only the columns in view.
    const settled = useDeferredValue(true, false);
    const inView = Math.ceil((screenWidth - size.tableDate * fontScale) / width);
    const drawn = { from: columnAt(screens - 1), to: settled ? columnAt(screens - 1 + SCREENS_DRAWN) : inView };

    const writeCell = cellWriter(t);
    const names = columns.points.map((key) => pointName(t, key));
    const describe = (cell: Cell | undefined, column: number): string => `${names[column]} ${writeCell(cell)}`;
    return (
        <Animated.ScrollView
            horizontal
            bounces={false}
            scrollEventThrottle={1}
            onScroll={onScroll}
            contentContainerStyle={styles.grow}
            style={styles.table}
        >
            <View role="group" aria-label={t('ephemeris.title')} style={styles.grow}>
                <View style={[styles.row, styles.header]}>
                    <DateCell scrolled={scrolled} text={t('form.date.label')} />
                    {columns.points.slice(0, settled ? undefined : inView).map((key, column) => (
                        <View key={key} style={[styles.heading, { width }]}>
                            <Glyph name={key} />
                            <Text variant="tiny" tone="reading" centred>
                                {names[column]}
                            </Text>
                        </View>
                    ))}
                </View>
                <List
                    data={clocks}
                    keyExtractor={(_, row) => String(row)}
                    renderItem={({ item }) => (
                        <Row
                            clock={item}
                            columns={columns}
                            width={width}
                            scrolled={scrolled}
                            drawn={drawn}
                            describe={describe}
                            onOpen={onOpen}
                        />
                    )}
                    initialNumToRender={FIRST_ROWS}
                    windowSize={SCREENS_DRAWN}
                    nestedScrollEnabled
                    style={styles.table}
                    flush
                />
            </View>
        </Animated.ScrollView>
    );
}

interface RowProps extends Omit<TableProps, 'clocks'> {
    clock: string;
    /** Of one cell. */
    width: number;
    scrolled: SharedValue<number>;
    /** The columns to draw, up to but without `to`. */
    drawn: { from: number; to: number };
    describe: (cell: Cell | undefined, column: number) => string;
}

function Row({ clock, columns, width, scrolled, drawn, describe, onOpen }: RowProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const cells = rowCells(clock, columns);
    const date = dateText(t, clock);
    return (
        <Touch label={[date, ...cells.map(describe)].join(', ')} onPress={() => onOpen(clock)} style={styles.row}>
            <DateCell scrolled={scrolled} text={dateText(t, clock, 'shortMonth')} />
            <View style={{ width: width * drawn.from }} />
            {cells.slice(drawn.from, drawn.to).map((cell, place) => (
                <PositionCell key={drawn.from + place} cell={cell} width={width} />
            ))}
        </Touch>
    );
}

function PositionCell({ cell, width }: { cell?: Cell; width: number }): ReactNode {
    const styles = useStyles();
    const { t } = useTranslation();
    return (
        <View style={[styles.cell, { width }]}>
            <Text variant="caption" tone={cell?.retrograde ? 'error' : 'text'}>
                {cell?.retrograde && `${t('names.retrogradeMark')} `}
                {cell?.degrees ?? '–'}
            </Text>
            {cell?.sign && <Glyph name={cell.sign} size={size.smallGlyph} />}
        </View>
    );
}

function DateCell({ scrolled, text }: { scrolled: SharedValue<number>; text: string }): ReactNode {
    const styles = useStyles();
    const width = size.tableDate * useWindowDimensions().fontScale;
    const held = useAnimatedStyle(() => ({ transform: [{ translateX: scrolled.get() }] }));
    return (
        <Animated.View style={[styles.date, { width }, held]}>
            <Text variant="caption" tone="reading">
                {text}
            </Text>
        </Animated.View>
    );
}

const useStyles = themedStyles((palette) => ({
    table: { flex: 1 },
    grow: { flexGrow: 1 },
    row: { flexDirection: 'row', borderBottomWidth: size.line, borderBottomColor: palette.hairline },
    header: { backgroundColor: palette.card },
    heading: { alignItems: 'center', paddingVertical: space.sm, paddingLeft: space.sm },
    date: {
        zIndex: 1,
        alignItems: 'flex-end',
        justifyContent: 'center',
        paddingRight: space.sm,
        backgroundColor: palette.card,
    },
    cell: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: space.xs,
        paddingRight: space.sm,
    },
}));
