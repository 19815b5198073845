import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/contexts/palette';
import { GLYPH_UNITS, glyphColor, glyphPaint, size as sizes, type GlyphName } from '@/theme';

const VIEW_BOX = `${-GLYPH_UNITS / 2} ${-GLYPH_UNITS / 2} ${GLYPH_UNITS} ${GLYPH_UNITS}`;

interface GlyphProps {
    name: GlyphName;
    size?: number;
    color?: string;
}

/** A point's or a sign's symbol. It is a decoration: the text or control beside it names it. */
export function Glyph({ name, size = sizes.glyph, color }: GlyphProps): ReactNode {
    const palette = usePalette();
    return (
        <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX} style={styles.glyph}>
            <Path {...glyphPaint(name, color ?? glyphColor(name, palette))} />
        </Svg>
    );
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
