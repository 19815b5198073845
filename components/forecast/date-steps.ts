/** Moves the workbench's moment. Minutes and hours are elapsed time; longer steps keep the time on the clock. */
import { addDays, addMonths, clockFromJdUt, MINUTES_PER_DAY } from '@/astronomy/calendar';
import { jdUtOf, type Chart } from '@/records/chart';
import { clocksOfChart, movedChart } from '@/records/moment-chart';
import { jdUtAt } from '@/records/zones';

export const STEP_UNITS = ['minute', 'hour', 'day', 'month', 'year'] as const;
export type StepUnit = (typeof STEP_UNITS)[number];

/** Absent beyond the ephemeris. The name is dropped: the new moment is no longer that event. */
export function steppedMoment(origin: Chart, unit: StepUnit, count: number): Chart | undefined {
    const unnamed = { ...origin, name: '' };
    const jdUt = jdUtOf(origin);
    if (unit === 'minute' || unit === 'hour')
        return movedChart(unnamed, jdUt + (count * (unit === 'hour' ? 60 : 1)) / MINUTES_PER_DAY);
    const clock = clockFromJdUt(jdUt, origin.utcOffsetMinutes);
    const stepped = unit === 'day' ? addDays(clock, count) : addMonths(clock, count * (unit === 'year' ? 12 : 1));
    const moved = movedChart(unnamed, jdUtAt(clocksOfChart(origin), stepped));
    return moved && { ...moved, timeUnknown: origin.timeUnknown };
}
