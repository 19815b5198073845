import { TRANSLATORS } from '@/i18n';
import { button, control, expect, field } from './fixtures';

export { momentAddress } from './addresses';

/** Types a town's name in the place search that is showing, and picks the first match. */
export async function pickTown(page, town, lang = 'en') {
    const { t } = TRANSLATORS[lang];
    await field(page, t('places.label')).fill(town);
    await control(page, 'group', t('places.matches')).getByRole('button').first().click();
}

/**
 * Fills the open editor; by default with Sample, 1990-06-15 14:30, UTC+2, at 48.85 N 2.35 E, in Placidus houses.
 * A `town` replaces the coordinates and the offset, `time: null` is an unknown time, and `positions`, such as
 * `{ sun: '100' }`, make a custom chart. `lang` is the language that the app is in.
 */
export async function fillChart(page, chart = {}) {
    const { name = 'Sample', date = '1990-06-15', time = '14:30', town, positions, lang = 'en' } = chart;
    const { lat = '48.85', lon = '2.35', offset = '+2', houseSystem = 'placidus', kind = 'natal' } = chart;
    const { t } = TRANSLATORS[lang];
    const fill = (labelKey, text) => field(page, t(labelKey)).fill(String(text));
    await control(page, 'radio', t(`names.kind.${positions ? 'custom' : kind}`)).click();
    await control(page, 'radio', t(`names.houseSystem.${houseSystem}`)).click();
    await fill('editor.name.label', name);
    if (positions) {
        for (const [key, text] of Object.entries(positions)) await fill(`names.point.${key}`, text);
        return;
    }
    await fill('form.date.label', date);
    await (time ? fill('form.time.label', time) : control(page, 'switch', t('form.timeUnknown')).click());
    if (town) return pickTown(page, town, lang);
    await fill('places.lat.label', lat);
    await fill('places.lon.label', lon);
    await fill('places.offset.label', offset);
}

/** Loads the editor, saves a chart (see `fillChart`) and leaves it open. Gives its id. */
export async function createChart(page, chart = {}) {
    await page.goto('/editor');
    await fillChart(page, chart);
    await button(page, TRANSLATORS[chart.lang ?? 'en'].t('common.save')).click();
    await expect(page).toHaveURL(/\/chart\//);
    return new URL(page.url()).pathname.split('/')[2];
}
