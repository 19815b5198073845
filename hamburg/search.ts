/** The passes of a condition through its orb: each is one hit, however short or long. */
import { distanceDeg } from '@/astronomy/angles';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';
import { findRoot } from '@/astronomy/roots';
import { courseOfCondition, type Condition, type Sky } from './condition';
import { crossingsIn, shareOf, stretchesOf, type Span } from './scan';
import { sortCircle } from './sorted-circle';
import type { Task } from './task';
import type { Track } from './tracks';

export const MOST_HITS = 200;

export interface Pass {
    /** Entry and exit are cut at the ends of the span. */
    entryJdUt: number;
    exitJdUt: number;
    /** The first exact moment or, without one, the nearest approach. */
    closestJdUt: number;
    closestDeg: number;
    /** A retrograde loop can be exact three times without leaving the orb. */
    timesExact: number;
}

export interface SearchEnd {
    /** Set when the search stopped at its limit: a moment out of orb, after the last pass and before the next. */
    resumeJdUt?: number;
}

type Approach = Pick<Pass, 'closestJdUt' | 'closestDeg'>;

const EXACT = 0;
const FEWEST_SAMPLES = 8;
/** A slope is taken over this share of the gap between two samples. */
const SLOPE_SHARE = 1e-3;

/** The nearer of a known approach and the nearest one within a piece, which is sampled at least daily. */
function nearerApproach(known: Approach, offDegAt: Track, { fromJdUt, toJdUt }: Span): Approach {
    const steps = Math.max(FEWEST_SAMPLES, Math.ceil(toJdUt - fromJdUt));
    const stepDays = (toJdUt - fromJdUt) / steps;
    const samplesDeg = Array.from({ length: steps + 1 }, (_, step) => offDegAt(fromJdUt + step * stepDays));
    const least = samplesDeg.indexOf(Math.min(...samplesDeg));
    const [before, after] = [Math.max(least - 1, 0), Math.min(least + 1, steps)];
    const dipDeg = Math.max(samplesDeg[before], samplesDeg[after]) - samplesDeg[least];
    if (samplesDeg[least] - dipDeg > known.closestDeg) return known;

    const slopeAt: Track = (jdUt) => offDegAt(jdUt + SLOPE_SHARE * stepDays) - offDegAt(jdUt - SLOPE_SHARE * stepDays);
    const [low, sampled, high] = [before, least, after].map((step) => fromJdUt + step * stepDays);
    const turn = slopeAt(low) < 0 && slopeAt(high) > 0 ? findRoot(slopeAt, low, high, 1 / SECONDS_PER_DAY) : sampled;
    const closestJdUt = offDegAt(turn) < samplesDeg[least] ? turn : sampled;
    const closestDeg = offDegAt(closestJdUt);
    return closestDeg < known.closestDeg ? { closestJdUt, closestDeg } : known;
}

/** Reports the pass that these pieces make up. */
function* reportPass(pieces: Span[], exactJdUts: number[], offDegAt: Track, progress: number): Task<Pass> {
    let approach = { closestJdUt: exactJdUts[0], closestDeg: exactJdUts.length > 0 ? 0 : Infinity };
    for (const piece of exactJdUts.length > 0 ? [] : pieces) {
        approach = nearerApproach(approach, offDegAt, piece);
        yield { progress };
    }
    const ends = { entryJdUt: pieces[0].fromJdUt, exitJdUt: pieces[pieces.length - 1].toJdUt };
    yield { progress, found: [{ ...ends, ...approach, timesExact: exactJdUts.length }] };
}

/** The first passes of a span, in order. Progress is towards the span's end or the limit, whichever is nearer. */
export function* searchPasses(condition: Condition, sky: Sky, span: Span): Task<Pass, SearchEnd> {
    const { dial, orbDeg } = condition;
    const course = courseOfCondition(condition, sky);
    const offDegAt: Track = (jdUt) => distanceDeg(course.lonDegAt(jdUt), dial);
    const targets = sortCircle(Float64Array.of(0, -orbDeg, orbDeg), dial);
    const pieces: Span[] = [];
    const exactJdUts: number[] = [];
    let hits = 0;
    const progressAt = (jdUt: number): number => Math.max(shareOf(span, jdUt), hits / MOST_HITS);

    for (const stretch of stretchesOf(course, targets, span)) {
        const crossings = crossingsIn(course, targets, stretch);
        const edges = crossings.filter(({ target }) => target !== EXACT).map(({ jdUt }) => jdUt);
        let { fromJdUt } = stretch;
        // Between two edges of the orb, the condition holds throughout or not at all.
        for (const toJdUt of [...edges, stretch.toJdUt]) {
            const middleJdUt = (fromJdUt + toJdUt) / 2;
            if (offDegAt(middleJdUt) <= orbDeg) {
                pieces.push({ fromJdUt, toJdUt });
                for (const { jdUt } of crossings) if (jdUt > fromJdUt && jdUt < toJdUt) exactJdUts.push(jdUt);
            } else if (pieces.length > 0) {
                yield* reportPass(pieces.splice(0), exactJdUts.splice(0), offDegAt, progressAt(fromJdUt));
                if (++hits === MOST_HITS) return { resumeJdUt: middleJdUt };
            }
            fromJdUt = toJdUt;
        }
        yield { progress: progressAt(fromJdUt) };
    }
    if (pieces.length > 0) yield* reportPass(pieces, exactJdUts, offDegAt, 1);
    return {};
}
