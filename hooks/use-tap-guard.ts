/** Keeps a double tap from doing slow work twice. */
import { useRef, useState } from 'react';

interface TapGuard {
    /** Taps are being ignored. */
    busy: boolean;
    /** For work that closes its screen or dialog: only an attempt that resolves to `false` may be made again. */
    once: (attempt: () => Promise<boolean>) => Promise<void>;
    /** For work that may be asked for again as soon as it has ended. */
    oneAtATime: (work: () => Promise<unknown>) => Promise<void>;
}

export function useTapGuard(): TapGuard {
    // A second tap can come before the state has disabled its button.
    const held = useRef(false);
    const [busy, setBusy] = useState(false);
    const hold = (holding: boolean): void => {
        held.current = holding;
        setBusy(holding);
    };
    const once: TapGuard['once'] = async (attempt) => {
        if (held.current) return;
        hold(true);
        if (!(await attempt())) hold(false);
    };
    return { busy, once, oneAtATime: (work) => once(() => work().then(() => false)) };
}
