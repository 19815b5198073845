import fc from 'fast-check';
import { clockFromJdUt, jdUtFromClock } from '@/astronomy/calendar';
import { rowCells, rowClocks } from '@/components/ephemeris/ephemeris-model';
import { ephemerisText } from '@/components/ephemeris/ephemeris-text';
import { TRANSLATORS } from '@/i18n';
import { anyJd, forAll } from '@/test/astronomy/arbitraries';

const PARIS = { lat: 48.85, lon: 2.35, timeZone: 'Europe/Paris', utcOffsetMinutes: 60 };
const columns = (points, scale = 'signs') => ({ points, scale, place: PARIS, options: {}, orbits: {} });

test('monthly steps from 31 January do not drift', () => {
    const days = rowClocks('2024-01-31T06:00:00', 'month', 14).map((clock) => Number(clock.slice(8, 10)));
    expect(days).toEqual([31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 31, 28]);
});

test('daily and weekly rows are evenly spaced from any start', () => {
    forAll(
        anyJd,
        fc.constantFrom(['day', 1], ['week', 7]),
        fc.integer({ min: 1, max: 366 }),
        (jd, [step, days], count) => {
            const clocks = rowClocks(clockFromJdUt(jd), step, count);
            expect(clocks).toHaveLength(count);
            expect(jdUtFromClock(clocks[count - 1]) - jdUtFromClock(clocks[0])).toBeCloseTo((count - 1) * days, 7);
        },
    );
});

test('a cell holds sign degrees or a dial position, and a body without an orbit has none', () => {
    const clock = '1990-06-15T14:30:00';
    expect(rowCells(clock, columns(['sun', 'sedna']))).toEqual([
        { degrees: '24°08′58″', sign: 'gemini', retrograde: false },
        undefined,
    ]);
    expect(rowCells(clock, columns(['sun', 'ascendant'], 22.5))).toEqual([
        { degrees: '16°38′58″', retrograde: false },
        { degrees: '2°27′49″', retrograde: false },
    ]);
});

test('Mercury is marked from its station of 15 March 2025 to that of 7 April', () => {
    const marked = rowClocks('2025-03-01T00:00:00', 'day', 60).filter(
        (clock) => rowCells(clock, columns(['mercury']))[0].retrograde,
    );
    expect(marked).toEqual(rowClocks('2025-03-16T00:00:00', 'day', 23));
});

test('the copied table gives each row its clock', () => {
    const text = ephemerisText(TRANSLATORS.en.t, rowClocks('2025-03-29T12:00:00', 'day', 2), columns(['mercury']));
    expect(text.split('\n').map((row) => row.split('\t'))).toEqual([
        ['Date', 'Time', 'Clock', 'Mercury'],
        ['2025-03-29', '12:00', 'UTC+1', expect.stringMatching(/^0°.* Aries R$/)],
        ['2025-03-30', '12:00', 'UTC+2', expect.stringMatching(/^29°.* Pisces R$/)],
    ]);
});
