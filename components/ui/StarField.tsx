import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/contexts/palette';
import { opacity, size } from '@/theme';

const SIDE = 1000;

const scatter = (seed: number): number => Math.round((Math.abs(Math.sin(seed * seed) * 43_758) % 1) * SIDE);
const stars = (first: number, count: number): string =>
    Array.from({ length: count }, (_, index) => `M${scatter(first + index)} ${scatter(first + index + 0.5)}h0.01`).join(
        '',
    );

const DIM_STARS = stars(1, 130);
const BRIGHT_STARS = stars(200, 30);

/** The light at the top of a page and, by night, a few faint stars. */
export function StarField(): ReactNode {
    const palette = usePalette();
    return (
        <View aria-hidden style={styles.field}>
            <LinearGradient colors={[palette.glow, palette.page]} style={styles.glow} />
            {palette.mode === 'night' && (
                <Svg
                    width="100%"
                    height="100%"
                    viewBox={`0 0 ${SIDE} ${SIDE}`}
                    preserveAspectRatio="xMidYMid slice"
                    style={styles.stars}
                >
                    <Path d={DIM_STARS} stroke={palette.edge} strokeWidth={size.line} strokeLinecap="round" />
                    <Path d={BRIGHT_STARS} stroke={palette.edge} strokeWidth={size.boldLine} strokeLinecap="round" />
                </Svg>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    glow: { height: size.glow },
    stars: { position: 'absolute', opacity: opacity.faint },
});
