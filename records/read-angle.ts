/** Typed angles and orbs: `12,5`, `12°30′`, `12 30 15`, `15′`, `56″`. */
import type { Bounds } from './limits';
import { accept, acceptWithin, refuse, splitSign, tidy, type Reading } from './reading';

/** `over-59`: minutes or seconds of 60 or more. */
export type AngleProblem = 'over-59' | 'out-of-range';

const MARKS = ['°', "'", '"'];
const SECONDS_PER_UNIT = [3600, 60, 1];
const PART = /^(\d+(?:[.,]\d*)?|[.,]\d+)(?: ?([°'":]) ?| |$)/;

/** Tidy, unsigned text in degrees (or hours), minutes and seconds. Only the last part can have decimals. */
function readSexagesimal(text: string): Reading<number, 'over-59'> {
    let rest = text.trim();
    let seconds = 0;
    let nextUnit = 0;
    do {
        const match = PART.exec(rest);
        if (!match) return refuse('unreadable');
        const [part, digits, mark] = match;
        rest = rest.slice(part.length);
        const unit = MARKS.includes(mark) ? MARKS.indexOf(mark) : nextUnit;
        if (unit < nextUnit || unit >= MARKS.length || (rest && /[.,]/.test(digits))) return refuse('unreadable');
        const amount = Number(digits.replace(',', '.'));
        if (unit === 0 && !rest) return accept(amount);
        if (nextUnit > 0 && amount >= 60) return refuse('over-59');
        seconds += amount * SECONDS_PER_UNIT[unit];
        nextUnit = unit + 1;
    } while (rest);
    // One division of whole numbers, so that 48°51′ is the very same number as 48.85.
    return accept(Math.round(seconds * 1e6) / 3600e6);
}

/** An angle in degrees, within a range that includes both its ends. */
export function readAngle(text: string, boundsDeg: Bounds): Reading<number, AngleProblem> {
    const typed = tidy(text);
    if (!typed) return refuse('empty');
    const { sign = 1, rest } = splitSign(typed);
    const size = readSexagesimal(rest);
    return size.ok ? acceptWithin(sign * size.value, boundsDeg) : size;
}

/** An angle with a word before it, after it, or where its degree sign would be: `n 48 51`, `48°51'n`, `24 gem 09`. */
export function readAroundWord(text: string): Reading<{ size: number; word?: string }, 'over-59'> {
    const [before, word, after = '', ...more] = text.split(/([a-z♈-♓]+)\.?/);
    if (more.length > 0) return refuse('unreadable');
    const size = readSexagesimal(`${before.trim()} ${after.trim()}`);
    return size.ok ? accept({ size: size.value, word }) : size;
}
