/** The kinds of file that Octant makes, and their names. */

/** iOS knows a type by its UTI, Android and browsers by its MIME type. */
export const FILE_TYPES = {
    json: { mimeType: 'application/json', UTI: 'public.json' },
    // As plain text, it would be given a `.txt` ending or sent as the body of a message.
    aaf: { mimeType: 'application/octet-stream', UTI: 'public.data' },
    svg: { mimeType: 'image/svg+xml', UTI: 'public.svg-image' },
    html: { mimeType: 'text/html', UTI: 'public.html' },
} as const;

export interface OutgoingFile {
    /** Any text: the file's name is made from it. */
    title: string;
    extension: keyof typeof FILE_TYPES;
    text: string;
}

/** File systems stop at 255 bytes, and a letter can take four. */
const LONGEST_STEM = 60;

/** Only letters and digits are kept, after the app's name: no title can make a path, a hidden file or a reserved name. */
export function fileNameOf({ title, extension }: Omit<OutgoingFile, 'text'>): string {
    const words = `Octant ${title}`.normalize().replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
    return `${[...words].slice(0, LONGEST_STEM).join('').replace(/-$/, '')}.${extension}`;
}
