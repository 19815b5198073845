import fc from 'fast-check';
import { addMonths, clockFromJdUt, daysInMonth, isSupportedDate, jdUtFromClock } from '@/astronomy/calendar';

test('clock times give their Julian days', () => {
    expect(jdUtFromClock('2000-01-01T12:00:00')).toBe(2451545);
    expect(jdUtFromClock('1858-11-17T02:00:00', 120)).toBe(2400000.5);
});

test('an offset keeps its seconds', () => {
    expect(clockFromJdUt(jdUtFromClock('1900-01-01T00:00:00', 9.35))).toBe('1899-12-31T23:50:39');
});

test('any second of the four centuries comes back from its Julian day', () => {
    const seconds = fc.integer({ min: Date.UTC(1800, 0) / 1000, max: Date.UTC(2201, 0) / 1000 });
    const property = fc.property(seconds, fc.integer({ min: -43_200, max: 50_400 }), (second, offsetSeconds) => {
        const clock = new Date(second * 1000).toISOString().slice(0, 19);
        expect(clockFromJdUt(jdUtFromClock(clock, offsetSeconds / 60), offsetSeconds / 60)).toBe(clock);
    });
    fc.assert(property, { seed: 1878 });
});

test('the years 1800 to 2200 are supported', () => {
    const dates = ['1799-12-31', '1800-01-01', '2200-12-31T23:59:59', '2201-01-01', ''];
    expect(dates.map(isSupportedDate)).toEqual([false, true, true, false, false]);
});

test('February follows the Gregorian rule', () => {
    expect([1900, 2000, 2023, 2024].map((year) => daysInMonth(year, 2))).toEqual([28, 29, 28, 29]);
});

test.each([
    ['2024-01-31', 1, '2024-02-29'],
    ['2024-01-31T08:15:00', 2, '2024-03-31T08:15:00'],
    ['2024-02-29', 12, '2025-02-28'],
    ['2024-01-31', -2, '2023-11-30'],
])('%s and %d months is %s', (date, months, expected) => {
    expect(addMonths(date, months)).toBe(expected);
});
