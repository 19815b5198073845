/** The browser tests' `test`: it serves the dev build, and fails on any console error. */
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { exportWeb, serveFolder } from '@/scripts/web-build';

export { expect };

export const test = base.extend({
    /** `test.use({ entry: 'production' })` runs a file on the real entry. */
    entry: ['dev', { scope: 'worker', option: true }],
    server: [
        async ({ entry }, provide) => {
            const server = await serveFolder(exportWeb(entry));
            await provide(server);
            server.close();
        },
        { scope: 'worker', timeout: 600_000 },
    ],
    baseURL: ({ server }, provide) => provide(server.url),
    /** A test that expects an error takes it out of this list. */
    consoleErrors: [
        async ({ page }, provide) => {
            const errors = [];
            page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
            page.on('pageerror', (error) => errors.push(error.stack));
            await provide(errors);
            expect(errors).toEqual([]);
        },
        { auto: true },
    ],
});

/** The control with this role and exactly this label, on the screen in front. */
export const control = (page, role, name) => page.getByRole(role, { name, exact: true });
export const button = (page, name) => control(page, 'button', name);
export const tab = (page, name) => control(page, 'tab', name);
export const field = (page, name) => control(page, 'textbox', name);

/** Text that can be seen: screens behind the one in front stay in the page. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export async function closeSheet(page) {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Saves test-results/screens/<name>.png once sheets and the pointer have come to rest. */
export async function screenshot(page, name) {
    await page.waitForTimeout(500);
    await page.screenshot({ path: `test-results/screens/${name}.png` });
}

/** Fails on what axe finds serious or critical, in the whole page or `within` a selector. */
export async function expectAccessible(page, { check = expect, within = '' } = {}) {
    // The legacy mode runs in the page itself, and spares each call a second one.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await (within ? axe.include(within) : axe).analyze();
    const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    check(grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
