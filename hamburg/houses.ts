/** The school's six house systems, one for each personal point, and the table that sets them side by side. */
import { wrapDeg } from '@/astronomy/angles';
import { formatWithin, signOf, SIGNS, type Sign } from './degrees';
import type { Positions } from './points';
import { SLACK_DEG } from './sorted-circle';

export const HAMBURG_SYSTEMS = ['meridian', 'ascendant', 'sun', 'moon', 'node', 'earth'] as const;
export type HamburgSystem = (typeof HAMBURG_SYSTEMS)[number];

/** Cusps 1 to 12 of each system whose anchor is known. */
export type HamburgCusps = Partial<Record<HamburgSystem, number[]>>;

export interface Houses {
    /** Cusps 1 to 12 in the chart's own system; absent when it has none. */
    cuspsDeg?: number[];
    /** Equal houses stand in for the system that was asked for. */
    fellBackToEqual: boolean;
    hamburgCuspsDeg: HamburgCusps;
}

export interface HouseCell {
    column: 'own' | HamburgSystem;
    lonDeg: number;
    /** Aries is 1. Present only when the sign is not that of the row. */
    signNumber?: number;
}

export interface HouseRow {
    house: number;
    /** The sign of the row's first cell: the chart's own cusp, when it has one. */
    sign: Sign;
    cells: HouseCell[];
}

const LIBRA_DEG = 180;

/** Twelve houses of 30°, one of which starts at the anchor. */
function equalCuspsDeg(anchorDeg: number, anchorHouse: number): number[] {
    return Array.from({ length: 12 }, (_, place) => wrapDeg(anchorDeg + 30 * (place + 1 - anchorHouse)));
}

/** The Meridian cusps are handed in: they are equal on the equator, and do not follow from longitudes alone. */
export function hamburgCusps({ ascendant, sun, moon, node }: Positions, meridianCuspsDeg?: number[]): HamburgCusps {
    return {
        meridian: meridianCuspsDeg,
        ascendant: ascendant && equalCuspsDeg(ascendant.lonDeg, 1),
        sun: sun && equalCuspsDeg(sun.lonDeg, 4),
        moon: moon && equalCuspsDeg(moon.lonDeg, 10),
        node: node && equalCuspsDeg(node.lonDeg, 1),
        earth: equalCuspsDeg(LIBRA_DEG, 1),
    };
}

/** The house, 1 to 12, of the last cusp that a longitude has reached. */
export function houseOf(lonDeg: number, cuspsDeg: readonly number[]): number {
    const pastDeg = cuspsDeg.map((cuspDeg) => wrapDeg(lonDeg - cuspDeg + SLACK_DEG));
    return pastDeg.indexOf(Math.min(...pastDeg)) + 1;
}

/** A row for each house and a cell for each system that the chart has; no rows when it has none. */
export function houseTable({ cuspsDeg, hamburgCuspsDeg }: Houses): HouseRow[] {
    const columns = (['own', ...HAMBURG_SYSTEMS] as const).flatMap((column) => {
        const lonsDeg = column === 'own' ? cuspsDeg : hamburgCuspsDeg[column];
        return lonsDeg ? [{ column, lonsDeg }] : [];
    });
    return (columns[0]?.lonsDeg ?? []).map((headerDeg, place) => {
        const sign = signOf(headerDeg);
        const cells = columns.map(({ column, lonsDeg }) => {
            const cellSign = signOf(lonsDeg[place]);
            const signNumber = cellSign === sign ? undefined : SIGNS.indexOf(cellSign) + 1;
            return { column, lonDeg: lonsDeg[place], signNumber };
        });
        return { house: place + 1, sign, cells };
    });
}

/** `2°28′`, or with its sign number `12 · 24°09′`. */
export function formatHouseCell({ lonDeg, signNumber }: HouseCell): string {
    return (signNumber ? `${signNumber} · ` : '') + formatWithin(lonDeg, 30, 'minute');
}

/** A longitude mirrored in the solstices' axis, the meridian of the Earth houses. */
export function antiscionDeg(lonDeg: number): number {
    return wrapDeg(180 - lonDeg);
}
