/** One whole consultation, then every screen at its fullest. */
import { OPTIONAL_POINTS, PERSONAL_POINTS, POINTS } from '@/hamburg/points';
import * as strings from '@/i18n/en';
import { LIMITS } from '@/records/limits';
import { chartIdOf, download, fillDatabase, FULL_BACKUP } from './files';
import { button, control, expect, expectAccessible, field, shown, tab, test } from './fixtures';
import { hasSubTabs, ROUTES, walkRoutes } from './routes';

const RAW_STRING = new RegExp(
    `\\b(${Object.keys(strings).join('|')})\\.[a-z][\\w.]+|\\{\\{|\\b(undefined|NaN)\\b|\\[object`,
    'g',
);
const PASSES = [
    { name: '320-fr-day', locale: 'fr-FR', colorScheme: 'light', viewport: { width: 320, height: 640 } },
    { name: '390-en-night', locale: 'en-GB', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
    { name: '1024-fr-night', locale: 'fr-FR', colorScheme: 'dark', viewport: { width: 1024, height: 768 } },
];

/** Runs in the page: all that it shows or says to a screen reader. */
function wordsOfPage() {
    const labelled = [...document.querySelectorAll('[aria-label], [placeholder]')];
    return [document.body.innerText, ...labelled.flatMap((node) => [node.ariaLabel, node.placeholder])].join('\n');
}

/** Runs in the page: the texts and controls that pass a side of the window, where no scroller can bring them in. */
function overflowing() {
    const scrolls = (node) =>
        !!node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrolls(node.parentElement));
    return [...document.querySelectorAll('[dir], [role], button, input, textarea')]
        .filter((node) => {
            const { left, right } = node.getBoundingClientRect();
            return (left < -1 || right > innerWidth + 1) && node.checkVisibility() && !scrolls(node.parentElement);
        })
        .map((node) => node.ariaLabel ?? node.textContent);
}

async function inspect(page, name) {
    await expect(control(page, 'progressbar', /^(Loading|Chargement)/)).toHaveCount(0);
    await test.step(name, () => expectAccessible(page, { check: expect.soft }));
    expect.soft((await page.evaluate(wordsOfPage)).match(RAW_STRING), `untranslated on ${name}`).toBeNull();
    expect.soft(await page.evaluate(overflowing), `overflowing on ${name}`).toEqual([]);
    await page.screenshot({ path: `test-results/screens/tour-${name}.png` });
}

async function fillToTheLimits(page) {
    const { charts, chartSettings } = FULL_BACKUP.records;
    const longest = (name) => `${name.padEnd(LIMITS.name.max - 1, ' and a very long name')}s`;
    await fillDatabase(page, {
        settings: { defaultOptional: OPTIONAL_POINTS },
        records: {
            charts: charts.map((chart) => ({ ...chart, name: longest(chart.name) })),
            chartSettings: chartSettings.map((view) => ({ ...view, enabledPoints: POINTS })),
            smallBodyCache: [],
        },
    });
    await page.goto(`/chart/${chartIdOf('Alpha')}/positions`);
    await expect(page.getByTestId(/^natal:/)).toHaveCount(POINTS.length, { timeout: 90_000 });
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2025-06-15T12:30:00Z'));

for (const { name: pass, ...device } of PASSES) {
    test.describe(pass, () => {
        test.use(device);

        for (const [half, withDial] of Object.entries({ 'sub-tab': true, 'other route': false })) {
            test(`every ${half} holds the longest names and all the points`, async ({ page }) => {
                test.slow();
                await fillToTheLimits(page);
                await walkRoutes(
                    page,
                    (file, place = 0) => inspect(page, `${pass}-${file.replace(/\(tabs\)\/|\/\[.*/, '')}-${place}`),
                    Object.keys(ROUTES).filter((file) => hasSubTabs(file) === withDial),
                );
            });
        }
    });
}

test('the inspection sees a raw key, and a text that leaves the window', async ({ page }) => {
    await page.goto('/learn');
    await control(page, 'heading', 'Learn').evaluate((heading) => {
        heading.textContent = 'shell.tabs.learn';
        heading.style.minWidth = '200vw';
    });
    expect((await page.evaluate(wordsOfPage)).match(RAW_STRING)).toEqual(['shell.tabs.learn']);
    expect(await page.evaluate(overflowing)).toEqual(['shell.tabs.learn']);
});

test('a consultation, from the place of birth to the shared reading', async ({ page }) => {
    const rows = (name) => page.getByRole('tabpanel').getByRole('button', { name });
    await page.goto('/');

    await test.step('find the place and cast', async () => {
        await button(page, 'New chart').tap();
        await field(page, 'Name').fill('Sample');
        await field(page, 'Date').fill('15/06/1990');
        await field(page, 'Time').fill('14:30');
        await field(page, 'Place').fill('paris');
        await button(page, /^Paris, .*France/)
            .first()
            .tap();
        await inspect(page, 'cast');
        await button(page, 'Save').tap();
        await expect(rows(/^Sun, 24°08′58″ Gemini/)).toBeVisible();
    });

    await test.step('read the personal points', async () => {
        await tab(page, 'Midpoints').tap();
        for (const name of PERSONAL_POINTS.map((key) => strings.names.point[key])) {
            await control(page, 'radio', name).tap();
            await rows(`= ${name}`).first().tap();
            await expect(rows(new RegExp(`^Open the entry: .* − ${name}$`))).toBeVisible();
        }
        await inspect(page, 'tree');
    });

    await test.step('ask a topic', async () => {
        await tab(page, 'Topics').tap();
        await field(page, 'Search the topics').fill('marriage');
        await rows(/^Marriage,/).tap();
        await rows(/^Venus\/Cupido = Midheaven,/)
            .first()
            .tap();
        await expect(field(page, 'Pointer')).toHaveValue(/^3°0\d′/);
        await inspect(page, 'topic');
    });

    await test.step('forecast a year', async () => {
        await button(page, 'Tools').tap();
        await button(page, 'Forecast').tap();
        await control(page, 'radio', 'Transits').tap();
        await control(page, 'radio', '1 year').tap();
        await expect(shown(page, '15 Jun 2025 – 14 Jun 2026')).toBeVisible();
        await rows(/\(transit\)/)
            .first()
            .tap();
        await button(page, 'Show on the dial').tap();
        await expect(page.getByRole('img', { name: /dial\./ })).toBeInViewport();
        await inspect(page, 'year');
        await button(page, 'Back').tap();
    });

    await test.step('write notes', async () => {
        await tab(page, 'Notes').tap();
        await field(page, 'Note on the chart').fill('Asked about marriage.');
        await expect(shown(page, /^Saved/)).toBeVisible();
        await inspect(page, 'note');
    });

    await test.step('share', async () => {
        await button(page, 'Tools').tap();
        await button(page, 'Share').tap();
        await control(page, 'switch', 'Include my notes').tap();
        const { name, text } = await download(page, 'Share the reading');
        expect(name).toBe('Octant-reading-Sample.html');
        expect(text).toContain('24°08′58″');
        expect(text).toContain('Asked about marriage.');
        await button(page, 'Back').tap();
        await button(page, 'Back').tap();
        await expect(shown(page, '1 chart on this device')).toBeVisible();
    });
});
