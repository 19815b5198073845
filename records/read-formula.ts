/** Reads a formula as people type it: `Sun/Moon`, `lune / soleil = MA`, `VE + MA – CU`, `Saturn t / MC`. */
import { kindOfOperators, type Formula, type Term } from '@/hamburg/formula';
import { NATAL_RING, POINTS, type PointKey } from '@/hamburg/points';
import { POINT_CODES } from './point-codes';
import { accept, refuse, tidy, type Reading } from './reading';

/** Each ring that a term can name, with its letters; `r` is for radix. */
export const RING_CODES = { [NATAL_RING]: ['n', 'r'], directed: ['d'], progressed: ['p'], transit: ['t'] };
export type NamedRing = keyof typeof RING_CODES;

/** What one language calls the points and, if it is to read them too, the rings. */
type Names = Partial<Record<PointKey | NamedRing, string>>;

export interface TypedFormula {
    formula: Formula;
    /** The point after the equals sign, if any. */
    equals?: Term;
}

/** An unknown word comes back as it was typed. */
export type FormulaReading = Reading<TypedFormula> | { ok: false; problem: 'unknown-point'; word: string };

interface Vocabulary {
    points: Map<string, PointKey>;
    rings: Map<string, string>;
}

const compact = (text: string): string => tidy(text).replace(/[\s.,:'’()[\]-]/g, '');

function spellingsOf<Key extends keyof Names>(
    keys: readonly Key[],
    codes: Record<Key, readonly string[]>,
    languages: readonly Names[],
): Map<string, Key> {
    const spell = (key: Key): string[] => [key, ...codes[key], ...languages.flatMap((names) => names[key] ?? [])];
    return new Map(keys.flatMap((key) => spell(key).map((spelling) => [compact(spelling), key] as const)));
}

function vocabularyOf(languages: readonly Names[]): Vocabulary {
    return {
        points: spellingsOf(POINTS, POINT_CODES, languages),
        rings: spellingsOf(Object.keys(RING_CODES) as NamedRing[], RING_CODES, languages),
    };
}

/** A point's name or code, with perhaps a ring's as a word before or after it. */
function readTerm(text: string, { points, rings }: Vocabulary): Term | undefined {
    const whole = points.get(compact(text));
    if (whole) return { key: whole };
    const words = text.split(/[\s.:()[\]]+/).filter(Boolean);
    for (const place of [0, words.length - 1]) {
        const ring = rings.get(compact(words[place] ?? ''));
        const key = points.get(compact(words.filter((_, other) => other !== place).join('')));
        if (ring && key) return ring === NATAL_RING ? { key } : { key, ring };
    }
    return undefined;
}

/** The longest run of pieces from `start` that is a name, since a hyphen may be part of one: `Milieu-du-Ciel`. */
function readHyphenated(pieces: string[], start: number, vocabulary: Vocabulary): { term?: Term; end: number } {
    let end = start;
    while (end < start + 4 && pieces[end + 1] === '-' && pieces[end + 2].trim().length > 0) end += 2;
    for (; end > start; end -= 2) {
        const term = readTerm(pieces.slice(start, end + 1).join(''), vocabulary);
        if (term) return { term, end };
    }
    return { term: readTerm(pieces[start], vocabulary), end };
}

/** Other ways to write a formula, by their operators: the usual operators, and the order in which to take the terms. */
const RESPELLINGS: Partial<Record<string, [string, number[]]>> = {
    '-+': ['+-', [0, 2, 1]],
    '-+=': ['+-=', [0, 2, 1, 3]],
    '=/': ['/=', [1, 2, 0]],
    '=+-': ['+-=', [1, 2, 3, 0]],
    '+=+': ['+-=', [0, 1, 2, 3]],
    '/=/': ['+-=', [0, 1, 2, 3]],
};

function assemble(typedTerms: Term[], typedOperators: string): FormulaReading {
    const [operators, order] = RESPELLINGS[typedOperators] ?? [typedOperators];
    const terms = order?.map((place) => typedTerms[place]) ?? typedTerms;
    const kind = kindOfOperators(operators.replace(/=$/, ''));
    if (!kind) return refuse('unreadable');
    if (!operators.endsWith('=')) return accept({ formula: { kind, terms } });
    return accept({ formula: { kind, terms: terms.slice(0, -1) }, equals: terms[terms.length - 1] });
}

/** One point, by name or code. */
export function readPoint(text: string, languages: readonly Names[]): PointKey | undefined {
    return vocabularyOf(languages).points.get(compact(text));
}

/** `marked` adds rings that go by a mark of their own, such as the members of an overlay. */
export function readFormula(
    text: string,
    languages: readonly Names[],
    marked: readonly { id: string; mark?: string }[] = [],
): FormulaReading {
    if (text.trim() === '') return refuse('empty');
    const vocabulary = vocabularyOf(languages);
    for (const { id, mark } of marked) if (mark) vocabulary.rings.set(compact(mark), id);
    // Names stand at the even places, and the operators between them.
    const pieces = text.replace(/\W/g, (mark) => (tidy(mark) === '-' ? '-' : mark)).split(/([-+/=])/);
    const terms: Term[] = [];
    let operators = '';
    for (let start = 0; start < pieces.length;) {
        const word = pieces[start].trim();
        if (word === '') return refuse('unreadable');
        const { term, end } = readHyphenated(pieces, start, vocabulary);
        if (!term) return { ok: false, problem: 'unknown-point', word };
        terms.push(term);
        operators += pieces[end + 1] ?? '';
        start = end + 2;
    }
    return assemble(terms, operators);
}
