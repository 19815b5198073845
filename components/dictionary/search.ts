/**
 * Searches the built-in texts and the user's own. Each text is folded once; a keystroke then runs the engine's native
 * string search over all of them, which is quicker without a JIT than building an index would be.
 */
import type { Dictionary } from '@/content/dictionary';
import { ENTRY_TYPES, HOUSES, TARGET_TYPE_OF, type EntryType, type Headword } from '@/content/headwords';
import { TOPIC_GROUPS } from '@/content/texts';
import { SIGNS } from '@/hamburg/degrees';
import { POINTS } from '@/hamburg/points';
import type { Interpretation } from '@/records/interpretation';
import { remembered } from '@/records/remembered';
import { ownTextsOf } from './own-texts';
import { NAMES, searchable, STRINGS, type Query } from './query';
import { branchesOf, topicsUsing, variantsOf } from './related';

/** A type of entry, or the user's own texts. */
export type Shelf = EntryType | 'own';
export type Hit = Headword | Interpretation;

export interface HitGroup {
    shelf: Shelf;
    /** The best first. */
    hits: Hit[];
}

interface Page {
    hit: Hit;
    title: string;
    keywords: string;
    body: string;
}

/** What a word earns by where it is found, and what is added for a whole word, the words in a row, a whole title. */
const SCORE = { title: 6, keywords: 3, body: 1, wholeWord: 1, phrase: 3, wholeTitle: 8 };

/** In both languages, for every part of a key. */
const PART_NAMES = new Map(
    [
        ...POINTS.map((key) => [key, ...NAMES.map(({ point }) => point[key])]),
        ...SIGNS.map((key) => [key, ...NAMES.map(({ sign }) => sign[key])]),
        ...HOUSES.map(String).map((key) => [key, ...NAMES.map(({ house }) => house.replace('{{house}}', key))]),
    ].map(([key, ...names]) => [key, searchable(names.join(' '))]),
);

const AREA_NAMES = Object.fromEntries(
    TOPIC_GROUPS.map((group) => [
        group,
        searchable(STRINGS.map(({ dictionary }) => dictionary.topics.group[group]).join(' ')),
    ]),
);

const titleOfKey = (key: string): string => key.replace(/\w+/g, (part) => PART_NAMES.get(part) ?? searchable(part));

function pageOf(dictionary: Dictionary, hit: Headword): Page {
    if (hit.type === 'topic') {
        const { group } = dictionary.texts.topicFormulas[hit.key];
        return { hit, title: searchable(dictionary.texts.topic[hit.key]), keywords: AREA_NAMES[group], body: '' };
    }
    const written = dictionary.texts[hit.type][hit.key];
    if (typeof written === 'string')
        return { hit, title: titleOfKey(hit.key), keywords: '', body: searchable(written) };
    const { title, keywords = [], line = '', body } = dictionary.entry(hit);
    return {
        hit,
        title: TARGET_TYPE_OF[hit.type] ? titleOfKey(hit.key) : searchable(title),
        // A title is also found without its hyphen: `transneptunian`.
        keywords: searchable([...keywords, title.replaceAll('-', '')].join(' ')),
        body: searchable([line, body, ...('symbol' in written ? [written.symbol, written.computed] : [])].join(' ')),
    };
}

const shelvesOf = remembered((_: Dictionary): Partial<Record<EntryType, Page[]>> => ({}));

function pagesOf(dictionary: Dictionary, type: EntryType): Page[] {
    return (shelvesOf(dictionary)[type] ??= dictionary.headwords(type).map((hit) => pageOf(dictionary, hit)));
}

const ownPageOf = remembered((hit: Interpretation): Page => ({
    hit,
    title: titleOfKey(hit.targetKey),
    keywords: '',
    body: searchable(hit.body),
}));
const ownPagesOf = remembered((own: readonly Interpretation[]) => own.map(ownPageOf));

/** The pages that hold every word, the best first and otherwise in their own order; and the score of the first. */
function match(pages: readonly Page[], words: readonly string[]): { hits: Hit[]; best: number } {
    const starts = words.map((word) => ` ${word}`);
    const phrase = starts.join('');
    const count = starts.length;
    const byScore: Hit[][] = [];
    for (let place = 0; place < pages.length; place++) {
        const { hit, title, keywords, body } = pages[place];
        let score = 0;
        let found = 0;
        for (; found < count; found++) {
            const start = starts[found];
            let text = title;
            let at = title.indexOf(start);
            if (at >= 0) score += SCORE.title;
            else if (keywords !== '' && (at = (text = keywords).indexOf(start)) >= 0) score += SCORE.keywords;
            else if ((at = (text = body).indexOf(start)) >= 0) score += SCORE.body;
            else break;
            if (text[at + start.length] === ' ') score += SCORE.wholeWord;
        }
        if (found < count) continue;
        if (count > 1 && body.includes(phrase)) score += SCORE.phrase;
        // A title may end in the s that a typed word loses.
        if (title.length <= phrase.length + 2 && title.startsWith(phrase)) score += SCORE.wholeTitle;
        (byScore[score] ??= []).push(hit);
    }
    return { hits: byScore.reduceRight((hits, equals) => hits.concat(equals), []), best: byScore.length - 1 };
}

/** The entry that a query names, then for a formula what is read with it. */
function namedBy(dictionary: Dictionary, { named, beside }: Query): Headword[] {
    if (!named) return [];
    return [
        named,
        ...(beside ? [beside] : []),
        ...(named.type === 'midpoint' ? branchesOf(dictionary, named)[0] : variantsOf(named)),
        ...topicsUsing(dictionary, named),
    ];
}

/** Folds the texts ahead of the first keystroke, which would otherwise do it. */
export function prepareSearch(dictionary: Dictionary, own: readonly Interpretation[]): void {
    for (const type of ENTRY_TYPES) pagesOf(dictionary, type);
    ownPagesOf(own);
}

/** The group with the best match comes first, and the user's own texts never later than second. */
export function search(dictionary: Dictionary, own: readonly Interpretation[], query: Query): HitGroup[] {
    const named = namedBy(dictionary, query);
    const groupOf = (shelf: Shelf, leading: Hit[]): HitGroup & { best: number } => {
        if (query.words.length === 0) return { shelf, hits: leading, best: 0 };
        const { hits, best } = match(shelf === 'own' ? ownPagesOf(own) : pagesOf(dictionary, shelf), query.words);
        if (leading.length === 0) return { shelf, hits, best };
        const others = hits.filter((hit) => ('key' in hit ? hit.key : hit.targetKey) !== named[0].key);
        return { shelf, hits: leading.concat(others), best };
    };
    const precedence = ({ shelf }: HitGroup): number =>
        shelf === query.named?.type ? 2 : Number(shelf === query.beside?.type);
    const groups = ENTRY_TYPES.map((shelf) =>
        groupOf(
            shelf,
            named.filter(({ type }) => type === shelf),
        ),
    )
        .filter(({ hits }) => hits.length > 0)
        .sort((one, other) => precedence(other) - precedence(one) || other.best - one.best);
    const ownGroup = groupOf(
        'own',
        named.flatMap((headword) => ownTextsOf(own, headword)),
    );
    if (ownGroup.hits.length > 0) groups.splice(!query.named && ownGroup.best >= groups[0]?.best ? 0 : 1, 0, ownGroup);
    return groups;
}

/** The keys of the topics whose name or area of life holds the words, the best first. */
export function searchTopics(dictionary: Dictionary, { named, words }: Query): string[] {
    const found =
        named && words.length === 0 ? topicsUsing(dictionary, named) : match(pagesOf(dictionary, 'topic'), words).hits;
    return found.flatMap((hit) => ('key' in hit ? hit.key : []));
}
