/** The control panel's values. */
import { DIALS, type Dial } from '@/hamburg/dials';
import { POINTS, type PointKey } from '@/hamburg/points';
import { LIMITS } from './limits';
import { PLACE_RULE, type Place } from './place';
import {
    decimal,
    flag,
    identifier,
    isObject,
    listOf,
    oneOf,
    optional,
    problemsOf,
    shape,
    validated,
    type FieldRules,
} from './rules';

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_CHOICES = ['day', 'night', 'system'] as const;
export const TOOLTIP_SIZES = ['s', 'm', 'l'] as const;

export interface Settings {
    /** Absent until chosen: the device's language serves. */
    lang?: Language;
    theme: (typeof THEME_CHOICES)[number];
    tooltipSize: (typeof TOOLTIP_SIZES)[number];
    tooltipOn: boolean;
    defaultOrb: number;
    defaultDial: Dial;
    /** Absent until chosen: a place is suggested from the device's zone. */
    defaultPlace?: Place;
    defaultOptional: PointKey[];
    trueNode: boolean;
    /** Ruth Brummund's local angles: the fixed angles of the local place. */
    brummund: boolean;
    /** The chart whose contacts Today lists. */
    favouriteChartId?: string;
}

export const DEFAULT_SETTINGS: Settings = {
    theme: 'system',
    tooltipSize: 'm',
    tooltipOn: true,
    defaultOrb: 1,
    defaultDial: 90,
    defaultOptional: [],
    trueNode: false,
    brummund: false,
};

const SETTINGS_FIELDS: FieldRules<Settings> = {
    lang: optional(oneOf(LANGUAGES)),
    theme: oneOf(THEME_CHOICES),
    tooltipSize: oneOf(TOOLTIP_SIZES),
    tooltipOn: flag,
    defaultOrb: decimal(LIMITS.orbDeg),
    defaultDial: oneOf(DIALS),
    defaultPlace: optional(PLACE_RULE),
    defaultOptional: listOf(oneOf(POINTS)),
    trueNode: flag,
    brummund: flag,
    favouriteChartId: optional(identifier),
};

export const SETTINGS_RULE = shape<Settings>(SETTINGS_FIELDS);
export const SETTING_NAMES = Object.keys(SETTINGS_FIELDS) as (keyof Settings)[];

/** Keeps each sound value; a missing or malformed one falls to its default. */
export function salvageSettings(saved: unknown): Settings {
    if (!isObject(saved)) return DEFAULT_SETTINGS;
    const valueOf = (name: keyof Settings): unknown =>
        problemsOf(SETTINGS_FIELDS[name], saved[name]).length === 0 ? saved[name] : DEFAULT_SETTINGS[name];
    return validated(SETTINGS_RULE, Object.fromEntries(SETTING_NAMES.map((name) => [name, valueOf(name)])));
}
