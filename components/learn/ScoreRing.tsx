import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui';
import { usePalette } from '@/contexts/palette';
import { size, space } from '@/theme';

const SHAPES = {
    large: { side: size.largeRing, stroke: space.sm, variant: 'title' },
    small: { side: size.ring, stroke: space.xs, variant: 'figure' },
} as const;

interface ScoreRingProps {
    label: string;
    score: number;
    total: number;
    large?: boolean;
}

export function ScoreRing({ label, score, total, large }: ScoreRingProps): ReactNode {
    const { chip, goldEdge } = usePalette();
    const { side, stroke, variant } = SHAPES[large ? 'large' : 'small'];
    const ring = { r: (side - stroke) / 2, strokeWidth: stroke, fill: 'none' };
    const length = 2 * Math.PI * ring.r;
    return (
        <View accessible role="img" aria-label={label} style={[styles.centre, { width: side, height: side }]}>
            <Svg
                width={side}
                height={side}
                viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}
                style={StyleSheet.absoluteFill}
            >
                <Circle {...ring} stroke={chip} />
                {score > 0 && (
                    <Circle
                        {...ring}
                        stroke={goldEdge}
                        strokeLinecap="round"
                        strokeDasharray={[(length * score) / total, length]}
                        transform="rotate(-90)"
                    />
                )}
            </Svg>
            <Text variant={variant} tone="gold" maxFontSizeMultiplier={1.2}>{`${score}/${total}`}</Text>
        </View>
    );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
