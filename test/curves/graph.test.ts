import fc from 'fast-check';
import { distanceDeg } from '@/astronomy/angles';
import { jdUtFromClock } from '@/astronomy/calendar';
import { dateTicks } from '@/components/curves/graph-axes';
import { crossingNear, layOutGraph, spotOf, xyOf } from '@/components/curves/graph-layout';
import { castPositions } from '@/hamburg/cast';
import { plotGraph } from '@/hamburg/curves';
import { DIALS } from '@/hamburg/dials';
import { isSmallBody, onRing, POINTS } from '@/hamburg/points';
import { finish } from '@/hamburg/task';
import { trackOf } from '@/hamburg/tracks';
import { TRANSLATORS } from '@/i18n';
import { graphSize } from '@/theme';

const PARIS = { lat: 48.85, lon: 2.35, utcOffsetMinutes: 0 };
const START = jdUtFromClock('2025-07-01T00:00:00');
const spanOf = (days, fromJdUt = START) => ({ fromJdUt, toJdUt: fromJdUt + days });
const plot = (query) =>
    finish(
        plotGraph({ levels: [], crossed: 'levels', dial: 90, span: spanOf(365), sky: { place: PARIS }, ...query }),
    ).items.at(-1);

test.each([
    ['moon', 1.40625, 5, PARIS],
    ['mercury', 22.5, 365, PARIS],
    ['saturn', 90, 36_500, PARIS],
    ['ascendant', 90, 2, { lat: 60, lon: 10 }],
    ['ascendant', 360, 3, { lat: 70, lon: 19 }],
    ['vernalPoint', 90, 100, PARIS],
])('every piece of the curve of %s on the %d° dial lies on its true path', (key, dial, days, place) => {
    const [{ strokes }] = plot({ points: [key], dial, span: spanOf(days), sky: { place } }).curves;
    const track = trackOf(key, place);
    const pieces = strokes.flatMap((spots) => spots.slice(1).map((spot, at) => [spots[at], spot]));
    const strays = pieces.map(
        ([from, to]) =>
            distanceDeg(track(START + (days * (from[0] + to[0])) / 2) - (dial * (from[1] + to[1])) / 2, dial) / dial,
    );
    expect(Math.max(...strays)).toBeLessThan(1 / 1000);
    expect(pieces.reduce((drawn, [from, to]) => drawn + to[0] - from[0], 0)).toBeCloseTo(1, 5);
});

test('the two nodes share one curve on the 90° dial, and never cross', () => {
    expect(plot({ points: ['node', 'southNode'], crossed: 'curves' }).crossings).toEqual([]);
});

test('a point that is too fast is left out, with the span that would show it', () => {
    const { curves, tooFast } = plot({ points: ['moon', 'pluto'], dial: 1.40625 });
    expect(curves.map(({ key }) => key)).toEqual(['pluto']);
    expect(
        plot({ points: ['moon'], dial: 1.40625, span: spanOf(Math.floor(tooFast[0].longestDays)) }).curves,
    ).toHaveLength(1);
});

test('the Sun and the Moon cross at the new moon, and a tap near it finds it', () => {
    const graph = plot({ points: ['sun', 'moon'], crossed: 'curves', dial: 360, span: spanOf(30) });
    const [crossing, ...others] = graph.crossings;
    expect(others).toEqual([]);
    expect(crossing.jdUt).toBeCloseTo(jdUtFromClock('2025-07-24T19:11:00'), 3);
    const { plot: area } = layOutGraph(graph, 350);
    const { x, y } = xyOf(area, spotOf(graph, crossing));
    expect(crossingNear(graph, area, { x: x + 10, y: y - 10 })).toBe(crossing);
    expect(crossingNear(graph, area, { x: x - 40, y })).toBeUndefined();
});

test('glyphs never overlap, and stay beside the plot', () => {
    const points = fc.subarray(POINTS.filter((key) => !isSmallBody(key)));
    const property = fc.property(
        points,
        fc.constantFrom(...DIALS),
        fc.integer({ min: 2378500, max: 2524500 }),
        (keys, dial, jdUt) => {
            const levels = onRing(castPositions({ ...PARIS, jdUt }), 'natal', keys);
            const graph = { ...plot({ points: keys, dial, span: spanOf(1, jdUt) }), query: { levels, dial } };
            const { plot: area, levelGlyphs, curveGlyphs } = layOutGraph(graph, 280);
            for (const glyphs of [levelGlyphs, curveGlyphs]) {
                expect(
                    glyphs.filter(
                        ({ y }, at) => y < area.top || y > area.bottom || y - glyphs[at - 1]?.y < graphSize.glyph,
                    ),
                ).toEqual([]);
            }
        },
    );
    fc.assert(property, { seed: 5, numRuns: 60 });
});

test.each([
    [1, ['1 Jul', '06:00', '12:00', '18:00', '2 Jul']],
    [30, ['1 Jul', '8 Jul', '15 Jul', '22 Jul', '29 Jul']],
    [364, ['Jul', 'Oct', '2026', 'Apr']],
    [36_500, ['2040', '2060', '2080', '2100', '2120']],
])('%d days are graduated with round dates', (days, texts) => {
    expect(dateTicks(TRANSLATORS.en.t, spanOf(days), PARIS, 5).map(({ text }) => text)).toEqual(texts);
});
