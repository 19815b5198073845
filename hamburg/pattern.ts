/** The one shape of everything found on a dial, and the order in which it is listed. */
import { TRANS_NEPTUNIANS } from '@/astronomy/bodies';
import type { DialIndex } from './dial-index';
import { isPersonal, POINTS, type DialPoint, type PointKey } from './points';
import { ascendingOrder } from './sorted-circle';

/**
 * | Kind       | Points     | Reads             | Orb                          |
 * |------------|------------|-------------------|------------------------------|
 * | `point`    | A          | A on an axis      | A − axis                     |
 * | `pair`     | A, B       | A/B on an axis    | A/B − axis                   |
 * | `aspect`   | A, B       | A square B        | separation − exact angle     |
 * | `midpoint` | A, B, C    | A/B = C           | A/B − C                      |
 * | `picture`  | A, B, C, D | A+B−C = D         | A+B−C − D                    |
 * | `symmetry` | A, B, C, D | A/B = C/D         | A/B − C/D                    |
 * | `triple`   | A, B, C    | A/B = A/C = B/C   | the widest gap of the three  |
 */
export type PatternKind = 'point' | 'pair' | 'aspect' | 'midpoint' | 'picture' | 'symmetry' | 'triple';

export interface Pattern {
    /** The same for the same points on any dial, at any date and in any spelling. */
    id: string;
    kind: PatternKind;
    points: DialPoint[];
    /** Signed. */
    orbDeg: number;
    /** The longitude to turn the pointer to. */
    axisDeg: number;
}

export function makePattern(kind: PatternKind, points: DialPoint[], orbDeg: number, axisDeg: number): Pattern {
    let id: string = kind;
    for (let i = 0; i < points.length; i++) id += ' ' + points[i].id;
    return { id, kind, points, orbDeg, axisDeg };
}

/** A point alone, as something to select. */
export function pointPattern(point: DialPoint): Pattern {
    return makePattern('point', [point], 0, point.lonDeg);
}

/** Whether a result leans on the Moon of a chart without a time. */
export function isUncertain({ points }: Pick<Pattern, 'points'>): boolean {
    return points.some((point) => point.uncertaintyDeg !== undefined);
}

export function spansRings({ points }: Pick<Pattern, 'points'>): boolean {
    return points.some((point) => point.ring !== points[0].ring);
}

/** Bodies that take fifty years or more to go round: a whole generation shares what they form. */
const SLOW_BODIES: readonly PointKey[] = [
    ...(['uranus', 'neptune', 'pluto'] as const),
    ...TRANS_NEPTUNIANS,
    ...(['chiron', 'pholus', 'nessus', 'chariklo', 'eris', 'sedna', 'haumea', 'makemake'] as const),
];

const PERSONAL_TIER = 0;
const MIDDLE_TIER = 1;
const SLOW_TIER = 2;
/** Wider than any orb, so that tier and orb make one number to sort by. */
const TIER_WIDTH_DEG = 180;

function tierOf(key: PointKey): number {
    if (isPersonal(key)) return PERSONAL_TIER;
    return SLOW_BODIES.includes(key) ? SLOW_TIER : MIDDLE_TIER;
}

const TIER_OF = Object.fromEntries(POINTS.map((key) => [key, tierOf(key)]));

/** What holds a personal point first, what only slow bodies form last, and in each tier the tightest first. */
export function rank<Found extends Pattern>(patterns: readonly Found[]): Found[] {
    const count = patterns.length;
    const scores = new Float64Array(count);
    for (let i = 0; i < count; i++) {
        const { points, orbDeg } = patterns[i];
        let tier = SLOW_TIER;
        for (let k = 0; k < points.length && tier > PERSONAL_TIER; k++) {
            const pointTier = TIER_OF[points[k].key];
            if (pointTier < tier) tier = pointTier;
        }
        scores[i] = tier * TIER_WIDTH_DEG + Math.abs(orbDeg);
    }
    const order = ascendingOrder(scores, (SLOW_TIER + 1) * TIER_WIDTH_DEG);
    const ranked: Found[] = [];
    for (let i = 0; i < count; i++) ranked[i] = patterns[order[i]];
    return ranked;
}

/** Patterns as a reading lists them: filtered by ring if it asks for that, then ranked. */
export function listed<Found extends Pattern>(index: DialIndex, patterns: readonly Found[]): Found[] {
    return rank(index.acrossRings ? patterns.filter(spansRings) : patterns);
}

/** The patterns that hold a point; all of them when none is given. */
export function holding<Found extends Pattern>(patterns: Found[], point?: DialPoint): Found[] {
    return point ? patterns.filter(({ points }) => points.some(({ id }) => id === point.id)) : patterns;
}
