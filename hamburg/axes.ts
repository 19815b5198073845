/** What stands on an axis: the pointer's readout, a point's midpoint tree, and the list of all midpoints. */
import { signedDeg, wrapDeg } from '@/astronomy/angles';
import { placeOf, type DialIndex } from './dial-index';
import { midpointDeg } from './dials';
import { listed, makePattern, rank, type Pattern } from './pattern';
import type { DialPoint } from './points';
import { gapDeg, itemsNear, sortCircle, type SortedCircle } from './sorted-circle';

export interface Readout {
    /** Of kind `point`, ranked. */
    points: Pattern[];
    /** Of kind `pair`, ranked. */
    midpoints: Pattern[];
}

/** Axes nearer than half an arc-second, the finest that is ever shown, are one stop for the pointer. */
const SAME_AXIS_DEG = 0.5 / 3600;

/** The sums that put a pair on an axis: one serves both ends of the pointer, and another both cross arms. */
function sumsOnAxisDeg({ crossArms, dial }: DialIndex, axisDeg: number): number[] {
    return crossArms ? [2 * axisDeg, 2 * axisDeg + dial / 2] : [2 * axisDeg];
}

function itemsOnAxis(index: DialIndex, circle: SortedCircle, axisDeg: number): number[] {
    return sumsOnAxisDeg(index, axisDeg).flatMap((sumDeg) => itemsNear(circle, sumDeg, 2 * index.orbDeg));
}

/** The midpoints within orb of an axis, unranked. */
export function pairsOnAxis(index: DialIndex, axisDeg: number): Pattern[] {
    return itemsOnAxis(index, index.sums, axisDeg).map((pair) => {
        const a = index.points[index.firsts[pair]];
        const b = index.points[index.seconds[pair]];
        return makePattern('pair', [a, b], signedDeg((a.lonDeg + b.lonDeg) / 2 - axisDeg, index.armDeg), axisDeg);
    });
}

/** The points and midpoints under the pointer. It costs only what it finds, so it can run on every frame. */
export function readAxis(index: DialIndex, axisDeg: number): Readout {
    const points = itemsOnAxis(index, index.doubles, axisDeg).map((place) => {
        const point = index.points[place];
        return makePattern('point', [point], signedDeg(point.lonDeg - axisDeg, index.armDeg), axisDeg);
    });
    return { points: rank(points), midpoints: rank(pairsOnAxis(index, axisDeg)) };
}

/** Where the pointer next has a point (or, with `all`, a point or a midpoint) exactly on one of its arms. */
export function neighbourAxisDeg(
    index: DialIndex,
    pointerDeg: number,
    direction: 1 | -1,
    stops: 'points' | 'all' = 'all',
): number {
    const fromDeg = pointerDeg + direction * SAME_AXIS_DEG;
    const circles = stops === 'all' ? [index.doubles, index.sums] : [index.doubles];
    const sumGapsDeg = sumsOnAxisDeg(index, fromDeg).flatMap((sumDeg) =>
        circles.map((circle) => gapDeg(circle, sumDeg, direction)),
    );
    const turnDeg = Math.min(...sumGapsDeg) / 2;
    return turnDeg === Infinity ? pointerDeg : wrapDeg(fromDeg + direction * turnDeg);
}

function branchesOf(index: DialIndex, root: DialPoint): Pattern[] {
    return pairsOnAxis(index, root.lonDeg)
        .filter(({ points }) => points[0].id !== root.id && points[1].id !== root.id)
        .map(({ points, orbDeg }) => makePattern('midpoint', [points[0], points[1], root], orbDeg, root.lonDeg));
}

/** Every A/B = C, or the tree of one point C, ranked. */
export function findMidpoints(index: DialIndex, point?: DialPoint): Pattern[] {
    if (point && placeOf(index, point) < 0) return [];
    const branches = (point ? [point] : index.points).flatMap((root) => branchesOf(index, root));
    return listed(index, branches);
}

/** All midpoints, occupied or not, in their order round the dial. Each one's `axisDeg` is its longitude. */
export function sortedMidpoints({ points, firsts, seconds, dial }: DialIndex): Pattern[] {
    const pairs = Array.from(firsts, (first, pair) => {
        const a = points[first];
        const b = points[seconds[pair]];
        return makePattern('pair', [a, b], 0, midpointDeg(a.lonDeg, b.lonDeg));
    });
    const lonsDeg = Float64Array.from(pairs, (pair) => pair.axisDeg);
    return Array.from(sortCircle(lonsDeg, dial).items, (pair) => pairs[pair]);
}
