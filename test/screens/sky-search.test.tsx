import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openApp } from './open-app';

const PATIENCE = { timeout: 30_000 };

test('a search for a natal degree lists its hits', async () => {
    await openApp('/advanced-search?chart=sample');
    fireEvent.press(await screen.findByRole('button', { name: 'Search' }));
    expect(await screen.findByText('3 hits', {}, PATIENCE)).toBeOnTheScreen();
    expect(screen.getByText('Mars = Sun (natal)')).toBeOnTheScreen();
    expect(screen.getByText('28 July 2025')).toBeOnTheScreen();
});

test('a tap on a crossing of the curves gives its date', async () => {
    await openApp('/curves?chart=sample');
    const dots = await screen.findByTestId('crossings', { includeHiddenElements: true }, PATIENCE);
    const [x, y] = dots.props.d.match(/[\d.]+/g).map(Number);
    await act(async () => fireGestureHandler(getByGestureTestId('graph-tap'), [{ x, y }]));
    expect(within(screen.getByLabelText('Chosen crossing')).getByText(/^\d+ \w+ 2025 · /)).toBeOnTheScreen();
});
