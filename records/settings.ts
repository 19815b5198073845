/** The control panel's values. */
import type { Dial } from '@/hamburg/dials';
import type { PointKey } from '@/hamburg/points';
import type { Place } from './place';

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
