/** Files in and out of the app, and a full database made from the backup fixture. */
import { readFile } from 'node:fs/promises';
import FULL_BACKUP from '@/test/fixtures/format-1.json';
import { button, expect, shown } from './fixtures';

export { FULL_BACKUP };
export { chartIdOf } from './addresses';

/** Presses a button that opens the file picker, and answers with this text or these bytes. */
export async function upload(page, label, content) {
    const choosing = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (await choosing).setFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Presses a button that hands over a file. */
export async function download(page, label) {
    const downloading = page.waitForEvent('download');
    await button(page, label).click();
    const file = await downloading;
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

/** Restores records of every kind, or these ones. The language and the look stay the browser's. */
export async function fillDatabase(page, { records = {}, settings = {} } = {}) {
    const backup = {
        ...FULL_BACKUP,
        settings: { ...FULL_BACKUP.settings, lang: undefined, theme: 'system', ...settings },
        records: { ...FULL_BACKUP.records, ...records },
    };
    await page.goto('/backup');
    await upload(page, /^(Choose a backup|Choisir une sauvegarde)$/, JSON.stringify(backup));
    await button(page, /^(Restore|Restaurer)$/).click();
    await expect(shown(page, /is restored|est restaurée/)).toBeVisible();
}
