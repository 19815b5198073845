/**
 * How fast each point can move and change speed, either way, anywhere in the tables: what lets a search skip ahead.
 * Each is the greatest value met in a scan of the whole range, raised by 1% for a tabled speed and by 10% otherwise.
 */
import type { EphemerisPoint, SmallBody } from './bodies';

export interface MotionBounds {
    speedDegPerDay: number;
    accelerationDegPerDay2: number;
}

/**
 * Where two segments of a table meet, longitude and speed take a tiny step. With this allowance (about 1″), over any t days:
 *
 *     |change of longitude| ≤ speedDegPerDay × t + SEAM_DEG
 *     |change of longitude − speed at the start × t| ≤ accelerationDegPerDay2 × t² / 2 + SEAM_DEG
 */
export const SEAM_DEG = 0.0003;

function bounds(speedDegPerDay: number, accelerationDegPerDay2: number): MotionBounds {
    return { speedDegPerDay, accelerationDegPerDay2 };
}

export const MOTION_BOUNDS: Record<EphemerisPoint | SmallBody, MotionBounds> = {
    sun: bounds(1.04, 0.00095),
    moon: bounds(15.6, 0.57),
    mercury: bounds(2.23, 0.22),
    venus: bounds(1.28, 0.047),
    mars: bounds(0.8, 0.017),
    jupiter: bounds(0.245, 0.0041),
    saturn: bounds(0.132, 0.0023),
    uranus: bounds(0.0639, 0.0012),
    neptune: bounds(0.0385, 0.00075),
    pluto: bounds(0.041, 0.00077),
    cupido: bounds(0.0281, 0.00058),
    hades: bounds(0.0225, 0.0005),
    zeus: bounds(0.0191, 0.00044),
    kronos: bounds(0.0174, 0.00042),
    apollon: bounds(0.016, 0.00039),
    admetos: bounds(0.0153, 0.00038),
    vulkanus: bounds(0.0144, 0.00036),
    poseidon: bounds(0.0134, 0.00035),
    meanNode: bounds(0.0536, 0.00014),
    trueNode: bounds(0.262, 0.068),
    blackMoon: bounds(0.114, 0.00013),
    ceres: bounds(0.51, 0.0082),
    pallas: bounds(0.68, 0.014),
    juno: bounds(0.66, 0.011),
    vesta: bounds(0.6, 0.0093),
    hygiea: bounds(0.48, 0.007),
    diana: bounds(0.62, 0.01),
    chiron: bounds(0.17, 0.0023),
    pholus: bounds(0.16, 0.0022),
    nessus: bounds(0.12, 0.0017),
    chariklo: bounds(0.11, 0.0016),
    sedna: bounds(0.017, 0.00027),
    haumea: bounds(0.041, 0.00064),
    eris: bounds(0.031, 0.00049),
    makemake: bounds(0.037, 0.0006),
};
