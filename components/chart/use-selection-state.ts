/** Owns a workspace's one selection. Turning the pointer by hand lets go of it. */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Pointer } from '@/components/dial/pointer';
import { readAxis } from '@/hamburg/axes';
import type { DialIndex } from '@/hamburg/dial-index';
import type { Pattern } from '@/hamburg/pattern';
import type { Selection } from './workspace-context';

function pointIdOnAxis(index: DialIndex, axisDeg: number): string | undefined {
    return readAxis(index, axisDeg).points.sort((a, b) => Math.abs(a.orbDeg) - Math.abs(b.orbDeg))[0]?.points[0].id;
}

/** A pattern goes with any of its points that is turned off, and a contact with an orb that has become too tight for it. */
function outlives({ kind, points, orbDeg }: Pattern, before: DialIndex, now: DialIndex): boolean {
    const draws = (index: DialIndex, id: string): boolean => index.points.some((point) => point.id === id);
    if (points.some(({ id }) => draws(before, id) && !draws(now, id))) return false;
    return kind === 'point' || kind === 'pair' || now.orbDeg >= Math.min(before.orbDeg, Math.abs(orbDeg));
}

/** `edition` changes when the chart is edited, which also lets go of the selection. */
export function useSelectionState(index: DialIndex, pointer: Pointer, edition: string): Selection {
    const [choice, setChoice] = useState<{ pattern: Pattern; index: DialIndex; edition: string }>();
    const shown = useRef({ index, edition });
    useEffect(() => {
        shown.current = { index, edition };
    }, [index, edition]);
    const [focusId, setFocusId] = useState(() => pointIdOnAxis(index, pointer.get()));
    const selecting = useRef(false);

    const onTurn = useEffectEvent((lonDeg: number, dragging: boolean) => {
        if (selecting.current) return;
        if (choice) setChoice(undefined);
        if (!dragging) setFocusId(pointIdOnAxis(index, lonDeg) ?? focusId);
    });
    useEffect(() => pointer.subscribe(({ lonDeg, dragging }) => onTurn(lonDeg, dragging)), [pointer]);

    const select = (pattern?: Pattern): void => {
        setChoice(pattern && { pattern, ...shown.current });
        if (!pattern) return;
        if (pattern.kind === 'point') setFocusId(pattern.points[0].id);
        selecting.current = true;
        pointer.turnTo(pattern.axisDeg);
        selecting.current = false;
    };
    const selected =
        choice?.edition === edition && outlives(choice.pattern, choice.index, index) ? choice.pattern : undefined;
    return { selected, select, focus: index.points.find(({ id }) => id === focusId) ?? index.points[0] };
}
