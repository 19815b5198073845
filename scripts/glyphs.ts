/**
 * Draws assets/glyphs.json: an SVG path for each point and sign.
 *
 * Source: outlines of Noto Sans Symbols, Noto Sans Symbols 2 and Manrope. Licence: SIL Open Font License 1.1.
 * Command: npx tsx scripts/glyphs.ts
 * Units: each glyph fits a circle 280 across, centred on the origin. `stroke` is the outline that brings its lines to
 * the common weight.
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { parse, type Font, type Path } from 'opentype.js';
import { SIGNS } from '@/hamburg/degrees';
import { TRANS_NEPTUNIANS } from '@/astronomy/bodies';

const CIRCLE = 270;
const SQUARE = 226;
const WEIGHT = 19;

const run = (names: readonly string[], first: number): Record<string, number> =>
    Object.fromEntries(names.map((name, index) => [name, first + index]));

const SYMBOLS: Record<string, number> = {
    ...run(SIGNS, 0x2648),
    ...run(TRANS_NEPTUNIANS, 0x2be0),
    ...run(['mercury', 'venus'], 0x263f),
    ...run(['mars', 'jupiter', 'saturn', 'uranus', 'neptune', 'pluto', 'vernalPoint'], 0x2642),
    ...run(['sun', 'node', 'southNode'], 0x2609),
    ...run(['ceres', 'pallas', 'juno', 'vesta', 'chiron', 'blackMoon'], 0x26b3),
    ...run(['hygiea', 'pholus', 'nessus'], 0x2bda),
    ...run(['haumea', 'makemake'], 0x1f77b),
    moon: 0x263d,
    eris: 0x2bf0,
    sedna: 0x2bf2,
};

const LETTERS = {
    midheaven: 'MC',
    ascendant: 'AS',
    vertex: 'Vx',
    localMeridian: 'LM',
    localAscendant: 'LA',
    advancedMeridian: 'AM',
    advancedAscendant: 'AA',
};

/** No font holds these two, so they are centre lines. */
const LINES = {
    diana: 'M-40-104C78-70 78 70-40 104Z M-96 0H108M74-30L108 0L74 30',
    chariklo: 'M44-84A58 58 0 1 0 44-8M0 30A78 36 0 1 0 0 102A78 36 0 1 0 0 30',
};

function load(file: string): Font {
    return parse(Uint8Array.from(readFileSync(require.resolve(`@expo-google-fonts/${file}.ttf`))).buffer);
}

type Point = [number, number];

/** A TrueType outline as closed polygons. */
function polygons(path: Path): Point[][] {
    const rings: Point[][] = [];
    for (const command of path.commands) {
        if (command.type === 'Z') continue;
        if (command.type === 'M') rings.push([]);
        const ring = rings[rings.length - 1];
        if (command.type === 'Q') {
            const [x, y] = ring[ring.length - 1];
            ring.push([(x + 2 * command.x1 + command.x) / 4, (y + 2 * command.y1 + command.y) / 4]);
        }
        ring.push([command.x, command.y]);
    }
    return rings;
}

/** The mean width of an outline's lines: twice its area over its perimeter. */
function weight(rings: Point[][]): number {
    let twiceArea = 0;
    let perimeter = 0;
    for (const ring of rings) {
        ring.forEach(([x, y], index) => {
            const [nextX, nextY] = ring[(index + 1) % ring.length];
            twiceArea += x * nextY - nextX * y;
            perimeter += Math.hypot(nextX - x, nextY - y);
        });
    }
    return Math.abs(twiceArea) / perimeter;
}

/** opentype.js's own writer drops the separator before a figure that rounds to −0. */
function pathData(path: Path): string {
    const figures = (...values: number[]): string => values.map(Math.round).join(' ');
    return path.commands
        .map((command) => {
            if (command.type === 'Z') return 'Z';
            if (command.type === 'Q') return `Q${figures(command.x1, command.y1, command.x, command.y)}`;
            return command.type + figures(command.x, command.y);
        })
        .join('');
}

function outline(font: Font, text: string): { d: string; stroke: number } {
    const draft = font.getPath(text, 0, 0, 1);
    const { x1, y1, x2, y2 } = draft.getBoundingBox();
    const [centreX, centreY] = [(x1 + x2) / 2, (y1 + y2) / 2];
    const rings = polygons(draft);
    const reach = Math.max(...rings.flat().map(([x, y]) => Math.hypot(x - centreX, y - centreY)));
    const side = text.length === 2 && /^\w/.test(text) ? CIRCLE : SQUARE;
    const scale = Math.min(side / Math.max(x2 - x1, y2 - y1), CIRCLE / 2 / reach);
    return {
        d: pathData(font.getPath(text, -centreX * scale, -centreY * scale, scale)),
        stroke: Math.max(0, Math.round(WEIGHT - weight(rings) * scale)),
    };
}

const symbolFonts = [
    load('noto-sans-symbols/400Regular/NotoSansSymbols_400Regular'),
    load('noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular'),
];
const letterFont = load('manrope/700Bold/Manrope_700Bold');

const glyphs = Object.fromEntries([
    ...Object.entries(SYMBOLS).map(([name, code]) => {
        const character = String.fromCodePoint(code);
        const font = symbolFonts.find((candidate) => candidate.charToGlyphIndex(character) > 0);
        if (!font) throw new Error(`No font holds ${name}`);
        return [name, outline(font, character)];
    }),
    ...Object.entries(LETTERS).map(([name, text]) => [name, outline(letterFont, text)]),
    ...Object.entries(LINES).map(([name, d]) => [name, { d, stroke: WEIGHT, open: true }]),
]);
writeFileSync('assets/glyphs.json', `${JSON.stringify(glyphs, null, 1)}\n`);
