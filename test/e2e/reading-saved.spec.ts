import { TRANSLATORS } from '@/i18n';
import { button, expect, field, screenshot, shown, tab, test } from './fixtures';
import { glyph, panel, picture, radio, rows, scrollPanel, togglePoints } from './in-panel';
import { createChart, momentAddress } from './sample-charts';

test('a small body is hidden without its orbit, and later served from the cache', async ({ page }) => {
    await page.addInitScript(() => {
        let standIns;
        Object.defineProperty(globalThis, 'standIns', {
            get: () => standIns,
            set(given) {
                standIns = given;
                standIns.orbitSource.mode = 'fail';
            },
        });
    });
    await createChart(page);
    await togglePoints(page, 'Sedna');
    await expect(shown(page, 'Orbit data unavailable offline')).toBeVisible();
    await expect(glyph(page, 'sedna')).toHaveCount(0);

    await togglePoints(page, 'Sedna');
    await page.evaluate(() => (globalThis.standIns.orbitSource.mode = 'answer'));
    await togglePoints(page, 'Sedna');
    await expect(glyph(page, 'sedna')).toHaveCount(1);
    await page.reload();
    await expect(glyph(page, 'sedna')).toHaveCount(1);
    expect(await page.evaluate(() => globalThis.standIns.orbitSource.mode)).toBe('fail');
    await expect(page.getByText('Orbit data unavailable offline')).toHaveCount(0);
});

test('a formula is typed or tapped, read, saved, renamed and deleted', async ({ page }) => {
    await createChart(page, { positions: { sun: '10', moon: '50', venus: '100', mars: '120.5', saturn: '320' } });
    await tab(page, 'Sensitive points').click();
    await field(page, 'Formula').fill('Vulcano/Moon');
    await expect(panel(page).getByRole('alert')).toHaveText('No point is called “Vulcano”.');
    await field(page, 'Formula').fill('Pluto/Moon');
    await expect(panel(page).getByRole('alert')).toHaveText('This chart lacks one of these points.');
    await field(page, 'Formula').fill('lune / SU');
    await expect(panel(page)).toContainText('Read as Moon/Sun');
    await expect(panel(page)).toContainText('0°00′00″ Taurus');
    await expect(rows(page, 'Moon/Sun = Mars, Midpoint, −30′')).toBeVisible();
    await expect(field(page, 'Pointer')).toHaveValue('30°00′00″');
    await picture(page, 'formula');

    await field(page, 'Formula').fill('');
    await button(page, 'Show the glyph keypad').click();
    for (const key of ['Sun', 'Plus', 'Mars', 'Erase', 'Moon', 'Minus', 'Venus']) await button(page, key).click();
    await expect(panel(page)).toContainText('20°00′00″ Aquarius');
    await button(page, 'Save this formula').click();
    await field(page, 'Name').fill('Hearth');
    await button(page, 'Save').click();
    await expect(button(page, 'Formula saved')).toBeDisabled();

    await page.reload();
    await rows(page, /^Hearth, Sun \+ Moon − Venus Occupied by Saturn/).click();
    await picture(page, 'saved');
    await button(page, 'Rename').click();
    await field(page, 'Name').fill('Home');
    await page.keyboard.press('Enter');
    await expect(rows(page, /^Home, /)).toHaveCount(1);
    await button(page, 'Delete').click();
    await button(page.getByRole('dialog'), 'Delete').click();
    await expect(panel(page)).toContainText('No saved formulas');
});

test('notes are saved as they are typed, and a text over the limit changes nothing', async ({ page }) => {
    await page.goto(momentAddress('notes'));
    await expect(panel(page)).toContainText('Save the chart to take notes');
    await button(page, 'Save this chart').click();
    await expect(button(page, 'Save this chart')).toHaveCount(0);
    await tab(page, 'Notes').click();
    await field(page, 'Note on the chart').pressSequentially('Ask about 1998.\nThe move?');
    await radio(page, 'Sun').click();
    await field(page, 'Note: Sun').fill('x'.repeat(10_000));
    await expect(panel(page)).toContainText('Saved · 10,000 / 10,000');
    await page.keyboard.insertText('more');
    await expect(panel(page).getByRole('alert')).toContainText('4 too many');

    await page.reload();
    await expect(field(page, 'Note on the chart')).toHaveValue('Ask about 1998.\nThe move?');
    await picture(page, 'notes');
    await rows(page, /^Sun, x+…/).click();
    await expect(field(page, 'Note: Sun')).toHaveValue('x'.repeat(10_000));
});

test('the local place and the date of the advanced angles are kept with the chart', async ({ page }) => {
    await createChart(page);
    await expect(page.getByRole('button', { name: /^Local place/ })).toHaveCount(0);
    await togglePoints(page, 'Local Meridian', 'Advanced Meridian');
    await page.getByRole('button', { name: /^Advanced angles as of, Today/ }).click();
    await field(page, 'Date').fill('2025-06-15');
    await screenshot(page, 'reading-basis');
    await button(page, 'Apply').click();
    await page.getByRole('button', { name: /^Local place/ }).click();
    await field(page, 'Latitude').fill('45.5');
    await field(page, 'Longitude').fill('-73.57');
    await field(page, TRANSLATORS.en.t('places.offset.label')).fill('-5');
    await button(page, TRANSLATORS.en.t('places.useCoordinates')).click();
    // Writes are made in turn, so a saved note shows that the view is stored.
    await tab(page, 'Notes').click();
    await field(page, 'Note on the chart').fill('Moved');
    await expect(panel(page)).toContainText('Saved · 5');

    await page.reload();
    await expect(button(page, 'Advanced angles as of, 15 June 2025')).toBeVisible();
    await tab(page, 'Positions').click();
    await expect(async () => {
        await scrollPanel(page, 2000);
        await expect(rows(page, /^Advanced Meridian, 6°29′3\d″ Leo/)).toBeVisible({ timeout: 500 });
    }).toPass();
    await expect(rows(page, /^Local Meridian, 18°55′3\d″ Aries/)).toBeVisible();
});
