/** All that the search form holds, and the query that it makes. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';
import { useDateRange, type TypedRange } from '@/components/form/DateRangeFields';
import { useTimeField, type TypedTime } from '@/components/form/TimeField';
import { changesWithTime } from '@/hamburg/condition';
import type { Span } from '@/hamburg/scan';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { useSky } from '@/hooks/use-sky';
import { useToday } from '@/hooks/use-today';
import { monthsFrom, rangeJdUt, type DateRange } from '@/records/date-range';
import type { Place } from '@/records/place';
import { jdUtAt } from '@/records/zones';
import { conditionTitle, type SearchQuery } from './search-query';
import { useConditionFields, type TypedCondition } from './use-condition-fields';

const MAX_YEARS = 5;

export interface TypedSearch {
    condition: TypedCondition;
    range: TypedRange;
    startTime: TypedTime;
    place: Place;
    setPlace: (place: Place) => void;
    /** An orbit is still on its way. */
    pending: boolean;
    /** What forbids a search although each field is sound. */
    problem?: 'no-orbit' | 'nothing-moves';
    /** For a submit: shows every error, and gives the query. */
    check: () => SearchQuery | undefined;
}

/** It ends on the last day's last second, so that no hit is dated the day after. */
function spanOf(range: DateRange, startTime: string, place: Place): Span {
    const [, midnightJdUt] = rangeJdUt(range, place);
    return { fromJdUt: jdUtAt(place, `${range.from}T${startTime}`), toJdUt: midnightJdUt - 1 / SECONDS_PER_DAY };
}

export function useSearchForm(initialChartId?: string): TypedSearch {
    const { t } = useTranslation();
    const condition = useConditionFields(initialChartId);
    const range = useDateRange(monthsFrom(useToday(), 12), MAX_YEARS);
    const startTime = useTimeField('00:00:00');
    const [place, setPlace] = useState(useDefaultPlace());

    const { terms, natal, value } = condition;
    const held = terms.filter((term) => term.natal);
    const movingKeys = terms.filter((term) => !term.natal).map(({ key }) => key);
    const span = range.value && startTime.value ? spanOf(range.value, startTime.value, place) : undefined;
    const { sky, smallBodies } = useSky(place, movingKeys, span);
    const { missing, pending } = smallBodies;

    let problem: TypedSearch['problem'];
    if (missing.length > 0) problem = 'no-orbit';
    else if (value && !pending && !changesWithTime(value, sky)) problem = 'nothing-moves';

    function check(): SearchQuery | undefined {
        for (const field of [condition.degree, condition.orb, range, startTime]) field.check();
        if (!value || !span || problem) return undefined;
        return {
            title: conditionTitle(t, terms, value),
            condition: value,
            sky,
            span,
            place,
            chartName: held.length > 0 ? natal.chart?.name : undefined,
            uncertain: held.some(({ key }) => natal.positions[key]?.uncertaintyDeg),
        };
    }
    return { condition, range, startTime, place, setPlace, pending: pending || natal.pending, problem, check };
}
