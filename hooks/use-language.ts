import { useTranslation } from 'react-i18next';
import type { Language } from '@/records/settings';

/** The language in force: the chosen one, else the device's. */
export function useLanguage(): Language {
    return useTranslation().i18n.language as Language;
}
