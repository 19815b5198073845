/** The dictionary, for screens. On a phone it is part of the app; a browser has to fetch it. */
import { useEffect, useSyncExternalStore } from 'react';
import type { Dictionary } from '@/content/dictionary';
import { loadDictionary, loadedDictionary } from '@/content/load';
import { LANGUAGES, type Language } from '@/records/settings';
import { createSubscribers } from '@/services/storage/subscribers';
import { useLanguage } from './use-language';

const RETRY_MS = 15_000;

const { subscribe, notify } = createSubscribers<void>();
const failures = new Set<Language>();

function load(language: Language): void {
    if (loadedDictionary(language)) return;
    void loadDictionary(language)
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
    useEffect(() => load(language), [language]);
    const retry = (): void => {
        failures.delete(language);
        notify();
        load(language);
    };
    return { dictionary, failed: failed && !dictionary, retry };
}

/** Fetches both languages once the first screen is drawn, and again until it has them, so that they serve offline. */
export function useDictionaryPrefetch(): void {
    useEffect(() => {
        const loadAll = (): void => LANGUAGES.forEach(load);
        // Safari has no idle callback.
        (globalThis.requestIdleCallback ?? requestAnimationFrame)(loadAll);
        const timer = setInterval(loadAll, RETRY_MS);
        const stopWhenLoaded = (): void => {
            if (LANGUAGES.every(loadedDictionary)) clearInterval(timer);
        };
        stopWhenLoaded();
        const unsubscribe = subscribe(stopWhenLoaded);
        return () => {
            unsubscribe();
            clearInterval(timer);
        };
    }, []);
}
