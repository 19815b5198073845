/** What restoring a backup would do. It never removes a record. */
import type { Backup } from './backup';
import { validated } from './rules';
import { DEFAULT_SETTINGS, SETTING_NAMES, SETTINGS_RULE, type Settings } from './settings';
import { byTable, keyOf, stampOf, type AnyRecord, type RecordOf, type RecordsByTable, type TableName } from './tables';

interface Versions<T> {
    stored: T;
    backedUp: T;
}

export interface TablePlan<T> {
    added: T[];
    /** The backup's version is the later one. */
    changed: Versions<T>[];
    /** The stored version differs and is not older. It is kept unless the user asks otherwise. */
    newer: Versions<T>[];
}

/** Settings have no dates: one that the user has moved from its default counts as newer. */
export type SettingsPlan = Record<'changed' | 'newer', (keyof Settings)[]>;

export interface RestorePlan {
    backup: Backup;
    tables: { [Table in TableName]: TablePlan<RecordOf<Table>> };
    settings: SettingsPlan;
    /** Records and settings together. */
    totals: Record<keyof TablePlan<unknown>, number>;
}

const isSame = (first: unknown, second: unknown): boolean => JSON.stringify(first) === JSON.stringify(second);

export function planTable(table: TableName, backup: Backup, inStore: readonly AnyRecord[]): TablePlan<AnyRecord> {
    const storedByKey = new Map(inStore.map((record) => [keyOf(table, record), record]));
    const plan: TablePlan<AnyRecord> = { added: [], changed: [], newer: [] };
    for (const backedUp of backup.records[table]) {
        const stored = storedByKey.get(keyOf(table, backedUp));
        if (!stored) plan.added.push(backedUp);
        else if (stampOf(table, backedUp) > stampOf(table, stored)) plan.changed.push({ stored, backedUp });
        else if (!isSame(stored, backedUp)) plan.newer.push({ stored, backedUp });
    }
    return plan;
}

export function planSettings(backup: Backup, current: Settings): SettingsPlan {
    const stored = validated(SETTINGS_RULE, current);
    const plan: SettingsPlan = { changed: [], newer: [] };
    for (const name of SETTING_NAMES) {
        if (isSame(stored[name], backup.settings[name])) continue;
        plan[isSame(stored[name], DEFAULT_SETTINGS[name]) ? 'changed' : 'newer'].push(name);
    }
    return plan;
}

export function restorePlanOf(backup: Backup, records: RecordsByTable, current: Settings): RestorePlan {
    const tables = byTable((table) => planTable(table, backup, records[table]));
    const settings = planSettings(backup, current);
    const count = (kind: keyof TablePlan<unknown>): number =>
        Object.values(tables).reduce((sum, plan) => sum + plan[kind].length, 0);
    const totals = {
        added: count('added'),
        changed: count('changed') + settings.changed.length,
        newer: count('newer') + settings.newer.length,
    };
    return { backup, tables: tables as RestorePlan['tables'], settings, totals };
}
