/**
 * The pull of the Sun and the eight planets on a small body, in the frame of their barycentre. There the Sun's wobble
 * cancels most of the inner planets' quick changes, so that steps of many days do not stumble on Mercury.
 */
import { SUN_GM } from './constants';
import { PULLING_PLANETS } from './heliocentric';
import type { Force } from './integrator';
import { TABLES_SPAN_DAYS, TABLES_START_JD } from './series';
import { addScaled, ORIGIN, vectorAt, type Vector } from './vectors';

/** Every orbit steps on the same instants, this far apart or a multiple, and so they share the planets' positions. */
export const GRID_DAYS = 8;

const GM = Float64Array.of(SUN_GM, ...PULLING_PLANETS.map(({ gm }) => gm));
const TOTAL_GM = GM.reduce((sum, gm) => sum + gm);

/** A row holds x, y and z of the Sun and of each planet. One more row, after the grid's, serves any other instant. */
const ROW_LENGTH = 3 * GM.length;
const SPARE_ROW = TABLES_SPAN_DAYS / GRID_DAYS;
let rows: Float64Array | undefined;

function allRows(): Float64Array {
    return (rows ??= new Float64Array((SPARE_ROW + 1) * ROW_LENGTH));
}

/** The Sun's barycentric position or velocity, from the planets' heliocentric ones. */
function balancing(ofPlanets: Vector[]): Vector {
    return ofPlanets.reduce((sum, vector, planet) => addScaled(sum, vector, -GM[planet + 1] / TOTAL_GM), ORIGIN);
}

/** Fills the row of an instant unless it is known, and tells where it starts. */
function rowStartAt(jdTt: number): number {
    const table = allRows();
    const place = (jdTt - TABLES_START_JD) / GRID_DAYS;
    const isOnGrid = Number.isInteger(place) && place >= 0 && place < SPARE_ROW;
    const start = (isOnGrid ? place : SPARE_ROW) * ROW_LENGTH;
    if (!isOnGrid || table[start] === 0) {
        const planets = PULLING_PLANETS.map(({ orbit }) => orbit.positionAt(jdTt));
        const sun = balancing(planets);
        table.set(sun, start);
        planets.forEach((position, planet) => table.set(addScaled(position, sun, 1), start + 3 * (planet + 1)));
    }
    return start;
}

export function sunPositionAt(jdTt: number): Vector {
    return vectorAt(allRows(), rowStartAt(jdTt));
}

export function sunVelocityAt(jdTt: number): Vector {
    return balancing(PULLING_PLANETS.map(({ orbit }) => orbit.stateAt(jdTt).velocity));
}

export const planetaryPull: Force = ({ jdTt, position }, acceleration) => {
    const table = allRows();
    acceleration.fill(0);
    for (let body = 0, cell = rowStartAt(jdTt); body < GM.length; body++, cell += 3) {
        const x = table[cell] - position[0];
        const y = table[cell + 1] - position[1];
        const z = table[cell + 2] - position[2];
        const squared = x * x + y * y + z * z;
        const strength = GM[body] / (squared * Math.sqrt(squared));
        acceleration[0] += strength * x;
        acceleration[1] += strength * y;
        acceleration[2] += strength * z;
    }
};
