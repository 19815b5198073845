/** A typed year, between buttons for the one before and the one after. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FIRST_YEAR, LAST_YEAR } from '@/astronomy/calendar';
import { TypedField } from '@/components/form/TypedField';
import { useTyped, type Typed } from '@/components/form/use-typed';
import { IconButton, Inline } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import { readWholeNumber } from '@/records/read-whole-number';

const YEARS = { min: FIRST_YEAR, max: LAST_YEAR };
const YEAR_DIGITS = 4;

/** It starts at the present year. */
export function useYearField(): Typed<number> {
    return useTyped(parseInt(useToday(), 10), (text) => readWholeNumber(text, YEARS), String);
}

export function YearField({ field }: { field: Typed<number> }): ReactNode {
    const { t } = useTranslation();
    const { value = NaN, text, problem, shownProblem } = field;
    const dueProblem = text.length >= YEAR_DIGITS ? problem : shownProblem;
    const advice = t('returns.year.advice', YEARS);
    return (
        <Inline top>
            <IconButton
                icon="chevron-left"
                label={t('returns.year.previous')}
                disabled={!(value > YEARS.min)}
                onPress={() => field.set(value - 1)}
                raised
            />
            <TypedField
                field={field}
                label={t('returns.year.label')}
                keyboardType="number-pad"
                selectTextOnFocus
                hint={problem && advice}
                error={dueProblem && (dueProblem === 'out-of-range' ? `${t('common.outOfRange')}. ${advice}` : advice)}
                bare
                centred
                fill
            />
            <IconButton
                icon="chevron-right"
                label={t('returns.year.next')}
                disabled={!(value < YEARS.max)}
                onPress={() => field.set(value + 1)}
                raised
            />
        </Inline>
    );
}
