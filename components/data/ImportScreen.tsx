/** An import in three steps: a file or pasted text, its preview, and the closing count. */
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useStores } from '@/contexts/stores';
import type { ChartFile } from '@/records/chart-files/read-chart-file';
import { createReviewer } from '@/records/chart-files/review';
import { ImportPreview, type ImportOutcome } from './ImportPreview';
import { ImportSource } from './ImportSource';

export function ImportScreen(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { charts } = useStores();
    const [pasted, setPasted] = useState('');
    const [file, setFile] = useState<ChartFile>();
    const [outcome, setOutcome] = useState<ImportOutcome>();

    if (!file) return <ImportSource pasted={pasted} onPaste={setPasted} onRead={setFile} />;
    if (!outcome) {
        return (
            <ImportPreview
                file={file}
                hasTypedText={pasted !== ''}
                onClose={() => setFile(undefined)}
                onImported={setOutcome}
            />
        );
    }

    const { importedCount, skipped } = outcome;
    const goOn = (next?: ChartFile): void => {
        setPasted('');
        setFile(next);
        setOutcome(undefined);
    };
    return (
        <Screen title={t('data.import.title')} help={t('data.import.help', { returnObjects: true })}>
            <EmptyState
                title={t('data.import.imported', { count: importedCount })}
                text={t('data.import.skipped', { count: skipped.length })}
            >
                <Button label={t('data.import.seeCharts')} onPress={() => router.dismissTo('/')} />
                {skipped.length > 0 && (
                    <Button
                        kind="second"
                        label={t('data.import.seeSkipped')}
                        onPress={() => goOn({ ...file, entries: skipped.map(createReviewer(charts.all())) })}
                    />
                )}
                <Button kind="second" label={t('data.import.another')} onPress={() => goOn()} />
            </EmptyState>
        </Screen>
    );
}
