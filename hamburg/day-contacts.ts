/** What touches a chart's personal points on one day, at either end of the 90° dial's pointer. */
import { castPositions, type MomentAndPlace } from './cast';
import { courseOf } from './courses';
import { indexDial } from './dial-index';
import { readAxis } from './axes';
import { contactPattern, dialTargets, transitHits, type Hit } from './hits';
import { FACTORS, NATAL_RING, onRing, PERSONAL_POINTS, type Positions } from './points';
import type { Span } from './scan';
import { DIRECTED_RING, directedPositions, solarArcDeg } from './solar-arc';
import { finish } from './task';
import { isAngle, type CastOptions } from './tracks';

export const DAY_DIAL = 90;
const TRANSITING = FACTORS.filter((key) => !isAngle(key) && key !== 'vernalPoint');
const MOST_NEAR = 3;

interface Subject {
    natal: Positions;
    /** Absent for a chart with no birth, and so no directions. */
    birthJdUt?: number;
    orbDeg: number;
}

interface DayContacts {
    /** The transits that are exact during the day, in order of time. */
    exact: Hit[];
    /** The tightest other transits and directions within orb at the given moment. */
    near: Hit[];
}

export function dayContacts(
    { natal, birthJdUt, orbDeg }: Subject,
    day: MomentAndPlace & Span,
    options: CastOptions,
): DayContacts {
    const { jdUt } = day;
    const index = indexDial(onRing(natal, NATAL_RING, PERSONAL_POINTS), { dial: DAY_DIAL, orbDeg });
    const sky = TRANSITING.map((key) => ({ key, course: courseOf(key, day, options) }));
    const exact = finish(transitHits(sky, dialTargets(index, 'points'), day)).items;

    const arcDeg = birthJdUt === undefined ? 0 : solarArcDeg(birthJdUt, jdUt);
    // Until the arc has outgrown the orb, the directed points only repeat the natal chart.
    const directed = Math.abs(arcDeg) > orbDeg ? directedPositions(natal, arcDeg) : {};
    const near = [
        ...onRing(castPositions(day, options), 'transit', TRANSITING),
        ...onRing(directed, DIRECTED_RING, FACTORS),
    ]
        .flatMap((moving) =>
            readAxis(index, moving.lonDeg).points.map((found) =>
                contactPattern(found.points, moving, index.armDeg, -found.orbDeg),
            ),
        )
        .filter(({ id }) => exact.every(({ pattern }) => pattern.id !== id))
        .sort((a, b) => Math.abs(a.orbDeg) - Math.abs(b.orbDeg));
    return { exact, near: near.slice(0, MOST_NEAR).map((pattern) => ({ jdUt, pattern })) };
}
