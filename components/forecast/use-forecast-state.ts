/** What the workbench's controls and its list of dates share. */
import { useState } from 'react';
import { jdFromUnixMs } from '@/astronomy/calendar';
import { requiredContext } from '@/contexts/required';
import { useServices } from '@/contexts/services';
import type { HitRing } from '@/hamburg/hits';
import type { MovingRing } from '@/hamburg/moving-rings';
import { solarArcDeg, type ArcFactor } from '@/hamburg/solar-arc';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { isCastFromMoment, jdUtOf, type Chart } from '@/records/chart';
import { momentChart } from '@/records/moment-chart';
import type { Place } from '@/records/place';
import { firstQuery, type HitQuery } from './hit-query';
import { rangeKeptUp, USUAL_RANGES, usualRange, type HitRange } from './hit-ranges';

const MS_PER_MINUTE = 60_000;

interface Choices {
    /** The date, time and place on the dial. It has a name only while it is an event, a return or the like. */
    moment: Chart;
    shownRings: readonly MovingRing[];
    arcFactor: ArcFactor;
    /** For a chart with no birth. */
    typedArcDeg: number;
    query: HitQuery;
    ranges: Record<HitRing, HitRange>;
}

export interface ForecastState extends Choices {
    /** Before its factor is applied. */
    wholeArcDeg: number;
    change: (changes: Partial<Choices>) => void;
    /** Of the ring that is listed. */
    changeRange: (range: HitRange) => void;
}

/** The present, to the minute. */
export function presentMoment(nowMs: number, place: Place): Chart {
    return momentChart('', jdFromUnixMs(nowMs - (nowMs % MS_PER_MINUTE)), place);
}

function byRing(rangeOf: (ring: HitRing) => HitRange): Choices['ranges'] {
    return { directed: rangeOf('directed'), transit: rangeOf('transit') };
}

export function useForecastState(chart: Chart, opening?: Chart): ForecastState {
    const { now } = useServices();
    const place = useDefaultPlace();
    const [choices, setChoices] = useState((): Choices => {
        const moment = opening ?? presentMoment(now(), place);
        const shownRings: MovingRing[] = isCastFromMoment(chart) ? ['transit', 'directed'] : ['transit'];
        const ranges = byRing((ring) => usualRange(ring, USUAL_RANGES[ring][0], chart, moment));
        return { moment, shownRings, arcFactor: 1, typedArcDeg: 0, query: firstQuery(chart), ranges };
    });
    return {
        ...choices,
        wholeArcDeg: isCastFromMoment(chart) ? solarArcDeg(jdUtOf(chart), jdUtOf(choices.moment)) : choices.typedArcDeg,
        change: (changes) =>
            setChoices((before) => {
                const next = { ...before, ...changes };
                return { ...next, ranges: byRing((ring) => rangeKeptUp(ring, next.ranges[ring], chart, next.moment)) };
            }),
        changeRange: (range) =>
            setChoices((before) => ({ ...before, ranges: { ...before.ranges, [before.query.ring]: range } })),
    };
}

export const [ForecastContext, useForecast] = requiredContext<ForecastState>('forecast');
