import { button, control, expect, expectAccessible, field, screenshot, shown, tab, test } from './fixtures';
import { dialTop, dragPointer, swipeOnDial, tapGlyph } from './on-dial';
import { momentAddress } from './sample-charts';

test.beforeEach(({ page }) => page.goto(momentAddress()));

test('a drag turns the pointer and the readout follows', async ({ page }) => {
    await expect(field(page, 'Pointer')).toHaveValue('0°00′00″');
    await screenshot(page, 'dial-90');
    await dragPointer(page, 90, () => expect(field(page, 'Pointer')).not.toHaveValue('0°00′00″'));
    await expect(field(page, 'Pointer')).toHaveValue(/^22°(29|30)′/);
});

test('a finger on the ring turns the pointer, and one from the middle scrolls the page', async ({ page }) => {
    await expect(field(page, 'Pointer')).toHaveValue('0°00′00″');
    const top = await dialTop(page);
    await swipeOnDial(
        page,
        Array.from({ length: 19 }, (_, step) => [0.4, 270 + 5 * step]),
    );
    await expect(field(page, 'Pointer')).toHaveValue(/^22°(2[89]|3[01])′/);
    expect(await dialTop(page)).toBe(top);

    await swipeOnDial(
        page,
        Array.from({ length: 10 }, (_, step) => [0.04 * step, 10]),
    );
    await expect.poll(() => dialTop(page)).toBeLessThan(top - 50);
    await expect(field(page, 'Pointer')).toHaveValue(/^22°(2[89]|3[01])′/);
});

test('the keyboard works tabs, switches, and the chips of a sheet', async ({ page }) => {
    await tab(page, '360°').press('Space');
    await expect(tab(page, '360°')).toHaveAttribute('aria-selected', 'true');

    await button(page, 'Points').press('Space');
    await expect(page.getByRole('dialog')).toBeFocused();
    for (const key of ['Tab', 'Tab', 'Tab', 'Space']) await page.keyboard.press(key);
    await expect(page.getByRole('checkbox').first()).not.toBeChecked();
    await screenshot(page, 'dial-keyboard');
    await page.keyboard.press('Escape');
    await expect(button(page, 'Points')).toBeFocused();

    await button(page, 'Orb 1°').press('Enter');
    await page.getByRole('switch').press('Space');
    await expect(page.getByRole('switch')).toBeChecked();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('switch')).not.toBeChecked();
});

test('with every point off, each sub-tab still opens', async ({ page }) => {
    await tapGlyph(page, 'sun');
    await button(page, 'Close').click();
    await button(page, 'Points').click();
    for (let left = 3; left > 0; left--) {
        await expect(button(page, 'None')).toHaveCount(left);
        await button(page, 'None').first().click();
    }
    await expect(button(page, 'None')).toHaveCount(0);
    await page.getByRole('checkbox', { checked: true }).click();
    await page.keyboard.press('Escape');
    await expect(shown(page, 'No points on the dial')).toBeVisible();
    await button(page, 'Next axis').click();
    await expect(field(page, 'Pointer')).toHaveValue('84°08′58″');
    await screenshot(page, 'dial-empty');
    await expectAccessible(page);
    for (const subTab of await page.getByRole('tablist').last().getByRole('tab').all()) {
        await subTab.click();
        await expect(control(page, 'tabpanel', await subTab.innerText())).not.toBeEmpty();
        await expect(page.getByRole('tabpanel')).not.toContainText(/NaN|undefined|[−-]0/);
    }
});

test('the pointer is typed, nudged, stepped and snapped to a glyph', async ({ page }) => {
    await field(page, 'Pointer').fill('12,5');
    await page.keyboard.press('Enter');
    await button(page, 'Forward one minute of arc').click();
    await expect(field(page, 'Pointer')).toHaveValue('12°31′00″');
    await field(page, 'Pointer').fill('40');
    await button(page, 'Forward one minute of arc').tap();
    await expect(field(page, 'Pointer')).toHaveValue('40°01′00″');
    await field(page, 'Pointer').fill('north');
    await page.keyboard.press('Enter');
    await expect(shown(page, 'Type a degree from 0 to 360')).toBeVisible();

    await tapGlyph(page, 'sun');
    await expect(field(page, 'Pointer')).toHaveValue('84°08′58″');
    await expect(page.getByRole('tooltip')).toContainText('24°08′58″ Gemini');
    await screenshot(page, 'dial-tooltip');
    await button(page, 'Details').click();
    await expect(page.getByRole('dialog')).toContainText('84.149');
    await screenshot(page, 'dial-details');
    await button(page, 'Close').click();

    await button(page, 'Next axis').click();
    await expect(field(page, 'Pointer')).not.toHaveValue('84°08′58″');
    await button(page, 'Previous axis').click();
    await expect(field(page, 'Pointer')).toHaveValue('84°08′58″');
});

test('each dial has its own orb, and keeps the pointer on its point', async ({ page }) => {
    await tapGlyph(page, 'sun');
    await button(page, 'Close').click();
    for (const [name, position, orb] of [
        ['360°', '84°08′58″', '1°'],
        ['22°30′', '16°38′58″', '15′'],
        ['5°37′', '5°23′58″', '3′45″'],
        ['1°24′', '1°10′51″', '56″'],
    ]) {
        await tab(page, name).click();
        await expect(field(page, 'Pointer')).toHaveValue(position);
        await expect(button(page, `Orb ${orb}`)).toBeVisible();
        await screenshot(page, `dial-${parseInt(name)}`);
    }
    await expect(shown(page, 'One minute of clock time moves the MC')).toBeVisible();
    await button(page, 'Orb 56″').click();
    await field(page, 'Orb on the 1°24′ dial').fill('1');
    await button(page, 'Apply').click();
    await expect(shown(page, 'Type an orb from 6″ to 4′41″.')).toBeVisible();
    await screenshot(page, 'dial-orb');
    await field(page, 'Orb on the 1°24′ dial').fill('30"');
    await button(page, 'Apply').click();
    await tab(page, '90°').click();
    await expect(button(page, 'Orb 32′')).toBeVisible();
});

test('points are turned on and off, and the table is copied', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await button(page, 'Points').click();
    await page.getByRole('checkbox', { name: 'Mars' }).click();
    await screenshot(page, 'dial-points');
    await page.getByRole('checkbox', { name: 'Vertex' }).click();
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('natal:mars')).toHaveCount(0);
    await expect(page.getByTestId('natal:vertex')).toHaveCount(1);
    await screenshot(page, 'dial-day');
    await button(page, 'Copy the table').click();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Sun\t24°08′58″ Gemini\t84.149');
    await screenshot(page, 'dial-positions');
    await page.setViewportSize({ width: 1024, height: 768 });
    await screenshot(page, 'dial-wide');
});

test('a sub-tab tapped at the foot of a short screen brings its rows into view', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 650 });
    await tab(page, 'Aspects').click();
    await expect(shown(page, 'Chance alone would give')).toBeInViewport();
});
