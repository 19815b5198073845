import type { TFunction } from 'i18next';

/** Each with the hour that ends it. */
const PARTS_OF_DAY = [
    ['pastMidnight', 1],
    ['morning', 12],
    ['pastNoon', 13],
    ['afternoon', 18],
] as const;

/** `14:30`, with the seconds when there are any. */
export const writeTime = (time: string): string => time.replace(/:00$/, '');

/** `2:30 in the afternoon`, so that a forgotten "pm" shows. */
export function timeInWords(t: TFunction, time: string): string {
    if (time === '00:00:00') return t('form.time.midnight');
    if (time === '12:00:00') return t('form.time.noon');
    const hour = parseInt(time, 10);
    const part = PARTS_OF_DAY.find(([, endHour]) => hour < endHour)?.[0] ?? 'evening';
    return t(`form.time.${part}`, { time: `${hour > 12 ? hour - 12 : hour}${writeTime(time).slice(2)}` });
}
