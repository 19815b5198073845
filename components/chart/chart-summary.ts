import type { TFunction } from 'i18next';
import { momentText } from '@/i18n/format';
import type { Chart } from '@/records/chart';
import { writeLatitude, writeLongitude } from '@/records/write-place';

/** The line under a chart's name: when and where. */
export function chartSummary(t: TFunction, chart: Chart): string {
    return `${momentText(t, chart)} · ${chart.placeName || `${writeLatitude(chart.lat)} ${writeLongitude(chart.lon)}`}`;
}
