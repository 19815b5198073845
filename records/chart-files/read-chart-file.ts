/** Reads an AAF or Quick*Chart file, whatever its name, for a preview. */
import { finish, type Task } from '@/hamburg/task';
import type { Chart } from '../chart';
import { checkChartCount, FileError, textOf, type FileContent } from '../file-text';
import type { ChartEntry, FileRecords } from './entry';
import { AAF_MARK, readAaf } from './read-aaf';
import { QUICK_CHART_MARK, readQuickChart } from './read-quick-chart';
import { createReviewer } from './review';

const FORMATS = [
    { format: 'aaf', mark: AAF_MARK, read: readAaf },
    { format: 'qck', mark: QUICK_CHART_MARK, read: readQuickChart },
] as const;

const RECORDS_PER_STEP = 20;

export interface ChartFile {
    format: (typeof FORMATS)[number]['format'];
    /** Every record, in the file's order, sound or not. */
    entries: ChartEntry[];
    ignoredLines: number[];
}

/** Refuses a file at once, with a `FileError`, or gives the task that reads its records. */
export function openChartFile(content: FileContent, stored: readonly Chart[]): Task<never, ChartFile> {
    const text = textOf(content);
    const found = FORMATS.find(({ mark }) => mark.test(text));
    if (!found) throw new FileError('foreign');

    // Counting marks refuses an oversized file before any record is read.
    const marks = new RegExp(found.mark.source, `g${found.mark.flags}`);
    for (let count = 1; marks.test(text); count++) checkChartCount(count);

    const lines = text.normalize().split(/\r\n?|\n/);
    const { readers, ignoredLines } = found.read(lines.map((line) => line.trim()));
    if (readers.length === 0) throw new FileError('foreign');
    checkChartCount(readers.length);
    return readEntries(found.format, { readers, ignoredLines }, stored);
}

function* readEntries(
    format: ChartFile['format'],
    { readers, ignoredLines }: FileRecords,
    stored: readonly Chart[],
): Task<never, ChartFile> {
    const review = createReviewer(stored);
    const entries: ChartEntry[] = [];
    for (const read of readers) {
        entries.push(review(read()));
        if (entries.length % RECORDS_PER_STEP === 0) yield { progress: entries.length / readers.length };
    }
    return { format, entries, ignoredLines };
}

export function readChartFile(content: FileContent, stored: readonly Chart[]): ChartFile {
    return finish(openChartFile(content, stored)).result;
}
