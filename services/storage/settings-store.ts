/** The control panel's values, kept as one JSON text in a key-value store. */
import { validated } from '@/records/rules';
import { DEFAULT_SETTINGS, salvageSettings, SETTINGS_RULE, type Settings } from '@/records/settings';
import { createSubscribers, type Subscribe } from '@/services/subscribers';
import { failAs } from './errors';
import { createQueue } from './queue';

export const SETTINGS_KEY = 'octant.settings';

/** async-storage fits this as it is. */
export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
}

export interface SettingsStore {
    get(): Settings;
    subscribe: Subscribe<Settings>;
    /** Applies at once. If it cannot be saved, it is taken back and the promise rejects. */
    update(patch: Partial<Settings>): Promise<void>;
}

function parseSettings(json: string | null): Settings {
    try {
        return salvageSettings(JSON.parse(json ?? '{}'));
    } catch {
        return DEFAULT_SETTINGS;
    }
}

export async function openSettings(storage: KeyValueStore): Promise<SettingsStore> {
    const enqueue = createQueue();
    const { subscribe, notify } = createSubscribers<Settings>();
    const unsaved: Partial<Settings>[] = [];
    let saved = parseSettings(await storage.getItem(SETTINGS_KEY).catch(failAs('unreadable')));
    let shown = saved;

    function show(): void {
        shown = Object.assign({}, saved, ...unsaved);
        notify(shown);
    }

    async function saveOldest(): Promise<void> {
        const next = { ...saved, ...unsaved[0] };
        try {
            await storage.setItem(SETTINGS_KEY, JSON.stringify(next));
            saved = next;
        } finally {
            unsaved.shift();
            if (saved !== next) show();
        }
    }

    return {
        get: () => shown,
        subscribe,
        async update(patch) {
            validated(SETTINGS_RULE, { ...shown, ...patch });
            unsaved.push(patch);
            show();
            await enqueue(saveOldest).catch(failAs('writeFailed'));
        },
    };
}
