/** Where the pointer stands. It lives outside React's state, so that only what shows it follows a drag. */
import { startTransition, useEffect, useState } from 'react';
import { wrapDeg } from '@/astronomy/angles';
import { createSubscribers, type Subscribe } from '@/services/storage/subscribers';

export interface Pointer {
    /** The longitude under it. */
    get: () => number;
    turnTo: (lonDeg: number, dragging?: boolean) => void;
    subscribe: Subscribe<{ lonDeg: number; dragging: boolean }>;
}

function createPointer(startDeg: number): Pointer {
    const { subscribe, notify } = createSubscribers<{ lonDeg: number; dragging: boolean }>();
    let lonDeg = startDeg;
    return {
        get: () => lonDeg,
        turnTo(nextDeg, dragging = false) {
            lonDeg = wrapDeg(nextDeg);
            notify({ lonDeg, dragging });
        },
        subscribe,
    };
}

/** A pointer for as long as the component lives. Turning it does not render that component again. */
export function usePointer(startDeg: number): Pointer {
    return useState(() => createPointer(startDeg))[0];
}

/** Follows a pointer. During a drag it yields to the frames that turn the pointer itself. */
export function usePointerDeg(pointer: Pointer): number {
    const [shownDeg, setShownDeg] = useState(pointer.get);
    useEffect(
        () =>
            pointer.subscribe(({ lonDeg, dragging }) => {
                if (dragging) startTransition(() => setShownDeg(lonDeg));
                else setShownDeg(lonDeg);
            }),
        [pointer],
    );
    return shownDeg;
}
