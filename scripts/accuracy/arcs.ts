/** The solar arc and the progressed Moon. */
import { progressedPositions } from '@/hamburg/progressions';
import { solarArcDeg } from '@/hamburg/solar-arc';
import { jdUtOfUtc } from './support/instants';
import type { Limit } from './support/tally';
import type { Check } from './support/topics';

interface Case {
    birthUtc: string;
    atUtc: string;
    solarArc: number;
    progressedMoon: number;
}

export const check: Check<Case, { arcsec: Limit }> = ({ cases, tolerance }, tally) => {
    for (const { birthUtc, atUtc, solarArc, progressedMoon } of cases) {
        const [jdUt, atJdUt] = [jdUtOfUtc(birthUtc), jdUtOfUtc(atUtc)];
        const where = `born ${birthUtc}, at ${atUtc}`;
        const { moon } = progressedPositions({ jdUt, lat: 0, lon: 0 }, atJdUt);
        tally.angle('solarArc', solarArcDeg(jdUt, atJdUt), solarArc, tolerance.arcsec, where);
        tally.angle('progressedMoon', moon?.lonDeg, progressedMoon, tolerance.arcsec, where);
    }
};
