import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { signedDeg } from '@/astronomy/angles';
import { EPHEMERIS_POINTS } from '@/astronomy/bodies';
import { DateOutOfRangeError, jdUtFromClock } from '@/astronomy/calendar';
import { orientationAt } from '@/astronomy/earth-orientation';
import { longitudeDeg, motionOf } from '@/astronomy/ephemeris';
import { jdTtFromUt, jdUtFromTt } from '@/astronomy/time';
import { anyJd, FIRST_JD, forAll, LAST_JD } from './arbitraries';

const jdTtOf = (clock, offsetMinutes = 0) => jdTtFromUt(jdUtFromClock(clock, offsetMinutes));

test.each([
    ['sun', 84.1495],
    ['moon', 345.6365],
    ['meanNode', 309.6968],
    ['kronos', 81.3315],
    ['blackMoon', 234.9537],
])('%s on 15 June 1990', (point, expectedDeg) => {
    expect(longitudeDeg(point, jdTtOf('1990-06-15T12:30:00'))).toBeCloseTo(expectedDeg, 3);
});

test('an early hour in Delhi falls on the day before in UT', () => {
    expect(longitudeDeg('moon', jdTtOf('2000-01-01T03:00:00', 330))).toBeCloseTo(216.0316, 3);
});

test('a speed is the slope of the longitude', () => {
    // At noon, since segments meet at midnight.
    forAll(fc.constantFrom(...EPHEMERIS_POINTS), anyJd.map(Math.round), (point, jdTt) => {
        const slope = signedDeg(longitudeDeg(point, jdTt + 0.005) - longitudeDeg(point, jdTt - 0.005)) / 0.01;
        expect(motionOf(point, jdTt).speedDegPerDay).toBeCloseTo(slope, 5);
    });
});

test.each(EPHEMERIS_POINTS)('%s is known a year past each end, and refused two years past', (point) => {
    for (const jdTt of [FIRST_JD - 366, LAST_JD + 366]) expect(longitudeDeg(point, jdTt)).toBeLessThan(360);
    for (const jdTt of [FIRST_JD - 730, LAST_JD + 730, NaN, Infinity]) {
        expect(() => motionOf(point, jdTt)).toThrow(DateOutOfRangeError);
    }
});

test('the angles are refused beyond the tables too', () => {
    expect(() => orientationAt(FIRST_JD - 730, 0)).toThrow(DateOutOfRangeError);
});

test('delta T was 63.83 s in 2000, and TT leads back to UT', () => {
    const jdUt = jdUtFromClock('2000-01-01T00:00:00');
    expect((jdTtFromUt(jdUt) - jdUt) * 86400).toBeCloseTo(63.83, 1);
    forAll(anyJd, (jd) => Math.abs(jdUtFromTt(jdTtFromUt(jd)) - jd) * 86400 < 0.001);
});

test('the tables stay under 2.5 MB before base64', () => {
    const folder = path.join(__dirname, '../../assets/ephemeris');
    const characters = readdirSync(folder).reduce((sum, file) => sum + statSync(path.join(folder, file)).size, 0);
    expect((characters * 3) / 4).toBeLessThan(2_500_000);
});
