/** A typed clock time: `const time = useTimeField('14:30:00')`, then `<TimeField field={time} />`. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/ui';
import { readTime, type TimeProblem } from '@/records/read-time';
import { timeInWords, writeTime } from './time-in-words';
import { TypedField } from './TypedField';
import { useTyped, type Typed } from './use-typed';

/** Its value is `14:30:00`. */
export type TypedTime = Typed<string, TimeProblem>;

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
