/** Files in and out of a browser, through its own file input and download. */
import { FILE_TYPES, fileNameOf, type OutgoingFile } from '@/records/file-name';
import { checkFileSize } from '@/records/file-text';

/** Safari reads a download only once the user has allowed it. */
const DOWNLOAD_START_MS = 60_000;

export async function pickFile(): Promise<Uint8Array | undefined> {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    await new Promise((closed) => {
        input.onchange = input.oncancel = closed;
        document.body.appendChild(input).click();
    });
    input.remove();
    const file = input.files?.[0];
    if (!file) return undefined;
    checkFileSize(file.size);
    return new Uint8Array(await file.arrayBuffer());
}

export async function handOver(outgoing: OutgoingFile): Promise<void> {
    const href = URL.createObjectURL(new Blob([outgoing.text], { type: FILE_TYPES[outgoing.extension].mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileNameOf(outgoing) }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

/** A download is made from memory, and leaves no copy to remove. */
export function clearOutbox(): void {}
