import fc from 'fast-check';
import { distanceDeg, wrapDeg } from '@/astronomy/angles';
import { glyphNear, layOutDial } from '@/components/dial/dial-model';
import { spreadAngles } from '@/components/dial/spread';
import { DIALS } from '@/hamburg/dials';
import { onRing, POINTS } from '@/hamburg/points';

const ringOf = (lonsDeg, id = 'natal') => ({
    id,
    points: onRing(Object.fromEntries(lonsDeg.map((lonDeg, at) => [POINTS[at], { lonDeg }])), id),
});

const anywhere = fc.integer({ min: 0, max: 3_599_999 }).map((n) => n / 10_000);
const nearZero = fc.integer({ min: -30, max: 30 }).map((n) => wrapDeg(n / 100));
const ring = fc.oneof(
    ...[anywhere, nearZero, fc.oneof(anywhere, nearZero)].map((lon) => fc.array(lon, { maxLength: 43, size: 'max' })),
);
const models = fc
    .record({
        side: fc.integer({ min: 240, max: 560 }),
        dial: fc.constantFrom(...DIALS),
        lons: fc.array(ring, { minLength: 1, maxLength: 3 }),
    })
    .map(({ lons, ...plan }) =>
        layOutDial({ ...plan, rings: lons.map((lonsDeg, at) => ringOf(lonsDeg, `ring${at}`)) }),
    );
const check = (assertion) => fc.assert(fc.property(models, assertion), { seed: 8, numRuns: 400 });

test('no two glyphs overlap, and all stay between the scale and the middle', () => {
    check(({ glyphs, glyphSize, scaleRadius, fieldRadius }) => {
        const gaps = glyphs.flatMap((a, at) => glyphs.slice(at + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)));
        // Coordinates are rounded to a hundredth of a point.
        expect(Math.min(...gaps)).toBeGreaterThan(glyphSize - 0.015);
        expect(
            glyphs.filter(({ radius }) => radius + glyphSize / 2 > scaleRadius || radius - glyphSize / 2 < fieldRadius),
        ).toEqual([]);
    });
});

test('glyphs keep their true order, going once round', () => {
    check(({ glyphs, rings }) => {
        for (const { id } of rings.filter(({ points }) => points.length > 1)) {
            const own = glyphs.filter(({ point }) => point.ring === id).sort((a, b) => a.trueDeg - b.trueDeg);
            const stepsDeg = own.map(({ shownDeg }, at) => wrapDeg(own[(at + 1) % own.length].shownDeg - shownDeg));
            expect(stepsDeg.reduce((sum, step) => sum + step)).toBeCloseTo(360, 6);
        }
    });
});

test('a cluster spreads about its centre across 0°, and a lone glyph stays put', () => {
    expect(spreadAngles([1, 180, 359], [10, 10, 10]).map((deg) => wrapDeg(deg))).toEqual([5, 180, 355]);
});

test('100° is drawn 40° anticlockwise from the top of the 90° dial', () => {
    const [glyph] = layOutDial({ side: 374, dial: 90, rings: [ringOf([100])] }).glyphs;
    expect(glyph.trueDeg).toBeCloseTo(40, 9);
    expect(distanceDeg((Math.atan2(-glyph.x, -glyph.y) * 180) / Math.PI - 40)).toBeLessThan(0.01);
});

test.each([
    [304, 20],
    [374, 22],
])('at %i points wide, 23 glyphs take one lane and 43 take two, at size %i', (side, fullSize) => {
    const lanes = [23, 43].map((count) => {
        const { glyphs, glyphSize } = layOutDial({ side, dial: 90, rings: [ringOf(Array(count).fill(7))] });
        return [new Set(glyphs.map(({ radius }) => radius)).size, glyphSize];
    });
    expect(lanes).toEqual([
        [1, fullSize],
        [2, fullSize],
    ]);
});

test('a turned dial has its first cusp on the left', () => {
    const cuspsDeg = Array.from({ length: 12 }, (_, at) => wrapDeg(200 + 30 * at));
    const [glyph] = layOutDial({ side: 374, dial: 360, rings: [ringOf([200])], cuspsDeg, turned: true }).glyphs;
    expect(glyph.trueDeg).toBe(90);
    expect(glyph.x).toBeLessThan(0);
});

test('a tap finds the nearest glyph, and none in the middle', () => {
    const model = layOutDial({ side: 374, dial: 90, rings: [ringOf([10, 10.1])] });
    expect(glyphNear(model, { x: model.glyphs[1].x + 3, y: model.glyphs[1].y })).toBe(model.glyphs[1]);
    expect(glyphNear(model, { x: 0, y: 0 })).toBeUndefined();
});
