/** The missed items, and those of them that are due. The day is read again whenever the screen comes to the front. */
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { jdFromUnixMs } from '@/astronomy/calendar';
import { useServices } from '@/contexts/services';
import { useStored } from '@/contexts/stores';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { clockAt } from '@/records/zones';
import type { Item } from './quiz';
import { dueItems, revisionsOf, type Revision } from './review';

/** Gives what the learner's clock shows at an instant: that of the default location. */
export function useStudyClock(): (unixMs: number) => string {
    const place = useDefaultPlace();
    return (unixMs) => clockAt(place, jdFromUnixMs(unixMs));
}

export function useRevisions(): { revisions: Revision[]; due: Item[] } {
    const { now } = useServices();
    const clockOf = useStudyClock();
    const [nowMs, setNowMs] = useState(now);
    useFocusEffect(useCallback(() => setNowMs(now()), [now]));
    const revisions = revisionsOf(useStored(({ reviewCards }) => reviewCards.all()));
    return { revisions, due: dueItems(revisions, clockOf(nowMs).slice(0, 10)) };
}
