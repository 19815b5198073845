/** Dials and charts for tests. */
import { distanceDeg, wrapDeg } from '@/astronomy/angles';
import { jdUtFromClock } from '@/astronomy/calendar';
import { onRing } from '@/hamburg/points';

export const SEEDED = { seed: 1878, numRuns: 100 };

export const ringOf = (lonsDeg, ring?) =>
    onRing(Object.fromEntries(Object.entries(lonsDeg).map(([key, lonDeg]) => [key, { lonDeg }])), ring);

export const keysOf = (pattern) => pattern.points.map(({ key }) => key).join(' ');

export const PARIS = { lat: 48.85, lon: 2.35 };

export const momentAt = (ut, place = PARIS) => ({ jdUt: jdUtFromClock(`${ut}:00`), ...place });

export const lonsOf = (positions) =>
    Object.fromEntries(Object.entries(positions).map(([key, { lonDeg }]) => [key, lonDeg]));

/** Each expected angle is matched to within an arc-second. */
export function expectAngles(actualDeg, expectedDeg) {
    const wrong = Object.keys(expectedDeg).filter(
        (key) => !(distanceDeg(actualDeg[key] - expectedDeg[key]) < 1 / 3600),
    );
    expect(wrong.map((key) => `${key}: ${actualDeg[key]}, not ${expectedDeg[key]}`)).toEqual([]);
}

/** 360° when twelve cusps are in order, and a multiple of it otherwise. */
export const turnOf = (cuspsDeg) =>
    cuspsDeg.reduce((sum, cuspDeg, place) => sum + wrapDeg(cuspsDeg[(place + 1) % 12] - cuspDeg), 0);
