import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, LinkRow, Sheet } from '@/components/ui';
import { useStores } from '@/contexts/stores';
import { useToast } from '@/contexts/toast';
import { useWrite } from '@/hooks/use-write';
import type { Chart } from '@/records/chart';
import { chartHref } from './chart-links';
import { CHART_TOOLS, type ChartState } from './chart-tools';

interface ChartActionsProps extends ChartState {
    chart: Chart;
    /** A tab stays where it is, and the chart saved from it opens in front. */
    onTab?: boolean;
}

/** The buttons in a chart's header: save it if it is not saved, and the tools that work on it. */
export function ChartActions({ chart, saved, memberIds, onTab }: ChartActionsProps): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { charts } = useStores();
    const write = useWrite();
    const toast = useToast();
    const [open, setOpen] = useState(false);
    const [saving, setSaving] = useState(false);
    const tools = CHART_TOOLS.filter(({ offered }) => offered(chart, saved));

    const save = async (): Promise<void> => {
        setSaving(true);
        await write(charts.save({ ...chart, id: undefined }), ({ id }) => {
            toast(t('chart.saved'));
            router[onTab ? 'push' : 'replace'](chartHref(id));
        });
        setSaving(false);
    };
    return (
        <>
            {!saved && (
                <IconButton icon="bookmark" tone="gold" label={t('chart.save')} onPress={save} disabled={saving} />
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
