import { steppedMoment } from '@/components/forecast/date-steps';
import { momentChart } from '@/records/moment-chart';
import { jdUtAt } from '@/records/zones';

const PARIS = { lat: 48.85, lon: 2.35, timeZone: 'Europe/Paris', utcOffsetMinutes: 60 };
const inParis = (clock) => momentChart('Event', jdUtAt(PARIS, `${clock}:00`), PARIS);

test.each([
    ['2025-03-29T14:30', 'day', 1, '2025-03-30T14:30:00'],
    ['2025-03-30T01:30', 'hour', 1, '2025-03-30T03:30:00'],
    ['2025-01-01T00:00', 'minute', -1, '2024-12-31T23:59:00'],
    ['2025-01-31T09:00', 'month', 1, '2025-02-28T09:00:00'],
    ['2024-02-29T09:00', 'year', 4, '2028-02-29T09:00:00'],
    ['1800-01-01T00:00', 'minute', -1, undefined],
    ['2200-06-01T12:00', 'year', 1, undefined],
])('%s in Paris, by the %s, times %d', (clock, unit, count, reached) => {
    expect(steppedMoment(inParis(clock), unit, count)?.datetimeLocal).toBe(reached);
});

test('an offset that the zone does not give is kept, and so is an unknown time until the hour is stepped', () => {
    const origin = { ...inParis('2025-07-01T12:00'), utcOffsetMinutes: -300, timeUnknown: true };
    expect(steppedMoment(origin, 'day', 1)).toMatchObject({ utcOffsetMinutes: -300, timeUnknown: true, name: '' });
    expect(steppedMoment(origin, 'hour', 1)).toMatchObject({
        datetimeLocal: '2025-07-01T13:00:00',
        timeUnknown: false,
    });
});
