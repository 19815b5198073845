import fc from 'fast-check';
import { distanceDeg, signedDeg } from '@/astronomy/angles';
import { clockFromJdUt, jdUtFromClock, SECONDS_PER_DAY } from '@/astronomy/calendar';
import { ingressesOf, lunarReturnsJdUt, solarReturnJdUt } from '@/hamburg/returns';
import { trackOf } from '@/hamburg/tracks';
import { anyJd, forAll } from '@/test/astronomy/arbitraries';

const [sunAt, moonAt] = ['sun', 'moon'].map((key) => trackOf(key, { lat: 0, lon: 0 }));
const anyYear = fc.integer({ min: 1800, max: 2200 });

function expectCrossingWithinASecond(track, lonDeg, jdUt) {
    expect(signedDeg(track(jdUt - 0.5 / SECONDS_PER_DAY) - lonDeg)).toBeLessThan(0);
    expect(signedDeg(track(jdUt + 0.5 / SECONDS_PER_DAY) - lonDeg)).toBeGreaterThan(0);
}

test('a solar return is exact to the second and near the birthday, for any birth and year', () => {
    forAll(anyJd, anyYear, (birthJdUt, year) => {
        const birth = clockFromJdUt(birthJdUt);
        const jdUt = solarReturnJdUt(birthJdUt, year - parseInt(birth, 10));
        expectCrossingWithinASecond(sunAt, sunAt(birthJdUt), jdUt);
        expect(Math.abs(jdUt - jdUtFromClock(year + birth.slice(4)))).toBeLessThan(3);
    });
});

test('lunar returns are exact to the second, and as many as a daily scan finds', () => {
    forAll(anyJd, anyJd, (birthJdUt, fromJdUt) => {
        const pastDeg = (day) => signedDeg(moonAt(fromJdUt + day) - moonAt(birthJdUt));
        fc.pre(Math.abs(pastDeg(0)) > 0.001);
        const days = Array.from({ length: 31 }, (_, day) => day).filter(
            (day) => pastDeg(day) < 0 && pastDeg(day + 1) >= 0,
        );
        const found = lunarReturnsJdUt(birthJdUt, fromJdUt, fromJdUt + 31);
        expect(found.map((jdUt) => Math.floor(jdUt - fromJdUt))).toEqual(days);
        found.forEach((jdUt) => expectCrossingWithinASecond(moonAt, moonAt(birthJdUt), jdUt));
    });
});

test('every year has its four ingresses, in March, June, September and December', () => {
    forAll(anyYear, (year) => {
        const ingresses = ingressesOf(year);
        const months = ingresses.map(({ jdUt }) => clockFromJdUt(jdUt).slice(0, 7));
        expect(months).toEqual(['03', '06', '09', '12'].map((month) => `${year}-${month}`));
        ingresses.forEach(({ jdUt }, quarter) => expect(distanceDeg(sunAt(jdUt) - 90 * quarter)).toBeLessThan(1e-5));
    });
});

test('the Sun entered Capricorn on 22 December 1998 at 01:56 UT', () => {
    expect(clockFromJdUt(ingressesOf(1998)[3].jdUt)).toMatch(/^1998-12-22T01:56/);
});
