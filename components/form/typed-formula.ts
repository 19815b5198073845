/** The text of a formula field: how it is read, written out, and edited by the keypad. */
import type { TFunction } from 'i18next';
import type { Term } from '@/hamburg/formula';
import { NATAL_RING } from '@/hamburg/points';
import * as en from '@/i18n/en';
import { formulaText, pointName } from '@/i18n/format';
import * as fr from '@/i18n/fr';
import { POINT_CODES } from '@/records/point-codes';
import {
    readFormula,
    RING_CODES,
    type FormulaReading,
    type NamedRing,
    type TypedFormula,
} from '@/records/read-formula';

/** A ring that terms can be taken from. A dial's rings fit; the forecast's need only their id. */
export interface FormulaRing {
    id: string;
    label?: string;
    mark?: string;
}

const NAMES = [
    ...[en, fr].map(({ names, formula }) => ({ ...names.point, ...formula.ring })),
    // French labels its rings with nouns, which suit any point, but people also type the adjectives.
    { directed: 'dirigé', progressed: 'progressé' },
    { natal: 'natale', directed: 'dirigée', progressed: 'progressée' },
];

export const KEYPAD_OPERATORS = { midpoint: '/', plus: ' + ', minus: ' − ', equals: ' = ' };

const LAST_TERM = /(?=\S)[^-+/=−–—]*$/;
const LAST_OPERATOR = /\s*[-+/=−–—]\s*$/;

const isNamed = (ring: string): ring is NamedRing => ring in RING_CODES;

/** Reads names and codes in either language. */
export function readTypedFormula(text: string, rings?: readonly FormulaRing[]): FormulaReading {
    return readFormula(text, NAMES, rings);
}

export function ringName(t: TFunction, ring: string, rings: readonly FormulaRing[] = []): string {
    return (
        rings.find(({ id }) => id === ring)?.label ?? t(isNamed(ring) ? `formula.ring.${ring}` : 'formula.otherRing')
    );
}

export function termName(t: TFunction, { key, ring }: Term, rings?: readonly FormulaRing[]): string {
    return ring ? `${pointName(t, key)} (${ringName(t, ring, rings)})` : pointName(t, key);
}

/** `Sun/Moon = Mars (transit)`. */
export function spellOut(t: TFunction, { formula, equals }: TypedFormula, rings?: readonly FormulaRing[]): string {
    const nameOf = (term: Term): string => termName(t, term, rings);
    return formulaText(formula, nameOf) + (equals ? KEYPAD_OPERATORS.equals + nameOf(equals) : '');
}

function termCode({ key, ring = NATAL_RING }: Term, rings: readonly FormulaRing[]): string {
    const mark = isNamed(ring) ? RING_CODES[ring][0] : rings.find(({ id }) => id === ring)?.mark;
    return POINT_CODES[key][0] + (mark && ring !== NATAL_RING ? ` ${mark}` : '');
}

/** A point takes the place of the term being written. */
export function withTerm(text: string, term: Term, rings: readonly FormulaRing[]): string {
    return text.replace(LAST_TERM, '') + termCode(term, rings);
}

/** A sign follows the last term, in place of any sign already there. */
export function withOperator(text: string, operator: string): string {
    const start = text.replace(LAST_OPERATOR, '').trimEnd();
    return start && start + operator;
}

export function withoutLast(text: string): string {
    return text.replace(LAST_OPERATOR.test(text) ? LAST_OPERATOR : LAST_TERM, '').trimStart();
}
