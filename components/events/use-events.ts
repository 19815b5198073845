import { useMemo } from 'react';
import { useStored } from '@/contexts/stores';
import { jdUtOf, type LifeEvent } from '@/records/chart';

/** A chart's life events, the earliest first. */
export function useEvents(chartId: string): LifeEvent[] {
    const stored = useStored(({ events }) => events.ofChart(chartId));
    return useMemo(() => [...stored].sort((a, b) => jdUtOf(a) - jdUtOf(b)), [stored]);
}
