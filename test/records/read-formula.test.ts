import fc from 'fast-check';
import { formulaKey } from '@/hamburg/formula';
import { POINTS } from '@/hamburg/points';
import { POINT_CODES } from '@/records/point-codes';
import { readFormula, readPoint } from '@/records/read-formula';

const NAMES = [
    { node: 'North Node', vernalPoint: 'Vernal Point', transit: 'Transiting' },
    { sun: 'Soleil', moon: 'Lune', venus: 'Vénus', node: 'Nœud nord', midheaven: 'Milieu du Ciel', directed: 'Dirigé' },
];

test.each([
    ['Sun/Moon', 'sun/moon'],
    [' lune / soleil ', 'sun/moon'],
    ['SU/MO', 'sun/moon'],
    ['so/Lu', 'sun/moon'],
    ['Venus + Mars - Cupido', 'venus+mars-cupido'],
    ['MARS+VÉNUS−cu', 'venus+mars-cupido'],
    ['(ve + ma) – cu', 'venus+mars-cupido'],
    ['VE — CU + MA', 'venus+mars-cupido'],
    ['noeud  nord + AR', 'vernalPoint+node'],
    ['Asc. - north node', 'ascendant-node'],
    ['AC+Milieu-du-Ciel-Lune', 'midheaven+ascendant-moon'],
    ['Soleil dirige / t.SA', 'sun(directed)/saturn(transit)'],
    ['transiting Vernal Point - MC (r)', 'vernalPoint(transit)-midheaven'],
])('%j reads as %s', (text, key) => {
    const { formula, equals } = readFormula(text, NAMES).value;
    expect([formulaKey(formula), equals]).toEqual([key, undefined]);
});

test.each([
    ['SU/MO = MA', 'sun/moon'],
    ['MA = SU/MO', 'sun/moon'],
    ['SU+MO-VE = MA', 'sun+moon-venus'],
    ['SU-VE+MO = MA', 'sun+moon-venus'],
    ['MA = SU+MO-VE', 'sun+moon-venus'],
    ['SU+MO = VE+MA', 'sun+moon-venus'],
    ['SU/MO = VE/MA', 'sun+moon-venus'],
])('%j reads as %s on Mars', (text, key) => {
    const { formula, equals } = readFormula(text, NAMES).value;
    expect([formulaKey(formula), equals]).toEqual([key, { key: 'mars' }]);
});

test.each([
    ['Sun / Mooon ', 'Mooon'],
    ['Étoile polaire + MA', 'Étoile polaire'],
    ['Sun Moon', 'Sun Moon'],
    ['SU/12', '12'],
])('%j names the unknown word', (text, word) => {
    expect(readFormula(text, NAMES)).toEqual({ ok: false, problem: 'unknown-point', word });
});

test.each(['Sun', 'Sun/', 'SU+MO-', '-SU', 'SU//MO', 'SU/MO/MA', 'SU+MO+MA', 'SU=MO', 'SU/MO=MA=VE'])(
    '%j is not a formula',
    (text) => expect(readFormula(text, NAMES)).toEqual({ ok: false, problem: 'unreadable' }),
);

test('nothing typed is its own problem', () => {
    expect(readFormula('  ', NAMES)).toEqual({ ok: false, problem: 'empty' });
});

test('no code stands for two points', () => {
    for (const key of POINTS) {
        for (const code of POINT_CODES[key]) expect(readPoint(code.toLowerCase(), NAMES)).toBe(key);
    }
});

test('any text gives a problem, or a formula whose key reads back the same', () => {
    const word = fc.oneof({ weight: 9, arbitrary: fc.constantFrom('su', 'Lune', 'MA t', 'AS', '') }, fc.string());
    const rest = fc.array(fc.tuple(fc.constantFrom('/', '+', ' − ', '-', '='), word), { maxLength: 3 });
    const property = fc.property(word, rest, (first, others) => {
        const reading = readFormula(first + others.flat().join(''), NAMES);
        if (!reading.ok) return ['empty', 'unreadable', 'unknown-point'].includes(reading.problem);
        const key = formulaKey(reading.value.formula);
        return formulaKey(readFormula(key, []).value.formula) === key;
    });
    fc.assert(property, { seed: 1878, numRuns: 500 });
});
