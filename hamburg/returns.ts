/** When the Sun or the Moon reaches a longitude: solar and lunar returns, and the four cardinal ingresses. */
import { signedDeg, wrapDeg } from '@/astronomy/angles';
import { jdUtFromClock, SECONDS_PER_DAY } from '@/astronomy/calendar';
import { longitudeDeg } from '@/astronomy/ephemeris';
import { findRoot } from '@/astronomy/roots';
import { jdTtFromUt } from '@/astronomy/time';
import { TROPICAL_YEAR_DAYS } from './solar-arc';

export type Luminary = 'sun' | 'moon';

/** The tropical month is from Chapront-Touzé and Chapront, ELP 2000-85, at J2000. */
const PERIOD_DAYS: Record<Luminary, number> = { sun: TROPICAL_YEAR_DAYS, moon: 27.321582 };

/** In turns. From one instant to another, neither body gains 20° on its mean motion. */
const REACH = 1 / 8;
const TOLERANCE_DAYS = 0.1 / SECONDS_PER_DAY;

const CARDINAL_SIGNS = ['aries', 'cancer', 'libra', 'capricorn'] as const;

interface Ingress {
    sign: (typeof CARDINAL_SIGNS)[number];
    jdUt: number;
}

const lonDegAt = (body: Luminary, jdUt: number): number => longitudeDeg(body, jdTtFromUt(jdUt));

/** The passage that mean motion expects at `meanJdUt`. */
function passageJdUt(body: Luminary, lonDeg: number, meanJdUt: number): number {
    const reachDays = REACH * PERIOD_DAYS[body];
    const pastDeg = (jdUt: number): number => signedDeg(lonDegAt(body, jdUt) - lonDeg);
    return findRoot(pastDeg, meanJdUt - reachDays, meanJdUt + reachDays, TOLERANCE_DAYS);
}

/** The return nearest the birthday at this age, whichever calendar year it falls in. */
export function solarReturnJdUt(birthJdUt: number, ageYears: number): number {
    return passageJdUt('sun', lonDegAt('sun', birthJdUt), birthJdUt + ageYears * PERIOD_DAYS.sun);
}

/** In order, from the first instant up to but without the second. */
export function lunarReturnsJdUt(birthJdUt: number, fromJdUt: number, toJdUt: number): number[] {
    const natalDeg = lonDegAt('moon', birthJdUt);
    const turnsToGo = wrapDeg(natalDeg - lonDegAt('moon', fromJdUt)) / 360;
    const found: number[] = [];
    let jdUt = passageJdUt('moon', natalDeg, fromJdUt + turnsToGo * PERIOD_DAYS.moon);
    while (jdUt < toJdUt) {
        found.push(jdUt);
        jdUt = passageJdUt('moon', natalDeg, jdUt + PERIOD_DAYS.moon);
    }
    return found;
}

/** The equinoxes and solstices of a year, in order. */
export function ingressesOf(year: number): Ingress[] {
    const springJdUt = jdUtFromClock(`${year}-03-21T00:00:00`);
    return CARDINAL_SIGNS.map((sign, quarter) => ({
        sign,
        jdUt: passageJdUt('sun', 90 * quarter, springJdUt + (quarter * PERIOD_DAYS.sun) / 4),
    }));
}
