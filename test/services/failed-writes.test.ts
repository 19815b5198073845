import { applyRestore, createBackup, planRestore } from '@/services/storage/backups';
import { openStores } from '@/services/storage/stores';
import { openMemoryConnection } from '../stand-ins/database';
import { contentsOf, openDevice, openFilledDevice, PARIS_BIRTH, START_MS } from './sample-data';

/** Fails the first statement, then the second, and so on until the write goes through. Gives their number. */
async function failEachStatement(connection, write, afterFailure) {
    for (let failing = 0; ; failing++) {
        let statements = 0;
        connection.failWhen = () => statements++ === failing;
        const [outcome] = await Promise.allSettled([write()]);
        connection.failWhen = undefined;
        expect(outcome.status).toBe(statements > failing ? 'rejected' : 'fulfilled');
        if (outcome.status === 'fulfilled') return statements;
        await afterFailure(outcome.reason);
    }
}

const restore = async (device) =>
    applyRestore(device, await planRestore(device, await createBackup(await openFilledDevice(), START_MS)));

test.each([
    ['a save', openDevice, ({ stores }) => stores.charts.save(PARIS_BIRTH)],
    ['a duplication', openFilledDevice, ({ stores, alpha }) => stores.charts.duplicate(alpha.id, { name: 'Copy' })],
    ['a deletion', openFilledDevice, ({ stores, alpha }) => stores.charts.remove(alpha.id)],
    [
        'an import',
        openFilledDevice,
        ({ stores }) => stores.charts.importAll(Array(400).fill({ chart: PARIS_BIRTH, note: 'A note' })),
    ],
    ['a restore', openDevice, restore],
])('%s leaves nothing half done, whichever statement fails', async (_, open, write) => {
    const device = await open();
    const before = await contentsOf(device);
    const listener = jest.fn();
    device.stores.subscribe(listener);

    async function expectUntouched(error) {
        expect(error.code).toBe('writeFailed');
        expect(await contentsOf(device)).toEqual(before);
        expect(await contentsOf(await device.restart())).toEqual(before);
    }
    expect(await failEachStatement(device.connection, () => write(device), expectUntouched)).toBeGreaterThan(2);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(await contentsOf(await device.restart())).toEqual(await contentsOf(device));
});

test('a restore whose settings cannot be saved leaves no records either', async () => {
    const device = await openDevice();
    const before = await contentsOf(device);
    device.keyValue.failing = true;
    await expect(restore(device)).rejects.toMatchObject({ code: 'writeFailed' });
    expect(await contentsOf(device)).toEqual(before);
    expect(await contentsOf(await device.restart())).toEqual(before);
});

test('a first opening leaves no table behind, whichever statement fails', async () => {
    const connection = await openMemoryConnection();
    async function expectEmpty() {
        expect(await connection.getAllAsync('SELECT name FROM sqlite_master', [])).toEqual([]);
        expect(await connection.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 0 }]);
    }
    const open = () => openStores({ connection, newId: String, now: Date.now });
    expect(await failEachStatement(connection, open, expectEmpty)).toBeGreaterThan(4);
});
