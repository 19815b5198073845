import { distanceDeg } from '@/astronomy/angles';
import { EPHEMERIS_POINTS, SMALL_BODIES } from '@/astronomy/bodies';
import { motionOf } from '@/astronomy/ephemeris';
import { MOTION_BOUNDS, SEAM_DEG } from '@/astronomy/motion-bounds';
import { TABLES_START_JD } from '@/astronomy/series';
import { SmallBodyOrbit } from '@/astronomy/small-body-orbit';
import { bodies } from '../reference/small-body-elements.json';
import { FIRST_JD, LAST_JD } from './arbitraries';

/** Every segment's length is a multiple of this. */
const SEAM_DAYS = 16;

/** The largest share of either bound that is used, setting out just before each possible seam of the whole range. */
function shareUsed(point, motionAt) {
    const { speedDegPerDay, accelerationDegPerDay2 } = MOTION_BOUNDS[point];
    let share = 0;
    for (let jdTt = FIRST_JD - ((FIRST_JD - TABLES_START_JD) % SEAM_DAYS) - 1e-5; jdTt < LAST_JD; jdTt += SEAM_DAYS) {
        const start = motionAt(jdTt);
        for (const days of [1e-4, 0.05, 2]) {
            const change = motionAt(jdTt + days).lonDeg - start.lonDeg;
            share = Math.max(
                share,
                distanceDeg(change) / (speedDegPerDay * days + SEAM_DEG),
                distanceDeg(change - start.speedDegPerDay * days) /
                    ((accelerationDegPerDay2 * days ** 2) / 2 + SEAM_DEG),
            );
        }
    }
    return share;
}

test.each([...EPHEMERIS_POINTS, ...SMALL_BODIES])('%s comes near its bounds, and never passes them', (point) => {
    const orbit = bodies[point] && new SmallBodyOrbit(bodies[point]);
    const share = shareUsed(point, (jdTt) => (orbit ? orbit.motionAt(jdTt) : motionOf(point, jdTt)));
    expect(share).toBeLessThan(1);
    expect(share).toBeGreaterThan(0.8);
});
