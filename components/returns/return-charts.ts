/** The returns of a chart, as charts ready to be saved. */
import { twoDigits } from '@/astronomy/calendar';
import { lunarReturnsJdUt, solarReturnJdUt, type Luminary } from '@/hamburg/returns';
import { jdUtOf, type Chart } from '@/records/chart';
import { monthsFrom, rangeJdUt } from '@/records/date-range';
import { momentChart } from '@/records/moment-chart';
import type { Place } from '@/records/place';
import { clockAt } from '@/records/zones';

interface ReturnRequest {
    body: Luminary;
    year: number;
    /** From 1 to 12, on the clocks of the place. The Sun's return has no use for it. */
    month: number;
    place: Place;
}

function instantsOf(parent: Chart, { body, year, month, place }: ReturnRequest): number[] {
    if (body === 'sun') return [solarReturnJdUt(jdUtOf(parent), year - parseInt(parent.datetimeLocal, 10))];
    const range = monthsFrom(`${year}-${twoDigits(month)}-01`, 1);
    return lunarReturnsJdUt(jdUtOf(parent), ...rangeJdUt(range, place));
}

/** One solar return, or the one or two lunar returns of a month. Each is named from its clock time. */
export function returnCharts(parent: Chart, request: ReturnRequest, nameAt: (clock: string) => string): Chart[] {
    return instantsOf(parent, request).map((jdUt) => ({
        ...momentChart(nameAt(clockAt(request.place, jdUt)), jdUt, request.place),
        kind: 'return',
        parentChartId: parent.id,
        houseSystem: parent.houseSystem,
        timeUnknown: parent.timeUnknown,
    }));
}

/** Of one parent, instant and place, whatever they are called. */
export function isSameReturn(a: Chart, b: Chart): boolean {
    const samePlace = a.lat === b.lat && a.lon === b.lon;
    return (
        a.parentChartId === b.parentChartId && samePlace && a.timeUnknown === b.timeUnknown && jdUtOf(a) === jdUtOf(b)
    );
}
