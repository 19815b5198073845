/** Reads an AAF or Quick*Chart file, whatever its name, for a preview. */
import type { Chart } from '../chart';
import { checkChartCount, FileError, textOf, type FileContent } from '../file-text';
import type { ChartEntry } from './entry';
import { AAF_MARK, readAaf } from './read-aaf';
import { QUICK_CHART_MARK, readQuickChart } from './read-quick-chart';
import { reviewRecords } from './review';

const FORMATS = [
    { format: 'aaf', mark: AAF_MARK, read: readAaf },
    { format: 'qck', mark: QUICK_CHART_MARK, read: readQuickChart },
] as const;

export interface ChartFile {
    format: (typeof FORMATS)[number]['format'];
    /** Every record, in the file's order, sound or not. */
    entries: ChartEntry[];
    ignoredLines: number[];
}

/** Throws a `FileError`: `tooLarge`, `tooManyCharts`, `empty` or `foreign`. */
export function readChartFile(content: FileContent, stored: readonly Chart[]): ChartFile {
    const text = textOf(content);
    const found = FORMATS.find(({ mark }) => mark.test(text));
    if (!found) throw new FileError('foreign');

    // Counting marks refuses an oversized file before any record is read.
    const marks = new RegExp(found.mark.source, `g${found.mark.flags}`);
    for (let count = 1; marks.test(text); count++) checkChartCount(count);

    const lines = text.normalize().split(/\r\n?|\n/);
    const { records, ignoredLines } = found.read(lines.map((line) => line.trim()));
    if (records.length === 0) throw new FileError('foreign');
    checkChartCount(records.length);
    return { format: found.format, entries: reviewRecords(records, stored), ignoredLines };
}
