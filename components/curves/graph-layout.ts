/** Where the parts of a graph fall, in points from its top left corner. Time runs right, and degrees run up. */
import { tidy, type Xy } from '@/components/dial/geometry';
import { spreadAngles } from '@/components/dial/spread';
import type { Graph, GraphCrossing, Spot } from '@/hamburg/curves';
import { dialPositionDeg } from '@/hamburg/dials';
import type { PointKey } from '@/hamburg/points';
import { shareOf } from '@/hamburg/scan';
import { graphSize, size } from '@/theme';

export interface Plot {
    left: number;
    right: number;
    top: number;
    bottom: number;
}

export interface EndGlyph {
    key: PointKey;
    /** Where its line ends. */
    lineY: number;
    y: number;
}

export interface GraphLayout {
    width: number;
    height: number;
    plot: Plot;
    /** On the left. */
    levelGlyphs: EndGlyph[];
    /** On the right. */
    curveGlyphs: EndGlyph[];
}

/** The plot's height is spread as a quarter of a circle, where no cluster can reach round to another. */
const SPREAD_DEG = 90;

export function xyOf({ left, right, top, bottom }: Plot, [time, degree]: Spot): Xy {
    return { x: tidy(left + time * (right - left)), y: tidy(bottom - degree * (bottom - top)) };
}

export function spotOf({ query }: Graph, { jdUt, dialDeg }: GraphCrossing): Spot {
    return [shareOf(query.span, jdUt), dialDeg / query.dial];
}

function spreadGlyphs(ends: { key: PointKey; spot: Spot }[], plot: Plot): EndGlyph[] {
    const { glyphGap } = graphSize;
    const sorted = ends.map(({ key, spot }) => ({ key, lineY: xyOf(plot, spot).y })).sort((a, b) => a.lineY - b.lineY);
    const degPerPoint = SPREAD_DEG / plot.bottom;
    const spreadDeg = spreadAngles(
        sorted.map(({ lineY }) => lineY * degPerPoint),
        sorted.map(() => glyphGap * degPerPoint),
    );
    return sorted.map((glyph, place) => {
        const highest = plot.top + place * glyphGap;
        const lowest = plot.bottom - (sorted.length - 1 - place) * glyphGap;
        return { ...glyph, y: Math.min(Math.max(spreadDeg[place] / degPerPoint, highest), lowest) };
    });
}

/** The graph grows taller when its glyphs need the room. */
export function layOutGraph({ query: { levels, dial }, curves }: Graph, width: number): GraphLayout {
    const glyphMargin = graphSize.leader + graphSize.glyphGap;
    const top = graphSize.glyphGap / 2;
    const usual = Math.min(Math.max(width, graphSize.shortest), graphSize.tallest);
    const plot = {
        left: graphSize.degreeLabels + (levels.length > 0 ? glyphMargin : 0),
        right: width - glyphMargin,
        top,
        bottom: top + Math.max(usual, Math.max(levels.length, curves.length) * graphSize.glyphGap),
    };
    return {
        width,
        height: plot.bottom + graphSize.dateLabels,
        plot,
        levelGlyphs: spreadGlyphs(
            levels.map(({ key, lonDeg }) => ({ key, spot: [0, dialPositionDeg(lonDeg, dial) / dial] })),
            plot,
        ),
        curveGlyphs: spreadGlyphs(
            curves.map(({ key, strokes }) => ({ key, spot: strokes[strokes.length - 1].slice(-1)[0] })),
            plot,
        ),
    };
}

/** The crossing nearest a tap, if a thumb would cover it. */
export function crossingNear(graph: Graph, plot: Plot, tap: Xy): GraphCrossing | undefined {
    let nearest: GraphCrossing | undefined;
    let reach = size.touch / 2;
    for (const crossing of graph.crossings ?? []) {
        const { x, y } = xyOf(plot, spotOf(graph, crossing));
        const distance = Math.hypot(x - tap.x, y - tap.y);
        if (distance < reach) [nearest, reach] = [crossing, distance];
    }
    return nearest;
}
