import { useStored } from '@/contexts/stores';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { useNow } from '@/hooks/use-now';
import { clockAt } from '@/records/zones';
import type { Item } from './quiz';
import { dueItems, revisionsOf, type Revision } from './review';

/** The missed items, and those of them that are due on the day at which the screen last came forward. */
export function useRevisions(): { revisions: Revision[]; due: Item[] } {
    const today = clockAt(useDefaultPlace(), useNow()).slice(0, 10);
    const revisions = revisionsOf(useStored(({ reviewCards }) => reviewCards.all()));
    return { revisions, due: dueItems(revisions, today) };
}
