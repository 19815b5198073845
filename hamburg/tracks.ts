/** One point at one instant, without casting a chart: for tables, curves and searches. */
import { signedDeg, wrapDeg } from '@/astronomy/angles';
import type { Coordinates, EphemerisPoint, SmallBody } from '@/astronomy/bodies';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';
import { ascendantDeg, midheavenDeg, vertexDeg } from '@/astronomy/chart-angles';
import { orientationAt, trueObliquityDeg, type Orientation } from '@/astronomy/earth-orientation';
import { longitudeDeg, motionOf } from '@/astronomy/ephemeris';
import { jdTtFromUt } from '@/astronomy/time';
import { oppositeOf } from './horoscope';
import type { PointKey, Position } from './points';
import { solarArcDeg } from './solar-arc';

/** The points that need no orbit to be looked up. */
export type CastPoint = Exclude<PointKey, SmallBody>;

export interface CastOptions {
    trueNode?: boolean;
    /** Where the person now is; absent for the chart's own place. */
    localPlace?: Coordinates;
    /** Ruth Brummund's local angles: the fixed angles of the local place. */
    brummund?: boolean;
    /** The moment to which the advanced angles are carried; absent for no arc. */
    asOfJdUt?: number;
}

/** A point's longitude in degrees, by the Julian day in UT. */
export type Track = (jdUt: number) => number;

export const ANGLES = {
    midheaven: { rule: midheavenDeg, variant: 'plain' },
    ascendant: { rule: ascendantDeg, variant: 'plain' },
    vertex: { rule: vertexDeg, variant: 'plain' },
    localMeridian: { rule: midheavenDeg, variant: 'local' },
    localAscendant: { rule: ascendantDeg, variant: 'local' },
    advancedMeridian: { rule: midheavenDeg, variant: 'advanced' },
    advancedAscendant: { rule: ascendantDeg, variant: 'advanced' },
} as const;
type Angle = keyof typeof ANGLES;

/** An angle's speed is taken over this span on either side of the instant. */
const SPEED_SPAN_DAYS = 5 / SECONDS_PER_DAY;

/** Whether a point needs a time and a place. */
export function isAngle(key: PointKey): key is Angle {
    return key in ANGLES;
}

function angleTrack(key: Angle, place: Coordinates, { localPlace = place, brummund, asOfJdUt }: CastOptions): Track {
    const { rule, variant } = ANGLES[key];
    const { lat, lon } = variant === 'local' ? localPlace : place;
    const fixedAt = (jdUt: number): Orientation => ({
        siderealDeg: lon,
        obliquityDeg: trueObliquityDeg(jdTtFromUt(jdUt)),
    });
    const turning: Track = (jdUt) => rule(orientationAt(jdUt, lon), lat);
    if (variant === 'local' && brummund) return (jdUt) => rule(fixedAt(jdUt), lat);
    if (variant !== 'advanced' || asOfJdUt === undefined) return turning;
    return (jdUt) => wrapDeg(turning(jdUt) + solarArcDeg(jdUt, asOfJdUt));
}

export function tabledAs(key: Exclude<CastPoint, Angle | 'vernalPoint'>, { trueNode }: CastOptions): EphemerisPoint {
    if (key !== 'node' && key !== 'southNode') return key;
    return trueNode ? 'trueNode' : 'meanNode';
}

/** Make the track once, outside the loop: each call of it then computes that one longitude and nothing else. */
export function trackOf(key: CastPoint, place: Coordinates, options: CastOptions = {}): Track {
    if (key === 'vernalPoint') return () => 0;
    if (isAngle(key)) return angleTrack(key, place, options);
    const point = tabledAs(key, options);
    const track: Track = (jdUt) => longitudeDeg(point, jdTtFromUt(jdUt));
    return key === 'southNode' ? (jdUt) => wrapDeg(track(jdUt) + 180) : track;
}

/** One point's longitude and speed. */
export function positionAt(key: CastPoint, jdUt: number, place: Coordinates, options: CastOptions = {}): Position {
    if (key === 'vernalPoint' || isAngle(key)) {
        const track = trackOf(key, place, options);
        // Modulo a half turn, since Ascendant and Vertex can jump by one to keep their side of the sky.
        const movedDeg = signedDeg(track(jdUt + SPEED_SPAN_DAYS) - track(jdUt - SPEED_SPAN_DAYS), 180);
        return { lonDeg: track(jdUt), speedDegPerDay: movedDeg / (2 * SPEED_SPAN_DAYS) };
    }
    const motion = motionOf(tabledAs(key, options), jdTtFromUt(jdUt));
    return key === 'southNode' ? oppositeOf(motion) : motion;
}
