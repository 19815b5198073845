/** The chart of the moment, at the default location. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartActions } from '@/components/chart/ChartActions';
import { useChartView } from '@/components/chart/use-chart-view';
import { useHoroscope } from '@/components/chart/use-horoscope';
import { Workspace } from '@/components/chart/Workspace';
import type { Panel, ViewControl } from '@/components/chart/workspace-context';
import { READING_PANELS } from '@/components/reading/panels';
import { Screen } from '@/components/ui';
import { NATAL_RING, onRing } from '@/hamburg/points';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { useNow } from '@/hooks/use-now';
import { dateText } from '@/i18n/format';
import type { Chart } from '@/records/chart';
import { momentChart } from '@/records/moment-chart';
import { clockAt } from '@/records/zones';
import { DayPanel } from './DayPanel';
import { TodayHeader } from './TodayHeader';

const PANELS: readonly Panel[] = [{ key: 'day', labelKey: 'today.panel', Component: DayPanel }, ...READING_PANELS];

export function TodayScreen(): ReactNode {
    const { t } = useTranslation();
    const place = useDefaultPlace();
    const jdUt = useNow();
    const chart = momentChart(t('today.chartName', { date: dateText(t, clockAt(place, jdUt)) }), jdUt, place);
    const control = useChartView(chart.id);
    return (
        <Screen
            help={[...t('today.help', { returnObjects: true }), ...t('chart.help', { returnObjects: true })]}
            actions={<ChartActions chart={chart} control={control} saved={false} onTab />}
            scroll={false}
            plain
        >
            <SkyWorkspace chart={chart} control={control} />
        </Screen>
    );
}

function SkyWorkspace({ chart, control }: { chart: Chart; control: ViewControl }): ReactNode {
    const [panelKey, setPanelKey] = useState<string>();
    // The tab outlives the day on which it was first opened.
    const asOfDate = control.view.asOfDate ?? chart.datetimeLocal.slice(0, 10);
    const horoscope = useHoroscope(chart, { ...control.view, asOfDate });
    return (
        <Workspace
            chart={chart}
            horoscope={horoscope}
            rings={[{ id: NATAL_RING, points: onRing(horoscope.positions, NATAL_RING, control.view.enabledPoints) }]}
            control={control}
            above={<TodayHeader chart={chart} positions={horoscope.positions} />}
            panels={PANELS}
            panelKey={panelKey}
            onPanel={setPanelKey}
        />
    );
}
