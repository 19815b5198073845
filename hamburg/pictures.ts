/** Planetary pictures: A+B−C = D is two pairs with one sum, A+B = C+D, so they are neighbours among the sorted sums. */
import { distanceDeg, signedDeg } from '@/astronomy/angles';
import { placeOf, type DialIndex } from './dial-index';
import { midpointDeg } from './dials';
import { listed, makePattern, type Pattern } from './pattern';
import { NATAL_RING, type DialPoint } from './points';
import { DIRECTED_RING } from './solar-arc';
import { itemsNear, SLACK_DEG } from './sorted-circle';

/** Every two pairs with no common point whose sums are within reach, as a flat list of pair numbers, two a match. */
export function matchSums({ sums, firsts, seconds, dial }: DialIndex, reachDeg: number): number[] {
    const { anglesDeg, items } = sums;
    const count = items.length;
    const matches: number[] = [];
    let length = 0;
    for (let slot = 0; slot < count; slot++) {
        const pair = items[slot];
        const a = firsts[pair];
        const b = seconds[pair];
        let limitDeg = anglesDeg[slot] + reachDeg + SLACK_DEG;
        for (let next = slot + 1; ; next++) {
            if (next === count) {
                next = 0;
                limitDeg -= dial;
            }
            if (next === slot || anglesDeg[next] > limitDeg) break;
            const other = items[next];
            const c = firsts[other];
            const d = seconds[other];
            if (a === c || a === d || b === c || b === d) continue;
            matches[length++] = pair;
            matches[length++] = other;
        }
    }
    return matches;
}

/** The same for one point: a binary search for each of its own pairs. */
function matchSumsOf({ sums, firsts, seconds, points }: DialIndex, reachDeg: number, place: number): number[] {
    const matches: number[] = [];
    for (let pair = 0; pair < firsts.length && firsts[pair] <= place; pair++) {
        const a = firsts[pair];
        const b = seconds[pair];
        if (a !== place && b !== place) continue;
        const others = itemsNear(sums, points[a].lonDeg + points[b].lonDeg, reachDeg);
        for (let i = 0; i < others.length; i++) {
            const c = firsts[others[i]];
            const d = seconds[others[i]];
            if (a !== c && a !== d && b !== c && b !== d) matches.push(pair, others[i]);
        }
    }
    return matches;
}

function isDirectedTo(natal: DialPoint, directed: DialPoint): boolean {
    return natal.key === directed.key && natal.ring === NATAL_RING && directed.ring === DIRECTED_RING;
}

function mirrorsAdvancedAngles(points: DialPoint[]): boolean {
    const keys = ['midheaven', 'advancedAscendant', 'ascendant', 'advancedMeridian'];
    const [a, b, c, d] = points.map(({ lonDeg }) => lonDeg);
    return points.every(({ key }, place) => key === keys[place]) && distanceDeg(a + b - c - d) <= SLACK_DEG;
}

/** Two pairs with one sum, ranked. A picture measures the gap between the sums, a symmetry that between their halves. */
export function findEqualSums(index: DialIndex, kind: 'picture' | 'symmetry', point?: DialPoint): Pattern[] {
    const { points, firsts, seconds, dial } = index;
    const sumsPerOrb = kind === 'picture' ? 1 : 2;
    const reachDeg = index.orbDeg * sumsPerOrb;
    const matches = point ? matchSumsOf(index, reachDeg, placeOf(index, point)) : matchSums(index, reachDeg);
    const patterns: Pattern[] = [];
    for (let i = 0; i < matches.length; i += 2) {
        const earlier = matches[i] < matches[i + 1] ? matches[i] : matches[i + 1];
        const later = matches[i] + matches[i + 1] - earlier;
        const a = points[firsts[earlier]];
        const b = points[seconds[earlier]];
        const c = points[firsts[later]];
        const d = points[seconds[later]];
        // A + directed B = directed A + B at any arc, and so says nothing. The advanced angles are directed too.
        if (a.key === c.key && isDirectedTo(a, c) && isDirectedTo(d, b)) continue;
        if (b.key === 'advancedAscendant' && mirrorsAdvancedAngles([a, b, c, d])) continue;
        const orbDeg = signedDeg(a.lonDeg + b.lonDeg - c.lonDeg - d.lonDeg, dial) / sumsPerOrb;
        patterns.push(makePattern(kind, [a, b, c, d], orbDeg, midpointDeg(a.lonDeg, b.lonDeg)));
    }
    return listed(index, patterns);
}

/** The same picture solved for one of its four points, which becomes the D of A+B−C = D. */
export function respell(picture: Pattern, point: DialPoint): Pattern {
    const { id, kind, points, orbDeg, axisDeg } = picture;
    let place = 0;
    while (place < 3 && points[place].id !== point.id) place++;
    const partner = points[place % 2 === 0 ? place + 1 : place - 1];
    return place < 2
        ? { id, kind, points: [points[2], points[3], partner, points[place]], orbDeg: -orbDeg, axisDeg }
        : { id, kind, points: [points[0], points[1], partner, points[place]], orbDeg, axisDeg };
}

/** Every picture once, or those of one point, each solved for that point; ranked. */
export function findPictures(index: DialIndex, point?: DialPoint): Pattern[] {
    const pictures = findEqualSums(index, 'picture', point);
    return point ? pictures.map((picture) => respell(picture, point)) : pictures;
}
