/** What a search box holds: the name of an entry, in either language and any spelling, or words to look for. */
import { readTypedFormula } from '@/components/form/typed-formula';
import {
    aspectHeadword,
    combinationHeadword,
    formulaHeadword,
    headwordOf,
    HOUSES,
    type Headword,
} from '@/content/headwords';
import { SIGNS } from '@/hamburg/degrees';
import * as en from '@/i18n/en';
import * as fr from '@/i18n/fr';
import { foldText } from '@/records/fold-text';
import { readPoint } from '@/records/read-formula';

export interface Query {
    /** The entry that the text names. */
    named?: Headword;
    /** What that entry does not speak of: the D of A+B−C = D, or the angle of an aspect. */
    beside?: Headword;
    /** Folded beginnings of words, all of which a text must hold. None for a formula or a placement. */
    words: string[];
}

export const STRINGS = [en, fr];
export const NAMES = STRINGS.map(({ names }) => names);
const POINT_NAMES = NAMES.map(({ point }) => point);
const SIGN_NAMED = new Map(NAMES.flatMap(({ sign }) => SIGNS.map((key) => [foldText(sign[key]), key] as const)));

const PUNCTUATION = /[\t\n\r!-/:-@[-`{-¿\u2000-\u206f−]/g;
const HOUSE_WORD = /^(house|maison)$/;
const LINK_WORD = /^(in|en|dans|and|et)$/;
const ARTICLE = /^(the|le|la|les|l)$/;
const HOUSE_NUMBER = /^[hm]?(\d+)(?:st|nd|rd|th|e|er|re|ere|eme)?$/;
const ROMAN_HOUSES = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];
const ASPECT_PHRASES = Object.entries({
    0: 'conj\\w*',
    30: 'semi ?sextile',
    45: 'semi ?(?:square|carre)',
    60: 'sextile',
    90: 'square|carree?',
    120: 'trine|trigone',
    135: 'sesqui ?(?:quadrate|square|carre)',
    150: 'quincunx|quinconce',
    180: 'oppos\\w*',
}).map(([angle, names]) => ({
    angleDeg: Number(angle),
    phrase: new RegExp(`^(.+) (?:${names}) (?:(?:to|with|a|au|avec) )?(.+)$`),
}));
/** A pasted page is searched for by its first words. */
const MOST_WORDS = 12;

/** Folded, and with a space on both sides of every word. */
export function searchable(text: string): string {
    return ` ${foldText(text).replace(PUNCTUATION, ' ')} `;
}

/** `Mars`, `Leo`, `house 5`, `Mars in Leo`, `Mars in the 5th house`, `la Lune en maison V`, `5th house Mars`. */
function readPlacement(words: string[]): Headword | undefined {
    const kept = words.filter((word) => !HOUSE_WORD.test(word));
    if (HOUSE_NUMBER.test(kept[0])) kept.push(...kept.splice(0, 1));
    const last = kept[kept.length - 1] ?? '';
    const sign = SIGN_NAMED.get(last);
    // Without the word "house", a lone i or v is the start of another word.
    const roman = kept.length < words.length ? ROMAN_HOUSES.indexOf(last) + 1 : 0;
    const houseNumber = Number(HOUSE_NUMBER.exec(last)?.[1] ?? roman);
    const house = HOUSES.find((number) => number === houseNumber);
    const name = (sign || house ? kept.slice(0, -1) : words).join(' ');
    if (name === '') return headwordOf({ points: [], sign, house });
    const point = readPoint(name, POINT_NAMES);
    return point && headwordOf({ points: [point], sign, house });
}

function readFormulaQuery(text: string): Query | undefined {
    const reading = readTypedFormula(text);
    if (!reading.ok) return undefined;
    const { formula, equals } = reading.value;
    const beside = equals && formula.kind !== 'midpoint' ? combinationHeadword([equals.key]) : undefined;
    return { named: formulaHeadword(formula, equals?.key), beside, words: [] };
}

/** `Sun square Moon`, `Mars opposé à Vénus`: read as in a chart, by the pair and then the angle. */
function readAspect(words: string[]): Query | undefined {
    for (const { angleDeg, phrase } of ASPECT_PHRASES) {
        const [a, b] =
            phrase
                .exec(words.join(' '))
                ?.slice(1)
                .map((name) => readPoint(name, POINT_NAMES)) ?? [];
        if (a && b) return { named: combinationHeadword([a, b]), beside: aspectHeadword(angleDeg), words: [] };
    }
    return undefined;
}

/** Names with no sign between them: a placement if they make one, else A/B or A/B = C. */
function readNames(words: string[]): Query | undefined {
    const named = readPlacement(words);
    if (!named) return readFormulaQuery(`${words[0]}/${words.slice(1).join('=')}`);
    return { named, words: named.type === 'inSign' || named.type === 'inHouse' ? [] : words };
}

/** A plural also finds its singular. */
const withoutPlural = (word: string): string => word.replace(/^(.{3,}[^s])s$/, '$1');

export function readQuery(text: string): Query {
    const typed = searchable(text).split(' ').filter(Boolean).slice(0, MOST_WORDS);
    // At the end, what looks like an article is a word being typed: `Mars in Le`.
    const telling = typed.filter(
        (word, place) => !LINK_WORD.test(word) && (place === typed.length - 1 || !ARTICLE.test(word)),
    );
    const words = telling.length > 0 ? telling : typed;
    return (
        readFormulaQuery(text.replace(/[-+/=−–]\s*$/, '')) ??
        readAspect(words) ??
        readNames(words) ?? { words: words.map(withoutPlural) }
    );
}
