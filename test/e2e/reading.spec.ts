import { TRANSLATORS } from '@/i18n';
import { button, control, expect, expectAccessible, field, screenshot, shown, tab, test } from './fixtures';
import { glyph, panel, picture, radio, rows } from './in-panel';
import { createChart } from './sample-charts';

test('the house table numbers only the signs that differ, and the dial turns to a system', async ({ page }) => {
    await createChart(page);
    await tab(page, 'Houses').click();
    await button(
        page,
        'House 1, Libra, Placidus 2°28′, Meridian 3°41′, Ascendant 2°28′, Sun 12 · 24°09′, Moon 3 · 15°38′, Node 11 · 9°42′, Earth 0°00′',
    ).click();
    await expect(field(page, 'Pointer')).toHaveValue(/^2°27′/);
    await radio(page, 'Earth').click();
    await expect(button(page, 'House 1, Libra')).toBeInViewport();

    await radio(page, 'Points by house').click();
    await radio(page, 'Sun').click();
    await rows(page, /^House 4, .*Sun.*24°09′/).click();
    await expect(shown(page, /Sun in house 4/i)).toBeVisible();
    await picture(page, 'house-open');
    await button(page, 'Show on the 360° dial').click();
    await expect(field(page, 'Pointer')).toHaveValue('84°08′58″');
    await screenshot(page, 'reading-turned');
    const [dial, sun] = [
        await page.getByRole('img', { name: /dial\./ }).boundingBox(),
        await glyph(page, 'sun').boundingBox(),
    ];
    expect((sun.y - dial.y) / dial.height).toBeGreaterThan(0.75);
});

test('with the time unknown, the angles and the houses give way to a notice', async ({ page }) => {
    await createChart(page);
    await expect(glyph(page, 'ascendant')).toHaveCount(1);
    await button(page, 'Tools').click();
    await button(page, 'Edit chart').click();
    await control(page, 'switch', TRANSLATORS.en.t('form.timeUnknown')).click();
    await button(page, 'Save').click();
    await expect(glyph(page, 'ascendant')).toHaveCount(0);
    await expect(glyph(page, 'midheaven')).toHaveCount(0);
    await expect(rows(page, /House \d/)).toHaveCount(0);
    await tab(page, 'Houses').click();
    await expect(panel(page)).toContainText('No houses without a time');
    await tab(page, 'Pictures').click();
    await radio(page, 'Moon').click();
    await expect(rows(page, /= Moon, /).first()).toContainText('uncertain Moon');
});

for (const [lang, locale, colorScheme, width] of [
    ['en', 'en-GB', 'dark', 390],
    ['fr', 'fr-FR', 'light', 320],
]) {
    test.describe(locale, () => {
        test.use({ locale, colorScheme, viewport: { width, height: 844 } });

        test('every sub-tab opens at its own address, and is accessible', async ({ page }) => {
            const { t } = TRANSLATORS[lang];
            const inspect = async (name) => {
                await picture(page, `${lang}-${name}`);
                await test.step(name, () => expectAccessible(page, { check: expect.soft, within: '[role=tabpanel]' }));
            };
            await createChart(page, { lang });
            for (const [key, label] of Object.entries(t('reading.panels', { returnObjects: true }))) {
                await tab(page, label).click();
                await expect(page).toHaveURL(new RegExp(`/${key}$`));
                if (key === 'sensitive') {
                    await field(page, t('reading.sensitive.formula')).fill('VE + MA - CU');
                    await button(page, t('formula.showKeypad')).click();
                }
                await inspect(key);
                for (const view of await control(page, 'radiogroup', t('reading.view'))
                    .getByRole('radio', { checked: false })
                    .all()) {
                    await view.click();
                    await inspect(`${key}-2`);
                }
            }
        });
    });
}
