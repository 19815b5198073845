import fc from 'fast-check';
import { branchesOf, neighboursOf, variantsOf } from '@/components/dictionary/related';
import { readTopicFormula } from '@/components/dictionary/topic-reading';
import { combinationHeadword, ENTRY_TYPES, formulaHeadword, HOUSES, placementHeadword } from '@/content/headwords';
import { loadDictionary } from '@/content/load';
import { SIGNS } from '@/hamburg/degrees';
import { indexDial } from '@/hamburg/dial-index';
import { formulaFromKey } from '@/hamburg/formula';
import { OPTIONAL_POINTS, POINTS } from '@/hamburg/points';
import { ringOf } from '@/test/hamburg/fixtures';

test.each([
    ['moon/sun', undefined, 'sun/moon'],
    ['moon/sun', 'mars', 'sun+moon-mars'],
    ['mars+venus', undefined, 'venus+mars-vernalPoint'],
    ['mars-venus', undefined, 'vernalPoint+mars-venus'],
    ['mars+vernalPoint', undefined, 'vernalPoint/mars'],
    ['sun/sun(transit)', undefined, 'sun'],
    ['sun/sun(transit)', 'moon', 'sun+sun-moon'],
    ['sun/sun(transit)', 'sun', 'sun'],
    ['sun/moon', 'sun', 'sun/moon'],
    ['southNode/sun', undefined, 'sun/node'],
])('%s occupied by %s reads as %s', (formula, occupant, key) => {
    expect(formulaHeadword(formulaFromKey(formula), occupant).key).toBe(key);
});

test('the South Node’s placement is read from the other end of its axis', () => {
    expect(placementHeadword('southNode', 'leo').key).toBe('node:aquarius');
    expect(placementHeadword('southNode', 12).key).toBe('node:6');
});

describe.each(['en', 'fr'])('%s', (language) => {
    test('any combination has a text, which is composed only when it holds an optional point', async () => {
        const dictionary = await loadDictionary(language);
        const point = fc.constantFrom(...POINTS);
        const headwords = fc.oneof(
            fc.array(point, { minLength: 1, maxLength: 3 }).map(combinationHeadword),
            fc.tuple(point, fc.constantFrom(...SIGNS, ...HOUSES)).map((parts) => placementHeadword(...parts)),
        );
        fc.assert(
            fc.property(headwords, (headword) => {
                const { type, title, body, points, composed = false } = dictionary.entry(headword);
                expect(dictionary.has(headword)).toBe(true);
                expect(title + body).not.toMatch(/undefined|{{|dictionary\./);
                expect(body.length).toBeGreaterThan(30);
                expect(composed).toBe(type !== 'point' && points.some((key) => OPTIONAL_POINTS.includes(key)));
            }),
            { seed: 6, numRuns: 1000 },
        );
    });
});

test('keys that name no entry are refused', async () => {
    const { has } = await loadDictionary('en');
    const keys = ['', 'constructor', 'moon/sun', 'sun/sun', 'sun+moon', 'mars:13', 'leo:mars', 'sun/moon/mars/venus'];
    expect(ENTRY_TYPES.flatMap((type) => keys.map((key) => ({ type, key }))).filter(has)).toEqual([]);
});

test('the points lead down to every written combination, and every entry leads somewhere', async () => {
    const dictionary = await loadDictionary('en');
    const below = (headwords) => headwords.flatMap((headword) => branchesOf(dictionary, headword).flat());
    const fromPoints = below(dictionary.headwords('point'));
    const midpoints = fromPoints.filter(({ type }) => type === 'midpoint');
    const reached = new Set(
        [...fromPoints, ...below(midpoints), ...midpoints.flatMap(variantsOf)].map(({ key }) => key),
    );
    expect(
        ['midpoint', 'picture', 'inSign', 'inHouse']
            .flatMap(dictionary.headwords)
            .filter(({ key }) => !reached.has(key)),
    ).toEqual([]);
    for (const headword of ENTRY_TYPES.flatMap((type) => dictionary.headwords(type).slice(-45))) {
        const onward = [...below([headword]), ...neighboursOf(dictionary, headword)];
        expect(onward.length > 0 && onward.every(dictionary.has)).toBe(true);
    }
});

test('a topic’s formula is occupied by a fourth point, or by its own third on the pair’s midpoint', () => {
    const lonsDeg = { sun: 10, moon: 30, cupido: 65.25, venus: 3, saturn: 127.5 };
    const index = indexDial(ringOf(lonsDeg), { dial: 90, orbDeg: 1 });
    const read = (key) => readTopicFormula(index, formulaFromKey(key), 'natal');
    const occupants = (key) => read(key).patterns.map(({ kind, points, orbDeg }) => [kind, points.at(-1).key, orbDeg]);
    expect(occupants('sun/moon')).toEqual([['midpoint', 'cupido', -0.25]]);
    expect(occupants('sun+moon-cupido')).toEqual([['midpoint', 'cupido', -0.25]]);
    expect(occupants('sun+moon-venus')).toEqual([['picture', 'saturn', -0.5]]);
    expect(read('sun/venus')).toMatchObject({ lonDeg: 6.5, patterns: [] });
    expect(read('sun/mars').lonDeg).toBeUndefined();
});
