/** What the user chose to plot, and the graph of it. The last graph stays until the next one can be drawn. */
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSavedChart } from '@/components/chart/use-saved-chart';
import { useDateRange, type TypedRange } from '@/components/form/DateRangeFields';
import { plotGraph, type Graph, type GraphQuery } from '@/hamburg/curves';
import { NATAL_RING, onRing, PERSONAL_POINTS, type PointKey } from '@/hamburg/points';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { useSky } from '@/hooks/use-sky';
import { useSlicedTask } from '@/hooks/use-sliced-task';
import type { SmallBodies } from '@/hooks/use-small-bodies';
import { useToday } from '@/hooks/use-today';
import type { Chart } from '@/records/chart';
import { monthsFrom, rangeJdUt } from '@/records/date-range';
import type { Place } from '@/records/place';

const MAX_YEARS = 100;

const SKY_POINTS: PointKey[] = ['sun', 'mercury', 'mars', 'jupiter', 'saturn'];
const TRANSITING_POINTS: PointKey[] = ['jupiter', 'saturn', 'uranus', 'neptune', 'pluto'];

interface Choices extends Pick<GraphQuery, 'points' | 'dial' | 'crossed'> {
    place: Place;
    chartId?: string;
    natalPoints: readonly PointKey[];
}

export interface GraphControl {
    choices: Choices;
    choose: (changes: Partial<Choices>) => void;
    range: TypedRange;
    chart?: Chart;
    graph?: Graph;
    /** From 0 to 1 while a graph is on its way. */
    progress?: number;
    smallBodies: SmallBodies;
    failed: boolean;
}

export function useGraph(chartId?: string): GraphControl {
    const [choices, setChoices] = useState<Choices>({
        points: chartId ? TRANSITING_POINTS : SKY_POINTS,
        dial: 90,
        crossed: 'levels',
        place: useDefaultPlace(),
        chartId,
        natalPoints: PERSONAL_POINTS,
    });
    const { points, dial, crossed, place, natalPoints } = choices;
    const range = useDateRange(monthsFrom(useToday(), 12), MAX_YEARS);
    const [from, to] = [range.value?.from, range.value?.to];
    const span = useMemo(() => {
        if (!from || !to) return undefined;
        const [fromJdUt, toJdUt] = rangeJdUt({ from, to }, place);
        return { fromJdUt, toJdUt };
    }, [from, to, place]);
    const { sky, smallBodies } = useSky(place, points, span);
    const { missing, pending } = smallBodies;
    const { chart, positions } = useSavedChart(choices.chartId, natalPoints);

    const task = useSlicedTask<Graph>();
    const plot = useEffectEvent((query: GraphQuery) => task.start(plotGraph(query), task.items.slice(-1)));
    useEffect(() => {
        if (!span || pending) return;
        plot({
            points: points.filter((key) => !missing.some((body) => body === key)),
            levels: chart ? onRing(positions, NATAL_RING, natalPoints) : [],
            crossed: chart ? crossed : 'curves',
            dial,
            span,
            sky,
        });
    }, [points, missing, pending, chart, positions, natalPoints, crossed, dial, span, sky]);

    return {
        choices,
        choose: (changes) => setChoices((others) => ({ ...others, ...changes })),
        range,
        chart,
        graph: task.items.at(-1),
        progress: task.status === 'running' ? task.progress : undefined,
        smallBodies,
        failed: task.status === 'failed',
    };
}
