/** Makes a backup of the stores and the settings, and restores one: first a plan to show, then all of it or nothing. */
import { readBackup, writeBackup } from '@/records/backup';
import type { FileContent } from '@/records/file-text';
import { planSettings, planTable, restorePlanOf, type RestorePlan } from '@/records/restore-plan';
import type { Settings } from '@/records/settings';
import { byTable, type AnyRecord, type RecordsByTable, type TableName } from '@/records/tables';
import type { LongWrite } from './database';
import type { SettingsStore } from './settings-store';
import type { Stores } from './stores';

export interface UserData {
    stores: Stores;
    settings: SettingsStore;
}

interface RestoreOptions extends LongWrite {
    /** Also replaces what the plan lists as newer. */
    overwriteNewer?: boolean;
}

export async function createBackup({ stores, settings }: UserData, nowMs: number): Promise<string> {
    const records = await stores.snapshot();
    return writeBackup({ createdAt: new Date(nowMs).toISOString(), settings: settings.get(), records });
}

/** Changes nothing. Rejects with a `FileError` when the file cannot be restored. */
export async function planRestore({ stores, settings }: UserData, content: FileContent): Promise<RestorePlan> {
    return restorePlanOf(readBackup(content), await stores.snapshot(), settings.get());
}

const picked = (settings: Settings, names: (keyof Settings)[]): Partial<Settings> =>
    Object.fromEntries(names.map((name) => [name, settings[name]]));

/** The plan is worked out again as it is written, so that a record edited since it was shown is kept. */
export async function applyRestore(
    { stores, settings }: UserData,
    shown: RestorePlan,
    { overwriteNewer, ...longWrite }: RestoreOptions = {},
): Promise<void> {
    const { backup } = shown;
    let replacedSettings: Partial<Settings> | undefined;

    function recordsToPut(table: TableName): AnyRecord[] {
        const { added, changed, newer } = planTable(table, backup, stores[table].all());
        const givenUp = new Set(overwriteNewer ? shown.tables[table].newer.map(({ stored }) => stored) : []);
        const replaced = [...changed, ...newer.filter(({ stored }) => givenUp.has(stored))];
        return [...added, ...replaced.map(({ backedUp }) => backedUp)];
    }

    async function saveSettings(): Promise<void> {
        const before = settings.get();
        const names = [...planSettings(backup, before).changed, ...(overwriteNewer ? shown.settings.newer : [])];
        if (names.length === 0) return;
        await settings.update(picked(backup.settings, names));
        replacedSettings = picked(before, names);
    }

    try {
        const put = (): RecordsByTable => byTable<unknown>(recordsToPut) as RecordsByTable;
        await stores.write(() => ({ put: put(), beforeCommit: saveSettings }), longWrite);
    } catch (error) {
        if (replacedSettings) await settings.update(replacedSettings);
        throw error;
    }
}
