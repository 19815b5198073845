/** Between charts and places. */
import { clockFromJdUt, isSupportedDate } from '@/astronomy/calendar';
import { DEFAULT_HOUSE_SYSTEM, jdUtOf, type Chart } from './chart';
import { LIMITS } from './limits';
import type { Place } from './place';
import { offsetAt } from './zones';

const UNSAVED = { id: 'moment', createdAt: new Date(0).toISOString(), updatedAt: new Date(0).toISOString() };

/** A name that the app made up, cut to what a chart can hold, or shorter. */
export function fittedName(name: string, maxCharacters: number = LIMITS.name.max): string {
    const characters = [...name];
    return characters.length > maxCharacters ? `${characters.slice(0, maxCharacters - 1).join('')}…` : name;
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

/** A chart's place, without its zone if that zone does not give the chart's own offset. */
export function clocksOfChart(chart: Chart): Place {
    const place = placeOfChart(chart);
    const followsZone = offsetAt(place, jdUtOf(chart)).utcOffsetMinutes === chart.utcOffsetMinutes;
    return followsZone ? place : { ...place, timeZone: undefined };
}

/** The same chart at another instant; absent beyond the ephemeris. */
export function movedChart(chart: Chart, jdUt: number): Chart | undefined {
    const { utcOffsetMinutes } = offsetAt(clocksOfChart(chart), jdUt);
    const datetimeLocal = clockFromJdUt(jdUt, utcOffsetMinutes);
    return isSupportedDate(datetimeLocal)
        ? { ...chart, datetimeLocal, utcOffsetMinutes, timeUnknown: false }
        : undefined;
}
