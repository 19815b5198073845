/** A place, and how its clocks are read. */
import type { Coordinates } from '@/astronomy/bodies';
import { LIMITS } from './limits';
import { decimal, identifier, optional, shape, text, type FieldRules } from './rules';

export interface Place extends Coordinates {
    name?: string;
    /** An IANA zone. When present, it gives the offset for any date. */
    timeZone?: string;
    /** The offset to use when there is no zone. */
    utcOffsetMinutes: number;
}

export const PLACE_FIELDS: FieldRules<Place> = {
    name: optional(text(LIMITS.placeName)),
    lat: decimal(LIMITS.lat),
    lon: decimal(LIMITS.lon),
    timeZone: optional(identifier),
    utcOffsetMinutes: decimal(LIMITS.storedOffsetMinutes),
};

export const PLACE_RULE = shape<Place>(PLACE_FIELDS);
