/** A span of whole days, for lists, curves and searches. */
import { addDays, addMonths, isSupportedDate, LAST_YEAR } from '@/astronomy/calendar';
import type { Place } from './place';
import { jdUtAt } from './zones';

/** Two ISO dates. Both days belong to it. */
export interface DateRange {
    from: string;
    to: string;
}

export type RangeProblem = 'out-of-range' | 'reversed' | 'too-long';

/** A range may end on the anniversary of its first day. */
export function rangeProblem({ from, to }: DateRange, maxYears: number): RangeProblem | undefined {
    if (!isSupportedDate(from) || !isSupportedDate(to)) return 'out-of-range';
    if (to < from) return 'reversed';
    return to > addMonths(from, 12 * maxYears) ? 'too-long' : undefined;
}

/** So many months from a date, cut short where the ephemeris ends. */
export function monthsFrom(from: string, months: number): DateRange {
    const to = addDays(addMonths(from, months), -1);
    return { from, to: isSupportedDate(to) ? to : `${LAST_YEAR}-12-31` };
}

/** From the midnight that opens the first day to the one that closes the last, on the clocks of a place. */
export function rangeJdUt({ from, to }: DateRange, place: Place): [fromJdUt: number, toJdUt: number] {
    return [jdUtAt(place, `${from}T00:00:00`), jdUtAt(place, `${addDays(to, 1)}T00:00:00`)];
}
