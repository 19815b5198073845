/** The five dials: where a longitude falls on each, and the orb that each one reads with. */
import { signedDeg, wrapDeg } from '@/astronomy/angles';

export const DIALS = [360, 90, 22.5, 5.625, 1.40625] as const;
export type Dial = (typeof DIALS)[number];

export function dialPositionDeg(lonDeg: number, dial: Dial): number {
    return wrapDeg(lonDeg, dial);
}

/** The angle at which a longitude is drawn, anticlockwise from the top. */
export function drawnAngleDeg(lonDeg: number, dial: Dial): number {
    return (dialPositionDeg(lonDeg, dial) * 360) / dial;
}

/** What a chart's one orb is multiplied by: at a whole degree, everything would match on the finest dial. */
export function orbScale(dial: Dial): number {
    return Math.min(1, dial / 90);
}

/** The half-sum on the shorter arc. */
export function midpointDeg(firstDeg: number, secondDeg: number): number {
    return wrapDeg(firstDeg + signedDeg(secondDeg - firstDeg) / 2);
}
