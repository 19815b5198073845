/**
 * Holds the app's own code against a folder of reference files, with the tolerances that they state.
 *
 *     npm run accuracy -- <folder> [topic ...]
 */
import { checkTopic, topicsIn } from './accuracy/support/topics';

function fail(problem: unknown): void {
    console.error(`  FAIL ${problem instanceof Error ? problem.message : problem}`);
    process.exitCode = 1;
}

async function printTopic(folder: string, topic: string): Promise<void> {
    console.log(topic);
    const tally = await checkTopic(folder, topic);
    tally.summary().forEach((line) => console.log(`  ${line}`));
    tally.failures().forEach(fail);
}

async function main([folder, ...named]: string[]): Promise<void> {
    if (!folder) throw new Error('Usage: npm run accuracy -- <folder> [topic ...]');
    const topics = named.length > 0 ? named : topicsIn(folder);
    if (topics.length === 0) throw new Error(`${folder} holds no reference file`);
    for (const topic of topics) await printTopic(folder, topic).catch(fail);
}

main(process.argv.slice(2)).catch(fail);
