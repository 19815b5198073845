import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as shapes from '@/components/dial/dial-shapes';
import { openApp, SAMPLE_CHART } from './open-app';

test('a drag turns and stores the pointer without drawing the dial again', async () => {
    const drawing = jest.spyOn(shapes, 'faceShapes');
    const { reopen } = await openApp('/chart/sample/positions');
    await screen.findByDisplayValue('0°00′00″');
    const half = drawing.mock.lastCall[0].side / 2;
    drawing.mockClear();

    await act(async () =>
        fireGestureHandler(getByGestureTestId('dial-drag'), [
            { state: State.BEGAN, x: half, y: 0 },
            { state: State.ACTIVE, x: half, y: 0 },
            { x: 0, y: 0 },
            { x: 0, y: half },
            { state: State.END, x: 0, y: half },
        ]),
    );
    await screen.findByDisplayValue('22°30′00″');
    await waitFor(async () => expect((await reopen()).chartSettings.get('sample').pointerDeg).toBeCloseTo(22.5, 9));
    expect(drawing).not.toHaveBeenCalled();
});

test('a view that cannot be stored is reported', async () => {
    const { connection } = await openApp('/chart/sample/positions');
    await screen.findByDisplayValue('0°00′00″');
    connection.failWhen = (sql) => sql.startsWith('INSERT');
    fireEvent.press(screen.getByRole('tab', { name: '360°' }));
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test('a typed degree counts though its field keeps the focus', async () => {
    await openApp('/chart/sample/positions');
    const box = await screen.findByDisplayValue('0°00′00″');
    fireEvent.changeText(box, '40');
    fireEvent.press(screen.getByLabelText('Forward one minute of arc'));
    await screen.findByDisplayValue('40°01′00″');

    fireEvent.changeText(box, '12,5');
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    await screen.findByDisplayValue('12°30′00″');
});

test('a hidden small body comes once the network is back', async () => {
    const listening = jest.spyOn(AppState, 'addEventListener');
    const { services } = await openApp('/chart/sample/positions', async (stores, { orbitSource }) => {
        orbitSource.mode = 'fail';
        await stores.charts.save({ ...SAMPLE_CHART, datetimeLocal: '2025-06-15T14:30:00' });
        await stores.chartSettings.save({
            chartId: 'sample',
            dial: 90,
            orbDeg: 1,
            pointerDeg: 0,
            crossArms: false,
            enabledPoints: ['sun', 'sedna'],
        });
    });
    await screen.findByText(/^Hidden until.*Sedna/);
    services.orbitSource.mode = 'answer';
    await act(async () => listening.mock.lastCall[1]('active'));
    expect(await screen.findByLabelText(/^Sedna, /)).toBeOnTheScreen();
    expect(screen.queryByText(/^Hidden until/)).toBeNull();
});
