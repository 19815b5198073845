/** A chart, and the records that belong to one. Timestamps are ISO instants in UTC. */
import type { HouseSystem } from '@/astronomy/bodies';
import { jdUtFromClock } from '@/astronomy/calendar';
import type { Dial } from '@/hamburg/dials';
import type { HamburgSystem } from '@/hamburg/houses';
import type { PointKey } from '@/hamburg/points';
import type { Place } from './place';

export const CHART_KINDS = ['natal', 'event', 'custom', 'group', 'return'] as const;
export type ChartKind = (typeof CHART_KINDS)[number];

export const GROUP_MODES = ['composite', 'overlay'] as const;
export type GroupMode = (typeof GROUP_MODES)[number];

/** What a clock showed. */
export interface ClockMoment {
    /** `1990-06-15T14:30:00`, Gregorian. */
    datetimeLocal: string;
    /** East of Greenwich. It may hold a fraction: Paris until 1911 is 9.35. */
    utcOffsetMinutes: number;
    timeUnknown: boolean;
}

export interface Chart extends ClockMoment {
    id: string;
    name: string;
    kind: ChartKind;
    placeName?: string;
    lat: number;
    lon: number;
    /** The IANA zone of the place, when it was picked by name. */
    timeZone?: string;
    /** The offset was typed or read from a file, and so does not follow the zone when the date is edited. */
    offsetTyped: boolean;
    houseSystem: HouseSystem;
    parentChartId?: string;
    memberIds: string[];
    groupMode?: GroupMode;
    /** Longitudes in degrees. A blank point is absent. */
    customPositions?: Partial<Record<PointKey, number>>;
    createdAt: string;
    updatedAt: string;
}

export interface ChartSettings {
    chartId: string;
    dial: Dial;
    /** The longitude under the pointer, 0 to 360, so that it stays on its point when the dial changes. */
    pointerDeg: number;
    enabledPoints: PointKey[];
    /** The orb on the 360° and 90° dials; see `orbScale`. */
    orbDeg: number;
    crossArms: boolean;
    /** The houses that the 360° dial is turned to; absent for the chart's own. */
    houseView?: HamburgSystem;
    /** Where the person now is; absent for the default location. */
    localPlace?: Place;
    /** The date of the advanced angles, `2025-06-15`; absent for today. */
    asOfDate?: string;
    updatedAt: string;
}

export interface Note {
    id: string;
    chartId?: string;
    pointKey?: PointKey;
    body: string;
    updatedAt: string;
}

export interface LifeEvent extends ClockMoment {
    id: string;
    chartId: string;
    title: string;
    /** Absent when it happened at the chart's own place. */
    place?: Place;
    note?: string;
    updatedAt: string;
}

/** The moment that a record stands for: 12:00 on its clock when the time is unknown. */
export function jdUtOf({ datetimeLocal, utcOffsetMinutes, timeUnknown }: ClockMoment): number {
    return jdUtFromClock(timeUnknown ? `${datetimeLocal.slice(0, 10)}T12:00:00` : datetimeLocal, utcOffsetMinutes);
}
