import type { DateOrder } from '@/records/read-date';
import type { Language } from '@/records/settings';

const DAY_FIRST_ENGLISH = ['GB', 'IE', 'AU', 'NZ', 'IN'];

/** How this user means `03/04/1990`. Many devices abroad are set to American English, so the zone must agree. */
export function dateOrderOf(language: Language, regionCode: string | null, timeZone: string | null): DateOrder {
    if (language === 'fr' || DAY_FIRST_ENGLISH.includes(regionCode ?? '')) return 'day-first';
    return regionCode === 'US' && timeZone?.startsWith('America/') ? 'month-first' : 'unsettled';
}
