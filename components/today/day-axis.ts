import { findMidpoints, readAxis } from '@/hamburg/axes';
import type { DialIndex } from '@/hamburg/dial-index';
import { makePattern, rank, type Pattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { isAngle } from '@/hamburg/tracks';

/** The points, then the midpoints, on a point's axis. The angles leave it within minutes, and say nothing of a day. */
export function dayAxis(index: DialIndex, root: DialPoint): Pattern[] {
    const companions = readAxis(index, root.lonDeg)
        .points.filter(({ points }) => points[0].id !== root.id)
        .map(({ points, orbDeg }) => makePattern('aspect', [root, points[0]], orbDeg, root.lonDeg));
    return [...rank(companions), ...findMidpoints(index, root)].filter(
        ({ points }) => !points.some(({ key }) => isAngle(key)),
    );
}
