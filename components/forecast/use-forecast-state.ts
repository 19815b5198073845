/** What the workbench's controls and its list of dates share. */
import { useState } from 'react';
import { jdFromUnixMs } from '@/astronomy/calendar';
import { requiredContext } from '@/contexts/required';
import { useServices } from '@/contexts/services';
import type { MovingRing } from '@/hamburg/moving-rings';
import { solarArcDeg, type ArcFactor } from '@/hamburg/solar-arc';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { isCastFromMoment, jdUtOf, type Chart } from '@/records/chart';
import { momentChart } from '@/records/moment-chart';
import type { Place } from '@/records/place';
import { firstQuery, type HitQuery } from './hit-query';

const MS_PER_MINUTE = 60_000;

interface Choices {
    /** The date, time and place on the dial. It has a name only while it is an event, a return or the like. */
    moment: Chart;
    shownRings: readonly MovingRing[];
    arcFactor: ArcFactor;
    /** For a chart with no birth. */
    typedArcDeg: number;
    query: HitQuery;
}

export interface ForecastState extends Choices {
    /** Before its factor is applied. */
    wholeArcDeg: number;
    change: (changes: Partial<Choices>) => void;
}

/** The present, to the minute. */
export function presentMoment(nowMs: number, place: Place): Chart {
    return momentChart('', jdFromUnixMs(nowMs - (nowMs % MS_PER_MINUTE)), place);
}

export function useForecastState(chart: Chart, opening?: Chart): ForecastState {
    const { now } = useServices();
    const place = useDefaultPlace();
    const [choices, setChoices] = useState((): Choices => {
        const moment = opening ?? presentMoment(now(), place);
        const shownRings: MovingRing[] = isCastFromMoment(chart) ? ['transit', 'directed'] : ['transit'];
        return { moment, shownRings, arcFactor: 1, typedArcDeg: 0, query: firstQuery(chart, moment) };
    });
    return {
        ...choices,
        wholeArcDeg: isCastFromMoment(chart) ? solarArcDeg(jdUtOf(chart), jdUtOf(choices.moment)) : choices.typedArcDeg,
        change: (changes) => setChoices((before) => ({ ...before, ...changes })),
    };
}

export const [ForecastContext, useForecast] = requiredContext<ForecastState>('forecast');
