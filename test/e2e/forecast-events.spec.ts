import { clockFromJdUt, jdUtFromClock } from '@/astronomy/calendar';
import { castPositions } from '@/hamburg/cast';
import { directedHits } from '@/hamburg/hits';
import { FACTORS, onRing } from '@/hamburg/points';
import { finish } from '@/hamburg/task';
import { TRANSLATORS } from '@/i18n';
import { button, control, expect, expectAccessible, field, screenshot, shown, tab, test } from './fixtures';
import { createChart, pickTown } from './sample-charts';

async function addEvent(page, title, date, lang = 'en') {
    const { t } = TRANSLATORS[lang];
    await button(page, t('events.add')).click();
    await field(page, t('events.title')).fill(title);
    await field(page, t('form.date.label')).fill(date);
    await control(page, 'switch', t('form.timeUnknown')).click();
    await field(page, t('places.offset.label')).fill('+1');
    await button(page, t('common.save')).click();
}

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
    await expect(button(page, /^Date on the dial/)).toContainText('8 Sep 201815:00 · Montr');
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
    await control(page, 'radio', '±15 min').click();
    await expect(shown(page, /^14:16$/)).toBeVisible();
    await screenshot(page, 'rectify-near');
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

    test('an event is corrected from the rectification, which keeps the time being tried', async ({ page }) => {
        const id = await createChart(page, { lang: 'fr' });
        await page.goto(`/rectify/${id}`);
        await addEvent(page, 'Mariage', '08/09/2018', 'fr');
        await button(page, '1 min plus tard').click();
        await expect(button(page, 'Enregistrer une copie')).toBeInViewport({ ratio: 1 });
        await screenshot(page, 'rectify-fr');
        await button(page, 'Modifier l’événement').click();
        await field(page, 'Date').fill('09/09/2018');
        await button(page, 'Enregistrer').click();
        await expect(control(page, 'status', 'Heure de naissance essayée')).toContainText('14:31:00');
        await expect(shown(page, '9 septembre 2018')).toBeVisible();
        await screenshot(page, 'rectify-events-fr');
    });
});
