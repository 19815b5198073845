/** What a form holds for a place. A town's name, coordinates and zone stand or fall together. */
import { useState } from 'react';
import type { Place } from '@/records/place';
import { useCoordinateField, type TypedCoordinate } from './CoordinateField';

/** A place before its offset is known. */
export type Spot = Omit<Place, 'utcOffsetMinutes'>;

export interface TypedPlace {
    name: string;
    lat: TypedCoordinate;
    lon: TypedCoordinate;
    /** Absent while a coordinate is empty or wrong. */
    value: Spot | undefined;
    typeName: (name: string) => void;
    pick: (spot: Spot) => void;
    /** Gives typed coordinates a zone, until they are changed. */
    adoptZone: (timeZone: string | undefined) => void;
    check: () => Spot | undefined;
}

export function usePlaceFields(initial?: Partial<Spot>): TypedPlace {
    const [name, setName] = useState(initial?.name);
    const [timeZone, setTimeZone] = useState(initial?.timeZone);
    const lat = useCoordinateField('lat', initial?.lat);
    const lon = useCoordinateField('lon', initial?.lon);
    // Any other name is the user's own label for typed coordinates, and stays.
    const [isTown, setIsTown] = useState(!!initial?.name && !!initial.timeZone);

    const leaveTown = (): void => {
        if (isTown) setName(undefined);
        setIsTown(false);
        setTimeZone(undefined);
    };
    const leavingTown = (field: TypedCoordinate): TypedCoordinate => ({
        ...field,
        type(text) {
            leaveTown();
            field.type(text);
        },
        flip() {
            leaveTown();
            field.flip();
        },
    });
    const value =
        lat.value === undefined || lon.value === undefined
            ? undefined
            : { name: name?.trim() || undefined, lat: lat.value, lon: lon.value, timeZone };
    return {
        name: name ?? '',
        lat: leavingTown(lat),
        lon: leavingTown(lon),
        value,
        typeName(text) {
            if (isTown) {
                leaveTown();
                lat.set(undefined);
                lon.set(undefined);
            }
            setName(text);
        },
        pick(spot) {
            setName(spot.name);
            setTimeZone(spot.timeZone);
            setIsTown(!!spot.name);
            lat.set(spot.lat);
            lon.set(spot.lon);
        },
        adoptZone: setTimeZone,
        check() {
            lat.check();
            lon.check();
            return value;
        },
    };
}
