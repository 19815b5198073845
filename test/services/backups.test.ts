import fc from 'fast-check';
import { readBackup } from '@/records/backup';
import { FileError } from '@/records/file-text';
import { applyRestore, createBackup, planRestore } from '@/services/storage/backups';
import { contentsOf, openDevice, openFilledDevice, PARIS_BIRTH, START_MS } from './sample-data';

const restore = async (device, text, options) => applyRestore(device, await planRestore(device, text), options);

let full;
let backup;
beforeEach(async () => {
    full = await openFilledDevice();
    backup = await createBackup(full, START_MS);
});

function edited(edit) {
    const file = JSON.parse(backup);
    edit(file);
    return JSON.stringify(file);
}

test('a restore into an empty database makes it equal, and a second one changes nothing', async () => {
    const empty = await openDevice();
    const plan = await planRestore(empty, backup);
    expect(plan.totals).toEqual({ added: 18, changed: 5, newer: 0 });
    expect(empty.stores.charts.all()).toEqual([]);
    await applyRestore(empty, plan);

    const restored = await empty.restart();
    expect(await contentsOf(restored)).toEqual(await contentsOf(full));
    expect((await planRestore(restored, backup)).totals).toEqual({ added: 0, changed: 0, newer: 0 });
    const run = jest.spyOn(empty.connection, 'runAsync');
    await restore(restored, backup, { overwriteNewer: true });
    expect(run).not.toHaveBeenCalled();
});

test('an older record is changed, and one that the backup lacks stays', async () => {
    const other = await openDevice();
    await restore(other, backup);
    await other.stores.notes.save({ id: 'own', body: 'Only here' });
    const renamed = await full.stores.charts.update(full.alpha.id, { name: 'Renamed' });
    const plan = await planRestore(other, await createBackup(full, START_MS));
    expect(plan.tables.charts).toEqual({ added: [], changed: [{ stored: full.alpha, backedUp: renamed }], newer: [] });
    await applyRestore(other, plan);
    expect(other.stores.charts.get(renamed.id)).toEqual(renamed);
    expect(other.stores.notes.all()).toHaveLength(4);
});

test('a newer record or a chosen setting is overwritten only on request', async () => {
    const { stores, settings, alpha } = full;
    await stores.charts.update(alpha.id, { name: 'Renamed' });
    await settings.update({ theme: 'day' });
    const plan = await planRestore(full, backup);
    expect(plan.totals).toEqual({ added: 0, changed: 0, newer: 2 });
    await applyRestore(full, plan);
    expect([stores.charts.get(alpha.id).name, settings.get().theme]).toEqual(['Renamed', 'day']);
    await applyRestore(full, plan, { overwriteNewer: true });
    expect([stores.charts.get(alpha.id).name, settings.get().theme]).toEqual(['Alpha', 'night']);
});

test('a record edited after the plan was shown is kept', async () => {
    const plan = await planRestore(full, backup);
    const renamed = await full.stores.charts.update(full.alpha.id, { name: 'Renamed' });
    await applyRestore(full, plan, { overwriteNewer: true });
    expect(full.stores.charts.get(renamed.id)).toBe(renamed);
});

test('a backup holds a write that was still waiting', async () => {
    void full.stores.notes.save({ body: 'Just typed' });
    expect(await createBackup(full, START_MS)).toContain('Just typed');
});

test.each([
    ['empty', undefined, () => ' \n'],
    ['foreign', undefined, () => '#A93:Sample'],
    ['foreign', undefined, () => '{"version":1}'],
    ['tooLarge', undefined, () => new Uint8Array(50_000_001)],
    ['tooManyCharts', undefined, () => edited((file) => (file.records.charts = Array(50_001).fill({})))],
    ['newerVersion', undefined, () => edited((file) => (file.version = 2))],
    ['invalid', undefined, () => backup.replace('48.85', 'NaN')],
    ['invalid', 'notes', () => edited((file) => delete file.records.notes)],
    ['invalid', 'charts[1].lat', () => edited((file) => (file.records.charts[1].lat = 91))],
    ['invalid', 'charts[6]', () => edited(({ records }) => records.charts.push(records.charts[0]))],
    ['invalid', 'events[0].chartId', () => edited((file) => (file.records.events[0].chartId = 'gone'))],
    ['invalid', 'settings.theme', () => edited((file) => (file.settings.theme = 'pink'))],
])('refuses a file as %s (%s)', async (code, where, content) => {
    await expect(planRestore(full, content())).rejects.toMatchObject({ code, where });
});

test('a file that is cut anywhere is called cut off', () => {
    const bytes = new TextEncoder().encode(backup);
    fc.assert(
        fc.property(fc.integer({ min: 1, max: bytes.length - 1 }), (length) => {
            expect(() => readBackup(bytes.subarray(0, length))).toThrow('cutOff');
        }),
        { seed: 1 },
    );
});

test('any value in any field is either refused as a file problem or restored', async () => {
    await fc.assert(
        fc.asyncProperty(fc.nat(), fc.nat(), fc.jsonValue({ maxDepth: 1 }), async (row, column, value) => {
            const text = edited(({ records, settings }) => {
                const rows = [settings, ...Object.values(records).flat()];
                const record = rows[row % rows.length];
                const fields = Object.keys(record);
                record[fields[column % fields.length]] = value;
            });
            const device = await openDevice();
            const [{ reason }] = await Promise.allSettled([restore(device, text)]);
            if (reason) expect(reason).toBeInstanceOf(FileError);
            expect(device.stores.charts.all()).toHaveLength(reason ? 0 : 6);
        }),
        { seed: 2 },
    );
});

test('any text and number survive the database and a backup', async () => {
    const body = fc.string({ unit: 'binary' }).filter((text) => !text.includes('\0'));
    const lon = fc.double({ min: -180, max: 180, noNaN: true }).map((value) => value + 0);
    const samples = fc.sample(fc.record({ body, lon }), { seed: 3, numRuns: 200 });
    await full.stores.charts.importAll(
        samples.map((each) => ({ chart: { ...PARIS_BIRTH, lon: each.lon }, note: each.body })),
    );
    const other = await openDevice();
    await restore(other, new TextEncoder().encode(await createBackup(await full.restart(), START_MS)));
    expect(await contentsOf(await other.restart())).toEqual(await contentsOf(full));
});
