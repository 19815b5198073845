/** Dials for tests, from plain longitudes. */
import { onRing } from '@/hamburg/points';

export const SEEDED = { seed: 1878, numRuns: 100 };

export const ringOf = (lonsDeg, ring?) =>
    onRing(Object.fromEntries(Object.entries(lonsDeg).map(([key, lonDeg]) => [key, { lonDeg }])), ring);

export const keysOf = (pattern) => pattern.points.map(({ key }) => key).join(' ');
