import type { TFunction } from 'i18next';
import { LIMITS } from '@/records/limits';
import { fittedName } from '@/records/moment-chart';

/** `Alpha (copy)`, with the name cut short where it leaves no room. */
export function copyName(
    t: TFunction,
    name: string,
    wording: 'charts.copyName' | 'rectification.copyName' = 'charts.copyName',
): string {
    const room = LIMITS.name.max - t(wording, { name: '' }).length;
    return t(wording, { name: fittedName(name, room) });
}
