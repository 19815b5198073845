/** The Moon from the theory ELP/MPP02 (Chapront and Francou, 2003), and the points of its orbit. */
import elpSeries from 'astronomia/data/elpMppDeFull';
import { Moon, type ElpData } from 'astronomia/elp';
import { RAD_PER_ARCSEC, RAD_PER_DEG } from '@/astronomy/angles';
import { J2000_OBLIQUITY_RAD, precessToDate } from '@/astronomy/apparent';
import { centuriesSinceJ2000 } from '@/astronomy/calendar';
import { KM_PER_AU } from '@/astronomy/constants';
import { polynomial } from '@/astronomy/polynomial';
import type { Track } from '@/astronomy/track';
import { addScaled, lonDegOf, scale, turnAboutX, turnAboutZ } from '@/astronomy/vectors';
import { sampleDaily, stateOn } from './daily-track';

/** Where the theory's ecliptic and equinox lie in the ICRF. */
const ELP_OBLIQUITY_RAD = 84381.4096 * RAD_PER_ARCSEC;
const ELP_EQUINOX_RAD = -0.05028 * RAD_PER_ARCSEC;

/** By Julian century, from Meeus's Astronomical Algorithms. */
const MEAN_NODE_DEG = [125.0445479, -1934.1362891, 0.0020754, 1 / 467_441, -1 / 60_616_000];
const MEAN_PERIGEE_DEG = [83.3532465, 4069.0137287, -0.01032, -1 / 80_053, 1 / 18_999_000];
/** The mean inclination of the Moon's orbit, from the Astronomical Almanac. */
const INCLINATION_DEG = 5.1453964;

const FARTHEST_CENTURIES = 2;

/** Drops the terms that never reach a size. The series come by power of time, and a term starts with its amplitude. */
function trimmed(series: Record<string, (number[] | undefined)[]>, smallest: number): unknown {
    return Object.values(series).map((terms, power) =>
        terms.filter((term) => term && Math.abs(term[0]) * FARTHEST_CENTURIES ** power >= smallest),
    );
}

/** Geocentric. */
export function trackMoon(): Track {
    const { W1, L, B, R } = elpSeries;
    // Arc-seconds for longitude and latitude, kilometres for distance.
    const theory = new Moon({ W1, L: trimmed(L, 0.0001), B: trimmed(B, 0.001), R: trimmed(R, 0.01) } as ElpData);
    return sampleDaily((jdTt) => {
        const { x, y, z } = theory.positionXYZ(jdTt);
        const icrfKm = turnAboutZ(turnAboutX([x, y, z], ELP_OBLIQUITY_RAD), ELP_EQUINOX_RAD);
        return scale(turnAboutX(icrfKm, -J2000_OBLIQUITY_RAD), 1 / KM_PER_AU);
    });
}

export function meanNodeDeg(jdTt: number): number {
    return polynomial(MEAN_NODE_DEG, centuriesSinceJ2000(jdTt));
}

/** The osculating node: where the plane of the Moon's position and velocity rises through the ecliptic of date. */
export function trueNodeDeg(moon: Track, jdTt: number): number {
    const state = stateOn(moon, jdTt);
    const position = precessToDate(state.position, jdTt);
    const velocity = precessToDate(state.velocity, jdTt);
    return lonDegOf(addScaled(scale(position, velocity[2]), velocity, -position[2]));
}

/** The ecliptic longitude of the mean apogee, which lies in the tilted plane of the orbit. */
export function blackMoonDeg(jdTt: number): number {
    const nodeDeg = meanNodeDeg(jdTt);
    const fromNodeDeg = polynomial(MEAN_PERIGEE_DEG, centuriesSinceJ2000(jdTt)) + 180 - nodeDeg;
    const inOrbit = turnAboutZ([1, 0, 0], fromNodeDeg * RAD_PER_DEG);
    return nodeDeg + lonDegOf(turnAboutX(inOrbit, INCLINATION_DEG * RAD_PER_DEG));
}
