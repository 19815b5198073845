/** The dictionary, for screens. On a phone it is part of the app; a browser has to fetch it. */
import { useEffect, useSyncExternalStore } from 'react';
import type { Dictionary } from '@/content/dictionary';
import { loadDictionary, loadedDictionary } from '@/content/load';
import { LANGUAGES, type Language } from '@/records/settings';
import { createSubscribers } from '@/services/subscribers';
import { useLanguage } from './use-language';
import { usePrefetch } from './use-prefetch';

const { subscribe, notify } = createSubscribers<void>();
const failures = new Set<Language>();

async function load(language: Language): Promise<void> {
    if (loadedDictionary(language)) return;
    await loadDictionary(language)
        .catch(() => failures.add(language))
        .then(() => notify());
}

interface DictionaryState {
    /** In the language in force; absent until it has arrived. */
    dictionary?: Dictionary;
    failed: boolean;
    retry: () => void;
}

export function useDictionary(): DictionaryState {
    const language = useLanguage();
    const dictionary = useSyncExternalStore(subscribe, () => loadedDictionary(language));
    const failed = useSyncExternalStore(subscribe, () => failures.has(language));
    useEffect(() => void load(language), [language]);
    const retry = (): void => {
        failures.delete(language);
        notify();
        void load(language);
    };
    return { dictionary, failed: failed && !dictionary, retry };
}

async function loadAll(): Promise<void> {
    await Promise.all(LANGUAGES.map(load));
    if (!LANGUAGES.every(loadedDictionary)) throw new Error('A dictionary could not be fetched');
}

/** Fetches both languages once the first screen is drawn. */
export function useDictionaryPrefetch(): void {
    usePrefetch(loadAll);
}
