/** Finds and runs the checks. The topic of `<topic>.json` is checked by the `check` that `../<topic>.ts` exports. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Tally } from './tally';

/** Computes each case with the app's code and enters the differences in the tally. */
export type Check<Case, Tolerance = unknown> = (
    reference: { tolerance: Tolerance; cases: Case[] },
    tally: Tally,
    folder: string,
) => void | Promise<void>;

const CHECKS_FOLDER = path.join(__dirname, '..');

function namesIn(folder: string, extension: string): string[] {
    return readdirSync(folder)
        .filter((file) => file.endsWith(extension))
        .map((file) => path.basename(file, extension));
}

export function readReference<Content>(folder: string, name: string): Content {
    return JSON.parse(readFileSync(path.join(folder, `${name}.json`), 'utf8'));
}

/** A file without cases is input for another, and no topic. */
export function topicsIn(folder: string): string[] {
    return namesIn(folder, '.json').filter((name) => 'cases' in readReference<object>(folder, name));
}

export function checkedTopics(): string[] {
    return namesIn(CHECKS_FOLDER, '.ts');
}

export async function checkTopic(folder: string, topic: string): Promise<Tally> {
    if (!checkedTopics().includes(topic)) throw new Error(`No check for the topic "${topic}"`);
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Only the chosen checks are loaded.
    const { check }: { check: Check<unknown> } = require(path.join(CHECKS_FOLDER, `${topic}.ts`));
    const tally = new Tally();
    await check(readReference(folder, topic), tally, folder);
    return tally;
}
