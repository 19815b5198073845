/** Stores in memory, and records of every kind to fill them with. */
import type { UserData } from '@/services/storage/backups';
import type { Draft } from '@/services/storage/record-store';
import { openSettings } from '@/services/storage/settings-store';
import { openStores } from '@/services/storage/stores';
import { openMemoryConnection } from '../stand-ins/database';
import { createMemoryKeyValue } from '../stand-ins/key-value';

export const START_MS = Date.UTC(2025, 0, 1);

export const PARIS_BIRTH: Draft<'charts'> = {
    name: 'Alpha',
    kind: 'natal',
    datetimeLocal: '1990-06-15T14:30:00',
    utcOffsetMinutes: 120,
    timeUnknown: false,
    placeName: 'Paris, Île-de-France, France',
    lat: 48.85,
    lon: 2.35,
    timeZone: 'Europe/Paris',
    offsetTyped: false,
    houseSystem: 'meridian',
    memberIds: [],
};

/** Ids count up, and the clock gains a second each time that it is read. */
export async function openDevice(file?: Uint8Array) {
    let ids = 0;
    let seconds = 0;
    const connection = await openMemoryConnection(file);
    const keyValue = createMemoryKeyValue();
    const restart = async () => ({
        stores: await openStores({ connection, newId: () => `id-${++ids}`, now: () => START_MS + 1000 * ++seconds }),
        settings: await openSettings(keyValue),
    });
    return { ...(await restart()), connection, keyValue, restart };
}

export async function contentsOf({ stores, settings }: UserData) {
    return { records: await stores.snapshot(), settings: settings.get() };
}

/** Every field of every table is set in at least one record. */
export async function openFilledDevice() {
    const device = await openDevice();
    const { stores, settings } = device;
    const place = { name: 'Montréal', lat: 45.5, lon: -73.57, timeZone: 'America/Toronto', utcOffsetMinutes: -300 };
    const saveChart = (fields: Partial<Draft<'charts'>>) => stores.charts.save({ ...PARIS_BIRTH, ...fields });

    const alpha = await saveChart({});
    const beta = await saveChart({
        name: 'Bêta',
        datetimeLocal: '1905-07-01T12:00:00',
        utcOffsetMinutes: 9.35,
        timeUnknown: true,
        offsetTyped: true,
    });
    const group = await saveChart({
        name: 'Pair',
        kind: 'group',
        memberIds: [alpha.id, beta.id],
        groupMode: 'overlay',
    });
    const solarReturn = await saveChart({ name: 'Return', kind: 'return', parentChartId: alpha.id });
    await saveChart({ name: 'Typed', kind: 'custom', customPositions: { sun: 100 / 3, cupido: 0 } });
    await saveChart({ name: 'Opening', kind: 'event', houseSystem: 'koch' });

    const chartId = alpha.id;
    await stores.chartSettings.save({
        chartId,
        dial: 22.5,
        pointerDeg: 84.125,
        enabledPoints: ['sun', 'moon', 'sedna'],
        orbDeg: 1.5,
        crossArms: true,
        houseView: 'earth',
        localPlace: place,
        asOfDate: '2025-06-15',
    });
    await stores.notes.save({ chartId, body: 'Two lines,\nwith "quotes" and 🌙' });
    await stores.notes.save({ chartId, pointKey: 'sun', body: "'); DROP TABLE charts; --" });
    await stores.notes.save({ body: 'On no chart' });
    await stores.events.save({
        chartId,
        title: 'Moved house',
        datetimeLocal: '2015-09-01T09:00:00',
        utcOffsetMinutes: -240,
        timeUnknown: false,
        place,
        note: 'By the river',
    });
    await stores.interpretations.save({ targetType: 'midpoint', targetKey: 'sun/moon', lang: 'fr', body: 'Le cœur' });
    await stores.formulas.save({ name: 'Union', formula: 'venus+mars-cupido' });
    const preset = await stores.quizPresets.save({
        name: 'Daily',
        mode: 'glyph',
        pointSet: ['sun', 'moon', 'mars', 'zeus'],
        levels: ['beginner'],
        count: 10,
    });
    await stores.quizResults.save({
        presetId: preset.id,
        mode: 'glyph',
        score: 9,
        total: 10,
        missedKeys: ['glyph:zeus'],
    });
    await stores.reviewCards.save({
        itemKey: 'glyph:zeus',
        box: 1,
        dueDate: '2025-01-02',
        rightCount: 2,
        wrongCount: 1,
    });
    await stores.completedLessons.save({ lessonKey: 'personalPoints' });
    await stores.smallBodyCache.save({
        designation: '1',
        elements: { epoch: 2461200.5, e: 0.0797, a: 2.7656, i: 10.588, om: 80.249, w: 73.294, ma: 274.419 },
    });
    await settings.update({
        lang: 'fr',
        theme: 'night',
        defaultPlace: place,
        defaultOptional: ['ceres'],
        favouriteChartId: chartId,
    });
    return { ...device, alpha, beta, group, solarReturn };
}
