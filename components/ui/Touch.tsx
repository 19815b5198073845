import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacity, size } from '@/theme';

interface TouchProps extends Omit<PressableProps, 'style'> {
    label: string;
    style?: StyleProp<ViewStyle>;
}

/** What every control is made of: a role, a label, room for a thumb, and a sign that it was pressed. */
export function Touch({ label, role = 'button', style, disabled, ...rest }: TouchProps): ReactNode {
    return (
        <Pressable
            {...rest}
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
