/** Every route of the app, by its file in app/, with an address that works after `fillDatabase`. Jest reads it too. */
import { chartIdOf, momentAddress } from './addresses';

const id = chartIdOf('Alpha');

export const ROUTES = {
    '(tabs)/index': '/',
    '(tabs)/learn': '/learn',
    '(tabs)/search': '/search',
    '(tabs)/settings': '/settings',
    '(tabs)/today': '/today',
    '+not-found': '/nowhere',
    about: '/about',
    'advanced-search': `/advanced-search?chart=${id}`,
    around: `/around?${momentAddress().split('?')[1]}`,
    backup: '/backup',
    'chart/[id]/[panel]': `/chart/${chartIdOf('Opening')}/positions`,
    curves: `/curves?chart=${id}`,
    eclipses: `/eclipses?chart=${id}`,
    editor: `/editor?id=${id}`,
    entries: '/entries?shelf=inSign',
    entry: '/entry?type=point&entry=sun',
    ephemeris: '/ephemeris',
    event: `/event?chartId=${id}`,
    'forecast/[id]/[panel]': `/forecast/${chartIdOf('Opening')}/hits`,
    group: `/group?id=${chartIdOf('Pair')}`,
    import: '/import',
    ingresses: '/ingresses',
    interpretation: '/interpretation?target=sun',
    'lesson/[id]': '/lesson/dial90',
    progress: '/progress',
    quiz: '/quiz',
    'rectify/[id]': `/rectify/${id}`,
    'returns/[id]': `/returns/${id}`,
    'share/[id]': `/share/${id}`,
};

export const hasSubTabs = (file) => /(\[panel\]|today)$/.test(file);

/** Loads each route, and opens each sub-tab of those that have a dial. `visit` gets the file, and a sub-tab's rank. */
export async function walkRoutes(page, visit, files = Object.keys(ROUTES)) {
    for (const file of files) {
        await page.goto(ROUTES[file]);
        await page.getByRole('heading').first().waitFor();
        await page.waitForLoadState('networkidle');
        await visit(file);
        if (!hasSubTabs(file)) continue;
        const subTabs = page.getByRole('tablist', { name: /^(Readings|Lectures)$/ }).getByRole('tab');
        await subTabs.first().waitFor();
        for (const [place, subTab] of [...(await subTabs.all()).entries()].slice(1)) {
            await subTab.click();
            await subTab.and(page.getByRole('tab', { selected: true })).waitFor();
            await visit(file, place);
        }
    }
}
