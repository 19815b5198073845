import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Text } from 'react-native-svg';
import { usePalette } from '@/contexts/palette';
import type { Graph } from '@/hamburg/curves';
import type { Place } from '@/records/place';
import { graphSize, space, typography } from '@/theme';
import { dateTicks, degreeTicks } from './graph-axes';
import { xyOf, type GraphLayout } from './graph-layout';
import { gridShape, lineShapes } from './graph-shapes';

export interface GraphProps {
    graph: Graph;
    layout: GraphLayout;
    /** Dates are read on its clocks. */
    place: Place;
}

/** The still part of a graph. It knows nothing of the selection, which therefore never redraws it. */
export function GraphDrawing({ graph, layout, place }: GraphProps): ReactNode {
    const { t } = useTranslation();
    const palette = usePalette();
    const { width, height, plot } = layout;
    const degrees = degreeTicks(graph.query.dial);
    const dates = dateTicks(t, graph.query.span, place, (plot.right - plot.left) / graphSize.dateLabel);
    const shapes = [gridShape(plot, degrees, dates, palette), ...lineShapes(graph, layout, palette)];
    return (
        <Svg width={width} height={height}>
            <G strokeLinecap="round" strokeLinejoin="round">
                {shapes.map(({ id, ...path }, at) => (
                    <Path key={id ?? at} testID={id} {...path} />
                ))}
            </G>
            <G fontFamily={typography.tiny.fontFamily} fontSize={typography.tiny.fontSize} fill={palette.quiet}>
                {degrees.map(({ share, text }) => (
                    <Text
                        key={text}
                        x={graphSize.degreeLabels - space.xs}
                        y={xyOf(plot, [0, share]).y + space.xs}
                        textAnchor="end"
                    >
                        {text}
                    </Text>
                ))}
                {dates.map(({ share, text }) => (
                    <Text key={share} x={xyOf(plot, [share, 0]).x} y={height - space.xs} textAnchor="middle">
                        {text}
                    </Text>
                ))}
            </G>
        </Svg>
    );
}
