/** What every table's store can do. Reads are synchronous; a write shows in them once it is committed. */
import { keyOf, TABLES, type RecordOf, type TableName } from '@/records/tables';
import type { Database } from './database';
import { StorageError } from './errors';
import type { TableReader } from './mirror';

/** A record without what the store fills in. With no `id`, it is a new one. */
export type Draft<Table extends TableName> = Omit<
    RecordOf<Table>,
    'id' | 'createdAt' | (typeof TABLES)[Table]['stamp']
> & { id?: string };

export interface RecordStore<Table extends TableName> extends TableReader<RecordOf<Table>> {
    /** Adds a record, or wholly replaces the one with the same key. */
    save(draft: Draft<Table>): Promise<RecordOf<Table>>;
    /** Changes some fields of a stored record; `undefined` clears one. */
    update(key: string, patch: Partial<Draft<Table>>): Promise<RecordOf<Table>>;
    remove(key: string): Promise<void>;
}

export interface StoreContext {
    database: Database;
    newId: () => string;
    /** Milliseconds since 1970, as `Date.now` gives them. */
    now: () => number;
}

export function required<T>(record: T | undefined): T {
    if (record === undefined) throw new StorageError('notFound');
    return record;
}

/** Gives a draft its id and its dates. Validation later drops those that its table does not have. */
export function stamped<Table extends TableName>(
    { database, newId, now }: StoreContext,
    table: Table,
    draft: Draft<Table>,
): RecordOf<Table> {
    const { key, stamp } = TABLES[table];
    const writtenAt = new Date(now()).toISOString();
    const id = key === 'id' ? (draft.id ?? newId()) : keyOf(table, draft);
    const createdAt = (table === 'charts' && database.tables.charts.get(id)?.createdAt) || writtenAt;
    return { ...draft, id, createdAt, [stamp]: writtenAt } as unknown as RecordOf<Table>;
}

export function createRecordStore<Table extends TableName>(context: StoreContext, table: Table): RecordStore<Table> {
    const { database } = context;
    const reader: TableReader<RecordOf<Table>> = database.tables[table];

    async function put(draftOf: () => Draft<Table>): Promise<RecordOf<Table>> {
        const written = await database.write(() => ({ put: { [table]: [stamped(context, table, draftOf())] } }));
        return written[table][0];
    }

    return {
        ...reader,
        save: (draft) => put(() => draft),
        update: (key, patch) => put(() => ({ ...required(reader.get(key)), ...patch, [TABLES[table].key]: key })),
        async remove(key) {
            await database.write(() => ({ remove: { [table]: [key] } }));
        },
    };
}
