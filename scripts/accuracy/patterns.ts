/** How many patterns of each kind the engine finds among given longitudes. */
import { findAspects } from '@/hamburg/aspects';
import { findMidpoints } from '@/hamburg/axes';
import { indexDial } from '@/hamburg/dial-index';
import type { Dial } from '@/hamburg/dials';
import { findPictures } from '@/hamburg/pictures';
import { onRing } from '@/hamburg/points';
import { findSymmetries, findTriples } from '@/hamburg/symmetries';
import type { Limit } from './support/tally';
import type { Check } from './support/topics';

const FINDERS = {
    aspects: findAspects,
    midpoints: findMidpoints,
    pictures: findPictures,
    symmetries: findSymmetries,
    triples: findTriples,
};
type List = keyof typeof FINDERS;

interface Case {
    dial: Dial;
    orbDeg: number;
    longitudes: Record<string, number>;
    counts: Record<List, number>;
}

export const check: Check<Case, { count: Limit }> = ({ cases, tolerance }, tally) => {
    cases.forEach(({ dial, orbDeg, longitudes, counts }, place) => {
        const positions = Object.fromEntries(
            Object.entries(longitudes).map(([name, lonDeg]) => [name === 'meanNode' ? 'node' : name, { lonDeg }]),
        );
        const index = indexDial(onRing(positions), { dial, orbDeg });
        for (const [list, count] of Object.entries(counts)) {
            const error = FINDERS[list as List](index).length - count;
            tally.measure(list, error, tolerance.count, '', `case ${place + 1}, ${dial}° dial`);
        }
    });
};
