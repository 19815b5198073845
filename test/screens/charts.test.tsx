import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { castPositions } from '@/hamburg/cast';
import { jdUtOf } from '@/records/chart';
import { openSettings } from '@/services/storage/settings-store';
import { openApp, SAMPLE_CHART } from './open-app';
import { press } from './press';

const type = async (label, text) => {
    const box = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(box, text));
};
const editing = (fields) => openApp('/editor?id=sample', ({ charts }) => charts.save({ ...SAMPLE_CHART, ...fields }));
const PARIS = { placeName: 'Paris', timeZone: 'Europe/Paris', offsetTyped: false };

async function saved({ reopen }) {
    await press('Save');
    await screen.findByLabelText('Pointer');
    return (await reopen()).charts.all().at(-1);
}

describe('the editor', () => {
    test('reads a French keypad, and keeps the form when the save fails', async () => {
        const app = await openApp('/editor', () => undefined);
        const typed = { Name: ' P ', Date: '1/1/2000', Time: '13h', Latitude: '48,85', Longitude: '2,35' };
        for (const [label, text] of Object.entries(typed)) await type(label, text);
        await press('Save');
        expect(screen.getByText(/or type the offset/)).toBeOnTheScreen();
        await type('UTC offset', 'utc+1');
        expect(screen.getByText('1 January 2000 at 12:00 UT')).toBeOnTheScreen();

        app.connection.failWhen = (sql) => sql.startsWith('INSERT');
        await press('Save');
        await screen.findByText(/could not be saved/);
        app.connection.failWhen = undefined;
        expect(await saved(app)).toMatchObject({
            name: 'P',
            lat: 48.85,
            lon: 2.35,
            utcOffsetMinutes: 60,
            offsetTyped: true,
        });
    });

    test.each([
        ['an offset outside the typed range', { utcOffsetMinutes: -956.123, lat: 14.123456789, lon: 120.987654321 }],
        ['the later of a repeated time', { ...PARIS, datetimeLocal: '2021-10-31T02:30:07', utcOffsetMinutes: 60 }],
        ['an offset that its zone does not give', { ...PARIS, utcOffsetMinutes: 30 }],
        ['the time behind an unknown one', { timeUnknown: true, datetimeLocal: '1990-06-15T03:04:05' }],
        ['typed positions', { kind: 'custom', customPositions: { sun: 359.9999525, sedna: 0 } }],
        ['a return and its parent', { kind: 'return', parentChartId: 'parent' }],
    ])('keeps %s when only the name changes', async (_, fields) => {
        let stored;
        const app = await openApp('/editor?id=sample', async ({ charts }) => {
            await charts.save({ ...SAMPLE_CHART, id: 'parent' });
            stored = await charts.save({ ...SAMPLE_CHART, ...fields });
        });
        await type('Name', 'Renamed');
        expect(await saved(app)).toEqual({ ...stored, name: 'Renamed' });
    });

    test('lets a stored offset follow a new date', async () => {
        const app = await editing(PARIS);
        await type('Date', '15 Jan 1990');
        expect(await saved(app)).toMatchObject({ utcOffsetMinutes: 60, offsetTyped: false });
    });

    test('copies positions with all their decimals', async () => {
        const app = await openApp('/editor?copyOf=sample');
        await type('Mars', '');
        await type('Moon', '10 Lion 30');
        const { name, customPositions } = await saved(app);
        const { sun } = castPositions({ ...SAMPLE_CHART, jdUt: jdUtOf(SAMPLE_CHART) });
        expect(name).toBe('Sample (copy)');
        expect(customPositions).toMatchObject({ sun: sun.lonDeg, moon: 130.5 });
        expect(customPositions).not.toHaveProperty('mars');
    });

    test('asks before typed text is lost', async () => {
        await editing({});
        await type('Name', 'Unsaved');
        act(() => router.back());
        await press('Keep editing');
        expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
        act(() => router.back());
        await press('Discard');
        expect(screen.queryByDisplayValue('Unsaved')).toBeNull();
    });

    test('asks the endpoint once the typing pauses, and drops a late reply', async () => {
        const replies = {};
        await openApp('/editor', (_, services) => {
            services.placeLookup = { search: (text) => new Promise((resolve) => (replies[text] = resolve)) };
        });
        const reply = (text) =>
            act(async () => replies[text]([{ name: `${text} Farm`, lat: 1, lon: 2, utcOffsetMinutes: 0 }]));
        await type('Place', 'Qz');
        await type('Place', 'Qzx');
        await waitFor(() => expect(replies).toHaveProperty('Qzx'));
        await type('Place', 'Qzy');
        await waitFor(() => expect(Object.keys(replies)).toEqual(['Qzx', 'Qzy']));
        await reply('Qzy');
        await reply('Qzx');
        expect(screen.getByLabelText('Qzy Farm')).toBeOnTheScreen();
        expect(screen.queryByLabelText('Qzx Farm')).toBeNull();
    });
});

test('a deletion names what goes, flags the group and clears the favourite', async () => {
    const { reopen, services } = await openApp('/', async ({ charts, notes, events }, { keyValue }) => {
        await charts.save(SAMPLE_CHART);
        await charts.save({ ...SAMPLE_CHART, id: 'other', name: 'Other' });
        await charts.save({
            ...SAMPLE_CHART,
            id: 'pair',
            name: 'Pair',
            kind: 'group',
            groupMode: 'composite',
            memberIds: ['sample', 'other'],
        });
        for (const body of ['One', 'Two']) await notes.save({ chartId: 'sample', body });
        await events.save({ ...SAMPLE_CHART, chartId: 'sample', title: 'Move' });
        await (await openSettings(keyValue)).update({ favouriteChartId: 'sample' });
    });
    await press('Actions for Sample');
    await press('Delete');
    expect(screen.getByText(/Its 2 notes go with it. Its life event is deleted/)).toBeOnTheScreen();
    expect(screen.getByText(/“Pair” will have too few members/)).toBeOnTheScreen();
    await press('Delete chart');
    await screen.findByText('Invalid group');
    expect((await reopen()).notes.all()).toEqual([]);
    expect((await openSettings(services.keyValue)).get().favouriteChartId).toBeUndefined();
});

test('a setting applies at once, or is taken back if it cannot be saved', async () => {
    const { services } = await openApp('/settings');
    services.keyValue.failing = true;
    await press('True node');
    await screen.findByText(/could not be saved/);
    expect(screen.getByLabelText('True node')).not.toBeChecked();
    services.keyValue.failing = false;
    await press('Français');
    await press('À propos d’Octant');
    expect(await screen.findByText(/GeoNames.*CC BY 4\.0/)).toBeOnTheScreen();
});
