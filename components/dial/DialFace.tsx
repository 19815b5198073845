import type { ReactNode } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { usePalette } from '@/contexts/palette';
import { typography } from '@/theme';
import type { DialModel } from './dial-model';
import { faceShapes, viewBoxOf } from './dial-shapes';

/** The still part of a dial. It knows nothing of the pointer or the selection, so neither redraws it. */
export function DialFace({ model }: { model: DialModel }): ReactNode {
    const { paths, labels } = faceShapes(model, usePalette());
    return (
        <Svg width={model.side} height={model.side} viewBox={viewBoxOf(model)}>
            {paths.map(({ id, ...path }, at) => (
                <Path key={id ?? at} testID={id} {...path} />
            ))}
            <G fontFamily={typography.tiny.fontFamily} fontSize={typography.tiny.fontSize} textAnchor="middle">
                {labels.map(({ text, ...label }, at) => (
                    <Text key={at} {...label}>
                        {text}
                    </Text>
                ))}
            </G>
        </Svg>
    );
}
