/** A browser's back button, a reload and a closed tab all pass the router's own guard by. */
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** While `active`, going back calls `onBack` in its place, and the browser asks before it drops the page. */
export function useBrowserGuard(active: boolean, onBack: () => void): void {
    const guarding = useIsFocused() && active && process.env.EXPO_OS === 'web';
    const goBack = useEffectEvent(onBack);
    useEffect(() => {
        if (!guarding) return;
        const listening = new AbortController();
        const { signal } = listening;
        const onNavigate = (event: NavigateEvent): void => {
            if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
            event.preventDefault();
            goBack();
        };
        window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
        window.navigation?.addEventListener('navigate', onNavigate, { signal });
        return () => listening.abort();
    }, [guarding]);
}
