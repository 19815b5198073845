/** Finds the problems of a file's records, takes the user's corrections, and makes charts of them. */
import type { HouseSystem } from '@/astronomy/bodies';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';
import { CHART_FIELDS, jdUtOf, type Chart, type ClockMoment } from '../chart';
import { foldText } from '../fold-text';
import { LIMITS } from '../limits';
import { remembered } from '../remembered';
import { clockTime, ephemerisDate, optional, problemsOf, text, type FieldProblemCode, type Rule } from '../rules';
import type { ChartEntry, EntryFault, EntryFields, EntryProblem, FileRecord } from './entry';

export interface ChartImport {
    chart: Omit<Chart, 'id' | 'createdAt' | 'updatedAt'>;
    note?: string;
}

type Birth = ClockMoment & Pick<Chart, 'name' | 'lat' | 'lon'>;

const UNDECODABLE = '\ufffd';
const NOTE = optional(text(LIMITS.note));

const codeOf = (rule: Rule<unknown>, value: unknown): FieldProblemCode | undefined => problemsOf(rule, value)[0]?.code;

export function faultsOf(fields: EntryFields): EntryFault[] {
    const faults: EntryFault[] = [];
    const name = codeOf(CHART_FIELDS.name, fields.name);
    const date = codeOf(ephemerisDate, fields.date);
    if (name) faults.push(name === 'tooLong' ? 'nameTooLong' : 'missingName');
    if (date) faults.push(date === 'dateOutOfRange' ? date : 'unreadableDate');
    if (!fields.timeUnknown && codeOf(clockTime, `2000-01-01T${fields.time}`)) faults.push('unreadableTime');
    if (codeOf(CHART_FIELDS.lat, fields.lat) || codeOf(CHART_FIELDS.lon, fields.lon)) faults.push('missingCoordinates');
    if (codeOf(CHART_FIELDS.utcOffsetMinutes, fields.utcOffsetMinutes)) faults.push('missingZone');
    if (codeOf(CHART_FIELDS.placeName, fields.placeName)) faults.push('placeTooLong');
    if (codeOf(NOTE, fields.note)) faults.push('noteTooLong');
    return faults;
}

/** For fields without faults. */
function birthOf(fields: EntryFields): Birth {
    const { name, date, time, timeUnknown, utcOffsetMinutes, lat, lon } = fields as Required<EntryFields>;
    return {
        name,
        datetimeLocal: `${date}T${timeUnknown ? '12:00:00' : time}`,
        timeUnknown,
        utcOffsetMinutes,
        lat,
        lon,
    };
}

/** The same name in any order or case, the same minute and the same degree on the map make a duplicate. */
function identityOf(birth: Birth): string {
    const words = foldText(birth.name)
        .split(/[\s,]+/)
        .filter(Boolean)
        .sort();
    const minute = Math.round(Math.round(jdUtOf(birth) * SECONDS_PER_DAY) / 60);
    return [minute, Math.round(birth.lat), Math.round(birth.lon), ...words].join();
}

// Kept by object, so that a correction does not work out every other record again.
const storedIdentityOf = remembered(identityOf);
const examine = remembered((fields: EntryFields) => {
    const faults = faultsOf(fields);
    return { faults, identity: faults.length === 0 ? identityOf(birthOf(fields)) : undefined };
});

/** Reviews the records of one file, which it must be given in their order. */
export function createReviewer(stored: readonly Chart[]): (record: FileRecord) => ChartEntry {
    const inStore = new Set(stored.map(storedIdentityOf));
    const inFile = new Set<string>();
    return (record) => {
        const { name, placeName, note } = record.fields;
        const { faults, identity } = examine(record.fields);
        const problems: EntryProblem[] = [...faults];
        if ([name, placeName, note].some((each) => each?.includes(UNDECODABLE))) problems.push('undecodableLetters');
        if (record.julianDayDisagrees) problems.push('julianDayDisagrees');
        if (identity) {
            if (inStore.has(identity)) problems.push('duplicateOfStored');
            else if (inFile.has(identity)) problems.push('duplicateInFile');
            inFile.add(identity);
        }
        return { ...record, problems };
    };
}

/** Corrects the entry that starts on a line. An offset from the user, even the same one, settles its Julian day. */
export function mendEntry(
    entries: readonly ChartEntry[],
    line: number,
    corrections: Partial<EntryFields>,
    stored: readonly Chart[],
): ChartEntry[] {
    const mended = (entry: ChartEntry): FileRecord => ({
        ...entry,
        fields: { ...entry.fields, ...corrections },
        julianDayDisagrees: entry.julianDayDisagrees && corrections.utcOffsetMinutes === undefined,
    });
    return entries.map((entry) => (entry.line === line ? mended(entry) : entry)).map(createReviewer(stored));
}

/** What an entry would be stored as; undefined while it has a fault. */
export function importOf({ fields }: ChartEntry, houseSystem: HouseSystem): ChartImport | undefined {
    if (examine(fields).faults.length > 0) return undefined;
    const { kind, placeName, note } = fields;
    return { chart: { ...birthOf(fields), kind, placeName, offsetTyped: true, houseSystem, memberIds: [] }, note };
}
