/** The dates on which directed or transiting points reach natal points, midpoints or a formula. */
import { distanceDeg, wrapDeg } from '@/astronomy/angles';
import { MINUTES_PER_DAY } from '@/astronomy/calendar';
import { MOTION_BOUNDS } from '@/astronomy/motion-bounds';
import type { Aspect } from './aspects';
import { steadyCourse, type Course } from './courses';
import type { DialIndex } from './dial-index';
import { midpointDeg } from './dials';
import { formulaLonDeg, type Formula } from './formula';
import { makePattern, type Pattern } from './pattern';
import { NATAL_RING, onRing, type DialPoint, type PointKey, type Position, type Positions } from './points';
import { crossingsIn, scanCrossings, shareOf, stretchesOf, type Span } from './scan';
import { DIRECTED_RING, solarArcDeg, TROPICAL_YEAR_DAYS, type ArcFactor } from './solar-arc';
import { sortCircle } from './sorted-circle';
import type { Task } from './task';

/** The longest range of a list, by the ring that moves. */
export const HIT_YEARS = { directed: 100, transit: 5 } as const;
export type HitRing = keyof typeof HIT_YEARS;

/** A list stops once it holds this many. */
export const MOST_HITS = 3000;

export interface Targets {
    /** Each is a natal point, a midpoint's two, or the A, B and C of a picture. */
    terms: DialPoint[][];
    /** A target is reached again at each multiple of this. */
    stepDeg: number;
}

export interface Hit {
    jdUt: number;
    /** As it stands at that moment, with the moving point last. */
    pattern: Pattern | Aspect;
    retrograde?: boolean;
}

/** The points of a dial, or their midpoints, reached from any arm of the pointer. */
export function dialTargets({ points, firsts, seconds, armDeg }: DialIndex, kind: 'points' | 'midpoints'): Targets {
    const terms =
        kind === 'points'
            ? points.map((point) => [point])
            : Array.from(firsts, (first, pair) => [points[first], points[seconds[pair]]]);
    return { terms, stepDeg: armDeg };
}

/** A sum or a difference is a picture with the Vernal Point. Empty unless every term is a point of the natal chart. */
export function formulaTargets({ dial, armDeg }: DialIndex, { kind, terms }: Formula, natal: Positions): Targets {
    const written = [...terms];
    if (kind === 'sum' || kind === 'difference') written.splice(kind === 'sum' ? 2 : 1, 0, { key: 'vernalPoint' });
    const points = written.flatMap(({ key, ring = NATAL_RING }) =>
        ring === NATAL_RING ? onRing(natal, ring, [key]) : [],
    );
    return { terms: points.length === written.length ? [points] : [], stepDeg: kind === 'midpoint' ? armDeg : dial };
}

function targetDeg(terms: DialPoint[]): number {
    const termsDeg = terms.map(({ lonDeg }) => lonDeg);
    return terms.length === 1 ? termsDeg[0] : formulaLonDeg(terms.length === 2 ? 'midpoint' : 'picture', termsDeg);
}

/** What a moving point forms with a target that it has reached, or is within an orb of. */
export function contactPattern(terms: DialPoint[], moving: DialPoint, stepDeg: number, orbDeg = 0): Hit['pattern'] {
    const [a, b, c] = terms;
    if (b) return makePattern(c ? 'picture' : 'midpoint', [...terms, moving], orbDeg, midpointDeg(a.lonDeg, b.lonDeg));
    const angleDeg = stepDeg * Math.round(distanceDeg(moving.lonDeg - a.lonDeg) / stepDeg);
    return { ...makePattern('aspect', [a, moving], orbDeg, a.lonDeg), angleDeg };
}

const pointOn = (ring: HitRing, key: PointKey, position: Position): DialPoint => onRing({ [key]: position }, ring)[0];

function arcCourse(birthJdUt: number, factor: ArcFactor): Course {
    const { speedDegPerDay, accelerationDegPerDay2 } = MOTION_BOUNDS.sun;
    return steadyCourse((jdUt) => factor * solarArcDeg(birthJdUt, jdUt), {
        speedDegPerDay: (Math.abs(factor) * speedDegPerDay) / TROPICAL_YEAR_DAYS,
        accelerationDegPerDay2: (Math.abs(factor) * accelerationDegPerDay2) / TROPICAL_YEAR_DAYS ** 2,
    });
}

/** In order of time. All points move by the one arc, so it is the arc that is scanned, for each point's gap to each target. */
export function* directedHits(
    natal: readonly DialPoint[],
    { terms, stepDeg }: Targets,
    span: Span,
    birthJdUt: number,
    factor: ArcFactor,
): Task<Hit> {
    const arc = arcCourse(birthJdUt, factor);
    const targetsDeg = terms.map(targetDeg);
    const gapsDeg = natal.flatMap(({ lonDeg }) => targetsDeg.map((deg) => deg - lonDeg));
    if (gapsDeg.length === 0) return;
    for (const { progress, found = [] } of scanCrossings(arc, gapsDeg, stepDeg, span)) {
        // At birth every directed point stands on its own natal place, which is no event.
        const moved = found.filter(({ jdUt }) => Math.abs(jdUt - birthJdUt) > 1 / MINUTES_PER_DAY);
        const hits = moved.map(({ jdUt, target }) => {
            const { key, lonDeg, uncertaintyDeg } = natal[Math.floor(target / terms.length)];
            const moving = pointOn(DIRECTED_RING, key, {
                lonDeg: wrapDeg(lonDeg + arc.lonDegAt(jdUt)),
                uncertaintyDeg,
            });
            return { jdUt, pattern: contactPattern(terms[target % terms.length], moving, stepDeg) };
        });
        yield { progress, found: hits };
    }
}

/** A point of the sky that needs no place, and so never jumps. */
export interface Transiting {
    key: PointKey;
    course: Course;
}

/** In order of time. */
export function* transitHits(sky: readonly Transiting[], { terms, stepDeg }: Targets, span: Span): Task<Hit> {
    if (sky.length === 0 || terms.length === 0) return;
    const circle = sortCircle(Float64Array.from(terms, targetDeg), stepDeg);
    const [fastest] = sky.map(({ course }) => course).sort((a, b) => b.paceDegPerDay - a.paceDegPerDay);
    for (const stretch of stretchesOf(fastest, circle, span)) {
        const hits = sky.flatMap(({ key, course }) =>
            crossingsIn(course, circle, stretch).map(({ jdUt, target, retrograde }) => {
                const moving = pointOn('transit', key, { lonDeg: course.lonDegAt(jdUt) });
                return { jdUt, retrograde, pattern: contactPattern(terms[target], moving, stepDeg) };
            }),
        );
        yield { progress: shareOf(span, stretch.toJdUt), found: hits.sort((a, b) => a.jdUt - b.jdUt) };
    }
}

/** Ends a search at `MOST_HITS`, and returns whether any were left out. */
export function* firstHits(search: Task<Hit>): Task<Hit, boolean> {
    let room = MOST_HITS;
    for (const { progress, found = [] } of search) {
        yield { progress, found: found.slice(0, room) };
        room -= found.length;
        if (room < 0) return true;
    }
    return false;
}
