import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/contexts/palette';
import { dialSize, opacity } from '@/theme';
import type { DialModel } from './dial-model';
import { viewBoxOf } from './dial-shapes';
import { arcPath, pathThrough, spokePath } from './geometry';

interface PointerLayerProps {
    model: DialModel;
    /** Where it is drawn. */
    angleDeg: SharedValue<number>;
    orbDeg: number;
    crossArms?: boolean;
}

/** The pointer, drawn once at 0° and turned as a whole on the UI thread. */
export function PointerLayer({ model, angleDeg, orbDeg, crossArms }: PointerLayerProps): ReactNode {
    const { gold, goldSoft } = usePalette();
    const { side, dial, scaleRadius, fieldRadius } = model;
    const { arrow, pivot, line, bold, hairline } = dialSize;
    const turning = useAnimatedStyle(() => ({
        transform: [{ rotate: `${-angleDeg.get()}deg` }],
    }));
    const orbs = (crossArms ? [0, 90, 180, 270] : [0, 180]).map(
        (armDeg) => `${arcPath(scaleRadius, armDeg, (orbDeg * 360) / dial)}L0 0Z`,
    );
    const rim = side / 2 - line;
    const head = pathThrough(
        { x: 0, y: -fieldRadius },
        { x: arrow, y: 2.5 * arrow - fieldRadius },
        { x: -arrow, y: 2.5 * arrow - fieldRadius },
    );
    return (
        <Animated.View testID="pointer" style={[styles.layer, turning]}>
            <Svg width={side} height={side} viewBox={viewBoxOf(model)}>
                <Path d={orbs.join('')} fill={goldSoft} />
                <Path
                    d={spokePath(90, -fieldRadius, fieldRadius)}
                    stroke={gold}
                    strokeWidth={line}
                    strokeDasharray={crossArms ? undefined : [bold, pivot]}
                    opacity={opacity.pressed}
                />
                <Path
                    d={spokePath(0, -scaleRadius, scaleRadius)}
                    stroke={gold}
                    strokeWidth={hairline}
                    opacity={opacity.faint}
                />
                <Path
                    d={
                        spokePath(0, -fieldRadius, fieldRadius - arrow) +
                        spokePath(0, scaleRadius, rim) +
                        spokePath(180, scaleRadius, scaleRadius + dialSize.ticks[2])
                    }
                    stroke={gold}
                    strokeWidth={bold}
                />
                <Path
                    d={head + pathThrough({ x: 0, y: arrow - rim }, { x: arrow, y: -rim }, { x: -arrow, y: -rim })}
                    fill={gold}
                />
                <Circle r={pivot} fill={gold} />
                <Circle cy={fieldRadius} r={pivot} fill={gold} />
            </Svg>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    // Told so, a browser turns the layer without painting anything again.
    layer: { position: 'absolute', inset: 0, ...Platform.select({ web: { willChange: 'transform' } }) },
});
