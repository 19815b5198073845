/** What a search looks for, as one moving angle that is zero whenever the condition is exact. */
import type { Coordinates, SmallBody } from '@/astronomy/bodies';
import { MOTION_BOUNDS } from '@/astronomy/motion-bounds';
import { courseOf, smallBodyCourse, steadyCourse, type Course } from './courses';
import { midpointDeg, type Dial } from './dials';
import { isSmallBody, type PointKey } from './points';
import { solarArcDeg } from './solar-arc';
import type { CastOptions, Track } from './tracks';

export interface ConditionTerm {
    key: PointKey;
    /** Where the term is held still; absent when it moves with the sky. */
    heldDeg?: number;
}

export interface Condition {
    /** One point, or the A, B, C and D of A+B−C = D. */
    terms: ConditionTerm[];
    /** The degree that a lone point must reach. */
    targetDeg?: number;
    dial: Dial;
    /** Above zero and under half the dial. It is never scaled. */
    orbDeg: number;
}

/** All that the moving points depend on, beside the time. */
export interface Sky {
    place: Coordinates;
    options?: CastOptions;
    smallBodies?: Partial<Record<SmallBody, Track>>;
}

/** Throws for a small body whose track the sky lacks. */
export function courseIn({ place, options, smallBodies }: Sky, key: PointKey): Course {
    if (!isSmallBody(key)) return courseOf(key, place, options);
    const track = smallBodies?.[key];
    if (!track) throw new RangeError(`No orbit for ${key}`);
    return smallBodyCourse(key, track);
}

/** Some points are made of the same motions as others. Naming those lets them cancel. */
type Motion = PointKey | 'halfTurn' | 'solarArc';

function motionsOf(key: PointKey, { place, options = {} }: Sky): Motion[] {
    const { localPlace = place, brummund } = options;
    const sameMeridian = !brummund && localPlace.lon === place.lon;
    if (key === 'southNode') return ['node', 'halfTurn'];
    if (key === 'advancedMeridian') return ['midheaven', 'solarArc'];
    if (key === 'advancedAscendant') return ['ascendant', 'solarArc'];
    if (key === 'localMeridian' && sameMeridian) return ['midheaven'];
    if (key === 'localAscendant' && sameMeridian && localPlace.lat === place.lat) return ['ascendant'];
    return [key];
}

interface Part {
    course: Course;
    weight: number;
}

function sumOf(parts: Part[], constantDeg = 0): Course {
    const jumps = parts.flatMap(({ course }) => course.nextJump ?? []);
    return {
        paceDegPerDay: parts.reduce((sum, { course, weight }) => sum + Math.abs(weight) * course.paceDegPerDay, 0),
        nextJump: (jdUt) => Math.min(...jumps.map((nextJump) => nextJump(jdUt))),
        lonDegAt(jdUt) {
            let sumDeg = constantDeg;
            for (let i = 0; i < parts.length; i++) sumDeg += parts[i].weight * parts[i].course.lonDegAt(jdUt);
            return sumDeg;
        },
        boundsOver(fromJdUt, toJdUt) {
            const sum = { speedDegPerDay: 0, accelerationDegPerDay2: 0 };
            for (let i = 0; i < parts.length; i++) {
                const bounds = parts[i].course.boundsOver(fromJdUt, toJdUt);
                const times = Math.abs(parts[i].weight);
                sum.speedDegPerDay += times * bounds.speedDegPerDay;
                sum.accelerationDegPerDay2 += times * bounds.accelerationDegPerDay2;
            }
            return sum;
        },
    };
}

/** X − Y, or A+B−C−D. Its pace is zero when every term is held or cancels. */
export function courseOfCondition({ terms, targetDeg = 0 }: Pick<Condition, 'terms' | 'targetDeg'>, sky: Sky): Course {
    let constantDeg = -targetDeg;
    const weights = new Map<Motion, number>();
    terms.forEach(({ key, heldDeg }, place) => {
        const sign = place < 2 ? 1 : -1;
        if (heldDeg !== undefined) constantDeg += sign * heldDeg;
        else for (const motion of motionsOf(key, sky)) weights.set(motion, (weights.get(motion) ?? 0) + sign);
    });

    const asOfJdUt = sky.options?.asOfJdUt;
    const parts: Part[] = [];
    for (const [motion, weight] of weights) {
        if (weight === 0) continue;
        if (motion === 'halfTurn') constantDeg += weight * 180;
        else if (motion !== 'solarArc') parts.push({ course: courseIn(sky, motion), weight });
        else if (asOfJdUt !== undefined) {
            parts.push({ course: steadyCourse((jdUt) => solarArcDeg(jdUt, asOfJdUt), MOTION_BOUNDS.sun), weight });
        }
    }
    return sumOf(parts, constantDeg);
}

/** How far one point is ahead of another. It stands still for two that move as one, such as the nodes. */
export function courseOfGap(key: PointKey, otherKey: PointKey, sky: Sky): Course {
    return courseOfCondition({ terms: [{ key }, { key: 'vernalPoint', heldDeg: 0 }, { key: otherKey }] }, sky);
}

/** Where the pointer shows a condition: on its degree, or on the midpoint A/B. */
export function axisOfConditionDeg({ terms, targetDeg }: Condition, sky: Sky, jdUt: number): number {
    const [aDeg, bDeg] = terms.map(({ key, heldDeg }) => heldDeg ?? courseIn(sky, key).lonDegAt(jdUt));
    return targetDeg ?? midpointDeg(aDeg, bDeg);
}

/** False when the condition holds always or never, so that there is nothing to search for. */
export function changesWithTime(condition: Condition, sky: Sky): boolean {
    return courseOfCondition(condition, sky).paceDegPerDay > 0;
}
