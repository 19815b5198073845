/**
 * Gregorian clock times and Julian days. A clock time is an ISO string without a zone, `1990-06-15T14:30:00`, and
 * is taken as UT1 once its offset is removed. Only the UTC side of `Date` is used: Hermes shifts old local dates.
 */

export const FIRST_YEAR = 1800;
export const LAST_YEAR = 2200;
export const MINUTES_PER_DAY = 1440;
export const SECONDS_PER_DAY = 86_400;
export const JULIAN_YEAR_DAYS = 365.25;
/** Noon on 1 January 2000, from which the IAU's formulas count. */
export const J2000_JD = 2451545;

const UNIX_EPOCH_JD = 2440587.5;

export class DateOutOfRangeError extends RangeError {
    constructor() {
        super(`The ephemeris covers ${FIRST_YEAR} to ${LAST_YEAR}`);
        this.name = 'DateOutOfRangeError';
    }
}

export function centuriesSinceJ2000(jd: number): number {
    return (jd - J2000_JD) / (100 * JULIAN_YEAR_DAYS);
}

export function jdFromUnixMs(unixMs: number): number {
    return UNIX_EPOCH_JD + unixMs / (SECONDS_PER_DAY * 1000);
}

export function jdUtFromClock(datetimeLocal: string, utcOffsetMinutes = 0): number {
    return jdFromUnixMs(Date.parse(`${datetimeLocal}Z`) - utcOffsetMinutes * 60_000);
}

/** What a clock at this offset shows, to the nearest second. */
export function clockFromJdUt(jdUt: number, utcOffsetMinutes = 0): string {
    const seconds = Math.round((jdUt - UNIX_EPOCH_JD) * SECONDS_PER_DAY + utcOffsetMinutes * 60);
    return new Date(seconds * 1000).toISOString().slice(0, 19);
}

/** Whether a date, or a clock time, falls in the years that the ephemeris covers. */
export function isSupportedDate(isoDate: string): boolean {
    const year = parseInt(isoDate, 10);
    return year >= FIRST_YEAR && year <= LAST_YEAR;
}

export function daysInMonth(year: number, month: number): number {
    return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** The same day and time some months on, or the last day of a shorter month. Step from one origin to avoid drift. */
export function addMonths(isoDate: string, months: number): string {
    const [year, month, day] = isoDate.slice(0, 10).split('-').map(Number);
    const moved = new Date(Date.UTC(year, month - 1 + months, Math.min(day, daysInMonth(year, month + months))));
    return moved.toISOString().slice(0, 10) + isoDate.slice(10);
}

/** The same time, if there is one, some whole days on. */
export function addDays(isoDate: string, days: number): string {
    return clockFromJdUt(jdUtFromClock(`${isoDate.slice(0, 10)}T00:00:00`) + days).slice(0, 10) + isoDate.slice(10);
}

/** A month, a day, or a part of a time or an angle, with its leading zero. */
export const twoDigits = (value: number | string): string => String(value).padStart(2, '0');
