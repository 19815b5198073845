import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, LinkRow, Sheet } from '@/components/ui';
import { useStores } from '@/contexts/stores';
import { useToast } from '@/contexts/toast';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useWrite } from '@/hooks/use-write';
import type { Chart } from '@/records/chart';
import { chartHref } from './chart-links';
import { CHART_TOOLS, type ChartState } from './chart-tools';
import type { ViewControl } from './workspace-context';

interface ChartActionsProps extends ChartState {
    chart: Chart;
    /** A chart is saved as it is being looked at. */
    control: ViewControl;
    /** A tab stays where it is, and the chart saved from it opens in front. */
    onTab?: boolean;
}

/** The buttons in a chart's header: save it if it is not saved, and the tools that work on it. */
export function ChartActions({ chart, control, saved, memberIds, onTab }: ChartActionsProps): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { charts, chartSettings } = useStores();
    const write = useWrite();
    const toast = useToast();
    const [open, setOpen] = useState(false);
    const { busy, oneAtATime } = useTapGuard();
    const tools = CHART_TOOLS.filter(({ offered }) => offered(chart, saved));

    const save = async (): Promise<void> => {
        const stored = await charts
            .save({ ...chart, id: undefined })
            .catch(() => toast(t('common.saveFailed'), 'error'));
        if (stored) {
            toast(t('chart.saved'));
            await write(chartSettings.save({ ...control.view, chartId: stored.id, pointerDeg: control.pointer.get() }));
            router[onTab ? 'push' : 'replace'](chartHref(stored.id));
        }
    };
    return (
        <>
            {!saved && (
                <IconButton
                    icon="bookmark"
                    tone="gold"
                    label={t('chart.save')}
                    onPress={() => oneAtATime(save)}
                    disabled={busy}
                />
            )}
            {tools.length > 0 && <IconButton icon="grid" label={t('chart.tools')} onPress={() => setOpen(true)} />}
            {open && (
                <Sheet title={t('chart.tools')} onClose={() => setOpen(false)}>
                    {tools.map(({ icon, labelKey, detailKey, href }) => (
                        <LinkRow
                            key={labelKey}
                            icon={icon}
                            label={t(labelKey)}
                            detail={detailKey && t(detailKey)}
                            onPress={() => {
                                setOpen(false);
                                router.push(href(chart, { saved, memberIds }));
                            }}
                        />
                    ))}
                </Sheet>
            )}
        </>
    );
}
