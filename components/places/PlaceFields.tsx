import type { ReactNode } from 'react';
import { FieldRow } from '@/components/form/FieldRow';
import type { Place } from '@/records/place';
import { CoordinateField } from './CoordinateField';
import { TownSearch } from './TownSearch';
import type { TypedPlace } from './use-place-fields';

interface PlaceFieldsProps {
    place: TypedPlace;
    /** By default a picked town fills the fields. */
    onPick?: (town: Place) => void;
    autoFocus?: boolean;
}

/** The town search, and the coordinates that stay open under it. */
export function PlaceFields({ place, onPick, autoFocus }: PlaceFieldsProps): ReactNode {
    return (
        <>
            <TownSearch text={place.name} onType={place.typeName} onPick={onPick ?? place.pick} autoFocus={autoFocus} />
            <FieldRow>
                <CoordinateField field={place.lat} />
                <CoordinateField field={place.lon} />
            </FieldRow>
        </>
    );
}
