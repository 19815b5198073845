/** The root of every route: it opens what the app needs, then shows the stack of screens. */
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAtlasPrefetch } from '@/components/places/use-atlas';
import { ToastHost } from '@/components/ui';
import { OrbitsContext } from '@/contexts/orbits';
import { usePalette } from '@/contexts/palette';
import { useServices } from '@/contexts/services';
import { SettingsContext } from '@/contexts/settings';
import { StoresContext, useStores } from '@/contexts/stores';
import { createOrbitLibrary } from '@/services/orbit-library';
import { useDictionaryPrefetch } from '@/hooks/use-dictionary';
import { FONT_FILES } from '@/theme/font-files';
import { DeadEnd } from './DeadEnd';
import { Look } from './Look';
import { useStartup } from './use-startup';

void preventAutoHideAsync();

export function AppShell(): ReactNode {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const { settings, stores, obstacle, retry } = useStartup();
    const ready = Boolean((fontsLoaded || fontError) && ((settings && stores) || obstacle));
    useEffect(() => {
        if (ready) hide();
    }, [ready]);

    return (
        <Look settings={settings}>
            {ready && settings && stores ? (
                <GestureHandlerRootView>
                    <SettingsContext value={settings}>
                        <StoresContext value={stores}>
                            <ToastHost>
                                <Screens />
                            </ToastHost>
                        </StoresContext>
                    </SettingsContext>
                </GestureHandlerRootView>
            ) : (
                ready &&
                obstacle && <DeadEnd reason={obstacle} onRetry={obstacle === 'unreadable' ? retry : undefined} />
            )}
        </Look>
    );
}

function Screens(): ReactNode {
    useDictionaryPrefetch();
    useAtlasPrefetch();
    const services = useServices();
    const { smallBodyCache } = useStores();
    const { page } = usePalette();
    const [orbitLibrary] = useState(() => createOrbitLibrary(services, smallBodyCache));
    return (
        <OrbitsContext value={orbitLibrary}>
            <BottomSheetModalProvider>
                <Stack
                    screenOptions={{
                        headerShown: false,
                        // From iOS 26 a swipe to the right anywhere goes back, which would compete with a drag on a dial or a graph.
                        fullScreenGestureEnabled: false,
                        contentStyle: { backgroundColor: page },
                    }}
                />
            </BottomSheetModalProvider>
        </OrbitsContext>
    );
}
