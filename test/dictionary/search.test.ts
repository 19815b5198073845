import fc from 'fast-check';
import { excerptOf } from '@/components/dictionary/excerpt';
import { readQuery } from '@/components/dictionary/query';
import { search, searchTopics } from '@/components/dictionary/search';
import { ENTRY_TYPES, TARGET_TYPE_OF } from '@/content/headwords';
import { loadDictionary } from '@/content/load';

const OWN = [
    { id: 'a', targetType: 'midpoint', targetKey: 'sun/moon', lang: 'fr', body: 'Le Cœur d’un zéphyr.' },
    { id: 'b', targetType: 'planetIn', targetKey: 'mars:5', lang: 'en', body: 'Plays the zither.' },
    { id: 'c', targetType: 'point', targetKey: 'no such key', lang: 'en', body: 'An orphaned zither.' },
];
const dictionaries = {};
beforeAll(async () => {
    dictionaries.en = await loadDictionary('en');
    dictionaries.fr = await loadDictionary('fr');
});
const found = (text, language = 'en') => search(dictionaries[language], OWN, readQuery(text));
const ownIds = (text) =>
    found(text)
        .find(({ shelf }) => shelf === 'own')
        ?.hits.map(({ id }) => id);

test.each([
    ['Sun/Moon', 'sun/moon'],
    ['lune / soleil', 'sun/moon'],
    ['SU/MO', 'sun/moon'],
    ['moon and sun', 'sun/moon'],
    ['Sun/Moon =', 'sun/moon'],
    ['Sun/', 'sun'],
    ['Venus + Mars - Cupido', 'venus+mars-cupido'],
    ['mars − CUPIDON + Vénus', 'venus+mars-cupido'],
    ['Sun/Moon = Mars', 'sun+moon-mars'],
    ['Mars = Moon/Sun', 'sun+moon-mars'],
    ['Sun + Moon − Mars = Saturn', 'sun+moon-mars'],
    ['Sun + Moon', 'sun+moon-vernalPoint'],
    ['Sun − Moon', 'vernalPoint+sun-moon'],
    ['Sun/Aries', 'vernalPoint/sun'],
    ['Sun in Aries', 'sun:aries'],
    ['nœud / méridien', 'midheaven/node'],
    ['Mars in Le', 'mars:leo'],
    ['Ceres/Sun', 'sun/ceres'],
    ['Mars in Leo', 'mars:leo'],
    ['la lune en gemeaux', 'moon:gemini'],
    ['Mars en maison 5', 'mars:5'],
    ['Mars in the 5th house', 'mars:5'],
    ['Milieu-du-Ciel en maison XII', 'midheaven:12'],
    ['5th house Mars', 'mars:5'],
    ['Aries point', 'vernalPoint'],
    ['transneptunian', 'transNeptunian'],
    ['maison 7', '7'],
    ['noeud nord', 'node'],
    ['Bélier', 'aries'],
    ['marriage', 'marriage'],
    ['Marriages', 'marriage'],
    ['moving house', 'movingHouse'],
    ['solar arc', 'solarArc'],
    ['placidus', 'placidus'],
    ['square', '90'],
    ['vulk', 'vulkanus'],
])('%s finds %s first', (text, key) => {
    expect(found(text)[0].hits[0].key).toBe(key);
});

test.each([
    ['Sun square Moon', 'sun/moon', '90'],
    ['Sun semi-square North Node', 'sun/node', '45'],
    ['mars conjunct venus', 'venus/mars', '0'],
    ['Mars opposé à Vénus', 'venus/mars', '180'],
    ['le Soleil en trigone avec la Lune noire', 'sun/blackMoon', '120'],
])('%s finds the pair, then the angle', (text, ...keys) => {
    expect(
        found(text)
            .flatMap(({ hits }) => hits[0].key ?? [])
            .slice(0, 2),
    ).toEqual(keys);
});

test.each(['en', 'fr'])('in %s, the title of an entry finds it first in its group', (language) => {
    const dictionary = dictionaries[language];
    const sampled = ENTRY_TYPES.flatMap((type) => {
        const headwords = dictionary.headwords(type);
        const step = TARGET_TYPE_OF[type] ? Math.ceil(headwords.length / 43) : 3;
        return headwords.filter((_, place) => place % step === 0);
    });
    const missed = sampled
        .map(dictionary.entry)
        .filter(
            ({ type, key, title }) => found(title, language).find(({ shelf }) => shelf === type)?.hits[0].key !== key,
        );
    expect(missed.map(({ title }) => title)).toEqual([]);
});

test('a midpoint comes with the user’s text, then its twenty pictures', () => {
    expect(
        found('Sun/Moon')
            .slice(0, 3)
            .map(({ shelf, hits }) => [shelf, hits.length]),
    ).toEqual([
        ['midpoint', 1],
        ['own', 1],
        ['picture', 20],
    ]);
});

test('own texts are found by their words, blind to case and accents, and by their entry', () => {
    expect(ownIds('COEUR zeph')).toEqual(['a']);
    expect(ownIds('zither')).toEqual(['b', 'c']);
    expect(ownIds('mars zither')).toEqual(['b']);
    expect(ownIds('MA 5')).toEqual(['b']);
    expect(ownIds('ither')).toBeUndefined();
});

test('topics are found by name, by area of life or by formula', () => {
    expect(searchTopics(dictionaries.en, readQuery('love'))).toContain('marriage');
    expect(searchTopics(dictionaries.fr, readQuery('DEMENAG'))).toContain('movingHouse');
    expect(searchTopics(dictionaries.en, readQuery('Cupido/Venus'))).toContain('marriage');
});

test('any text gives sound entries, each once', () => {
    const piece = fc.oneof(
        fc.string({ maxLength: 4 }),
        fc.constantFrom(
            'Sun',
            'SN',
            'Ceres',
            'VP',
            '/',
            '+',
            '-',
            '=',
            ' in ',
            'Leo',
            '13',
            'house',
            'constructor',
            ' ',
        ),
    );
    fc.assert(
        fc.property(fc.array(piece, { maxLength: 6 }), (pieces) => {
            for (const { shelf, hits } of found(pieces.join(''))) {
                expect(new Set(hits.map((hit) => hit.id ?? hit.key)).size).toBe(hits.length);
                if (shelf !== 'own') expect(hits.slice(0, 25).every(dictionaries.en.has)).toBe(true);
            }
        }),
        { seed: 6, numRuns: 150 },
    );
});

test('an excerpt starts near the word that was found, and sets it apart', () => {
    const runs = excerptOf(`${'Un mot. '.repeat(40)}Voici l’Été enfin.`, ['ete']);
    expect(runs).toEqual([
        { text: '… Un mot. Voici l’', found: false },
        { text: 'Été', found: true },
        { text: ' enfin.', found: false },
    ]);
});
