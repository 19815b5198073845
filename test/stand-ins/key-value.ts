/** A key-value store in memory, whose saves can be switched to fail. */
import type { KeyValueStore } from '@/services/storage/settings-store';

export function createMemoryKeyValue(items: Record<string, string> = {}): KeyValueStore & { failing: boolean } {
    return {
        failing: false,
        getItem: async (key) => items[key] ?? null,
        async setItem(key, value) {
            if (this.failing) throw new Error('The disk is full');
            items[key] = value;
        },
    };
}
