/** Computes a chart under the user's settings and the chart's own view. */
import { useMemo, useState } from 'react';
import { jdFromUnixMs } from '@/astronomy/calendar';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { castChart } from '@/hamburg/cast';
import { castCustom } from '@/hamburg/custom';
import type { Horoscope } from '@/hamburg/horoscope';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { jdUtOf, type Chart } from '@/records/chart';
import { clockAt } from '@/records/zones';
import type { ChartView } from './workspace-context';

export function useHoroscope(chart: Chart, view: ChartView): Horoscope {
    const { trueNode, brummund, defaultPlace } = useSettings();
    const [openedAtMs] = useState(useServices().now);
    const today = clockAt(useDefaultPlace(), jdFromUnixMs(openedAtMs)).slice(0, 10);
    const { asOfDate = today, localPlace = defaultPlace } = view;
    return useMemo(() => {
        const jdUt = jdUtOf(chart);
        if (chart.kind === 'custom') return castCustom(chart.customPositions ?? {}, chart.houseSystem, jdUt);
        const asOfJdUt = jdUtOf({ ...chart, datetimeLocal: asOfDate + chart.datetimeLocal.slice(10) });
        return castChart({ ...chart, jdUt }, chart.houseSystem, { trueNode, brummund, localPlace, asOfJdUt });
    }, [chart, trueNode, brummund, localPlace, asOfDate]);
}
