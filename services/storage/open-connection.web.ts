/** Opens the database file in a browser, where only one tab at a time can hold it. */
import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE, openingOnce } from './connection';

/** After a reload, the page before may take a moment to let go. That is not another tab. */
const RELOAD_GRACE_MS = 500;

/** Each write to a browser's files has a high fixed cost, which SQLite's usual 4,096 bytes make an import pay often. */
const DATABASE_PAGE_BYTES = 32_768;

let lock: Promise<void> | undefined;

/** The lock is held until the page goes, which also keeps the page out of the back/forward cache. */
function holdLock(): Promise<void> {
    return new Promise((granted, refused) => {
        navigator.locks.request(DATABASE_FILE, () => new Promise(() => granted())).catch(refused);
    });
}

export const openConnection = openingOnce(async (onWaiting) => {
    const notice = setTimeout(onWaiting, RELOAD_GRACE_MS);
    await (lock ??= holdLock()).finally(() => clearTimeout(notice));
    const connection = await openDatabaseAsync(DATABASE_FILE);
    await connection.execAsync(`PRAGMA page_size = ${DATABASE_PAGE_BYTES}`);
    return connection;
});
