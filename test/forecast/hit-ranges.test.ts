import { rangeKeptUp, usualRange } from '@/components/forecast/hit-ranges';

const on = (date) => ({ datetimeLocal: `${date}T12:00:00` });
const BIRTH = on('1990-06-15');

test.each([
    ['directed', 'threeYears', '2025-06-15', '2024-06-15', '2027-06-14'],
    ['directed', 'threeYears', '1990-12-01', '1990-06-15', '1993-06-14'],
    ['directed', 'threeYears', '1800-03-01', '1800-01-01', '1802-12-31'],
    ['directed', 'tenYears', '2200-12-31', '2199-12-31', '2200-12-31'],
    ['directed', 'life', '2025-06-15', '1990-06-15', '2090-06-14'],
    ['transit', 'month', '2025-06-15', '2025-06-15', '2025-07-14'],
])('%s, %s, seen from %s', (ring, usual, date, from, to) => {
    expect(usualRange(ring, usual, BIRTH, on(date))).toEqual({ from, to, usual });
});

test('a usual range moves only once the date has left it; a typed one and the whole life never do', () => {
    const near = usualRange('directed', 'threeYears', BIRTH, on('2025-06-15'));
    expect(rangeKeptUp('directed', near, BIRTH, on('2027-06-14'))).toBe(near);
    expect(rangeKeptUp('directed', near, BIRTH, on('2027-06-15')).from).toBe('2026-06-15');
    for (const range of [{ from: '2000-01-01', to: '2001-01-01' }, usualRange('directed', 'life', BIRTH, BIRTH)])
        expect(rangeKeptUp('directed', range, BIRTH, on('2150-01-01'))).toBe(range);
});
