/** The dial as SVG text, from the same shapes as on the screen, in the day palette. */
import type { TFunction } from 'i18next';
import { faceShapes, viewBoxOf } from '@/components/dial/dial-shapes';
import { DAY, fileFont, space, typography } from '@/theme';
import { attributes, markup, type Markup } from './markup';
import { captionLines, sharedDial, SIDE, type SharedChart } from './shared-chart';

const MARGIN = space.xxl;
const WIDTH = SIDE + 2 * MARGIN;
/** SVG cannot wrap a line, so a long one is set smaller. A letter is taken to be this share of its size wide. */
const LETTER_WIDTH = 0.62;

interface Line {
    text: string;
    fill?: string;
    isTitle?: boolean;
}

/** An `svg` element, to stand in a page or in another drawing. */
export function dialMarkup(shared: SharedChart): Markup {
    const model = sharedDial(shared);
    const { paths, labels } = faceShapes(model, DAY);
    return markup`<svg viewBox="${viewBoxOf(model)}" width="${SIDE}" height="${SIDE}">
${paths.map((path) => markup`<path${attributes({ ...path })}/>\n`)}
<g font-family="${fileFont.sans}" font-size="${typography.tiny.fontSize}" font-weight="600" text-anchor="middle">
${labels.map(({ text, ...label }) => markup`<text${attributes(label)}>${text}</text>\n`)}
</g></svg>`;
}

/** The names of the rings in their colours, when there are several. */
export function legendLines({ rings }: SharedChart): Line[] {
    return rings.flatMap(({ label, color }) => (label ? { text: `● ${label}`, fill: color } : []));
}

/** Centred lines from a height downwards, and the height at which they end. */
function setLines(lines: Line[], top: number): { texts: Markup[]; bottom: number } {
    let y = top;
    const texts = lines.map(({ text, fill, isTitle }) => {
        const { fontSize, lineHeight } = isTitle ? typography.title : typography.small;
        y += lineHeight;
        const look = {
            fill,
            fontFamily: isTitle ? fileFont.serif : fileFont.sans,
            fontSize: Math.min(fontSize, Math.floor(WIDTH / (LETTER_WIDTH * text.length))),
        };
        return markup`<text x="${WIDTH / 2}" y="${y}" text-anchor="middle"${attributes(look)}>${text}</text>\n`;
    });
    return { texts, bottom: y };
}

export function dialSvg(t: TFunction, shared: SharedChart): string {
    const { name } = shared.chart;
    const caption = captionLines(t, shared).map((text) => ({ text, fill: DAY.quiet }));
    const head = setLines([{ text: name, fill: DAY.text, isTitle: true }, ...caption], space.lg);
    const dialTop = head.bottom + space.xl;
    const legend = setLines(legendLines(shared), dialTop + SIDE + space.sm);
    const height = legend.bottom + space.xl;
    return markup`<?xml version="1.0" encoding="UTF-8"?>
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${height}" width="${WIDTH}" height="${height}" role="img">
<title>${name}</title>
<rect width="${WIDTH}" height="${height}" fill="${DAY.card}"/>
${head.texts}
<g transform="translate(${MARGIN} ${dialTop})">${dialMarkup(shared)}</g>
${legend.texts}
</svg>
`.source;
}
