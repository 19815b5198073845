/** The one shape of a computed chart, whether it was cast for a moment, blended from a group or typed. */
import { wrapDeg } from '@/astronomy/angles';
import type { Houses } from './houses';
import type { Position, Positions } from './points';

export interface Horoscope extends Houses {
    positions: Positions;
}

export const NO_HOUSES: Houses = { fellBackToEqual: false, hamburgCuspsDeg: {} };

export function oppositeOf(position: Position): Position {
    return { ...position, lonDeg: wrapDeg(position.lonDeg + 180) };
}

export function mapPositions(positions: Positions, change: (position: Position) => Position): Positions {
    return Object.fromEntries(Object.entries(positions).map(([key, position]) => [key, position && change(position)]));
}
