/**
 * Records as SQL. Each call to SQLite, and each row that it returns, crosses a bridge at a cost; so a record is one
 * JSON value, a table is read as one text, and a statement writes many rows.
 */
import { byTable, keyOf, ownerOf, TABLE_NAMES, TABLES, type AnyRecord, type TableName } from '@/records/tables';
import type { Connection, SqlValue } from './connection';

/** Few enough for the screen to draw between two statements. */
const ROWS_PER_STATEMENT = 300;

export function batchesOf<T>(items: readonly T[]): T[][] {
    return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
        items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
    );
}

const placeholders = (values: readonly unknown[]): string => `(${values.map(() => '?').join()})`;

export async function readRows(connection: Connection): Promise<Record<TableName, AnyRecord[]>> {
    const columns = TABLE_NAMES.map(
        (table) => `(SELECT group_concat(record) FROM (SELECT record FROM ${table} ORDER BY rowid)) AS ${table}`,
    );
    const [texts] = await connection.getAllAsync<Record<TableName, string | null>>(`SELECT ${columns.join()}`, []);
    return byTable((table) => JSON.parse(`[${texts[table] ?? ''}]`));
}

export async function putRows(connection: Connection, table: TableName, records: AnyRecord[]): Promise<void> {
    const { owned } = TABLES[table];
    const columns = owned ? ['id', 'record', 'chartId'] : ['id', 'record'];
    const params: SqlValue[] = [];
    for (const record of records) {
        params.push(keyOf(table, record), JSON.stringify(record));
        if (owned) params.push(ownerOf(record) ?? null);
    }
    const rows = Array(records.length).fill(placeholders(columns));
    const updates = columns.slice(1).map((column) => `${column} = excluded.${column}`);
    await connection.runAsync(
        `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.join()} ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
        params,
    );
}

export async function deleteRows(connection: Connection, table: TableName, keys: string[]): Promise<void> {
    await connection.runAsync(`DELETE FROM ${table} WHERE id IN ${placeholders(keys)}`, keys);
}
