/** Writes HTML and SVG. Whatever is put into a template is escaped, unless it is itself the result of one. */

export interface Markup {
    readonly source: string;
}

type Piece = Markup | string | number | false | undefined | readonly Piece[];

/** XML 1.0, §2.2: no document may hold these, even escaped. */
const FORBIDDEN = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function written(piece: Piece): string {
    if (piece === false || piece === undefined) return '';
    if (typeof piece === 'object') return 'source' in piece ? piece.source : piece.map(written).join('');
    return String(piece)
        .replace(FORBIDDEN, ' ')
        .replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

export function markup(fixed: TemplateStringsArray, ...pieces: Piece[]): Markup {
    return { source: fixed.map((part, place) => part + written(pieces[place])).join('') };
}

/** `{ strokeWidth: 2 }` as ` stroke-width="2"`. The names are the code's own. */
export function attributes(values: Record<string, string | number | undefined>): Markup[] {
    return Object.entries(values)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
}
