/** What chart files and backups share: their limits, their decoding, and the reasons to refuse one whole. */

export const FILE_LIMITS = { bytes: 50_000_000, charts: 50_000 } as const;

type FileProblem = 'tooLarge' | 'tooManyCharts' | 'empty' | 'foreign' | 'cutOff' | 'newerVersion' | 'invalid';

/** A file's bytes, or pasted text. */
export type FileContent = Uint8Array | string;

export class FileError extends Error {
    /** `where` is the path of an `invalid` value, such as `charts[3].lat`. */
    constructor(
        readonly code: FileProblem,
        readonly where?: string,
    ) {
        super(where ? `${code}: ${where}` : code);
        this.name = 'FileError';
    }
}

/** A picker can call this before it reads a file. */
export function checkFileSize(byteCount: number): void {
    if (byteCount > FILE_LIMITS.bytes) throw new FileError('tooLarge');
}

export function checkChartCount(chartCount: number): void {
    if (chartCount > FILE_LIMITS.charts) throw new FileError('tooManyCharts');
}

/** Bytes that are not UTF-8 become U+FFFD, and a byte-order mark is dropped. */
export function textOf(content: FileContent): string {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    checkFileSize(bytes.length);
    const text = new TextDecoder().decode(bytes);
    if (!text.trim()) throw new FileError('empty');
    return text;
}
