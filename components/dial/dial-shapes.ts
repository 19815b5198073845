/** A dial's face as a list of SVG shapes. The screen and the shared SVG file both draw this one list. */
import { signedDeg } from '@/astronomy/angles';
import { midpointDeg, type Dial } from '@/hamburg/dials';
import { formatOrb, SIGNS } from '@/hamburg/degrees';
import { dialSize, GLYPH_UNITS, glyphColor, glyphPaint, typography, type GlyphName, type Palette } from '@/theme';
import { angleOn, type DialModel, type PlacedGlyph } from './dial-model';
import { arcPath, pathThrough, spokePath, xyAt, type Xy } from './geometry';

/** The attributes of an SVG `path`, in camel case. */
export interface PathShape {
    d: string;
    id?: string;
    fill: string;
    stroke?: string;
    strokeWidth?: number;
    strokeLinejoin?: 'round';
    strokeDasharray?: string;
    opacity?: number;
    transform?: string;
}

/** A centred figure in the theme's `tiny` type. */
export interface LabelShape {
    y: number;
    transform: string;
    text: string;
    fill: string;
}

/** Arc-minutes between fine, middle and heavy ticks, then between numbers. */
const GRADUATIONS: Record<Dial, readonly [number, number, number, number]> = {
    360: [60, 300, 1800, 1800],
    90: [30, 60, 300, 300],
    22.5: [10, 30, 60, 120],
    5.625: [2.5, 5, 30, 30],
    1.40625: [0.5, 1, 5, 10],
};

/** A number nearer than this to the top of the dial would touch the zero. */
const LAST_NUMBER_DEG = 346;

export const strokeShape = (d: string, stroke: string, strokeWidth: number): PathShape => ({
    d,
    fill: 'none',
    stroke,
    strokeWidth,
});

function marksDeg(dial: Dial, stepMinutes: number): number[] {
    return Array.from({ length: Math.ceil((dial * 60) / stepMinutes) }, (_, at) => (at * stepMinutes) / 60);
}

export function glyphShape(name: GlyphName, { x, y }: Xy, size: number, color: string): PathShape {
    return { ...glyphPaint(name, color), transform: `translate(${x} ${y}) scale(${(size / GLYPH_UNITS).toFixed(4)})` };
}

const numberRadius = ({ side, scaleRadius }: DialModel): number =>
    (side / 2 + scaleRadius + dialSize.ticks[2]) / 2 - dialSize.line;

function scaleShapes(model: DialModel, palette: Palette): PathShape[] {
    const { dial, scaleRadius } = model;
    const ticks = dialSize.ticks.map((length, weight) => {
        const spokes = marksDeg(dial, GRADUATIONS[dial][weight]).map((lonDeg) =>
            spokePath(angleOn(model, lonDeg), scaleRadius, scaleRadius + length),
        );
        return strokeShape(
            spokes.join(''),
            weight === 2 ? palette.reading : palette.edge,
            weight ? dialSize.line : dialSize.hairline,
        );
    });
    const signs = (dial === 360 ? SIGNS : []).map((sign, at) =>
        glyphShape(sign, xyAt(numberRadius(model), angleOn(model, at * 30 + 15)), dialSize.sign, palette.lavender),
    );
    return [...ticks, ...signs];
}

function groundShapes(model: DialModel, palette: Palette): PathShape[] {
    const { side, scaleRadius, fieldRadius, hubRadius, cuspsDeg = [], glyphs } = model;
    const disc = (radius: number, fill: string): PathShape => ({
        ...strokeShape(arcPath(radius), palette.edge, dialSize.hairline),
        fill,
    });
    const rims = [...new Set([fieldRadius, ...glyphs.map((glyph) => glyph.rimRadius)])].map((radius) =>
        arcPath(radius),
    );
    const cusps = cuspsDeg.map((cuspDeg) => spokePath(angleOn(model, cuspDeg), hubRadius, fieldRadius));
    return [
        disc(side / 2 - dialSize.line, palette.raised),
        disc(scaleRadius, palette.card),
        disc(hubRadius, palette.page),
        strokeShape([...rims, ...cusps].join(''), palette.edge, dialSize.hairline),
    ];
}

/** For each colour, one path of ticks at the true angles and one of leaders to the glyphs. */
function pointShapes({ glyphs, glyphSize, dial }: DialModel, palette: Palette): PathShape[] {
    const colorOf = ({ color, point }: PlacedGlyph): string => color ?? glyphColor(point.key, palette);
    const tickLength = (glyphSize * dialSize.leaderShare) / 3;
    const tick = ({ trueDeg, rimRadius }: PlacedGlyph): string => spokePath(trueDeg, rimRadius, rimRadius - tickLength);
    const leader = ({ trueDeg, shownDeg, rimRadius, radius }: PlacedGlyph): string => {
        const steps = 1 + Math.floor(Math.abs(shownDeg - trueDeg) / 6);
        const bend = Array.from({ length: steps + 1 }, (_, step) =>
            xyAt(rimRadius - tickLength * (1 + (1.6 * step) / steps), trueDeg + ((shownDeg - trueDeg) * step) / steps),
        );
        return pathThrough(...bend, xyAt(radius + glyphSize / 2, shownDeg));
    };
    const ranges = glyphs.flatMap((glyph) => {
        const { uncertaintyDeg } = glyph.point;
        if (!uncertaintyDeg) return [];
        const range = arcPath(glyph.rimRadius - tickLength / 2, glyph.trueDeg, (uncertaintyDeg * 360) / dial);
        return { ...strokeShape(range, colorOf(glyph), tickLength), opacity: 0.35 };
    });
    const lines = [...new Set(glyphs.map(colorOf))].flatMap((color) => {
        const own = glyphs.filter((glyph) => colorOf(glyph) === color);
        return [
            strokeShape(own.map(leader).join(''), color, dialSize.hairline),
            strokeShape(own.map(tick).join(''), color, dialSize.bold),
        ];
    });
    const symbols = glyphs.map((glyph) => ({
        ...glyphShape(glyph.point.key, glyph, glyphSize, colorOf(glyph)),
        id: glyph.point.id,
    }));
    return [...ranges, ...lines, ...symbols];
}

function labelShapes(model: DialModel, palette: Palette): LabelShape[] {
    const { dial, fieldRadius, hubRadius, cuspsDeg = [] } = model;
    const label = (text: string, radius: number, lonDeg: number, fill: string): LabelShape => {
        const angleDeg = angleOn(model, lonDeg);
        const { x, y } = xyAt(radius, angleDeg);
        // Degrees lie along their ring, never upside down; house numbers are short enough to stand upright.
        const tiltDeg = radius > fieldRadius ? -Math.round(signedDeg(angleDeg, 180)) : 0;
        return {
            text,
            fill,
            y: Math.round(typography.tiny.fontSize / 3),
            transform: `translate(${x} ${y}) rotate(${tiltDeg})`,
        };
    };
    const numbers = marksDeg(dial, GRADUATIONS[dial][3])
        .filter((lonDeg) => (lonDeg * 360) / dial < LAST_NUMBER_DEG)
        .map((lonDeg) => label(lonDeg ? formatOrb(lonDeg) : '0°', numberRadius(model), lonDeg, palette.reading));
    const houses = cuspsDeg.map((cuspDeg, at) =>
        label(`${at + 1}`, (fieldRadius + hubRadius) / 2, midpointDeg(cuspDeg, cuspsDeg[(at + 1) % 12]), palette.quiet),
    );
    return [...numbers, ...houses];
}

export function faceShapes(model: DialModel, palette: Palette): { paths: PathShape[]; labels: LabelShape[] } {
    return {
        paths: [...groundShapes(model, palette), ...scaleShapes(model, palette), ...pointShapes(model, palette)],
        labels: labelShapes(model, palette),
    };
}

export function viewBoxOf({ side }: Pick<DialModel, 'side'>): string {
    return `${-side / 2} ${-side / 2} ${side} ${side}`;
}
