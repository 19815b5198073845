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

export function useSelectionState(index: DialIndex, pointer: Pointer): Selection {
    const [selected, setSelected] = useState<Pattern>();
    const [focusId, setFocusId] = useState(() => pointIdOnAxis(index, pointer.get()));
    const selecting = useRef(false);

    const onTurn = useEffectEvent((lonDeg: number, dragging: boolean) => {
        if (selecting.current) return;
        if (selected) setSelected(undefined);
        if (!dragging) setFocusId(pointIdOnAxis(index, lonDeg) ?? focusId);
    });
    useEffect(() => pointer.subscribe(({ lonDeg, dragging }) => onTurn(lonDeg, dragging)), [pointer]);

    const select = (pattern?: Pattern): void => {
        setSelected(pattern);
        if (!pattern) return;
        if (pattern.kind === 'point') setFocusId(pattern.points[0].id);
        selecting.current = true;
        pointer.turnTo(pattern.axisDeg);
        selecting.current = false;
    };
    return { selected, select, focus: index.points.find(({ id }) => id === focusId) ?? index.points[0] };
}
