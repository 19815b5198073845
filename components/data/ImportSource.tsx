/** The first step of an import: it takes a file or pasted text, and reads it. */
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { Button, Field, Notice, Screen } from '@/components/ui';
import { useStores } from '@/contexts/stores';
import { useSlicedTask } from '@/hooks/use-sliced-task';
import { openChartFile, type ChartFile } from '@/records/chart-files/read-chart-file';
import type { FileContent } from '@/records/file-text';
import { pickFile } from '@/services/files';
import { fileProblemText } from './file-problem';
import { Offer } from './Offer';
import { Underway } from './Underway';

type Source = 'file' | 'pasted';

interface ImportSourceProps {
    pasted: string;
    onPaste: (text: string) => void;
    onRead: (file: ChartFile) => void;
}

export function ImportSource({ pasted, onPaste, onRead }: ImportSourceProps): ReactNode {
    const { t } = useTranslation();
    const { charts } = useStores();
    const { status, progress, result, start, cancel } = useSlicedTask<never, ChartFile>();
    const [problems, setProblems] = useState<Partial<Record<Source, string>>>({});
    const hasText = pasted.trim() !== '';
    const guard = useDiscardGuard(hasText);
    useEffect(() => {
        if (result) onRead(result);
    }, [result, onRead]);

    const read = (source: Source, arriving: Promise<FileContent | undefined>): void => {
        setProblems({});
        arriving
            .then((content) => content && start(openChartFile(content, charts.all())))
            .catch((error: unknown) => setProblems({ [source]: fileProblemText(t, error, 'charts') }));
    };

    return (
        <Screen
            title={t('data.import.title')}
            help={t('data.import.help', { returnObjects: true })}
            footer={
                status === 'running' ? (
                    <Underway label={t('data.import.reading')} progress={progress} onCancel={cancel} />
                ) : (
                    hasText && (
                        <Button
                            label={t('data.import.paste.read')}
                            onPress={() => read('pasted', Promise.resolve(pasted))}
                        />
                    )
                )
            }
        >
            {status === 'failed' && <Notice kind="error" text={t('data.file.unreadable')} />}
            <Offer icon="file-text" title={t('data.import.file.title')} text={t('data.import.file.text')}>
                {!!problems.file && <Notice kind="error" text={problems.file} />}
                <Button
                    kind={hasText ? 'second' : 'main'}
                    label={t('data.import.file.choose')}
                    onPress={() => read('file', pickFile())}
                />
            </Offer>
            <Offer icon="clipboard" title={t('data.import.paste.title')} text={t('data.import.paste.text')}>
                <Field
                    label={t('data.import.paste.label')}
                    multiline
                    numberOfLines={6}
                    autoCorrect={false}
                    autoCapitalize="none"
                    value={pasted}
                    onChangeText={(text) => {
                        setProblems({});
                        onPaste(text);
                    }}
                    error={problems.pasted}
                />
            </Offer>
            {guard.question}
        </Screen>
    );
}
