/** Typed dates: `1990-06-15`, `15/06/1990`, `15.6.1990`, `1er mai 1990`, `June 15, 1990`, `19900615`. */
import { daysInMonth, isSupportedDate, twoDigits } from '@/astronomy/calendar';
import { accept, refuse, tidy, type Reading } from './reading';

/** How the user's locale reads `03/04/1990`. */
export type DateOrder = 'day-first' | 'month-first' | 'unsettled';

export type DateProblem = 'two-digit-year' | 'impossible-date' | 'year-out-of-range';

/** An ISO date. When it is `ambiguous-date`, the form asks which of the two was meant. */
type DateReading =
    Reading<string, DateProblem> | { ok: false; problem: 'ambiguous-date'; dayFirst: string; monthFirst: string };

/** Folded, and understood whatever the language of the app. */
const MONTHS = [
    ['january', 'janvier'],
    ['february', 'fevrier'],
    ['march', 'mars'],
    ['april', 'avril'],
    ['may', 'mai'],
    ['june', 'juin'],
    ['july', 'juillet'],
    ['august', 'aout'],
    ['september', 'septembre'],
    ['october', 'octobre'],
    ['november', 'novembre'],
    ['december', 'decembre'],
];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun|lun|mar|mer|jeu|ven|sam|dim)/;
const FILLERS = ['le', 'the', 'of', 'er', 'st', 'nd', 'rd', 'th'];

const isWord = (part: string): boolean => /^[a-z]/.test(part);

/** 1 to 12, or NaN for a word that starts no month, or several. */
function monthNumber(part: string): number {
    if (!isWord(part)) return Number(part);
    const months = MONTHS.filter((names) => names.some((name) => name.startsWith(part)));
    return months.length === 1 && part.length >= 3 ? MONTHS.indexOf(months[0]) + 1 : NaN;
}

/** Digits run together. The year leads if a month can follow it: no supported year starts with 01 to 12. */
function splitDigits(digits: string): string[] {
    const pattern =
        digits.length === 8 && Number(digits.slice(4, 6)) <= 12
            ? /^(\d{4})(\d\d)(\d\d)$/
            : /^(\d\d)(\d\d)(\d\d|\d{4})$/;
    return pattern.exec(digits)?.slice(1) ?? [];
}

function splitDate(text: string): string[] {
    if (/[^a-z\d ,./'-]/.test(text)) return [];
    const parts = (text.match(/\d+|[a-z]+/g) ?? []).filter((part) => !FILLERS.includes(part));
    if (parts.length === 1) return splitDigits(parts[0]);
    return parts.length === 4 && WEEKDAY.test(parts[0]) ? parts.slice(1) : parts;
}

function assemble(year: string, monthPart: string, day: string): Reading<string, DateProblem> {
    const month = monthNumber(monthPart);
    if (Number.isNaN(month) || !/^\d{2,}$/.test(year) || !/^\d\d?$/.test(day)) return refuse('unreadable');
    if (year.length === 2) return refuse('two-digit-year');
    if (year.length !== 4 || !isSupportedDate(year)) return refuse('year-out-of-range');
    const exists = month >= 1 && month <= 12 && Number(day) >= 1 && Number(day) <= daysInMonth(Number(year), month);
    if (!exists) return refuse('impossible-date');
    return accept(`${year}-${twoDigits(month)}-${twoDigits(day)}`);
}

/** A date that can be read one way only is read that way, whatever the order. */
export function readDate(text: string, order: DateOrder): DateReading {
    const typed = tidy(text);
    if (!typed) return refuse('empty');
    const parts = splitDate(typed);
    if (parts.length !== 3) return refuse('unreadable');
    const [first, second, last] = parts;
    if (isWord(first)) return assemble(last, first, second);
    if (first.length > 2) return assemble(first, second, last);

    const dayFirst = assemble(last, second, first);
    const monthFirst = assemble(last, first, second);
    if (!monthFirst.ok) return dayFirst;
    if (!dayFirst.ok || order === 'month-first') return monthFirst;
    if (order === 'day-first' || dayFirst.value === monthFirst.value) return dayFirst;
    return { ...refuse('ambiguous-date'), dayFirst: dayFirst.value, monthFirst: monthFirst.value };
}
