/** Fetches each language's long texts once. A load that failed is forgotten, so the next call tries again. */
import type { Language } from '@/records/settings';
import { createDictionary, type Dictionary } from './dictionary';

const IMPORTS = { en: () => import('./en/texts'), fr: () => import('./fr/texts') };

const loaded: Partial<Record<Language, Dictionary>> = {};

export function loadedDictionary(language: Language): Dictionary | undefined {
    return loaded[language];
}

export async function loadDictionary(language: Language): Promise<Dictionary> {
    const { TEXTS } = await IMPORTS[language]();
    return (loaded[language] ??= createDictionary(language, TEXTS));
}
