/** Splits an AAF file into blocks, and gathers them into records. */
import { readAafRecord, type AafBlocks } from './aaf-record';
import type { FileRecords } from './entry';

interface Block {
    id: string;
    line: number;
    text: string;
}

/** Found once in each record. */
export const AAF_MARK = /^[^\S\r\n]*#A93:/im;

const BLOCK_START = /^#(\w*):/;
const WHOLE_B93 = /^([^,]*,){4}\s*\S/;

function blocksOf(lines: string[]): { blocks: Block[]; ignoredLines: number[] } {
    const blocks: Block[] = [];
    const ignoredLines: number[] = [];
    let open: Block | undefined;
    lines.forEach((text, index) => {
        const start = BLOCK_START.exec(text);
        if (start) {
            open = { id: start[1].toUpperCase(), line: index + 1, text: text.slice(start[0].length) };
            blocks.push(open);
        } else if (open) open.text += `\n${text}`;
        else if (text) ignoredLines.push(index + 1);
        if (text && open?.id === 'B93' && WHOLE_B93.test(open.text)) open = undefined;
    });
    return { blocks, ignoredLines };
}

export function readAaf(lines: string[]): FileRecords {
    const { blocks, ignoredLines } = blocksOf(lines);
    const gathered: AafBlocks[] = [];
    let isInSubRecord = false;
    for (const { id, line, text } of blocks) {
        isInSubRecord = id !== 'A93' && (isInSubRecord || id.startsWith('SUB'));
        if (isInSubRecord || (id !== 'A93' && id !== 'B93' && id !== 'COM')) continue;

        const record = gathered.at(-1);
        // A block that has lost its #A93 is shown as a record of its own, and never overwrites its neighbour's.
        if (!record || id === 'A93' || (id === 'B93' && id in record)) gathered.push({ line, [id]: text });
        else record[id] = record[id] ? `${record[id]}\n${text}` : text;
    }
    return { readers: gathered.map((record) => () => readAafRecord(record)), ignoredLines };
}
