/** Every eclipse of a range, with its kind and its greatest moment. */
import { eclipsesBetween, type Eclipse } from '@/astronomy/eclipses';
import { jdTtOfUtc } from './support/instants';
import type { Limit } from './support/tally';
import type { Check } from './support/topics';

type Listed = Omit<Eclipse, 'lonDeg'>;

interface Case {
    fromUtc: string;
    toUtc: string;
    eclipses: Listed[];
}

const timeOf = ({ jdTt }: Listed) => jdTt;
const kindOf = ({ body, kind }: Listed) => `${body} ${kind}`;

export const check: Check<Case, { seconds: Limit }> = ({ cases, tolerance }, tally) => {
    for (const { fromUtc, toUtc, eclipses } of cases) {
        const found = eclipsesBetween(jdTtOfUtc(fromUtc), jdTtOfUtc(toUtc));
        tally.moments('eclipse', found.map(timeOf), eclipses.map(timeOf), tolerance.seconds, `from ${fromUtc}`);
        if (found.length !== eclipses.length) continue;
        eclipses.forEach((listed, index) =>
            tally.equal('kind', kindOf(found[index]), kindOf(listed), `JD ${listed.jdTt}`),
        );
    }
};
