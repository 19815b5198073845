import { useEffect, useState } from 'react';
import { usePrefetch } from '@/hooks/use-prefetch';
import { loadAtlas, type Atlas } from '@/services/atlas/atlas';

/** The largest download waits for the others. */
const AFTER_START_MS = 2000;

/** Loads the atlas once it is wanted. After a failure, it tries again when it is next wanted. */
export function useAtlas(wanted: boolean): { atlas?: Atlas; failed: boolean } {
    const [atlas, setAtlas] = useState<Atlas>();
    const [failed, setFailed] = useState(false);
    useEffect(() => {
        if (wanted && !atlas) loadAtlas().then(setAtlas, () => setFailed(true));
    }, [wanted, atlas]);
    return { atlas, failed: failed && !atlas };
}

/** On a phone the atlas is part of the app, and takes no memory until a town is typed. */
export function useAtlasPrefetch(): void {
    usePrefetch(process.env.EXPO_OS === 'web' ? loadAtlas : undefined, AFTER_START_MS);
}
