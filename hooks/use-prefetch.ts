import { useEffect } from 'react';

const RETRY_MS = 15_000;

/** Loads a part of the app when it is idle, and again until that succeeds, so that a browser has it offline. */
export function usePrefetch(load: (() => Promise<unknown>) | undefined, afterMs = 0): void {
    useEffect(() => {
        if (!load) return;
        let mounted = true;
        let timer: ReturnType<typeof setTimeout>;
        const attempt = (): void => void load().catch(() => mounted && schedule(RETRY_MS));
        const schedule = (delayMs: number): void => {
            // Safari has no idle callback.
            timer = setTimeout(() => (globalThis.requestIdleCallback ?? requestAnimationFrame)(attempt), delayMs);
        };
        schedule(afterMs);
        return () => {
            mounted = false;
            clearTimeout(timer);
        };
    }, [load, afterMs]);
}
