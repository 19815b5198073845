/** The score by birth time. A tap picks the best time under the finger. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Column, Inline, Text } from '@/components/ui';
import { usePalette } from '@/contexts/palette';
import { bestCandidates, type Candidate } from '@/hamburg/rectification';
import { size, space, tint } from '@/theme';
import type { ShiftWindow } from './shift-window';

const HEIGHT = size.textArea;
const TICK_SHARES = [-1, 0, 1];

interface ScoreGraphProps {
    curve: readonly Candidate[];
    shown: ShiftWindow;
    /** The top of the graph. */
    fullScore: number;
    shiftSeconds: number;
    timeAt: (shiftSeconds: number) => string;
    onShift: (seconds: number) => void;
}

const xOf = (shiftSeconds: number, { centreSeconds, reachSeconds }: ShiftWindow, width: number): number =>
    (width * ((shiftSeconds - centreSeconds) / reachSeconds + 1)) / 2;

/** Each column takes its highest sample, so that no narrow peak falls between two. */
function areaPath(curve: readonly Candidate[], shown: ShiftWindow, fullScore: number, width: number): string {
    const tops = new Map<number, number>();
    for (const { shiftSeconds, score } of curve) {
        const x = size.boldLine * Math.round(xOf(shiftSeconds, shown, width) / size.boldLine);
        tops.set(x, Math.max(score, tops.get(x) ?? 0));
    }
    const line = [...tops].map(([x, score]) => `L${x} ${(HEIGHT * (1 - score / fullScore)).toFixed(1)}`);
    return `M0 ${HEIGHT}${line.join('')}V${HEIGHT}Z`;
}

export function ScoreGraph({ curve, shown, fullScore, shiftSeconds, timeAt, onShift }: ScoreGraphProps): ReactNode {
    const { t } = useTranslation();
    const { lavender, gold, edge } = usePalette();
    const [width, setWidth] = useState(0);
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(space.md)
        .onEnd(({ x }, tapped) => {
            const under = curve.filter((sample) => Math.abs(xOf(sample.shiftSeconds, shown, width) - x) <= space.md);
            const [best] = bestCandidates(under, 1);
            if (tapped && best) onShift(best.shiftSeconds);
        });
    return (
        <Column gap="xs">
            <Text variant="caption" tone="quiet">
                {t('rectification.fullScore', { number: fullScore })}
            </Text>
            <GestureDetector gesture={tap} touchAction="pan-y">
                <View
                    accessible
                    collapsable={false}
                    role="img"
                    aria-label={t('rectification.graph')}
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                >
                    <Svg width="100%" height={HEIGHT}>
                        <Path
                            d={`M0 0.5H${width}M${xOf(0, shown, width)} 0V${HEIGHT}`}
                            stroke={edge}
                            strokeDasharray={[size.line, space.xs]}
                        />
                        <Path
                            d={areaPath(curve, shown, fullScore, width)}
                            fill={tint(lavender)}
                            stroke={lavender}
                            strokeLinejoin="round"
                        />
                        <Path
                            d={`M${xOf(shiftSeconds, shown, width)} 0V${HEIGHT}`}
                            stroke={gold}
                            strokeWidth={size.line}
                        />
                    </Svg>
                </View>
            </GestureDetector>
            <Inline aria-hidden style={styles.ticks}>
                {TICK_SHARES.map((share) => (
                    <Text key={share} variant="caption" tone="quiet">
                        {timeAt(shown.centreSeconds + share * shown.reachSeconds).slice(0, 5)}
                    </Text>
                ))}
            </Inline>
        </Column>
    );
}

const styles = StyleSheet.create({
    ticks: { justifyContent: 'space-between' },
});
