/** Typed offsets from UT: `UTC+2`, `+5:30`, `GMT-3`, `5,5`, `+0530`, `+0:09:21`, `1he00`. */
import { LIMITS } from './limits';
import { readDirected, type CoordinateProblem } from './read-coordinates';
import { accept, acceptWithin, refuse, tidy, type Reading } from './reading';

/** `ambiguous-fraction`: `5.20` could be 5 h 12 or 5 h 20. */
export type OffsetProblem = Exclude<CoordinateProblem, 'wrong-axis'> | 'ambiguous-fraction';

/** Brings the other ways to part hours from minutes to the one with a colon. */
function withColons(text: string): string {
    return (
        text
            .replace(/^([+-]? ?\d\d)(\d\d)$/, '$1:$2')
            // No clock was ever 18 or 27 minutes off the hour, so these two are minutes and not hundredths.
            .replace(/^(\D*\d+)[.,](30|45)(?!\d)/, '$1:$2')
            .replace(/(\d) ?(?:hours?|heures?|h|min|mn|m)/g, '$1:')
    );
}

/** Minutes east of Greenwich. Seconds are kept as a fraction. */
export function readOffset(text: string): Reading<number, OffsetProblem> {
    const typed = tidy(text);
    if (!typed) return refuse('empty');
    const amount = withColons(typed.replace(/^(utc|ut|tu|gmt|z$) ?/, ''));
    if (!amount) return accept(0);
    if (/[°'"]/.test(amount)) return refuse('unreadable');
    const hours = readDirected(amount, 'east-west');
    if (!hours.ok) return refuse(hours.problem === 'wrong-axis' ? 'unreadable' : hours.problem);
    const isDecimalHours = /^\D*\d*[.,]/.test(amount);
    if (isDecimalHours && !Number.isInteger(hours.value * 4)) return refuse('ambiguous-fraction');
    return acceptWithin(Math.round(hours.value * 3600) / 60, LIMITS.typedOffsetMinutes);
}
