import { distanceDeg } from '@/astronomy/angles';
import { DateOutOfRangeError, jdUtFromClock } from '@/astronomy/calendar';
import { SmallBodyOrbit } from '@/astronomy/small-body-orbit';
import { jdTtFromUt } from '@/astronomy/time';
import { bodies } from '../reference/small-body-elements.json';
import { FIRST_JD, LAST_JD } from './arbitraries';

const JD_1950 = jdTtFromUt(jdUtFromClock('1950-01-01T12:00:00'));

test('finds Ceres in 1950, where one unperturbed orbit is 5° off', () => {
    expect(distanceDeg(new SmallBodyOrbit(bodies.ceres).longitudeDeg(JD_1950) - 234.8796)).toBeLessThan(0.002);
});

test('advances in slices that may be dropped or interleaved, and keeps their work', () => {
    const orbit = new SmallBodyOrbit(bodies.ceres);
    const paused = orbit.advanceTo(JD_1950);
    paused.next();
    orbit.advanceTo(LAST_JD).next();
    expect(orbit.covers(JD_1950)).toBe(false);

    expect([...orbit.advanceTo(JD_1950)].length).toBeGreaterThan(40);
    expect(orbit.covers(JD_1950)).toBe(true);
    expect(orbit.covers(JD_1950 - 100)).toBe(false);
    expect(paused.next().done).toBe(true);
    expect(orbit.motionAt(JD_1950)).toEqual(new SmallBodyOrbit(bodies.ceres).motionAt(JD_1950));
});

test.each(['vesta', 'chiron'])('starts %s from an epoch between two steps', (body) => {
    const { epoch, a, ma } = bodies[body];
    const later = { ...bodies[body], epoch: epoch + 3.3, ma: ma + (3.3 * 0.9856076686) / a ** 1.5 };
    const [first, second] = [bodies[body], later].map((elements) =>
        new SmallBodyOrbit(elements).longitudeDeg(epoch + 90),
    );
    expect(distanceDeg(first - second) * 3600).toBeLessThan(1);
});

test.each(['pallas', 'sedna'])('carries %s to both ends of the range, and refuses to go far beyond', (body) => {
    const orbit = new SmallBodyOrbit(bodies[body]);
    for (const jdTt of [FIRST_JD - 730, LAST_JD + 730, NaN]) {
        expect(() => orbit.advanceTo(jdTt).next()).toThrow(DateOutOfRangeError);
    }
    for (const jdTt of [FIRST_JD - 30, LAST_JD + 30])
        expect(Math.abs(orbit.motionAt(jdTt).speedDegPerDay)).toBeLessThan(1);
});

test.each([{ e: 1 }, { e: -0.1 }, { a: 0 }, { a: NaN }, { epoch: 0 }])('refuses elements with %o', (fault) => {
    expect(() => new SmallBodyOrbit({ ...bodies.ceres, ...fault })).toThrow(RangeError);
});
