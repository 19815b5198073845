/** Opens the database, and gives a store for each of its tables. */
import { byTable, type TableName } from '@/records/tables';
import { createChartStore, type ChartStore } from './chart-store';
import type { Connection } from './connection';
import { openDatabase, type Database } from './database';
import { createRecordStore, type RecordStore, type StoreContext } from './record-store';

type RecordStores = { [Table in TableName]: RecordStore<Table> };

export interface Stores extends RecordStores, Omit<Database, 'tables'> {
    charts: ChartStore;
}

interface StoreServices extends Omit<StoreContext, 'database'> {
    connection: Connection;
}

/** Rejects with a `StorageError`, `unreadable` or `newerVersion`, and then has left the database as it was. */
export async function openStores({ connection, newId, now }: StoreServices): Promise<Stores> {
    const database = await openDatabase(connection);
    const context = { database, newId, now };
    const { subscribe, snapshot, write } = database;
    const stores = byTable<unknown>((table) => createRecordStore(context, table)) as RecordStores;
    return { ...stores, charts: createChartStore(context), subscribe, snapshot, write };
}
