import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, IconButton } from '@/components/ui';

export function ChartFilter({ text, onType }: { text: string; onType: (text: string) => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <Field
            label={t('charts.filter')}
            bare
            icon="search"
            placeholder={t('charts.filterBy')}
            autoCapitalize="none"
            returnKeyType="search"
            value={text}
            onChangeText={onType}
            accessory={
                text !== '' && <IconButton icon="x" label={t('charts.clearFilter')} onPress={() => onType('')} />
            }
        />
    );
}
