/** Opens the database file in a browser, where only one tab at a time can hold it. */
import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE, openingOnce } from './connection';

/** After a reload, the page before may take a moment to let go. That is not another tab. */
const RELOAD_GRACE_MS = 500;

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
    return openDatabaseAsync(DATABASE_FILE);
});
