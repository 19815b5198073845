import { POINTS } from '@/hamburg/points';
import { byTable } from '@/records/tables';
import { fillDatabase, FULL_BACKUP } from './files';
import { button, control, expect, expectAccessible, field, screenshot, shown, test } from './fixtures';
import { createChart, fillChart } from './sample-charts';

const LONGEST = 'Beta, a sample whose name runs on and on to the very last character that it may';
const NAMES = ['Alpha', LONGEST, ...'Chi Delta Eta Gamma Iota Kappa Lambda Mu Nu Omega Zeta'.split(' ')];

async function tick(page, ...names) {
    for (const name of names) await control(page, 'checkbox', name).click();
}

/** Thirteen births a year apart, each with its name for an id, and any other records. */
async function fillWithBirths(page, { charts = [], ...others } = {}) {
    const births = NAMES.map((name, place) => ({
        ...FULL_BACKUP.records.charts[0],
        id: name,
        name,
        datetimeLocal: `${1980 + place}-06-15T14:30:00`,
    }));
    await fillDatabase(page, {
        records: { ...byTable(() => []), ...others, charts: [...births, ...charts] },
        settings: { favouriteChartId: undefined, defaultOptional: [] },
    });
}

const ringIds = (page) =>
    page
        .getByTestId(/:sun$/)
        .filter({ visible: true })
        .evaluateAll((suns) => suns.map((sun) => sun.dataset.testid.replace(':sun', '')).sort());

test('a group that loses one of its two members is flagged, and is repaired with a new chart', async ({ page }) => {
    await createChart(page, { name: 'Alpha' });
    await createChart(page, { name: 'Beta', date: '1985-11-23' });
    await button(page, 'Back').click();
    await button(page, 'New group').click();
    await tick(page, 'Alpha');
    await button(page, 'Save').click();
    await expect(shown(page, 'Choose 2 to 12 charts.')).toBeVisible();
    await tick(page, 'Beta');
    await screenshot(page, 'groups-form');
    await expectAccessible(page);
    await button(page, 'Save').dblclick();
    await expect(page).toHaveURL(/\/chart\//);
    await button(page, 'Back').click();
    await expect(shown(page, '3 charts on this device')).toBeVisible();

    await button(page, 'Actions for Beta').click();
    await button(page, 'Delete').click();
    await expect(shown(page, '“Alpha & Beta” will have too few members')).toBeVisible();
    await screenshot(page, 'groups-delete');
    await button(page, 'Delete chart').click();
    await expect(button(page, 'Alpha & Beta')).toContainText('Invalid group');
    await page.reload();
    await expect(button(page, 'Alpha & Beta')).toContainText('Invalid group');
    await screenshot(page, 'groups-flagged');
    await button(page, 'Alpha & Beta').click();
    await screenshot(page, 'groups-invalid');
    await expectAccessible(page);

    await button(page, 'Repair the group').click();
    await button(page, 'New chart').click();
    await fillChart(page, { name: 'Gamma', date: '1979-02-20' });
    await button(page, 'Save').click();
    await tick(page, 'Gamma');
    await button(page, 'Save').click();
    await expect(control(page, 'heading', 'Alpha & Gamma')).toBeVisible();
    await expect(field(page, 'Pointer')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, 'Alpha & Gamma')).toContainText('Composite of 2 charts');
});

test('a composite takes the shorter arc, and follows an edit of a member', async ({ page }) => {
    await createChart(page, { name: 'Alpha', positions: { sun: '350', moon: '100' } });
    await createChart(page, { name: 'Beta', positions: { sun: '30' } });
    await page.goto('/group');
    await field(page, 'Name').fill('Pair');
    await tick(page, 'Alpha', 'Beta');
    await button(page, 'Save').click();
    await expect(shown(page, '10°00′00″ Aries')).toBeVisible();
    await expect(page.getByTestId('natal:moon')).toHaveCount(0);
    await screenshot(page, 'groups-composite');

    await button(page, 'Back').click();
    await button(page, 'Actions for Beta').click();
    await button(page, 'Edit').click();
    await field(page, 'Sun').fill('100');
    await button(page, 'Save').click();
    await expect(page).toHaveURL(/\/chart\//);
    await button(page, 'Back').click();
    await button(page, 'Pair').click();
    await expect(shown(page, '15°00′00″ Taurus')).toBeVisible();
});

test('an overlay holds twelve members, and shows any three at once', async ({ page }) => {
    await fillWithBirths(page);
    await page.goto('/group');
    await control(page, 'radio', 'Overlay').click();
    await tick(page, ...NAMES.slice(0, 12));
    await button(page, 'More charts').click();
    await expect(control(page, 'checkbox', 'Zeta')).toBeDisabled();
    await button(page, 'Omega ×').scrollIntoViewIfNeeded();
    await screenshot(page, 'groups-twelve');
    await button(page, 'Save').click();
    await expect(shown(page, 'Overlay of 12 charts')).toBeVisible();
    await expect.poll(() => ringIds(page)).toEqual([LONGEST, 'Chi', 'natal']);
    await screenshot(page, 'groups-overlay');
    await expectAccessible(page);

    await tick(page, '12 · Omega');
    await expect.poll(() => ringIds(page)).toEqual([LONGEST, 'Omega', 'natal']);
    await tick(page, '1 · Alpha', /^2 · Beta/, '12 · Omega');
    await expect(control(page, 'checkbox', '12 · Omega')).toBeChecked();
    await expect.poll(() => ringIds(page)).toEqual(['natal']);
    await tick(page, '10 · Mu', '11 · Nu');
    await expect.poll(() => ringIds(page)).toEqual(['Nu', 'Omega', 'natal']);
    await page.setViewportSize({ width: 1024, height: 768 });
    await screenshot(page, 'groups-wide');
});

test.describe('in French, by day, on a narrow phone', () => {
    test.use({ locale: 'fr-FR', colorScheme: 'light', viewport: { width: 320, height: 640 } });

    test('an overlay with every point becomes a composite, and keeps its typed name', async ({ page }) => {
        const [, , overlay] = FULL_BACKUP.records.charts;
        const [view] = FULL_BACKUP.records.chartSettings;
        await fillWithBirths(page, {
            charts: [{ ...overlay, name: 'Trio', memberIds: NAMES.slice(0, 3) }],
            chartSettings: [{ ...view, chartId: overlay.id, dial: 90, enabledPoints: POINTS }],
        });
        await page.goto(`/chart/${overlay.id}/positions`);
        await expect.poll(() => ringIds(page)).toHaveLength(3);
        await screenshot(page, 'groups-fr-overlay');
        await button(page, 'Outils').click();
        await button(page, 'Modifier le thème').click();
        await control(page, 'radio', 'Composite').click();
        await screenshot(page, 'groups-fr-form');
        await button(page, 'Enregistrer').click();
        await expect(control(page, 'heading', 'Trio')).toBeVisible();
        await expect.poll(() => ringIds(page)).toEqual(['natal']);
        await button(page, 'Retour').click();
        await expect(page).toHaveURL('/');
    });
});
