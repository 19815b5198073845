/** A file's record in words. What could not be read is left out, and named among its problems. */
import type { TFunction } from 'i18next';
import { countText, dateText } from '@/i18n/format';
import type { EntryFields, EntryProblem } from '@/records/chart-files/entry';
import { LIMITS } from '@/records/limits';
import { writeLatitude, writeLongitude, writeOffset } from '@/records/write-place';

const LONGEST: Partial<Record<EntryProblem, number>> = {
    nameTooLong: LIMITS.name.max,
    placeTooLong: LIMITS.placeName.max,
    noteTooLong: LIMITS.note.max,
};

const dotted = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

export function whenText(t: TFunction, { kind, date, time, timeUnknown, utcOffsetMinutes }: EntryFields): string {
    return dotted(
        kind === 'event' && t('names.kind.event'),
        date && dateText(t, date, 'shortMonth'),
        timeUnknown ? t('names.timeUnknown') : time?.replace(/:00$/, ''),
        utcOffsetMinutes !== undefined && writeOffset(utcOffsetMinutes),
    );
}

export function whereText({ placeName, lat, lon }: EntryFields): string {
    const coordinates = [lat !== undefined && writeLatitude(lat), lon !== undefined && writeLongitude(lon)];
    return dotted(placeName, coordinates.filter(Boolean).join('\u00a0'));
}

export function problemsText(t: TFunction, problems: readonly EntryProblem[]): string {
    return dotted(
        ...problems.map((problem) => t(`data.problem.${problem}`, { max: countText(t, LONGEST[problem] ?? 0) })),
    );
}
