import { distanceDeg } from '@/astronomy/angles';
import { clockFromJdUt, jdUtFromClock } from '@/astronomy/calendar';
import { eclipsesBetween } from '@/astronomy/eclipses';
import { longitudeDeg } from '@/astronomy/ephemeris';
import { lunationsBetween } from '@/astronomy/lunations';
import { jdUtFromTt } from '@/astronomy/time';
import { anyJd, between, FIRST_JD, forAll, LAST_JD } from './arbitraries';

function eclipsesOn(date) {
    const jd = jdUtFromClock(`${date}T00:00:00`);
    return eclipsesBetween(jd, jd + 1);
}

test('new and full moons alternate, with the Moon on the Sun or opposite', () => {
    forAll(anyJd, (jd) => {
        const lunations = lunationsBetween(jd, jd + 30);
        expect(lunations[0].phase).not.toBe(lunations[1].phase);
        for (const { phase, jdTt, lonDeg } of lunations) {
            expect(distanceDeg(lonDeg - longitudeDeg('sun', jdTt))).toBeCloseTo(phase === 'new' ? 0 : 180, 5);
        }
    });
});

test.each([lunationsBetween, eclipsesBetween])('a range cut in two loses and doubles nothing: %p', (find) => {
    forAll(anyJd, between(0, 200), (jd, cut) => {
        expect([...find(jd, jd + cut), ...find(jd + cut, jd + 200)]).toEqual(find(jd, jd + 200));
    });
    expect(find(LAST_JD, FIRST_JD)).toEqual([]);
});

test('the eclipse of 8 April 2024 was greatest at 18:17 UT, in 19° Aries', () => {
    const [eclipse] = eclipsesOn('2024-04-08');
    expect(clockFromJdUt(jdUtFromTt(eclipse.jdTt))).toMatch(/^2024-04-08T18:17/);
    expect(eclipse.lonDeg).toBeCloseTo(19.4, 1);
    // The new moon came three minutes later, outside this range.
    expect(eclipsesBetween(eclipse.jdTt - 1e-4, eclipse.jdTt + 1e-4)).toEqual([eclipse]);
});

test.each([
    ['2023-04-20', 'sun', 'hybrid', 'annular at both ends'],
    ['2013-11-03', 'sun', 'hybrid', 'annular at its start alone'],
    ['2014-04-29', 'sun', 'annular', 'the axis misses the Earth'],
    ['2043-04-09', 'sun', 'total', 'the axis misses the Earth'],
    ['1935-01-05', 'sun', 'partial', 'the penumbra grazes Antarctica'],
    ['2015-04-04', 'moon', 'total', 'for five minutes'],
    ['2021-11-19', 'moon', 'partial', 'all but total'],
    ['2027-07-18', 'moon', 'penumbral', 'a mere graze'],
])('%s: %s, %s, %s', (date, body, kind) => {
    expect(eclipsesOn(date)).toMatchObject([{ body, kind }]);
});

test('the full moon of 18 August 2016 just misses the penumbra', () => {
    expect(eclipsesOn('2016-08-18')).toEqual([]);
});
