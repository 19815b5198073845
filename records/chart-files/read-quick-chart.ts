/**
 * Reads Quick*Chart lines. Their columns count bytes, so an accent in a name shifts every later letter, and pasting
 * may squeeze the spaces. Each field is therefore found by its shape and its order.
 */
import { readTime } from '../read-time';
import type { EntryFields, FileRecords } from './entry';
import { gregorianDate, MAX_OFFSET_HOURS, meanTimeOffsetMinutes, oneLine, readLat, readLon, valueOf } from './notation';

/** Found once in each record: a year and the time that touches it. */
export const QUICK_CHART_MARK = /\d,\s*\d{1,4} ?\d\d?:\d\d:\d\d/;

const NAME_COLUMNS = 23;
const NAME_AND_DATE_COLUMNS = 35;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const ANY_FIELD = /[a-z]{3}\s+\d\d?,\s*\d|\d:\d\d:\d\d\s[ap]m|\d[nsew]\d\d['’]/i;
const UP_TO_TIME = /^(.*)([\d\s]\d:\d\d:\d\d)\s*([ap]m)?/i;
const DATE = /([a-z]{3})\s*(\d\d?),\s*(\d{1,4})\s*$/i;
const ZONE = /^([a-z]{0,4}) ?(?:([+-]) ?(\d\d?):([0-5]\d))?/i;
const LON = /\d{1,3}[ew]\d\d['’]\d\d/i;
const LAT = /\d{1,3}[ns]\d\d['’]\d\d/i;
const PLACE = /^.*\d[nsew]\d\d['’]\d\d ?(.*)/i;

/** Without its AM or PM, an hour up to 12 could be either. */
function readClock(time: string, half = ''): string | undefined {
    return half || parseInt(time, 10) > 12 ? valueOf(readTime(time + half)) : undefined;
}

function readOffsetMinutes(text: string, lon: number | undefined): number | undefined {
    const [, label = '', sign, hours, minutes] = ZONE.exec(text) ?? [];
    if (label.toUpperCase() === 'LMT') return meanTimeOffsetMinutes(lon);
    if (!sign || +hours >= MAX_OFFSET_HOURS) return undefined;
    const size = +hours * 60 + +minutes;
    // The file counts west as positive.
    return sign === '-' ? size : 0 - size;
}

function readFields(text: string): EntryFields {
    const clock = UP_TO_TIME.exec(text);
    const head = clock ? clock[1] : text.slice(0, NAME_AND_DATE_COLUMNS);
    const tail = oneLine(text.slice(clock ? clock[0].length : head.length));
    const date = DATE.exec(head);
    const lon = readLon(LON.exec(tail)?.[0] ?? '');
    return {
        name: oneLine(head.slice(0, date?.index ?? NAME_COLUMNS)) || undefined,
        kind: 'natal',
        date: date ? gregorianDate(+date[3], MONTHS.indexOf(date[1].toLowerCase()) + 1, +date[2]) : undefined,
        time: clock ? readClock(clock[2], clock[3]) : undefined,
        timeUnknown: false,
        utcOffsetMinutes: readOffsetMinutes(tail, lon),
        placeName: PLACE.exec(tail)?.[1] || undefined,
        lat: readLat(LAT.exec(tail)?.[0] ?? ''),
        lon,
    };
}

export function readQuickChart(lines: string[]): FileRecords {
    const found: FileRecords = { readers: [], ignoredLines: [] };
    lines.forEach((source, index) => {
        if (ANY_FIELD.test(source)) found.readers.push(() => ({ line: index + 1, source, fields: readFields(source) }));
        else if (source) found.ignoredLines.push(index + 1);
    });
    return found;
}
