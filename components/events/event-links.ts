/** The addresses of a life event: its form, and its date on the dial. */
import type { Href } from 'expo-router';
import { forecastHref } from '@/components/forecast/forecast-links';
import { jdUtOf, type Chart, type LifeEvent } from '@/records/chart';
import { momentChart, placeOfChart } from '@/records/moment-chart';

/** Without an id, a new event. */
export function eventHref(chartId: string, id?: string): Href {
    return { pathname: '/event', params: { chartId, ...(id && { id }) } };
}

export function eventOnDialHref(chart: Chart, event: LifeEvent): Href {
    const { title, datetimeLocal, utcOffsetMinutes, timeUnknown, place = placeOfChart(chart) } = event;
    return forecastHref(chart.id, {
        ...momentChart(title, jdUtOf(event), place),
        datetimeLocal,
        utcOffsetMinutes,
        timeUnknown,
    });
}
