/** Types the date, time and place of the moving rings. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, useDateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { TimeField, useTimeField } from '@/components/form/TimeField';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Button, Dialog } from '@/components/ui';
import { useServices } from '@/contexts/services';
import type { Chart } from '@/records/chart';
import { clocksOfChart, momentChart } from '@/records/moment-chart';
import { jdUtAt } from '@/records/zones';
import { presentMoment } from './use-forecast-state';

interface MomentDialogProps {
    moment: Chart;
    onChoose: (moment: Chart) => void;
    onClose: () => void;
}

export function MomentDialog({ moment, onChoose, onClose }: MomentDialogProps): ReactNode {
    const { t } = useTranslation();
    const { now } = useServices();
    const date = useDateField(moment.datetimeLocal.slice(0, 10));
    const time = useTimeField(moment.datetimeLocal.slice(11));
    const [place, setPlace] = useState(clocksOfChart(moment));

    const choose = (chosen: Chart): void => {
        onChoose(chosen);
        onClose();
    };
    const apply = (): void => {
        const [day, clock] = [date.check(), time.check()];
        if (day && clock) choose(momentChart('', jdUtAt(place, `${day}T${clock}`), place));
    };
    return (
        <Dialog
            title={t('forecast.moment.title')}
            confirmLabel={t('common.apply')}
            onConfirm={apply}
            onCancel={onClose}
        >
            <FieldRow>
                <DateField field={date} onSubmitEditing={apply} selectTextOnFocus />
                <TimeField field={time} onSubmitEditing={apply} selectTextOnFocus />
            </FieldRow>
            <PlacePicker value={place} onChange={setPlace} />
            <Button
                kind="third"
                icon="clock"
                label={t('forecast.moment.now')}
                onPress={() => choose(presentMoment(now(), place))}
            />
        </Dialog>
    );
}
