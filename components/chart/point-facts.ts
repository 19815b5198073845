/** What is known of one point of a chart, as labelled figures: for its row, its sheet and the copied table. */
import type { TFunction } from 'i18next';
import { formatAngle, formatWithin } from '@/hamburg/degrees';
import type { Dial } from '@/hamburg/dials';
import { antiscionDeg, houseOf } from '@/hamburg/houses';
import type { Position } from '@/hamburg/points';
import { longitudeText, numberText } from '@/i18n/format';

export const FACT_NAMES = ['zodiac', 'longitude', 'dial', 'house', 'speed', 'antiscion'] as const;

/** A figure that the chart does not have is empty. */
export type PointFacts = Record<(typeof FACT_NAMES)[number], string>;

export const isRetrograde = ({ speedDegPerDay = 0 }: Position): boolean => speedDegPerDay < 0;

export function pointFacts(t: TFunction, point: Position, dial: Dial, cuspsDeg?: readonly number[]): PointFacts {
    const { lonDeg, speedDegPerDay } = point;
    return {
        zodiac: longitudeText(t, lonDeg) + (isRetrograde(point) ? ` ${t('names.retrogradeMark')}` : ''),
        longitude: numberText(t, Math.min(lonDeg, 359.99999), 5),
        dial: formatWithin(lonDeg, dial),
        house: cuspsDeg ? String(houseOf(lonDeg, cuspsDeg)) : '',
        speed: speedDegPerDay ? formatAngle(speedDegPerDay) : '',
        antiscion: longitudeText(t, antiscionDeg(lonDeg)),
    };
}
