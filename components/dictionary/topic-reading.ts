/** A topic applied to a chart: where each of its formulas falls, and which points occupy it. */
import type { DialIndex } from '@/hamburg/dial-index';
import { locateFormula, type Formula } from '@/hamburg/formula';
import { makePattern, rank, type Pattern } from '@/hamburg/pattern';

export interface TopicFormula {
    formula: Formula;
    /** Absent when one of its points is not on the dial. */
    lonDeg?: number;
    /** A/B = C or A+B−C = D, for each occupant; ranked. */
    patterns: Pattern[];
}

/** A topic's formulas are A/B or A+B−C. The second also reads A/B = C, so its own C can occupy it. */
export function readTopicFormula(index: DialIndex, formula: Formula, ring: string): TopicFormula {
    const terms = formula.terms.map(({ key }) => ({ key, ring }));
    const pair = locateFormula(index, { kind: 'midpoint', terms: terms.slice(0, 2) });
    const whole = formula.kind === 'midpoint' ? pair : locateFormula(index, { ...formula, terms });
    if (!pair || !whole) return { formula, patterns: [] };
    const third = whole.points[2];
    const midpoints = pair.occupants.points
        .filter(({ points }) => !third || points[0] === third)
        .map(({ points, orbDeg }) => makePattern('midpoint', [...pair.points, ...points], -orbDeg, points[0].lonDeg));
    const pictures = (third ? whole.occupants.points : []).map(({ points, orbDeg }) =>
        makePattern('picture', [...whole.points, ...points], -orbDeg, pair.lonDeg),
    );
    return { formula, lonDeg: whole.lonDeg, patterns: rank([...midpoints, ...pictures]) };
}

export const isOccupied = ({ patterns }: TopicFormula): boolean => patterns.length > 0;
