import { button, closeSheet, control, expect, expectAccessible, field, screenshot, shown, tab, test } from './fixtures';
import { createChart, momentAddress, pickTown } from './sample-charts';

const starting = (page, words) => page.getByRole('button', { name: new RegExp(`^${words}`) });
const dialDate = (page) => starting(page, 'Date on the dial');
const glyph = (page, id) => page.getByTestId(id).filter({ visible: true });

async function typeDate(page, date, time = '14:30') {
    await dialDate(page).click();
    await field(page, 'Date').fill(date);
    await field(page, 'Time').fill(time);
    await button(page, 'Apply').click();
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2025-06-15T12:30:00Z'));

test('the date is stepped and typed with the dial in view, under any rings and arc', async ({ page }) => {
    await createChart(page);
    await button(page, 'Tools').click();
    await button(page, 'Forecast').click();
    await typeDate(page, '2025-06-15');
    await expect(button(page, 'Arc, 33°23′25″')).toBeVisible();
    await screenshot(page, 'forecast');
    await expectAccessible(page);

    const moonBefore = await glyph(page, 'transit:moon').getAttribute('transform');
    for (const [unit, name] of Object.entries({
        Min: 'minute',
        Hour: 'hour',
        Day: 'day',
        Month: 'month',
        Year: 'year',
    })) {
        await control(page, 'radio', unit).click();
        await button(page, `Forward one ${name}`).click();
    }
    await expect(dialDate(page)).toContainText('16 Jul 202615:31');
    await expect(glyph(page, 'transit:moon')).not.toHaveAttribute('transform', moonBefore);
    await expect(page.getByRole('img', { name: /dial\./ })).toBeInViewport({ ratio: 1 });

    await typeDate(page, '2025-06-15');
    await button(page, 'Rings and arc').click();
    await control(page, 'switch', 'Progressions').click();
    await control(page, 'radio', 'Converse').click();
    await control(page, 'radio', 'Half').click();
    await screenshot(page, 'forecast-rings');
    await closeSheet(page);
    await expect(button(page, 'Arc × −½, −16°41′42″')).toBeVisible();
    await expect(glyph(page, 'progressed:moon')).toHaveCount(1);
    await expect(glyph(page, 'transit:moon')).toHaveCount(0);
    await field(page, 'Pointer').fill('67°27′16″');
    await page.keyboard.press('Enter');
    await expect(starting(page, 'Sun \\(directed\\), ')).toBeVisible();

    await dialDate(page).click();
    await starting(page, 'Place').click();
    await pickTown(page, 'Tokyo');
    await screenshot(page, 'forecast-moment');
    await button(page, 'Apply').click();
    await expect(dialDate(page)).toContainText('14:30 · Tokyo');
});

test('the stepper stops at either end of the ephemeris, and says why', async ({ page }) => {
    await page.goto(`/forecast/${await createChart(page)}/hits`);
    await typeDate(page, '2200-12-31');
    await button(page, 'Forward one day').click();
    await expect(shown(page, 'Date outside supported range')).toBeVisible();
    await expect(dialDate(page)).toContainText('31 Dec 2200');
    await expect(shown(page, '31 Dec 2199 – 31 Dec 2200')).toBeVisible();
    await typeDate(page, '1800-01-01', '0:00');
    await button(page, 'Back one day').click();
    await expect(dialDate(page)).toContainText('1 Jan 1800');
});

test('hits are listed by date, explained, and opened on the dial', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await page.goto(`/forecast/${await createChart(page)}/hits`);
    await expect(button(page, 'Moving, 22 points, Onto natal, Personal points')).toBeVisible();
    await expect(shown(page, '15 Jun 2024 – 14 Jun 2027')).toBeVisible();
    const next = starting(page, 'Apollon \\(directed\\) = Ascendant');
    await page.mouse.move(195, 800);
    await page.mouse.wheel(0, 680);
    await expect(next).toContainText('Semi-square · 45° apart');
    await screenshot(page, 'forecast-dates');
    await control(page, 'radio', 'Whole life').click();
    await expect(shown(page, /^15 Jun 1990 – 14 Jun 2090 · 2\d\d contacts/)).toBeVisible();
    await starting(page, 'Ascendant \\(directed\\) = Midheaven').click();
    await button(page, 'Show on the dial').scrollIntoViewIfNeeded();
    await screenshot(page, 'forecast-hit');
    await button(page, 'Show on the dial').click();
    await expect(button(page, 'Arc, 0°38′23″')).toBeInViewport();
    await expect(button(page, 'Ascendant (directed), 0″')).toBeVisible();
    await screenshot(page, 'forecast-opened');

    await control(page, 'radio', 'Transits').click();
    await button(page, 'Type a range').click();
    await field(page, 'To').fill('1997-01-01');
    await expect(shown(page, '5 years at most')).toBeVisible();
    await field(page, 'To').fill('1992-02-14');
    await button(page, 'Apply').click();
    await starting(page, 'Moving').click();
    await control(page, 'radio', 'Midpoints').click();
    await screenshot(page, 'forecast-targets');
    await tab(page, 'Moving points').click();
    await control(page.getByRole('dialog'), 'checkbox', 'Moon').click();
    await expectAccessible(page);
    await closeSheet(page);
    await expect(shown(page, /^15 Feb 1991 – 14 Feb 1992 · 2,\d{3} contacts/)).toBeVisible();
    await control(page, 'radio', '5 years').click();
    await expect(shown(page, '3,000 contacts')).toBeVisible();
    await screenshot(page, 'forecast-full');
    await button(page, 'List the next ones').first().click();
    await expect(shown(page, /^\d+ \w+ 1992 – .+ 1993 · 3,000 contacts/)).toBeVisible();
    await starting(page, '.+/.+ = .+ \\(transit\\)').nth(3).scrollIntoViewIfNeeded();
    await screenshot(page, 'forecast-transits');
});

test('trees and formulas mix the rings, and a saved formula has its dates', async ({ page }) => {
    await page.goto(`/forecast/${await createChart(page)}/midpoints`);
    await typeDate(page, '2025-06-15');
    const panel = page.getByRole('tabpanel');
    await starting(panel, '.+\\((directed|transit)\\).* = .+ \\(natal\\)').nth(2).scrollIntoViewIfNeeded();
    await screenshot(page, 'forecast-tree');
    await tab(page, 'Sensitive points').click();
    await field(page, 'Formula').fill('SU d - SU');
    await expect(panel).toContainText('3°23′25″ Taurus');
    await field(page, 'Formula').fill('VE + MA - CU');
    await button(page, 'Save this formula').click();
    await field(page, 'Name').fill('Union');
    await button(page, 'Save').click();

    await tab(page, 'Dates').click();
    await starting(page, 'Moving').click();
    await control(page, 'radio', 'Formula').click();
    await closeSheet(page);
    await expect(starting(page, 'Moving')).toContainText('Onto a formulaUnion');
    await expect(panel).toContainText(/Venus \+ Mars − Cupido = [\w ]+ \(directed\)/);
    await page.setViewportSize({ width: 1024, height: 768 });
    await screenshot(page, 'forecast-wide');
});

test('a custom chart is directed by a typed arc', async ({ page }) => {
    await page.goto(`/forecast/${await createChart(page, { positions: { sun: '10', mars: '42.5' } })}/hits`);
    await starting(page, 'Arc,').click();
    await field(page, 'Arc').fill('32,5');
    await button(page, 'Apply').click();
    await field(page, 'Pointer').fill('42.5');
    await page.keyboard.press('Enter');
    await expect(button(page, 'Sun (directed), 0″')).toBeVisible();
});

test('any moment is shown around a natal chart', async ({ page }) => {
    await createChart(page, { name: 'Alpha' });
    await page.goto(momentAddress('positions', '1999-08-11T11:03:00'));
    await button(page, 'Tools').click();
    await button(page, 'Show around a natal chart').click();
    await screenshot(page, 'forecast-around');
    await control(page, 'radio', 'Alpha').click();
    await expect(dialDate(page)).toContainText('11 Aug 199913:03');
    await expect(glyph(page, 'transit:sun')).toHaveCount(1);
});

test('Today lists the day’s contacts to a favourite chart', async ({ page }) => {
    await createChart(page, { name: 'Alpha' });
    await tab(page, '360°').click();
    await button(page, 'Back').click();
    await tab(page, 'Today').click();
    await starting(page, 'Favourite chart').click();
    await control(page, 'radio', 'Alpha').click();
    const solarReturn = starting(page, 'Sun \\(transit\\) = Sun');
    await expect(solarReturn).toContainText(/\d\d:\d\d/);
    await page.reload();
    await solarReturn.scrollIntoViewIfNeeded();
    await screenshot(page, 'forecast-favourite');
    await solarReturn.click();
    await button(solarReturn.locator('..'), 'Show on the dial').click();
    await expect(dialDate(page)).toContainText('15 Jun 2025');
    await expect(tab(page, '90°')).toHaveAttribute('aria-selected', 'true');
    await expect(button(page, 'Sun (transit), 0″')).toBeVisible();
});

test.describe('in French on a narrow phone', () => {
    test.use({ locale: 'fr-FR', viewport: { width: 320, height: 640 }, colorScheme: 'light' });

    test('every step and the whole dial stay in view', async ({ page }) => {
        const id = await createChart(page, { lang: 'fr' });
        await page.goto(`/forecast/${id}/hits`);
        await expect(control(page, 'radio', 'An')).toBeInViewport({ ratio: 1 });
        await expect(page.getByRole('img', { name: /^Cadran/ })).toBeInViewport({ ratio: 1 });
        await screenshot(page, 'forecast-fr');
        await starting(page, '.+ \\(direction\\) = ').nth(1).scrollIntoViewIfNeeded();
        await screenshot(page, 'forecast-hits-fr');
    });
});
