import type { TFunction } from 'i18next';

/** `1 h 20 min 4 s`, without its empty parts. */
export function durationText(t: TFunction, seconds: number): string {
    const parts = [
        ['hours', Math.floor(seconds / 3600)],
        ['minutes', Math.floor(seconds / 60) % 60],
        ['seconds', seconds % 60],
    ] as const;
    return parts.flatMap(([unit, number]) => (number ? t(`rectification.duration.${unit}`, { number }) : [])).join(' ');
}

/** How far a tried time is from the recorded one. */
export function shiftText(t: TFunction, seconds: number): string {
    if (seconds === 0) return t('rectification.recorded');
    return (seconds < 0 ? '−' : '+') + durationText(t, Math.abs(seconds));
}
