/** The place of a tool or a setting: one row that names it, and unfolds the town search and the coordinates. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FoldedRow } from '@/components/form/FoldedRow';
import { Button } from '@/components/ui';
import type { Place } from '@/records/place';
import { writeOffset, writePlace } from '@/records/write-place';
import { OffsetField, useOffsetField } from './OffsetField';
import { PlaceFields } from './PlaceFields';
import { usePlaceFields } from './use-place-fields';

interface PlacePickerProps {
    /** "Place" by default. */
    label?: string;
    value: Place;
    /** Called with a whole, sound place only. */
    onChange: (place: Place) => void;
}

export function PlacePicker({ label, value, onChange }: PlacePickerProps): ReactNode {
    const { t } = useTranslation();
    const [unfolded, setUnfolded] = useState(false);
    return (
        <FoldedRow
            icon="map-pin"
            label={label ?? t('places.label')}
            value={writePlace(value)}
            unfolded={unfolded}
            onToggle={() => setUnfolded(!unfolded)}
        >
            <NewPlace
                onDone={(place) => {
                    setUnfolded(false);
                    onChange(place);
                }}
            />
        </FoldedRow>
    );
}

function NewPlace({ onDone }: { onDone: (place: Place) => void }): ReactNode {
    const { t } = useTranslation();
    const place = usePlaceFields();
    const offset = useOffsetField();
    const apply = (): void => {
        const spot = place.check();
        const utcOffsetMinutes = offset.check();
        if (spot && utcOffsetMinutes !== undefined) onDone({ ...spot, utcOffsetMinutes });
    };
    return (
        <>
            <PlaceFields place={place} onPick={onDone} autoFocus />
            <OffsetField
                field={offset}
                hint={
                    offset.value === undefined
                        ? undefined
                        : t('places.offset.allYear', { offset: writeOffset(offset.value) })
                }
            />
            <Button kind="second" label={t('places.useCoordinates')} onPress={apply} />
        </>
    );
}
