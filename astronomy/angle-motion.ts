/**
 * How the Ascendant moves. It is the direction of a point z that runs round an ellipse once a sidereal day, with
 * |z′| ≤ 1 and |z″| ≤ 1 by radian, so all depends on how near z comes to the origin: right onto it on a polar circle.
 * The Vertex is the Ascendant of the latitude 90° away.
 */
import { RAD_PER_DEG, signedDeg, wrapDeg } from './angles';
import type { Coordinates } from './bodies';
import { orientationAt } from './earth-orientation';
import type { MotionBounds } from './motion-bounds';

/** IERS Conventions (2010), equations 5.15 and 5.32. */
export const SIDEREAL_DEG_PER_DAY = 360.985647;
const SIDEREAL_RAD_PER_DAY = SIDEREAL_DEG_PER_DAY * RAD_PER_DEG;

function boundsByRadian(speed: number, acceleration: number): MotionBounds {
    return {
        speedDegPerDay: speed * SIDEREAL_DEG_PER_DAY,
        accelerationDegPerDay2: acceleration * SIDEREAL_DEG_PER_DAY * SIDEREAL_RAD_PER_DAY,
    };
}

/** The greatest first and second derivatives of atan(tan θ / cos ε), for an obliquity of 23.5°, rounded up. */
export const MIDHEAVEN_BOUNDS = boundsByRadian(1.091, 0.18);

/** Bounds that hold between two instants, jumps aside. They are infinite where the span is too long to tell. */
export function ascendantBounds({ lat, lon }: Coordinates, fromJdUt: number, toJdUt: number): MotionBounds {
    const { siderealDeg, obliquityDeg } = orientationAt((fromJdUt + toJdUt) / 2, lon);
    const cosObliquity = Math.cos(obliquityDeg * RAD_PER_DEG);
    const lean = Math.tan(lat * RAD_PER_DEG) * Math.sin(obliquityDeg * RAD_PER_DEG);
    const sidereal = siderealDeg * RAD_PER_DEG;
    const atMiddle = Math.hypot(Math.cos(sidereal), Math.sin(sidereal) * cosObliquity + lean);
    const travelled = (SIDEREAL_RAD_PER_DAY * (toJdUt - fromJdUt)) / 2;
    const nearest = Math.max(atMiddle - travelled, Math.abs(Math.abs(lean) - cosObliquity));
    return boundsByRadian(1 / nearest, (Math.min(Math.abs(lean), 1) + 1 / nearest) / nearest);
}

/** The sidereal time still to run to each of the day's two jumps; none outside the polar circles. */
function degreesToJumps({ lat, lon }: Coordinates, jdUt: number): number[] {
    const { siderealDeg, obliquityDeg } = orientationAt(jdUt, lon);
    const jumpDeg = Math.asin(-1 / Math.tan(lat * RAD_PER_DEG) / Math.tan(obliquityDeg * RAD_PER_DEG)) / RAD_PER_DEG;
    return Number.isNaN(jumpDeg) ? [] : [wrapDeg(jumpDeg - siderealDeg), wrapDeg(180 - jumpDeg - siderealDeg)];
}

/** When the Ascendant next jumps by 180°; infinite if it does not that day. */
export function nextAscendantJump(place: Coordinates, jdUt: number): number {
    const aheadDeg = degreesToJumps(place, jdUt);
    if (aheadDeg.length === 0) return Infinity;
    const next = aheadDeg[0] < aheadDeg[1] ? 0 : 1;
    const estimate = jdUt + aheadDeg[next] / SIDEREAL_DEG_PER_DAY;
    return estimate + signedDeg(degreesToJumps(place, estimate)[next] ?? 0) / SIDEREAL_DEG_PER_DAY;
}
