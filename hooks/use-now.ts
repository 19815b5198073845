import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { jdFromUnixMs } from '@/astronomy/calendar';
import { useServices } from '@/contexts/services';

/** A screen comes forward just after it is first drawn, which must not draw it again. */
const FRESH_MS = 2000;

/** The Julian day, in UT, at which this screen last came forward. It stands still while the user reads. */
export function useNow(): number {
    const { now } = useServices();
    const [nowMs, setNowMs] = useState(now);
    useFocusEffect(
        useCallback(() => {
            const refresh = (): void => {
                const latestMs = now();
                setNowMs((shownMs) => (Math.abs(latestMs - shownMs) < FRESH_MS ? shownMs : latestMs));
            };
            refresh();
            const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
            return () => subscription.remove();
        }, [now]),
    );
    return jdFromUnixMs(nowMs);
}
