import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While mounted, Android's back button calls this in place of leaving the screen. */
export function useEscape(onEscape: () => void): void {
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onEscape();
            return true;
        });
        return () => subscription.remove();
    }, [onEscape]);
}
