import { isInvalidGroup } from '@/records/chart';
import { openingOnce } from '@/services/storage/connection';
import { openStores } from '@/services/storage/stores';
import { openMemoryConnection } from '../stand-ins/database';
import { contentsOf, openDevice, openFilledDevice, PARIS_BIRTH } from './sample-data';

describe('opening', () => {
    test('finds every record and setting again, in order', async () => {
        const device = await openFilledDevice();
        await device.stores.charts.update(device.alpha.id, { name: 'Edited' });
        expect(await contentsOf(await device.restart())).toEqual(await contentsOf(device));
    });

    test.each([
        ['newerVersion', 'PRAGMA user_version = 99'],
        ['unreadable', "UPDATE notes SET record = '{'"],
        ['unreadable', 'PRAGMA user_version = 0'],
    ])('reports %s after %s, and leaves the file alone', async (code, sql) => {
        const { connection, restart } = await openFilledDevice();
        await connection.execAsync(sql);
        const before = connection.toBytes();
        await expect(restart()).rejects.toMatchObject({ code });
        expect(Buffer.compare(connection.toBytes(), before)).toBe(0);
    });

    test('does not replace a file that is no database', async () => {
        const file = new Uint8Array(2048).fill(7);
        const connection = await openMemoryConnection(file);
        await expect(openStores({ connection, newId: String, now: Date.now })).rejects.toMatchObject({
            code: 'unreadable',
        });
        await expect(connection.execAsync('SELECT * FROM sqlite_master')).rejects.toThrow('not a database');
    });

    test('shares one connection, and tries again after a failure', async () => {
        const open = jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue({});
        const openOnce = openingOnce(open);
        await expect(openOnce(jest.fn())).rejects.toThrow('busy');
        await Promise.all([openOnce(jest.fn()), openOnce(jest.fn())]);
        expect(open).toHaveBeenCalledTimes(2);
    });

    test('turns foreign keys on', async () => {
        const { connection } = await openFilledDevice();
        await expect(connection.execAsync('DELETE FROM charts')).rejects.toThrow('FOREIGN KEY');
    });
});

describe('writing', () => {
    test.each([
        [{ name: ' ' }, 'name', 'missing'],
        [{ name: 'a'.repeat(81) }, 'name', 'tooLong'],
        [{ name: 'a\0b' }, 'name', 'invalid'],
        [{ lat: NaN }, 'lat', 'invalid'],
        [{ lon: 181 }, 'lon', 'outOfRange'],
        [{ datetimeLocal: '1900-02-29T12:00:00' }, 'datetimeLocal', 'invalid'],
        [{ datetimeLocal: '1799-12-31T12:00:00' }, 'datetimeLocal', 'dateOutOfRange'],
        [{ customPositions: { sun: 400 } }, 'customPositions.sun', 'outOfRange'],
        [{ kind: 'group', memberIds: ['gone', 'lost'] }, 'memberIds', 'invalid'],
        [{ parentChartId: 'gone' }, 'parentChartId', 'invalid'],
    ])('refuses %j', async (fields, field, code) => {
        const { stores, restart } = await openDevice();
        await expect(stores.charts.save({ ...PARIS_BIRTH, ...fields })).rejects.toMatchObject({
            problems: [{ field, code }],
        });
        expect((await restart()).stores.charts.all()).toEqual([]);
    });

    test('an edit keeps the date of creation and what belongs to the chart', async () => {
        const { stores, alpha, restart } = await openFilledDevice();
        const edited = await stores.charts.save({ ...PARIS_BIRTH, id: alpha.id, name: '🌙'.repeat(80) });
        expect(edited.createdAt).toBe(alpha.createdAt);
        expect(edited.updatedAt > alpha.updatedAt).toBe(true);
        expect((await restart()).stores.notes.ofChart(alpha.id)).toHaveLength(2);
    });

    test('writes made at once all hold, though one among them fails', async () => {
        const { stores, alpha, restart } = await openFilledDevice();
        const results = await Promise.allSettled([
            stores.chartSettings.update(alpha.id, { dial: 90 }),
            stores.chartSettings.update('gone', { dial: 90 }),
            stores.chartSettings.update(alpha.id, { orbDeg: 2, houseView: undefined }),
        ]);
        expect(results.map(({ reason }) => reason?.code)).toEqual([undefined, 'notFound', undefined]);
        const saved = (await restart()).stores.chartSettings.get(alpha.id);
        expect(saved).toMatchObject({ dial: 90, orbDeg: 2 });
        expect(saved).not.toHaveProperty('houseView');
    });

    test('only what changed has a new identity, and subscribers hear of it', async () => {
        const { stores, alpha, beta } = await openFilledDevice();
        const [charts, notes, alphaNotes] = [stores.charts.all(), stores.notes.all(), stores.notes.ofChart(alpha.id)];
        const listener = jest.fn();
        const unsubscribe = stores.subscribe(listener);
        const note = await stores.notes.save({ chartId: beta.id, body: 'New' });

        expect(stores.charts.all()).toBe(charts);
        expect(stores.notes.ofChart(alpha.id)).toBe(alphaNotes);
        expect(stores.notes.all()).not.toBe(notes);
        expect(stores.notes.ofChart(beta.id)[0]).toBe(note);
        unsubscribe();
        await stores.notes.remove(note.id);
        expect(stores.notes.ofChart(beta.id)).toEqual([]);
        expect(listener.mock.calls).toEqual([[['notes']]]);
    });
});

describe('charts', () => {
    test('a duplicate has the settings of its original, and none of its notes', async () => {
        const { stores, alpha } = await openFilledDevice();
        const copy = await stores.charts.duplicate(alpha.id, { name: 'Copy' });
        expect(copy).toMatchObject({ ...PARIS_BIRTH, name: 'Copy' });
        expect(stores.charts.get(alpha.id)).toBe(alpha);
        expect(stores.chartSettings.get(copy.id)).toMatchObject({ dial: 22.5, pointerDeg: 84.125 });
        expect(stores.notes.ofChart(copy.id)).toEqual([]);
    });

    test('a deletion takes what it announced, keeps returns, and leaves a pair invalid', async () => {
        const device = await openFilledDevice();
        const { stores, alpha, beta, group, solarReturn } = device;
        expect(isInvalidGroup(group)).toBe(false);
        expect(stores.charts.deletionImpact(alpha.id)).toEqual({
            noteCount: 2,
            eventCount: 1,
            returnCount: 1,
            groups: [{ ...group, memberIds: [beta.id] }],
        });

        await stores.charts.remove(alpha.id);
        expect(await stores.snapshot()).toMatchObject({
            notes: [{ body: 'On no chart' }],
            events: [],
            chartSettings: [],
        });
        expect(stores.charts.get(alpha.id)).toBeUndefined();
        expect(isInvalidGroup(stores.charts.get(group.id))).toBe(true);
        expect(stores.charts.get(solarReturn.id)).not.toHaveProperty('parentChartId');
        expect(await contentsOf(await device.restart())).toEqual(await contentsOf(device));
    });

    const imports = Array.from({ length: 1000 }, (_, i) => ({
        chart: { ...PARIS_BIRTH, name: `${i}` },
        note: i % 2 ? `On ${i}` : undefined,
    }));

    test('an import takes few statements, and reports its progress', async () => {
        const { stores, connection, restart } = await openDevice();
        const run = jest.spyOn(connection, 'runAsync');
        const fractions = [];
        await stores.charts.importAll(imports, { onProgress: (fraction) => fractions.push(fraction) });

        const { charts, notes } = (await restart()).stores;
        expect(charts.all()).toHaveLength(1000);
        expect(notes.ofChart(charts.all()[999].id)).toMatchObject([{ body: 'On 999' }]);
        expect(run.mock.calls.length).toBeLessThan(10);
        expect([fractions[0], fractions.at(-1)]).toEqual([0.2, 1]);
    });

    test.each([0.5, 1])('an import cancelled at %d leaves nothing behind', async (share) => {
        const device = await openFilledDevice();
        const before = await contentsOf(device);
        const cancel = new AbortController();
        const options = { signal: cancel.signal, onProgress: (fraction) => fraction >= share && cancel.abort() };
        await expect(device.stores.charts.importAll(imports, options)).rejects.toMatchObject({ code: 'cancelled' });
        expect(await contentsOf(device)).toEqual(before);
        expect(await contentsOf(await device.restart())).toEqual(before);
    });
});
