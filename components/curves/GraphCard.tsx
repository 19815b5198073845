/** A graph, and beside a tapped crossing its date. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { Card, Text } from '@/components/ui';
import { themedStyles, usePalette } from '@/contexts/palette';
import type { Graph, GraphCrossing } from '@/hamburg/curves';
import { DIAL_NAMES, pointName } from '@/i18n/format';
import type { Place } from '@/records/place';
import { graphSize, radius, size, space } from '@/theme';
import { CrossingItem } from './CrossingItem';
import { crossingNear, layOutGraph, spotOf, xyOf } from './graph-layout';
import { GraphDrawing, type GraphProps } from './GraphDrawing';

export function GraphCard({ graph, place }: { graph: Graph; place: Place }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [width, setWidth] = useState(Math.min(useWindowDimensions().width, size.column) - 2 * space.lg - space.sm);
    const [tapped, setTapped] = useState<GraphCrossing>();
    const layout = layOutGraph(graph, width);
    const selected = graph.crossings?.find((crossing) => crossing === tapped);
    const points = graph.curves.map(({ key }) => pointName(t, key)).join(', ');

    const tap = Gesture.Tap()
        .withTestId('graph-tap')
        .runOnJS(true)
        .onEnd((touch, landed) => {
            if (landed) setTapped(crossingNear(graph, layout.plot, touch));
        });
    return (
        <Card style={styles.card}>
            {/* A screen that another one hides has no width. */}
            <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
                <GestureDetector gesture={tap} touchAction="pan-y">
                    <View
                        accessible
                        collapsable={false}
                        role="img"
                        aria-label={t('curves.drawing', { dial: DIAL_NAMES[graph.query.dial], points })}
                    >
                        <View aria-hidden style={styles.untouchable}>
                            <GraphDrawing graph={graph} layout={layout} place={place} />
                        </View>
                    </View>
                </GestureDetector>
                {selected && <Callout graph={graph} layout={layout} place={place} crossing={selected} />}
            </View>
            {graph.crossings?.length !== 0 && (
                <Text variant="caption" tone="quiet" centred>
                    {t('curves.tapHint')}
                </Text>
            )}
        </Card>
    );
}

/** Rings a crossing. Its row stands clear of the finger, on the side that has more room. */
function Callout({
    graph,
    layout: { width, height, plot },
    place,
    crossing,
}: GraphProps & { crossing: GraphCrossing }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { gold } = usePalette();
    const { x, y } = xyOf(plot, spotOf(graph, crossing));
    const beside = y < height / 2 ? { top: y + size.touch } : { bottom: height - y + size.touch };
    return (
        <>
            <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
                <Svg width={width} height={height}>
                    <G fill="none" stroke={gold}>
                        <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} />
                        <Circle cx={x} cy={y} r={graphSize.ring} strokeWidth={size.boldLine} />
                    </G>
                </Svg>
            </View>
            <View role="status" aria-label={t('curves.selected')} style={[styles.callout, beside]}>
                <CrossingItem crossing={crossing} dial={graph.query.dial} place={place} alone />
            </View>
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    card: { paddingLeft: 0, paddingRight: space.sm, paddingVertical: space.md, gap: space.sm, overflow: 'hidden' },
    untouchable: { pointerEvents: 'none' },
    callout: {
        position: 'absolute',
        left: space.lg,
        right: space.sm,
        borderRadius: radius.row + size.line,
        borderWidth: size.line,
        borderColor: palette.gold,
    },
}));
