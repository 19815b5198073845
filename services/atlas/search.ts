/** Finds the places that typed text names: exact names first, then by population. */
import { firstIndexWhere } from '@/records/first-index';
import type { Language } from '@/records/settings';
import { FIRST_OTHER_SLOT, LANGUAGE_SLOTS, namesOf, numberAt, type AtlasAsset } from './format';
import { keyOf, keysOfTyped, plainWords, spellOut } from './keys';

interface Hit {
    place: number;
    slot: number;
    /** The place's rank by population, plus penalties. The lowest comes first. */
    score: number;
}

/** The words of a name, and those that must fit its district, region or country. */
interface Query {
    name: string[];
    within: string[];
}

const MAX_HITS = 12;
const MAX_WORDS = 24;
const MAX_WORDS_WITHOUT_COMMA = 3;
/** Followed by a region, a shorter name than this must be whole. */
const SHORTEST_CUT_NAME = 3;
/** A postcode or a borough, as in `Paris 14e`. When the text matches nothing with it, it is tried without. */
const NUMBERED_PART = /\d[^\s,]*( arr[a-z]*)?/gi;

/** A former or foreign name ranks a city as a town: Kaliningrad still comes before the village of Königsberg. */
const otherNameRank = (place: number): number => (place + 50) * 20;
/** Only settles which name is reported when both of a place's match. */
const OTHER_LANGUAGE_PENALTY = 0.5;
const CUT_NAME_PENALTY = 1e7;
const CUT_AREA_PENALTY = 2e7;

/** Nothing when every word is one of the area's, so that `Jackson, MI` is in Michigan before Mississippi. */
function areaPenalty({ areas, divisions: { words } }: AtlasAsset, area: number, within: string[]): number {
    const known =
        words[numberAt(areas.districts, area)] +
        words[numberAt(areas.regions, area)] +
        words[numberAt(areas.countries, area)];
    let penalty = 0;
    for (const word of within) {
        if (known.includes(` ${spellOut(word)} `)) continue;
        if (!known.includes(` ${word}`)) return Infinity;
        penalty = CUT_AREA_PENALTY;
    }
    return penalty;
}

/** Keeps the best hits in order, each place once, and gives the score that a further hit has to beat. */
function admit(hits: Hit[], hit: Hit): number {
    const same = hits.findIndex(({ place }) => place === hit.place);
    if (same < 0 || hit.score < hits[same].score) {
        if (same >= 0) hits.splice(same, 1);
        hits.splice(
            firstIndexWhere(hits.length, (index) => hits[index].score > hit.score),
            0,
            hit,
        );
        hits.splice(MAX_HITS);
    }
    return hits[MAX_HITS - 1]?.score ?? Infinity;
}

function collect(asset: AtlasAsset, key: string, within: string[], lang: Language, hits: Hit[]): void {
    const { places, slots } = asset.index;
    const firstRow = (holds: (rowKey: string) => boolean): number =>
        firstIndexWhere(slots.digits.length / slots.width, (row) =>
            holds(keyOf(namesOf(asset, numberAt(places, row))[numberAt(slots, row)])),
        );
    const start = firstRow((rowKey) => rowKey >= key);
    const exactEnd = firstRow((rowKey) => rowKey > key);
    const mustBeWhole = within.length > 0 && key.length < SHORTEST_CUT_NAME;
    const end = mustBeWhole ? exactEnd : firstRow((rowKey) => rowKey > key && !rowKey.startsWith(key));

    const areaPenalties: number[] = [];
    let toBeat = Infinity;
    for (let row = start; row < end; row++) {
        const place = numberAt(places, row);
        let score = row < exactEnd ? 0 : CUT_NAME_PENALTY;
        if (score + place >= toBeat) continue;
        if (within.length > 0) {
            const area = numberAt(asset.areaOfPlace, place);
            score += areaPenalties[area] ??= areaPenalty(asset, area, within);
            if (score === Infinity) continue;
        }
        const slot = numberAt(slots, row);
        score += slot < FIRST_OTHER_SLOT ? place : otherNameRank(place);
        if (slot !== LANGUAGE_SLOTS[lang]) score += OTHER_LANGUAGE_PENALTY;
        if (score < toBeat) toBeat = admit(hits, { place, slot, score });
    }
}

/** The ways to part text into a name and an area, likeliest first: at its comma, not at all, or before its last words. */
function queriesOf(text: string): Query[] {
    const words = plainWords(text);
    if (words.length > MAX_WORDS) return [];
    const nameLengths = new Set([plainWords(text.split(',')[0]).length]);
    for (let moved = 0; moved <= MAX_WORDS_WITHOUT_COMMA; moved++) nameLengths.add(words.length - moved);
    return [...nameLengths]
        .filter((length) => length > 0)
        .map((length) => ({ name: words.slice(0, length), within: words.slice(length) }));
}

export function findPlaces(asset: AtlasAsset, text: string, lang: Language): Hit[] {
    const hits: Hit[] = [];
    const spellings = new Set([text, text.replace(NUMBERED_PART, '')]);
    for (const { name, within } of [...spellings].flatMap(queriesOf)) {
        for (const key of keysOfTyped(name)) collect(asset, key, within, lang, hits);
        if (hits.length > 0) break;
    }
    return hits;
}
