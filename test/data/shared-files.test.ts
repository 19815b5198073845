import fc from 'fast-check';
import { chartRings } from '@/components/chart/chart-rings';
import { dialSvg } from '@/components/share/dial-svg';
import { readingHtml } from '@/components/share/reading-html';
import { readingTrees } from '@/components/share/reading-trees';
import { loadDictionary } from '@/content/load';
import { castCustom } from '@/hamburg/custom';
import { POINTS } from '@/hamburg/points';
import { TRANSLATORS } from '@/i18n';
import { fileNameOf } from '@/records/file-name';
import { DAY } from '@/theme';
import { PARIS_BIRTH } from '../services/sample-data';

const hostile = fc.string({
    minLength: 1,
    maxLength: 120,
    size: 'max',
    unit: fc.oneof(
        fc.constantFrom('<b>', '</svg>', '&amp;', '"', "'", ']]>', '<!--', '../', '\\', '\0', '\ud800', '\u202e', '𠀀'),
        fc.string({ unit: 'binary', maxLength: 1, minLength: 1 }),
    ),
});

function sharedOf(positions, fields = {}) {
    const chart = { ...PARIS_BIRTH, ...fields };
    const view = { dial: 90, orbDeg: 1, enabledPoints: POINTS, crossArms: false };
    return { chart, view, ...chartRings(chart, castCustom(positions, 'equal', 2451545), { ...view, palette: DAY }) };
}

test('no text of a user changes the structure of a shared file', async () => {
    const dictionary = await loadDictionary('en');
    const filesWith = (text) => {
        const shared = sharedOf({ sun: 10, moon: 50 }, { name: text, placeName: text });
        shared.rings[0].label = text;
        const interpretations = [{ targetType: 'point', targetKey: 'sun', lang: 'en', body: text }];
        return (
            dialSvg(TRANSLATORS.en.t, shared) +
            readingHtml(shared, { dictionary, interpretations, notes: [{ body: text }] })
        );
    };
    const structureOf = (files) => files.match(/<\/?\w*|[>"']|&(?!#\d\d;)/g).join('');
    const plain = structureOf(filesWith('plain'));
    fc.assert(
        fc.property(hostile, (text) => {
            const files = filesWith(text);
            expect(structureOf(files)).toBe(plain);
            expect(files).not.toMatch(/[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff\p{Surrogate}]/u);
        }),
        { seed: 9, numRuns: 50 },
    );
});

test('any title makes one short, plain file name', () => {
    expect(fileNameOf({ title: 'lecture E\u0301lodie d’Arc / 李?', extension: 'html' })).toBe(
        'Octant-lecture-Élodie-d-Arc-李.html',
    );
    fc.assert(
        fc.property(hostile, (title) => {
            const name = fileNameOf({ title, extension: 'svg' });
            expect(name).toMatch(/^Octant(-[\p{L}\p{M}\p{N}]+)*\.svg$/u);
            expect(Buffer.byteLength(name)).toBeLessThan(256);
        }),
        { seed: 9 },
    );
});

test('a tree gives each midpoint its meaning, and the user’s texts in the reading’s language', async () => {
    const own = [
        { targetType: 'midpoint', targetKey: 'venus/mars', lang: 'fr', body: 'the pair' },
        { targetType: 'picture', targetKey: 'venus+mars-sun', lang: 'fr', body: 'the picture' },
        { targetType: 'midpoint', targetKey: 'venus/mars', lang: 'en', body: 'another language' },
    ];
    const trees = readingTrees(sharedOf({ sun: 120, venus: 10, mars: 50.5 }), await loadDictionary('fr'), own);
    expect(trees.find(({ root }) => root.key === 'sun').branches).toMatchObject([
        {
            pattern: { orbDeg: 0.25 },
            entry: { key: 'venus+mars-sun' },
            own: [{ body: 'the picture' }, { body: 'the pair' }],
        },
    ]);
});

test('a crowded tree says how many branches it leaves out', async () => {
    const together = Object.fromEntries(POINTS.slice(6, 16).map((key) => [key, 20]));
    const trees = readingTrees(sharedOf({ ...together, sun: 20 }), await loadDictionary('en'), []);
    const { branches, widerCount } = trees.find(({ root }) => root.key === 'sun');
    expect([branches.length, widerCount]).toEqual([30, 15]);
});
