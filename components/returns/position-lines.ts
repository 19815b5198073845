import type { TFunction } from 'i18next';
import { isAngle, trackOf, type CastPoint } from '@/hamburg/tracks';
import { longitudeText, pointName } from '@/i18n/format';
import { jdUtOf, type Chart } from '@/records/chart';

/** `Ascendant 2°28′ Libra`, for each of these points that the chart has. */
export function positionLines(t: TFunction, chart: Chart, keys: readonly CastPoint[]): string[] {
    return keys
        .filter((key) => !(chart.timeUnknown && isAngle(key)))
        .map((key) => `${pointName(t, key)} ${longitudeText(t, trackOf(key, chart)(jdUtOf(chart)), 'minute')}`);
}
