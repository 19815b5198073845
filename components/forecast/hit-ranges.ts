/** The ranges of the list of dates. A usual one keeps up with the date on the dial; a typed one stays as typed. */
import { addMonths, FIRST_YEAR, isSupportedDate } from '@/astronomy/calendar';
import { HIT_YEARS, type HitRing } from '@/hamburg/hits';
import type { Chart } from '@/records/chart';
import { monthsFrom, type DateRange } from '@/records/date-range';

const MONTHS = { month: 1, year: 12, threeYears: 36, fiveYears: 60, tenYears: 120, life: 12 * HIT_YEARS.directed };
type UsualRange = keyof typeof MONTHS;

/** A list opens on the first. */
export const USUAL_RANGES: Record<HitRing, readonly UsualRange[]> = {
    directed: ['threeYears', 'tenYears', 'life'],
    transit: ['month', 'year', 'fiveYears'],
};

/** A directed contact is still read for a year after its date. */
const MONTHS_BEFORE: Record<HitRing, number> = { directed: 12, transit: 0 };

export interface HitRange extends DateRange {
    usual?: UsualRange;
}

const dateOf = ({ datetimeLocal }: Chart): string => datetimeLocal.slice(0, 10);

/** It looks back no further than the birth. */
export function usualRange(ring: HitRing, usual: UsualRange, chart: Chart, moment: Chart): HitRange {
    const [birth, date] = [dateOf(chart), dateOf(moment)];
    const before = addMonths(date, -MONTHS_BEFORE[ring]);
    const from = usual === 'life' || (before < birth && birth <= date) ? birth : before;
    return { ...monthsFrom(isSupportedDate(from) ? from : `${FIRST_YEAR}-01-01`, MONTHS[usual]), usual };
}

/** The same range for as long as it holds the date, so that stepping or opening a row leaves the list as it is. */
export function rangeKeptUp(ring: HitRing, range: HitRange, chart: Chart, moment: Chart): HitRange {
    const { from, to, usual } = range;
    const date = dateOf(moment);
    return !usual || usual === 'life' || (from <= date && date <= to) ? range : usualRange(ring, usual, chart, moment);
}
