/** Gives everything under it the palette and the language that the settings, or else the device, ask for. */
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { PaletteContext } from '@/contexts/palette';
import { TRANSLATORS } from '@/i18n';
import { DEFAULT_SETTINGS, LANGUAGES } from '@/records/settings';
import type { SettingsStore } from '@/services/storage/settings-store';
import { DAY, NIGHT } from '@/theme';

const UNOPENED = { get: () => DEFAULT_SETTINGS, subscribe: () => () => undefined };

export function Look({ settings, children }: { settings?: SettingsStore; children: ReactNode }): ReactNode {
    const { subscribe, get } = settings ?? UNOPENED;
    const { theme, lang } = useSyncExternalStore(subscribe, get);
    const deviceIsDark = useColorScheme() === 'dark';
    const [deviceLanguage = 'en'] = useLocales().flatMap(({ languageCode }) =>
        LANGUAGES.filter((code) => code === languageCode),
    );
    const palette = theme === 'night' || (theme === 'system' && deviceIsDark) ? NIGHT : DAY;
    const language = lang ?? deviceLanguage;

    useEffect(() => {
        void setBackgroundColorAsync(palette.page);
        if (Platform.OS !== 'web') return;
        document.documentElement.lang = language;
        document.documentElement.style.colorScheme = palette === NIGHT ? 'dark' : 'light';
    }, [palette, language]);

    return (
        <I18nextProvider i18n={TRANSLATORS[language]}>
            <PaletteContext value={palette}>
                <StatusBar style={palette === NIGHT ? 'light' : 'dark'} />
                {children}
            </PaletteContext>
        </I18nextProvider>
    );
}
