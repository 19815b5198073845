import { monthsFrom, rangeJdUt, rangeProblem } from '@/records/date-range';

test.each([
    ['2020-01-01', '2020-01-01', undefined],
    ['2020-01-01', '2030-01-01', undefined],
    ['2020-01-01', '2030-01-02', 'too-long'],
    ['2020-02-29', '2030-03-01', 'too-long'],
    ['2020-01-02', '2020-01-01', 'reversed'],
    ['1799-12-31', '1800-01-05', 'out-of-range'],
    ['2200-12-31', '2201-01-01', 'out-of-range'],
])('%s to %s, within ten years: %s', (from, to, problem) => {
    expect(rangeProblem({ from, to }, 10)).toBe(problem);
});

test('a span of months ends on the eve of its anniversary, or with the ephemeris', () => {
    expect(monthsFrom('2024-02-01', 1).to).toBe('2024-02-29');
    expect(monthsFrom('2200-06-01', 12).to).toBe('2200-12-31');
});

test('a day runs from midnight to midnight, also when the clocks change', () => {
    const paris = { lat: 48.85, lon: 2.35, timeZone: 'Europe/Paris', utcOffsetMinutes: 60 };
    const [fromJdUt, toJdUt] = rangeJdUt({ from: '2021-10-31', to: '2021-10-31' }, paris);
    expect((toJdUt - fromJdUt) * 24).toBeCloseTo(25, 6);
});
