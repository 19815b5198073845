import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { typography, type TextVariant } from '@/theme';

const TONES = ['text', 'reading', 'quiet', 'gold', 'lavender', 'error', 'success', 'onGold', 'onChosen'] as const;
export type Tone = (typeof TONES)[number];

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    tone?: Tone;
    centred?: boolean;
    /** Takes the free width of its row, and wraps there. */
    fill?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centred, fill, style, ...rest }: TextProps): ReactNode {
    const tones = useTones();
    return (
        <NativeText
            {...rest}
            style={[styles[variant], tones[tone], centred && styles.centred, fill && styles.fill, style]}
        />
    );
}

const styles = StyleSheet.create({ ...typography, centred: { textAlign: 'center' }, fill: { flex: 1 } });

const useTones = themedStyles((palette) => Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])));
