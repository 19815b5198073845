/** Typed clock times: `14:30`, `14h30`, `14h`, `1430`, `14.30`, `2:30 pm`, `14:30:15`, `midi`. */
import { twoDigits } from '@/astronomy/calendar';
import { accept, refuse, tidy, type Reading } from './reading';

export type TimeProblem = 'impossible-time';

const MORNING = / ?(a\.? ?m\.?|du matin)$/;
const AFTERNOON = / ?(p\.? ?m\.?|du soir|de l'apres[ -]midi)$/;

/** Each gives hours, then perhaps minutes and seconds. `14.5` fits none: it could be 14:05, 14:30 or 14:50. */
const SPELLINGS = [
    /^(\d\d?)(\d\d)?(\d\d)?$/,
    /^(\d\d?)[., ](\d\d)(?:[., ](\d\d))?(?: ?h)?$/,
    /^(\d\d?) ?: ?(\d\d?)(?: ?: ?(\d\d?))?(?: ?h)?$/,
    /^(\d\d?) ?h(?:eures?)?(?: ?(\d\d?)(?: ?(?:min|mn|[m:' ])(?: ?(\d\d?) ?(?:sec|[s"])?)?)?)?$/,
];

/** On the 24-hour clock, or NaN when the hour contradicts its half of the day. */
function fullHour(hour: number, text: string): number {
    // French usage does not settle whether "12 h du soir" is noon or midnight.
    if (hour % 12 === 0 && /du (matin|soir)$/.test(text)) return hour === 0 && MORNING.test(text) ? 0 : NaN;
    if (MORNING.test(text)) return hour <= 12 ? hour % 12 : NaN;
    return AFTERNOON.test(text) && hour < 12 ? hour + 12 : hour;
}

/** `14:30:00`. Midnight is the start of its day; `24:00` is refused, since it belongs to the next. */
export function readTime(text: string): Reading<string, TimeProblem> {
    const typed = tidy(text);
    if (!typed) return refuse('empty');
    const clock = typed
        .replace(MORNING, '')
        .replace(AFTERNOON, '')
        .replace(/^(midi|midday|(12 )?noon)/, '12h')
        .replace(/^(minuit|(12 )?midnight)/, '0h');
    const [, hours, minutes = '0', seconds = '0'] =
        SPELLINGS.map((spelling) => spelling.exec(clock)).find(Boolean) ?? [];
    if (!hours) return refuse('unreadable');
    const fields = [fullHour(Number(hours), typed), Number(minutes), Number(seconds)];
    if (!(fields[0] < 24 && fields[1] < 60 && fields[2] < 60)) return refuse('impossible-time');
    return accept(fields.map(twoDigits).join(':'));
}
