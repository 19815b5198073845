import { button, control, expect, expectAccessible, field, screenshot, shown, tab, test } from './fixtures';
import { angleOfGlyph, dragPointer, tapGlyph } from './on-dial';
import { createChart, fillChart } from './sample-charts';

const cards = (page) => page.getByRole('button', { name: /^Actions for / });
const listed = (page) =>
    cards(page).evaluateAll((all) => all.map((each) => each.ariaLabel.replace('Actions for ', '')));

async function choose(page, name, action) {
    await button(page, `Actions for ${name}`).click();
    await button(page, action).click();
}

test('a fresh install is empty, and a new chart outlives a restart', async ({ page }) => {
    await page.goto('/');
    await expect(shown(page, 'No charts yet')).toBeVisible();
    await screenshot(page, 'charts-empty');
    await button(page, 'New chart').click();
    await screenshot(page, 'editor-blank');
    await fillChart(page, { offset: 'UTC+2' });
    await expect(shown(page, '15 June 1990 at 12:30 UT')).toBeVisible();
    await button(page, 'Save').dblclick();
    await expect(shown(page, '24°08′58″ Gemini')).toBeVisible();
    await page.goto('/');
    await expect.poll(() => listed(page)).toEqual(['Sample']);
    await button(page, 'Sample').click();
    await expect(shown(page, '24°08′58″ Gemini')).toBeVisible();
});

test('errors stand beside their fields, and typed text is not lost', async ({ page }) => {
    await page.goto('/');
    await button(page, 'New chart').click();
    await fillChart(page, { name: '', date: '1799-12-31', time: '25:00', lat: '91', lon: '2N35', offset: '15' });
    await button(page, 'Save').click();
    for (const error of [
        'Give the chart a name',
        'Date outside supported range',
        '00:00 to 23:59',
        'cannot exceed 90°',
        'east or west',
        '−12 to +14',
    ]) {
        await expect(shown(page, error)).toBeVisible();
    }
    await screenshot(page, 'editor-errors');
    await expectAccessible(page);
    // The form stops the browser's back button, so this navigation never ends.
    page.goBack().catch(() => undefined);
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Date')).toHaveValue('1799-12-31');
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(shown(page, 'No charts yet')).toBeVisible();
});

test('a point typed at 100° stands at 40° of the 90° dial', async ({ page }) => {
    await page.goto('/editor');
    await fillChart(page, { positions: { sun: '100', moon: '5 Ca' } });
    await button(page, 'Save').click();
    await expect(shown(page, 'Type more of the sign’s name.')).toBeVisible();
    await screenshot(page, 'editor-custom');
    await field(page, 'Moon').fill('15 Taureau');
    await button(page, 'Optional points').click();
    await field(page, 'Sedna').fill('60');
    await button(page, 'Save').click();
    await tab(page, '360°').click();
    await expect.poll(() => angleOfGlyph(page, 'sun')).toBeCloseTo(100, 0);
    await tab(page, '90°').click();
    await expect.poll(() => angleOfGlyph(page, 'sun')).toBeCloseTo(40, 0);
    await expect(page.getByTestId('natal:sedna')).toHaveCount(1);
    await expect(page.getByTestId('natal:mars')).toHaveCount(0);
});

test('the dial, a dragged pointer, the orb and the points outlive a reload', async ({ page }) => {
    await createChart(page);
    await tab(page, '22°30′').click();
    await dragPointer(page, 90);
    await expect(field(page, 'Pointer')).toHaveValue(/^5°3\d′/);
    await button(page, 'Orb 15′').click();
    const pointer = await page.getByLabel('Pointer', { exact: true }).inputValue();
    await field(page, 'Orb on the 22°30′ dial').fill('0,5');
    await button(page, 'Apply').click();
    await button(page, 'Points').click();
    await control(page, 'checkbox', 'Mars').click();
    await button(page, 'Close').click();
    // Writes go in order, so once this one shows, those before it are stored.
    await button(page, 'Back').click();
    await choose(page, 'Sample', 'Duplicate');
    await expect(cards(page)).toHaveCount(2);

    await page.reload();
    await button(page, 'Sample').click();
    await expect(tab(page, '22°30′')).toHaveAttribute('aria-selected', 'true');
    await expect(field(page, 'Pointer')).toHaveValue(pointer);
    await expect(button(page, 'Orb 30′')).toBeVisible();
    await expect(page.getByTestId('natal:mars')).toHaveCount(0);
});

test('a high latitude falls back to Equal houses, and an edit shows in the open chart', async ({ page }) => {
    await createChart(page, { date: '2000-12-21', time: '10:00', lat: '69.65', lon: '18.96', offset: '0' });
    await expect(shown(page, 'Placidus houses break down from 66°')).toBeVisible();
    await expect(shown(page, '17°30′20″ Taurus')).toBeVisible();
    await button(page, 'Tools').click();
    await button(page, 'Edit chart').click();
    await control(page, 'switch', 'Time unknown').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'The time is unknown')).toBeVisible();
    await expect(page.getByTestId('natal:ascendant')).toHaveCount(0);
});

test('charts are sorted, filtered, duplicated, marked and deleted', async ({ page }) => {
    await createChart(page, { name: 'Êta', town: 'Paris' });
    await createChart(page, { name: 'Alpha', date: '1998-03-02', time: null, town: 'Hamburg' });
    await button(page, 'Back').click();
    await expect.poll(() => listed(page)).toEqual(['Alpha', 'Êta']);
    await control(page, 'radio', 'By date').click();
    await expect.poll(() => listed(page)).toEqual(['Êta', 'Alpha']);
    await expect(page.getByTestId('sun:gemini')).toBeVisible();
    await choose(page, 'Êta', 'Mark as favourite');
    await screenshot(page, 'charts-list');
    await expectAccessible(page);

    await choose(page, 'Êta', 'Duplicate');
    await field(page, 'Filter the charts').fill('ETA');
    await expect.poll(() => listed(page)).toEqual(['Êta', 'Êta (copy)']);
    await button(page, 'Actions for Êta').click();
    await expect(button(page, 'Unmark as favourite')).toBeVisible();
    await screenshot(page, 'charts-menu');
    await button(page, 'Delete').click();
    await screenshot(page, 'charts-delete');
    await button(page, 'Cancel').click();
    await expect(cards(page)).toHaveCount(2);
    await choose(page, 'Êta', 'Delete');
    await button(page, 'Delete chart').click();
    await expect.poll(() => listed(page)).toEqual(['Êta (copy)']);
});

test('tooltips turn off, and a chart opens with the defaults', async ({ page }) => {
    await createChart(page);
    await button(page, 'Back').click();
    await tab(page, 'Settings').click();
    await control(page, 'radio', 'Large').click();
    await expect(shown(page, '0°00′00″ Aries')).toHaveCSS('font-size', '18px');
    await screenshot(page, 'settings');
    await expectAccessible(page);
    await control(page, 'switch', 'Show tooltips').click();
    await tab(page, '360°').click();
    await button(page, 'Default orb').click();
    await field(page, 'Orb on the 360° dial').fill('2');
    await button(page, 'Apply').click();
    await button(page, 'Optional bodies').click();
    await control(page, 'checkbox', 'Vertex').click();
    await button(page, 'Close').click();
    await screenshot(page, 'settings-defaults');

    await tab(page, 'Charts').click();
    await button(page, 'Sample').click();
    await expect(tab(page, '360°')).toHaveAttribute('aria-selected', 'true');
    await expect(button(page, 'Orb 2°')).toBeVisible();
    await expect(page.getByTestId('natal:vertex')).toHaveCount(1);
    await tapGlyph(page, 'sun');
    await expect(field(page, 'Pointer')).toHaveValue('84°08′58″');
    await expect(page.getByRole('tooltip')).toHaveCount(0);
});

test('French and night mode apply at once, and outlive a restart', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto('/settings');
    await control(page, 'radio', 'Français').click();
    await expect(control(page, 'heading', 'Réglages')).toHaveCSS('color', 'rgb(30, 19, 56)');
    await screenshot(page, 'settings-fr');
    await button(page, 'À propos d’Octant').click();
    await screenshot(page, 'about-fr');
    await expectAccessible(page);
    await page.goto('/editor');
    await fillChart(page, { name: 'Exemple au nom très long et accentué', town: 'St Etienne', lang: 'fr' });
    await screenshot(page, 'editor-fr');
    await button(page, 'Enregistrer').click();
    await expect(shown(page, '24°08′58″ Gémeaux')).toBeVisible();
    await button(page, 'Retour').click();
    await screenshot(page, 'charts-fr');

    await tab(page, 'Réglages').click();
    await control(page, 'radio', 'Nuit').click();
    await page.reload();
    await expect(control(page, 'heading', 'Réglages')).toHaveCSS('color', 'rgb(235, 220, 255)');
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(19, 8, 39)');
});

test('a second tab waits for the first to close', async ({ page, context }) => {
    await createChart(page);
    const second = await context.newPage();
    await second.goto('/');
    await expect(shown(second, 'Open in another tab')).toBeVisible();
    await page.close();
    await expect(button(second, 'Sample')).toBeVisible();
});

test.describe('where the order of day and month is not known', () => {
    test.use({ locale: 'en-CA' });

    test('an ambiguous date offers both readings', async ({ page }) => {
        await page.goto('/editor');
        await fillChart(page, { date: '03/04/1990' });
        await button(page, 'Save').click();
        await expect(button(page, '3 April 1990')).toBeVisible();
        await screenshot(page, 'editor-ambiguous');
        await button(page, '4 March 1990').click();
        await expect(shown(page, '4 March 1990 at 12:30 UT')).toBeVisible();
    });
});
