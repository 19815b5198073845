/** Lists that may run to tens of thousands. */
import type { TFunction } from 'i18next';
import { countText } from '@/i18n/format';

const MOST_LISTED = 20;

/** The first few items, and how many more there are. */
export function shortList(t: TFunction, items: readonly (string | number)[], separator = ', '): string {
    const list = items.slice(0, MOST_LISTED).join(separator);
    return items.length > MOST_LISTED
        ? t('data.andMore', { list, number: countText(t, items.length - MOST_LISTED) })
        : list;
}
