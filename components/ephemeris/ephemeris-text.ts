/** An ephemeris in words: for the clipboard, and for screen readers. */
import type { TFunction } from 'i18next';
import { SIGNS } from '@/hamburg/degrees';
import { DIAL_NAMES, pointName, timeText } from '@/i18n/format';
import { tableText } from '@/records/table-text';
import { writeOffset } from '@/records/write-place';
import { offsetsOfClock } from '@/records/zones';
import { rowCells, type Cell, type Columns } from './ephemeris-model';

/** Looks its few words up once: a table has thousands of cells. */
export function cellWriter(t: TFunction): (cell?: Cell) => string {
    const signs = Object.fromEntries(SIGNS.map((sign) => [sign, ` ${t(`names.sign.${sign}`)}`]));
    const mark = ` ${t('names.retrogradeMark')}`;
    return (cell) => (cell ? cell.degrees + (cell.sign ? signs[cell.sign] : '') + (cell.retrograde ? mark : '') : '');
}

export function ephemerisText(t: TFunction, clocks: readonly string[], columns: Columns): string {
    const { points, scale, place } = columns;
    const writeCell = cellWriter(t);
    const onDial = scale === 'signs' ? '' : ` (${DIAL_NAMES[scale]})`;
    const names = points.map((key) => pointName(t, key) + onDial);
    const rows = clocks.map((clock) => [
        clock.slice(0, 10),
        timeText(clock),
        writeOffset(offsetsOfClock(place, clock).offsets[0].utcOffsetMinutes),
        ...rowCells(clock, columns).map(writeCell),
    ]);
    return tableText([[t('form.date.label'), t('form.time.label'), t('ephemeris.clock.label'), ...names], ...rows]);
}
