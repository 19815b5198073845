/** Counts and lists that may run to tens of thousands. */
import type { TFunction } from 'i18next';

const MOST_LISTED = 20;

/** `50,000`. */
export function countText(t: TFunction, count: number): string {
    return String(count).replace(/\B(?=(\d{3})+$)/g, t('data.thousandsMark'));
}

/** The values of a plural string: `count` chooses its form, and `number` is what it shows. */
export function counted(t: TFunction, count: number): { count: number; number: string } {
    return { count, number: countText(t, count) };
}

/** The first few items, and how many more there are. */
export function shortList(t: TFunction, items: readonly (string | number)[], separator = ', '): string {
    const list = items.slice(0, MOST_LISTED).join(separator);
    return items.length > MOST_LISTED
        ? t('data.andMore', { list, number: countText(t, items.length - MOST_LISTED) })
        : list;
}
