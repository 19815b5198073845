/** The round degrees and dates that graduate a graph. */
import type { ParseKeys, TFunction } from 'i18next';
import { addDays, addMonths, JULIAN_YEAR_DAYS, twoDigits } from '@/astronomy/calendar';
import { formatOrb } from '@/hamburg/degrees';
import type { Dial } from '@/hamburg/dials';
import { shareOf, type Span } from '@/hamburg/scan';
import type { Place } from '@/records/place';
import { clockAt, jdUtAt } from '@/records/zones';

export interface Tick {
    /** From 0 to 1 along its axis. */
    share: number;
    text: string;
}

const TICK_DEG: Record<Dial, number> = { 360: 30, 90: 15, 22.5: 5, 5.625: 1, 1.40625: 0.25 };

export function degreeTicks(dial: Dial): Tick[] {
    const degrees = Array.from({ length: Math.floor(dial / TICK_DEG[dial]) + 1 }, (_, step) => step * TICK_DEG[dial]);
    return degrees.map((deg) => ({ share: deg / dial, text: deg === 0 ? '0°' : formatOrb(deg) }));
}

interface Unit {
    days: number;
    steps: number[];
    /** The clock time so many steps after the round one that precedes the start. */
    clockOf: (start: string, step: number, steps: number) => string;
    write: (t: TFunction, clock: string) => string;
}

const monthName = (t: TFunction, clock: string): string =>
    t(`names.shortMonth.${Number(clock.slice(5, 7))}` as ParseKeys);
const dayName = (t: TFunction, clock: string): string => `${Number(clock.slice(8, 10))} ${monthName(t, clock)}`;

const UNITS: Unit[] = [
    {
        days: 1 / 24,
        steps: [3, 6, 12],
        clockOf: (start, step, steps) =>
            `${addDays(start.slice(0, 10), Math.floor((step * steps) / 24))}T${twoDigits((step * steps) % 24)}:00:00`,
        write: (t, clock) => (clock.includes('T00') ? dayName(t, clock) : clock.slice(11, 16)),
    },
    { days: 1, steps: [1, 2, 3, 7, 14], clockOf: (start, step, steps) => addDays(start, step * steps), write: dayName },
    {
        days: JULIAN_YEAR_DAYS / 12,
        steps: [1, 2, 3, 4, 6, 12, 24, 60, 120, 240, 600],
        clockOf(start, step, steps) {
            const monthsPastRound = (12 * parseInt(start, 10) + Number(start.slice(5, 7)) - 1) % step;
            return addMonths(`${start.slice(0, 7)}-01T00:00:00`, step * steps - monthsPastRound);
        },
        write: (t, clock) => (clock.slice(5, 7) === '01' ? clock.slice(0, 4) : monthName(t, clock)),
    },
];

/** The finest round dates, on the clocks of a place, that cut a span into at most so many parts. */
export function dateTicks(t: TFunction, span: Span, place: Place, mostParts: number): Tick[] {
    const spanDays = span.toJdUt - span.fromJdUt;
    const choices = UNITS.flatMap((unit) => unit.steps.map((step) => ({ unit, step, days: step * unit.days })));
    const { unit, step, days } =
        choices.find((choice) => choice.days * mostParts >= spanDays) ?? choices[choices.length - 1];
    const start = clockAt(place, span.fromJdUt);
    return Array.from({ length: Math.ceil(spanDays / days) + 2 }, (_, steps) => unit.clockOf(start, step, steps))
        .map((clock) => ({ share: shareOf(span, jdUtAt(place, clock)), text: unit.write(t, clock) }))
        .filter(({ share }) => share >= 0 && share <= 1);
}
