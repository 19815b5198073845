import fc from 'fast-check';
import { NO_HOUSES } from '@/hamburg/horoscope';
import { antiscionDeg, hamburgCusps, houseOf, houseTable } from '@/hamburg/houses';
import { SEEDED } from './fixtures';

test('each anchor opens its own house, wherever it stands', () => {
    const property = fc.property(fc.double({ min: 0, max: 360, maxExcluded: true, noNaN: true }), (lonDeg) => {
        const cusps = hamburgCusps({ ascendant: { lonDeg }, sun: { lonDeg }, moon: { lonDeg }, node: { lonDeg } });
        const housesOf = (deg) => ['ascendant', 'sun', 'moon', 'node'].map((system) => houseOf(deg, cusps[system]));
        expect(housesOf(lonDeg)).toEqual([1, 4, 10, 1]);
        expect(housesOf(lonDeg - 1e-6)).toEqual([12, 3, 9, 12]);
    });
    fc.assert(property, SEEDED);
});

test('the table has a column only for the systems whose anchor is known', () => {
    const rows = houseTable({ ...NO_HOUSES, hamburgCuspsDeg: hamburgCusps({ node: { lonDeg: 45 } }) });
    expect(rows).toHaveLength(12);
    expect(rows[1]).toEqual({
        house: 2,
        sign: 'gemini',
        cells: [
            { column: 'node', lonDeg: 75 },
            { column: 'earth', lonDeg: 210, signNumber: 8 },
        ],
    });
    expect(houseTable(NO_HOUSES)).toEqual([]);
});

test('an antiscion is as far from the solstice on the other side', () => {
    expect([80, 90, 0, 200].map(antiscionDeg)).toEqual([100, 90, 180, 340]);
});
