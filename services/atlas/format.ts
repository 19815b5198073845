/**
 * The atlas as it is stored: a few long strings that are searched where they lie, so that loading builds nothing.
 * Places are numbered by falling population.
 */
import type { Coordinates } from '@/astronomy/bodies';
import type { Language } from '@/records/settings';

/** Whole numbers of equal width, in base 90. */
export interface Column {
    width: number;
    digits: string;
}

export interface AtlasAsset {
    /** Blocks of places parted by `;`. Each is `English|French|other|…`, the French left empty when it is the same. */
    names: string[];
    /** Every name in the order of its key: the place that bears it, and its slot among that place's names. */
    index: { places: Column; slots: Column };
    /** In arc-seconds from the south pole, as a band and the rest. */
    latBands: Column;
    latRests: Column;
    /** In arc-seconds east of 180°. */
    lons: Column;
    areaOfPlace: Column;
    /** The first three hold numbers of divisions, the last those of zones. */
    areas: { districts: Column; regions: Column; countries: Column; zones: Column };
    /** `English|French`, and the words that call each up, with a space on either side. Division 0 is blank. */
    divisions: { names: string[]; words: string[] };
    zones: [timeZone: string, standardOffsetMinutes: number][];
}

/** For each zone, the town that stands for it. */
export type ZoneTowns = Record<string, [names: string, lat: number, lon: number, standardOffsetMinutes: number]>;

export const BASE = 90;
export const ZERO_CODE = 35;
export const PLACES_PER_BLOCK = 32;
export const LANGUAGE_SLOTS: Record<Language, number> = { en: 0, fr: 1 };
export const FIRST_OTHER_SLOT = 2;
export const BAND_ARCSEC = BASE * BASE;

export function numberAt({ width, digits }: Column, row: number): number {
    let value = 0;
    for (let at = row * width, end = at + width; at < end; at++)
        value = value * BASE + digits.charCodeAt(at) - ZERO_CODE;
    return value;
}

export function namesOf(asset: AtlasAsset, place: number): string[] {
    return asset.names[Math.floor(place / PLACES_PER_BLOCK)].split(';')[place % PLACES_PER_BLOCK].split('|');
}

export function nameIn(lang: Language, names: string[]): string {
    return names[LANGUAGE_SLOTS[lang]] || names[0];
}

export function coordinatesOf(asset: AtlasAsset, place: number): Coordinates {
    const latArcsec = numberAt(asset.latBands, place) * BAND_ARCSEC + numberAt(asset.latRests, place);
    return { lat: (latArcsec - 90 * 3600) / 3600, lon: (numberAt(asset.lons, place) - 180 * 3600) / 3600 };
}
