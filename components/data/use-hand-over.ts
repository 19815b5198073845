import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/toast';
import { useTapGuard } from '@/hooks/use-tap-guard';
import type { OutgoingFile } from '@/records/file-name';
import { FileError } from '@/records/file-text';
import { handOver } from '@/services/files';
import { limitsText } from './file-problem';

interface HandOver {
    /** Makes a file and hands it to the user, one at a time, or says why it could not. */
    handOver: (make: () => OutgoingFile | Promise<OutgoingFile>) => Promise<void>;
    /** Drawn before the work starts, since the largest files hold the screen for a second. */
    making: boolean;
}

const drawn = (): Promise<void> => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

export function useHandOver(): HandOver {
    const { t } = useTranslation();
    const toast = useToast();
    const { busy, oneAtATime } = useTapGuard();
    const report = (error: unknown): void =>
        toast(error instanceof FileError ? t('data.file.overfull', limitsText(t)) : t('data.file.notMade'), 'error');
    return {
        making: busy,
        handOver: (make) => oneAtATime(() => drawn().then(make).then(handOver).catch(report)),
    };
}
