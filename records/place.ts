/** A place, and how its clocks are read. */
import type { Coordinates } from '@/astronomy/bodies';

export interface Place extends Coordinates {
    name?: string;
    /** An IANA zone. When present, it gives the offset for any date. */
    timeZone?: string;
    /** The offset to use when there is no zone. */
    utcOffsetMinutes: number;
}
