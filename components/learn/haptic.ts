import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tap, where the device can give one. Android's own touch feedback needs no permission to vibrate. */
export function tapLightly(): void {
    const tapping =
        Platform.OS === 'android'
            ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
            : impactAsync(ImpactFeedbackStyle.Light);
    tapping.catch(() => undefined);
}
