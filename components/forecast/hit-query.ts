/** What the list of dates is asked for, and the search that answers it. */
import { jdTtFromUt } from '@/astronomy/time';
import { courseOf, smallBodyCourse } from '@/hamburg/courses';
import { indexDial } from '@/hamburg/dial-index';
import type { Dial } from '@/hamburg/dials';
import { formulaFromKey } from '@/hamburg/formula';
import {
    dialTargets,
    directedHits,
    firstHits,
    formulaTargets,
    transitHits,
    type Hit,
    type HitRing,
    type Targets,
    type Transiting,
} from '@/hamburg/hits';
import {
    isSmallBody,
    NATAL_RING,
    onRing,
    PERSONAL_POINTS,
    POINTS,
    type PointKey,
    type Positions,
} from '@/hamburg/points';
import type { Span } from '@/hamburg/scan';
import type { Orbits } from '@/hamburg/small-bodies';
import type { ArcFactor } from '@/hamburg/solar-arc';
import type { Task } from '@/hamburg/task';
import { isAngle } from '@/hamburg/tracks';
import { isCastFromMoment, jdUtOf, type Chart } from '@/records/chart';

export const TARGET_KINDS = ['points', 'midpoints', 'formula'] as const;

export interface HitQuery {
    ring: HitRing;
    movers: Record<HitRing, readonly PointKey[]>;
    targetKind: (typeof TARGET_KINDS)[number];
    natalPoints: readonly PointKey[];
    formulaKey?: string;
}

/** The chart and the dial that a list is made for. */
export interface HitSubject {
    chart: Chart;
    natal: Positions;
    dial: Dial;
    crossArms: boolean;
    enabledPoints: readonly PointKey[];
    arcFactor: ArcFactor;
    trueNode: boolean;
}

/** The transiting Moon starts switched off: it alone makes two thirds of a list. */
export function firstQuery(chart: Chart): HitQuery {
    return {
        ring: isCastFromMoment(chart) ? 'directed' : 'transit',
        movers: { directed: POINTS, transit: POINTS.filter((key) => key !== 'moon') },
        targetKind: 'points',
        natalPoints: PERSONAL_POINTS,
    };
}

/** The points of the dial that can be reached, or directed. */
export function natalChoices({ natal, enabledPoints }: HitSubject): PointKey[] {
    return POINTS.filter((key) => natal[key] && enabledPoints.includes(key) && key !== 'southNode');
}

/** A transiting angle reaches everything every day. */
export function moverChoices(subject: HitSubject, ring: HitRing): PointKey[] {
    if (ring === 'directed') return natalChoices(subject);
    return subject.enabledPoints.filter((key) => !isAngle(key) && key !== 'vernalPoint' && key !== 'southNode');
}

export function searchHits(subject: HitSubject, query: HitQuery, span: Span, orbits: Orbits): Task<Hit, boolean> {
    const { chart, natal, dial, crossArms, enabledPoints, arcFactor, trueNode } = subject;
    const { ring, targetKind } = query;
    const indexOf = (keys: readonly PointKey[]) =>
        indexDial(
            onRing(
                natal,
                NATAL_RING,
                keys.filter((key) => enabledPoints.includes(key)),
            ),
            { dial, crossArms, orbDeg: 0 },
        );
    const index = indexOf(query.natalPoints);
    const formula = formulaFromKey(query.formulaKey ?? '');
    const none: Targets = { terms: [], stepDeg: dial };
    const targets =
        targetKind !== 'formula'
            ? dialTargets(index, targetKind)
            : formula
              ? formulaTargets(index, formula, natal)
              : none;

    const movers = moverChoices(subject, ring).filter((key) => query.movers[ring].includes(key));
    if (ring === 'directed')
        return firstHits(directedHits(indexOf(movers).points, targets, span, jdUtOf(chart), arcFactor));
    const sky = movers.flatMap((key): Transiting[] => {
        if (!isSmallBody(key)) return [{ key, course: courseOf(key, chart, { trueNode }) }];
        const orbit = orbits[key];
        return orbit ? [{ key, course: smallBodyCourse(key, (jdUt) => orbit.longitudeDeg(jdTtFromUt(jdUt))) }] : [];
    });
    return firstHits(transitHits(sky, targets, span));
}
