/** What the readers of typed input share. docs/places.md lists the spellings that they accept. */
import { foldText } from './fold-text';
import type { Bounds } from './limits';

/** A value, or the code of what is wrong. Any reader can find its text `empty` or `unreadable`. */
export type Reading<Value, Problem extends string = never> =
    { ok: true; value: Value } | { ok: false; problem: Problem | 'empty' | 'unreadable' };

export function accept<Value>(value: Value): { ok: true; value: Value } {
    return { ok: true, value };
}

export function refuse<Problem extends string>(problem: Problem): { ok: false; problem: Problem } {
    return { ok: false, problem };
}

/** Both ends are allowed. Adding zero turns −0 into 0. */
export function acceptWithin(value: number, { min, max }: Bounds): Reading<number, 'out-of-range'> {
    return value >= min && value <= max ? accept(value + 0) : refuse('out-of-range');
}

/** Folded text with single spaces, and one spelling each for the minus, degree, minute and second signs. */
export function tidy(text: string): string {
    return foldText(text)
        .replace(/[\u200b-\u200f\u202a-\u202e\ufe0e\ufe0f]/g, '')
        .replace(/[\u2010-\u2015\u2212\ufe63\uff0d]/g, '-')
        .replace(/[º˚]/g, '°')
        .replace(/[′‘´`ʹ]/g, "'")
        .replace(/[″“”ʺ]|''/g, '"')
        .replace(/\s+/g, ' ')
        .trim();
}

/** Parts tidy text from its leading `+` or `-`. Without one, `sign` is absent. */
export function splitSign(text: string): { sign?: 1 | -1; rest: string } {
    if (!/^[+-]/.test(text)) return { rest: text };
    return { sign: text[0] === '-' ? -1 : 1, rest: text.slice(1).trim() };
}
