import { useSettingsStore } from '@/contexts/settings';
import type { Settings } from '@/records/settings';
import { useWrite } from './use-write';

/** A change applies at once. If it cannot be saved, it is taken back and the user is told. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
    const settings = useSettingsStore();
    const write = useWrite();
    return (changes) => void write(settings.update(changes));
}
