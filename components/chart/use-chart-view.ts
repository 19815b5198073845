/** A chart's dial, orb, points and pointer. A change shows at once and, for a saved chart, is then stored. */
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { usePointer } from '@/components/dial/pointer';
import { useSettings } from '@/contexts/settings';
import { useStores } from '@/contexts/stores';
import { useWrite } from '@/hooks/use-write';
import { BASE_POINTS } from '@/hamburg/points';
import type { Opening } from './chart-links';
import type { ChartView, ViewControl } from './workspace-context';

export function useChartView(chartId: string, opening?: Opening): ViewControl {
    const { charts, chartSettings } = useStores();
    const { defaultDial, defaultOrb, defaultOptional } = useSettings();
    const write = useWrite();
    const [own, setOwn] = useState<Partial<ChartView> | undefined>(() => chartSettings.get(chartId));
    const pointer = usePointer(chartSettings.get(chartId)?.pointerDeg ?? opening?.pointerDeg ?? 0);
    const enabledPoints = useMemo(
        () => [...new Set([...BASE_POINTS, ...defaultOptional, ...(opening?.points ?? [])])],
        [defaultOptional, opening],
    );
    const view: ChartView = {
        dial: opening?.dial ?? defaultDial,
        orbDeg: defaultOrb,
        enabledPoints,
        crossArms: false,
        ...own,
    };

    // What is drawn after the dial can be tapped while it still shows an older view, and must not bring that one back.
    const latest = useRef(view);
    useEffect(() => {
        latest.current = view;
    });

    const store = (): void => {
        if (charts.get(chartId))
            void write(chartSettings.save({ ...latest.current, chartId, pointerDeg: pointer.get() }));
    };
    const onPointerRest = useEffectEvent(() => {
        if (pointer.get() !== chartSettings.get(chartId)?.pointerDeg) store();
    });
    useEffect(() => pointer.subscribe(({ dragging }) => dragging || onPointerRest()), [pointer]);

    // A screen in front of this one may have changed the same chart's view.
    useFocusEffect(
        useCallback(() => {
            const stored = chartSettings.get(chartId);
            if (!stored) return;
            setOwn(stored);
            if (stored.pointerDeg !== pointer.get()) pointer.turnTo(stored.pointerDeg);
        }, [chartSettings, chartId, pointer]),
    );

    return {
        view,
        pointer,
        changeView(changes) {
            latest.current = { ...latest.current, ...changes };
            setOwn((before) => ({ ...before, ...changes }));
            store();
        },
    };
}
