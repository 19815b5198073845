import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, usePalette } from '@/contexts/palette';
import { radius, size, space, type GlyphName } from '@/theme';
import { Glyph } from './Glyph';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface ChipProps {
    label: string;
    onPress: () => void;
    /** A `radio` is one of a `Choice`; a `button` has no state. */
    role?: 'checkbox' | 'radio' | 'button';
    chosen?: boolean;
    glyph?: GlyphName;
    /** Shows the glyph alone; the label is still spoken. */
    glyphOnly?: boolean;
    /** Shares the width of its row with the others, however narrow. */
    fill?: boolean;
}

/** Its touch area is taller than its pill, so rows of chips need no gap between them: see `ChipRow`. */
export function Chip({
    label,
    role = 'checkbox',
    chosen = false,
    glyph,
    glyphOnly,
    fill,
    onPress,
}: ChipProps): ReactNode {
    const styles = useStyles();
    const { onChosen } = usePalette();
    return (
        <Touch
            onPress={onPress}
            label={label}
            role={role}
            aria-checked={role === 'button' ? undefined : chosen}
            style={[styles.touch, fill && styles.fill]}
        >
            <View style={[styles.pill, glyphOnly && styles.round, fill && styles.tight, chosen && styles.chosen]}>
                {glyph && <Glyph name={glyph} color={chosen ? onChosen : undefined} />}
                {!glyphOnly && (
                    <Text variant="label" tone={chosen ? 'onChosen' : 'reading'} style={styles.label}>
                        {label}
                    </Text>
                )}
                {role === 'checkbox' && !glyphOnly && (
                    <Icon name={chosen ? 'check' : 'plus'} tone={chosen ? 'onChosen' : 'quiet'} size={size.smallIcon} />
                )}
            </View>
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    touch: { paddingVertical: space.xs, maxWidth: '100%' },
    pill: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        paddingHorizontal: space.md,
        borderRadius: radius.pill,
        borderWidth: size.line,
        borderColor: palette.chip,
        backgroundColor: palette.chip,
    },
    fill: { flexGrow: 1 },
    tight: { paddingHorizontal: space.xs },
    round: { paddingHorizontal: space.sm },
    chosen: { backgroundColor: palette.chosen, borderColor: palette.lavender },
    label: { flexShrink: 1 },
}));
