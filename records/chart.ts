/** A chart, and the records that belong to one. Timestamps are ISO instants in UTC. */
import { HOUSE_SYSTEMS, type HouseSystem } from '@/astronomy/bodies';
import { jdUtFromClock } from '@/astronomy/calendar';
import { DIALS, type Dial } from '@/hamburg/dials';
import { HAMBURG_SYSTEMS, type HamburgSystem } from '@/hamburg/houses';
import { POINTS, type PointKey } from '@/hamburg/points';
import { LIMITS } from './limits';
import { PLACE_FIELDS, PLACE_RULE, type Place } from './place';
import {
    clockTime,
    decimal,
    ephemerisDate,
    flag,
    identifier,
    instant,
    listOf,
    oneOf,
    optional,
    shape,
    text,
    type FieldRules,
} from './rules';

export const CHART_KINDS = ['natal', 'event', 'custom', 'group', 'return'] as const;
export type ChartKind = (typeof CHART_KINDS)[number];

export const GROUP_MODES = ['composite', 'overlay'] as const;
export type GroupMode = (typeof GROUP_MODES)[number];

/** The school's own. */
export const DEFAULT_HOUSE_SYSTEM: HouseSystem = 'meridian';

/** What a clock showed. */
export interface ClockMoment {
    /** `1990-06-15T14:30:00`, Gregorian. */
    datetimeLocal: string;
    /** East of Greenwich. Not always whole: Paris mean time is 9.35. */
    utcOffsetMinutes: number;
    timeUnknown: boolean;
}

type CustomPositions = Partial<Record<PointKey, number>>;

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
    customPositions?: CustomPositions;
    createdAt: string;
    updatedAt: string;
}

export interface ChartSettings {
    chartId: string;
    dial: Dial;
    /** The longitude under the pointer, 0 to 360, so that it stays on its point when the dial changes. */
    pointerDeg: number;
    enabledPoints: PointKey[];
    /** Before the fine dials scale it down: see `orbScale`. */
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

/**
 * The moment that a record stands for: 12:00 on its clock when the time is unknown.
 * A return keeps its computed time all the same, or its Sun would leave the natal place.
 */
export function jdUtOf({
    datetimeLocal,
    utcOffsetMinutes,
    timeUnknown,
    kind,
}: ClockMoment & { kind?: ChartKind }): number {
    const atNoon = timeUnknown && kind !== 'return';
    return jdUtFromClock(atNoon ? `${datetimeLocal.slice(0, 10)}T12:00:00` : datetimeLocal, utcOffsetMinutes);
}

export const isCastFromMoment = ({ kind }: Chart): boolean => kind !== 'group' && kind !== 'custom';

/** A group that deletions have left with too few members. It stays stored, to be repaired. */
export function isInvalidGroup({ kind, memberIds }: Chart): boolean {
    return kind === 'group' && memberIds.length < LIMITS.groupMembers.min;
}

/** An overlay shows only its members' points, and an invalid group none. */
export function hasOwnPoints(chart: Chart): boolean {
    return chart.groupMode !== 'overlay' && !isInvalidGroup(chart);
}

function hasSoundMembers({ id, kind, memberIds }: Chart): boolean {
    if (kind !== 'group') return memberIds.length === 0;
    return !memberIds.includes(id) && new Set(memberIds).size === memberIds.length;
}

const MOMENT_FIELDS: FieldRules<ClockMoment> = {
    datetimeLocal: clockTime,
    utcOffsetMinutes: PLACE_FIELDS.utcOffsetMinutes,
    timeUnknown: flag,
};

const CUSTOM_POSITION_FIELDS = Object.fromEntries(
    POINTS.map((key) => [key, optional(decimal(LIMITS.longitudeDeg))]),
) as FieldRules<CustomPositions>;

export const CHART_FIELDS: FieldRules<Chart> = {
    id: identifier,
    name: text(LIMITS.name),
    kind: oneOf(CHART_KINDS),
    ...MOMENT_FIELDS,
    placeName: PLACE_FIELDS.name,
    lat: PLACE_FIELDS.lat,
    lon: PLACE_FIELDS.lon,
    timeZone: PLACE_FIELDS.timeZone,
    offsetTyped: flag,
    houseSystem: oneOf(HOUSE_SYSTEMS),
    parentChartId: optional(identifier),
    memberIds: listOf(identifier, LIMITS.groupMembers.max),
    groupMode: optional(oneOf(GROUP_MODES)),
    customPositions: optional(shape<CustomPositions>(CUSTOM_POSITION_FIELDS)),
    createdAt: instant,
    updatedAt: instant,
};

export const CHART_RULE = shape<Chart>(CHART_FIELDS, (chart) => (hasSoundMembers(chart) ? undefined : 'memberIds'));

export const CHART_SETTINGS_RULE = shape<ChartSettings>({
    chartId: identifier,
    dial: oneOf(DIALS),
    pointerDeg: decimal(LIMITS.longitudeDeg),
    enabledPoints: listOf(oneOf(POINTS)),
    orbDeg: decimal(LIMITS.orbDeg),
    crossArms: flag,
    houseView: optional(oneOf(HAMBURG_SYSTEMS)),
    localPlace: optional(PLACE_RULE),
    asOfDate: optional(ephemerisDate),
    updatedAt: instant,
});

export const NOTE_RULE = shape<Note>({
    id: identifier,
    chartId: optional(identifier),
    pointKey: optional(oneOf(POINTS)),
    body: text(LIMITS.note),
    updatedAt: instant,
});

export const LIFE_EVENT_RULE = shape<LifeEvent>({
    id: identifier,
    chartId: identifier,
    title: text(LIMITS.eventTitle),
    ...MOMENT_FIELDS,
    place: optional(PLACE_RULE),
    note: optional(text(LIMITS.note)),
    updatedAt: instant,
});
