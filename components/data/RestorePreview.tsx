/** What a backup would add or change, and the button that restores it. */
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, EmptyState, IconButton, ResultRow, Screen, SwitchRow, Text } from '@/components/ui';
import { countText, momentText } from '@/i18n/format';
import type { RestorePlan } from '@/records/restore-plan';
import { applyRestore, type UserData } from '@/services/storage/backups';
import { shortList } from './short-list';
import { OUTCOMES, restoreRows, type RestoreRow } from './restore-rows';
import { Tally } from './Tally';
import { Underway } from './Underway';
import { useLocalClock } from './use-local-clock';
import { useLongWrite } from './use-long-write';

type OutcomeLabels = Record<(typeof OUTCOMES)[number], string>;

interface RestorePreviewProps {
    plan: RestorePlan;
    userData: UserData;
    onRestored: () => void;
    onClose: () => void;
}

export function RestorePreview({ plan, userData, onRestored, onClose }: RestorePreviewProps): ReactNode {
    const { t } = useTranslation();
    const { progress, start, cancel } = useLongWrite();
    const [overwriteNewer, setOverwriteNewer] = useState(false);
    const rows = useMemo(() => restoreRows(t, plan), [t, plan]);
    const madeAt = useLocalClock()(Date.parse(plan.backup.createdAt));
    const { totals } = plan;
    const hasWork = totals.added + totals.changed > 0 || overwriteNewer;
    const labels: OutcomeLabels = {
        added: t('data.restore.added'),
        changed: t('data.restore.changed'),
        newer: t(overwriteNewer ? 'data.restore.replaced' : 'data.restore.kept'),
    };

    const restore = (): Promise<void> =>
        start((options) => applyRestore(userData, plan, { ...options, overwriteNewer }), onRestored);

    return (
        <Screen
            title={t('data.restore.title')}
            subtitle={t('data.restore.madeOn', { moment: momentText(t, { datetimeLocal: madeAt }) })}
            help={t('data.backup.help', { returnObjects: true })}
            actions={progress === undefined && <IconButton icon="x" label={t('common.close')} onPress={onClose} />}
            footer={
                progress === undefined ? (
                    <Button
                        kind={overwriteNewer ? 'danger' : 'main'}
                        label={t(overwriteNewer ? 'data.restore.applyAndReplace' : 'data.restore.apply')}
                        onPress={restore}
                        disabled={!hasWork}
                    />
                ) : (
                    <Underway label={t('data.restore.underway')} progress={progress} onCancel={cancel} />
                )
            }
        >
            {rows.length === 0 ? (
                <EmptyState icon="check" title={t('data.restore.same.title')} text={t('data.restore.same.text')} />
            ) : (
                <Tally counts={OUTCOMES.map((outcome) => ({ label: labels[outcome], count: totals[outcome] }))} />
            )}
            {totals.newer > 0 && progress === undefined && (
                <Card>
                    <SwitchRow
                        label={t('data.restore.overwrite')}
                        detail={t('data.restore.overwriteDetail')}
                        value={overwriteNewer}
                        onChange={setOverwriteNewer}
                    />
                </Card>
            )}
            <Column gap="sm">
                {rows.map((row) => (
                    <PlanRow key={row.subject} row={row} labels={labels} />
                ))}
            </Column>
        </Screen>
    );
}

function PlanRow({ row: { subject, icon, parts }, labels }: { row: RestoreRow; labels: OutcomeLabels }): ReactNode {
    const { t } = useTranslation();
    const [unfolded, setUnfolded] = useState(parts.some(({ outcome }) => outcome === 'newer'));
    const headings = parts.map(({ outcome, count }) =>
        t('data.labelledCount', { label: labels[outcome], number: countText(t, count) }),
    );
    return (
        <ResultRow
            icon={icon}
            title={t(`data.restore.subject.${subject}`)}
            detail={headings.join(' · ')}
            unfolded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
        >
            {parts.map(({ outcome, names }, place) => (
                <Column key={outcome} gap="none">
                    <Text variant="label" tone="lavender">
                        {names.length > 0 ? labels[outcome] : headings[place]}
                    </Text>
                    {names.length > 0 && (
                        <Text variant="small" tone="reading">
                            {shortList(t, names, ' · ')}
                        </Text>
                    )}
                </Column>
            ))}
        </ResultRow>
    );
}
