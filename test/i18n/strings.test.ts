import { TRANSLATORS } from '@/i18n';
import * as en from '@/i18n/en';
import { dateText, longitudeText, momentText, numberText } from '@/i18n/format';
import * as fr from '@/i18n/fr';

const leaves = (tree, path = '') =>
    Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string' ? [[path + key, value]] : leaves(value, `${path}${key}.`),
    );
const slots = (tree) =>
    Object.fromEntries(leaves(tree).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]));

test('both languages have the same keys, with the same slots', () => {
    expect(slots(fr)).toEqual(slots(en));
});

test('every plural has a zero form, since Hermes has no plural rules', () => {
    const keys = leaves(fr).map(([key]) => key);
    expect(keys.filter((key) => key.endsWith('_other') && !keys.includes(key.replace(/other$/, 'zero')))).toEqual([]);
});

test('dates, positions and numbers are written in each language', () => {
    const written = ({ t }) => [
        dateText(t, '1800-08-01'),
        momentText(t, { datetimeLocal: '1990-06-15T14:30:05' }),
        longitudeText(t, 359.9999525),
        numberText(t, -1.25, 2),
    ];
    expect(written(TRANSLATORS.en)).toEqual(['1 August 1800', '15 Jun 1990 · 14:30:05', '29°59′59″ Pisces', '−1.25']);
    expect(written(TRANSLATORS.fr)).toEqual([
        '1er août 1800',
        '15 juin 1990 · 14:30:05',
        '29°59′59″ Poissons',
        '−1,25',
    ]);
});

test('a count is grouped by thousands, and no other number is', () => {
    expect(TRANSLATORS.en.t('dictionary.entries', { count: 5082 })).toBe('5,082 entries');
    expect(TRANSLATORS.fr.t('dictionary.entries', { count: 1234567 })).toMatch(/^1\s234\s567 articles$/);
    expect(TRANSLATORS.en.t('none', { defaultValue: '{{count}} in {{year}}', count: 999, year: 2025 })).toBe(
        '999 in 2025',
    );
});
