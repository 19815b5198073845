import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/chart/workspace-context';
import { EmptyState } from '@/components/ui';
import { HouseList } from './HouseList';
import { HouseTable } from './HouseTable';
import { useHouseSystem } from './use-house-system';
import { ViewSwitch } from './ViewSwitch';

const VIEWS = [
    { labelKey: 'reading.houses.table', Component: HouseTable },
    { labelKey: 'reading.houses.list', Component: HouseList },
] as const;

export function HousesPanel(): ReactNode {
    const { t } = useTranslation();
    const { chart } = useWorkspace();
    const { offered } = useHouseSystem();
    if (offered.length > 0) return <ViewSwitch views={VIEWS} />;
    return (
        <EmptyState
            icon="clock"
            title={t('reading.houses.noTime.title')}
            text={t(chart.kind === 'group' ? 'reading.houses.noTime.group' : 'reading.houses.noTime.text')}
        />
    );
}
