import { DEFAULT_SETTINGS } from '@/records/settings';
import { openSettings, SETTINGS_KEY } from '@/services/storage/settings-store';
import { createMemoryKeyValue } from '../stand-ins/key-value';

const openWith = (json) => openSettings(createMemoryKeyValue({ [SETTINGS_KEY]: json }));

test.each([undefined, '{"theme":', 'null', '[]'])('%s gives the defaults', async (json) => {
    expect((await openWith(json)).get()).toEqual(DEFAULT_SETTINGS);
});

test('a malformed field falls to its default, and the others stay', async () => {
    const settings = await openWith('{"lang":"fr","theme":"pink","defaultOrb":9,"tooltipOn":false,"defaultPlace":{}}');
    expect(settings.get()).toEqual({ ...DEFAULT_SETTINGS, lang: 'fr', tooltipOn: false });
});

test('changes apply at once, and are all kept', async () => {
    const storage = createMemoryKeyValue();
    const settings = await openSettings(storage);
    const saves = [settings.update({ lang: 'fr' }), settings.update({ theme: 'night' })];
    const shown = settings.get();
    expect(shown).toMatchObject({ lang: 'fr', theme: 'night' });
    await Promise.all(saves);
    expect(settings.get()).toBe(shown);
    expect((await openSettings(storage)).get()).toEqual(shown);
});

test('a failed save is reported and taken back, and the next one holds', async () => {
    const storage = createMemoryKeyValue();
    const settings = await openSettings(storage);
    const listener = jest.fn();
    settings.subscribe(listener);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full'));
    const [failed] = await Promise.allSettled([settings.update({ lang: 'fr' }), settings.update({ theme: 'night' })]);

    const expected = { ...DEFAULT_SETTINGS, theme: 'night' };
    expect(failed.reason.code).toBe('writeFailed');
    expect(listener).toHaveBeenLastCalledWith(expected);
    expect((await openSettings(storage)).get()).toEqual(expected);
});

test('a value out of bounds is refused', async () => {
    const settings = await openWith();
    await expect(settings.update({ defaultOrb: 0 })).rejects.toThrow('defaultOrb: outOfRange');
    expect(settings.get()).toEqual(DEFAULT_SETTINGS);
});
