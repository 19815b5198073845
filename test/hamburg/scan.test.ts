import fc from 'fast-check';
import { distanceDeg, signedDeg } from '@/astronomy/angles';
import { BODIES } from '@/astronomy/bodies';
import { jdUtFromClock } from '@/astronomy/calendar';
import { findRoot } from '@/astronomy/roots';
import { courseOf } from '@/hamburg/courses';
import { scanCrossings } from '@/hamburg/scan';
import { finish } from '@/hamburg/task';
import { positionAt } from '@/hamburg/tracks';
import { PARIS } from './fixtures';

const degrees = fc.integer({ min: 0, max: 359_999 }).map((value) => value / 1000);

test('finds the crossings that hourly steps find, in order and exactly', () => {
    const start = fc.integer({ min: 2378500, max: 2524000 });
    const property = fc.property(
        fc.constantFrom(...BODIES, 'node'),
        fc.array(degrees, { maxLength: 6 }),
        fc.constantFrom(360, 45, 22.5, 5.625),
        start,
        (key, targetsDeg, modulusDeg, fromJdUt) => {
            const course = courseOf(key, PARIS, { trueNode: true });
            const { items } = finish(
                scanCrossings(course, targetsDeg, modulusDeg, { fromJdUt, toJdUt: fromJdUt + 200 }),
            );
            const hourly = Array.from({ length: 4801 }, (_, hour) => course.lonDegAt(fromJdUt + hour / 24));
            targetsDeg.forEach((targetDeg, target) => {
                const past = hourly.map((lonDeg) => signedDeg(lonDeg - targetDeg, modulusDeg));
                const crossed = past.filter((deg, hour) => deg * past[hour + 1] < 0 && Math.abs(deg) < 1);
                const found = items.filter((crossing) => crossing.target === target);
                expect(found.map(({ retrograde }) => retrograde)).toEqual(crossed.map((deg) => deg > 0));
                const errors = found.map(({ jdUt }) => distanceDeg(course.lonDegAt(jdUt) - targetDeg, modulusDeg));
                expect(Math.max(0, ...errors)).toBeLessThan(1e-4);
            });
            expect(items.every(({ jdUt }, index) => index === 0 || jdUt >= items[index - 1].jdUt)).toBe(true);
        },
    );
    fc.assert(property, { seed: 5, numRuns: 60 });
});

test('finds both crossings of a target that a station passes by a tenth of an arc-second', () => {
    const span = { fromJdUt: jdUtFromClock('2025-03-01T00:00:00'), toJdUt: jdUtFromClock('2025-03-25T00:00:00') };
    const speedAt = (jdUt) => positionAt('mercury', jdUt, PARIS).speedDegPerDay;
    const course = courseOf('mercury', PARIS);
    const stationDeg = course.lonDegAt(findRoot(speedAt, span.fromJdUt, span.toJdUt, 1e-6));
    const crossingsOf = (targetDeg) => finish(scanCrossings(course, [targetDeg], 90, span)).items;
    expect(crossingsOf(stationDeg - 0.1 / 3600).map(({ retrograde }) => retrograde)).toEqual([false, true]);
    expect(crossingsOf(stationDeg + 0.1 / 3600)).toEqual([]);
});
