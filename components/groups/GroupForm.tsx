import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartsPicker } from '@/components/charts/ChartPicker';
import { HouseSystemChoice } from '@/components/editor/HouseSystemChoice';
import { useShowSaved } from '@/components/editor/use-show-saved';
import { SaveFooter } from '@/components/form/SaveFooter';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { Card, Choice, Column, Field, Screen, Text } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useStores } from '@/contexts/stores';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useWrite } from '@/hooks/use-write';
import { GROUP_MODES, type Chart } from '@/records/chart';
import { canJoinGroup, choicesOf, groupChart, jointName, NEW_GROUP, type GroupChoices } from '@/records/group-chart';
import { LIMITS } from '@/records/limits';

export function GroupForm({ group }: { group?: Chart }): ReactNode {
    const { t } = useTranslation();
    const { newId } = useServices();
    const { charts } = useStores();
    const write = useWrite();
    const showSaved = useShowSaved();
    const membersOf = ({ memberIds }: Pick<Chart, 'memberIds'>): Chart[] =>
        memberIds.flatMap((memberId) => charts.get(memberId) ?? []);
    const [id] = useState(() => group?.id ?? newId());
    const [opening] = useState(() => (group ? choicesOf(group, membersOf(group)) : NEW_GROUP));
    const [choices, setChoices] = useState(opening);
    const [refused, setRefused] = useState(false);
    const { busy, once } = useTapGuard();
    const guard = useDiscardGuard(JSON.stringify(choices) !== JSON.stringify(opening));
    const change = (changes: Partial<GroupChoices>): void => setChoices({ ...choices, ...changes });
    const members = membersOf(choices);
    const tooFew = members.length < LIMITS.groupMembers.min;

    const open = (): void => {
        guard.release();
        showSaved(id);
    };
    const save = async (): Promise<void> => {
        setRefused(tooFew);
        if (!tooFew) await once(() => write(charts.save({ ...groupChart(choices, members), id }), open));
    };
    return (
        <Screen
            title={t(group ? 'groups.edit' : 'groups.new')}
            help={t('groups.help', { returnObjects: true })}
            footer={
                <SaveFooter
                    refusal={refused && tooFew ? t('groups.tooFew', LIMITS.groupMembers) : undefined}
                    saving={busy}
                    onSave={save}
                />
            }
        >
            <Column gap="xs">
                <Choice
                    label={t('groups.method')}
                    bare
                    options={GROUP_MODES.map((value) => ({ value, label: t(`groups.mode.${value}`) }))}
                    value={choices.groupMode}
                    onChange={(groupMode) => change({ groupMode })}
                />
                <Text variant="small" tone="quiet">
                    {t(`groups.modeDetail.${choices.groupMode}`)}
                </Text>
            </Column>
            <Field
                label={t('editor.name.label')}
                placeholder={jointName(members)}
                hint={t('groups.nameHint')}
                autoCapitalize="words"
                autoComplete="off"
                value={choices.name}
                maxLength={LIMITS.name.max}
                onChangeText={(name) => change({ name })}
            />
            <Card label={t('groups.members')}>
                <ChartsPicker
                    label={t('groups.members')}
                    offered={canJoinGroup}
                    chosenIds={choices.memberIds}
                    max={LIMITS.groupMembers.max}
                    onChange={(memberIds) => change({ memberIds })}
                />
            </Card>
            <HouseSystemChoice value={choices.houseSystem} onChange={(houseSystem) => change({ houseSystem })} />
            {guard.question}
        </Screen>
    );
}
