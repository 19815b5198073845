/** The fields of a `useMomentFields`, and the instant that they come to. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { clockFromJdUt } from '@/astronomy/calendar';
import { ClockOffsetField } from '@/components/places/ClockOffsetField';
import { PlaceFields } from '@/components/places/PlaceFields';
import { Column, Field, Notice, SwitchRow } from '@/components/ui';
import { dateText, timeText } from '@/i18n/format';
import { jdUtOf } from '@/records/chart';
import { DateField } from './DateField';
import { FieldRow } from './FieldRow';
import { TimeField } from './TimeField';
import type { TypedMoment } from './use-moment-fields';

export function MomentFields({ moment }: { moment: TypedMoment }): ReactNode {
    const { t } = useTranslation();
    const ut = moment.value && clockFromJdUt(jdUtOf(moment.value));
    return (
        <Column>
            <Column gap="xs">
                <FieldRow>
                    <DateField field={moment.date} />
                    {moment.timeUnknown ? (
                        <Field
                            label={t('form.time.label')}
                            placeholder={t('form.time.unknown')}
                            hint={t('form.time.noonServes')}
                            readOnly
                        />
                    ) : (
                        <TimeField field={moment.time} />
                    )}
                </FieldRow>
                <SwitchRow label={t('form.timeUnknown')} value={moment.timeUnknown} onChange={moment.setTimeUnknown} />
            </Column>
            <PlaceFields place={moment.place} />
            <ClockOffsetField offset={moment.offset} place={moment.place} submitted={moment.submitted} />
            {ut && (
                <Notice kind="success" text={t('form.universalTime', { date: dateText(t, ut), time: timeText(ut) })} />
            )}
        </Column>
    );
}
