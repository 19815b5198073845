/** The control panel's values, for screens. */
import { useSyncExternalStore } from 'react';
import type { Settings } from '@/records/settings';
import type { SettingsStore } from '@/services/storage/settings-store';
import { requiredContext } from './required';

export const [SettingsContext, useSettingsStore] = requiredContext<SettingsStore>('settings');

export function useSettings(): Settings {
    const { subscribe, get } = useSettingsStore();
    return useSyncExternalStore(subscribe, get);
}
