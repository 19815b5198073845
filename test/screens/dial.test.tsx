import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as shapes from '@/components/dial/dial-shapes';
import { openApp } from './open-app';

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
