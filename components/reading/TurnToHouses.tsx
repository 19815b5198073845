import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/chart/workspace-context';
import { Button } from '@/components/ui';
import { useHouseSystem } from './use-house-system';

/** Opens the one dial that draws houses, turned to the chosen system. */
export function TurnToHouses(): ReactNode {
    const { t } = useTranslation();
    const { changeView, showDial } = useWorkspace();
    const { chosen } = useHouseSystem();
    const turn = (): void => {
        changeView({ dial: 360, houseView: chosen === 'own' ? undefined : chosen });
        showDial?.();
    };
    return <Button kind="third" icon="rotate-ccw" label={t('reading.houses.turn')} onPress={turn} />;
}
