/** What each file of the ephemeris holds, in segments of how many days, and how closely. */
import { nutation } from 'astronomia/nutation';
import { ARCSEC_PER_DEG, RAD_PER_DEG } from '@/astronomy/angles';
import { apparentVector } from '@/astronomy/apparent';
import { TRANS_NEPTUNIANS } from '@/astronomy/bodies';
import { KM_PER_AU } from '@/astronomy/constants';
import type { Track } from '@/astronomy/track';
import { addScaled, lonDegOf, norm, ORIGIN, type Vector } from '@/astronomy/vectors';
import { sampleDaily, stateOn } from './daily-track';
import type { Quantity } from './fit';
import { blackMoonDeg, meanNodeDeg, trueNodeDeg } from './moon';
import type { PlanetTracks } from './planets';
import { transNeptunianOrbit } from './trans-neptunians';

const LONGITUDE_ARCSEC = 0.05;

function angle(segmentDays: number, arcsec: number, valueAt: Quantity['valueAt']): Quantity {
    return { valueAt, segmentDays, tolerance: arcsec / ARCSEC_PER_DEG };
}

function longitude(segmentDays: number, arcsec: number, valueAt: Quantity['valueAt']): Quantity {
    return { ...angle(segmentDays, arcsec, valueAt), isLongitude: true };
}

/** Heliocentric x, y and z. */
function orbit(segmentDays: number, au: number, track: Track): Quantity[] {
    return [0, 1, 2].map((axis) => ({ valueAt: (jdTt) => track.positionAt(jdTt)[axis], segmentDays, tolerance: au }));
}

/** By file name. */
export function describeTables(
    planets: PlanetTracks,
    moon: Track,
    moonShare: number,
): Record<string, Quantity | Quantity[]> {
    const earth = sampleDaily((jdTt) =>
        addScaled(planets.earthAndMoon.positionAt(jdTt), moon.positionAt(jdTt), -moonShare),
    );
    const seen = (segmentDays: number, positionAt: (jdTt: number) => Vector) =>
        longitude(segmentDays, LONGITUDE_ARCSEC, (jdTt) =>
            lonDegOf(apparentVector(positionAt, stateOn(earth, jdTt), jdTt)),
        );
    const seenMoon = (jdTt: number) => apparentVector(moon.positionAt, { position: ORIGIN, velocity: ORIGIN }, jdTt);
    const latDegOf = (vector: Vector) => Math.asin(vector[2] / norm(vector)) / RAD_PER_DEG;

    return {
        sun: seen(96, () => ORIGIN),
        moon: longitude(32, LONGITUDE_ARCSEC, (jdTt) => lonDegOf(seenMoon(jdTt))),
        mercury: seen(48, planets.mercury.positionAt),
        venus: seen(64, planets.venus.positionAt),
        mars: seen(96, planets.mars.positionAt),
        jupiter: seen(128, planets.jupiter.positionAt),
        saturn: seen(128, planets.saturn.positionAt),
        uranus: seen(128, planets.uranus.positionAt),
        neptune: seen(128, planets.neptune.positionAt),
        pluto: seen(128, planets.pluto.positionAt),
        ...Object.fromEntries(TRANS_NEPTUNIANS.map((name) => [name, seen(128, transNeptunianOrbit(name))])),

        'mean-node': longitude(4096, 0.005, meanNodeDeg),
        'true-node': longitude(32, 1, (jdTt) => trueNodeDeg(moon, jdTt)),
        'black-moon': longitude(1024, 0.005, blackMoonDeg),
        'nutation-longitude': angle(48, 0.01, (jdTt) => nutation(jdTt)[0] / RAD_PER_DEG),
        'nutation-obliquity': angle(48, 0.01, (jdTt) => nutation(jdTt)[1] / RAD_PER_DEG),

        // For eclipses.
        'moon-latitude': angle(32, 0.2, (jdTt) => latDegOf(seenMoon(jdTt))),
        'moon-distance': { valueAt: (jdTt) => norm(seenMoon(jdTt)) * KM_PER_AU, segmentDays: 32, tolerance: 2 },
        'orbit-earth': orbit(128, 5e-7, earth),

        // For the pull on small bodies.
        'orbit-mercury': orbit(128, 3e-4, planets.mercury),
        'orbit-venus': orbit(256, 2e-5, planets.venus),
        'orbit-earth-and-moon': orbit(256, 1e-5, planets.earthAndMoon),
        'orbit-mars': orbit(512, 5e-5, planets.mars),
        'orbit-jupiter': orbit(512, 3e-7, planets.jupiter),
        'orbit-saturn': orbit(512, 1e-6, planets.saturn),
        'orbit-uranus': orbit(4096, 2e-5, planets.uranus),
        'orbit-neptune': orbit(4096, 2e-5, planets.neptune),
    };
}
