/** Opens the settings and the database, side by side, and says what stands in the way. */
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services';
import { clearOutbox } from '@/services/files';
import { StorageError } from '@/services/storage/errors';
import { openSettings, type SettingsStore } from '@/services/storage/settings-store';
import { openStores, type Stores } from '@/services/storage/stores';

export type Obstacle = 'otherTab' | 'unreadable' | 'newerVersion';

interface Startup {
    settings?: SettingsStore;
    stores?: Stores;
    obstacle?: Obstacle;
    retry: () => void;
}

export function useStartup(): Startup {
    const { keyValue, openConnection, newId, now } = useServices();
    const [attempt, setAttempt] = useState(0);
    const [settings, setSettings] = useState<SettingsStore>();
    const [stores, setStores] = useState<Stores>();
    const [obstacle, setObstacle] = useState<Obstacle>();
    useEffect(() => clearOutbox(), []);
    useEffect(() => {
        Promise.all([
            openSettings(keyValue).then(setSettings),
            openConnection(() => setObstacle('otherTab'))
                .then((connection) => openStores({ connection, newId, now }))
                .then(setStores),
        ]).catch((error: unknown) => {
            setObstacle(error instanceof StorageError && error.code === 'newerVersion' ? error.code : 'unreadable');
        });
    }, [attempt, keyValue, openConnection, newId, now]);
    return { settings, stores, obstacle, retry: () => setAttempt(attempt + 1) };
}
