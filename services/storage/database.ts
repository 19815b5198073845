/** The one way to SQLite: it is read once into memory, and every write is a queued, validated transaction. */
import { InvalidRecordError, validated } from '@/records/rules';
import {
    brokenLinkOf,
    byTable,
    ruleOf,
    TABLE_NAMES,
    type AnyRecord,
    type RecordOf,
    type RecordsByTable,
    type TableName,
} from '@/records/tables';
import { createSubscribers, type Subscribe } from '@/services/subscribers';
import { inTransaction, type Connection } from './connection';
import { failAs, StorageError } from './errors';
import { migrate } from './migrations';
import { createMirror, type TableReader } from './mirror';
import { createQueue, type Queue } from './queue';
import { batchesOf, deleteRows, putRows, readRows } from './rows';

export interface Changes {
    put?: Partial<RecordsByTable>;
    remove?: Partial<Record<TableName, readonly string[]>>;
    /** A last step outside SQLite. If it fails, so does the whole write. */
    beforeCommit?: () => Promise<void>;
}

export interface LongWrite {
    /** Called with the share that is written, 0 to 1. */
    onProgress?: (fraction: number) => void;
    signal?: AbortSignal;
}

export interface Database {
    tables: { [Table in TableName]: TableReader<RecordOf<Table>> };
    subscribe: Subscribe<readonly TableName[]>;
    /** Every record, once the writes already asked for are over. */
    snapshot(): Promise<RecordsByTable>;
    /** Makes all of the changes or none, and gives the records as stored. `plan` runs when the write's turn comes. */
    write(plan: () => Changes, options?: LongWrite): Promise<RecordsByTable>;
}

const queues = new WeakMap<Connection, Queue>();

async function load(connection: Connection): Promise<Record<TableName, AnyRecord[]>> {
    await connection.execAsync('PRAGMA foreign_keys = ON');
    // In one transaction, so that a database whose records cannot be read is not migrated either.
    return inTransaction(connection, async () => {
        await migrate(connection);
        return readRows(connection);
    });
}

export async function openDatabase(connection: Connection): Promise<Database> {
    const enqueue = queues.get(connection) ?? createQueue();
    queues.set(connection, enqueue);
    const loaded = await enqueue(() => load(connection)).catch(failAs('unreadable'));
    const mirrors = byTable((table) => createMirror(table, loaded[table]));
    const tables = byTable((table) => mirrors[table].reader) as Database['tables'];
    const { subscribe, notify } = createSubscribers<readonly TableName[]>();

    async function execute(
        { put, remove, beforeCommit }: Changes,
        { onProgress, signal }: LongWrite,
    ): Promise<RecordsByTable> {
        const newChartIds = new Set(put?.charts?.map(({ id }) => id));
        const hasChart = (id: string): boolean => newChartIds.has(id) || tables.charts.get(id) !== undefined;
        const total = TABLE_NAMES.reduce((sum, table) => sum + (put?.[table]?.length ?? 0), 0);
        const written = byTable((): AnyRecord[] => []);
        let done = 0;
        for (const table of TABLE_NAMES) {
            for (const batch of batchesOf<AnyRecord>(put?.[table] ?? [])) {
                const records = batch.map((record) => admitted(table, record, hasChart));
                await putRows(connection, table, records);
                written[table].push(...records);
                done += records.length;
                onProgress?.(done / total);
                if (signal?.aborted) throw new StorageError('cancelled');
            }
        }
        for (const table of [...TABLE_NAMES].reverse()) {
            for (const keys of batchesOf(remove?.[table] ?? [])) await deleteRows(connection, table, keys);
        }
        await beforeCommit?.();
        return written as RecordsByTable;
    }

    async function commit(changes: Changes, options: LongWrite): Promise<RecordsByTable> {
        const written = await inTransaction(connection, () => execute(changes, options)).catch(failAs('writeFailed'));
        const changed = TABLE_NAMES.filter((table) => written[table].length || changes.remove?.[table]?.length);
        for (const table of changed) mirrors[table].apply(written[table], changes.remove?.[table] ?? []);
        if (changed.length > 0) notify(changed);
        return written;
    }

    return {
        tables,
        subscribe,
        snapshot: () => enqueue(async () => byTable((table) => tables[table].all()) as RecordsByTable),
        write: (plan, options = {}) => enqueue(() => commit(plan(), options)),
    };
}

function admitted(table: TableName, record: AnyRecord, hasChart: (id: string) => boolean): AnyRecord {
    const clean = validated(ruleOf(table), record);
    const field = brokenLinkOf(clean, hasChart);
    if (field) throw new InvalidRecordError([{ field, code: 'invalid' }]);
    return clean;
}
