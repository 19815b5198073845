/** A day for a year: the solar arc, and the points that it directs. */
import { signedDeg, wrapDeg } from '@/astronomy/angles';
import { longitudeDeg } from '@/astronomy/ephemeris';
import { jdTtFromUt } from '@/astronomy/time';
import { mapPositions } from './horoscope';
import type { Positions } from './points';

export const DIRECTED_RING = 'directed';

/** The mean tropical year at J2000. */
export const TROPICAL_YEAR_DAYS = 365.24219;

/** What the arc is multiplied by: whole, half or double, and converse when negative. */
export const ARC_FACTORS = [1, -1, 0.5, -0.5, 2, -2] as const;
export type ArcFactor = (typeof ARC_FACTORS)[number];

/** The moment as many days after birth as a date is years. */
export function progressedJdUt(birthJdUt: number, atJdUt: number): number {
    return birthJdUt + (atJdUt - birthJdUt) / TROPICAL_YEAR_DAYS;
}

/** Negative before birth. It is never wrapped, so that half of an old chart's arc is still right. */
export function solarArcDeg(birthJdUt: number, atJdUt: number): number {
    const jdUt = progressedJdUt(birthJdUt, atJdUt);
    const meanArcDeg = ((jdUt - birthJdUt) * 360) / TROPICAL_YEAR_DAYS;
    const arcDeg = longitudeDeg('sun', jdTtFromUt(jdUt)) - longitudeDeg('sun', jdTtFromUt(birthJdUt));
    return meanArcDeg + signedDeg(arcDeg - meanArcDeg);
}

/** Every point, the Vernal Point too, moved on by a solar arc or a typed one. */
export function directedPositions(natal: Positions, arcDeg: number, factor: ArcFactor = 1): Positions {
    return mapPositions(natal, ({ lonDeg, uncertaintyDeg }) => ({
        lonDeg: wrapDeg(lonDeg + arcDeg * factor),
        uncertaintyDeg,
    }));
}
