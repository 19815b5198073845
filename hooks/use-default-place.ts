import { useCalendars } from 'expo-localization';
import { useSettings } from '@/contexts/settings';
import type { Place } from '@/records/place';
import { suggestPlace } from '@/services/atlas/suggest-place';
import { useLanguage } from './use-language';

/** The default location: the chosen one, else the town that stands for the device's zone. */
export function useDefaultPlace(): Place {
    const { defaultPlace } = useSettings();
    const [{ timeZone }] = useCalendars();
    const language = useLanguage();
    return defaultPlace ?? suggestPlace(timeZone, language);
}
