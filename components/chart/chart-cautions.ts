import type { TFunction } from 'i18next';
import type { Horoscope } from '@/hamburg/horoscope';
import type { Chart } from '@/records/chart';

/** What a chart lacks, or has in place of what was asked for: on its screen and in its shared reading. */
export function chartCautions(t: TFunction, chart: Chart, { fellBackToEqual }: Horoscope): string[] {
    return [
        chart.timeUnknown ? t(chart.kind === 'return' ? 'returns.chartTimeUnknown' : 'chart.timeUnknown') : '',
        fellBackToEqual ? t('chart.highLatitude', { system: t(`names.houseSystem.${chart.houseSystem}`) }) : '',
    ].filter(Boolean);
}
