import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/toast';
import type { OutgoingFile } from '@/records/file-name';
import { FileError } from '@/records/file-text';
import { handOver } from '@/services/files';
import { limitsText } from './file-problem';

/** Makes a file and hands it to the user, one at a time, or says why it could not. */
export function useHandOver(): (make: () => OutgoingFile | Promise<OutgoingFile>) => Promise<void> {
    const { t } = useTranslation();
    const toast = useToast();
    const busy = useRef(false);
    const report = (error: unknown): void =>
        toast(error instanceof FileError ? t('data.file.overfull', limitsText(t)) : t('data.file.notMade'), 'error');
    return async (make) => {
        if (busy.current) return;
        busy.current = true;
        await Promise.resolve().then(make).then(handOver).catch(report);
        busy.current = false;
    };
}
