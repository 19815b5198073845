/** Files in and out of a phone, through the system's picker and share sheet. Neither needs a permission. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { FILE_TYPES, fileNameOf, type OutgoingFile } from '@/records/file-name';
import { checkFileSize } from '@/records/file-text';

/** Android's share sheet closes before the chosen app has read the file. */
const ANDROID_READING_MS = 10 * 60_000;

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

let clearing: ReturnType<typeof setTimeout> | undefined;

/** Gives nothing when the user backs out. A file that is too large is refused unread, with a `FileError`. */
export async function pickFile(): Promise<Uint8Array | undefined> {
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return undefined;
    try {
        checkFileSize(file.size);
        return await file.bytes();
    } finally {
        // iOS hands over a temporary copy. Android hands over the user's own file.
        if (Platform.OS === 'ios') discard(file);
    }
}

export async function handOver(outgoing: OutgoingFile): Promise<void> {
    clearTimeout(clearing);
    try {
        const file = new File(outbox(), fileNameOf(outgoing));
        file.create({ intermediates: true, overwrite: true });
        file.write(outgoing.text);
        await shareAsync(file.uri, FILE_TYPES[outgoing.extension]);
    } finally {
        if (Platform.OS === 'android') clearing = setTimeout(clearOutbox, ANDROID_READING_MS);
        else clearOutbox();
    }
}

/** Removes the copies made for the share sheet. The app also does so as it starts, in case it was closed too soon. */
export function clearOutbox(): void {
    discard(outbox());
}

/** A copy that will not go must not fail the work that it served: the system empties these folders too. */
function discard(copy: File | Directory): void {
    try {
        if (copy.exists) copy.delete();
    } catch (error) {
        console.warn(error);
    }
}
