import { button, control, expect, expectAccessible, field, screenshot, shown, test } from './fixtures';
import { fillChart, pickTown } from './sample-charts';

const offset = (page) => field(page, 'UTC offset');
const setLookup = (page, mode) => page.evaluate((chosen) => (globalThis.standIns.placeLookup.mode = chosen), mode);

test('with the network off, Paris gets the offset of its date', async ({ page, context }) => {
    const atlas = page.waitForEvent('requestfinished', {
        predicate: (request) => /\/asset-\w+\.js$/.test(request.url()),
        timeout: 60_000,
    });
    await page.goto('/');
    await atlas;
    await context.setOffline(true);
    await setLookup(page, 'fail');
    await button(page, 'New chart').click();
    await fillChart(page, { town: 'Paris' });
    await expect(offset(page)).toHaveValue('UTC+2');
    await expect(shown(page, 'Summer time there')).toBeVisible();
    await screenshot(page, 'editor-filled');
    await field(page, 'Date').fill('15/01/1990');
    await expect(offset(page)).toHaveValue('UTC+1');
    await expect(shown(page, '15 January 1990 at 13:30 UT')).toBeVisible();
});

test.describe('in the editor', () => {
    test.beforeEach(async ({ page }) => {
        await page.goto('/editor');
        await expect(offset(page)).toHaveValue('');
    });

    test('a lookup that times out still lets the chart be saved', async ({ page }) => {
        await setLookup(page, 'time-out');
        await field(page, 'Place').fill('Our old farm');
        await expect(shown(page, 'Place lookup unavailable')).toBeVisible();
        await fillChart(page);
        await screenshot(page, 'editor-unavailable');
        await button(page, 'Save').click();
        await expect(shown(page, '15 Jun 1990 · 14:30 · Our old farm')).toBeVisible();
    });

    test('a place from the endpoint joins the list, and takes the nearest zone', async ({ page }) => {
        await field(page, 'Date').fill('1990-06-15');
        await field(page, 'Place').fill('Pic');
        await expect(button(page, 'More places')).toBeVisible();
        await screenshot(page, 'editor-search');
        await expectAccessible(page);
        await button(page, 'More places').click();
        await button(page, 'Pic du Midi, France').click();
        await expect(offset(page)).toHaveValue('UTC+2');
    });

    test('typed coordinates drop the town’s name, zone and side', async ({ page }) => {
        await fillChart(page, { town: 'London' });
        await expect(offset(page)).toHaveValue('UTC+1');
        await field(page, 'Latitude').fill('48,85');
        await field(page, 'Longitude').fill('2,35');
        await expect(field(page, 'Place')).toHaveValue('');
        await expect(offset(page)).toHaveValue('');
        await button(page, 'Save').click();
        await expect(shown(page, 'or type the offset')).toBeVisible();
        await page.getByRole('button', { name: 'Use the time zone of' }).click();
        await expect(offset(page)).toHaveValue('UTC+2');
        await button(page, 'Save').click();
        await expect(shown(page, '14:30 · 48°51′N 2°21′E')).toBeVisible();
    });

    test('the switches give a side to bare numbers', async ({ page }) => {
        await fillChart(page, { date: '2000-01-01', time: 'noon', lat: '44N50', lon: '0 35', offset: '0' });
        await button(page, 'East. Switch to West').click();
        await button(page, 'Save').click();
        await expect(shown(page, '18°38′12″ Aries')).toBeVisible();
    });

    test('a typed offset wins and stays, until it is handed back', async ({ page }) => {
        await fillChart(page, { town: 'Paris' });
        await offset(page).fill('+5:30');
        await field(page, 'Date').fill('1885-06-15');
        await pickTown(page, 'Brest, France');
        await expect(offset(page)).toHaveValue('+5:30');
        await page.getByRole('button', { name: 'Follow the place' }).click();
        await expect(offset(page)).toHaveValue(/^UTC−0:17:5\d$/);
        await expect(shown(page, 'Local mean time')).toBeVisible();
    });

    test('a skipped time says so, and a repeated one asks', async ({ page }) => {
        await fillChart(page, { date: '2021-03-28', time: '2h30', town: 'Paris' });
        await expect(shown(page, 'skipped this time')).toBeVisible();
        await control(page, 'radio', 'After the change, UTC+2').click();
        await field(page, 'Date').fill('2021-10-31');
        await button(page, 'Save').click();
        await expect(page.getByRole('alert').filter({ hasText: 'this time came twice' })).toBeVisible();
        await expect(offset(page)).toHaveValue('');
        await screenshot(page, 'editor-repeated');
        await control(page, 'radio', 'Before the change, UTC+2').click();
        await expect(shown(page, '31 October 2021 at 00:30 UT')).toBeVisible();
        await control(page, 'radio', 'After the change, UTC+1').click();
        await button(page, 'Save').click();
        await expect(shown(page, /11°24′\d\d″ Virgo/)).toBeVisible();
    });
});

test('the default location is suggested from the device’s zone, then chosen and kept', async ({ page }) => {
    const location = page.getByRole('button', { name: 'Default location' });
    await page.goto('/settings');
    await expect(location).toContainText('Paris');
    await location.click();
    await screenshot(page, 'settings-place');
    await pickTown(page, 'muenchen');
    await page.reload();
    await expect(location).toContainText('Munich');
});
