import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/contexts/palette';
import { EMBLEM, size } from '@/theme';

export function Emblem({ small }: { small?: boolean }): ReactNode {
    const palette = usePalette();
    const side = small ? size.largeGlyph : size.emblem;
    return (
        <Svg aria-hidden width={side} height={side} viewBox={EMBLEM.viewBox}>
            <Circle
                r={EMBLEM.ringRadius}
                fill={small ? 'none' : palette.card}
                stroke={small ? palette.gold : palette.edge}
                strokeWidth={100 / side}
            />
            {!small && <Path d={EMBLEM.ticks} stroke={palette.edge} strokeWidth={100 / side} />}
            <Path
                d={EMBLEM.star}
                fill={palette.goldFill[0]}
                stroke={palette.goldEdge}
                strokeWidth={100 / side}
                strokeLinejoin="round"
            />
        </Svg>
    );
}
