/** The place that serves until the user chooses one. It needs neither the atlas nor a permission. */
import type { Language } from '@/records/settings';
import { canonicalZone } from '@/records/zone-history';
import type { FoundPlace } from '@/services/place-lookup';
import { nameIn, type ZoneTowns } from './format';

/** The Royal Observatory, at 51°28′39″ N. */
const GREENWICH: FoundPlace = { name: 'Greenwich', lat: 51.4775, lon: 0, timeZone: 'Etc/UTC', utcOffsetMinutes: 0 };

/** The town that stands for the device's zone. A zone without one, such as UTC, gives Greenwich. */
export function suggestPlace(deviceZone: string | null | undefined, lang: Language): FoundPlace {
    const towns: ZoneTowns = require('@/assets/places/zone-towns.json');
    const timeZone = canonicalZone(deviceZone);
    if (!timeZone || !towns[timeZone]) return GREENWICH;
    const [names, lat, lon, utcOffsetMinutes] = towns[timeZone];
    return { name: nameIn(lang, names.split('|')), lat, lon, timeZone, utcOffsetMinutes };
}
