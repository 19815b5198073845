import { TEXTS as en } from '@/content/en/texts';
import { TEXTS as fr } from '@/content/fr/texts';
import { aspectHeadword, ENTRY_TYPES, HOUSES } from '@/content/headwords';
import { POINT_TEXTS } from '@/content/points';
import { TOPIC_GROUPS } from '@/content/texts';
import { SIGNS } from '@/hamburg/degrees';
import { HAMBURG_SYSTEMS } from '@/hamburg/houses';
import { FACTORS, POINTS } from '@/hamburg/points';
import { foldText } from '@/records/fold-text';

const ALL = { en: { ...en, point: POINT_TEXTS.en }, fr: { ...fr, point: POINT_TEXTS.fr } };

const pairs = FACTORS.flatMap((a, place) => FACTORS.slice(place + 1).map((b) => [a, b]));
const thirds = ([a, b]) => FACTORS.filter((c) => c !== a && c !== b).map((c) => `${a}+${b}-${c}`);
const placed = (factors, places) => factors.flatMap((factor) => places.map((place) => `${factor}:${place}`));
const anglesBy = (stepDeg) =>
    Array.from({ length: 180 / stepDeg + 1 }, (_, steps) => aspectHeadword(steps * stepDeg).key);
const KEYS = {
    point: [43, POINTS],
    sign: [12, SIGNS],
    house: [12, HOUSES.map(String)],
    houseSystem: [9, ['placidus', 'koch', 'equal', ...HAMBURG_SYSTEMS]],
    aspect: [14, [...new Set([30, 1.40625].flatMap(anglesBy))]],
    midpoint: [231, pairs.map((pair) => pair.join('/'))],
    picture: [4620 + 462, [...pairs, ...FACTORS.map((a) => [a, a])].flatMap(thirds)],
    inSign: [
        252,
        placed(
            FACTORS.filter((key) => key !== 'vernalPoint'),
            SIGNS,
        ),
    ],
    inHouse: [264, placed(FACTORS, HOUSES)],
};

const GRIM = {
    en: /\b(deaths?|deadly|die[sd]?|dying|fatal|funerals?|widow\w*|suicide|murder\w*|kill\w*|illness\w*|sick|sickness|diseases?|tumou?rs?|injur\w+|miscarriage|(falls?|falling|taken) ill)\b/,
    fr: /\b(la mort|deces|mourir|meurt|mortel\w*|funerailles|obseques|veuv\w+|suicide|meurtre\w*|tuer|maladies?|malades?|tumeurs?|fausse couche)\b/,
};

const wordsOf = (text) => text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word));
const plain = (text) =>
    foldText(text)
        .match(/[\w']+/g)
        .join(' ');
const sentencesIn = (text) => text.split(/[.!?…][”»\s]+(?=[\p{Lu}“«])/u).length;
const outside = (map, measure, min, max) =>
    Object.entries(map).filter(([, text]) => measure(text) < min || measure(text) > max);

function tally(items) {
    const counts = new Map();
    for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
    return counts;
}

test.each(ENTRY_TYPES)('both languages have the same keys for each %s', (type) => {
    expect(Object.keys(ALL.fr[type]).sort()).toEqual(Object.keys(ALL.en[type]).sort());
});

test('each of the 300 topics has a group, and formulas with written texts', () => {
    expect(Object.keys(en.topicFormulas)).toHaveLength(300);
    expect(Object.keys(en.topicFormulas)).toEqual(Object.keys(en.topic));
    for (const { group, formulas } of Object.values(en.topicFormulas)) {
        expect(TOPIC_GROUPS).toContain(group);
        expect(formulas.length).toBeGreaterThan(1);
        expect([...new Set(formulas)].filter((key) => en.midpoint[key] ?? en.picture[key])).toEqual(formulas);
    }
});

const proseOf = (texts) =>
    ENTRY_TYPES.flatMap((type) => Object.values(texts[type])).flatMap((value) =>
        typeof value === 'string' ? value : [value.line ?? [], value.body].flat(),
    );

test('no two texts are the same, within a language or across the two', () => {
    const withoutNames = (texts) => proseOf({ ...texts, topic: {} });
    for (const texts of [
        [...withoutNames(ALL.en), ...withoutNames(ALL.fr)],
        Object.values(en.topic),
        Object.values(fr.topic),
    ]) {
        expect([...tally(texts.map(plain))].filter(([, count]) => count > 1)).toEqual([]);
    }
});

describe.each(['en', 'fr'])('%s', (language) => {
    const texts = ALL[language];

    test.each(Object.keys(KEYS))('every %s has its text', (type) => {
        const [count, keys] = KEYS[type];
        expect(keys).toHaveLength(count);
        expect(Object.keys(texts[type]).sort()).toEqual([...keys].sort());
    });

    test('no part of an entry is blank', () => {
        const parts = ENTRY_TYPES.flatMap((type) => Object.values(texts[type])).flatMap((value) =>
            typeof value === 'string' ? value : Object.values(value).flat(),
        );
        expect(parts.filter((text) => wordsOf(text).length === 0 || text !== text.trim())).toEqual([]);
    });

    test('the texts keep to their lengths', () => {
        expect(outside(texts.picture, (text) => wordsOf(text).length, 8, 25)).toEqual([]);
        expect(outside(texts.midpoint, sentencesIn, 2, 3)).toEqual([]);
        expect(outside({ ...texts.inSign, ...texts.inHouse }, sentencesIn, 1, 2)).toEqual([]);
    });

    test('under 15% of the pictures hold a five-word phrase found in ten or more', () => {
        const phrasesByPicture = Object.values(texts.picture).map((text) => {
            const words = plain(text).split(' ');
            return [...new Set(words.slice(4).map((_, start) => words.slice(start, start + 5).join(' ')))];
        });
        const counts = tally(phrasesByPicture.flat());
        const stock = phrasesByPicture.filter((phrases) => phrases.some((phrase) => counts.get(phrase) >= 10));
        expect(stock.length / phrasesByPicture.length).toBeLessThan(0.15);
    });

    test('no text speaks of death or illness', () => {
        expect(proseOf(texts).filter((text) => GRIM[language].test(foldText(text)))).toEqual([]);
    });
});
