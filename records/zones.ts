/** The offset that the clocks of a place keep, at an instant or at a clock time. */
import { clockFromJdUt, jdFromUnixMs, jdUtFromClock, SECONDS_PER_DAY } from '@/astronomy/calendar';
import { firstIndexWhere } from './first-index';
import type { Place } from './place';
import { periodsOf, type Period, type PeriodKind } from './zone-history';

/** `fixed`: the place has no zone that the app knows, so its own offset serves. */
export type OffsetSource = PeriodKind | 'fixed';

export interface ZoneOffset {
    utcOffsetMinutes: number;
    source: OffsetSource;
}

/** A clock time that a change repeated or skipped has the offsets from before and after that change. */
export type ClockOffsets =
    | { status: 'ok'; offsets: [ZoneOffset] }
    | { status: 'repeated' | 'skipped'; offsets: [before: ZoneOffset, after: ZoneOffset] };

const SECONDS_PER_DEG = SECONDS_PER_DAY / 360;

const fixedOffset = ({ utcOffsetMinutes }: Place): ZoneOffset => ({ utcOffsetMinutes, source: 'fixed' });

const unixSecondsOf = (jdUt: number): number => Math.round((jdUt - jdFromUnixMs(0)) * SECONDS_PER_DAY);

/** Local mean time is that of the place's own longitude, to the second, on its zone's side of the date line. */
function offsetSecondsIn({ offsetSeconds, kind }: Period, { lon }: Place): number {
    if (kind !== 'local-mean') return offsetSeconds;
    const meanSeconds = Math.round(lon * SECONDS_PER_DEG);
    return meanSeconds + SECONDS_PER_DAY * Math.round((offsetSeconds - meanSeconds) / SECONDS_PER_DAY);
}

function offsetIn(period: Period, place: Place): ZoneOffset {
    return { utcOffsetMinutes: offsetSecondsIn(period, place) / 60, source: period.kind };
}

function indexAt(periods: Period[], unixSeconds: number): number {
    return firstIndexWhere(periods.length, (index) => unixSeconds < periods[index].endSeconds);
}

export function offsetAt(place: Place, jdUt: number): ZoneOffset {
    const periods = periodsOf(place.timeZone);
    return periods ? offsetIn(periods[indexAt(periods, unixSecondsOf(jdUt))], place) : fixedOffset(place);
}

export function offsetsOfClock(place: Place, datetimeLocal: string): ClockOffsets {
    const periods = periodsOf(place.timeZone);
    if (!periods) return { status: 'ok', offsets: [fixedOffset(place)] };
    const clockSeconds = unixSecondsOf(jdUtFromClock(datetimeLocal));
    const instantIn = (index: number): number => clockSeconds - offsetSecondsIn(periods[index], place);
    const offsetOf = (index: number): ZoneOffset => offsetIn(periods[index], place);

    // The first period whose clocks run past this time. No offset reaches a whole day.
    let first = indexAt(periods, clockSeconds - SECONDS_PER_DAY);
    while (instantIn(first) >= periods[first].endSeconds) first++;

    if (first > 0 && instantIn(first) < periods[first - 1].endSeconds) {
        return { status: 'skipped', offsets: [offsetOf(first - 1), offsetOf(first)] };
    }
    if (first + 1 < periods.length && instantIn(first + 1) >= periods[first].endSeconds) {
        return { status: 'repeated', offsets: [offsetOf(first), offsetOf(first + 1)] };
    }
    return { status: 'ok', offsets: [offsetOf(first)] };
}

/** What the clocks of a place show at an instant. */
export function clockAt(place: Place, jdUt: number): string {
    return clockFromJdUt(jdUt, offsetAt(place, jdUt).utcOffsetMinutes);
}

/** The instant of a clock time that nobody is asked about, such as a day's start. In a change, the old offset serves. */
export function jdUtAt(place: Place, datetimeLocal: string): number {
    return jdUtFromClock(datetimeLocal, offsetsOfClock(place, datetimeLocal).offsets[0].utcOffsetMinutes);
}
