/** A formula on the open dial: where it falls, and its occupants as patterns that can be drawn and explained. */
import { expectedByChance } from '@/hamburg/chance';
import type { DialIndex } from '@/hamburg/dial-index';
import { midpointDeg } from '@/hamburg/dials';
import { formulaKey, locateFormula, type Formula, type FormulaKind } from '@/hamburg/formula';
import { makePattern, type Pattern } from '@/hamburg/pattern';
import { onRing, type DialPoint, type Positions } from '@/hamburg/points';

export interface PlacedFormula {
    /** Selecting it turns the pointer to the sensitive point, at `axisDeg`, and rings its terms. */
    pattern: Pattern;
    occupants: { point: DialPoint; pattern: Pattern }[];
    midpoints: Pattern[];
    /** How many points and midpoints chance alone would put there. */
    expected: number;
}

/** An occupied A/B is a midpoint, and an occupied A+B−C a picture. Their orbs are measured from the occupant. */
function contactOf(kind: FormulaKind, terms: DialPoint[], found: Pattern): Pattern {
    if ((kind !== 'midpoint' && kind !== 'picture') || new Set(terms).size < terms.length) return found;
    return makePattern(kind, [...terms, ...found.points], -found.orbDeg, midpointDeg(terms[0].lonDeg, terms[1].lonDeg));
}

/** Absent when the chart lacks one of the terms. A term may be a natal point that is switched off. */
export function placeFormula(
    formula: Formula,
    index: DialIndex,
    drawn: readonly DialPoint[],
    natal: Positions,
): PlacedFormula | undefined {
    const { kind } = formula;
    const located = locateFormula(index, formula, [...drawn, ...onRing(natal)]);
    if (!located) return undefined;
    const { lonDeg, points, occupants } = located;
    const shareOfArms = kind === 'midpoint' ? 1 : index.armDeg / index.dial;
    return {
        pattern: { ...makePattern('pair', points, 0, lonDeg), id: formulaKey(formula) },
        occupants: occupants.points.map((found) => ({
            point: found.points[0],
            pattern: contactOf(kind, points, found),
        })),
        midpoints: occupants.midpoints,
        expected: expectedByChance(index, 'point') * shareOfArms + expectedByChance(index, 'pair'),
    };
}
