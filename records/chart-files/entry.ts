/** One record of a chart file, as it was understood. */

/** A field that could not be read is absent. */
export interface EntryFields {
    name?: string;
    kind: 'natal' | 'event';
    /** `1990-06-15`, Gregorian. */
    date?: string;
    /** `14:30:00`. */
    time?: string;
    timeUnknown: boolean;
    /** East of Greenwich, daylight time included. */
    utcOffsetMinutes?: number;
    placeName?: string;
    lat?: number;
    lon?: number;
    note?: string;
}

export interface FileRecord {
    /** Where it starts in the file, counted from 1. */
    line: number;
    /** Its data as the file has it. */
    source: string;
    fields: EntryFields;
    /** The file's date was Julian, and has been converted. */
    fromJulianCalendar?: boolean;
    /** The offset that the record's Julian day implies, when its zone is missing or says otherwise. */
    julianDayOffsetMinutes?: number;
    julianDayDisagrees?: boolean;
}

/** A record with one of these makes no chart until it is mended. */
export type EntryFault =
    | 'missingName'
    | 'nameTooLong'
    | 'unreadableDate'
    | 'dateOutOfRange'
    | 'unreadableTime'
    | 'missingCoordinates'
    | 'missingZone'
    | 'placeTooLong'
    | 'noteTooLong';

/** A record with only these may be taken as it is, if the user says so. */
const DOUBTS = ['undecodableLetters', 'julianDayDisagrees', 'duplicateOfStored', 'duplicateInFile'] as const;
export type EntryDoubt = (typeof DOUBTS)[number];

export type EntryProblem = EntryFault | EntryDoubt;

export const isDoubt = (problem: string): problem is EntryDoubt => DOUBTS.includes(problem as EntryDoubt);

export interface ChartEntry extends FileRecord {
    problems: EntryProblem[];
}

export interface FileRecords {
    /** One for each record, so that a long file can be read a little at a time. */
    readers: (() => FileRecord)[];
    /** The numbers of the lines that belong to no record, such as a title. */
    ignoredLines: number[];
}
