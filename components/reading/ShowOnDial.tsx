import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/chart/workspace-context';
import { Button } from '@/components/ui';

/** Leads from an unfolded row back up to the dial, where its pattern is drawn. */
export function ShowOnDial(): ReactNode {
    const { t } = useTranslation();
    const { showDial } = useWorkspace();
    return showDial && <Button kind="third" icon="arrow-up" label={t('dial.showOnDial')} onPress={showDial} />;
}
