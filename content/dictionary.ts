/** The one resolver: an entry for any headword, in one language. `loadDictionary` makes it. */
import type { TFunction } from 'i18next';
import { formulaFromKey, type Formula } from '@/hamburg/formula';
import { TRANSLATORS } from '@/i18n';
import { formulaText, pointName } from '@/i18n/format';
import type { Language } from '@/records/settings';
import { headwordOf, partsOf, TARGET_TYPE_OF, type EntryType, type Headword, type HeadwordParts } from './headwords';
import { POINT_TEXTS, type PointText } from './points';
import type { Texts, TopicGroup } from './texts';

/** Signs and houses share a point's `line`, which sums it up, and its `keywords`. */
export interface Entry extends Headword, HeadwordParts, Partial<PointText> {
    title: string;
    /** A picture's other reading: `Sun/Moon = Mars` for `Sun + Moon − Mars`. */
    alias?: string;
    /** A topic's is its formulas, one a line. */
    body: string;
    /** Put together from keywords, because it holds an optional point. Say so wherever it is shown. */
    composed?: boolean;
}

export interface Topic {
    key: string;
    name: string;
    group: TopicGroup;
    formulas: Formula[];
}

export interface Dictionary {
    language: Language;
    /** The written texts as they are filed, for a search through all of them. */
    texts: Texts & { point: Record<string, PointText> };
    /** For headwords from outside, such as an address: `entry` takes only sound ones. */
    has(headword: Headword): boolean;
    entry(headword: Headword): Entry;
    /** The written entries of one type, in the school's order. */
    headwords(type: EntryType): Headword[];
    topic(key: string): Topic;
}

function titleOf(t: TFunction, { points, sign, house }: HeadwordParts): string {
    const signName = sign && t(`names.sign.${sign}`);
    if (points.length === 0) return signName ?? t('names.house', { house });
    const point = pointName(t, points[0]);
    if (sign) return t('dictionary.inSign', { point, sign: signName });
    if (house) return t('dictionary.inHouse', { point, house });
    if (points.length === 1) return point;
    const terms = points.map((key) => ({ key }));
    return formulaText({ kind: points.length === 2 ? 'midpoint' : 'picture', terms }, ({ key }) => pointName(t, key));
}

function aliasOf(t: TFunction, { points }: HeadwordParts): string | undefined {
    return points[2] && `${titleOf(t, { points: points.slice(0, 2) })} = ${pointName(t, points[2])}`;
}

function compose(t: TFunction, texts: Dictionary['texts'], { points, sign, house }: HeadwordParts): string {
    const [first, second, third] = points.map((key) => texts.point[key].brings);
    if (sign) return t('dictionary.compose.inSign', { first, keywords: texts.sign[sign].keywords.join(', ') });
    if (house) return t('dictionary.compose.inHouse', { first, keywords: texts.house[house].keywords.join(', ') });
    if (!third) return t('dictionary.compose.midpoint', { first, second });
    return t(first === second ? 'dictionary.compose.doubled' : 'dictionary.compose.picture', { first, second, third });
}

export function createDictionary(language: Language, longTexts: Texts): Dictionary {
    const { t } = TRANSLATORS[language];
    const texts: Dictionary['texts'] = { ...longTexts, point: POINT_TEXTS[language] };

    function topic(key: string): Topic {
        const { group, formulas } = texts.topicFormulas[key];
        return { key, name: texts.topic[key], group, formulas: formulas.flatMap((text) => formulaFromKey(text) ?? []) };
    }

    function entry({ type, key }: Headword): Entry {
        if (type === 'aspect' || type === 'houseSystem' || type === 'term')
            return { type, key, points: [], ...texts[type][key] };
        if (type === 'topic') {
            const formulas = texts.topicFormulas[key].formulas.map((formula) => titleOf(t, partsOf(formula)));
            return { type, key, points: [], title: texts.topic[key], body: formulas.join('\n') };
        }
        const parts = partsOf(key);
        const head = { type, key, ...parts, title: titleOf(t, parts), alias: aliasOf(t, parts) };
        const written = texts[type][key];
        if (!written) return { ...head, body: compose(t, texts, parts), composed: true };
        return { ...head, ...(typeof written === 'string' ? { body: written } : written) };
    }

    function has({ type, key }: Headword): boolean {
        if (!TARGET_TYPE_OF[type]) return Object.hasOwn(texts[type], key);
        const sound = headwordOf(partsOf(key));
        return sound?.type === type && sound.key === key;
    }

    return {
        language,
        texts,
        has,
        entry,
        topic,
        headwords: (type) => Object.keys(texts[type]).map((key) => ({ type, key })),
    };
}
