/** Adds the small bodies to a chart. */
import type { SmallBody } from '@/astronomy/bodies';
import type { SmallBodyOrbit } from '@/astronomy/small-body-orbit';
import { jdTtFromUt } from '@/astronomy/time';
import type { Positions } from './points';

export type Orbits = Partial<Record<SmallBody, SmallBodyOrbit>>;

export function smallBodyPositions(orbits: Orbits, jdUt: number): Positions {
    return Object.fromEntries(Object.entries(orbits).map(([body, orbit]) => [body, orbit.motionAt(jdTtFromUt(jdUt))]));
}
