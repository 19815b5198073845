/** New and full moons. */
import { signedDeg } from './angles';
import { SECONDS_PER_DAY } from './calendar';
import { longitudeDeg } from './ephemeris';
import { findRoot } from './roots';

/** The mean phases of Meeus's Astronomical Algorithms. */
const MEAN_NEW_MOON_JD = 2451550.09766;
const HALF_MONTH_DAYS = 29.530588861 / 2;

/** A lunation strays at most 0.6 day from its mean time. */
const STRAY_DAYS = 1;
const TOLERANCE_DAYS = 1 / SECONDS_PER_DAY;

export interface Lunation {
    phase: 'new' | 'full';
    jdTt: number;
    /** The Moon's. */
    lonDeg: number;
}

/** Even numbers are new moons, counted from January 2000. */
function lunationNumber(halfMonths: number): Lunation {
    const meanJd = MEAN_NEW_MOON_JD + halfMonths * HALF_MONTH_DAYS;
    const pastDeg = (jd: number) => signedDeg(longitudeDeg('moon', jd) - longitudeDeg('sun', jd) - 180 * halfMonths);
    const jdTt = findRoot(pastDeg, meanJd - STRAY_DAYS, meanJd + STRAY_DAYS, TOLERANCE_DAYS);
    return { phase: halfMonths % 2 === 0 ? 'new' : 'full', jdTt, lonDeg: longitudeDeg('moon', jdTt) };
}

/** In order, from the first instant up to but without the second. */
export function lunationsBetween(fromJdTt: number, toJdTt: number): Lunation[] {
    const first = Math.ceil((fromJdTt - STRAY_DAYS - MEAN_NEW_MOON_JD) / HALF_MONTH_DAYS);
    const last = Math.floor((toJdTt + STRAY_DAYS - MEAN_NEW_MOON_JD) / HALF_MONTH_DAYS);
    const nearby = Array.from({ length: last - first + 1 }, (_, index) => lunationNumber(first + index));
    return nearby.filter(({ jdTt }) => jdTt >= fromJdTt && jdTt < toJdTt);
}
