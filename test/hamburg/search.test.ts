import fc from 'fast-check';
import { distanceDeg } from '@/astronomy/angles';
import { jdUtFromClock } from '@/astronomy/calendar';
import { trueObliquityDeg } from '@/astronomy/earth-orientation';
import { SmallBodyOrbit } from '@/astronomy/small-body-orbit';
import { jdTtFromUt } from '@/astronomy/time';
import { axisOfConditionDeg, changesWithTime } from '@/hamburg/condition';
import { DIALS } from '@/hamburg/dials';
import { isSmallBody, POINTS } from '@/hamburg/points';
import { searchPasses } from '@/hamburg/search';
import { finish } from '@/hamburg/task';
import { positionAt, trackOf } from '@/hamburg/tracks';
import { unbiasedBetween } from '@/test/astronomy/arbitraries';

const SECOND = 1 / 86_400;
const MINUTE = 60 * SECOND;
/** A Julian day is rounded to 40 µs, in which the sky turns by 2e-7°. */
const ROUNDING_DEG = 2e-7;
const PARIS = { place: { lat: 48.85, lon: 2.35 } };
const spanOf = (date, days) => ({
    fromJdUt: jdUtFromClock(`${date}T00:00:00`),
    toJdUt: jdUtFromClock(`${date}T00:00:00`) + days,
});
const moving = (...keys) => keys.map((key) => ({ key }));

/** How far the condition is from exact, straight from the tracks. */
function plainOffset({ terms, targetDeg = 0, dial }, { place, options }) {
    const tracks = terms.map(({ key, heldDeg }) =>
        heldDeg === undefined ? trackOf(key, place, options) : () => heldDeg,
    );
    return (jdUt) =>
        distanceDeg(
            tracks.reduce((sum, at, term) => sum + (term < 2 ? 1 : -1) * at(jdUt), -targetDeg),
            dial,
        );
}

/** Every minute in orb lies in a pass, every minute of a pass is in orb and no nearer than its closest moment. */
function expectAgreement(condition, sky, span) {
    const offDegAt = plainOffset(condition, sky);
    const { items, result } = finish(searchPasses(condition, sky, span));
    const faults = [];
    let next = 0;
    for (let jdUt = span.fromJdUt; jdUt <= (result.resumeJdUt ?? span.toJdUt); jdUt += MINUTE) {
        while (items[next]?.exitJdUt < jdUt) next++;
        const inPass = items[next]?.entryJdUt <= jdUt;
        const offDeg = offDegAt(jdUt);
        const onEdge = Math.abs(offDeg - condition.orbDeg) < ROUNDING_DEG;
        if (!onEdge && inPass !== offDeg <= condition.orbDeg) faults.push({ jdUt, inPass, offDeg });
        if (inPass && offDeg < items[next].closestDeg - 1e-4) faults.push({ jdUt, offDeg, nearerThan: items[next] });
    }
    items.forEach((pass, index) => {
        const inOrder = pass.entryJdUt <= pass.closestJdUt && pass.closestJdUt <= pass.exitJdUt;
        const apart = index === 0 || offDegAt((items[index - 1].exitJdUt + pass.entryJdUt) / 2) > condition.orbDeg;
        const tooBriefToTell = pass.exitJdUt - pass.entryJdUt < SECOND / 500;
        const asClose =
            tooBriefToTell || Math.abs(offDegAt(pass.closestJdUt) - pass.closestDeg) < condition.orbDeg / 10;
        if (!inOrder || !apart || !asClose) faults.push({ pass, inOrder, apart, asClose });
    });
    expect(faults.slice(0, 3)).toEqual([]);
    return items;
}

const anyKey = fc.constantFrom(...POINTS.filter((key) => !isSmallBody(key)));

test.each([
    ['at any latitude', unbiasedBetween(-90, 90), anyKey],
    ['in the tropics, where the Vertex jumps', unbiasedBetween(-23.5, 23.5), fc.constant('vertex')],
    ['in the Arctic, where the Ascendant jumps', unbiasedBetween(66, 90), fc.constant('ascendant')],
    ['in the Antarctic', unbiasedBetween(-90, -66), fc.constant('ascendant')],
    [
        'on the special parallels',
        fc.constantFrom(0, 23.44, -23.44, 66.56, -66.56, 90, -90),
        fc.constantFrom('ascendant', 'vertex'),
    ],
])('agrees with a scan of every minute %s', (_, latitude, firstKey) => {
    const place = fc.record({ lat: latitude, lon: unbiasedBetween(-180, 180) });
    const term = fc.record({
        key: fc.noBias(anyKey),
        heldDeg: fc.oneof(fc.constant(undefined), fc.constant(undefined), unbiasedBetween(0, 360)),
    });
    const search = fc.record({
        key: fc.noBias(firstKey),
        others: fc.oneof(fc.constant([]), fc.tuple(term, term, term)),
        targetDeg: unbiasedBetween(0, 360),
        dial: fc.constantFrom(360, ...DIALS),
        orbShare: unbiasedBetween(-3, -0.31).map((power) => 10 ** power),
        place,
        options: fc.record({
            trueNode: fc.boolean(),
            brummund: fc.boolean(),
            localPlace: place,
            asOfJdUt: fc.constant(2461000),
        }),
        fromJdUt: unbiasedBetween(2378500, 2524500),
    });
    let passes = 0;
    const property = fc.property(search, ({ key, others, targetDeg, dial, orbShare, fromJdUt, ...sky }) => {
        const condition = { terms: [{ key }, ...others], targetDeg, dial, orbDeg: orbShare * dial };
        passes += expectAgreement(condition, sky, { fromJdUt, toJdUt: fromJdUt + 3 }).length;
    });
    fc.assert(property, { seed: 5, numRuns: 150 });
    expect(passes).toBeGreaterThan(1000);
});

test('agrees with it right on the polar circle of the day', () => {
    const span = spanOf('2025-03-01', 10);
    const place = { lat: 90 - trueObliquityDeg(span.fromJdUt + 5), lon: 25 };
    const condition = { terms: moving('ascendant'), targetDeg: 200, dial: 360, orbDeg: 80 };
    expect(expectAgreement(condition, { place }, span).length).toBeGreaterThan(9);
});

test('finds passes far shorter than a minute', () => {
    const condition = { terms: moving('midheaven'), targetDeg: 70, dial: 360, orbDeg: 1 / 3600 };
    const passes = expectAgreement(condition, PARIS, spanOf('2025-01-01', 30));
    expect(passes).toHaveLength(30);
    expect(Math.max(...passes.map(({ entryJdUt, exitJdUt }) => exitJdUt - entryJdUt))).toBeLessThan(SECOND);
});

test('a pass that turns back before it is exact is closest at its station', () => {
    const condition = { terms: moving('mercury'), targetDeg: 10, dial: 360, orbDeg: 1 };
    const [pass, ...others] = expectAgreement(condition, PARIS, spanOf('2025-03-01', 30));
    expect(others).toEqual([]);
    expect(pass.timesExact).toBe(0);
    expect(positionAt('mercury', pass.closestJdUt, PARIS.place).speedDegPerDay).toBeCloseTo(0, 5);
});

test('a retrograde loop within the orb is one hit, exact three times', () => {
    const condition = { terms: moving('mercury'), targetDeg: 3, dial: 360, orbDeg: 8 };
    expect(finish(searchPasses(condition, PARIS, spanOf('2025-01-01', 200))).items).toMatchObject([{ timesExact: 3 }]);
});

test('stops at 200, and goes on without losing or repeating a pass', () => {
    const condition = { terms: moving('midheaven'), targetDeg: 10, dial: 90, orbDeg: 1 };
    const span = spanOf('2025-01-01', 120);
    const rounds = [];
    for (let { fromJdUt } = span; fromJdUt !== undefined; fromJdUt = rounds.at(-1).result.resumeJdUt) {
        rounds.push(finish(searchPasses(condition, PARIS, { ...span, fromJdUt })));
    }
    expect(rounds.map(({ items }) => items.length)).toEqual([200, 200, 81]);
    const midheavenAt = trackOf('midheaven', PARIS.place);
    const quarters = rounds.flatMap(({ items }) => items.map((pass) => Math.floor(midheavenAt(pass.closestJdUt) / 90)));
    expect(quarters).toEqual(quarters.map((_, index) => (quarters[0] + index) % 4));
});

test('follows a small body along the track that is handed in', () => {
    const orbit = new SmallBodyOrbit({ epoch: 2461000.5, e: 0.08, a: 2.77, i: 10.6, om: 80, w: 73, ma: 231 });
    const ceres = (jdUt) => orbit.longitudeDeg(jdTtFromUt(jdUt));
    const condition = { terms: moving('ceres'), targetDeg: 5, dial: 22.5, orbDeg: 0.01 };
    const { items } = finish(searchPasses(condition, { ...PARIS, smallBodies: { ceres } }, spanOf('2025-01-01', 700)));
    expect(items.length).toBeGreaterThan(5);
    for (const { closestJdUt } of items) expect(distanceDeg(ceres(closestJdUt) - 5, 22.5)).toBeLessThan(1e-6);
});

test.each([
    [moving('sun', 'moon', 'moon', 'sun'), false],
    [moving('node', 'ascendant', 'southNode', 'localAscendant'), false],
    [moving('advancedMeridian', 'ascendant', 'advancedAscendant', 'midheaven'), false],
    [moving('vernalPoint'), false],
    [[{ key: 'sun', heldDeg: 84 }], false],
    [moving('advancedMeridian', 'sun', 'midheaven', 'sun'), true],
    [[...moving('sun', 'moon', 'moon'), { key: 'sun', heldDeg: 84 }], true],
])('tells whether anything moves in %j', (terms, changes) => {
    const sky = { ...PARIS, options: { asOfJdUt: 2461000 } };
    const condition = { terms, dial: 90, orbDeg: 1 };
    expect(changesWithTime(condition, sky)).toBe(changes);
    expect([...searchPasses(condition, sky, spanOf('2025-01-01', 1826))].length).toBeLessThan(200);
});

test('at a hit, the axis of a picture carries both of its midpoints', () => {
    const terms = [{ key: 'sun', heldDeg: 84 }, ...moving('moon', 'venus', 'mars')];
    const condition = { terms, dial: 90, orbDeg: 1 };
    const { closestJdUt } = finish(searchPasses(condition, PARIS, spanOf('2025-07-01', 30))).items[1];
    const [venusDeg, marsDeg] = ['venus', 'mars'].map((key) => trackOf(key, PARIS.place)(closestJdUt));
    const axisDeg = axisOfConditionDeg(condition, PARIS, closestJdUt);
    expect(distanceDeg((venusDeg + marsDeg) / 2 - axisDeg, 45)).toBeLessThan(1e-3);
});
