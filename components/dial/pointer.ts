/** Where the pointer stands. It lives outside React's state, so that only what shows it follows a drag. */
import { startTransition, useEffect, useState } from 'react';
import { wrapDeg } from '@/astronomy/angles';
import { createSubscribers, type Subscribe } from '@/services/subscribers';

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

const FOLLOWERS = ['chords', 'degree', 'readout'] as const;

/** Follows a pointer. During a drag its followers take turns, so that no frame has more than one of them to draw. */
export function usePointerDeg(pointer: Pointer, follower: (typeof FOLLOWERS)[number]): number {
    const [shownDeg, setShownDeg] = useState(pointer.get);
    useEffect(() => {
        let turn = 0;
        return pointer.subscribe(({ lonDeg, dragging }) => {
            turn = (turn + 1) % FOLLOWERS.length;
            if (!dragging) setShownDeg(lonDeg);
            else if (FOLLOWERS[turn] === follower) startTransition(() => setShownDeg(lonDeg));
        });
    }, [pointer, follower]);
    return shownDeg;
}
