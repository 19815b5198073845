/** Dates, positions and numbers in the user's language. No `Intl`: Hermes shifts old dates. */
import type { ParseKeys, TFunction } from 'i18next';
import { formatWithin, signOf, type Precision } from '@/hamburg/degrees';
import type { Dial } from '@/hamburg/dials';
import { OPERATORS, type Formula, type Term } from '@/hamburg/formula';
import type { PointKey } from '@/hamburg/points';
import type { ClockMoment } from '@/records/chart';
import { writeOffset } from '@/records/write-place';

/** As the school writes them. */
export const DIAL_NAMES: Record<Dial, string> = {
    360: '360°',
    90: '90°',
    22.5: '22°30′',
    5.625: '5°37′',
    1.40625: '1°24′',
};

export function pointName(t: TFunction, key: PointKey): string {
    return t(`names.point.${key}`);
}

const WRITTEN_OPERATORS: Record<string, string> = { '/': '/', '+': ' + ', '-': ' − ', '': '' };

/** `Sun/Moon`, `Venus + Mars − Cupido`. */
export function formulaText<T extends Term>(
    { kind, terms }: { kind: Formula['kind']; terms: readonly T[] },
    nameOf: (term: T) => string,
): string {
    return terms.map((term, place) => nameOf(term) + WRITTEN_OPERATORS[OPERATORS[kind].charAt(place)]).join('');
}

/** `24°08′58″ Gemini`. */
export function longitudeText(t: TFunction, lonDeg: number, precision?: Precision): string {
    return `${formatWithin(lonDeg, 30, precision)} ${t(`names.sign.${signOf(lonDeg)}`)}`;
}

export function numberText(t: TFunction, value: number, decimals: number): string {
    return value.toFixed(decimals).replace('.', t('names.decimalMark')).replace('-', '−');
}

/** `50,000`. A string's `{{count}}` is written so by itself. */
export function countText(t: TFunction, count: number): string {
    return String(count).replace(/\B(?=(\d{3})+$)/g, () => t('names.thousandsMark'));
}

/** `15 June 1990`, from a date or a clock time. */
export function dateText(t: TFunction, isoDate: string, months: 'month' | 'shortMonth' = 'month'): string {
    const [year, month, day] = isoDate.slice(0, 10).split('-').map(Number);
    return `${day === 1 ? t('names.firstDay') : day} ${t(`names.${months}.${month}` as ParseKeys)} ${year}`;
}

/** `14:30`, with the seconds when there are any. */
export function timeText(datetimeLocal: string): string {
    return datetimeLocal.slice(11, datetimeLocal.endsWith(':00') ? 16 : 19);
}

/** `14:30:00 UTC+2`: a computed instant, on its clock. */
export function exactTimeText({ datetimeLocal, utcOffsetMinutes }: ClockMoment): string {
    return `${datetimeLocal.slice(11)} ${writeOffset(utcOffsetMinutes)}`;
}

/** `15 Jun 1990 · 14:30`. */
export function momentText(
    t: TFunction,
    { datetimeLocal, timeUnknown }: Pick<ClockMoment, 'datetimeLocal'> & Partial<ClockMoment>,
): string {
    return `${dateText(t, datetimeLocal, 'shortMonth')} · ${timeUnknown ? t('names.timeUnknown') : timeText(datetimeLocal)}`;
}
