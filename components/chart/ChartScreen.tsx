import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvalidGroup } from '@/components/groups/InvalidGroup';
import { MemberChips } from '@/components/groups/MemberChips';
import { READING_PANELS, SAVED_CHART_PANELS } from '@/components/reading/panels';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Screen } from '@/components/ui';
import { usePalette } from '@/contexts/palette';
import { useStored } from '@/contexts/stores';
import { isInvalidGroup, type Chart } from '@/records/chart';
import { chartFromAddress, openingFromAddress, type Opening } from './chart-links';
import { chartRings } from './chart-rings';
import { chartSummary } from './chart-summary';
import { ChartActions } from './ChartActions';
import { useChartView } from './use-chart-view';
import { useHoroscope } from './use-horoscope';
import { Workspace } from './Workspace';

export function ChartScreen(): ReactNode {
    const { id, panel, moment, opening } = useLocalSearchParams<{
        id: string;
        panel: string;
        moment?: string;
        opening?: string;
    }>();
    const stored = useStored(({ charts }) => charts.get(id));
    const chart = stored ?? chartFromAddress(moment);
    if (!chart) return <DeadEnd reason="chartGone" homeward />;
    if (isInvalidGroup(chart)) return <InvalidGroup group={chart} />;
    return <OpenChart key={id} chart={chart} saved={!!stored} panelKey={panel} opening={openingFromAddress(opening)} />;
}

interface OpenChartProps {
    chart: Chart;
    saved: boolean;
    panelKey: string;
    opening?: Opening;
}

function OpenChart({ chart, saved, panelKey, opening }: OpenChartProps): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const control = useChartView(chart.id, opening);
    const { enabledPoints } = control.view;
    const palette = usePalette();
    const [memberIds, setMemberIds] = useState<string[]>();
    const cast = useHoroscope(chart, control.view);
    const { horoscope, rings } = useMemo(
        () => chartRings(chart, cast, { enabledPoints, palette, memberIds }),
        [chart, cast, enabledPoints, palette, memberIds],
    );
    return (
        <Screen
            title={chart.name}
            subtitle={chartSummary(t, chart)}
            help={t('chart.help', { returnObjects: true })}
            actions={<ChartActions chart={chart} control={control} saved={saved} memberIds={memberIds} />}
            scroll={false}
            plain
        >
            <Workspace
                chart={chart}
                horoscope={horoscope}
                rings={rings}
                control={control}
                panels={saved ? SAVED_CHART_PANELS : READING_PANELS}
                panelKey={panelKey}
                above={
                    chart.groupMode === 'overlay' &&
                    cast.members.length > 2 && (
                        <MemberChips members={cast.members} askedIds={memberIds} onChange={setMemberIds} />
                    )
                }
                onPanel={(panel) => router.setParams({ panel })}
            />
        </Screen>
    );
}
