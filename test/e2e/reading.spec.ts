import AxeBuilder from '@axe-core/playwright';
import { TRANSLATORS } from '@/i18n';
import { button, control, expect, field, screenshot, shown, tab, test } from './fixtures';
import { createChart, momentAddress } from './sample-charts';

const panel = (page) => page.getByRole('tabpanel');
const rows = (page, name) => panel(page).getByRole('button', { name });
const radio = (page, name) => control(panel(page), 'radio', name);
const glyph = (page, key) => page.getByTestId(`natal:${key}`);

async function toggle(page, ...names) {
    await button(page, 'Points').click();
    for (const name of names) await control(page, 'checkbox', name).click();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Scrolls the page until the sub-tabs stick, and then `beyond` further. */
const scrollPanel = (page, beyond = 0) =>
    panel(page).evaluate((element, extra) => {
        let scroller = element;
        while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
        scroller.scrollTop += element.getBoundingClientRect().top - scroller.getBoundingClientRect().top - 52 + extra;
    }, beyond);

async function picture(page, name) {
    await page.waitForTimeout(300);
    await scrollPanel(page);
    await screenshot(page, `reading-${name}`);
}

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
    await toggle(page, 'Sedna');
    await expect(shown(page, 'Orbit data unavailable offline')).toBeVisible();
    await expect(glyph(page, 'sedna')).toHaveCount(0);

    await toggle(page, 'Sedna');
    await page.evaluate(() => (globalThis.standIns.orbitSource.mode = 'answer'));
    await toggle(page, 'Sedna');
    await expect(glyph(page, 'sedna')).toHaveCount(1);
    await page.reload();
    await expect(glyph(page, 'sedna')).toHaveCount(1);
    expect(await page.evaluate(() => globalThis.standIns.orbitSource.mode)).toBe('fail');
    await expect(page.getByText('Orbit data unavailable offline')).toHaveCount(0);
});

test('aspects bear their real names, and follow the orb filter', async ({ page }) => {
    await page.goto(momentAddress('aspects'));
    await rows(page, /^Midheaven · Ascendant, Square · 90° · (applying|separating), −38′/).click();
    await expect(field(page, 'Pointer')).toHaveValue(/^3°06′/);
    await radio(page, '30′').click();
    await expect(rows(page, /^Midheaven · Ascendant/)).toHaveCount(0);

    await page.goto(momentAddress('aspects', '2025-03-24T00:00:00'));
    await radio(page, '2°').click();
    await radio(page, 'Sun').click();
    await expect(rows(page, /^Sun · Mercury, Conjunction · applying/)).toBeVisible();
});

test('the Vernal Point’s tree at the Capricorn ingress of 1998', async ({ page }) => {
    await page.goto(momentAddress('midpoints', '1998-12-22T01:56:00'));
    await toggle(page, 'Midheaven', 'Ascendant');
    await radio(page, 'Vernal Point').click();
    await expect(panel(page)).toContainText('11 found. Chance alone would give about 7.6.');
    await picture(page, 'tree');
    const branches = rows(page, /= Vernal Point/);
    await expect(branches).toHaveText(
        [
            'Venus Hades +7′48″',
            'Pluto Apollon −18′',
            'Mars Hades +20′',
            'Mercury Apollon −25′',
            'Saturn Cupido −27′',
            'Uranus Admetos −28′',
            'North_Node Poseidon −32′',
            'Moon North_Node +34′',
            'Pluto Vulkanus −37′',
            'Mercury Vulkanus −43′',
            'Zeus Kronos +54′',
        ].map((text) => text.replaceAll(' ', '').replace('_', ' ')),
    );
    await branches.nth(1).click();
    await expect(panel(page)).toContainText('Meaning');
    await picture(page, 'tree-open');

    await radio(page, 'Sorted list').click();
    await expect(panel(page)).toContainText('190 midpoints');
    await rows(page, /^Venus\/Hades, .*= Vernal Point/).click();
    await expect(field(page, 'Pointer')).toHaveValue(/^0°0[78]′/);
});

test('pictures follow the pointer, symmetries come by axis, and the sample chart has one triple', async ({ page }) => {
    await page.goto(momentAddress('pictures'));
    await field(page, 'Pointer').fill('84.15');
    await page.keyboard.press('Enter');
    await expect(radio(page, 'Sun')).toBeChecked();
    await rows(page, /= Sun, Planetary picture/)
        .first()
        .click();
    const turns = control(page, 'radiogroup', TRANSLATORS.en.t('dictionary.readFrom')).getByRole('radio');
    await expect(turns).toHaveCount(4);
    await turns.first().click();
    await picture(page, 'picture-open');

    await tab(page, 'Symmetries and triples').click();
    await rows(page, /Sun.*, Axis .* pairs/)
        .first()
        .click();
    await expect(panel(page).getByText(/^[\w ]+\/[\w ]+ · /)).toHaveCount(3);
    await picture(page, 'axis-open');
    await radio(page, 'Triples').click();
    await expect(rows(page, /, Triple,/)).toHaveText([/Neptune · Apollon · Vulkanus/]);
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
    await toggle(page, 'Local Meridian', 'Advanced Meridian');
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

test('with all 43 points, a list draws only what is near the screen, down to its last row', async ({ page }) => {
    await page.goto(momentAddress('pictures'));
    await button(page, 'Points').click();
    for (let family = 0; family < 2; family++) await button(page, 'All').first().click();
    await page.keyboard.press('Escape');
    await expect(page.getByTestId(/^natal:/)).toHaveCount(43);
    await radio(page, 'All').click();
    await expect(panel(page)).toContainText(/\d,\d{3} found/);
    await picture(page, 'all-points');
    expect(await rows(page, /, Planetary picture/).count()).toBeLessThan(100);

    await tab(page, 'Midpoints').click();
    await radio(page, 'Sorted list').click();
    // The South Node, and the local angles while they repeat the chart's own, form no pairs: 40 points remain.
    await expect(panel(page)).toContainText('780 midpoints');
    const seen = new Set();
    await expect
        .poll(
            async () => {
                const drawn = await panel(page).locator('[aria-expanded]').allTextContents();
                drawn.forEach((text) => seen.add(text));
                expect(drawn.length).toBeLessThan(100);
                await panel(page)
                    .locator('[aria-expanded]')
                    .evaluateAll(
                        (all, text) => all.find((row) => row.textContent === text)?.scrollIntoView(),
                        drawn.at(-1),
                    );
                return seen.size;
            },
            { intervals: [50], timeout: 120_000 },
        )
        .toBe(780);
});

test('an overlay lists what joins its rings, and says whose each point is', async ({ page }) => {
    await createChart(page, { name: 'First' });
    await createChart(page, { name: 'Second sample', date: '1985-11-23' });
    await page.goto('/group');
    await control(page, 'radio', 'Overlay').click();
    for (const name of ['First', 'Second sample']) await control(page, 'checkbox', name).click();
    await button(page, 'Save').click();

    for (const name of ['Aspects', 'Midpoints', 'Pictures', 'Symmetries and triples']) {
        await tab(page, name).click();
        await radio(page, 'Second sample').click();
        await radio(page, 'Sun (Second sample)').click();
        await expect(rows(page, /Sun \(Second sample\)/).first()).toBeVisible();
        await picture(page, `overlay-${name.split(' ')[0]}`);
        await expect(panel(page).locator('[aria-expanded]').filter({ hasNotText: '(First)' })).toHaveCount(0);
        await expect(panel(page)).not.toContainText(/applying|separating/);
        await expect(radio(page, 'All')).toHaveCount(name === 'Aspects' ? 1 : 0);
    }
    await tab(page, 'Sensitive points').click();
    await button(page, 'Show the glyph keypad').click();
    for (const key of ['Sun', 'Midpoint with']) await button(page, key).click();
    await radio(page, 'Second sample').click();
    await button(page, 'Sun').click();
    await expect(panel(page)).toContainText('Read as Sun/Sun (Second sample)');
    await expect(panel(page)).toContainText(/12°\d\d′\d\d″ Virgo/);
    await picture(page, 'overlay-formula');

    await page.setViewportSize({ width: 1024, height: 768 });
    await tab(page, 'Midpoints').click();
    await expect(async () => {
        await scrollPanel(page, 10_000);
        await expect(shown(page, 'The shorter and stouter a branch')).toBeInViewport({ timeout: 500 });
    }).toPass();
    await screenshot(page, 'reading-wide');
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
                const { violations } = await new AxeBuilder({ page }).include('[role=tabpanel]').analyze();
                expect
                    .soft(
                        violations
                            .filter(({ impact }) => ['serious', 'critical'].includes(impact))
                            .map(({ id, nodes }) => [name, id, nodes[0].html]),
                    )
                    .toEqual([]);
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
