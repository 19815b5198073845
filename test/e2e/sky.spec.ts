import { button, control, expect, expectAccessible, field, screenshot, shown, tab, test } from './fixtures';
import { createChart, pickTown } from './sample-charts';

const row = (page, name) => page.getByRole('button', { name });

async function copiedTable(page, label) {
    await button(page, label).click();
    await expect(shown(page, 'Copied')).toBeVisible();
    const text = await page.evaluate(() => navigator.clipboard.readText());
    return text.split('\n').map((line) => line.split('\t'));
}

async function longitudeOf(page, name) {
    await tab(page, 'Positions').click();
    const panel = page.getByRole('tabpanel');
    await row(panel, new RegExp(`^${name},`)).click();
    return Number(await panel.getByText(/^\d+\.\d{5}$/).textContent());
}

async function type(page, label, text) {
    await field(page, label).fill(text);
    await field(page, label).blur();
}

async function openTool(page, name) {
    await button(page, 'Tools').click();
    await button(page, name).click();
}

test.beforeEach(({ page }) => page.clock.setFixedTime('2025-07-01T12:00:00Z'));

test('the solar return of 2025 is created once, with the Sun on its natal place', async ({ page }) => {
    await createChart(page);
    const natalDeg = await longitudeOf(page, 'Sun');
    await openTool(page, 'Returns');
    await type(page, 'Year', '2201');
    await expect(shown(page, 'Date outside supported range')).toBeVisible();
    await type(page, 'Year', '1989');
    await expect(shown(page, 'falls before the birth')).toBeVisible();
    await type(page, 'Year', '2025');
    await screenshot(page, 'returns-solar');
    await expectAccessible(page);
    await button(page, 'Save and open').dblclick();
    await expect(control(page, 'heading', 'Solar return 2025 · Sample')).toBeVisible();
    const address = page.url();
    expect(Math.abs((await longitudeOf(page, 'Sun')) - natalDeg)).toBeLessThan(0.001);

    await button(page, 'Back').click();
    await button(page, 'Open the saved chart').click();
    await expect(page).toHaveURL(address);
    await page.goto('/');
    await expect(page.getByText('Solar return 2025 · Sample')).toHaveCount(1);
});

test('a month with two lunar returns offers both, at any place', async ({ page }) => {
    await createChart(page);
    await openTool(page, 'Returns');
    await tab(page, 'Lunar return').click();
    await expect(button(page, 'Save and open')).toHaveCount(1);
    await tab(page, 'Nov').click();
    await row(page, /^Place,/).click();
    await pickTown(page, 'Tokyo');
    await expect(page.getByText('UTC+9')).toHaveCount(2);
    await screenshot(page, 'returns-lunar');
    await button(page, 'Save and open').last().click();
    await expect(page.getByRole('heading', { name: /^Lunar return 29 Nov 2025/ })).toBeVisible();
    expect(await longitudeOf(page, 'Moon')).toBeCloseTo(345.6365, 3);
});

test('without a birth time there is no lunar return, and the solar one has no angles', async ({ page }) => {
    await createChart(page, { time: null });
    const natalDeg = await longitudeOf(page, 'Sun');
    await openTool(page, 'Returns');
    await expect(shown(page, 'There is no lunar return')).toBeVisible();
    await expect(tab(page, 'Lunar return')).toHaveCount(0);
    await button(page, 'Save and open').click();
    await expect(shown(page, 'this return is to the Sun’s place at noon')).toBeVisible();

    await openTool(page, 'Edit chart');
    await field(page, 'Name').fill('My year');
    await button(page, 'Save').click();
    await expect(control(page, 'heading', 'My year')).toBeVisible();
    expect(await longitudeOf(page, 'Sun')).toBeCloseTo(natalDeg, 3);
    await expect(row(page, /^(Midheaven|Ascendant),/)).toHaveCount(0);
});

for (const timezoneId of ['Europe/London', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
    test.describe(`on a device in ${timezoneId}`, () => {
        test.use({ timezoneId });
        test('Today at 51.5 N 0 E has its Ascendant at 186.9083°', async ({ page }) => {
            await page.goto('/today');
            await row(page, /^Suggested place/).click();
            await type(page, 'Latitude', '51.5');
            await type(page, 'Longitude', '0');
            await type(page, 'UTC offset', '+1');
            await row(page, /these coordinates/).click();
            await expect(row(page, /^Default location, 51°30′N/)).toBeVisible();
            await expect(shown(page, '1 July 2025 · 13:00')).toBeVisible();
            expect(await longitudeOf(page, 'Ascendant')).toBeCloseTo(186.9083, 3);
        });
    });
}

test('Today reads its axes, is cast again when its tab comes forward, and can be saved', async ({ page }) => {
    await page.goto('/today');
    for (const tool of await control(page, 'group', 'Tools of the sky').getByRole('button').all()) {
        await expect(tool).toBeInViewport({ ratio: 1 });
    }
    await expect(control(page, 'group', 'On the Sun’s axis')).toContainText('= Sun');
    await screenshot(page, 'today');
    await expectAccessible(page);
    const world = control(page, 'group', 'On the Vernal Point’s axis');
    await expect(world).toContainText('= Vernal Point');
    await world.scrollIntoViewIfNeeded();
    await screenshot(page, 'today-axes');
    await row(world, /^Moon\/Jupiter = Vernal Point/).click();
    await expect(page).toHaveURL(/\/entry/);
    await button(page, 'Back').click();
    await expect(row(page, /^Full moon, 22:36:\d\d UTC\+2, 18°\d\d′\d\d″ Capricorn/)).toBeVisible();
    await row(page, /^Total lunar eclipse, 20:11/).scrollIntoViewIfNeeded();
    await screenshot(page, 'today-next');

    await tab(page, 'Charts').click();
    await page.clock.setFixedTime('2025-07-02T07:05:00Z');
    await tab(page, 'Today').click();
    await expect(shown(page, '2 July 2025 · 09:05')).toBeVisible();
    await button(page, 'Save this chart').click();
    await expect(control(page, 'heading', 'Sky of 2 July 2025')).toBeVisible();
    await button(page, 'Back').click();
    await expect(tab(page, 'Today')).toHaveAttribute('aria-selected', 'true');
});

test('an ingress opens as a chart that can be saved', async ({ page }) => {
    await page.goto('/today');
    await button(page, 'Ingresses').click();
    await type(page, 'Year', '1998');
    await expect(row(page, / ingress,/)).toHaveCount(4);
    await screenshot(page, 'ingresses');
    await expectAccessible(page);
    await row(page, /^Capricorn ingress, 02:56:\d\d UTC\+1/).click();
    await button(page, 'Save this chart').click();
    await expect(shown(page, 'Chart saved')).toBeVisible();
    expect(await longitudeOf(page, 'Sun')).toBeCloseTo(270, 4);
});

test('eclipses are listed with their kinds, and a wrong range is refused with its cause', async ({ page }) => {
    await page.goto('/today');
    await button(page, 'Eclipses').click();
    await expect(row(page, /^New moon/).first()).toBeVisible();
    await screenshot(page, 'lunations');
    await row(page, /^Dates/).click();
    for (const [from, cause] of [
        ['2027-01-01', 'ends before it starts'],
        ['2016-01-01', '10 years at most'],
        ['1799-12-31', 'Date outside supported range'],
    ]) {
        await type(page, 'From', from);
        await expect(page.getByRole('alert')).toContainText(cause);
    }
    await type(page, 'From', '2023-01-01');
    await type(page, 'To', '2024-04-08');
    await screenshot(page, 'eclipses-dates');
    await row(page, /^Dates/).click();
    await control(page, 'radio', 'Eclipses').click();
    const kinds = [
        'Hybrid solar',
        'Penumbral lunar',
        'Annular solar',
        'Partial lunar',
        'Penumbral lunar',
        'Total solar',
    ];
    await expect(row(page, / eclipse,/)).toContainText(kinds);
    await row(page, /^Total solar/).scrollIntoViewIfNeeded();
    await screenshot(page, 'eclipses');
    await row(page, /^Total solar eclipse, 20:17:\d\d UTC\+2, 19°2\d′\d\d″ Aries/).click();
    await expect(button(page, 'Save this chart')).toBeVisible();
});

test('eclipses opened from a chart mark its personal points', async ({ page }) => {
    await createChart(page);
    await openTool(page, 'Eclipses and lunations');
    await control(page, 'switch', 'Contacts only').click();
    await expect(row(page, /^Total lunar eclipse.*Pisces, Moon: angle 0°, orb/)).toBeVisible();
    await expect(row(page, /UTC/).filter({ hasNotText: 'orb' })).toHaveCount(0);
    await screenshot(page, 'eclipses-contacts');
    await expectAccessible(page);
});

test('the ephemeris keeps its header and its dates in view, and a row opens as a chart', async ({ page }) => {
    await page.goto('/today');
    await button(page, 'Ephemeris').click();
    await expect(row(page, /^1 July 2025, Sun 9°\d\d′\d\d″ Cancer.*Pluto \S+ Aquarius R/)).toBeVisible();
    await screenshot(page, 'ephemeris');
    await expectAccessible(page);
    await control(page, 'radio', '90°').click();
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 600);
    await expect(shown(page, /^20 Jul 2025$/)).toBeInViewport();
    await shown(page, /^Pluto$/).scrollIntoViewIfNeeded();
    await expect(shown(page, /^Pluto$/)).toBeInViewport();
    await expect(shown(page, /^20 Jul 2025$/)).toBeInViewport({ ratio: 1 });
    await expect(shown(page, 'R 32°42′50″')).toBeInViewport();
    await screenshot(page, 'ephemeris-dial');
    await shown(page, /^20 Jul 2025$/).click();
    await expect(control(page, 'heading', 'Sky of 20 July 2025')).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Points').click();
    await button(page, 'None').first().click();
    await button(page, 'None').click();
    await button(page, 'Close').click();
    await expect(shown(page, '9°26′06″')).toBeInViewport();
});

test('the ephemeris refuses rows past its limits, and copies 366 of any points', async ({ page }) => {
    await page.goto('/ephemeris');
    await row(page, /^At 00:00 UT/).click();
    await tab(page, 'Month').click();
    await type(page, 'Rows', '367');
    await expect(page.getByRole('alert')).toContainText('from 1 to 366');
    await type(page, 'Rows', '366');
    await type(page, 'Start date', '2200-01-31');
    await expect(page.getByRole('alert')).toContainText(/Date outside supported range.*rows to 12/);
    await screenshot(page, 'ephemeris-form');
    await type(page, 'Start date', '2024-01-31');
    await button(page, 'Show the table').click();
    await button(page, 'Points').click();
    await control(page, 'checkbox', 'Sedna').click();
    await control(page, 'checkbox', 'Ascendant').click();
    await button(page, 'Close').click();
    await expect(shown(page, 'angles for Paris')).toBeVisible();

    const [header, ...rows] = await copiedTable(page, 'Copy the table');
    expect(header).toHaveLength(23);
    expect(rows[0][header.indexOf('Sedna')]).toMatch(/^29°.* Taurus R$/);
    expect(rows).toHaveLength(366);
    expect(rows.slice(0, 3).map(([date]) => date)).toEqual(['2024-01-31', '2024-02-29', '2024-03-31']);
});

test.describe('by day, in French, on a small phone', () => {
    test.use({ colorScheme: 'light', locale: 'fr-FR', viewport: { width: 320, height: 568 } });
    test('each tool is within reach of Today, and shows a result at once', async ({ page }) => {
        await page.goto('/today');
        await expect(button(page, 'Ingrès')).toBeVisible();
        await screenshot(page, 'today-small');
        for (const [tool, result, name] of [
            ['Éclipses', /^Pleine lune/, 'eclipses-small'],
            ['Ingrès', /^Ingrès en Bélier/, 'ingresses-small'],
            ['Éphémérides', /^1er juillet 2025, Soleil/, 'ephemeris-small'],
        ]) {
            await expect(button(page, tool)).toBeInViewport({ ratio: 1 });
            await button(page, tool).click();
            await screenshot(page, name);
            await expect(row(page, result).first()).toBeInViewport();
            await button(page, 'Retour').click();
        }
        await control(page, 'group', 'Sur l’axe du Point vernal').scrollIntoViewIfNeeded();
        await screenshot(page, 'today-axes-small');
    });
});
