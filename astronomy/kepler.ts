/** Two-body motion on an ellipse about the Sun. */
import { RAD_PER_DEG } from './angles';
import type { OrbitalElements } from './bodies';
import { SUN_GM } from './constants';
import { findRoot } from './roots';
import { turnAboutX, turnAboutZ, type StateVector, type Vector } from './vectors';

const ANOMALY_TOLERANCE_RAD = 1e-12;

/** Heliocentric, on the ecliptic and equinox of the elements. */
export function keplerState({ epoch, e, a, i, om, w, ma }: OrbitalElements, jdTt: number): StateVector {
    const radPerDay = Math.sqrt(SUN_GM / a ** 3);
    const mean = ma * RAD_PER_DEG + radPerDay * (jdTt - epoch);
    const eccentric = findRoot((rad) => rad - e * Math.sin(rad) - mean, mean - 1, mean + 1, ANOMALY_TOLERANCE_RAD);
    const cos = Math.cos(eccentric);
    const sin = Math.sin(eccentric);
    const b = a * Math.sqrt(1 - e * e);
    const rate = radPerDay / (1 - e * cos);
    const onEcliptic = (inPlane: Vector) =>
        turnAboutZ(turnAboutX(turnAboutZ(inPlane, w * RAD_PER_DEG), i * RAD_PER_DEG), om * RAD_PER_DEG);
    return {
        position: onEcliptic([a * (cos - e), b * sin, 0]),
        velocity: onEcliptic([-a * sin * rate, b * cos * rate, 0]),
    };
}
