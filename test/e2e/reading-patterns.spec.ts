import { TRANSLATORS } from '@/i18n';
import { button, control, expect, field, screenshot, shown, tab, test } from './fixtures';
import { panel, picture, radio, rows, scrollPanel, togglePoints } from './in-panel';
import { createChart, momentAddress } from './sample-charts';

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
    await togglePoints(page, 'Midheaven', 'Ascendant');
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
