import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openApp } from './open-app';

const press = async (role, name) => fireEvent.press((await screen.findAllByRole(role, { name }))[0]);

test('every sub-tab shows its first result, and a row turns the pointer', async () => {
    await openApp('/chart/sample/houses');
    await screen.findByText('12 · 24°09′');
    for (const [name, row] of [
        ['Aspects', /^Moon · Uranus/],
        ['Midpoints', /^Pluto\/Admetos = Vernal Point/],
        ['Pictures', /= Vernal Point, Planetary picture/],
        ['Symmetries and triples', /Axis 22°19′/],
    ]) {
        await press('tab', name);
        expect(await screen.findAllByLabelText(row)).not.toEqual([]);
    }
    await press('button', /Axis 22°19′/);
    await screen.findByDisplayValue(/^22°1[89]′/);

    await press('tab', 'Sensitive points');
    fireEvent.changeText(await screen.findByLabelText('Formula'), 'Soleil + MO');
    expect(await screen.findByText(/^9°47′\d\d″ Gemini/)).toBeOnTheScreen();
});

test('a note that cannot be saved says so, outlives its sub-tab, and is saved on going to the background', async () => {
    const listening = jest.spyOn(AppState, 'addEventListener');
    const { connection, reopen } = await openApp('/chart/sample/notes');
    const box = await screen.findByLabelText('Note on the chart');
    connection.failWhen = (sql) => sql.startsWith('INSERT');
    fireEvent.changeText(box, 'Ask about the move');
    await screen.findByText(/This note is not saved/);

    await press('tab', 'Positions');
    await press('tab', 'Notes');
    await screen.findByDisplayValue('Ask about the move');
    expect(screen.getByText(/This note is not saved/)).toBeOnTheScreen();

    connection.failWhen = undefined;
    await act(async () => listening.mock.lastCall[1]('background'));
    await screen.findByText(/^Saved/);
    expect((await reopen()).notes.ofChart('sample')).toMatchObject([{ body: 'Ask about the move' }]);

    fireEvent.changeText(screen.getByLabelText('Note on the chart'), '');
    await waitFor(async () => expect((await reopen()).notes.all()).toEqual([]));
});

test('a note typed back to its earlier words is kept when only those were stored first', async () => {
    const { connection } = await openApp('/chart/sample/notes');
    const box = await screen.findByLabelText('Note on the chart');
    let writes = 0;
    connection.failWhen = (sql) => sql.startsWith('INSERT') && ++writes > 2;
    for (const text of ['Move', 'Moves', 'Move']) fireEvent.changeText(box, text);
    await screen.findByText(/This note is not saved/);
    expect(box).toHaveDisplayValue('Move');
});
