/** The opened database, for screens. */
import { useSyncExternalStore } from 'react';
import type { Stores } from '@/services/storage/stores';
import { requiredContext } from './required';

/** For writes, and for reads in a handler. To show stored records, use `useStored`. */
export const [StoresContext, useStores] = requiredContext<Stores>('stores');

/** Follows what a store's `all`, `get` or `ofChart` gives. Filter or map the result outside: it must keep its identity. */
export function useStored<T>(read: (stores: Stores) => T): T {
    const stores = useStores();
    return useSyncExternalStore(stores.subscribe, () => read(stores));
}
