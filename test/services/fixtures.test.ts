import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { applyRestore, planRestore } from '@/services/storage/backups';
import { DATABASE_FORMAT } from '@/services/storage/migrations';
import { contentsOf, openDevice } from './sample-data';

const FOLDER = path.join(__dirname, '../fixtures');
const STEMS = [...new Set(readdirSync(FOLDER).flatMap((file) => /^format-\d+/.exec(file) ?? []))];
const read = (file) => readFileSync(path.join(FOLDER, file));

test('each format has its fixtures', () => {
    expect(new Set(STEMS)).toEqual(new Set(Array.from({ length: DATABASE_FORMAT }, (_, i) => `format-${i + 1}`)));
});

describe.each(STEMS)('%s', (stem) => {
    const { records, settings } = JSON.parse(read(`${stem}.json`).toString());

    test('holds every kind of record', () => {
        expect(Object.keys(records).filter((table) => records[table].length === 0)).toEqual([]);
    });

    test('its database opens whole', async () => {
        const { stores } = await openDevice(read(`${stem}.sqlite`));
        expect(await stores.snapshot()).toMatchObject(records);
    });

    test('its backup restores whole', async () => {
        const device = await openDevice();
        await applyRestore(device, await planRestore(device, read(`${stem}.json`)));
        expect(await contentsOf(await device.restart())).toMatchObject({ records, settings });
    });
});
