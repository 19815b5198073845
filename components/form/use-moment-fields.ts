/** What a form holds for a date, a time, a place and the offset of its clocks. Show it with `MomentFields`. */
import { useState } from 'react';
import { useClockOffset, type ClockOffset, type StoredOffset } from '@/components/places/use-clock-offset';
import { usePlaceFields, type Spot, type TypedPlace } from '@/components/places/use-place-fields';
import type { ClockMoment } from '@/records/chart';
import type { Place } from '@/records/place';
import { useDateField, type TypedDate } from './DateField';
import { useTimeField, type TypedTime } from './TimeField';

const NOON = '12:00:00';

export interface PlacedMoment extends ClockMoment {
    place: Place;
    offsetTyped: boolean;
}

export interface TypedMoment {
    date: TypedDate;
    time: TypedTime;
    timeUnknown: boolean;
    setTimeUnknown: (unknown: boolean) => void;
    place: TypedPlace;
    offset: ClockOffset;
    /** Absent until every field is sound. */
    value: PlacedMoment | undefined;
    /** Something differs from what the form opened with. */
    edited: boolean;
    submitted: boolean;
    /** For a submit: shows every error, and gives the value. */
    check: () => PlacedMoment | undefined;
}

/** Whatever is not touched comes back exactly as it was given. */
export function useMomentFields(stored?: ClockMoment & StoredOffset, initialPlace?: Spot): TypedMoment {
    const [storedDate, storedTime] = stored?.datetimeLocal.split('T') ?? [];
    const date = useDateField(storedDate);
    const time = useTimeField(stored?.timeUnknown && storedTime === NOON ? undefined : storedTime);
    const [timeUnknown, setTimeUnknown] = useState(stored?.timeUnknown ?? false);
    const place = usePlaceFields(initialPlace);
    const clock = date.value && `${date.value}T${(!timeUnknown && time.value) || NOON}`;
    const offset = useClockOffset(place.value, clock, stored);
    const [submitted, setSubmitted] = useState(false);

    const texts = [
        date.text,
        time.text,
        timeUnknown,
        place.name,
        place.lat.text,
        place.lon.text,
        offset.field.text,
    ].join();
    const [openingTexts] = useState(texts);

    const utcOffsetMinutes = offset.field.value;
    const value =
        date.value && (timeUnknown || time.value) && place.value && utcOffsetMinutes !== undefined
            ? {
                  datetimeLocal: `${date.value}T${time.value ?? NOON}`,
                  timeUnknown,
                  utcOffsetMinutes,
                  offsetTyped: offset.source === 'typed',
                  place: { ...place.value, utcOffsetMinutes },
              }
            : undefined;
    return {
        date,
        time,
        timeUnknown,
        setTimeUnknown,
        place,
        offset,
        value,
        edited: texts !== openingTexts,
        submitted,
        check() {
            setSubmitted(true);
            for (const part of [date, time, place, offset.field]) part.check();
            return value;
        },
    };
}
