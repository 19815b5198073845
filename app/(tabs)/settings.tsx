import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline, Screen } from '@/components/ui';

export default function Tab(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen>
            <Headline title={t('shell.tabs.settings')} />
        </Screen>
    );
}
