/** SQLite in memory, on sql.js. */
import loadSqlite from 'sql.js';
import type { Connection, SqlValue } from '@/services/storage/connection';

interface MemoryConnection extends Connection {
    /** Statements for which this says true fail without running. */
    failWhen?: (sql: string) => boolean;
    /** The database as a file. Taking it turns foreign keys off until the stores are opened again. */
    toBytes(): Uint8Array;
}

export async function openMemoryConnection(file?: Uint8Array): Promise<MemoryConnection> {
    const database = new (await loadSqlite()).Database(file && Uint8Array.from(file));

    async function execute(sql: string, params?: SqlValue[]) {
        if (connection.failWhen?.(sql)) throw new Error('disk I/O error');
        return database.exec(sql, params);
    }

    const connection: MemoryConnection = {
        execAsync: async (sql) => void (await execute(sql)),
        runAsync: execute,
        async getAllAsync<Row>(sql: string, params: SqlValue[]) {
            return (await execute(sql, params)).flatMap(({ columns, values }) =>
                values.map((row) => Object.fromEntries(columns.map((name, i) => [name, row[i]])) as Row),
            );
        },
        toBytes: () => database.export(),
    };
    return connection;
}
