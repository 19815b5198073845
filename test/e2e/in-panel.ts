/** Finds things in the open sub-tab of a chart. */
import { button, closeSheet, control, screenshot } from './fixtures';

export const panel = (page) => page.getByRole('tabpanel');
export const rows = (page, name) => panel(page).getByRole('button', { name });
export const radio = (page, name) => control(panel(page), 'radio', name);
export const glyph = (page, key) => page.getByTestId(`natal:${key}`);

export async function togglePoints(page, ...names) {
    await button(page, 'Points').click();
    for (const name of names) await control(page, 'checkbox', name).click();
    await closeSheet(page);
}

/** Scrolls the page until the sub-tabs stick, and then `beyond` further. */
export const scrollPanel = (page, beyond = 0) =>
    panel(page).evaluate((element, extra) => {
        let scroller = element;
        while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
        scroller.scrollTop += element.getBoundingClientRect().top - scroller.getBoundingClientRect().top - 52 + extra;
    }, beyond);

export async function picture(page, name) {
    await page.waitForTimeout(300);
    await scrollPanel(page);
    await screenshot(page, `reading-${name}`);
}
