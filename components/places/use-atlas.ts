import { useEffect, useState } from 'react';
import { loadAtlas, type Atlas } from '@/services/atlas/atlas';

/** Loads the atlas once it is wanted. After a failure, it tries again when it is next wanted. */
export function useAtlas(wanted: boolean): { atlas?: Atlas; failed: boolean } {
    const [atlas, setAtlas] = useState<Atlas>();
    const [failed, setFailed] = useState(false);
    useEffect(() => {
        if (wanted && !atlas) loadAtlas().then(setAtlas, () => setFailed(true));
    }, [wanted, atlas]);
    return { atlas, failed: failed && !atlas };
}
