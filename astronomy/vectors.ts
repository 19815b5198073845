/** Vectors in three dimensions. */
import { RAD_PER_DEG, wrapDeg } from './angles';

export type Vector = readonly [x: number, y: number, z: number];

/** In au and au a day, unless its source says otherwise. */
export interface StateVector {
    position: Vector;
    velocity: Vector;
}

export const ORIGIN: Vector = [0, 0, 0];

export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const norm = (a: Vector): number => Math.sqrt(dot(a, a));

/** a + factor × b. */
export function addScaled(a: Vector, b: Vector, factor: number): Vector {
    return [a[0] + factor * b[0], a[1] + factor * b[1], a[2] + factor * b[2]];
}

export const subtract = (a: Vector, b: Vector): Vector => addScaled(a, b, -1);
export const scale = (a: Vector, factor: number): Vector => addScaled(ORIGIN, a, factor);

/** The three numbers that start at an index of a flat list. */
export function vectorAt(values: ArrayLike<number>, index: number): Vector {
    return [values[index], values[index + 1], values[index + 2]];
}

/** Turns a vector anticlockwise about the x axis. */
export function turnAboutX(a: Vector, angleRad: number): Vector {
    const cos = Math.cos(angleRad);
    const sin = Math.sin(angleRad);
    return [a[0], cos * a[1] - sin * a[2], sin * a[1] + cos * a[2]];
}

/** Turns a vector anticlockwise about the z axis. */
export function turnAboutZ(a: Vector, angleRad: number): Vector {
    const cos = Math.cos(angleRad);
    const sin = Math.sin(angleRad);
    return [cos * a[0] - sin * a[1], sin * a[0] + cos * a[1], a[2]];
}

export const lonDegOf = (a: Vector): number => wrapDeg(Math.atan2(a[1], a[0]) / RAD_PER_DEG);
