import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/contexts/palette';
import { glyphColor, radius, size, tint, type GlyphName } from '@/theme';
import { Glyph } from './Glyph';
import { Icon, type IconName } from './Icon';

interface TileProps {
    /** Up to four; the first gives the tint. */
    glyphs?: readonly GlyphName[];
    icon?: IconName;
}

/** The tinted square that opens a row. */
export function Tile({ glyphs = [], icon }: TileProps): ReactNode {
    const palette = usePalette();
    const color = glyphs.length > 0 ? glyphColor(glyphs[0], palette) : palette.lavender;
    return (
        <View style={[styles.tile, { backgroundColor: tint(color) }]}>
            {icon && <Icon name={icon} tone="lavender" />}
            {glyphs.map((name, index) => (
                <Glyph key={index} name={name} size={glyphs.length > 1 ? size.smallGlyph : size.largeGlyph} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        width: size.touch,
        height: size.touch,
        borderRadius: radius.field,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        justifyContent: 'center',
    },
});
