import AxeBuilder from '@axe-core/playwright';
import { clockFromJdUt, jdUtFromClock } from '@/astronomy/calendar';
import { castPositions } from '@/hamburg/cast';
import { directedHits } from '@/hamburg/hits';
import { FACTORS, onRing } from '@/hamburg/points';
import { finish } from '@/hamburg/task';
import { TRANSLATORS } from '@/i18n';
import { button, control, expect, field, screenshot, shown, tab, test } from './fixtures';
import { createChart, momentAddress, pickTown } from './sample-charts';

const starting = (page, words) => page.getByRole('button', { name: new RegExp(`^${words}`) });
const dialDate = (page) => starting(page, 'Date on the dial');
const glyph = (page, id) => page.getByTestId(id).filter({ visible: true });
const closeSheet = async (page) => {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
};

async function typeDate(page, date, time = '14:30') {
    await dialDate(page).click();
    await field(page, 'Date').fill(date);
    await field(page, 'Time').fill(time);
    await button(page, 'Apply').click();
}

async function addEvent(page, title, date, lang = 'en') {
    const { t } = TRANSLATORS[lang];
    await button(page, t('events.add')).click();
    await field(page, t('events.title')).fill(title);
    await field(page, t('form.date.label')).fill(date);
    await control(page, 'switch', t('form.timeUnknown')).click();
    await field(page, t('places.offset.label')).fill('+1');
    await button(page, t('common.save')).click();
}

async function expectAccessible(page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test.use({ timezoneId: 'Europe/Paris' });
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
    await starting(page, 'Range').click();
    await button(page, '10 years').click();
    await expect(button(page, 'Range, 31 Dec 2200 – 31 Dec 2200')).toBeVisible();
    await typeDate(page, '1800-01-01', '0:00');
    await button(page, 'Back one day').click();
    await expect(dialDate(page)).toContainText('1 Jan 1800');
});

test('hits are listed by date, explained, and opened on the dial', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await page.goto(`/forecast/${await createChart(page)}/hits`);
    await expect(button(page, 'Onto, Personal points')).toBeVisible();
    await starting(page, 'Range').click();
    await button(page, '100 years from birth').click();
    await expect(shown(page, /^2\d\d exact contacts on the 90° dial/)).toBeVisible();
    await starting(page, 'Ascendant \\(directed\\) = Midheaven').click();
    await button(page, 'Show on the dial').scrollIntoViewIfNeeded();
    await screenshot(page, 'forecast-hit');
    await button(page, 'Show on the dial').click();
    await expect(button(page, 'Arc, 0°38′23″')).toBeInViewport();
    await expect(button(page, 'Ascendant (directed), 0″')).toBeVisible();
    await screenshot(page, 'forecast-opened');

    await control(page, 'radio', 'Transits').click();
    await starting(page, 'Range').click();
    await field(page, 'To').fill('2031-01-01');
    await expect(shown(page, '5 years at most')).toBeVisible();
    await field(page, 'To').fill('2026-06-14');
    await button(page, 'Apply').click();
    await starting(page, 'Onto').click();
    await control(page, 'radio', 'Their midpoints').click();
    await screenshot(page, 'forecast-targets');
    await closeSheet(page);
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
    await starting(page, 'Onto').click();
    await control(page, 'radio', 'A formula').click();
    await closeSheet(page);
    await expect(button(page, 'Onto a formula, Union')).toBeVisible();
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
    await createChart(page, { name: 'Ada' });
    await page.goto(momentAddress('positions', '1999-08-11T11:03:00'));
    await button(page, 'Tools').click();
    await button(page, 'Show around a natal chart').click();
    await screenshot(page, 'forecast-around');
    await control(page, 'radio', 'Ada').click();
    await expect(dialDate(page)).toContainText('11 Aug 199913:03');
    await expect(glyph(page, 'transit:sun')).toHaveCount(1);
});

test('Today lists the day’s contacts to a favourite chart', async ({ page }) => {
    await createChart(page, { name: 'Ada' });
    await page.goto('/today');
    await starting(page, 'Favourite chart').click();
    await control(page, 'radio', 'Ada').click();
    const solarReturn = starting(page, 'Sun \\(transit\\) = Sun');
    await expect(solarReturn).toContainText(/\d\d:\d\d/);
    await page.reload();
    await solarReturn.scrollIntoViewIfNeeded();
    await screenshot(page, 'forecast-favourite');
    await solarReturn.click();
    await button(solarReturn.locator('..'), 'Show on the dial').click();
    await expect(dialDate(page)).toContainText('15 Jun 2025');
    await expect(button(page, 'Sun (transit), 0″')).toBeVisible();
});

test('an event is added, opened on the dial, edited and deleted', async ({ page }) => {
    await createChart(page);
    await tab(page, 'Events').click();
    await button(page, 'Add an event').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Type a title.')).toBeVisible();
    await field(page, 'Title').fill('Wedding');
    await field(page, 'Date').fill('2018-09-08');
    await field(page, 'Time').fill('3 pm');
    await pickTown(page, 'Montreal');
    await field(page, 'Note').fill('It rained all afternoon.');
    await screenshot(page, 'event-form');
    await expectAccessible(page);
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await addEvent(page, 'First job', '2012-03-01');
    await expect(page.getByRole('tabpanel')).toContainText(/1 Mar 2012 · time unknown.*8 Sep 2018 · 15:00.*UTC−4/);

    await page.reload();
    const wedding = control(page, 'group', 'Wedding');
    await wedding.scrollIntoViewIfNeeded();
    await screenshot(page, 'events');
    await button(wedding, 'On the dial').click();
    await expect(dialDate(page)).toContainText('8 Sep 201815:00 · Montr');
    await button(page, 'Back').click();
    await button(wedding, 'Edit event').click();
    await field(page, 'Date').fill('2018-12-08');
    await button(page, 'Save').click();
    await expect(wedding).toContainText('UTC−5');
    await button(wedding, 'Edit event').click();
    await button(page, 'Delete event').click();
    await button(page, 'Delete').click();
    await expect(control(page, 'group', 'First job')).toBeVisible();
    await expect(wedding).toHaveCount(0);
});

test('rectification finds a time that was recorded 40 minutes late, and saves it as a copy', async ({ page }) => {
    const jdUt = jdUtFromClock('1990-06-15T12:30:00');
    const natal = castPositions({ jdUt, lat: 48.85, lon: 2.35 });
    const angles = { terms: onRing(natal, 'natal', ['midheaven', 'ascendant']).map((point) => [point]), stepDeg: 45 };
    const life = { fromJdUt: jdUt + 2000, toJdUt: jdUt + 13_000 };
    const hits = finish(directedHits(onRing(natal, 'natal', FACTORS), angles, life, jdUt, 1)).items;

    const id = await createChart(page, { time: '15:10' });
    await button(page, 'Tools').click();
    await button(page, 'Rectification').click();
    await expect(shown(page, 'Start with events')).toBeVisible();
    for (let event = 0; event < 8; event++)
        await addEvent(page, `Event ${event + 1}`, clockFromJdUt(hits[3 * event].jdUt).slice(0, 10));

    const tried = control(page, 'status', 'Birth time tried');
    await control(page, 'radiogroup', 'Best times, scored out of 8').getByRole('radio').first().click();
    await expect(tried).toContainText('14:30:00');
    await screenshot(page, 'rectify');
    await expectAccessible(page);
    await button(page, '1 min later').click();
    await expect(tried).toContainText('14:31:00');
    await control(page, 'radio', '±2 h').click();
    const graph = page.getByRole('img', { name: /^Graph/ });
    await graph.tap({ position: { x: (await graph.boundingBox()).width / 3, y: 50 } });
    await expect(tried).toContainText('14:30:00');
    await expect(control(page, 'group', 'Event 1')).toContainText('Zeus (directed) = Ascendant−3″');
    await control(page, 'radio', '1 s').click();
    await button(page, '1 s earlier').click();
    await control(page, 'group', 'Event 4').scrollIntoViewIfNeeded();
    await screenshot(page, 'rectify-events');

    await button(page, 'Save as a copy').click();
    await expect(control(page, 'heading', 'Sample (rectified)')).toBeVisible();
    await expect(shown(page, '15 Jun 1990 · 14:29:59')).toBeVisible();
    await page.goto(`/chart/${id}/positions`);
    await expect(shown(page, '15 Jun 1990 · 15:10')).toBeVisible();
});

test.describe('in French on a narrow phone', () => {
    test.use({ locale: 'fr-FR', viewport: { width: 320, height: 640 }, colorScheme: 'light' });

    test('every step and the whole dial stay in view', async ({ page }) => {
        const id = await createChart(page, { lang: 'fr' });
        await page.goto(`/forecast/${id}/hits`);
        await expect(control(page, 'radio', 'An')).toBeInViewport({ ratio: 1 });
        await expect(page.getByRole('img', { name: /^Cadran/ })).toBeInViewport({ ratio: 1 });
        await screenshot(page, 'forecast-fr');
        await starting(page, '.+ \\(dirigé\\) = ').nth(1).scrollIntoViewIfNeeded();
        await screenshot(page, 'forecast-hits-fr');
        await page.goto(`/rectify/${id}`);
        await addEvent(page, 'Mariage', '08/09/2018', 'fr');
        await button(page, '1 min plus tard').click();
        await expect(button(page, 'Enregistrer une copie')).toBeInViewport({ ratio: 1 });
        await screenshot(page, 'rectify-fr');
    });
});
