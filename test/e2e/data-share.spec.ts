import { chartIdOf, download, fillDatabase, FULL_BACKUP } from './files';
import { button, control, expect, expectAccessible, screenshot, shown, test } from './fixtures';
import { momentAddress } from './sample-charts';

const HOSTILE = `</title><script>alert(1)</script><img src=//x> & "$t(a)" ../\u0007`;

test.beforeEach(({ page }) => page.clock.setFixedTime('2025-01-15T12:00:00Z'));

test('all or chosen charts are exported, and those left out are named', async ({ page }) => {
    await fillDatabase(page);
    await expect(shown(page, /Left out, because .*: Pair, Typed/)).toBeVisible();
    expect((await download(page, 'Export 4 charts')).text.match(/#A93/g)).toHaveLength(4);
    await control(page, 'radio', 'Choose').click();
    await control(page, 'checkbox', 'Bêta').click();
    await screenshot(page, 'data-export');
    expect(await download(page, 'Export 1 chart')).toEqual({
        name: 'Octant-charts-2025-01-15.aaf',
        text: expect.stringMatching(/^#A93:\*,Bêta,.*\r\n#B93:.*\r\n$/),
    });
});

test('shared files follow the chart’s view, and keep a hostile name as text', async ({ page, context }) => {
    const [alpha, ...others] = FULL_BACKUP.records.charts;
    const [own] = FULL_BACKUP.records.interpretations;
    const interpretations = [{ ...own, targetType: 'point', targetKey: 'sun', lang: 'en', body: '<b>Mine</b>' }];
    await fillDatabase(page, {
        records: { charts: [{ ...alpha, name: HOSTILE, placeName: HOSTILE }, ...others], interpretations },
    });
    await page.goto(`/chart/${alpha.id}/positions`);
    await button(page, 'Tools').click();
    await button(page, 'Share').click();
    await expect(button(page, 'Share the reading')).toBeVisible();
    await screenshot(page, 'data-share');
    await expectAccessible(page);
    const asText = HOSTILE.replace('\u0007', ' ');

    const dial = await download(page, 'Share the dial');
    expect(dial.name).toMatch(/^Octant-dial-[\w-]+\.svg$/);
    const drawn = await page.evaluate((text) => {
        const svg = new DOMParser().parseFromString(text, 'image/svg+xml');
        return {
            tags: [...new Set([...svg.querySelectorAll('*')].map(({ tagName }) => tagName))].sort(),
            title: svg.querySelector('text').textContent,
            points: [...svg.querySelectorAll('path[id]')].map(({ id }) => id).sort(),
        };
    }, dial.text);
    expect(drawn).toEqual({
        tags: ['g', 'path', 'rect', 'svg', 'text', 'title'],
        title: asText,
        points: ['natal:moon', 'natal:sedna', 'natal:sun'],
    });
    expect(dial.text).toContain('22°30′ dial');
    expect((await download(page, 'Share the data')).text.split('\r\n')).toHaveLength(3);

    expect((await download(page, 'Share the reading')).text).not.toContain('DROP TABLE');
    await control(page, 'switch', 'Include my notes').click();
    const { text } = await download(page, 'Share the reading');
    const reading = await context.newPage();
    const requests = [];
    reading.on('request', (request) => requests.push(request.url()));
    await reading.setContent(text);
    await expect(reading.locator('h1')).toHaveText(asText);
    await expect(reading.locator('script, img, b')).toHaveCount(0);
    await expect(reading.getByRole('row', { name: /^Sun/ })).toContainText('24°08′58″ Gemini');
    await expect(reading.locator('.written')).toHaveText(['<b>Mine</b>', /"quotes" and 🌙/, /DROP TABLE/]);
    expect(requests).toEqual([]);
});

test('an unsaved moment and an overlay are shared too', async ({ page }) => {
    await fillDatabase(page);
    await page.goto(momentAddress());
    await button(page, 'Tools').click();
    await button(page, 'Share').click();
    const reading = await download(page, 'Share the reading');
    expect(reading.name).toBe('Octant-reading-Sample.html');

    await page.goto(`/share/${chartIdOf('Pair')}`);
    const dial = await download(page, 'Share the dial');
    expect(dial.text).toContain(`id="${chartIdOf('Bêta')}:sun"`);
    await expect(button(page, 'Share the data')).toBeHidden();

    await page.goto(`data:image/svg+xml,${encodeURIComponent(dial.text)}`);
    await page.setViewportSize({ width: 624, height: 844 });
    await screenshot(page, 'data-svg');
    await page.goto('about:blank');
    await page.setContent(reading.text);
    await expect(page.locator('h3')).toHaveCount(6);
    await page.setViewportSize({ width: 320, height: 844 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    await page.pdf({ path: 'test-results/screens/data-reading.pdf', format: 'A4' });
});
