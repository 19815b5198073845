import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as hits from '@/hamburg/hits';
import { openApp, SAMPLE_CHART } from './open-app';
import { failThenDoubleTapSave, press } from './press';

const WEDDING = {
    chartId: 'sample',
    id: 'wedding',
    title: 'Wedding',
    datetimeLocal: '2018-09-08T15:00:00',
    utcOffsetMinutes: 120,
    timeUnknown: false,
};
const withWedding = async (stores) => {
    await stores.charts.save(SAMPLE_CHART);
    await stores.events.save(WEDDING);
};

afterEach(() => jest.restoreAllMocks());

test('a moment is shown around a chart, and stepped without searching the dates again', async () => {
    const moment = { ...SAMPLE_CHART, id: 'moment', kind: 'event', datetimeLocal: '2025-06-14T14:30:00' };
    await openApp(`/around?moment=${encodeURIComponent(JSON.stringify(moment))}`);
    await press('Sample');
    await screen.findByText(/^14 Jun 2024 – 13 Jun 2027 · \d+ contacts/);
    const searching = jest.spyOn(hits, 'directedHits');
    await press('Forward one day');
    expect(await screen.findByText('33°23′25″')).toBeOnTheScreen();
    expect(searching).not.toHaveBeenCalled();
});

test('a composite has the transits of a small body that is switched on', async () => {
    await openApp('/forecast/pair/hits', async ({ charts, chartSettings }) => {
        await charts.save(SAMPLE_CHART);
        await charts.save({ ...SAMPLE_CHART, id: 'other', datetimeLocal: '1992-02-02T08:00:00' });
        await charts.save({
            ...SAMPLE_CHART,
            id: 'pair',
            kind: 'group',
            groupMode: 'composite',
            memberIds: ['sample', 'other'],
        });
        await chartSettings.save({
            chartId: 'pair',
            dial: 1.40625,
            pointerDeg: 0,
            orbDeg: 1,
            crossArms: true,
            enabledPoints: ['ascendant', 'vesta'],
        });
    });
    expect(await screen.findAllByText('Vesta (transit) = Ascendant')).not.toHaveLength(0);
    expect(screen.queryByLabelText('Solar arcs')).toBeNull();
});

test('an event that cannot be saved stays in its form, and a double tap then saves it once', async () => {
    const { connection, reopen } = await openApp('/event?chartId=sample');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Move');
    fireEvent.changeText(screen.getByLabelText('Date'), '2012-03-01');
    fireEvent.changeText(screen.getByLabelText('Time'), '9:15');
    fireEvent.changeText(screen.getByLabelText('UTC offset'), '+1');
    await failThenDoubleTapSave(connection);
    await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
    expect((await reopen()).events.all()).toMatchObject([{ title: 'Move', utcOffsetMinutes: 60 }]);
});

test('a rectified time goes into a copy, with the events', async () => {
    const { reopen } = await openApp('/rectify/sample', withWedding);
    await press('1 min later');
    await press('Save as a copy');
    await waitFor(() => expect(screen.getByText('Sample (rectified)')).toBeOnTheScreen());
    const { charts, events } = await reopen();
    const stored = charts.all().map(({ id, datetimeLocal }) => [datetimeLocal, events.ofChart(id).length]);
    expect(stored.sort()).toEqual([
        ['1990-06-15T14:30:00', 1],
        ['1990-06-15T14:31:00', 1],
    ]);
});

test('a double tap opens one event form', async () => {
    await openApp('/rectify/sample');
    const add = await screen.findByLabelText('Add an event');
    fireEvent.press(add);
    fireEvent.press(add);
    expect(await screen.findAllByLabelText('Title', { includeHiddenElements: true })).toHaveLength(1);
});
