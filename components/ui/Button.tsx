import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { themedStyles, usePalette } from '@/contexts/palette';
import { radius, size, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const TONES = { main: 'onGold', second: 'text', third: 'gold', danger: 'error' } as const;

interface ButtonProps {
    label: string;
    onPress: () => void;
    /** One gold `main` button a screen; `second` is a clear pill, `third` gold capitals. */
    kind?: keyof typeof TONES;
    icon?: IconName;
    disabled?: boolean;
}

export function Button({ label, onPress, kind = 'main', icon, disabled }: ButtonProps): ReactNode {
    const styles = useStyles();
    const { goldFill } = usePalette();
    return (
        <Touch
            label={label}
            onPress={onPress}
            disabled={disabled}
            style={[styles.button, kind !== 'third' && styles.pill, styles[kind]]}
        >
            {kind === 'main' && (
                <LinearGradient colors={goldFill} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
            )}
            {icon && <Icon name={icon} tone={TONES[kind]} size={kind === 'third' ? size.smallIcon : size.icon} />}
            <Text
                variant={kind === 'third' ? 'capitals' : 'strong'}
                tone={TONES[kind]}
                centred={kind !== 'third'}
                style={styles.label}
            >
                {label}
            </Text>
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm, maxWidth: '100%' },
    pill: {
        minHeight: size.field,
        paddingHorizontal: space.xl,
        paddingVertical: space.sm,
        borderRadius: radius.pill,
        borderWidth: size.line,
        overflow: 'hidden',
    },
    main: { minHeight: size.button, borderColor: palette.goldEdge, backgroundColor: palette.goldFill[0] },
    second: { borderColor: palette.edge },
    danger: { borderColor: palette.error },
    third: { alignSelf: 'flex-start' },
    label: { flexShrink: 1 },
}));
