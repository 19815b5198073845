import fc from 'fast-check';
import { readTypedFormula, spellOut, withOperator, withoutLast, withTerm } from '@/components/form/typed-formula';
import { FORMULA_KINDS, OPERATORS } from '@/hamburg/formula';
import { POINTS } from '@/hamburg/points';
import { TRANSLATORS } from '@/i18n';
import { formulaText } from '@/i18n/format';

const RINGS = [{ id: 'chart-7', label: 'Partner', mark: '2' }];

test('any formula is read back from its codes', () => {
    const term = fc.record({
        key: fc.constantFrom(...POINTS),
        ring: fc.constantFrom(undefined, 'directed', 'progressed', 'transit', 'chart-7'),
    });
    fc.assert(
        fc.property(fc.constantFrom(...FORMULA_KINDS), fc.tuple(term, term, term), (kind, terms) => {
            const formula = { kind, terms: terms.slice(0, OPERATORS[kind].length + 1) };
            expect(
                readTypedFormula(
                    formulaText(formula, (each) => withTerm('', each, RINGS)),
                    RINGS,
                ),
            ).toEqual({ ok: true, value: { formula } });
        }),
        { seed: 3, numRuns: 300 },
    );
});

test('a formula typed in one language is echoed in the other', () => {
    const { value } = readTypedFormula('soleil dirigé / LUNE 2 = mars', RINGS);
    expect(spellOut(TRANSLATORS.en.t, value, RINGS)).toBe('Sun (directed)/Moon (Partner) = Mars');
});

test.each(['Lune dirigée / Vénus natale = Mars progressé', 'Lune (direction) / Vénus radix = Mars (progression)'])(
    'French rings are echoed as nouns: %s',
    (text) => {
        expect(spellOut(TRANSLATORS.fr.t, readTypedFormula(text).value)).toBe(
            'Lune (direction)/Vénus = Mars (progression)',
        );
    },
);

test('a key replaces one of its own kind, and erasing takes one key back', () => {
    expect(withOperator('', '/')).toBe('');
    expect(withTerm('Vernal Point', { key: 'sun' }, [])).toBe('SU');
    expect(withOperator('SU/', ' + ')).toBe('SU + ');
    expect(withTerm('SU + ', { key: 'mars', ring: 'transit' }, [])).toBe('SU + MA t');
    expect(['SU + MA t', 'SU + ', 'SU', ' '].map(withoutLast)).toEqual(['SU + ', 'SU', '', '']);
});
