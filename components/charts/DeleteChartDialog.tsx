import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Notice } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { useStores } from '@/contexts/stores';
import { useToast } from '@/contexts/toast';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useWrite } from '@/hooks/use-write';
import { isInvalidGroup, type Chart } from '@/records/chart';

/** Asks before a chart is deleted, and names what goes with it and what stays. */
export function DeleteChartDialog({ chart, onClose }: { chart: Chart; onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const { charts } = useStores();
    const { favouriteChartId } = useSettings();
    const changeSettings = useChangeSettings();
    const write = useWrite();
    const toast = useToast();
    const { noteCount, eventCount, returnCount, groups } = charts.deletionImpact(chart.id);
    const effects = [
        t('charts.delete.notes', { count: noteCount }),
        t('charts.delete.events', { count: eventCount }),
        t('charts.delete.returns', { count: returnCount }),
        chart.memberIds.length > 0 && t('charts.delete.members'),
        t('charts.delete.final'),
    ];

    const remove = (): void => {
        onClose();
        void write(charts.remove(chart.id), () => {
            toast(t('charts.delete.done'));
            if (favouriteChartId === chart.id) changeSettings({ favouriteChartId: undefined });
        });
    };
    return (
        <Dialog
            title={t('charts.delete.title', { name: chart.name })}
            text={effects.filter(Boolean).join(' ')}
            confirmLabel={t('charts.delete.confirm')}
            danger
            onConfirm={remove}
            onCancel={onClose}
        >
            {groups.map((group) => (
                <Notice
                    key={group.id}
                    kind={isInvalidGroup(group) ? 'error' : 'info'}
                    text={t(isInvalidGroup(group) ? 'charts.delete.breaksGroup' : 'charts.delete.leavesGroup', {
                        name: group.name,
                    })}
                />
            ))}
        </Dialog>
    );
}
