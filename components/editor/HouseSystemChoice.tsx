import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HOUSE_SYSTEMS, type HouseSystem } from '@/astronomy/bodies';
import { Choice } from '@/components/ui';

export function HouseSystemChoice(choice: { value: HouseSystem; onChange: (system: HouseSystem) => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <Choice
            label={t('editor.houseSystem')}
            options={HOUSE_SYSTEMS.map((value) => ({ value, label: t(`names.houseSystem.${value}`) }))}
            {...choice}
        />
    );
}
