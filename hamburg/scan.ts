/**
 * The moments at which a moving longitude crosses fixed targets. Over a span of t days, a longitude whose acceleration
 * is at most a stays within a·t²/8 of the straight line between its ends. A span with no target that near is skipped,
 * one in which the motion cannot turn is solved, and any other is halved: so no station and no loop is missed.
 */
import { signedDeg } from '@/astronomy/angles';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';
import { SEAM_DEG } from '@/astronomy/motion-bounds';
import { findRoot } from '@/astronomy/roots';
import type { Course } from './courses';
import { slotFrom, sortCircle, type SortedCircle } from './sorted-circle';
import type { Task } from './task';

export interface Span {
    fromJdUt: number;
    toJdUt: number;
}

interface Crossing {
    jdUt: number;
    /** The target's place in the list that was given. */
    target: number;
    retrograde: boolean;
}

/** A span that bends less than this is taken as straight. */
const STRAIGHT_DEG = 1e-7;
const SHORTEST_DAYS = 0.001 / SECONDS_PER_DAY;

/** A root is bracketed to a second, or to this share of a short span, and then interpolated. */
const ROOT_DAYS = 1 / SECONDS_PER_DAY;
const ROOT_SHARE = 1e-3;

/** What is left out on either side of a jump. */
const JUMP_MARGIN_DAYS = 0.01 / SECONDS_PER_DAY;

/** A stretch is short enough to be a millisecond's work, to stay under a half turn, and to hold few stations. */
const CROSSINGS_PER_STRETCH = 24;
const STRETCH_DEG = 120;
const STRETCH_DAYS = 32;

/** A span, cut into short stretches in which the course does not jump. */
export function* stretchesOf(course: Course, targets: SortedCircle, span: Span): Generator<Span, void> {
    const strideDeg = Math.min(STRETCH_DEG, (CROSSINGS_PER_STRETCH * targets.modulusDeg) / targets.items.length);
    const strideDays = Math.min(STRETCH_DAYS, strideDeg / course.paceDegPerDay);
    for (let { fromJdUt } = span; fromJdUt < span.toJdUt;) {
        const jumpJdUt = Math.max(course.nextJump?.(fromJdUt) ?? Infinity, fromJdUt);
        const beforeJump = jumpJdUt - JUMP_MARGIN_DAYS;
        const toJdUt = Math.min(fromJdUt + strideDays, span.toJdUt, beforeJump);
        if (toJdUt > fromJdUt) yield { fromJdUt, toJdUt };
        fromJdUt = toJdUt === beforeJump ? jumpJdUt + JUMP_MARGIN_DAYS : toJdUt;
    }
}

/** The targets repeat along the unrolled circle. This counts those that lie below a longitude, from 0°. */
function countBelow(targets: SortedCircle, lonDeg: number): number {
    const turns = Math.floor(lonDeg / targets.modulusDeg);
    return turns * targets.items.length + slotFrom(targets, lonDeg - turns * targets.modulusDeg);
}

/** The crossings within one of the `stretchesOf` a course, in order of time. */
export function crossingsIn(course: Course, targets: SortedCircle, stretch: Span): Crossing[] {
    const { lonDegAt, boundsOver } = course;
    const { anglesDeg, items, modulusDeg } = targets;
    const crossings: Crossing[] = [];

    function solve(fromJd: number, fromDeg: number, toJd: number, movedDeg: number): void {
        const retrograde = movedDeg < 0;
        const first = countBelow(targets, fromDeg);
        const count = Math.abs(countBelow(targets, fromDeg + movedDeg) - first);
        const toleranceDays = Math.min(ROOT_DAYS, (toJd - fromJd) * ROOT_SHARE);
        for (let met = 0; met < count; met++) {
            const rank = retrograde ? first - 1 - met : first + met;
            const turns = Math.floor(rank / items.length);
            const slot = rank - turns * items.length;
            const share = (turns * modulusDeg + anglesDeg[slot] - fromDeg) / movedDeg;
            // Held between the ends, which rounding might otherwise leave on one side.
            const aheadDeg = movedDeg * Math.min(Math.max(share, 0), 1);
            const pastDeg = (jd: number): number =>
                (jd === fromJd ? 0 : jd === toJd ? movedDeg : signedDeg(lonDegAt(jd) - fromDeg)) - aheadDeg;
            crossings.push({ jdUt: findRoot(pastDeg, fromJd, toJd, toleranceDays), target: items[slot], retrograde });
        }
    }

    function examine(fromJd: number, fromDeg: number, toJd: number, toDeg: number): void {
        const days = toJd - fromJd;
        const movedDeg = signedDeg(toDeg - fromDeg);
        if (days < SHORTEST_DAYS) return solve(fromJd, fromDeg, toJd, movedDeg);
        const { speedDegPerDay, accelerationDegPerDay2 } = boundsOver(fromJd, toJd);
        if (speedDegPerDay * days < 180) {
            const sagDeg = (accelerationDegPerDay2 * days * days) / 8;
            const cannotTurn = Math.abs(movedDeg) > 4 * sagDeg + SEAM_DEG || sagDeg < STRAIGHT_DEG;
            if (cannotTurn) return solve(fromJd, fromDeg, toJd, movedDeg);
            const centreDeg = fromDeg + movedDeg / 2;
            const reachDeg = Math.abs(movedDeg) / 2 + sagDeg + SEAM_DEG;
            if (countBelow(targets, centreDeg - reachDeg) === countBelow(targets, centreDeg + reachDeg)) return;
        }
        const middleJd = (fromJd + toJd) / 2;
        const middleDeg = lonDegAt(middleJd);
        examine(fromJd, fromDeg, middleJd, middleDeg);
        examine(middleJd, middleDeg, toJd, toDeg);
    }

    examine(stretch.fromJdUt, lonDegAt(stretch.fromJdUt), stretch.toJdUt, lonDegAt(stretch.toJdUt));
    return crossings;
}

/** Every crossing, in order of time. The modulus is a dial's size, or any other whole fraction of 360°. */
export function* scanCrossings(
    course: Course,
    targetsDeg: ArrayLike<number>,
    modulusDeg: number,
    span: Span,
): Task<Crossing> {
    const targets = sortCircle(Float64Array.from(targetsDeg), modulusDeg);
    for (const stretch of stretchesOf(course, targets, span)) {
        yield { progress: shareOf(span, stretch.toJdUt), found: crossingsIn(course, targets, stretch) };
    }
}

/** How far through a span a moment lies, from 0 to 1. */
export function shareOf({ fromJdUt, toJdUt }: Span, jdUt: number): number {
    return (jdUt - fromJdUt) / (toJdUt - fromJdUt);
}
