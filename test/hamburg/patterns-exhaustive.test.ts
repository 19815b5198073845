/** The sorted index against plain loops over every combination. */
import fc from 'fast-check';
import { distanceDeg, signedDeg, wrapDeg } from '@/astronomy/angles';
import { findAspects } from '@/hamburg/aspects';
import { findMidpoints, neighbourAxisDeg, readAxis } from '@/hamburg/axes';
import { expectedByChance } from '@/hamburg/chance';
import { indexDial } from '@/hamburg/dial-index';
import { DIALS, midpointDeg, orbScale } from '@/hamburg/dials';
import { findPictures, respell } from '@/hamburg/pictures';
import { FACTORS } from '@/hamburg/points';
import { findSymmetries, findTriples, groupByAxis } from '@/hamburg/symmetries';
import { ringOf, SEEDED } from './fixtures';

const FINDERS = {
    aspect: findAspects,
    midpoint: findMidpoints,
    picture: findPictures,
    symmetry: findSymmetries,
    triple: findTriples,
};

const anyLon = fc.noBias(fc.nat(359_999_999)).map((micro) => micro / 1e6);
// Half degrees put matches exactly on the orb, on one another and on 0°.
const lon = fc.oneof(
    anyLon,
    fc.nat(719).map((half) => half / 2),
);
const ring = (name) =>
    fc.dictionary(fc.constantFrom(...FACTORS), lon, { maxKeys: 8, size: 'max' }).map((lons) => ringOf(lons, name));
const dials = fc
    .tuple(ring('natal'), ring('transit'), fc.constantFrom(...DIALS), fc.constantFrom(0.1, 1, 2.5, 5))
    .chain(([natal, transit, dial, orb]) =>
        fc
            .record({ crossArms: fc.boolean(), acrossRings: fc.boolean() })
            .map((switches) => indexDial([...transit, ...natal], { dial, orbDeg: orb * orbScale(dial), ...switches })),
    );

const sets = (items, size) =>
    size === 0 ? [[]] : items.flatMap((item, i) => sets(items.slice(i + 1), size - 1).map((rest) => [item, ...rest]));
const mid = (a, b) => midpointDeg(a.lonDeg, b.lonDeg);
const idOf = (kind, points) => [kind, ...points.map(({ id }) => id)].join(' ');
const idsOf = (patterns) => patterns.map(({ id }) => id).sort();

function exhaustive({ points, dial, orbDeg, crossArms }) {
    const near = (deg, modulus) => distanceDeg(deg, modulus) <= orbDeg + 1e-11;
    const steps = { 360: [30, 45], 90: [22.5] }[dial] ?? [dial];
    const splits = sets(points, 4).flatMap(([a, b, c, d]) => [
        [a, b, c, d],
        [a, c, b, d],
        [a, d, b, c],
    ]);
    return {
        aspect: sets(points, 2).filter(([a, b]) => steps.some((step) => near(a.lonDeg - b.lonDeg, step))),
        midpoint: sets(points, 2)
            .flatMap((pair) => points.filter((c) => !pair.includes(c)).map((c) => [...pair, c]))
            .filter(([a, b, c]) => near(mid(a, b) - c.lonDeg, dial / (crossArms ? 4 : 2))),
        picture: splits.filter(([a, b, c, d]) => near(a.lonDeg + b.lonDeg - c.lonDeg - d.lonDeg, dial)),
        symmetry: splits.filter(([a, b, c, d]) => near(mid(a, b) - mid(c, d), dial / 2)),
        triple: sets(points, 3).filter(([a, b, c]) =>
            sets([mid(a, b), mid(a, c), mid(b, c)], 2).every(([x, y]) => near(x - y, dial / 2)),
        ),
    };
}

test.each(Object.keys(FINDERS))('every %s is found once, in the whole list and in each point’s', (kind) => {
    const property = fc.property(dials, (index) => {
        const expected = exhaustive(index)[kind].filter(
            (points) => !index.acrossRings || new Set(points.map((point) => point.ring)).size > 1,
        );
        expect(idsOf(FINDERS[kind](index))).toEqual(expected.map((points) => idOf(kind, points)).sort());
        for (const point of index.points) {
            const own = expected.filter((set) => (kind === 'midpoint' ? set[2] === point : set.includes(point)));
            expect(idsOf(FINDERS[kind](index, point))).toEqual(own.map((points) => idOf(kind, points)).sort());
        }
    });
    fc.assert(property, SEEDED);
});

test('the readout holds all that is on the axis, and nothing else', () => {
    const property = fc.property(dials, lon, (index, axisDeg) => {
        const near = (deg) => distanceDeg(deg - axisDeg, index.dial / (index.crossArms ? 4 : 2)) <= index.orbDeg;
        const { points, midpoints } = readAxis(index, axisDeg);
        const expected = [
            ...index.points.filter((point) => near(point.lonDeg)).map((point) => idOf('point', [point])),
            ...sets(index.points, 2).flatMap((pair) => (near(mid(...pair)) ? idOf('pair', pair) : [])),
        ];
        expect(idsOf([...points, ...midpoints])).toEqual(expected.sort());
    });
    fc.assert(property, SEEDED);
});

test('previous and next skip no axis', () => {
    const property = fc.property(dials, lon, fc.constantFrom(1, -1), (index, pointerDeg, direction) => {
        fc.pre(index.points.length > 0);
        const turnsDeg = index.points
            .flatMap((a) => index.points.map((b) => wrapDeg(direction * (mid(a, b) - pointerDeg), index.armDeg)))
            .map((turnDeg) => (turnDeg < 0.5 / 3600 ? turnDeg + index.armDeg : turnDeg));
        const expectedDeg = pointerDeg + direction * Math.min(...turnsDeg);
        expect(distanceDeg(neighbourAxisDeg(index, pointerDeg, direction) - expectedDeg)).toBeLessThan(1e-9);
    });
    fc.assert(property, SEEDED);
});

test('a picture solved for any of its points keeps its id and states its own orb', () => {
    const property = fc.property(dials, (index) => {
        for (const picture of findPictures(index).slice(0, 5)) {
            for (const point of picture.points) {
                const { id, points, orbDeg } = respell(picture, point);
                const [a, b, c, d] = points.map(({ lonDeg }) => lonDeg);
                expect([id, points[3]]).toEqual([picture.id, point]);
                expect(orbDeg).toBeCloseTo(signedDeg(a + b - c - d, index.dial), 9);
            }
        }
    });
    fc.assert(property, SEEDED);
});

test('the axes show every symmetric pair, each within orb of its anchor', () => {
    const property = fc.property(dials, (index) => {
        const symmetries = findSymmetries(index);
        const axes = groupByAxis(index, symmetries);
        const pairs = symmetries.flatMap(({ points }) => [points.slice(0, 2), points.slice(2)]);
        expect(new Set(axes.flatMap((axis) => idsOf(axis.pairs)))).toEqual(
            new Set(pairs.map((pair) => idOf('pair', pair))),
        );
        for (const axis of axes) {
            const gapsDeg = axis.pairs.map(({ points }) => distanceDeg(mid(...points) - axis.axisDeg, index.dial / 2));
            expect(gapsDeg.length).toBeGreaterThan(1);
            expect(Math.max(...gapsDeg)).toBeLessThanOrEqual(index.orbDeg + 1e-9);
        }
        expect(new Set(idsOf(axes)).size).toBe(axes.length);
    });
    fc.assert(property, SEEDED);
});

describe.each([
    { dial: 360, orbDeg: 5, crossArms: true },
    { dial: 90, orbDeg: 4, acrossRings: true },
    { dial: 5.625, orbDeg: 0.25 },
])('chance on %j', (reading) => {
    const scattered = fc.sample(fc.array(anyLon, { minLength: 12, maxLength: 12 }), { ...SEEDED, numRuns: 1500 });
    const named = (lons) => Object.fromEntries(lons.map((lonDeg, i) => [FACTORS[i], lonDeg]));
    const indexes = scattered.map((lons) =>
        indexDial([...ringOf(named(lons.slice(0, 8))), ...ringOf(named(lons.slice(8)), 'transit')], reading),
    );
    const expectMean = (count, expected) => {
        const counts = indexes.map(count);
        const mean = counts.reduce((sum, value) => sum + value) / counts.length;
        const standardError = Math.hypot(...counts.map((value) => value - mean)) / counts.length;
        expect(Math.abs(mean - expected)).toBeLessThan(4 * standardError);
    };

    test.each(Object.keys(FINDERS))('is the mean count of each %s over random dials', (kind) => {
        const [first] = indexes;
        expectMean((index) => FINDERS[kind](index).length, expectedByChance(first, kind));
        expectMean(
            (index) => FINDERS[kind](index, index.points[0]).length,
            expectedByChance(first, kind, first.points[0]),
        );
    });

    test('is the mean size of a readout', () => {
        expectMean((index) => readAxis(index, 7).points.length, expectedByChance(indexes[0], 'point'));
        expectMean((index) => readAxis(index, 7).midpoints.length, expectedByChance(indexes[0], 'pair'));
    });
});
