import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/ui';

export function ChartFilter({ text, onType }: { text: string; onType: (text: string) => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <SearchField
            label={t('charts.filter')}
            placeholder={t('charts.filterBy')}
            clearLabel={t('charts.clearFilter')}
            value={text}
            onChangeText={onType}
        />
    );
}
