import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openApp, SAMPLE_CHART } from './open-app';
import { pressRole } from './press';

test('Today is cast again when the app comes forward', async () => {
    let nowMs = Date.parse('2025-07-01T12:00:00Z');
    await openApp('/today', (_stores, services) => (services.now = () => nowMs));
    await screen.findByText(/^1 July 2025 · /);
    nowMs = Date.parse('2025-07-03T12:00:00Z');
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(await screen.findByText(/^3 July 2025 · /)).toBeOnTheScreen();
});

test('a return that cannot be stored is reported, and can be asked for again', async () => {
    const { connection, reopen } = await openApp('/returns/sample');
    await screen.findByText('15 June 2025');
    connection.failWhen = (sql) => sql.startsWith('INSERT');
    await pressRole('button', 'Save and open');
    await screen.findByText(/could not be saved/);
    connection.failWhen = undefined;
    await pressRole('button', 'Save and open');
    await screen.findByText('Chart saved');
    const returns = (await reopen()).charts.all().filter(({ kind }) => kind === 'return');
    expect(returns).toMatchObject([{ parentChartId: 'sample', houseSystem: 'placidus' }]);
});

test('a custom chart has no returns', async () => {
    await openApp('/returns/sample', ({ charts }) => charts.save({ ...SAMPLE_CHART, kind: 'custom' }));
    expect(await screen.findByText('This chart has no returns')).toBeOnTheScreen();
});

test('the ingresses follow the year', async () => {
    await openApp('/ingresses');
    await pressRole('button', 'Next year');
    expect(await screen.findByText('21 December 2026')).toBeOnTheScreen();
});

test('the list narrows to eclipses', async () => {
    await openApp('/eclipses?chart=sample');
    await pressRole('radio', 'Eclipses');
    expect(await screen.findByText('Annular solar eclipse')).toBeOnTheScreen();
    expect(screen.queryByText('Full moon')).toBeNull();
});

test('the ephemeris steps by month', async () => {
    await openApp('/ephemeris');
    await pressRole('tab', 'Month');
    await waitFor(() => expect(screen.getByText('1 Sep 2025')).toBeOnTheScreen());
});
