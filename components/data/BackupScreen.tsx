import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loading, Notice, Screen } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useSettingsStore } from '@/contexts/settings';
import { useStores } from '@/contexts/stores';
import type { RestorePlan } from '@/records/restore-plan';
import { pickFile } from '@/services/files';
import { createBackup, planRestore } from '@/services/storage/backups';
import { AafExport } from './AafExport';
import { fileProblemText } from './file-problem';
import { Offer } from './Offer';
import { RestorePreview } from './RestorePreview';
import { useHandOver } from './use-hand-over';
import { useLocalClock } from './use-local-clock';

export function BackupScreen(): ReactNode {
    const { t } = useTranslation();
    const userData = { stores: useStores(), settings: useSettingsStore() };
    const { now } = useServices();
    const localClock = useLocalClock();
    const { handOver, making } = useHandOver();
    const [plan, setPlan] = useState<RestorePlan>();
    const [opening, setOpening] = useState(false);
    const [restored, setRestored] = useState(false);
    const [problem, setProblem] = useState<string>();

    const backUp = (): Promise<void> =>
        handOver(async () => ({
            title: t('data.backup.fileTitle', { date: localClock().slice(0, 10) }),
            extension: 'json',
            text: await createBackup(userData, now()),
        }));

    const open = async (): Promise<void> => {
        setProblem(undefined);
        setRestored(false);
        setOpening(true);
        await pickFile()
            .then((content) => content && planRestore(userData, content))
            .then(setPlan, (error) => setProblem(fileProblemText(t, error, 'backup')));
        setOpening(false);
    };

    const close = (isRestored: boolean): void => {
        setPlan(undefined);
        setRestored(isRestored);
    };

    if (plan) {
        return (
            <RestorePreview
                plan={plan}
                userData={userData}
                onRestored={() => close(true)}
                onClose={() => close(false)}
            />
        );
    }
    return (
        <Screen title={t('data.backup.title')} help={t('data.backup.help', { returnObjects: true })}>
            {restored && <Notice kind="success" text={t('data.restore.done')} />}
            <Offer icon="archive" title={t('data.backup.heading')} text={t('data.backup.text')}>
                <Button
                    label={t(making ? 'data.file.making' : 'data.backup.make')}
                    onPress={backUp}
                    disabled={making}
                />
            </Offer>
            <Offer icon="rotate-ccw" title={t('data.restore.title')} text={t('data.restore.text')}>
                {!!problem && <Notice kind="error" text={problem} />}
                <Button kind="second" label={t('data.restore.choose')} onPress={open} disabled={opening} />
                {opening && <Loading text={t('data.restore.reading')} />}
            </Offer>
            <AafExport />
        </Screen>
    );
}
