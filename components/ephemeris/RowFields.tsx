/** Which moments an ephemeris lists: their start, step and number, their time of day and its clock. */
import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isSupportedDate } from '@/astronomy/calendar';
import { DateField, useDateField, type TypedDate } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { TimeField, useTimeField, type TypedTime } from '@/components/form/TimeField';
import { TypedField } from '@/components/form/TypedField';
import { useTyped, type Typed } from '@/components/form/use-typed';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Card, Choice } from '@/components/ui';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { useToday } from '@/hooks/use-today';
import { dateText, timeText } from '@/i18n/format';
import type { Place } from '@/records/place';
import { readWholeNumber } from '@/records/read-whole-number';
import { writePlace } from '@/records/write-place';
import { ROW_COUNTS, rowClocks, type Step } from './ephemeris-model';

const FIRST_ROW_COUNT = 31;

const CLOCKS = ['universal', 'local'] as const;
type Clock = (typeof CLOCKS)[number];

interface Rows {
    start: TypedDate;
    time: TypedTime;
    count: Typed<number>;
    step: Step;
    setStep: (step: Step) => void;
    clock: Clock;
    setClock: (clock: Clock) => void;
    /** It keeps the chosen clock. */
    place: Place;
    setPlace: (place: Place) => void;
    /** Empty while anything is wrong. */
    clocks: readonly string[];
    /** How many rows the ephemeris covers, when it does not cover them all. */
    fitting?: number;
    /** Shows every error, and tells whether there is none. */
    check: () => boolean;
}

export function useRowFields(): Rows {
    const start = useDateField(useToday());
    const time = useTimeField('00:00:00');
    const count = useTyped(FIRST_ROW_COUNT, (text) => readWholeNumber(text, ROW_COUNTS), String);
    const [step, setStep] = useState<Step>('day');
    const [clock, setClock] = useState<Clock>('universal');
    const [chosenPlace, setPlace] = useState(useDefaultPlace());
    const place = clock === 'local' ? chosenPlace : { ...chosenPlace, timeZone: undefined, utcOffsetMinutes: 0 };
    const first = start.value && time.value && `${start.value}T${time.value}`;
    const { clocks, fitting } = useMemo(() => {
        const wanted = first && count.value ? rowClocks(first, step, count.value) : [];
        const covered = wanted.filter(isSupportedDate).length;
        return covered < wanted.length ? { clocks: [], fitting: covered } : { clocks: wanted };
    }, [first, step, count.value]);
    const check = (): boolean => {
        [start, time, count].forEach((field) => field.check());
        return clocks.length > 0;
    };
    return { start, time, count, step, setStep, clock, setClock, place, setPlace, clocks, fitting, check };
}

/** The dates, over their time of day. The place is named whenever the table depends on it. */
export function rowsSummary(
    t: TFunction,
    { clocks, clock, place }: Rows,
    withAngles: boolean,
): { label: string; value: string } {
    if (clocks.length === 0) return { label: t('ephemeris.title'), value: t('ephemeris.setDates') };
    const [from, to] = [clocks[0], clocks[clocks.length - 1]].map((row) => dateText(t, row, 'shortMonth'));
    const wording = clock === 'universal' && withAngles ? 'universalWithAngles' : clock;
    return {
        label: t(`ephemeris.at.${wording}`, { time: timeText(clocks[0]), place: writePlace(place) }),
        value: `${from} – ${to}`,
    };
}

export function RowFields({ rows }: { rows: Rows }): ReactNode {
    const { t } = useTranslation();
    const advice = t('ephemeris.rows.advice', ROW_COUNTS);
    return (
        <Card>
            <FieldRow>
                <DateField field={rows.start} label={t('ephemeris.start')} />
                <TimeField field={rows.time} />
            </FieldRow>
            <TypedField
                field={rows.count}
                label={t('ephemeris.rows.label')}
                keyboardType="number-pad"
                hint={advice}
                error={rows.count.shownProblem && advice}
            />
            <Choice
                label={t('ephemeris.clock.label')}
                options={CLOCKS.map((value) => ({ value, label: t(`ephemeris.clock.${value}`) }))}
                value={rows.clock}
                onChange={rows.setClock}
            />
            <PlacePicker value={rows.place} onChange={rows.setPlace} />
        </Card>
    );
}
