/** Makes a group chart, or edits and repairs one. */
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HOUSE_SYSTEMS } from '@/astronomy/bodies';
import { chartHref } from '@/components/chart/chart-links';
import { ChartsPicker } from '@/components/charts/ChartPicker';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Button, Card, Choice, EmptyState, Field, Notice, Screen, Text } from '@/components/ui';
import { useStored, useStores } from '@/contexts/stores';
import { useWrite } from '@/hooks/use-write';
import { GROUP_MODES, DEFAULT_HOUSE_SYSTEM, type Chart } from '@/records/chart';
import { groupChart, type GroupChoices } from '@/records/group-chart';
import { LIMITS } from '@/records/limits';

const NEW_GROUP: GroupChoices = { name: '', groupMode: 'composite', houseSystem: DEFAULT_HOUSE_SYSTEM, memberIds: [] };

const canJoin = ({ kind }: Chart): boolean => kind !== 'group';

export function GroupScreen(): ReactNode {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id?: string }>();
    const group = useStored(({ charts }) => charts.get(id ?? ''));
    const candidates = useStored(({ charts }) => charts.all()).filter(canJoin);
    if (id && group?.kind !== 'group') return <DeadEnd reason="chartGone" homeward />;
    if (candidates.length >= LIMITS.groupMembers.min) return <GroupForm group={group} />;
    return (
        <Screen title={t(group ? 'groups.edit' : 'groups.new')}>
            <EmptyState icon="users" title={t('groups.needCharts.title')} text={t('groups.needCharts.text')} />
        </Screen>
    );
}

function GroupForm({ group }: { group?: Chart }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { charts } = useStores();
    const write = useWrite();
    const [changes, setChanges] = useState<Partial<GroupChoices>>();
    const [stage, setStage] = useState<'editing' | 'refused' | 'saving'>('editing');
    const guard = useDiscardGuard(!!changes);
    const choices = { ...(group ?? NEW_GROUP), ...changes };
    const change = (more: Partial<GroupChoices>): void => setChanges({ ...changes, ...more });
    const members = choices.memberIds.flatMap((id) => charts.get(id) ?? []);
    const tooFew = members.length < LIMITS.groupMembers.min;

    const save = async (): Promise<void> => {
        if (tooFew) return setStage('refused');
        setStage('saving');
        await write(charts.save({ ...groupChart(choices, members), id: group?.id }), ({ id }) => {
            guard.release();
            if (group) router.back();
            else router.replace(chartHref(id));
        });
        setStage('editing');
    };
    return (
        <Screen
            title={t(group ? 'groups.edit' : 'groups.new')}
            help={t('groups.help', { returnObjects: true })}
            footer={
                <>
                    {stage === 'refused' && tooFew && (
                        <Notice kind="error" text={t('groups.tooFew', LIMITS.groupMembers)} />
                    )}
                    <Button label={t('common.save')} onPress={save} disabled={stage === 'saving'} />
                </>
            }
        >
            <Card>
                <Field
                    label={t('groups.name')}
                    hint={t('groups.nameHint')}
                    value={choices.name}
                    maxLength={LIMITS.name.max}
                    onChangeText={(name) => change({ name })}
                />
                <Choice
                    label={t('groups.method')}
                    options={GROUP_MODES.map((value) => ({ value, label: t(`groups.mode.${value}`) }))}
                    value={choices.groupMode}
                    onChange={(groupMode) => change({ groupMode })}
                />
                <Text variant="small" tone="quiet">
                    {t(`groups.modeDetail.${choices.groupMode ?? 'composite'}`)}
                </Text>
            </Card>
            <Card>
                <ChartsPicker
                    label={t('groups.members')}
                    offered={canJoin}
                    chosenIds={choices.memberIds}
                    max={LIMITS.groupMembers.max}
                    onChange={(memberIds) => change({ memberIds })}
                />
            </Card>
            <Card>
                <Choice
                    label={t('groups.houses')}
                    options={HOUSE_SYSTEMS.map((value) => ({ value, label: t(`names.houseSystem.${value}`) }))}
                    value={choices.houseSystem}
                    onChange={(houseSystem) => change({ houseSystem })}
                />
            </Card>
            {guard.question}
        </Screen>
    );
}
