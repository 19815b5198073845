/** Longitudes and speeds at instants in TT. */
import type { EphemerisPoint } from '@/astronomy/bodies';
import { longitudeDeg, motionOf } from '@/astronomy/ephemeris';
import type { Limit } from './support/tally';
import type { Check } from './support/topics';

interface Case {
    jdTt: number;
    longitudes: Record<string, number>;
    speeds?: Record<string, number>;
}

export const check: Check<Case, { arcsec: Limit; speedDegPerDay: Limit }> = ({ cases, tolerance }, tally) => {
    for (const { jdTt, longitudes, speeds = {} } of cases) {
        for (const [point, expected] of Object.entries(longitudes)) {
            tally.angle(point, longitudeDeg(point as EphemerisPoint, jdTt), expected, tolerance.arcsec, `JD ${jdTt}`);
        }
        for (const [point, expected] of Object.entries(speeds)) {
            const error = motionOf(point as EphemerisPoint, jdTt).speedDegPerDay - expected;
            tally.measure('speed', error, tolerance.speedDegPerDay, '°/day', `${point}, JD ${jdTt}`);
        }
    }
};
