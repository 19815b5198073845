/** Every route of the app, by its file in app/, with an address that works after `fillDatabase`. */
import { chartIdOf } from './files';
import { expect } from './fixtures';
import { momentAddress } from './sample-charts';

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

/** Loads every route, and opens each sub-tab of those that have a dial. `visit` gets the file and the address. */
export async function walkRoutes(page, visit) {
    for (const [file, address] of Object.entries(ROUTES)) {
        await page.goto(address);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await page.waitForLoadState('networkidle');
        await visit(file, address);
        if (!file.endsWith('[panel]')) continue;
        const subTabs = page.getByRole('tablist', { name: /^(Readings|Lectures)$/ }).getByRole('tab');
        await expect(subTabs.first()).toBeAttached();
        for (const subTab of (await subTabs.all()).slice(1)) {
            await subTab.click();
            await expect(subTab).toHaveAttribute('aria-selected', 'true');
            await visit(file, new URL(page.url()).pathname);
        }
    }
}
