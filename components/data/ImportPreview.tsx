/** The second step of an import: every record as it was understood, to take, mend or skip. */
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { Button, IconButton, Screen } from '@/components/ui';
import { useStores } from '@/contexts/stores';
import { DEFAULT_HOUSE_SYSTEM } from '@/records/chart';
import type { ChartEntry, EntryFields } from '@/records/chart-files/entry';
import type { ChartFile } from '@/records/chart-files/read-chart-file';
import { importOf, mendEntry } from '@/records/chart-files/review';
import { EntryList } from './EntryList';
import { isTaken, type Choices } from './import-choices';
import { MendDialog } from './MendDialog';
import { Underway } from './Underway';
import { useLongWrite } from './use-long-write';

export interface ImportOutcome {
    importedCount: number;
    skipped: ChartEntry[];
}

interface ImportPreviewProps {
    file: ChartFile;
    hasTypedText: boolean;
    /** Goes back to the first step. Offered until the user has worked on the records. */
    onClose: () => void;
    onImported: (outcome: ImportOutcome) => void;
}

export function ImportPreview({ file, hasTypedText, onClose, onImported }: ImportPreviewProps): ReactNode {
    const { t } = useTranslation();
    const { charts } = useStores();
    const { progress, start, cancel } = useLongWrite();
    const [entries, setEntries] = useState(file.entries);
    const [choices, setChoices] = useState<Choices>(new Map());
    const [mending, setMending] = useState<ChartEntry>();
    const taken = useMemo(() => entries.filter((entry) => isTaken(entry, choices)), [entries, choices]);
    const writing = progress !== undefined;
    const touched = writing || choices.size > 0;
    const guard = useDiscardGuard(touched || hasTypedText);

    const mend = ({ line }: ChartEntry, fields: EntryFields): void => {
        setEntries(mendEntry(entries, line, fields, charts.all()));
        setChoices(new Map(choices).set(line, []));
        setMending(undefined);
    };
    const importTaken = (): Promise<void> =>
        start(
            (options) =>
                charts.importAll(
                    taken.flatMap((entry) => importOf(entry, DEFAULT_HOUSE_SYSTEM) ?? []),
                    options,
                ),
            () =>
                onImported({
                    importedCount: taken.length,
                    skipped: entries.filter((entry) => !isTaken(entry, choices)),
                }),
        );

    return (
        <Screen
            title={t('data.import.preview')}
            subtitle={`${t(`data.import.format.${file.format}`)} · ${t('data.import.records', { count: entries.length })}`}
            help={t('data.import.help', { returnObjects: true })}
            actions={!touched && <IconButton icon="folder" label={t('data.import.another')} onPress={onClose} />}
            scroll={false}
            footer={
                writing ? (
                    <Underway label={t('data.import.underway')} progress={progress} onCancel={cancel} />
                ) : (
                    <Button
                        label={t('data.import.apply', { count: taken.length })}
                        onPress={importTaken}
                        disabled={taken.length === 0}
                    />
                )
            }
        >
            <EntryList
                entries={entries}
                ignoredLines={file.ignoredLines}
                choices={choices}
                takenCount={taken.length}
                disabled={writing}
                onChoose={setChoices}
                onMend={setMending}
            />
            {mending && (
                <MendDialog
                    entry={mending}
                    onMend={(fields) => mend(mending, fields)}
                    onCancel={() => setMending(undefined)}
                />
            )}
            {guard.question}
        </Screen>
    );
}
