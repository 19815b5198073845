/** Two palettes of one shape. Every ink keeps a contrast of 4.5 on every surface of its mode. */
import type { Family } from '@/hamburg/points';

export interface Palette {
    mode: 'night' | 'day';
    page: string;
    card: string;
    /** Sheets and fields. */
    sheet: string;
    raised: string;
    chip: string;
    text: string;
    reading: string;
    quiet: string;
    gold: string;
    lavender: string;
    error: string;
    success: string;
    goldFill: readonly [string, string];
    goldEdge: string;
    goldSoft: string;
    onGold: string;
    chosen: string;
    onChosen: string;
    /** Control edges and ticks, never text. */
    edge: string;
    hairline: string;
    scrim: string;
    /** The light at the top of a page. */
    glow: string;
    /** Curves, rings and group members. */
    series: readonly string[];
    family: Record<Family, string>;
}

function hues(...series: string[]): Pick<Palette, 'series' | 'family'> {
    const [planets, personal, smallBodies, transNeptunians, calculated] = series;
    return { series, family: { personal, planets, transNeptunians, smallBodies, calculated } };
}

export const NIGHT: Palette = {
    mode: 'night',
    page: '#130827',
    card: '#1e1338',
    sheet: '#231942',
    raised: '#2f2444',
    chip: '#3a2f50',
    text: '#ebdcff',
    reading: '#bdb2d4',
    quiet: '#a89ec0',
    gold: '#e9c349',
    lavender: '#c8bfff',
    error: '#f08c9c',
    success: '#4ade80',
    goldFill: ['#e9c349', '#a8861a'],
    goldEdge: '#e9c349',
    goldSoft: '#e9c34924',
    onGold: '#180d2c',
    chosen: '#440fdb',
    onChosen: '#ffffff',
    edge: '#8a82a6',
    hairline: '#8a82a633',
    scrim: '#07020fb8',
    glow: '#200e47',
    ...hues('#7fa9ec', '#db9b68', '#72ce9d', '#ab8ff3', '#ed8e9e'),
};

export const DAY: Palette = {
    mode: 'day',
    page: '#f7f3fc',
    card: '#ffffff',
    sheet: '#fcfaff',
    raised: '#eee8f7',
    chip: '#e4dcf1',
    text: '#1e1338',
    reading: '#453a60',
    quiet: '#5f5578',
    gold: '#735a00',
    lavender: '#4f2fc0',
    error: '#a82541',
    success: '#146638',
    goldFill: ['#e9c349', '#c9a227'],
    goldEdge: '#866a00',
    goldSoft: '#e9c3493d',
    onGold: '#180d2c',
    chosen: '#440fdb',
    onChosen: '#ffffff',
    edge: '#7d7398',
    hairline: '#7d739833',
    scrim: '#1e133880',
    glow: '#ebe2fb',
    ...hues('#27579f', '#8a4612', '#1b6845', '#6240bd', '#a12f50'),
};

/** A faint wash of an ink, for the tile or notice behind it. */
export function tint(color: string): string {
    return `${color}1f`;
}
