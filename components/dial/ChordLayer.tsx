import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/contexts/palette';
import { pairsOnAxis } from '@/hamburg/axes';
import type { DialIndex } from '@/hamburg/dial-index';
import { listed, type Pattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { dialSize, opacity } from '@/theme';
import { angleOn, type DialModel } from './dial-model';
import { strokeShape, viewBoxOf } from './dial-shapes';
import { pathThrough, xyAt } from './geometry';
import { usePointerDeg, type Pointer } from './pointer';

/** More would shade the dial solid. */
const MOST_CHORDS = 24;

/** Which of a pattern's points are joined: A with B, and C with D; in a triple, each with each. */
function pairsOf({ kind, points }: Pattern): DialPoint[][] {
    return kind === 'triple'
        ? [[...points, points[0]]]
        : [points.slice(0, 2), points.slice(2, 4)].filter((pair) => pair.length === 2);
}

interface ChordLayerProps {
    model: DialModel;
    index: DialIndex;
    pointer: Pointer;
    selected?: Pattern;
}

/** Joins the pairs that lie symmetric about the pointer, at their true angles, and draws the selection in gold. */
export function ChordLayer({ model, index, pointer, selected }: ChordLayerProps): ReactNode {
    const { gold, lavender } = usePalette();
    const symmetric = listed(index, pairsOnAxis(index, usePointerDeg(pointer, 'chords'))).slice(0, MOST_CHORDS);
    const chords = (pairs: DialPoint[][]): string =>
        pairs
            .map((pair) => pathThrough(...pair.map(({ lonDeg }) => xyAt(model.hubRadius, angleOn(model, lonDeg)))))
            .join('');
    const ringed = model.glyphs.filter(({ point }) => selected?.points.some(({ id }) => id === point.id));
    // A ring may have moved since the selection was made.
    const asDrawn = (point: DialPoint): DialPoint =>
        ringed.find((glyph) => glyph.point.id === point.id)?.point ?? point;
    return (
        <Svg width={model.side} height={model.side} viewBox={viewBoxOf(model)} style={StyleSheet.absoluteFill}>
            <Path
                {...strokeShape(chords(symmetric.map(({ points }) => points)), lavender, dialSize.line)}
                opacity={opacity.faint}
            />
            {selected && (
                <Path
                    {...strokeShape(
                        chords(pairsOf({ ...selected, points: selected.points.map(asDrawn) })),
                        gold,
                        dialSize.bold,
                    )}
                />
            )}
            {ringed.flatMap(({ point, x, y, trueDeg }) => {
                const end = xyAt(model.hubRadius, trueDeg);
                return [
                    <Circle
                        key={point.id}
                        cx={x}
                        cy={y}
                        r={model.glyphSize / 2 + dialSize.bold}
                        fill="none"
                        stroke={gold}
                        strokeWidth={dialSize.line}
                    />,
                    <Circle
                        key={`${point.id} end`}
                        cx={end.x}
                        cy={end.y}
                        r={dialSize.pivot - dialSize.line}
                        fill={gold}
                    />,
                ];
            })}
        </Svg>
    );
}
