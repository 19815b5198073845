import { button, control, expect, expectAccessible, field, screenshot, shown, tab, test } from './fixtures';
import { tapGlyph } from './on-dial';
import { momentAddress } from './sample-charts';

const SUN_MOON = 'Will and feeling, man and woman';
const row = (page, title) => page.getByRole('button', { name: `${title},` }).first();
const searchBox = (page) => field(page, 'Search the dictionary');
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function save(page, text) {
    await field(page, 'Your text').fill(text);
    await button(page, 'Save').click();
    await expect(field(page, 'Your text')).toBeHidden();
}

async function inspect(page, name) {
    await screenshot(page, `dictionary-${name}`);
    await expectAccessible(page);
}

test('a search for Sun/Moon lists the built-in text and the user’s', async ({ page }) => {
    await page.goto('/search');
    await searchBox(page).fill('lune / soleil');
    await row(page, 'Sun/Moon').click();
    await button(page, 'Write your own').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Write a few words first.')).toBeVisible();
    await inspect(page, 'editor');
    await save(page, 'My parents’ café, <b>day and night</b>.');
    await inspect(page, 'midpoint');

    await page.goto('/search');
    await searchBox(page).fill('Sun/Moon');
    await expect(shown(page, SUN_MOON)).toBeVisible();
    await expect(shown(page, 'My parents’ café, <b>day and night</b>.')).toBeVisible();
    await inspect(page, 'results');
    await searchBox(page).fill('PARENTS CAFE');
    await expect(shown(page, 'My parents’ café')).toBeVisible();
});

test('an own text is written, copied, edited and deleted from a chart’s row', async ({ page }) => {
    await page.goto(momentAddress());
    await page.getByRole('tabpanel').getByRole('button', { name: /^Sun,/ }).click();
    await button(page, 'Copy the text: Sun').click();
    await expect.poll(() => clipboard(page)).toContain('The living body');
    await button(page, 'Write your own text: Sun in Gemini').click();
    await save(page, 'Talks with both hands.');
    await button(page, 'Copy your text: Sun in Gemini').click();
    await expect.poll(() => clipboard(page)).toBe('Talks with both hands.');
    await inspect(page, 'row');

    await button(page, 'Edit your text: Sun in Gemini').click();
    await field(page, 'Your text').fill('Unsaved');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await save(page, 'Reads three books at once.');
    await expect(shown(page, 'Reads three books at once.')).toBeVisible();
    await button(page, 'Delete your text: Sun in Gemini').click();
    await button(page, 'Delete').click();
    await expect(button(page, 'Write your own text: Sun in Gemini')).toBeVisible();
    await expect(page.getByText('Reads three books at once.')).toHaveCount(0);
});

test('the detail sheet makes way for the entry that it leads to', async ({ page }) => {
    await page.goto(momentAddress());
    await tapGlyph(page, 'sun');
    await button(page, 'Details').click();
    await screenshot(page, 'dictionary-sheet');
    await page.getByRole('dialog').getByRole('button', { name: 'Open the entry: Sun', exact: true }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(shown(page, 'A circle with a dot at its centre.')).toBeVisible();
    await inspect(page, 'point');
    await tab(page, 'Houses').click();
    await row(page, 'Sun in house 2').click();
    await expect(control(page, 'heading', 'Sun in house 2')).toBeVisible();
});

test('with nothing typed, the shelves lead down to a picture', async ({ page }) => {
    await page.goto('/search');
    await expect(shown(page, '231 entries')).toBeVisible();
    await screenshot(page, 'dictionary-index');
    await button(page, 'Planetary pictures').click();
    await control(page, 'radiogroup', 'Second factor').getByRole('radio', { name: 'Venus' }).click();
    await inspect(page, 'shelf');
    await row(page, 'Sun + Venus − Moon').click();
    await expect(shown(page, 'Sun/Venus = Moon')).toBeVisible();
    await screenshot(page, 'dictionary-picture');
});

test('a topic shows what occupies its formulas in a chart', async ({ page }) => {
    await page.goto(momentAddress('topics'));
    await row(page, 'First date').scrollIntoViewIfNeeded();
    await screenshot(page, 'dictionary-topics');
    await field(page, 'Search the topics').fill('marri');
    await row(page, 'Marriage').click();
    await row(page, 'Venus/Cupido = Midheaven').click();
    await expect(button(page, 'Open the entry: Venus + Cupido − Midheaven')).toBeVisible();
    await expect(field(page, 'Pointer')).toHaveValue('3°06′13″');
    await inspect(page, 'topic');
    await button(page, 'All topics').click();
    await expect(field(page, 'Search the topics')).toHaveValue('marri');
});

test('a link to a topic opens the chart at it, and a picture turns to any of its points', async ({ page }) => {
    await page.goto(`${momentAddress('topics')}&topic=firstDate`);
    const picture = page
        .getByRole('tabpanel')
        .getByRole('button', { name: / − .* = / })
        .first();
    await expect(picture).toBeInViewport();
    await picture.click();
    await control(page, 'radiogroup', 'Read it from').getByRole('radio', { name: 'Venus' }).click();
    await expect(shown(page, 'Venus brings affection and a wish for harmony.')).toBeVisible();
    await inspect(page, 'turned');
});

test('the texts are fetched unasked, and then serve offline', async ({ page, context }) => {
    const fetched = [];
    page.on('requestfinished', (request) => /\/texts-/.test(request.url()) && fetched.push(request));
    await page.goto('/');
    await expect.poll(() => fetched.length).toBe(2);
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await tab(page, 'Search').click();
    await searchBox(page).fill('SU/MO');
    await expect(shown(page, SUN_MOON)).toBeVisible();
});

test('texts that fail to load are asked for again', async ({ page, consoleErrors }) => {
    await page.route('**/texts-*', (route) => route.abort());
    await page.goto('/search');
    await expect(shown(page, 'The texts could not be loaded.')).toBeVisible();
    const retried = page.waitForRequest('**/texts-*');
    await button(page, 'Try again').click();
    await retried;
    await page.unroute('**/texts-*');
    await expect(shown(page, '231 entries')).toBeVisible({ timeout: 40_000 });
    consoleErrors.splice(0, Infinity, ...consoleErrors.filter((text) => !text.includes('ERR_FAILED')));
});

test.describe('in French, by day, on a small phone', () => {
    test.use({ locale: 'fr-FR', colorScheme: 'light', viewport: { width: 320, height: 640 } });

    test('words are found without their accents', async ({ page }) => {
        await page.goto('/search');
        await expect(shown(page, '231 articles')).toBeVisible();
        await screenshot(page, 'dictionary-fr-index');
        await field(page, 'Chercher dans le dictionnaire').fill('DEMENAGEMENT');
        await inspect(page, 'fr-results');
        await row(page, 'Déménagement').click();
        await expect(shown(page, 'Ses formules')).toBeVisible();
        await inspect(page, 'fr-topic');
    });

    test('a combination with an optional point says that it is composed', async ({ page }) => {
        await page.goto('/search');
        await field(page, 'Chercher dans le dictionnaire').fill('MC + Ceres - Hades');
        await row(page, 'Milieu du Ciel + Cérès − Hadès').click();
        await expect(shown(page, 'Composé à partir de mots-clés, comme')).toBeVisible();
        await screenshot(page, 'dictionary-fr-composed');
    });
});

test('in a wide window a long group of results unrolls by steps', async ({ page }) => {
    await page.setViewportSize({ width: 1024, height: 768 });
    await page.goto('/search');
    await searchBox(page).fill('Sun/Moon');
    await button(page, 'Show more').click();
    await expect(row(page, 'Sun + Moon − Mercury')).toBeVisible();
    await screenshot(page, 'dictionary-wide');
});
