/** The workbench: a saved chart with its directed, progressed and transiting rings. */
import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chartFromAddress } from '@/components/chart/chart-links';
import { useChartView } from '@/components/chart/use-chart-view';
import { useHoroscope } from '@/components/chart/use-horoscope';
import { Workspace } from '@/components/chart/Workspace';
import type { Panel } from '@/components/chart/workspace-context';
import { READING_PANELS } from '@/components/reading/panels';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { IconButton, Screen } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { DAY_DIAL } from '@/hamburg/day-contacts';
import { hasOwnPoints, type Chart } from '@/records/chart';
import { ArcButton } from './ArcButton';
import { DateStepper } from './DateStepper';
import { HitsPanel } from './HitsPanel';
import { RingsSheet } from './RingsSheet';
import { useForecastRings } from './use-forecast-rings';
import { ForecastContext, useForecastState } from './use-forecast-state';

/** Houses and notes do not change with the date. */
const PANELS: readonly Panel[] = [
    { key: 'hits', labelKey: 'forecast.hits.title', Component: HitsPanel },
    ...READING_PANELS.filter(({ key }) => key !== 'houses' && key !== 'notes'),
];

export function ForecastScreen(): ReactNode {
    const { id, panel, moment } = useLocalSearchParams<{ id: string; panel: string; moment?: string }>();
    const chart = useStored(({ charts }) => charts.get(id));
    if (!chart || !hasOwnPoints(chart)) return <DeadEnd reason={chart ? 'notFound' : 'chartGone'} homeward />;
    return <Workbench key={`${id} ${moment}`} chart={chart} opening={chartFromAddress(moment)} panelKey={panel} />;
}

function Workbench({ chart, opening, panelKey }: { chart: Chart; opening?: Chart; panelKey: string }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const control = useChartView(chart.id);
    const horoscope = useHoroscope(chart, control.view);
    const forecast = useForecastState(chart, opening);
    const rings = useForecastRings(chart, horoscope.positions, control.view, forecast);
    const { pointer, changeView } = control;
    const onDayDial = control.view.dial === DAY_DIAL;
    const axisDeg = Number(useLocalSearchParams<{ axis?: string }>().axis);
    // Once, and after the stored pointer has been restored.
    useFocusEffect(
        useCallback(() => {
            if (!Number.isFinite(axisDeg)) return;
            pointer.turnTo(axisDeg);
            if (!onDayDial) changeView({ dial: DAY_DIAL });
            router.setParams({ axis: undefined });
        }, [pointer, changeView, onDayDial, router, axisDeg]),
    );
    const [choosing, setChoosing] = useState(false);
    return (
        <Screen
            title={chart.name}
            subtitle={forecast.moment.name || t('forecast.title')}
            help={t('forecast.help', { returnObjects: true })}
            actions={<IconButton icon="layers" label={t('forecast.rings.title')} onPress={() => setChoosing(true)} />}
            scroll={false}
            plain
        >
            <ForecastContext value={forecast}>
                <Workspace
                    chart={chart}
                    horoscope={horoscope}
                    rings={rings}
                    control={control}
                    panels={PANELS}
                    panelKey={panelKey}
                    onPanel={(panel) => router.setParams({ panel })}
                    above={<DateStepper beside={<ArcButton onChoose={() => setChoosing(true)} />} />}
                />
            </ForecastContext>
            {choosing && <RingsSheet chart={chart} forecast={forecast} onClose={() => setChoosing(false)} />}
        </Screen>
    );
}
