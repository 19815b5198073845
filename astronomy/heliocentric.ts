/** Where the planets are as seen from the Sun, in au on the ecliptic of J2000. Only the Earth's table is precise. */
import { lazySeries, type PackedSeries } from './series';
import type { StateVector, Vector } from './vectors';

interface Orbit {
    positionAt: (jdTt: number) => Vector;
    stateAt: (jdTt: number) => StateVector;
}

function tabulatedOrbit(load: () => PackedSeries[]): Orbit {
    const [x, y, z] = [0, 1, 2].map((axis) => lazySeries(() => load()[axis]));
    const positionAt = (jdTt: number): Vector => [x().valueAt(jdTt), y().valueAt(jdTt), z().valueAt(jdTt)];
    const velocityAt = (jdTt: number): Vector => [x().rateAt(jdTt), y().rateAt(jdTt), z().rateAt(jdTt)];
    return { positionAt, stateAt: (jdTt) => ({ position: positionAt(jdTt), velocity: velocityAt(jdTt) }) };
}

export const EARTH_ORBIT = tabulatedOrbit(() => require('@/assets/ephemeris/orbit-earth.json'));

/** Each with its moons. `gm` is in au³/day², from JPL's DE430. */
export const PULLING_PLANETS: readonly { gm: number; orbit: Orbit }[] = [
    { gm: 4.91248045e-11, orbit: tabulatedOrbit(() => require('@/assets/ephemeris/orbit-mercury.json')) },
    { gm: 7.243452333e-10, orbit: tabulatedOrbit(() => require('@/assets/ephemeris/orbit-venus.json')) },
    { gm: 8.99701139e-10, orbit: tabulatedOrbit(() => require('@/assets/ephemeris/orbit-earth-and-moon.json')) },
    { gm: 9.549548696e-11, orbit: tabulatedOrbit(() => require('@/assets/ephemeris/orbit-mars.json')) },
    { gm: 2.825345841e-7, orbit: tabulatedOrbit(() => require('@/assets/ephemeris/orbit-jupiter.json')) },
    { gm: 8.459706073e-8, orbit: tabulatedOrbit(() => require('@/assets/ephemeris/orbit-saturn.json')) },
    { gm: 1.292024826e-8, orbit: tabulatedOrbit(() => require('@/assets/ephemeris/orbit-uranus.json')) },
    { gm: 1.524357348e-8, orbit: tabulatedOrbit(() => require('@/assets/ephemeris/orbit-neptune.json')) },
];
