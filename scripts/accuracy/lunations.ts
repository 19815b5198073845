/** Every new and full moon of a range. */
import { lunationsBetween, type Lunation } from '@/astronomy/lunations';
import { jdTtOfUtc } from './support/instants';
import type { Limit } from './support/tally';
import type { Check } from './support/topics';

interface Case {
    fromUtc: string;
    toUtc: string;
    newJdTt: number[];
    fullJdTt: number[];
}

export const check: Check<Case, { seconds: Limit }> = ({ cases, tolerance }, tally) => {
    for (const { fromUtc, toUtc, newJdTt, fullJdTt } of cases) {
        const found = lunationsBetween(jdTtOfUtc(fromUtc), jdTtOfUtc(toUtc));
        const timesOf = (wanted: Lunation['phase']) =>
            found.filter(({ phase }) => phase === wanted).map(({ jdTt }) => jdTt);
        tally.moments('new moon', timesOf('new'), newJdTt, tolerance.seconds, `from ${fromUtc}`);
        tally.moments('full moon', timesOf('full'), fullJdTt, tolerance.seconds, `from ${fromUtc}`);
    }
};
