/** The first 200 passes of a condition through its orb. */
import type { Coordinates } from '@/astronomy/bodies';
import type { Dial } from '@/hamburg/dials';
import type { PointKey } from '@/hamburg/points';
import { searchPasses } from '@/hamburg/search';
import { finish } from '@/hamburg/task';
import { jdUtOfUtc } from './support/instants';
import type { Limit } from './support/tally';
import type { Check } from './support/topics';

type Name = PointKey | 'meanNode' | 'trueNode';

type Case = ({ point: Name; degree: number } | { picture: Name[]; degree?: undefined }) &
    Coordinates & { dial: Dial; orbDeg: number; fromUtc: string; toUtc: string; passes: [string, string][] };

export const check: Check<Case, { seconds: Limit }> = ({ cases, tolerance }, tally) => {
    for (const search of cases) {
        const { dial, orbDeg, degree, fromUtc, toUtc, passes } = search;
        const names = 'picture' in search ? search.picture : [search.point];
        const terms = names.map((name) => ({ key: name === 'meanNode' || name === 'trueNode' ? 'node' : name }));
        const sky = { place: search, options: { trueNode: names.includes('trueNode') } };
        const span = { fromJdUt: jdUtOfUtc(fromUtc), toJdUt: jdUtOfUtc(toUtc) };
        const { items } = finish(searchPasses({ terms, targetDeg: degree, dial, orbDeg }, sky, span));
        (['entry', 'exit'] as const).forEach((end, side) => {
            const found = items.map((pass) => pass[`${end}JdUt`]);
            const expected = passes.map((pass) => jdUtOfUtc(pass[side]));
            tally.moments(end, found, expected, tolerance.seconds, `${names.join(', ')} from ${fromUtc}`);
        });
    }
};
