/** Opens the database file on a phone. */
import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE, openingOnce } from './connection';

export const openConnection = openingOnce(() => openDatabaseAsync(DATABASE_FILE));
