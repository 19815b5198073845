/** The last good elements of a small body, kept for use offline. */
import type { OrbitalElements } from '@/astronomy/bodies';
import { decimal, identifier, instant, shape } from './rules';

interface CachedOrbit {
    designation: string;
    elements: OrbitalElements;
    fetchedAt: string;
}

const positive = decimal({ min: Number.MIN_VALUE, max: Infinity });
const angleDeg = decimal({ min: -360, max: 360 });

export const ELEMENTS_RULE = shape<OrbitalElements>({
    epoch: positive,
    e: decimal({ min: 0, max: 1 - Number.EPSILON }),
    a: positive,
    i: angleDeg,
    om: angleDeg,
    w: angleDeg,
    ma: angleDeg,
});

export const CACHED_ORBIT_RULE = shape<CachedOrbit>({
    designation: identifier,
    elements: ELEMENTS_RULE,
    fetchedAt: instant,
});
