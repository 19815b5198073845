/** Text made blind to case and accents, for every search and every typed name. */

/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN: Record<string, string> = {
    æ: 'ae',
    œ: 'oe',
    ß: 'ss',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ħ: 'h',
    ı: 'i',
    ĳ: 'ij',
    ŋ: 'n',
    ŧ: 't',
    ə: 'e',
    ς: 'σ',
    '’': "'",
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** `Cœur d’Été` gives `coeur d'ete`. Spaces and punctuation stay. */
export function foldText(text: string): string {
    return text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(UNSPLIT, (letter) => PLAIN[letter]);
}
