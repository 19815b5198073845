/** The solar return of a year, and every lunar return of a month. */
import { lunarReturnsJdUt, solarReturnJdUt, type Luminary } from '@/hamburg/returns';
import { monthsFrom, rangeJdUt } from '@/records/date-range';
import { jdUtOfUtc } from './support/instants';
import type { Limit } from './support/tally';
import type { Check } from './support/topics';

interface Case {
    body: Luminary;
    birthUtc: string;
    year: number;
    month?: number;
    returnsUtc: string[];
}

const GREENWICH = { lat: 0, lon: 0, utcOffsetMinutes: 0 };

function returnsOf({ body, birthUtc, year, month }: Case): number[] {
    const birthJdUt = jdUtOfUtc(birthUtc);
    if (body === 'sun') return [solarReturnJdUt(birthJdUt, year - parseInt(birthUtc, 10))];
    const range = monthsFrom(`${year}-${String(month).padStart(2, '0')}-01`, 1);
    return lunarReturnsJdUt(birthJdUt, ...rangeJdUt(range, GREENWICH));
}

export const check: Check<Case, { seconds: Limit }> = ({ cases, tolerance }, tally) => {
    for (const wanted of cases) {
        const where = `born ${wanted.birthUtc}, in ${wanted.year}`;
        tally.moments(wanted.body, returnsOf(wanted), wanted.returnsUtc.map(jdUtOfUtc), tolerance.seconds, where);
    }
};
