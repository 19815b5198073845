/** A typed date: `const date = useDateField('1990-06-15')`, then `<DateField field={date} />`. */
import { useCalendars, useLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, type FieldProps } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { dateText } from '@/i18n/format';
import { readDate, type DateOrder, type DateProblem } from '@/records/read-date';
import { dateOrderOf } from './date-order';
import { TypedField } from './TypedField';
import { useTyped, type Typed } from './use-typed';

type Problem = DateProblem | 'ambiguous-date';

/** Its value is an ISO date. */
export type TypedDate = Typed<string, Problem>;

function useDateOrder(): DateOrder {
    const [{ regionCode }] = useLocales();
    const [{ timeZone }] = useCalendars();
    return dateOrderOf(useLanguage(), regionCode, timeZone);
}

export function useDateField(initial?: string): TypedDate {
    const order = useDateOrder();
    return useTyped<string, Problem>(
        initial,
        (text) => readDate(text, order),
        (date) => (order === 'day-first' ? date.split('-').reverse().join('/') : date),
    );
}

export function DateField({ field, fill, ...props }: Partial<FieldProps> & { field: TypedDate }): ReactNode {
    const { t } = useTranslation();
    const order = useDateOrder();
    const reading = readDate(field.text, order);
    const { value, shownProblem } = field;
    return (
        <Column gap="xs" fill={fill}>
            <TypedField
                field={field}
                label={t('form.date.label')}
                placeholder={t(`form.date.pattern.${order}`)}
                {...props}
                hint={value ? dateText(t, value) : 'dayFirst' in reading ? t('form.date.ambiguous-date') : props.hint}
                error={
                    shownProblem
                        ? t(shownProblem === 'year-out-of-range' ? 'common.outOfRange' : `form.date.${shownProblem}`)
                        : props.error
                }
            />
            {'dayFirst' in reading && (
                <ChipRow label={t('form.date.ambiguous-date')} bare>
                    {[reading.dayFirst, reading.monthFirst].map((date) => (
                        <Chip key={date} role="button" label={dateText(t, date)} onPress={() => field.type(date)} />
                    ))}
                </ChipRow>
            )}
        </Column>
    );
}
