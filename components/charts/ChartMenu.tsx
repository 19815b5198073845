/** What can be done to a listed chart. */
import { useRouter } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chartHref } from '@/components/chart/chart-links';
import { editHref } from '@/components/editor/editor-links';
import { LinkRow, Sheet } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { useStores } from '@/contexts/stores';
import { useToast } from '@/contexts/toast';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useWrite } from '@/hooks/use-write';
import type { Chart } from '@/records/chart';
import { copyName } from './copy-name';
import { DeleteChartDialog } from './DeleteChartDialog';

export function ChartMenu({ chart, onClose }: { chart: Chart; onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { charts } = useStores();
    const write = useWrite();
    const toast = useToast();
    const changeSettings = useChangeSettings();
    const favourite = useSettings().favouriteChartId === chart.id;
    const [deleting, setDeleting] = useState(false);

    // The sheet still takes taps while it slides away.
    const closed = useRef(false);
    const closeAnd = (act: () => unknown): void => {
        if (closed.current) return;
        closed.current = true;
        onClose();
        act();
    };
    const duplicate = (): Promise<boolean> =>
        write(charts.duplicate(chart.id, { name: copyName(t, chart.name) }), ({ name }) =>
            toast(t('charts.duplicated', { name })),
        );

    if (deleting) return <DeleteChartDialog chart={chart} onClose={onClose} />;
    return (
        <Sheet title={chart.name} onClose={onClose}>
            <LinkRow
                icon="compass"
                label={t('charts.open')}
                onPress={() => closeAnd(() => router.push(chartHref(chart.id)))}
            />
            <LinkRow
                icon="edit-2"
                label={t('common.edit')}
                onPress={() => closeAnd(() => router.push(editHref(chart)))}
            />
            <LinkRow icon="copy" label={t('charts.duplicate')} onPress={() => closeAnd(duplicate)} />
            {chart.kind !== 'group' && (
                <LinkRow
                    icon="star"
                    label={t(favourite ? 'charts.unmarkFavourite' : 'charts.markFavourite')}
                    detail={t('charts.favouriteDetail')}
                    onPress={() =>
                        closeAnd(() => changeSettings({ favouriteChartId: favourite ? undefined : chart.id }))
                    }
                />
            )}
            <LinkRow icon="trash-2" tone="error" label={t('common.delete')} onPress={() => setDeleting(true)} />
        </Sheet>
    );
}
