import { screen } from '@testing-library/react-native';
import { openApp, SAMPLE_CHART } from './open-app';
import { pressRole } from './press';

async function saveBirths({ charts }) {
    for (const name of ['Alpha', 'Beta', 'Gamma']) await charts.save({ ...SAMPLE_CHART, id: name, name });
}

async function savedGroups({ reopen }) {
    await pressRole('button', 'Save');
    await screen.findByLabelText('Pointer');
    return (await reopen()).charts.all().filter(({ kind }) => kind === 'group');
}

test('a new overlay outlives a failed save, and keeps the order in which its members were chosen', async () => {
    const app = await openApp('/group', saveBirths);
    await pressRole('radio', 'Overlay');
    for (const name of ['Gamma', 'Alpha', 'Beta']) await pressRole('checkbox', name);
    app.connection.failWhen = (sql) => sql.startsWith('INSERT');
    await pressRole('button', 'Save');
    await screen.findByText(/could not be saved/);
    app.connection.failWhen = undefined;
    expect(await savedGroups(app)).toMatchObject([
        { name: 'Gamma & Alpha & Beta', groupMode: 'overlay', memberIds: ['Gamma', 'Alpha', 'Beta'] },
    ]);
    await pressRole('checkbox', '2 · Alpha');
    expect(screen.getByRole('checkbox', { name: '2 · Alpha' })).not.toBeChecked();
});

test.each([
    ['Alpha & Beta', 'Alpha & Gamma'],
    ['Home & work', 'Home & work'],
])('the invalid group "%s" is repaired as "%s"', async (name, repairedName) => {
    const app = await openApp('/chart/pair/positions', async (stores) => {
        await saveBirths(stores);
        const memberIds = ['Alpha', 'Beta'];
        await stores.charts.save({
            ...SAMPLE_CHART,
            id: 'pair',
            name,
            kind: 'group',
            groupMode: 'composite',
            memberIds,
        });
        await stores.charts.remove('Beta');
    });
    await pressRole('button', 'Repair the group');
    await pressRole('checkbox', 'Gamma');
    expect(await savedGroups(app)).toMatchObject([{ id: 'pair', name: repairedName, memberIds: ['Alpha', 'Gamma'] }]);
});
