/** The fields of one record, while the user corrects them. */
import { useState } from 'react';
import { useDateField, type TypedDate } from '@/components/form/DateField';
import { useTimeField, type TypedTime } from '@/components/form/TimeField';
import { useOffsetField, type TypedOffset } from '@/components/places/OffsetField';
import { usePlaceFields, type TypedPlace } from '@/components/places/use-place-fields';
import type { EntryFault, EntryFields } from '@/records/chart-files/entry';
import { faultsOf } from '@/records/chart-files/review';
import { offsetsOfClock } from '@/records/zones';

type PlainFields = Required<Pick<EntryFields, 'name' | 'note' | 'timeUnknown'>>;

export interface MendForm extends PlainFields {
    change: (changes: Partial<PlainFields>) => void;
    edited: boolean;
    date: TypedDate;
    time: TypedTime;
    place: TypedPlace;
    offset: TypedOffset;
    /** What the clocks of a picked town kept then: two offsets during a change of time. */
    townOffsetsMinutes: number[];
    /** The offset is left empty, and the town's serves. */
    followsTown: boolean;
    /** What still stands in the way, once the form has been submitted. */
    shownFaults: EntryFault[];
    /** For a submit: shows the errors if there are any, else gives the fields. */
    check: () => EntryFields | undefined;
}

export function useMendForm(given: EntryFields): MendForm {
    const [plain, setPlain] = useState({
        name: given.name ?? '',
        note: given.note ?? '',
        timeUnknown: given.timeUnknown,
    });
    const [submitted, setSubmitted] = useState(false);
    const date = useDateField(given.date);
    const time = useTimeField(given.time);
    const place = usePlaceFields({ name: given.placeName, lat: given.lat, lon: given.lon });
    const offset = useOffsetField(given.utcOffsetMinutes);

    const clock = plain.timeUnknown ? '12:00:00' : time.value;
    const zone =
        place.value && date.value && clock
            ? offsetsOfClock({ ...place.value, utcOffsetMinutes: 0 }, `${date.value}T${clock}`).offsets
            : [];
    const townOffsetsMinutes = zone.filter(({ source }) => source !== 'fixed').map((each) => each.utcOffsetMinutes);
    const followsTown = offset.problem === 'empty' && townOffsetsMinutes.length === 1;
    const fields: EntryFields = {
        kind: given.kind,
        name: plain.name.trim() || undefined,
        date: date.value,
        time: time.value,
        timeUnknown: plain.timeUnknown,
        utcOffsetMinutes: followsTown ? townOffsetsMinutes[0] : offset.value,
        placeName: place.value?.name,
        lat: place.lat.value,
        lon: place.lon.value,
        note: plain.note.trim() || undefined,
    };
    const faults = faultsOf(fields);
    const texts = JSON.stringify([
        plain,
        place.name,
        [date, time, place.lat, place.lon, offset].map(({ text }) => text),
    ]);
    const [firstTexts] = useState(texts);
    return {
        ...plain,
        change: (changes) => setPlain({ ...plain, ...changes }),
        edited: texts !== firstTexts,
        date,
        time,
        place,
        offset: followsTown ? { ...offset, shownProblem: undefined } : offset,
        townOffsetsMinutes,
        followsTown,
        shownFaults: submitted ? faults : [],
        check() {
            setSubmitted(true);
            [date, time, place, offset].forEach((field) => field.check());
            return faults.length === 0 ? fields : undefined;
        },
    };
}
