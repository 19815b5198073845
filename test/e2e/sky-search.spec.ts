import { button, control, expect, expectAccessible, field, screenshot, shown, tab, test } from './fixtures';
import { createChart, pickTown } from './sample-charts';

const hits = (page) => page.getByRole('button', { name: /^(Exact|Closest)/ });
const unfold = (page, label) => page.getByRole('button', { name: `${label}, ` }).click();

async function pickPoint(page, label, name) {
    await page.getByRole('button', { name: new RegExp(`^${label.replace('+', '\\+')}, `) }).click();
    await control(page, 'radio', name).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function togglePoint(page, name) {
    await page.getByRole('button', { name: /^Moving points/ }).click();
    await control(page, 'checkbox', name).click();
    await button(page, 'Close').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function tapFirstCrossing(page) {
    const [x, y] = (await page.getByTestId('crossings').getAttribute('d')).match(/[\d.]+/g).map(Number);
    await page
        .getByRole('img')
        .filter({ has: page.getByTestId('crossings') })
        .tap({ position: { x, y } });
}

test.beforeEach(({ page }) => page.clock.setFixedTime('2025-07-01T12:00:00Z'));

test('a search finds the equinox, which opens as a chart', async ({ page }) => {
    await page.goto('/today');
    await button(page, 'Advanced search').click();
    await pickPoint(page, 'Point', 'Sun');
    await field(page, 'At the degree of').fill('0 Libra');
    await field(page, 'Orb').fill('0,5');
    await screenshot(page, 'search-form');
    await expectAccessible(page);
    await button(page, 'Search').click();
    await expect(shown(page, '4 hits')).toBeVisible();
    await screenshot(page, 'search-hits');
    await expectAccessible(page);
    await hits(page).first().click();
    await expect(shown(page, /22 Sept? 2025 · 20:19/)).toBeVisible();
    await page.goBack();
    await button(page, 'Change the search').click();
    await expect(field(page, 'Orb')).toHaveValue('0,5');
});

test('a hit opens on the searched dial, with its point under the pointer', async ({ page }) => {
    await page.goto('/advanced-search?chart=gone');
    await pickPoint(page, 'Point', 'Black Moon');
    await field(page, 'At the degree of').fill('5');
    await control(page, 'radio', '22°30′').click();
    await button(page, 'Search').click();
    await hits(page).first().dblclick();
    await expect(tab(page, '22°30′')).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByRole('textbox')).toHaveValue('5°00′00″');
    await expect(page.getByRole('button', { name: /^Black Moon.* 0″$/ })).toBeVisible();
    await screenshot(page, 'search-opened');
    await button(page, 'Back').click();
    await expect(hits(page).first()).toBeVisible();
});

test('a double tap searches once, and the browser’s Back returns to what was typed', async ({ page }) => {
    await page.goto('/today');
    await button(page, 'Advanced search').click();
    await field(page, 'Orb').fill('0,5');
    await button(page, 'Search').dblclick({ delay: 50 });
    await expect(shown(page, '3 hits')).toBeVisible();
    // The screen stops this navigation, which therefore never ends.
    page.goBack().catch(() => undefined);
    await expect(field(page, 'Orb')).toHaveValue('0,5');
});

test('a search stops at 200 hits, and goes on from there', async ({ page }) => {
    await page.goto('/today');
    await button(page, 'Advanced search').click();
    await pickPoint(page, 'Point', 'Midheaven');
    await control(page, 'radio', '360°').click();
    await field(page, 'Start time').fill('12:00');
    await button(page, 'Search').click();
    await expect(shown(page, 'Stopped at 200 hits, on 16 January 2026.')).toBeVisible();
    await expect(shown(page, /^\d+ July 2025$/)).toHaveText('2 July 2025');
    await screenshot(page, 'search-200');
    await button(page, 'Go on from there').click();
    await expect(control(page, 'radio', '201–365')).toBeChecked();
    await expect(shown(page, /^\d+ January 2026$/)).toHaveText('17 January 2026');
    await expect(button(page, 'Go on from there')).toHaveCount(0);
    await control(page, 'radio', '1–200').click();
    await expect(shown(page, '2 July 2025')).toBeVisible();
    await button(page, 'Back').click();
    await expect(field(page, 'Start time')).toHaveValue('12:00');
});

test('a long search shows its progress, and can be cancelled', async ({ page }) => {
    await page.goto('/advanced-search');
    await pickPoint(page, 'Point', 'Ascendant');
    await control(page, 'radio', '360°').click();
    await field(page, 'At the degree of').fill('90');
    await field(page, 'To').fill('2030-07-01');
    await unfold(page, 'Place');
    await pickTown(page, 'Tromsø');
    // A stopwatch that races makes every slice a single step, as on a very slow phone.
    await page.evaluate(() => {
        let nowMs = performance.now();
        performance.now = () => (nowMs += 10);
    });
    await button(page, 'Search').click();
    await expect(control(page, 'progressbar', 'Search progress')).toHaveAttribute('aria-valuenow', /^[1-9]/);
    await screenshot(page, 'search-running');
    await button(page, 'Cancel').click();
    await expect(shown(page, 'Search cancelled.')).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('a refusal names its cause', async ({ page }) => {
    await page.goto('/advanced-search');
    for (const [to, message] of [
        ['2025-06-30', /before/],
        ['2030-07-02', /5 years/],
        ['2201-01-01', 'Date outside supported range'],
    ]) {
        await field(page, 'To').fill(to);
        await button(page, 'Search').press('Enter');
        await expect(shown(page, message)).toBeVisible();
    }
    await control(page, 'radio', '1°24′').click();
    await expect(shown(page, 'The orb must be under half the dial (0°42′11″)')).toBeVisible();
    await field(page, 'Orb').fill('1′');
    await tab(page, 'Picture').click();
    await pickPoint(page, '− C', 'Moon');
    await pickPoint(page, '= D', 'Sun');
    await expect(shown(page, 'Nothing moves in this condition')).toBeVisible();
    await expect(button(page, 'Search')).toBeDisabled();
});

test('a picture holds natal terms, and follows a small body', async ({ page }) => {
    await page.goto(`/advanced-search?chart=${await createChart(page, { time: null })}`);
    await tab(page, 'Picture').click();
    await pickPoint(page, '− C', 'Ascendant');
    await expect(shown(page, 'This chart has no position for this point.')).toBeVisible();
    await pickPoint(page, '− C', 'Venus');
    await pickPoint(page, '= D', 'Ceres');
    await screenshot(page, 'search-picture');
    await button(page, 'Search').click();
    await expect(shown(page, 'Sun (natal) + Moon (natal) − Venus (natal) = Ceres')).toBeVisible();
    await expect(shown(page, 'These dates are uncertain')).toBeVisible();
    await expect(hits(page).first()).toBeVisible();
});

test('the curves open drawn, and a crossing opens as a chart', async ({ page }) => {
    await page.goto('/today');
    await button(page, 'Curves').click();
    await tapFirstCrossing(page);
    const chosen = control(page, 'status', 'Chosen crossing');
    await expect(chosen).toContainText('1 Aug 2025');
    await expect(chosen.getByRole('button')).toBeInViewport();
    await screenshot(page, 'curves-sky');
    await expectAccessible(page);
    await chosen.getByRole('button').click();
    await expect(control(page, 'heading', 'Sun = Mercury')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveValue(/^39°0/);
});

test('the Moon on the finest dial gets a range in which it can be drawn', async ({ page }) => {
    await page.goto('/curves');
    await togglePoint(page, 'Moon');
    await tab(page, '1°24′').click();
    await expect(shown(page, /^Too fast to draw.*Moon/)).toBeVisible();
    await expect(page.getByTestId('curve:moon')).toHaveCount(0);
    await screenshot(page, 'curves-too-fast');
    await button(page, 'Show 3 days').click();
    // In those three days the Moon covers 36°, or 26 rounds.
    await expect(page.getByTestId('curve:moon')).toHaveAttribute('d', /^(M[^M]+){27}$/);
    await screenshot(page, 'curves-moon');
});

test('a chart is drawn as level lines', async ({ page }) => {
    await page.goto(`/curves?chart=${await createChart(page)}`);
    await expect(page.getByTestId(/^level:/)).toHaveCount(6);
    await togglePoint(page, 'Chiron');
    await unfold(page, 'Dates, place and chart');
    await control(page, 'radio', '10 years').click();
    await screenshot(page, 'curves-settings');
    await unfold(page, 'Dates, place and chart');
    await expect(page.getByTestId('curve:chiron')).toBeVisible();
    await expect(shown(page, /= .+ \(natal\)$/)).toBeVisible();
    await screenshot(page, 'curves-natal');
    await control(page, 'radio', 'Between curves').click();
    await expect(shown(page, 'Saturn = Neptune')).toBeVisible();
    await page.setViewportSize({ width: 1024, height: 768 });
    await screenshot(page, 'curves-wide');
});

test.describe('in French, by day, on a small phone', () => {
    test.use({ locale: 'fr-FR', colorScheme: 'light', viewport: { width: 320, height: 640 } });

    test('both tools work', async ({ page }) => {
        const id = await createChart(page, { lang: 'fr' });
        await page.goto(`/curves?chart=${id}`);
        await tapFirstCrossing(page);
        await screenshot(page, 'curves-fr');
        await expect(control(page, 'status', 'Croisement choisi').getByRole('button')).toBeInViewport();
        await page.goto(`/advanced-search?chart=${id}`);
        await tab(page, 'Figure').click();
        await screenshot(page, 'search-form-fr');
        await button(page, 'Rechercher').click();
        await expect(shown(page, 'Soleil (radix) + Lune (radix) − Vénus (radix) = Jupiter')).toBeVisible();
        await screenshot(page, 'search-hits-fr');
        await page.goto('/today');
        await expect(button(page, 'Courbes')).toBeVisible();
        await screenshot(page, 'sky-tools-fr');
    });
});
