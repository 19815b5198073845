import type { TFunction } from 'i18next';
import { momentText } from '@/i18n/format';
import { isInvalidGroup, type Chart } from '@/records/chart';
import { writePlace } from '@/records/write-place';

/** The line under a chart's name: when and where. */
export function chartSummary(t: TFunction, chart: Chart): string {
    if (isInvalidGroup(chart)) return t('groups.invalid.title');
    if (chart.kind === 'group')
        return t('groups.summary', {
            mode: t(`groups.mode.${chart.groupMode ?? 'composite'}`),
            members: chart.memberIds.length,
        });
    if (chart.kind === 'custom')
        return t('charts.typedPoints', { count: Object.keys(chart.customPositions ?? {}).length });
    return `${momentText(t, chart)} · ${writePlace({ ...chart, name: chart.placeName })}`;
}
