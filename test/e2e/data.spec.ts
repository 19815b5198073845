import { truncate, writeFile } from 'node:fs/promises';
import { sampleAaf } from '../sample-aaf';
import { chartIdOf, download, fillDatabase, FULL_BACKUP, upload } from './files';
import { button, control, expect, expectAccessible, field, screenshot, shown, test } from './fixtures';

const MIXED_FILE = `My charts
#A93:Sample,Gamma,f,3.2.1984,8:05,Lyon,F
#B93:*,45n45,4e50,1he00,0
#COM:From the birth certificate
#A93:*,Alpha,f,15.6.1990,14:30,Paris,F
#B93:*,48n51,2e21,1he00,1
#A93:Sample,Delta,m,31.2.1975,10:00,Hamburg,D
#A93:Sample,Z\u00eata,f,9.9.1999,9:09,Nantes,F
#B93:*,47n13,1w33,1he00,1
#A93:Sample,Epsilon,m,15.6.1990,14:30,Paris,F
#B93:2448058.020833,48n51,2e21,1he00,0
`;

async function contents(page) {
    await page.goto('/backup');
    const { records, settings } = JSON.parse((await download(page, 'Make a backup')).text);
    return { records, settings };
}

/** Starts an import, and holds back the page's messages to SQLite once most of it is written. */
async function importMostOf(page, count) {
    await page.goto('/import');
    await upload(page, 'Choose a file', sampleAaf(count));
    await page.evaluate(() => {
        const { postMessage } = Worker.prototype;
        Worker.prototype.postMessage = function (...message) {
            const bar = document.querySelector('[role=progressbar][aria-label^=Importing]');
            if (!bar || bar.ariaValueNow < 80) return postMessage.apply(this, message);
            Worker.prototype.postMessage = postMessage;
            globalThis.resume = () => this.postMessage(...message);
        };
    });
    await button(page, /^Import [\d,]+ charts$/).click({ timeout: 90_000 });
    await page.waitForFunction(() => !!globalThis.resume, undefined, { timeout: 90_000 });
}

test.beforeEach(({ page }) => page.clock.setFixedTime('2025-01-15T12:00:00Z'));

test('a full database is backed up, restored into an empty one, and found equal', async ({
    page,
    browser,
    baseURL,
}) => {
    await fillDatabase(page);
    await screenshot(page, 'data-backup');
    await expectAccessible(page);
    const backup = await download(page, 'Make a backup');
    expect(backup.name).toBe('Octant-backup-2025-01-15.json');
    const { records, settings } = JSON.parse(backup.text);
    expect(records).toEqual(FULL_BACKUP.records);

    const other = await browser.newPage({ baseURL });
    expect(Object.values((await contents(other)).records).flat()).toEqual([]);
    await upload(other, 'Choose a backup', backup.text);
    await button(other, 'Charts, To add: 6').click();
    await expect(shown(other, 'Alpha · Bêta')).toBeVisible();
    await screenshot(other, 'data-restore');
    await button(other, 'Restore').dblclick();
    await expect(shown(other, 'The backup is restored.')).toBeVisible();
    expect(await contents(other)).toEqual({ records, settings });

    await upload(other, 'Choose a backup', backup.text);
    await expect(shown(other, 'Nothing to restore')).toBeVisible();
    await other.close();
});

test('a newer record is replaced only when asked', async ({ page }) => {
    const [alpha, ...others] = FULL_BACKUP.records.charts;
    const renamed = { ...alpha, name: 'Renamed', updatedAt: '2025-01-10T00:00:00.000Z' };
    await fillDatabase(page, { records: { charts: [renamed, ...others], formulas: [] } });
    const older = JSON.stringify({ ...FULL_BACKUP, settings: (await contents(page)).settings });

    await upload(page, 'Choose a backup', older);
    await expect(shown(page, 'Renamed')).toBeVisible();
    await screenshot(page, 'data-newer');
    await expectAccessible(page);
    await button(page, 'Restore').click();
    await expect(shown(page, 'The backup is restored.')).toBeVisible();
    expect((await contents(page)).records).toEqual({ ...FULL_BACKUP.records, charts: [renamed, ...others] });

    await upload(page, 'Choose a backup', older);
    await control(page, 'switch', 'Replace what is newer here').click();
    await button(page, 'Restore and replace').click();
    await expect(shown(page, 'The backup is restored.')).toBeVisible();
    expect((await contents(page)).records).toEqual(FULL_BACKUP.records);
});

test('a file that cannot be used is refused with its cause, and changes nothing', async ({ page }, testInfo) => {
    const before = await contents(page);
    const whole = JSON.stringify(FULL_BACKUP);
    for (const [content, cause] of [
        ['', 'empty'],
        [whole.slice(0, 2000), 'cut off'],
        [MIXED_FILE, 'not an Octant backup'],
        [JSON.stringify({ ...FULL_BACKUP, version: 2 }), 'newer version'],
        [whole.replace('"lat":48.85', '"lat":148'), 'damaged at charts[0].lat'],
    ]) {
        await upload(page, 'Choose a backup', content);
        await expect(page.getByRole('alert')).toContainText(cause);
    }

    await page.goto('/import');
    await upload(page, 'Choose a file', whole);
    await expect(page.getByRole('alert')).toContainText('No AAF or Quick*Chart record');
    await upload(page, 'Choose a file', '#A93:\n'.repeat(50_001));
    await expect(page.getByRole('alert')).toContainText('more than 50,000 charts');
    const huge = testInfo.outputPath('huge.aaf');
    await writeFile(huge, '');
    await truncate(huge, 50_000_001);
    const choosing = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (await choosing).setFiles(huge);
    await expect(page.getByRole('alert')).toContainText('over 50 MB');
    await screenshot(page, 'data-source');
    await expectAccessible(page);
    expect(await contents(page)).toEqual(before);
});

test('flagged records go in only once mended or accepted', async ({ page }) => {
    await fillDatabase(page);
    await page.goto('/import');
    await upload(page, 'Choose a file', Buffer.from(MIXED_FILE, 'latin1'));
    await expect(button(page, 'Import 1 chart')).toBeVisible();
    await expect(shown(page, 'Line 1 belongs to no record')).toBeVisible();
    await expect(control(page, 'checkbox', 'Gamma Sample')).toContainText('3 Feb 1984 · 08:05 · UTC+1');
    await screenshot(page, 'data-preview');
    await expectAccessible(page);
    await control(page, 'radio', 'Flagged: 4').click();
    await expect(control(page, 'checkbox', 'Gamma Sample')).toBeHidden();

    await button(page, 'Mend Delta Sample').click();
    await screenshot(page, 'data-mend');
    await button(page, 'Apply').click();
    await expect(shown(page, 'Type a date.')).toBeVisible();
    await field(page, 'Date').fill('28 July 1985');
    await field(page, 'Place').fill('Hambur');
    await button(page, /^Hamburg, .*Germany/)
        .first()
        .click();
    await expect(shown(page, 'UTC+2, from the town’s clocks')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Apply').click();

    await button(page, 'Mend Epsilon Sample').click();
    await button(page, 'UTC+2, from the Julian day').click();
    await button(page, 'Apply').click();
    await button(page, 'Mend Z\ufffdta Sample').click();
    await field(page, 'Name').fill('Zêta Sample');
    await button(page, 'Cancel').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Apply').click();

    await button(page, 'Import 4 charts').dblclick();
    await expect(shown(page, '4 charts imported')).toBeVisible();
    await expect(shown(page, '1 record was skipped.')).toBeVisible();
    await screenshot(page, 'data-done');
    await button(page, 'Review what was skipped').click();
    await expect(button(page, 'No chart to import')).toBeDisabled();
    await control(page, 'radio', 'Already in your charts: 1').click();
    await control(page, 'switch', 'Import these anyway').click();
    await button(page, 'Import 1 chart').click();
    await button(page, 'See the charts').click();
    await expect(page).toHaveURL('/');

    const { charts, notes } = (await contents(page)).records;
    expect(charts.slice(6).map((chart) => [chart.name, chart.datetimeLocal, chart.utcOffsetMinutes])).toEqual([
        ['Gamma Sample', '1984-02-03T08:05:00', 60],
        ['Delta Sample', '1985-07-28T10:00:00', 120],
        ['Zêta Sample', '1999-09-09T09:09:00', 120],
        ['Epsilon Sample', '1990-06-15T14:30:00', 120],
        ['Alpha', '1990-06-15T14:30:00', 120],
    ]);
    expect(notes.at(-1)).toMatchObject({ chartId: charts[6].id, body: 'From the birth certificate' });
});

test('a reload in the middle of an import leaves the database whole', async ({ page }) => {
    await fillDatabase(page);
    const before = await contents(page);
    await importMostOf(page, 50_000);
    expect(await page.getByRole('checkbox').count()).toBeLessThan(200);
    await screenshot(page, 'data-importing');
    await page.reload();
    expect(await contents(page)).toEqual(before);

    await page.goto('/import');
    await upload(page, 'Choose a file', sampleAaf(1000));
    await button(page, 'Import 1,000 charts').click();
    await expect(shown(page, '1,000 charts imported')).toBeVisible();
    expect((await contents(page)).records.charts).toHaveLength(1006);
});

test('a cancelled import leaves nothing behind', async ({ page }) => {
    const before = await contents(page);
    await importMostOf(page, 3000);
    await button(page, 'Cancel').click();
    await page.evaluate(() => globalThis.resume());
    await expect(shown(page, 'Cancelled. Nothing was changed.')).toBeVisible();
    await expect(button(page, 'Import 3,000 charts')).toBeEnabled();
    expect(await contents(page)).toEqual(before);
});

test.describe('in French, by day, on a narrow phone', () => {
    test.use({ locale: 'fr-FR', colorScheme: 'light', viewport: { width: 320, height: 640 } });

    test('pasted text is imported, and the reading is French', async ({ page }) => {
        await fillDatabase(page);
        await screenshot(page, 'data-fr-backup');
        await page.goto(`/share/${chartIdOf('Bêta')}`);
        expect((await download(page, 'Partager la lecture')).text).toMatch(/lang="fr".*Les points personnels/s);
        await screenshot(page, 'data-fr-share');

        await page.goto('/import');
        await field(page, 'Texte collé').fill(
            `Thème-Modèle Lambda JUN 15, 198002:30:00 PM CED-02:00002E21'00 48N51'00 Paris, France
            Sans Lieu JUN 16, 198002:30:00 PM`,
        );
        await screenshot(page, 'data-fr-source');
        await button(page, 'Lire le texte').click();
        await screenshot(page, 'data-fr-preview');
        await button(page, 'Corriger Sans Lieu').click();
        await screenshot(page, 'data-fr-mend');
        await button(page, 'Annuler').click();
        await button(page, 'Importer 1 thème').click();
        await expect(shown(page, '1 fiche a été ignorée.')).toBeVisible();
    });
});
