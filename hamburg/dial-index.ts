/**
 * A dial prepared for reading. A midpoint is half a sum, so one sorted list of the sums of all pairs answers for
 * midpoints, pictures and symmetries alike. Build it when the points or the reading change, not when the pointer moves.
 */
import { distanceDeg } from '@/astronomy/angles';
import type { Dial } from './dials';
import { NATAL_RING, RANK_OF, type DialPoint, type PointKey } from './points';
import { DIRECTED_RING } from './solar-arc';
import { sortCircle, type SortedCircle } from './sorted-circle';

interface Reading {
    dial: Dial;
    /** The orb in force on this dial: the chart's orb times `orbScale`. */
    orbDeg: number;
    crossArms?: boolean;
    /** Keep only the patterns whose points lie on more than one ring. The pointer's readout is never filtered. */
    acrossRings?: boolean;
}

export interface DialIndex extends Reading {
    /** The points that take part in patterns, in the school's order. */
    points: DialPoint[];
    /** The distance from one arm of the pointer to the next. */
    armDeg: number;
    /** Pair n is made of `points[firsts[n]]` and the later `points[seconds[n]]`. */
    firsts: Int32Array;
    seconds: Int32Array;
    /** The pairs by their sums, round the dial. */
    sums: SortedCircle;
    /** The points by twice their longitudes, round the dial: on an axis, a point acts as a pair with itself. */
    doubles: SortedCircle;
}

const DERIVED_FROM: Partial<Record<PointKey, PointKey>> = {
    localMeridian: 'midheaven',
    advancedMeridian: 'midheaven',
    localAscendant: 'ascendant',
    advancedAscendant: 'ascendant',
};

/** Just over one day's solar arc: an angle advanced to the chart's own date has not moved. */
const REPEAT_DEG = 0.003;

/** The school's order; of one point on several rings, the natal one first. */
export function compareInSchoolOrder(a: Pick<DialPoint, 'key' | 'ring'>, b: Pick<DialPoint, 'key' | 'ring'>): number {
    if (a.key !== b.key || a.ring === b.ring) return RANK_OF[a.key] - RANK_OF[b.key];
    return a.ring === NATAL_RING || (b.ring !== NATAL_RING && a.ring < b.ring) ? -1 : 1;
}

/** A point that only repeats another would list each of that one's patterns a second time. */
function takesPart(point: DialPoint, drawn: readonly DialPoint[]): boolean {
    const { key, ring, lonDeg } = point;
    const repeats = (isOriginal: (other: DialPoint) => boolean): boolean =>
        drawn.some((other) => isOriginal(other) && distanceDeg(other.lonDeg - lonDeg) < REPEAT_DEG);
    if (key === 'vernalPoint') return !repeats((other) => other.key === key && compareInSchoolOrder(other, point) < 0);
    // Directed again, an advanced angle forms pictures with the arc itself, in every chart.
    if (ring === DIRECTED_RING && (key === 'advancedMeridian' || key === 'advancedAscendant')) return false;
    const sourceRings = [ring, DIRECTED_RING];
    if (key in DERIVED_FROM)
        return !repeats((other) => other.key === DERIVED_FROM[key] && sourceRings.includes(other.ring));
    return key !== 'southNode';
}

export function indexDial(drawn: readonly DialPoint[], reading: Reading): DialIndex {
    const { dial, orbDeg, crossArms, acrossRings } = reading;
    const points = drawn.filter((point) => takesPart(point, drawn)).sort(compareInSchoolOrder);
    const count = points.length;
    const lonsDeg = Float64Array.from(points, (point) => point.lonDeg);
    const sumsDeg = new Float64Array((count * (count - 1)) / 2);
    const firsts = new Int32Array(sumsDeg.length);
    const seconds = new Int32Array(sumsDeg.length);
    for (let first = 0, pair = 0; first < count; first++) {
        for (let second = first + 1; second < count; second++, pair++) {
            firsts[pair] = first;
            seconds[pair] = second;
            sumsDeg[pair] = lonsDeg[first] + lonsDeg[second];
        }
    }
    const doublesDeg = lonsDeg.map((lonDeg) => 2 * lonDeg);
    return {
        dial,
        orbDeg,
        crossArms,
        acrossRings,
        points,
        armDeg: dial / (crossArms ? 4 : 2),
        firsts,
        seconds,
        sums: sortCircle(sumsDeg, dial),
        doubles: sortCircle(doublesDeg, dial),
    };
}

/** A point's place in the index, or −1 when it takes no part in patterns. */
export function placeOf(index: DialIndex, point: DialPoint): number {
    return index.points.findIndex(({ id }) => id === point.id);
}
