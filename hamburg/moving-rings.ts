/** The rings that move round a natal chart as the date changes. */
import { onRing, type DialPoint, type PointKey, type Positions } from './points';

/** From the natal ring outwards. */
export const MOVING_RINGS = ['directed', 'progressed', 'transit'] as const;
export type MovingRing = (typeof MOVING_RINGS)[number];

/** With the natal ring, that is all that a phone's dial can hold. */
const MOST_AT_ONCE = 2;

/** A sky's Vernal Point is the natal one, and local and advanced angles belong to a birth alone. */
const NATAL_ONLY: readonly PointKey[] = [
    'vernalPoint',
    'localMeridian',
    'localAscendant',
    'advancedMeridian',
    'advancedAscendant',
];

export function movingPoints(positions: Positions, ring: MovingRing, wanted: readonly PointKey[]): DialPoint[] {
    return onRing(positions, ring, ring === 'directed' ? wanted : wanted.filter((key) => !NATAL_ONLY.includes(key)));
}

/** Rings in the order in which they were chosen: one too many takes the place of the oldest. */
export function withRing(shown: readonly MovingRing[], ring: MovingRing): readonly MovingRing[] {
    return shown.includes(ring) ? shown : [...shown, ring].slice(-MOST_AT_ONCE);
}
