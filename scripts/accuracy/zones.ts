/** The offset of a clock time in a zone, and whether a clock change repeated or skipped that time. */
import { offsetsOfClock } from '@/records/zones';
import type { Check } from './support/topics';

interface ZoneCase {
    zone: string;
    lon: number;
    local: string;
    status: string;
    offsetsSeconds: number[];
}

export const check: Check<ZoneCase, { seconds: number }> = ({ cases, tolerance }, tally) => {
    for (const { zone, lon, local, status, offsetsSeconds } of cases) {
        const where = `${zone} ${local}`;
        // Should the zone be unknown, the fixed offset serves, and NaN fails the case.
        const found = offsetsOfClock({ lat: 0, lon, timeZone: zone, utcOffsetMinutes: NaN }, local);
        tally.equal('status', found.status, status, where);
        if (!tally.equal('offset count', found.offsets.length, offsetsSeconds.length, where)) continue;
        found.offsets.forEach(({ utcOffsetMinutes }, index) =>
            tally.measure('offset', utcOffsetMinutes * 60 - offsetsSeconds[index], tolerance.seconds, ' s', where),
        );
    }
};
