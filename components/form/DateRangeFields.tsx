/** Two typed dates: `const range = useDateRange(monthsFrom(today, 12), 10)`, then `<DateRangeFields range={range} />`. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Notice } from '@/components/ui';
import { rangeProblem, type DateRange, type RangeProblem } from '@/records/date-range';
import { DateField, useDateField, type TypedDate } from './DateField';
import { FieldRow } from './FieldRow';

export interface TypedRange {
    from: TypedDate;
    to: TypedDate;
    maxYears: number;
    /** Absent while a date or the range is wrong. */
    value?: DateRange;
    /** What is wrong with two dates that are each sound. */
    problem?: RangeProblem;
    set: (range: DateRange) => void;
    /** For a submit: shows every error, and gives the value. */
    check: () => DateRange | undefined;
}

export function useDateRange(initial: DateRange, maxYears: number): TypedRange {
    const from = useDateField(initial.from);
    const to = useDateField(initial.to);
    const typed = from.value && to.value ? { from: from.value, to: to.value } : undefined;
    const problem = typed && rangeProblem(typed, maxYears);
    const value = problem ? undefined : typed;
    return {
        from,
        to,
        maxYears,
        value,
        problem,
        set(range) {
            from.set(range.from);
            to.set(range.to);
        },
        check() {
            from.check();
            to.check();
            return value;
        },
    };
}

export function DateRangeFields({ range }: { range: TypedRange }): ReactNode {
    const { t } = useTranslation();
    const { from, to, problem, maxYears } = range;
    const messages: Record<RangeProblem, string> = {
        'out-of-range': t('common.outOfRange'),
        reversed: t('form.range.reversed'),
        'too-long': t('form.range.tooLong', { years: maxYears }),
    };
    return (
        <Column gap="sm">
            <FieldRow>
                <DateField field={from} label={t('form.range.from')} />
                <DateField field={to} label={t('form.range.to')} />
            </FieldRow>
            {problem && <Notice kind="error" text={messages[problem]} />}
        </Column>
    );
}
