/** From a clock time and a place to longitudes, angles and cusps. */
import type { Coordinates, EphemerisPoint, HouseSystem } from '@/astronomy/bodies';
import { ascendantDeg, midheavenDeg, vertexDeg } from '@/astronomy/chart-angles';
import { housesOf } from '@/astronomy/cusps';
import { orientationAt } from '@/astronomy/earth-orientation';
import { longitudeDeg } from '@/astronomy/ephemeris';
import { jdTtFromUt } from '@/astronomy/time';
import { jdUtOfUtc } from './support/instants';
import type { Limit } from './support/tally';
import type { Check } from './support/topics';

interface Case extends Coordinates {
    utc: string;
    longitudes: Record<string, number>;
    cusps?: Record<string, number[]>;
}

export const check: Check<Case, { arcsec: Limit }> = ({ cases, tolerance }, tally) => {
    for (const { utc, lat, lon, longitudes, cusps } of cases) {
        const where = `${utc} at ${lat}, ${lon}`;
        const jdUt = jdUtOfUtc(utc);
        const orientation = orientationAt(jdUt, lon);
        const angles: Record<string, number> = {
            midheaven: midheavenDeg(orientation),
            ascendant: ascendantDeg(orientation, lat),
            vertex: vertexDeg(orientation, lat),
        };
        for (const [point, expected] of Object.entries(longitudes)) {
            const actual = angles[point] ?? longitudeDeg(point as EphemerisPoint, jdTtFromUt(jdUt));
            tally.angle(point, actual, expected, tolerance.arcsec, where);
        }
        for (const [system, expected] of Object.entries(cusps ?? {})) {
            housesOf(system as HouseSystem, orientation, lat).cuspsDeg.forEach((actual, index) =>
                tally.angle('cusps', actual, expected[index], tolerance.arcsec, `${system} ${index + 1}, ${where}`),
            );
        }
    }
};
