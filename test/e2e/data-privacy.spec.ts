/** What leaves the production build. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SMALL_BODIES } from '@/astronomy/bodies';
import { exportWeb } from '@/scripts/web-build';
import published from '@/test/reference/small-body-elements.json';
import { sampleAaf } from '../sample-aaf';
import { download, fillDatabase, upload } from './files';
import { button, expect, field, shown, test } from './fixtures';
import { ROUTES, walkRoutes } from './routes';
import { fillChart, momentAddress } from './sample-charts';

test.use({ entry: 'production' });
// In one worker: two would export into the same folder at once.
test.describe.configure({ mode: 'default' });

const ORBITS = Object.values(published.bodies);
const HAMLET = { name: 'Zzyzx Hamlet', lat: 46, lon: 7, utcOffsetMinutes: 60 };
/** What a browser adds to any request, none of it about the page. */
const PLAIN_HEADER = /^(accept(-.*)?|connection|host|sec-.*|user-agent)$/;

const filesIn = (folder) => readdirSync(folder, { recursive: true });

/** Answers the two lookups, lets no request reach another host, and lists all that was asked. */
async function watchNetwork(page, origin) {
    const requests = [];
    page.on('websocket', (socket) => requests.push({ line: `SOCKET ${socket.url()}` }));
    await page.context().route('**', async (route) => {
        const request = route.request();
        const url = new URL(request.url());
        requests.push({
            line: `${request.method()} ${request.url().replace(origin, '')}`,
            isPageLoad: request.isNavigationRequest() && url.origin === origin,
            headers: await request.allHeaders(),
        });
        if (url.origin !== origin) return route.abort();
        if (url.pathname === '/places') return route.fulfill({ json: [HAMLET] });
        if (url.pathname !== '/orbits') return route.continue();
        const orbit = ORBITS.find(({ designation }) => designation === url.searchParams.get('des'));
        const elements = Object.entries(orbit).map(([name, value]) => ({ name, value }));
        return route.fulfill({ json: { orbit: { epoch: orbit.epoch, elements } } });
    });
    return requests;
}

test('the walk knows every route', () => {
    const screens = filesIn('app').filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));
    expect(
        Object.keys(ROUTES)
            .map((route) => `${route}.tsx`)
            .sort(),
    ).toEqual(screens.sort());
});

test('only the two lookups leave the app, and they carry nothing of a chart', async ({ page, baseURL }) => {
    test.setTimeout(900_000);
    const requests = await watchNetwork(page, baseURL);
    await page.clock.setFixedTime('2025-01-15T12:00:00Z');
    await fillDatabase(page, { records: { smallBodyCache: [] }, settings: { defaultOptional: SMALL_BODIES } });

    // This page has a whole chart in its address.
    await page.goto(momentAddress());
    for (const body of SMALL_BODIES) await expect(page.getByTestId(`natal:${body}`)).toBeAttached({ timeout: 90_000 });

    await page.goto('/editor');
    await fillChart(page, { name: 'Private Person' });
    await field(page, 'Place').fill(HAMLET.name);
    await button(page, HAMLET.name).click();
    await button(page, 'Save').click();
    await button(page, 'Tools').click();
    await button(page, 'Share').click();
    for (const file of ['reading', 'dial', 'data']) await download(page, `Share the ${file}`);
    await page.goto('/import');
    await upload(page, 'Choose a file', sampleAaf(2));
    await button(page, 'Import 2 charts').click();
    await expect(shown(page, '2 charts imported')).toBeVisible();

    await walkRoutes(page, async (file) => {
        const deadEnd = page.getByRole('heading', { name: /^(Nothing here|Chart not found|Something went wrong)$/ });
        await expect(deadEnd, file).toHaveCount(file === '+not-found' ? 1 : 0);
        if (file === 'backup') await download(page, 'Make a backup');
    });

    const ownFiles = filesIn(exportWeb('production')).map((file) => `GET /${file}`);
    const others = requests.filter(
        ({ line, isPageLoad }) => !isPageLoad && !ownFiles.includes(decodeURIComponent(line)),
    );
    expect(others.map(({ line }) => line).sort()).toEqual([
        ...ORBITS.map(({ designation }) => `GET /orbits?des=${designation}&full-prec=1`).sort(),
        'GET /places?q=Zzyzx+Hamlet',
    ]);
    const headers = others.flatMap((request) => Object.entries(request.headers));
    expect(headers.filter(([name, value]) => value && !PLAIN_HEADER.test(name))).toEqual([]);

    // Fonts name the page whatever its policy, but are fetched only as it loads, from the host that has just served it.
    const namingThePage = requests.filter(({ headers: { referer } }) => referer && !referer.endsWith('.js'));
    expect(namingThePage.map(({ line }) => line).filter((line) => !line.endsWith('.ttf'))).toEqual([]);
});

test('no production script holds a stand-in', () => {
    const marks = ['standIns', 'Pic du Midi, France', 'The orbit service refused', String(published.bodies.ceres.a)];
    const marksIn = (folder) => {
        const scripts = filesIn(folder)
            .filter((file) => file.endsWith('.js'))
            .map((file) => readFileSync(join(folder, file), 'utf8'));
        return marks.filter((mark) => scripts.some((script) => script.includes(mark)));
    };
    expect(marksIn(exportWeb('dev'))).toEqual(marks);
    expect(marksIn(exportWeb('production'))).toEqual([]);
});
