/** Sorts and filters the saved charts, blind to case and accents. */
import { isCastFromMoment, type Chart } from '@/records/chart';
import { foldText } from '@/records/fold-text';

export const CHART_ORDERS = ['name', 'date', 'recent'] as const;
export type ChartOrder = (typeof CHART_ORDERS)[number];

/** A stored chart keeps its identity until it changes, so each is folded once. */
const foldedTexts = new WeakMap<Chart, string>();

function foldedTextOf(chart: Chart): string {
    let text = foldedTexts.get(chart);
    if (text === undefined) {
        const shown = isCastFromMoment(chart) ? [chart.datetimeLocal.slice(0, 10), chart.placeName] : [];
        text = foldText([chart.name, ...shown].join('\n'));
        foldedTexts.set(chart, text);
    }
    return text;
}

/** Sorts after every date: groups and custom charts show none. */
const UNDATED = '~';

const SORT_KEYS: Record<ChartOrder, (chart: Chart) => string> = {
    name: foldedTextOf,
    date: (chart) => (isCastFromMoment(chart) ? chart.datetimeLocal : UNDATED + foldedTextOf(chart)),
    recent: (chart) => chart.updatedAt,
};

export function sortCharts(charts: readonly Chart[], order: ChartOrder): Chart[] {
    const keys = charts.map(SORT_KEYS[order]);
    const sorted = charts
        .map((_, index) => index)
        .sort((one, other) => (keys[one] < keys[other] ? -1 : keys[one] === keys[other] ? 0 : 1))
        .map((index) => charts[index]);
    return order === 'recent' ? sorted.reverse() : sorted;
}

/** The charts whose name, ISO date or place hold every word of the filter. */
export function filterCharts(charts: readonly Chart[], filter: string): readonly Chart[] {
    return foldText(filter)
        .split(/[\s,]+/)
        .filter(Boolean)
        .reduce((kept, word) => kept.filter((chart) => foldedTextOf(chart).includes(word)), charts);
}
