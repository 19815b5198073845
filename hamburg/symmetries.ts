/** Midpoints that share an axis: two pairs in a symmetry, or the three pairs of a triple. */
import { signedDeg } from '@/astronomy/angles';
import { pairsOnAxis } from './axes';
import type { DialIndex } from './dial-index';
import { midpointDeg } from './dials';
import { holding, listed, makePattern, rank, type Pattern } from './pattern';
import { findEqualSums } from './pictures';
import type { DialPoint } from './points';
import { SLACK_DEG } from './sorted-circle';

/** An axis that several pairs share. As a pattern it is the symmetry that founded it. */
export interface SymmetryAxis extends Pattern {
    /** The anchor, then the other pairs ranked, each with its distance from the anchor. */
    pairs: Pattern[];
}

/** Every A/B = C/D once, or those of one point; ranked. */
export function findSymmetries(index: DialIndex, point?: DialPoint): Pattern[] {
    return findEqualSums(index, 'symmetry', point);
}

/**
 * Ranked symmetries gathered by axis. A pair that no axis shows yet becomes an anchor, and takes the pairs within orb
 * of itself, never those within orb of a member: on a full dial such a chain would run all the way round.
 */
export function groupByAxis(index: DialIndex, symmetries: readonly Pattern[]): SymmetryAxis[] {
    const twoEnded = { ...index, crossArms: false, armDeg: index.dial / 2 };
    const partners = new Map(index.points.map((point) => [point.id, new Set<string>()]));
    for (const { points } of symmetries) {
        partners.get(points[0].id)?.add(points[1].id);
        partners.get(points[2].id)?.add(points[3].id);
    }
    const unshown = new Map(Array.from(partners, ([id, others]) => [id, new Set(others)]));

    const axes: SymmetryAxis[] = [];
    for (const symmetry of symmetries) {
        for (let place = 0; place < 4; place += 2) {
            const a = symmetry.points[place];
            const b = symmetry.points[place + 1];
            if (!unshown.get(a.id)?.has(b.id)) continue;
            const anchor = makePattern('pair', [a, b], 0, midpointDeg(a.lonDeg, b.lonDeg));
            const members = pairsOnAxis(twoEnded, anchor.axisDeg).filter(
                ({ id, points }) => id !== anchor.id && partners.get(points[0].id)?.has(points[1].id),
            );
            const pairs = [anchor, ...rank(members)];
            for (const { points } of pairs) unshown.get(points[0].id)?.delete(points[1].id);
            axes.push({ ...symmetry, axisDeg: anchor.axisDeg, pairs });
        }
    }
    return axes;
}

/** Every set of three points whose three midpoints share an axis, or those of one point; ranked. */
export function findTriples(index: DialIndex, point?: DialPoint): Pattern[] {
    const { points, dial } = index;
    // A/B and A/C differ by half of B − C, so the gaps between the midpoints are half those between the points.
    const gapDeg = (a: DialPoint, b: DialPoint): number => signedDeg(a.lonDeg - b.lonDeg, dial) / 2;
    const isWide = (deg: number): boolean => Math.abs(deg) > index.orbDeg + SLACK_DEG;

    const triples: Pattern[] = [];
    index.firsts.forEach((first, pair) => {
        const a = points[first];
        const b = points[index.seconds[pair]];
        if (isWide(gapDeg(a, b))) return;
        for (const c of points.slice(index.seconds[pair] + 1)) {
            if (isWide(gapDeg(a, c)) || isWide(gapDeg(b, c))) continue;
            const [widestDeg] = [gapDeg(a, b), gapDeg(a, c), gapDeg(b, c)].sort((x, y) => Math.abs(y) - Math.abs(x));
            triples.push(makePattern('triple', [a, b, c], widestDeg, midpointDeg(a.lonDeg, b.lonDeg)));
        }
    });
    return listed(index, holding(triples, point));
}
