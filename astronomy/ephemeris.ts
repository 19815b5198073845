/**
 * Apparent geocentric longitudes on the true ecliptic and equinox of date, from the bundled tables.
 * Both functions throw `DateOutOfRangeError` beyond the tables, which reach over a year past 1800 and 2200.
 */
import { wrapDeg } from './angles';
import type { EphemerisPoint, Motion } from './bodies';
import { nutationDeg, nutationDegPerDay } from './earth-orientation';
import { lazySeries, type Series } from './series';

/** In degrees from the mean equinox: nutation is the same for all, and has its own table. */
const LONGITUDES: Record<EphemerisPoint, () => Series> = {
    sun: lazySeries(() => require('@/assets/ephemeris/sun.json')),
    moon: lazySeries(() => require('@/assets/ephemeris/moon.json')),
    mercury: lazySeries(() => require('@/assets/ephemeris/mercury.json')),
    venus: lazySeries(() => require('@/assets/ephemeris/venus.json')),
    mars: lazySeries(() => require('@/assets/ephemeris/mars.json')),
    jupiter: lazySeries(() => require('@/assets/ephemeris/jupiter.json')),
    saturn: lazySeries(() => require('@/assets/ephemeris/saturn.json')),
    uranus: lazySeries(() => require('@/assets/ephemeris/uranus.json')),
    neptune: lazySeries(() => require('@/assets/ephemeris/neptune.json')),
    pluto: lazySeries(() => require('@/assets/ephemeris/pluto.json')),
    cupido: lazySeries(() => require('@/assets/ephemeris/cupido.json')),
    hades: lazySeries(() => require('@/assets/ephemeris/hades.json')),
    zeus: lazySeries(() => require('@/assets/ephemeris/zeus.json')),
    kronos: lazySeries(() => require('@/assets/ephemeris/kronos.json')),
    apollon: lazySeries(() => require('@/assets/ephemeris/apollon.json')),
    admetos: lazySeries(() => require('@/assets/ephemeris/admetos.json')),
    vulkanus: lazySeries(() => require('@/assets/ephemeris/vulkanus.json')),
    poseidon: lazySeries(() => require('@/assets/ephemeris/poseidon.json')),
    meanNode: lazySeries(() => require('@/assets/ephemeris/mean-node.json')),
    trueNode: lazySeries(() => require('@/assets/ephemeris/true-node.json')),
    blackMoon: lazySeries(() => require('@/assets/ephemeris/black-moon.json')),
};

export function longitudeDeg(point: EphemerisPoint, jdTt: number): number {
    return wrapDeg(LONGITUDES[point]().valueAt(jdTt) + nutationDeg(jdTt));
}

export function motionOf(point: EphemerisPoint, jdTt: number): Motion {
    return {
        lonDeg: longitudeDeg(point, jdTt),
        speedDegPerDay: LONGITUDES[point]().rateAt(jdTt) + nutationDegPerDay(jdTt),
    };
}
