/** The fields of one AAF record. */
import { jdUtFromClock, MINUTES_PER_DAY } from '@/astronomy/calendar';
import { readDirected } from '../read-coordinates';
import { readDate } from '../read-date';
import { readTime } from '../read-time';
import type { EntryFields, FileRecord } from './entry';
import {
    gregorianDate,
    gregorianFromJulian,
    MAX_OFFSET_HOURS,
    meanTimeOffsetMinutes,
    namesItsSide,
    oneLine,
    readLat,
    readLon,
    toWholeSeconds,
    valueOf,
} from './notation';

/** The text of a record's blocks, by their ids. */
export interface AafBlocks {
    line: number;
    A93?: string;
    B93?: string;
    COM?: string;
}

export const UNKNOWN = '*';
/** AAF has no quoting, so a comma within a field is written as this look-alike. */
export const FIELD_COMMA = '\u201a';

const DATE = /^(\d\d?)\. ?(\d\d?)\. ?(\d{1,4}) ?([jg])?$/i;
const DATE_FIELD = 3;
const IMPERSONAL_TYPE = /^[elo]$/i;
const DAYLIGHT_MINUTES = new Map(Object.entries({ '': 0, 0: 0, m: 0, l: 0, 1: 60, w: 60, 2: 120, h: 30 }));
const JULIAN_DAY_LEEWAY_MINUTES = 1;

function fieldsOf(block = ''): string[] {
    return block
        .split(',')
        .map(oneLine)
        .map((field) => (field === UNKNOWN ? '' : field));
}

function joined(fields: string[], separator: string): string | undefined {
    return fields.filter(Boolean).join(separator).replaceAll(FIELD_COMMA, ',') || undefined;
}

function readAafDate(text: string): { date?: string; isJulian?: boolean } {
    const parts = DATE.exec(text);
    if (!parts) return { date: valueOf(readDate(text, 'unsettled')) };
    const [, day, month, year, calendar] = parts;
    if (calendar?.toLowerCase() === 'j') return { date: gregorianFromJulian(+year, +month, +day), isJulian: true };
    return { date: gregorianDate(+year, +month, +day) };
}

/** A block that stops before its time type gives no offset, since daylight time may have been cut off. */
function readOffsetMinutes(zone: string, timeType: string | undefined, lon: number | undefined): number | undefined {
    if (timeType === undefined) return undefined;
    if (!zone && timeType === 'l') return meanTimeOffsetMinutes(lon);
    const standardHours = namesItsSide(zone) ? valueOf(readDirected(zone.replace('h', ' '), 'east-west')) : undefined;
    const daylightMinutes = DAYLIGHT_MINUTES.get(timeType);
    if (standardHours === undefined || daylightMinutes === undefined) return undefined;
    return Math.abs(standardHours) > MAX_OFFSET_HOURS
        ? undefined
        : toWholeSeconds(standardHours * 60 + daylightMinutes);
}

/** A Julian day near the fields supplies the zone's seconds, where it has the digits to; one further off is a doubt. */
function withJulianDay(record: FileRecord, jdText: string): FileRecord {
    const { date, time, utcOffsetMinutes } = record.fields;
    const jdUt = Number(jdText);
    if (jdUt === 0 || !date || !time) return record;

    const impliedMinutes = (jdUtFromClock(`${date}T${time}`) - jdUt) * MINUTES_PER_DAY;
    const julianDayOffsetMinutes =
        Math.abs(impliedMinutes) <= MAX_OFFSET_HOURS * 60 ? toWholeSeconds(impliedMinutes) : undefined;
    if (utcOffsetMinutes === undefined) return { ...record, julianDayOffsetMinutes };

    const gapMinutes = Math.abs(impliedMinutes - utcOffsetMinutes);
    const agrees = toWholeSeconds(gapMinutes) <= JULIAN_DAY_LEEWAY_MINUTES;
    if (!agrees) return { ...record, julianDayOffsetMinutes, julianDayDisagrees: true };

    const lastDigitMinutes = MINUTES_PER_DAY / 10 ** (jdText.split('.')[1]?.length ?? 0);
    if (gapMinutes <= lastDigitMinutes) return record;
    return { ...record, fields: { ...record.fields, utcOffsetMinutes: julianDayOffsetMinutes } };
}

export function readAafRecord({ line, A93, B93, COM }: AafBlocks): FileRecord {
    const civil = fieldsOf(A93);
    // A name in one field, or with a comma of its own, moves the date.
    const foundAt = DATE.test(civil[DATE_FIELD]) ? DATE_FIELD : civil.findIndex((field) => DATE.test(field));
    const typeAt = (foundAt > 1 ? foundAt : DATE_FIELD) - 1;
    const [surname, ...given] = civil.slice(0, typeAt);
    const [type = '', dateText = '', timeText, ...place] = civil.slice(typeAt);
    const [jdText, latText = '', lonText = '', zone = '', timeType] = fieldsOf(B93?.toLowerCase());

    const { date, isJulian } = readAafDate(dateText);
    const lon = readLon(lonText);
    const fields: EntryFields = {
        name: joined([...given, surname], ' '),
        kind: IMPERSONAL_TYPE.test(type) ? 'event' : 'natal',
        date,
        time: valueOf(readTime(timeText ?? '')),
        timeUnknown: timeText === '',
        utcOffsetMinutes: readOffsetMinutes(zone, timeType, lon),
        placeName: joined(place, ', '),
        lat: readLat(latText),
        lon,
        note: COM?.replace(/\0/g, ' ').trim() || undefined,
    };
    const source = [A93 && `#A93:${A93.trim()}`, B93 && `#B93:${B93.trim()}`].filter(Boolean).join('\n');
    return withJulianDay({ line, source, fields, fromJulianCalendar: isJulian }, jdText);
}
