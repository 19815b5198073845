/**
 * Writes a database and a backup of the current formats, with every kind of record, to test/fixtures/. The records are
 * invented. Files of earlier formats stay as they are, since every later version must open them.
 *
 *     npx tsx scripts/fixtures.ts
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createBackup } from '@/services/storage/backups';
import { DATABASE_FORMAT } from '@/services/storage/migrations';
import { openFilledDevice, START_MS } from '@/test/services/sample-data';

async function main(): Promise<void> {
    const device = await openFilledDevice();
    const stem = path.join(__dirname, `../test/fixtures/format-${DATABASE_FORMAT}`);
    writeFileSync(`${stem}.json`, await createBackup(device, START_MS));
    writeFileSync(`${stem}.sqlite`, device.connection.toBytes());
}

void main();
