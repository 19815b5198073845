/** The little that storage asks of SQLite. An expo-sqlite database fits it as it is. */

export const DATABASE_FILE = 'octant.db';

export type SqlValue = string | number | null;

export interface Connection {
    execAsync(sql: string): Promise<void>;
    runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
    getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** `onWaiting` is called when another browser tab holds the database; the promise settles once that tab lets go. */
export type OpenConnection = (onWaiting: () => void) => Promise<Connection>;

/** Two first opens at once break both, so all callers share one. After a failure, the next call tries again. */
export function openingOnce(open: OpenConnection): OpenConnection {
    let opening: Promise<Connection> | undefined;
    return (onWaiting) =>
        (opening ??= open(onWaiting).catch((error: unknown) => {
            opening = undefined;
            throw error;
        }));
}

export async function inTransaction<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
    try {
        await connection.execAsync('BEGIN');
        const result = await work();
        await connection.execAsync('COMMIT');
        return result;
    } catch (error) {
        // After some failures, such as a full disk, SQLite has rolled back already and refuses to do so again.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
    }
}
