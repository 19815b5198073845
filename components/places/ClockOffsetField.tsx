/** A clock time's offset: where it came from, the question that a clock change raises, and the way back to the zone. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Choice, Column, Notice } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { writeOffset } from '@/records/write-place';
import { OffsetField } from './OffsetField';
import { useAtlas } from './use-atlas';
import type { ClockOffset } from './use-clock-offset';
import type { Spot, TypedPlace } from './use-place-fields';

interface ClockOffsetFieldProps {
    offset: ClockOffset;
    place: TypedPlace;
    /** The form was submitted, so an open question is an error. */
    submitted: boolean;
}

export function ClockOffsetField({ offset, place, submitted }: ClockOffsetFieldProps): ReactNode {
    const { t } = useTranslation();
    const { field, source, zone } = offset;
    const zoneTexts = zone?.offsets.map(({ utcOffsetMinutes }) => writeOffset(utcOffsetMinutes)) ?? [];
    return (
        <Column gap="xs">
            <OffsetField
                field={field}
                hint={
                    source && field.value !== undefined
                        ? t(`places.source.${source}`, { offset: writeOffset(field.value) })
                        : t('places.source.none')
                }
            />
            {zone && source === 'typed' && (
                <Button
                    kind="third"
                    icon="rotate-ccw"
                    label={t('places.followZone', { offset: zoneTexts.join(' / ') })}
                    onPress={offset.followZone}
                />
            )}
            {zone && zone.status !== 'ok' && source !== 'typed' && (
                <Notice
                    kind={submitted && field.value === undefined ? 'error' : 'info'}
                    text={t(`places.change.${zone.status}`)}
                >
                    <Choice
                        label={t('places.change.which')}
                        bare
                        options={zone.offsets.map(({ utcOffsetMinutes }, index) => ({
                            value: utcOffsetMinutes,
                            label: t(index === 0 ? 'places.change.before' : 'places.change.after', {
                                offset: zoneTexts[index],
                            }),
                        }))}
                        value={field.value}
                        onChange={offset.answer}
                    />
                </Notice>
            )}
            {place.value && !place.value.timeZone && source !== 'typed' && (
                <NearestZone spot={place.value} onAdopt={place.adoptZone} />
            )}
        </Column>
    );
}

/** Offers typed coordinates the zone of the nearest town. It may lie across a border, so the user decides. */
function NearestZone({ spot: { lat, lon }, onAdopt }: { spot: Spot; onAdopt: TypedPlace['adoptZone'] }): ReactNode {
    const { t } = useTranslation();
    const language = useLanguage();
    const nearest = useAtlas(true).atlas?.nearest({ lat, lon }, language);
    return (
        nearest && (
            <Button
                kind="third"
                icon="clock"
                label={t('places.nearestZone', { town: nearest.town })}
                onPress={() => onAdopt(nearest.place.timeZone)}
            />
        )
    );
}
