import fc from 'fast-check';
import { indexDial } from '@/hamburg/dial-index';
import { FORMULA_KINDS, formulaFromKey, formulaKey, locateFormula } from '@/hamburg/formula';
import { POINTS } from '@/hamburg/points';
import { keysOf, ringOf, SEEDED } from './fixtures';

test.each([
    ['moon/sun', 'sun/moon'],
    ['mars+venus-cupido', 'venus+mars-cupido'],
    ['mars+venus-sun', 'venus+mars-sun'],
    ['sun+sun-moon', 'sun+sun-moon'],
    ['moon-sun', 'moon-sun'],
    ['sun(transit)+sun(natal)', 'sun+sun(transit)'],
])('%s is stored as %s', (text, key) => {
    expect(formulaKey(formulaFromKey(text))).toBe(key);
});

test.each(['', 'sun', 'sun/', '/sun', 'sun/earth', 'sun/moon/mars', 'sun+-moon', 'sun /moon'])(
    '%j is no key',
    (text) => {
        expect(formulaFromKey(text)).toBeUndefined();
    },
);

test('a key keeps its terms, even on a ring whose id holds dashes', () => {
    const ring = fc.constantFrom('directed', '0b1f6c1e-52aa-4c0e-9d3b-7e1f00c0ffee');
    const term = fc.record({ key: fc.constantFrom(...POINTS), ring }, { requiredKeys: ['key'] });
    const property = fc.property(fc.constantFrom(...FORMULA_KINDS), term, term, term, (kind, a, b, c) => {
        const terms = kind === 'picture' ? [a, b, c] : [a, b];
        expect(formulaFromKey(formulaKey({ kind, terms }))).toEqual({ kind, terms: expect.arrayContaining(terms) });
    });
    fc.assert(property, SEEDED);
});

describe('on the 90° dial', () => {
    const natal = ringOf({ sun: 350, moon: 30, venus: 55.5, mars: 3, jupiter: 107.25, saturn: 62 });
    const index = indexDial([...natal, ...ringOf({ sun: 200 }, 'transit')], { dial: 90, orbDeg: 1, crossArms: true });
    const locate = (key, available?) => locateFormula(index, formulaFromKey(key), available);

    test.each([
        ['sun/moon', 10],
        ['sun+moon', 20],
        ['moon-sun', 40],
        ['sun+moon-mars', 17],
        ['sun(transit)/moon', 115],
    ])('%s falls at %d°', (key, lonDeg) => {
        expect(locate(key).lonDeg).toBe(lonDeg);
    });

    test('a midpoint is occupied from the far end of the pointer, and not by itself', () => {
        const { points, midpoints } = locate('sun/moon').occupants;
        expect(points.map((found) => [keysOf(found), found.orbDeg])).toEqual([['venus', 0.5]]);
        expect(midpoints.map(keysOf)).toEqual(['mars saturn', 'mars jupiter']);
    });

    test('a picture is occupied only from its own place', () => {
        expect(locate('sun+moon-mars').occupants.points.map(keysOf)).toEqual(['jupiter']);
    });

    test('a term may be hidden from the dial, but not absent', () => {
        expect(locate('sun/ascendant')).toBeUndefined();
        expect(locate('sun/ascendant', ringOf({ sun: 350, ascendant: 20 })).lonDeg).toBe(5);
    });
});
