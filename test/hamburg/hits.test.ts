import fc from 'fast-check';
import { distanceDeg, signedDeg } from '@/astronomy/angles';
import { castPositions } from '@/hamburg/cast';
import { courseOf } from '@/hamburg/courses';
import { dayContacts } from '@/hamburg/day-contacts';
import { indexDial } from '@/hamburg/dial-index';
import { formulaFromKey, locateFormula } from '@/hamburg/formula';
import { dialTargets, directedHits, firstHits, formulaTargets, MOST_HITS, transitHits } from '@/hamburg/hits';
import { FACTORS, onRing, PERSONAL_POINTS } from '@/hamburg/points';
import { ARC_FACTORS, directedPositions, solarArcDeg } from '@/hamburg/solar-arc';
import { finish } from '@/hamburg/task';
import { momentAt, PARIS, SEEDED } from './fixtures';

const BIRTH = momentAt('1990-06-15T12:30');
const NATAL = castPositions(BIRTH);
const personalDial = (natal, dial = 90) => indexDial(onRing(natal, 'natal', PERSONAL_POINTS), { dial, orbDeg: 1 });
const spanOf = (from, to) => ({ fromJdUt: momentAt(`${from}T00:00`).jdUt, toJdUt: momentAt(`${to}T00:00`).jdUt });
const skyOf = (...keys) => keys.map((key) => ({ key, course: courseOf(key, PARIS) }));
const expectInOrder = (hits) => expect(hits.filter((hit, at) => hit.jdUt < hits[at - 1]?.jdUt)).toEqual([]);

test('a century of arcs lists every contact once, in order, on the date when the directed ring shows it', () => {
    const births = fc.integer({ min: 2378500, max: 2488000 });
    fc.assert(
        fc.property(births, fc.constantFrom(...ARC_FACTORS), (jdUt, factor) => {
            const natal = castPositions({ jdUt, ...PARIS });
            const span = { fromJdUt: jdUt + 1, toJdUt: jdUt + 36_524 };
            const targets = dialTargets(personalDial(natal), 'points');
            const { items } = finish(directedHits(onRing(natal, 'natal', FACTORS), targets, span, jdUt, factor));

            const turnsAt = (gapDeg, atJdUt) => Math.floor((gapDeg + factor * solarArcDeg(jdUt, atJdUt)) / 45);
            const counts = FACTORS.flatMap((key) =>
                PERSONAL_POINTS.map((to) => natal[key].lonDeg - natal[to].lonDeg),
            ).map((gapDeg) => Math.abs(turnsAt(gapDeg, span.toJdUt) - turnsAt(gapDeg, span.fromJdUt)));
            expect(items).toHaveLength(counts.reduce((sum, count) => sum + count));
            expectInOrder(items);
            const missesDeg = items.map(({ jdUt: atJdUt, pattern: { points, angleDeg } }) => {
                const directed = directedPositions(natal, solarArcDeg(jdUt, atJdUt), factor)[points[1].key];
                return Math.abs(distanceDeg(directed.lonDeg - points[0].lonDeg) - angleDeg);
            });
            expect(Math.max(...missesDeg)).toBeLessThan(0.1 / 3600);
        }),
        { ...SEEDED, numRuns: 12 },
    );
});

test('the birth itself is no hit', () => {
    const targets = dialTargets(personalDial(NATAL), 'points');
    const span = spanOf('1990-06-15', '1990-06-16');
    expect(finish(directedHits(onRing(NATAL, 'natal', FACTORS), targets, span, BIRTH.jdUt, 1)).items).toEqual([]);
});

test.each([
    ['1800-01-01', '1801-01-01'],
    ['2025-01-01', '2026-01-01'],
    ['2200-01-01', '2201-01-01'],
])('transits to midpoints from %s are those of a scan by the hour', (from, to) => {
    const span = spanOf(from, to);
    const sky = skyOf('mercury', 'saturn', 'kronos');
    const targets = dialTargets(personalDial(NATAL), 'midpoints');
    const scanned = sky.flatMap(({ key, course }) => {
        const hourlyDeg = Array.from({ length: 365 * 24 + 1 }, (_, hour) => course.lonDegAt(span.fromJdUt + hour / 24));
        return targets.terms.flatMap(([a, b]) => {
            const pastDeg = hourlyDeg.map((lonDeg) => signedDeg(lonDeg - (a.lonDeg + b.lonDeg) / 2, 45));
            return pastDeg.flatMap((deg, hour) =>
                Math.abs(deg) < 1 && deg * pastDeg[hour + 1] < 0
                    ? `midpoint ${a.id} ${b.id} transit:${key} ${hour}`
                    : [],
            );
        });
    });
    const { items } = finish(transitHits(sky, targets, span));
    expect(items.map(({ jdUt, pattern }) => `${pattern.id} ${Math.floor((jdUt - span.fromJdUt) * 24)}`).sort()).toEqual(
        scanned.sort(),
    );
    expect(items.some(({ retrograde }) => retrograde)).toBe(true);
    expectInOrder(items);
});

test.each([
    ['sun/moon', 8],
    ['venus+mars', 4],
    ['venus-mars', 4],
    ['venus+mars-cupido', 4],
])('the Sun occupies %s %d times a year', (key, times) => {
    const formula = formulaFromKey(key);
    const targets = formulaTargets(personalDial(NATAL), formula, NATAL);
    const { items } = finish(transitHits(skyOf('sun'), targets, spanOf('2025-01-01', '2026-01-01')));
    const occupants = items.map(({ pattern }) => {
        const index = indexDial([pattern.points.at(-1)], { dial: 90, orbDeg: 1 / 3600 });
        return locateFormula(index, formula, onRing(NATAL)).occupants.points.length;
    });
    expect(occupants).toEqual(Array(times).fill(1));
});

test.each(['sun/ceres', 'sun/moon(transit)'])('%s is no natal target, and has no hits', (key) => {
    const targets = formulaTargets(personalDial(NATAL), formulaFromKey(key), NATAL);
    expect(finish(transitHits(skyOf('sun'), targets, spanOf('2025-01-01', '2026-01-01'))).items).toEqual([]);
});

test('an endless list stops, and says so', () => {
    const targets = dialTargets(personalDial(NATAL, 1.40625), 'midpoints');
    const { items, result } = finish(
        firstHits(transitHits(skyOf('moon'), targets, spanOf('2025-01-01', '2030-01-01'))),
    );
    expect([items.length, result]).toEqual([MOST_HITS, true]);
});

test('a birthday’s contacts hold the solar return once, and the others are within orb', () => {
    const day = { ...momentAt('2025-06-14T12:00'), ...spanOf('2025-06-14', '2025-06-16') };
    const { exact, near } = dayContacts({ natal: NATAL, birthJdUt: BIRTH.jdUt, orbDeg: 1 }, day, {});
    const returns = [...exact, ...near].filter(({ pattern }) => pattern.id === 'aspect natal:sun transit:sun');
    expect(returns).toMatchObject([{ pattern: { angleDeg: 0, orbDeg: 0 } }]);
    expect(near).toHaveLength(3);
    for (const { points, orbDeg } of near.map(({ pattern }) => pattern)) {
        expect(orbDeg).toBeCloseTo(signedDeg(points[1].lonDeg - points[0].lonDeg, 45), 9);
        expect(Math.abs(orbDeg)).toBeLessThan(1);
    }
});

test('a newborn’s directed points, still on their natal places, are no contacts', () => {
    const day = { ...momentAt('1990-06-20T12:00'), ...spanOf('1990-06-20', '1990-06-21') };
    const { near } = dayContacts({ natal: NATAL, birthJdUt: BIRTH.jdUt, orbDeg: 1 }, day, {});
    expect(near.map(({ pattern }) => pattern.points[1].ring)).toEqual(['transit', 'transit', 'transit']);
});
