/** The part of a text that shows why a search found it. */
import { searchable } from './query';

export interface Run {
    text: string;
    found: boolean;
}

/** A match this near the start is in view anyway; a later one gets a few words of lead. */
const WORDS_IN_VIEW = 10;
const LEAD_WORDS = 4;
const MOST_WORDS = 60;

/** From the start, or from just before the first of the words, with each word that one of them begins set apart. */
export function excerptOf(text: string, words: readonly string[]): Run[] {
    // Words stand at the even places, and what parts them between.
    const pieces = text.split(/([\s'’/-]+)/);
    const isFound = (piece: string): boolean => words.some((word) => searchable(piece).includes(` ${word}`));
    const first = pieces.findIndex(isFound);
    const fits = pieces.length < MOST_WORDS;
    const start = fits || first < 2 * WORDS_IN_VIEW ? 0 : first - 2 * LEAD_WORDS;
    const end = start + 2 * MOST_WORDS;
    const runs: Run[] = [];
    for (const piece of [start > 0 ? '… ' : '', ...pieces.slice(start, end), end < pieces.length ? '…' : '']) {
        const found = isFound(piece);
        const last = runs[runs.length - 1];
        if (last?.found === found) last.text += piece;
        else runs.push({ text: piece, found });
    }
    return runs;
}
