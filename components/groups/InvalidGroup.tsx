import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { editHref } from '@/components/editor/editor-links';
import { Button, EmptyState, Screen } from '@/components/ui';
import type { Chart } from '@/records/chart';

/** What opens in place of a group that has fewer than two members left. */
export function InvalidGroup({ group }: { group: Chart }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    return (
        <Screen title={group.name} help={t('groups.help', { returnObjects: true })}>
            <EmptyState icon="alert-triangle" title={t('groups.invalid.title')} text={t('groups.invalid.text')}>
                <Button label={t('groups.invalid.repair')} onPress={() => router.navigate(editHref(group))} />
            </EmptyState>
        </Screen>
    );
}
