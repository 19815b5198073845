/** A typed clock time: `const time = useTimeField('14:30:00')`, then `<TimeField field={time} />`. */
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/ui';
import { readTime, type TimeProblem } from '@/records/read-time';
import { TypedField } from './TypedField';
import { useTyped, type Typed } from './use-typed';

/** Its value is `14:30:00`. */
export type TypedTime = Typed<string, TimeProblem>;

const QUARTERS = ['night', 'morning', 'afternoon', 'evening'] as const;

const writeTime = (time: string): string => time.replace(/:00$/, '');

/** With the part of the day, so that a forgotten "pm" shows. */
function timeInWords(t: TFunction, time: string): string {
    return t(`form.time.${QUARTERS[Math.floor(parseInt(time, 10) / 6)]}`, { time: writeTime(time) });
}

export function useTimeField(initial?: string): TypedTime {
    return useTyped(initial, readTime, writeTime);
}

export function TimeField({ field, ...props }: Partial<FieldProps> & { field: TypedTime }): ReactNode {
    const { t } = useTranslation();
    return (
        <TypedField
            field={field}
            label={t('form.time.label')}
            placeholder={t('form.time.pattern')}
            {...props}
            hint={field.value ? timeInWords(t, field.value) : props.hint}
            error={field.shownProblem ? t(`form.time.${field.shownProblem}`) : props.error}
        />
    );
}
