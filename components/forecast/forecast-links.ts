/** The addresses of the workbench. */
import type { Href } from 'expo-router';
import type { Chart } from '@/records/chart';

/** Opens on the present, or on a moment from `momentChart`. The axis of a day's contact opens on their dial. */
export function forecastHref(chartId: string, moment?: Chart, axisDeg?: number): Href {
    return {
        pathname: '/forecast/[id]/[panel]',
        params: {
            id: chartId,
            panel: 'hits',
            ...(moment && { moment: JSON.stringify(moment) }),
            ...(axisDeg !== undefined && { axis: axisDeg }),
        },
    };
}

/** Asks which chart a moment is to be shown around. */
export function aroundHref(moment: Chart): Href {
    return { pathname: '/around', params: { moment: JSON.stringify(moment) } };
}
