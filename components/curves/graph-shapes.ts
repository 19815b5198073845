/** The SVG paths of a graph, from back to front. */
import { pathThrough } from '@/components/dial/geometry';
import { glyphShape, strokeShape, type PathShape } from '@/components/dial/dial-shapes';
import type { Graph, Spot } from '@/hamburg/curves';
import { graphSize, opacity, size, type Palette } from '@/theme';
import type { Tick } from './graph-axes';
import { spotOf, xyOf, type EndGlyph, type GraphLayout, type Plot } from './graph-layout';

/** More dots than this would hide the curves. Crossings can be tapped all the same. */
const MOST_DOTS = 250;

const pathOf = (plot: Plot, spots: Spot[]): string => pathThrough(...spots.map((spot) => xyOf(plot, spot)));

export function gridShape(plot: Plot, degrees: Tick[], dates: Tick[], palette: Palette): PathShape {
    const sharesOf = (ticks: Tick[]): number[] => [0, 1, ...ticks.map(({ share }) => share)];
    const across = sharesOf(degrees).map((share) => `M${plot.left} ${xyOf(plot, [0, share]).y}H${plot.right}`);
    const upright = sharesOf(dates).map((share) => `M${xyOf(plot, [share, 0]).x} ${plot.top}V${plot.bottom}`);
    return strokeShape([...across, ...upright].join(''), palette.raised, size.line);
}

/** A glyph beyond one edge of the plot, and the leader that ties it to its line. */
function endShapes({ key, lineY, y }: EndGlyph, edgeX: number, outwards: 1 | -1, color: string): PathShape[] {
    const leader = pathThrough({ x: edgeX, y: lineY }, { x: edgeX + outwards * graphSize.leader, y });
    const centre = { x: edgeX + outwards * (graphSize.leader + graphSize.glyphGap / 2), y };
    return [
        { ...strokeShape(leader, color, size.line), opacity: opacity.faint },
        glyphShape(key, centre, graphSize.glyph, color),
    ];
}

export function lineShapes(
    graph: Graph,
    { plot, levelGlyphs, curveGlyphs }: GraphLayout,
    palette: Palette,
): PathShape[] {
    const { series } = palette;
    const levels = levelGlyphs.flatMap((glyph) => [
        {
            ...strokeShape(`M${plot.left} ${glyph.lineY}H${plot.right}`, palette.edge, size.line),
            id: `level:${glyph.key}`,
        },
        ...endShapes(glyph, plot.left, -1, palette.reading),
    ]);
    const curves = curveGlyphs.flatMap((glyph) => {
        const place = graph.curves.findIndex(({ key }) => key === glyph.key);
        const color = series[place % series.length];
        const strokeDasharray = graphSize.dashes[Math.floor(place / series.length) % graphSize.dashes.length];
        const strokes = graph.curves[place].strokes.map((spots) => pathOf(plot, spots));
        return [
            { ...strokeShape(strokes.join(''), color, graphSize.curve), strokeDasharray, id: `curve:${glyph.key}` },
            ...endShapes(glyph, plot.right, 1, color),
        ];
    });
    const { crossings = [] } = graph;
    if (crossings.length === 0 || crossings.length > MOST_DOTS) return [...levels, ...curves];
    // The round ends of a very short stroke make a dot.
    const dots = crossings.map((crossing) => `${pathOf(plot, [spotOf(graph, crossing)])}h0.01`);
    return [...levels, ...curves, { ...strokeShape(dots.join(''), palette.text, graphSize.dot), id: 'crossings' }];
}
