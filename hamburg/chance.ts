/** How many matches a list would hold on average if its points were scattered at random. */
import { hardStepDeg } from './aspects';
import { placeOf, type DialIndex } from './dial-index';
import type { PatternKind } from './pattern';
import type { DialPoint } from './points';

function choose(count: number, size: number): number {
    return size === 0 ? 1 : (choose(count, size - 1) * Math.max(0, count - size + 1)) / size;
}

/** How many sets of this size the reading admits: all of them, or those that hold one point. */
function countSets(index: DialIndex, size: number, point?: DialPoint): number {
    const setsAmong = (count: number): number => (point ? choose(count - 1, size - 1) : choose(count, size));
    let sets = setsAmong(index.points.length);
    if (!index.acrossRings) return sets;
    const rings = index.points.map(({ ring }) => ring);
    for (const ring of point ? [point.ring] : new Set(rings)) {
        sets -= setsAmong(rings.filter((other) => other === ring).length);
    }
    return sets;
}

/** For the whole list of a kind, or for one point's. `point` and `pair` are the two halves of a readout. */
export function expectedByChance(index: DialIndex, kind: PatternKind, point?: DialPoint): number {
    if (point && placeOf(index, point) < 0) return 0;
    const { dial, armDeg } = index;
    const odds = (modulusDeg: number): number => (2 * index.orbDeg) / modulusDeg;
    switch (kind) {
        case 'point':
            return index.points.length * odds(armDeg);
        case 'pair':
            return index.firsts.length * odds(armDeg);
        case 'aspect':
            // The multiples of 30° or 45° are sixteen, as many as those of 22°30′.
            return countSets(index, 2, point) * odds(hardStepDeg(dial));
        case 'midpoint':
            // Any of three points can stand on the other two's midpoint, but a tree has only one root.
            return (point ? 1 : 3) * countSets(index, 3, point) * odds(armDeg);
        case 'picture':
            // Four points split into two pairs in three ways.
            return 3 * countSets(index, 4, point) * odds(dial);
        case 'symmetry':
            return 3 * countSets(index, 4, point) * odds(dial / 2);
        case 'triple':
            // Any of the three can come first on the dial, with the other two at most twice the orb past it.
            return 3 * countSets(index, 3, point) * odds(dial) ** 2;
    }
}
