/** `/group` makes a group chart; with `id` it edits or repairs one. */
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { canJoinGroup } from '@/records/group-chart';
import { LIMITS } from '@/records/limits';
import { GroupForm } from './GroupForm';

export function GroupScreen(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { id } = useLocalSearchParams<{ id?: string }>();
    const group = useStored(({ charts }) => charts.get(id ?? ''));
    const candidates = useStored(({ charts }) => charts.all()).filter(canJoinGroup);
    if (id && group?.kind !== 'group') return <DeadEnd reason="chartGone" homeward />;
    if (candidates.length >= LIMITS.groupMembers.min) return <GroupForm key={id} group={group} />;
    return (
        <Screen title={t(group ? 'groups.edit' : 'groups.new')} help={t('groups.help', { returnObjects: true })}>
            <EmptyState icon="users" title={t('groups.needCharts.title')} text={t('groups.needCharts.text')}>
                <Button icon="plus" label={t('editor.new')} onPress={() => router.navigate('/editor')} />
            </EmptyState>
        </Screen>
    );
}
