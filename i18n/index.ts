/** The interface strings, a file for each topic and language. The dictionary's texts are in content/. */
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/records/settings';
import * as en from './en';
import { countText } from './format';
import * as fr from './fr';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

function translatorFor(lng: Language, translation: typeof en): i18n {
    const translator = createInstance();
    // Takes the place of i18next's formatter, which needs `Intl`.
    translator.use({
        type: 'formatter',
        format: (value: unknown, _format: unknown, _lng: unknown, slot: { interpolationkey: string }) =>
            slot.interpolationkey === 'count' ? countText(translator.t, Number(value)) : value,
    });
    // React escapes what it shows; files that hold users' text escape it where they are written.
    void translator.init({
        lng,
        resources: { [lng]: { translation } },
        initAsync: false,
        interpolation: { escapeValue: false, alwaysFormat: true },
    });
    return translator;
}

export const TRANSLATORS: Record<Language, i18n> = { en: translatorFor('en', en), fr: translatorFor('fr', fr) };
