import { jdUtFromClock } from '@/astronomy/calendar';
import { isSameReturn, returnCharts } from '@/components/returns/return-charts';
import { castChart } from '@/hamburg/cast';
import { jdUtOf } from '@/records/chart';
import { momentChart } from '@/records/moment-chart';

const TOKYO = { lat: 35.69, lon: 139.69, utcOffsetMinutes: 540 };
const bornAt = (clock) => ({ ...momentChart('Ada', jdUtFromClock(clock, 540), TOKYO), id: 'ada', kind: 'natal' });
const returnsOf = (parent, request) =>
    returnCharts(parent, { body: 'sun', year: 2025, place: TOKYO, ...request }, String);
const cast = (chart) => castChart({ ...chart, jdUt: jdUtOf(chart) }, chart.houseSystem);

test('the birthday is that of the birth clock, when UT is still in the year before', () => {
    expect(returnsOf(bornAt('1981-01-01T00:30:00'))[0].datetimeLocal).toMatch(/^2024-12-31/);
});

test('without a birth time, a solar return keeps the Sun of noon and has no angles or houses', () => {
    const parent = { ...bornAt('1990-06-15T03:00:00'), timeUnknown: true };
    const { positions, cuspsDeg } = cast(returnsOf(parent)[0]);
    expect(positions.sun.lonDeg).toBeCloseTo(cast(parent).positions.sun.lonDeg, 4);
    expect([positions.midheaven, positions.ascendant, cuspsDeg]).toEqual([undefined, undefined, undefined]);
});

test('each lunar return of a year falls in its own month on the local clock, and one month holds two', () => {
    const parent = bornAt('1990-06-15T21:30:00');
    const months = Array.from({ length: 12 }, (_, index) => returnsOf(parent, { body: 'moon', month: index + 1 }));
    months.forEach((charts, index) =>
        charts.forEach((chart) => expect(Number(chart.datetimeLocal.slice(5, 7))).toBe(index + 1)),
    );
    expect(new Set(months.map((charts) => charts.length))).toEqual(new Set([1, 2]));
});

test('a renamed return is the same return, and one for another place is not', () => {
    const parent = bornAt('1990-06-15T21:30:00');
    const [chart] = returnsOf(parent);
    expect(isSameReturn({ ...chart, name: 'My year' }, chart)).toBe(true);
    expect(isSameReturn(returnsOf(parent, { place: { ...TOKYO, lat: 34 } })[0], chart)).toBe(false);
});
