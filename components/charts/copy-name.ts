import type { TFunction } from 'i18next';
import { LIMITS } from '@/records/limits';

/** `Ada (copy)`, with the name cut short where it leaves no room. */
export function copyName(t: TFunction, name: string): string {
    const room = LIMITS.name.max - t('charts.copyName', { name: '' }).length;
    return t('charts.copyName', { name: [...name].slice(0, room).join('') });
}
