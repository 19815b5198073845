/** A moving longitude, with what a scan must know of its motion to skip ahead safely. */
import { ascendantBounds, MIDHEAVEN_BOUNDS, nextAscendantJump, SIDEREAL_DEG_PER_DAY } from '@/astronomy/angle-motion';
import type { Coordinates, SmallBody } from '@/astronomy/bodies';
import { midheavenDeg } from '@/astronomy/chart-angles';
import { MOTION_BOUNDS, type MotionBounds } from '@/astronomy/motion-bounds';
import { ANGLES, isAngle, tabledAs, trackOf, type CastOptions, type CastPoint, type Track } from './tracks';

export interface Course {
    lonDegAt: Track;
    /** Roughly its top speed. This only sizes the pieces of the work. */
    paceDegPerDay: number;
    /** Bounds that hold between two instants with no jump between them. */
    boundsOver: (fromJdUt: number, toJdUt: number) => MotionBounds;
    /** The next moment at which it jumps by 180°, as the Ascendant does in polar regions and the Vertex in the tropics. */
    nextJump?: (jdUt: number) => number;
}

const AT_REST: MotionBounds = { speedDegPerDay: 0, accelerationDegPerDay2: 0 };

/** The course of a track that never jumps, under bounds that always hold. */
export function steadyCourse(lonDegAt: Track, bounds: MotionBounds): Course {
    return { lonDegAt, paceDegPerDay: bounds.speedDegPerDay, boundsOver: () => bounds };
}

export function smallBodyCourse(key: SmallBody, track: Track): Course {
    return steadyCourse(track, MOTION_BOUNDS[key]);
}

/** An advanced angle also moves with its solar arc, which changes as fast as the Sun. */
function withArc({ speedDegPerDay, accelerationDegPerDay2 }: MotionBounds): MotionBounds {
    return {
        speedDegPerDay: speedDegPerDay + MOTION_BOUNDS.sun.speedDegPerDay,
        accelerationDegPerDay2: accelerationDegPerDay2 + MOTION_BOUNDS.sun.accelerationDegPerDay2,
    };
}

export function courseOf(key: CastPoint, place: Coordinates, options: CastOptions = {}): Course {
    const lonDegAt = trackOf(key, place, options);
    if (key === 'vernalPoint') return steadyCourse(lonDegAt, AT_REST);
    if (!isAngle(key)) return steadyCourse(lonDegAt, MOTION_BOUNDS[tabledAs(key, options)]);

    const { rule, variant } = ANGLES[key];
    if (variant === 'local' && options.brummund) return steadyCourse(lonDegAt, AT_REST);
    const widened = (bounds: MotionBounds): MotionBounds => (variant === 'advanced' ? withArc(bounds) : bounds);
    if (rule === midheavenDeg) return steadyCourse(lonDegAt, widened(MIDHEAVEN_BOUNDS));

    const { lat, lon } = variant === 'local' ? (options.localPlace ?? place) : place;
    const horizon = { lat: key === 'vertex' ? lat - 90 : lat, lon };
    return {
        lonDegAt,
        paceDegPerDay: SIDEREAL_DEG_PER_DAY,
        boundsOver: (fromJdUt, toJdUt) => widened(ascendantBounds(horizon, fromJdUt, toJdUt)),
        nextJump: (jdUt) => nextAscendantJump(horizon, jdUt),
    };
}
