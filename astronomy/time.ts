/** The Earth's time, UT1, and the even time of the ephemeris, TT. Their difference is delta T. */
import deltaT from '@/assets/ephemeris/delta-t.json';
import { J2000_JD, JULIAN_YEAR_DAYS, SECONDS_PER_DAY } from './calendar';

/** Delta T on each 1 January. */
const { firstYear, seconds } = deltaT;
const FIRST_JD = J2000_JD + (firstYear - 2000) * JULIAN_YEAR_DAYS;

function deltaTDays(jd: number): number {
    const years = (jd - FIRST_JD) / JULIAN_YEAR_DAYS;
    const row = Math.min(Math.max(Math.floor(years), 0), seconds.length - 2);
    return (seconds[row] + (seconds[row + 1] - seconds[row]) * (years - row)) / SECONDS_PER_DAY;
}

export function jdTtFromUt(jdUt: number): number {
    return jdUt + deltaTDays(jdUt);
}

export function jdUtFromTt(jdTt: number): number {
    return jdTt - deltaTDays(jdTt);
}
