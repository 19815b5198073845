/** Aspects: pairs whose separation is a multiple of the dial's step. */
import { distanceDeg, signedDeg } from '@/astronomy/angles';
import type { DialIndex } from './dial-index';
import type { Dial } from './dials';
import { holding, listed, makePattern, type Pattern } from './pattern';
import { NATAL_RING, type DialPoint } from './points';
import { SLACK_DEG } from './sorted-circle';

export interface Aspect extends Pattern {
    /** The exact angle in the zodiac, 0 to 180, whatever the dial shows: a square is 90, not a conjunction. */
    angleDeg: number;
    /** Absent when it is exact, or when the two points do not move against each other. */
    motion?: 'applying' | 'separating';
}

/** The step of the hard aspects: 22°30′, or the dial itself when that is finer. */
export function hardStepDeg(dial: Dial): number {
    return Math.min(dial, 22.5);
}

function stepDeg(dial: Dial, separationDeg: number): number {
    if (dial !== 360) return hardStepDeg(dial);
    return distanceDeg(separationDeg, 30) <= distanceDeg(separationDeg, 45) ? 30 : 45;
}

/** How fast `a − b` grows. A natal point stands still for other rings; two other rings share no clock. */
function relativeSpeedDegPerDay(a: DialPoint, b: DialPoint): number {
    if (a.ring === b.ring) {
        if (a.speedDegPerDay === undefined || b.speedDegPerDay === undefined) return 0;
        return a.speedDegPerDay - b.speedDegPerDay;
    }
    if (a.ring === NATAL_RING) return -(b.speedDegPerDay ?? 0);
    return b.ring === NATAL_RING ? (a.speedDegPerDay ?? 0) : 0;
}

function motionOf(a: DialPoint, b: DialPoint, orbDeg: number): Aspect['motion'] {
    const widening = orbDeg * signedDeg(a.lonDeg - b.lonDeg) * relativeSpeedDegPerDay(a, b);
    if (widening === 0) return undefined;
    return widening < 0 ? 'applying' : 'separating';
}

/** Every aspect, or those of one point, once a pair and ranked. */
export function findAspects(index: DialIndex, point?: DialPoint): Aspect[] {
    const { points, firsts, seconds, dial } = index;
    const aspects: Aspect[] = [];
    for (let pair = 0; pair < firsts.length; pair++) {
        const a = points[firsts[pair]];
        const b = points[seconds[pair]];
        const separationDeg = distanceDeg(a.lonDeg - b.lonDeg);
        const step = stepDeg(dial, separationDeg);
        const angleDeg = step * Math.round(separationDeg / step);
        const orbDeg = separationDeg - angleDeg;
        if (Math.abs(orbDeg) > index.orbDeg + SLACK_DEG) continue;
        aspects.push({ ...makePattern('aspect', [a, b], orbDeg, a.lonDeg), angleDeg, motion: motionOf(a, b, orbDeg) });
    }
    return listed(index, holding(aspects, point));
}
