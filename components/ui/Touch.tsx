import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacity, size } from '@/theme';

interface TouchProps extends Omit<PressableProps, 'style'> {
    label: string;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

/** In a browser, `Pressable` takes Space for a press on buttons only: on a switch, chip or tab it scrolls the page. */
const pressOnSpace = (onPress: () => void): object => ({
    onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return;
        event.preventDefault();
        if (!event.repeat) onPress();
    },
});

/** What every control is made of: a role, a label, room for a thumb, and a sign that it was pressed. */
export function Touch({ label, role = 'button', style, disabled, ...rest }: TouchProps): ReactNode {
    return (
        <Pressable
            {...rest}
            {...(Platform.OS === 'web' && role !== 'button' && !disabled && pressOnSpace(rest.onPress))}
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [styles.touch, style, pressed && styles.pressed, disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    touch: { minHeight: size.touch, minWidth: size.touch },
    pressed: { opacity: opacity.pressed },
    disabled: { opacity: opacity.disabled },
});
