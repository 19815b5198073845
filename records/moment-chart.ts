/** Between charts and places. */
import { clockFromJdUt } from '@/astronomy/calendar';
import { DEFAULT_HOUSE_SYSTEM, type Chart } from './chart';
import { LIMITS } from './limits';
import type { Place } from './place';
import { offsetAt } from './zones';

const UNSAVED = { id: 'moment', createdAt: new Date(0).toISOString(), updatedAt: new Date(0).toISOString() };

/** A name that the app made up, cut to what a chart can hold. */
export function fittedName(name: string): string {
    return [...name].slice(0, LIMITS.name.max).join('');
}

/** The unsaved chart of an instant, on the clock of a place. */
export function momentChart(name: string, jdUt: number, place: Place): Chart {
    const { utcOffsetMinutes } = offsetAt(place, jdUt);
    return {
        ...UNSAVED,
        name: fittedName(name),
        kind: 'event',
        datetimeLocal: clockFromJdUt(jdUt, utcOffsetMinutes),
        utcOffsetMinutes,
        timeUnknown: false,
        placeName: place.name,
        lat: place.lat,
        lon: place.lon,
        timeZone: place.timeZone,
        offsetTyped: !place.timeZone,
        houseSystem: DEFAULT_HOUSE_SYSTEM,
        memberIds: [],
    };
}

export function placeOfChart({ placeName, lat, lon, timeZone, utcOffsetMinutes }: Chart): Place {
    return { name: placeName, lat, lon, timeZone, utcOffsetMinutes };
}
