import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { READING_PANELS } from '@/components/reading/panels';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Screen } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { NATAL_RING, onRing } from '@/hamburg/points';
import type { Chart } from '@/records/chart';
import { chartFromAddress } from './chart-links';
import { chartSummary } from './chart-summary';
import { ChartActions } from './ChartActions';
import { useChartView } from './use-chart-view';
import { useHoroscope } from './use-horoscope';
import { Workspace } from './Workspace';

export function ChartScreen(): ReactNode {
    const { id, panel, moment } = useLocalSearchParams<{ id: string; panel: string; moment?: string }>();
    const stored = useStored(({ charts }) => charts.get(id));
    const chart = stored ?? chartFromAddress(moment);
    return chart ? (
        <OpenChart key={id} chart={chart} saved={!!stored} panelKey={panel} />
    ) : (
        <DeadEnd reason="chartGone" homeward />
    );
}

function OpenChart({ chart, saved, panelKey }: { chart: Chart; saved: boolean; panelKey: string }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const control = useChartView(chart.id);
    const horoscope = useHoroscope(chart, control.view);
    const rings = [{ id: NATAL_RING, points: onRing(horoscope.positions, NATAL_RING, control.view.enabledPoints) }];
    return (
        <Screen
            title={chart.name}
            subtitle={chartSummary(t, chart)}
            help={t('chart.help', { returnObjects: true })}
            actions={<ChartActions chart={chart} saved={saved} />}
            scroll={false}
            plain
        >
            <Workspace
                chart={chart}
                horoscope={horoscope}
                rings={rings}
                control={control}
                panels={READING_PANELS}
                panelKey={panelKey}
                onPanel={(panel) => router.setParams({ panel })}
            />
        </Screen>
    );
}
