/** Sensitive points: `A/B`, `A+B`, `A−B` and `A+B−C`, how they are stored, where they fall and what occupies them. */
import { distanceDeg, wrapDeg } from '@/astronomy/angles';
import { readAxis, type Readout } from './axes';
import { compareInSchoolOrder, type DialIndex } from './dial-index';
import { midpointDeg } from './dials';
import { NATAL_RING, POINTS, type DialPoint, type PointKey } from './points';

export const FORMULA_KINDS = ['midpoint', 'sum', 'difference', 'picture'] as const;
export type FormulaKind = (typeof FORMULA_KINDS)[number];

/** The signs between a formula's terms, one character each. */
export const OPERATORS: Record<FormulaKind, string> = { midpoint: '/', sum: '+', difference: '-', picture: '+-' };

export interface Term {
    key: PointKey;
    /** Absent for the natal ring. */
    ring?: string;
}

export interface Formula {
    kind: FormulaKind;
    /** A and B, and C for a picture. */
    terms: Term[];
}

interface SensitivePoint {
    lonDeg: number;
    /** The formula's terms, as they stand on the dial. */
    points: DialPoint[];
    occupants: Readout;
}

export function kindOfOperators(operators: string): FormulaKind | undefined {
    return FORMULA_KINDS.find((kind) => OPERATORS[kind] === operators);
}

/** One text for all spellings, as stored and as the dictionary keys it: `sun/moon`, `venus+mars(transit)-cupido`. */
export function formulaKey({ kind, terms }: Formula): string {
    const ordered = terms.map(({ key, ring = NATAL_RING }) => ({ key, ring }));
    if (kind !== 'difference') ordered.unshift(...ordered.splice(0, 2).sort(compareInSchoolOrder));
    return ordered
        .map(({ key, ring }, place) => (ring === NATAL_RING ? key : `${key}(${ring})`) + OPERATORS[kind].charAt(place))
        .join('');
}

const KEY_TERM = /([a-z]+)(?:\(([^()]+)\))?/gi;

/** The inverse of `formulaKey`; absent for a text that is no key. */
export function formulaFromKey(text: string): Formula | undefined {
    const terms: Term[] = [];
    for (const [, name, ring] of text.matchAll(KEY_TERM)) {
        const key = POINTS.find((point) => point === name);
        if (!key) return undefined;
        terms.push(ring ? { key, ring } : { key });
    }
    const shape = text.replace(KEY_TERM, 'A');
    const kind = FORMULA_KINDS.find((candidate) => shape === `A${[...OPERATORS[candidate]].join('A')}A`);
    return kind && { kind, terms };
}

/** Where a formula falls, given the longitudes of its terms. */
export function formulaLonDeg(kind: FormulaKind, termsDeg: ArrayLike<number>): number {
    switch (kind) {
        case 'midpoint':
            return midpointDeg(termsDeg[0], termsDeg[1]);
        case 'sum':
            return wrapDeg(termsDeg[0] + termsDeg[1]);
        case 'difference':
            return wrapDeg(termsDeg[0] - termsDeg[1]);
        case 'picture':
            return wrapDeg(termsDeg[0] + termsDeg[1] - termsDeg[2]);
    }
}

/**
 * A formula on a dial; absent when one of its terms is not among the available points, which may be more than the
 * dial shows. A point occupies a midpoint from any arm of the pointer, and the other formulas, as in a picture, only
 * from the same place on the dial. Nothing made of the formula's own terms alone occupies it.
 */
export function locateFormula(
    index: DialIndex,
    { kind, terms }: Formula,
    available: readonly DialPoint[] = index.points,
): SensitivePoint | undefined {
    const points = terms.flatMap(
        ({ key, ring = NATAL_RING }) => available.find((point) => point.key === key && point.ring === ring) ?? [],
    );
    if (points.length < terms.length) return undefined;
    const termsDeg = points.map((point) => point.lonDeg);
    const lonDeg = formulaLonDeg(kind, termsDeg);

    const isOther = ({ id }: DialPoint): boolean => points.every((term) => term.id !== id);
    const reaches = (point: DialPoint): boolean =>
        kind === 'midpoint' || distanceDeg(point.lonDeg - lonDeg, index.dial) < index.armDeg / 2;
    const readout = readAxis(index, lonDeg);
    const occupants = {
        points: readout.points.filter((found) => isOther(found.points[0]) && reaches(found.points[0])),
        midpoints: readout.midpoints.filter((found) => found.points.some(isOther)),
    };
    return { lonDeg, points, occupants };
}
