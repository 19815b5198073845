/** A write with progress. Cancelling it, or leaving the screen, takes all of it back. */
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/toast';
import type { LongWrite } from '@/services/storage/database';

interface LongWriteControl {
    /** From 0 to 1; absent while nothing is being written. */
    progress?: number;
    /** Calls `then` once all of it is stored. Does nothing while another write is under way. */
    start: (write: (options: LongWrite) => Promise<void>, then: () => void) => Promise<void>;
    cancel: () => void;
}

export function useLongWrite(): LongWriteControl {
    const { t } = useTranslation();
    const toast = useToast();
    const [progress, setProgress] = useState<number>();
    const running = useRef<AbortController>(undefined);
    useEffect(() => () => running.current?.abort(), []);
    return {
        progress,
        cancel: () => running.current?.abort(),
        start: async (write, then) => {
            if (running.current) return;
            running.current = new AbortController();
            const { signal } = running.current;
            setProgress(0);
            await write({ signal, onProgress: setProgress }).then(then, () =>
                signal.aborted ? toast(t('data.cancelled')) : toast(t('common.saveFailed'), 'error'),
            );
            running.current = undefined;
            setProgress(undefined);
        },
    };
}
