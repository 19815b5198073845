/** The database's formats. Migration n takes it from format n − 1 to n, and never changes once released. */
import type { Connection } from './connection';
import { StorageError } from './errors';

const MIGRATIONS = [
    `CREATE TABLE charts (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
    CREATE TABLE chartSettings (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL, chartId TEXT NOT NULL REFERENCES charts);
    CREATE TABLE notes (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL, chartId TEXT REFERENCES charts);
    CREATE TABLE events (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL, chartId TEXT NOT NULL REFERENCES charts);
    CREATE TABLE interpretations (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
    CREATE TABLE formulas (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
    CREATE TABLE quizPresets (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
    CREATE TABLE quizResults (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
    CREATE TABLE reviewCards (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
    CREATE TABLE completedLessons (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
    CREATE TABLE smallBodyCache (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
    CREATE INDEX chartSettingsByChart ON chartSettings (chartId);
    CREATE INDEX notesByChart ON notes (chartId);
    CREATE INDEX eventsByChart ON events (chartId);`,
];

export const DATABASE_FORMAT = MIGRATIONS.length;

/** To be called within a transaction. */
export async function migrate(connection: Connection): Promise<void> {
    const [{ user_version: format }] = await connection.getAllAsync<{ user_version: number }>(
        'PRAGMA user_version',
        [],
    );
    if (format > DATABASE_FORMAT) throw new StorageError('newerVersion');
    for (let done = format; done < DATABASE_FORMAT; done++) {
        await connection.execAsync(MIGRATIONS[done]);
        await connection.execAsync(`PRAGMA user_version = ${done + 1}`);
    }
}
