/** The addresses of charts. A moment that is not saved travels whole in its address. */
import type { Href } from 'expo-router';
import { wrapDeg } from '@/astronomy/angles';
import { DIALS, type Dial } from '@/hamburg/dials';
import { POINTS, type PointKey } from '@/hamburg/points';
import { CHART_RULE, type Chart } from '@/records/chart';
import { LIMITS } from '@/records/limits';
import { decimal, listOf, oneOf, shape, validated, type Rule } from '@/records/rules';

/** How a moment that was found by a search opens: on its dial and its axis, with its points among those shown. */
export interface Opening {
    dial: Dial;
    pointerDeg: number;
    points: readonly PointKey[];
}

const OPENING_RULE = shape<Opening>({
    dial: oneOf(DIALS),
    pointerDeg: decimal(LIMITS.longitudeDeg),
    points: listOf(oneOf(POINTS)),
});

export function chartHref(id: string, panel = 'positions'): Href {
    return { pathname: '/chart/[id]/[panel]', params: { id, panel } };
}

/** Opens a chart from `momentChart`, which the user can then save. */
export function momentHref(chart: Chart, opening?: Opening): Href {
    const view = opening && { opening: JSON.stringify({ ...opening, pointerDeg: wrapDeg(opening.pointerDeg) }) };
    return {
        pathname: '/chart/[id]/[panel]',
        params: { id: chart.id, panel: 'positions', moment: JSON.stringify(chart), ...view },
    };
}

/** Absent when the address holds nothing sound. */
function fromAddress<T>(rule: Rule<T>, json = ''): T | undefined {
    try {
        return validated(rule, JSON.parse(json));
    } catch {
        return undefined;
    }
}

export const chartFromAddress = (moment?: string): Chart | undefined => fromAddress(CHART_RULE, moment);
export const openingFromAddress = (opening?: string): Opening | undefined => fromAddress(OPENING_RULE, opening);
