/** Integrates the Sun, the planets, the Moon and 343 asteroids from DE430's initial conditions. */
import { J2000_OBLIQUITY_RAD } from '@/astronomy/apparent';
import { PLANETS } from '@/astronomy/bodies';
import { LIGHT_AU_PER_DAY } from '@/astronomy/constants';
import { integrator, type Force, type SystemState } from '@/astronomy/integrator';
import { TRACK_END_JD, TRACK_START_JD, type Track } from '@/astronomy/track';
import { addScaled, dot, norm, subtract, turnAboutX, vectorAt } from '@/astronomy/vectors';
import { emptyDailyTrack } from './daily-track';
import type { SolarSystem } from './sources';

/** The first bodies of the initial conditions. The asteroids follow, and do not pull one another. */
const MAJOR_BODIES = ['sun', ...PLANETS.slice(0, 2), 'earth', 'moon', ...PLANETS.slice(2)];
const EARTH = MAJOR_BODIES.indexOf('earth');
const MOON = MAJOR_BODIES.indexOf('moon');

const STEP_DAYS = 0.25;
const STARTING_STEPS = 16;

const TRACKED = [...PLANETS, 'earthAndMoon'] as const;

/** Heliocentric. Without tides the integrated Moon drifts, so only its barycentre with the Earth is kept. */
export type PlanetTracks = Record<(typeof TRACKED)[number], Track>;

/** The Moon's part in the mass of the Earth and the Moon. */
export const moonShareOf = (gm: Float64Array): number => gm[MOON] / (gm[EARTH] + gm[MOON]);

function addNewtonianPull(gm: Float64Array, position: Float64Array, acceleration: Float64Array): void {
    for (let major = 0; major < MAJOR_BODIES.length; major++) {
        const i = 3 * major;
        for (let other = major + 1; other < gm.length; other++) {
            const j = 3 * other;
            const x = position[j] - position[i];
            const y = position[j + 1] - position[i + 1];
            const z = position[j + 2] - position[i + 2];
            const squared = x * x + y * y + z * z;
            const inverseCube = 1 / (squared * Math.sqrt(squared));
            const onMajor = gm[other] * inverseCube;
            const onOther = gm[major] * inverseCube;
            acceleration[i] += onMajor * x;
            acceleration[i + 1] += onMajor * y;
            acceleration[i + 2] += onMajor * z;
            acceleration[j] -= onOther * x;
            acceleration[j + 1] -= onOther * y;
            acceleration[j + 2] -= onOther * z;
        }
    }
}

/** The Sun's Schwarzschild term, to first post-Newtonian order. */
function addRelativity(sunGm: number, { position, velocity }: SystemState, acceleration: Float64Array): void {
    for (let index = 3; index < 3 * MAJOR_BODIES.length; index += 3) {
        const r = subtract(vectorAt(position, index), vectorAt(position, 0));
        const v = subtract(vectorAt(velocity, index), vectorAt(velocity, 0));
        const distance = norm(r);
        const strength = sunGm / (LIGHT_AU_PER_DAY ** 2 * distance ** 3);
        const outward = strength * ((4 * sunGm) / distance - dot(v, v));
        const forward = strength * 4 * dot(r, v);
        for (let axis = 0; axis < 3; axis++) acceleration[index + axis] += outward * r[axis] + forward * v[axis];
    }
}

export function integratePlanets({ start, gm }: SolarSystem): PlanetTracks {
    const tracks = Object.fromEntries(TRACKED.map((name) => [name, emptyDailyTrack()])) as PlanetTracks;

    function record({ jdTt, position }: SystemState): void {
        const fromSun = (body: number) =>
            turnAboutX(subtract(vectorAt(position, 3 * body), vectorAt(position, 0)), -J2000_OBLIQUITY_RAD);
        for (const planet of PLANETS) tracks[planet].record(jdTt, fromSun(MAJOR_BODIES.indexOf(planet)));
        const earth = fromSun(EARTH);
        tracks.earthAndMoon.record(jdTt, addScaled(earth, subtract(fromSun(MOON), earth), moonShareOf(gm)));
    }

    const force: Force = (state, acceleration) => {
        acceleration.fill(0);
        addRelativity(gm[0], state, acceleration);
        addNewtonianPull(gm, state.position, acceleration);
    };

    for (const stepDays of [STEP_DAYS, -STEP_DAYS]) {
        const step = integrator(force, start, stepDays, STARTING_STEPS);
        for (let state = start; state.jdTt >= TRACK_START_JD && state.jdTt <= TRACK_END_JD; state = step()) {
            if (Number.isInteger(state.jdTt - TRACK_START_JD)) record(state);
        }
    }
    return tracks;
}
