/** Typed counts, ages and years: `12`, `+12`, `1 000`, `12,0`. */
import type { Bounds } from './limits';
import { acceptWithin, refuse, splitSign, tidy, type Reading } from './reading';

type WholeNumberProblem = 'not-whole' | 'out-of-range';

/** Both ends of the range are allowed. `1,000` is one in French and a thousand in English, and so is refused. */
export function readWholeNumber(text: string, bounds: Bounds): Reading<number, WholeNumberProblem> {
    const typed = tidy(text);
    if (!typed) return refuse('empty');
    const { sign = 1, rest } = splitSign(typed);
    const [, digits, decimals = ''] = /^(\d+|\d{1,3}(?: \d{3})+)(?:[.,](\d*))?$/.exec(rest) ?? [];
    if (!digits) return refuse('unreadable');
    if (!/^0{0,2}$/.test(decimals)) return refuse('not-whole');
    return acceptWithin(sign * Number(digits.replace(/ /g, '')), bounds);
}
