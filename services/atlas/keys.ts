/** Place names as they are compared: without case, accents, punctuation or spaces, and with St spelled out. */
import { foldText } from '@/records/fold-text';

const SPELLED_OUT = new Map([
    ['st', 'saint'],
    ['ste', 'saint'],
    ['sainte', 'saint'],
    ['sankt', 'saint'],
    ['ft', 'fort'],
    ['mt', 'mount'],
]);

/** Letters of other scripts are kept, so that such text matches nothing rather than everything. */
export function plainWords(text: string): string[] {
    return foldText(text).match(/[a-z\d\u0370-\u1fff\u3040-\ud7af]+/g) ?? [];
}

export function spellOut(word: string): string {
    return SPELLED_OUT.get(word) ?? word;
}

export function keyOf(name: string): string {
    return plainWords(name).map(spellOut).join('');
}

/** The last word may be unfinished: `st` starts Stuttgart as well as Saint-Étienne. */
export function keysOfTyped(words: string[]): string[] {
    const start = words.slice(0, -1).map(spellOut).join('');
    const last = words[words.length - 1];
    return [...new Set([start + spellOut(last), start + last])];
}
