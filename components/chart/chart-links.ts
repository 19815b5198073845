/** The addresses of charts. A moment that is not saved travels whole in its address. */
import type { Href } from 'expo-router';
import { CHART_RULE, type Chart } from '@/records/chart';
import { validated } from '@/records/rules';

export function chartHref(id: string, panel = 'positions'): Href {
    return { pathname: '/chart/[id]/[panel]', params: { id, panel } };
}

/** Opens a chart from `momentChart`, which the user can then save. */
export function momentHref(chart: Chart): Href {
    return {
        pathname: '/chart/[id]/[panel]',
        params: { id: chart.id, panel: 'positions', moment: JSON.stringify(chart) },
    };
}

/** Absent when the address holds no sound chart. */
export function chartFromAddress(moment = ''): Chart | undefined {
    try {
        return validated(CHART_RULE, JSON.parse(moment));
    } catch {
        return undefined;
    }
}
