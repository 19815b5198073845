/** A chart as its screen shows it, and the lines that describe it in a shared file. */
import type { TFunction } from 'i18next';
import { housesOnDial } from '@/components/chart/chart-rings';
import { chartSummary } from '@/components/chart/chart-summary';
import type { WorkspaceValue } from '@/components/chart/workspace-context';
import { layOutDial, type DialModel } from '@/components/dial/dial-model';
import { DIAL_NAMES } from '@/i18n/format';
import { isCastFromMoment } from '@/records/chart';
import { writeOffset, writePlace } from '@/records/write-place';
import { dialSize } from '@/theme';

/** Its rings are coloured from the day palette. */
export type SharedChart = Pick<WorkspaceValue, 'chart' | 'horoscope' | 'rings' | 'view'>;

export const SIDE = dialSize.largest;

export function sharedDial({ horoscope, rings, view }: SharedChart): DialModel {
    return layOutDial({ side: SIDE, dial: view.dial, rings, ...housesOnDial(horoscope, view.houseView) });
}

/** When and where; then what a colleague needs to draw the same dial. */
export function captionLines(t: TFunction, { chart, horoscope, view }: SharedChart): string[] {
    const { lat, lon, placeName, utcOffsetMinutes } = chart;
    const { cuspsDeg, turned } = housesOnDial(horoscope, view.houseView);
    const details = [
        ...(isCastFromMoment(chart) ? [writeOffset(utcOffsetMinutes), placeName && writePlace({ lat, lon })] : []),
        t('share.dialName', { dial: DIAL_NAMES[view.dial] }),
        view.dial === 360 && cuspsDeg && housesText(t, { chart, horoscope }, turned ? view.houseView : undefined),
    ];
    return [chartSummary(t, chart), details.filter(Boolean).join(' · ')];
}

export function housesText(
    t: TFunction,
    { chart, horoscope }: Pick<SharedChart, 'chart' | 'horoscope'>,
    houseView?: SharedChart['view']['houseView'],
): string {
    const system = houseView ?? (horoscope.fellBackToEqual ? 'equal' : chart.houseSystem);
    return t('share.houses', { system: t(`names.houseSystem.${system}`) });
}
