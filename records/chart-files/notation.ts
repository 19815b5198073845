/** The notations that the chart file formats share. Each reader gives undefined for what it cannot read. */
import { daysInMonth, twoDigits } from '@/astronomy/calendar';
import { readLatitude, readLongitude } from '../read-coordinates';
import type { Reading } from '../reading';

const MINUTES_PER_DEGREE = 4;

/** No clock has stood further from Greenwich than Manila's −15:56 (tzdata). */
export const MAX_OFFSET_HOURS = 16;

/** Control characters and runs of white space become one space. */
export function oneLine(text: string): string {
    return text.replace(/[\s\0-\x1f\x7f-\x9f]+/g, ' ').trim();
}

export const valueOf = <T>(reading: Reading<T, string>): T | undefined => (reading.ok ? reading.value : undefined);

/** Programs differ on whether east or west is positive, and on whether `o` is Ost or ouest: only these letters do. */
export const namesItsSide = (text: string): boolean => /[nsew]/i.test(text);

export const readLat = (text: string): number | undefined =>
    namesItsSide(text) ? valueOf(readLatitude(text)) : undefined;
export const readLon = (text: string): number | undefined =>
    namesItsSide(text) ? valueOf(readLongitude(text)) : undefined;

export const toWholeSeconds = (minutes: number): number => Math.round(minutes * 60) / 60 + 0;

export function meanTimeOffsetMinutes(lon: number | undefined): number | undefined {
    return lon === undefined ? undefined : toWholeSeconds(lon * MINUTES_PER_DEGREE);
}

export function gregorianDate(year: number, month: number, day: number): string | undefined {
    if (month < 1 || month > 12 || day < 1 || day > daysInMonth(year, month)) return undefined;
    return `${String(year).padStart(4, '0')}-${twoDigits(month)}-${twoDigits(day)}`;
}

export function gregorianFromJulian(year: number, month: number, day: number): string | undefined {
    // The two calendars have the same leap years from 2000 to 2003, and are then 13 days apart.
    const likeYear = 2000 + (year % 4);
    if (!gregorianDate(likeYear, month, day)) return undefined;
    const date = new Date(Date.UTC(likeYear, month - 1, day + 13 + (year - likeYear) * 365.25));
    return gregorianDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}
