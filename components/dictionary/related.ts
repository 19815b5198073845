/** Where an entry leads: to the entries that unfold it, and to those that stand near it. */
import type { Dictionary } from '@/content/dictionary';
import {
    combinationHeadword,
    distinct,
    formulaHeadword,
    headwordOf,
    HOUSES,
    partsOf,
    placementHeadword,
    type Headword,
} from '@/content/headwords';
import type { TopicGroup } from '@/content/texts';
import { SIGNS } from '@/hamburg/degrees';
import { FACTORS, type PointKey } from '@/hamburg/points';

const NEXT_ARTICLES = 3;

/** A point's midpoints, or a pair's pictures: the given points with each other factor. */
export function withEachFactor(points: readonly PointKey[]): Headword[] {
    const type = points.length === 1 ? 'midpoint' : 'picture';
    return FACTORS.map((factor) => combinationHeadword([...points, factor])).filter((found) => found.type === type);
}

export function placementsOf(point: PointKey, type: 'inSign' | 'inHouse'): Headword[] {
    return (type === 'inSign' ? SIGNS : HOUSES)
        .map((place) => placementHeadword(point, place))
        .filter((found) => found.type === type);
}

/** A point's midpoints, signs and houses, a list each; a midpoint's pictures; a place's factors; a topic's formulas. */
export function branchesOf(dictionary: Dictionary, { type, key }: Headword): Headword[][] {
    if (type === 'topic') return [dictionary.topic(key).formulas.map((formula) => formulaHeadword(formula))];
    const { points, sign, house } = partsOf(key);
    const place = sign ?? house;
    if (type === 'midpoint') return [withEachFactor(points)];
    if (type === 'point') {
        const lists = [withEachFactor(points), placementsOf(points[0], 'inSign'), placementsOf(points[0], 'inHouse')];
        return lists.filter((list) => list.length > 0);
    }
    if (!place || (type !== 'sign' && type !== 'house')) return [];
    return [FACTORS.map((factor) => placementHeadword(factor, place)).filter((found) => found.type !== type)];
}

/** The other entries that are made of the same two, or the same three, points; and a picture's pair. */
export function variantsOf({ type, key }: Headword): Headword[] {
    const [a, b, c] = partsOf(key).points;
    const of = (...points: PointKey[]): Headword => combinationHeadword(points);
    if (type === 'midpoint') return [of(a, a, b), of(b, b, a)];
    if (type !== 'picture') return [];
    return a === b ? [of(a, c), of(c, c, a)] : [of(a, b), of(a, c, b), of(b, c, a)];
}

export function topicsUsing(dictionary: Dictionary, { key }: Headword): Headword[] {
    return dictionary
        .headwords('topic')
        .filter((topic) => dictionary.texts.topicFormulas[topic.key].formulas.includes(key));
}

/** What a combination is made of and used for; after an article, the next ones. */
export function neighboursOf(dictionary: Dictionary, headword: Headword): Headword[] {
    const { type, key } = headword;
    if (type === 'aspect' || type === 'houseSystem' || type === 'term') {
        const all = dictionary.headwords(type);
        const next = all.findIndex((other) => other.key === key) + 1;
        return [...all.slice(next), ...all].slice(0, NEXT_ARTICLES);
    }
    const { points, ...place } = partsOf(key);
    const parts = [
        ...points.map((point) => combinationHeadword([point])),
        headwordOf({ ...place, points: [] }) ?? [],
    ].flat();
    return distinct([...variantsOf(headword), ...parts, ...topicsUsing(dictionary, headword)]).filter(
        (other) => other.key !== key,
    );
}

export function topicsIn(dictionary: Dictionary, group: TopicGroup): Headword[] {
    return dictionary.headwords('topic').filter(({ key }) => dictionary.texts.topicFormulas[key].group === group);
}
