/** A graphic ephemeris: where points stand on a dial as time passes, and where their curves cross. */
import { wrapDeg } from '@/astronomy/angles';
import { courseIn, courseOfGap, type Sky } from './condition';
import type { Course } from './courses';
import type { Dial } from './dials';
import type { DialPoint, PointKey } from './points';
import { crossingsIn, scanCrossings, shareOf, stretchesOf, type Span } from './scan';
import { sortCircle } from './sorted-circle';
import type { Task } from './task';

export interface GraphQuery {
    points: readonly PointKey[];
    /** A chart's points, which are level lines. */
    levels: readonly DialPoint[];
    /** What the curves' crossings are sought with. */
    crossed: 'levels' | 'curves';
    dial: Dial;
    span: Span;
    sky: Sky;
}

/** Shares of the span and of the dial, each from 0 to 1. */
export type Spot = [time: number, degree: number];

export interface Curve {
    key: PointKey;
    /** A new stroke starts wherever the point wraps round the dial, or jumps. */
    strokes: Spot[][];
}

export interface GraphCrossing {
    jdUt: number;
    dialDeg: number;
    key: PointKey;
    otherKey: PointKey;
    /** Set when the other point is a chart's. */
    level?: DialPoint;
    /** Only told against a level. */
    retrograde: boolean;
}

export interface Graph {
    query: GraphQuery;
    curves: Curve[];
    /** The points that are too fast to draw, with the longest span that would show each. */
    tooFast: { key: PointKey; longestDays: number }[];
    /** In order of time; absent until they are all known. */
    crossings?: GraphCrossing[];
}

/** Beyond so many rounds of the dial, a phone's screen would show a false pattern in place of the strokes. */
const MOST_ROUNDS = 56;
/** A stroke strays from the true curve by at most this share of the dial: a quarter of a pixel. */
const SAG_SHARE = 1 / 1500;
const MOST_SPOTS = 4000;

function* traceCurve(course: Course, { dial, span }: GraphQuery): Task<never, Spot[][]> {
    const edge = sortCircle(Float64Array.of(0), dial);
    const shortestStepDays = (span.toJdUt - span.fromJdUt) / MOST_SPOTS;
    const spotAt = (jdUt: number): Spot => [shareOf(span, jdUt), wrapDeg(course.lonDegAt(jdUt), dial) / dial];
    const strokes: Spot[][] = [];
    let reachedJdUt: number | undefined;
    for (const stretch of stretchesOf(course, edge, span)) {
        const { fromJdUt, toJdUt } = stretch;
        if (fromJdUt !== reachedJdUt) strokes.push([spotAt(fromJdUt)]);
        const wraps = crossingsIn(course, edge, stretch);
        const stepDays = Math.sqrt((8 * SAG_SHARE * dial) / course.boundsOver(fromJdUt, toJdUt).accelerationDegPerDay2);
        const steps = Math.max(1, Math.ceil((toJdUt - fromJdUt) / Math.max(stepDays, shortestStepDays)));
        for (let step = 1; step <= steps; step++) {
            const jdUt = fromJdUt + ((toJdUt - fromJdUt) * step) / steps;
            for (; wraps.length > 0 && wraps[0].jdUt <= jdUt; wraps.shift()) {
                const [time, leftAt] = [shareOf(span, wraps[0].jdUt), wraps[0].retrograde ? 0 : 1];
                strokes[strokes.length - 1].push([time, leftAt]);
                strokes.push([[time, 1 - leftAt]]);
            }
            strokes[strokes.length - 1].push(spotAt(jdUt));
        }
        reachedJdUt = toJdUt;
        yield { progress: 0 };
    }
    return strokes;
}

function* crossingsOf(
    keys: PointKey[],
    { levels, crossed, dial, span, sky }: GraphQuery,
): Task<never, GraphCrossing[]> {
    const scans = keys.flatMap<{ key: PointKey; partner?: PointKey }>((key, place) =>
        crossed === 'levels' ? { key } : keys.slice(place + 1).map((partner) => ({ key, partner })),
    );
    const crossings: GraphCrossing[] = [];
    for (const [done, { key, partner }] of scans.entries()) {
        const course = courseIn(sky, key);
        const gap = partner && courseOfGap(key, partner, sky);
        const targetsDeg = gap ? [0] : levels.map(({ lonDeg }) => lonDeg);
        for (const { progress, found = [] } of scanCrossings(gap ?? course, targetsDeg, dial, span)) {
            for (const { jdUt, target, retrograde } of found) {
                const level = partner ? undefined : levels[target];
                const dialDeg = wrapDeg(level?.lonDeg ?? course.lonDegAt(jdUt), dial);
                const otherKey = partner ?? levels[target].key;
                crossings.push({ jdUt, dialDeg, key, otherKey, level, retrograde: retrograde && !partner });
            }
            yield { progress: (done + progress) / scans.length };
        }
    }
    return crossings.sort((first, second) => first.jdUt - second.jdUt);
}

/** Finds the graph twice: as soon as its curves can be drawn, then with their crossings. */
export function* plotGraph(query: GraphQuery): Task<Graph> {
    const { points, dial, span, sky } = query;
    const graph: Graph = { query, curves: [], tooFast: [] };
    for (const key of points) {
        const course = courseIn(sky, key);
        const longestDays = (MOST_ROUNDS * dial) / course.paceDegPerDay;
        if (Math.round(span.toJdUt - span.fromJdUt) > longestDays) graph.tooFast.push({ key, longestDays });
        else graph.curves.push({ key, strokes: yield* traceCurve(course, query) });
    }
    yield { progress: 0, found: [graph] };
    const crossings = yield* crossingsOf(
        graph.curves.map(({ key }) => key),
        query,
    );
    yield { progress: 1, found: [{ ...graph, crossings }] };
}
