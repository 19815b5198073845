import fc from 'fast-check';
import { jdUtFromClock } from '@/astronomy/calendar';

export const FIRST_JD = jdUtFromClock('1800-01-01T00:00:00');
export const LAST_JD = jdUtFromClock('2200-12-31T23:59:59');

/** Evenly spread, which `fc.double` is not, and with both ends. */
export const between = (low, high) => fc.nat(2 ** 30).map((step) => low + ((high - low) * step) / 2 ** 30);

/** Without fast-check's leaning towards the ends. */
export const unbiasedBetween = (low, high) => fc.noBias(between(low, high));

export const anyJd = between(FIRST_JD, LAST_JD);

export const forAll = (...args) => fc.assert(fc.property(...args), { seed: 1800, numRuns: 500 });
