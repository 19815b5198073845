/** The drawn symbols of points and signs. scripts/glyphs.ts makes them. */
import shapes from '@/assets/glyphs.json';
import type { Sign } from '@/hamburg/degrees';
import { FAMILY_OF, type PointKey } from '@/hamburg/points';
import type { Palette } from './palettes';

export type GlyphName = PointKey | Sign;

/** Each glyph fits a circle this many units across, centred on the origin. */
export const GLYPH_UNITS = 280;

const GLYPHS: Record<GlyphName, { d: string; stroke: number; open?: boolean }> = shapes;

interface GlyphPaint {
    d: string;
    fill: string;
    stroke: string;
    strokeWidth: number;
    strokeLinejoin: 'round';
}

/** The attributes of the SVG path that draws a glyph. */
export function glyphPaint(name: GlyphName, color: string): GlyphPaint {
    const { d, stroke, open } = GLYPHS[name];
    return { d, fill: open ? 'none' : color, stroke: color, strokeWidth: stroke, strokeLinejoin: 'round' };
}

/** A point takes its family's colour; a sign is lavender. */
export function glyphColor(name: GlyphName, palette: Palette): string {
    return name in FAMILY_OF ? palette.family[FAMILY_OF[name as PointKey]] : palette.lavender;
}
