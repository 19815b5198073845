import { jdUtFromClock } from '@/astronomy/calendar';
import { filterCharts, sortCharts } from '@/components/charts/chart-list';
import { copyName } from '@/components/charts/copy-name';
import { leadingSigns } from '@/components/charts/leading-signs';
import { dateOrderOf } from '@/components/form/date-order';
import { TRANSLATORS } from '@/i18n';
import { momentChart } from '@/records/moment-chart';

const chartOf = (name, utc, place) =>
    momentChart(name, jdUtFromClock(utc), { name: place, lat: 48.85, lon: 2.35, utcOffsetMinutes: 0 });
const CHARTS = [
    chartOf('Zoé', '1950-03-02T10:00:00', 'Nîmes'),
    chartOf('Émile Cœur', '2000-01-01T12:00:00', 'Paris'),
    chartOf('ada', '1990-06-15T12:30:00', 'Paris'),
];
const names = (charts) => charts.map(({ name }) => name);

test.each([
    ['name', ['ada', 'Émile Cœur', 'Zoé']],
    ['date', ['Zoé', 'ada', 'Émile Cœur']],
    ['recent', ['ada', 'Émile Cœur', 'Zoé']],
])('charts sort by %s', (order, expected) => {
    expect(names(sortCharts(CHARTS, order))).toEqual(expected);
});

test.each([
    ['  ', ['Zoé', 'Émile Cœur', 'ada']],
    ['COEUR, emile', ['Émile Cœur']],
    ['nimes', ['Zoé']],
    ['paris 1990', ['ada']],
    ['.*', []],
])('the filter "%s" is plain text, blind to case and accents', (filter, expected) => {
    expect(names(filterCharts(CHARTS, filter))).toEqual(expected);
});

test('without a time, only the signs that hold all day are shown', () => {
    const equinox = { ...chartOf('Equinox', '2025-03-20T12:00:00'), timeUnknown: true };
    expect(leadingSigns(CHARTS[1]).map(({ sign }) => sign)).toEqual(['capricorn', 'scorpio', 'aries']);
    expect(leadingSigns(equinox)).toEqual([{ key: 'moon', sign: 'sagittarius' }]);
});

test('the name of a copy still fits', () => {
    expect(copyName(TRANSLATORS.fr.t, '🌙'.repeat(80))).toBe(`${'🌙'.repeat(72)} (copie)`);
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
