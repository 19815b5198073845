import { jdUtFromClock } from '@/astronomy/calendar';
import { filterCharts, sortCharts } from '@/components/charts/chart-list';
import { copyName } from '@/components/charts/copy-name';
import { leadingSigns } from '@/components/charts/leading-signs';
import { dateOrderOf } from '@/components/form/date-order';
import { timeInWords } from '@/components/form/time-in-words';
import { TRANSLATORS } from '@/i18n';
import { momentChart } from '@/records/moment-chart';

const chartOf = (name, utc, place) =>
    momentChart(name, jdUtFromClock(utc), { name: place, lat: 48.85, lon: 2.35, utcOffsetMinutes: 0 });
const CHARTS = [
    chartOf('Zêta', '1950-03-02T10:00:00', 'Nîmes'),
    chartOf('Êta Nœud', '2000-01-01T12:00:00', 'Paris'),
    chartOf('alpha', '1990-06-15T12:30:00', 'Paris'),
];
const names = (charts) => charts.map(({ name }) => name);

test.each([
    ['name', ['alpha', 'Êta Nœud', 'Zêta']],
    ['date', ['Zêta', 'alpha', 'Êta Nœud']],
    ['recent', ['alpha', 'Êta Nœud', 'Zêta']],
])('charts sort by %s', (order, expected) => {
    expect(names(sortCharts(CHARTS, order))).toEqual(expected);
});

test.each([
    ['  ', ['Zêta', 'Êta Nœud', 'alpha']],
    ['NOEUD, eta', ['Êta Nœud']],
    ['nimes', ['Zêta']],
    ['paris 1990', ['alpha']],
    ['.*', []],
])('the filter "%s" is plain text, blind to case and accents', (filter, expected) => {
    expect(names(filterCharts(CHARTS, filter))).toEqual(expected);
});

test('a group is neither found nor sorted by the date and place that it borrows', () => {
    const charts = [{ ...CHARTS[0], name: 'Pair', kind: 'group' }, ...CHARTS];
    expect(names(filterCharts(charts, '1950'))).toEqual(['Zêta']);
    expect(sortCharts(charts, 'date').at(-1).name).toBe('Pair');
});

test('without a time, only the signs that hold all day are shown', () => {
    const equinox = { ...chartOf('Equinox', '2025-03-20T12:00:00'), timeUnknown: true };
    expect(leadingSigns(CHARTS[1]).map(({ sign }) => sign)).toEqual(['capricorn', 'scorpio', 'aries']);
    expect(leadingSigns(equinox)).toEqual([{ key: 'moon', sign: 'sagittarius' }]);
});

test('the name of a copy still fits', () => {
    expect(copyName(TRANSLATORS.fr.t, '🌙'.repeat(80))).toBe(`${'🌙'.repeat(71)}… (copie)`);
});

test.each([
    ['fr', 'US', 'America/New_York', 'day-first'],
    ['en', 'GB', 'Europe/London', 'day-first'],
    ['en', 'US', 'America/Chicago', 'month-first'],
    ['en', 'US', 'Europe/Berlin', 'unsettled'],
    ['en', null, null, 'unsettled'],
])('%s in the region %s and the zone %s reads dates %s', (language, region, zone, order) => {
    expect(dateOrderOf(language, region, zone)).toBe(order);
});

test.each([
    ['00:00:00', 'Midnight, start of day', 'Minuit, début du jour'],
    ['00:20:00', '0:20, after midnight', '0:20, après minuit'],
    ['03:00:00', '3:00 in the morning', '3:00 du matin'],
    ['12:00:00', 'Noon', 'Midi'],
    ['12:00:05', '12:00:05, around noon', '12:00:05, vers midi'],
    ['14:30:00', '2:30 in the afternoon', '2:30 de l’après-midi'],
    ['23:59:59', '11:59:59 in the evening', '11:59:59 du soir'],
])('%s is echoed with its part of the day', (time, ...words) => {
    expect([TRANSLATORS.en, TRANSLATORS.fr].map(({ t }) => timeInWords(t, time))).toEqual(words);
});
