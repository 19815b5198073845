import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';
import { themedStyles, usePalette } from '@/contexts/palette';
import { font, radius, size, space, typography, type Palette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
    label: string;
    /** The label is spoken but not shown: search boxes. */
    bare?: boolean;
    hint?: string;
    /** Replaces the hint. */
    error?: string;
    icon?: IconName;
    /** A control at the end of the box. */
    accessory?: ReactNode;
    /** Takes the free width of its row. */
    fill?: boolean;
    centred?: boolean;
    ref?: Ref<TextInput>;
}

/** A labelled text box, with a line under it for a hint or an error. */
export function Field({
    label,
    bare,
    hint,
    error,
    icon,
    accessory,
    fill,
    centred,
    onFocus,
    onBlur,
    ...input
}: FieldProps): ReactNode {
    const styles = useStyles();
    const palette = usePalette();
    const [focused, setFocused] = useState(false);
    return (
        <Column gap="xs" fill={fill}>
            {!bare && (
                <Text variant="label" tone="reading">
                    {label}
                </Text>
            )}
            <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
                {icon && <Icon name={icon} />}
                <TextInput
                    aria-label={label}
                    aria-invalid={!!error}
                    autoCorrect={!!input.multiline}
                    placeholderTextColor={palette.quiet}
                    selectionColor={palette.lavender}
                    keyboardAppearance={palette.mode === 'night' ? 'dark' : 'light'}
                    {...input}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, input.multiline && styles.area, centred && styles.centred]}
                />
                {accessory}
            </View>
            {error ? (
                <Text role="alert" variant="small" tone="error">
                    {error}
                </Text>
            ) : (
                !!hint && (
                    <Text variant="small" tone="quiet">
                        {hint}
                    </Text>
                )
            )}
        </Column>
    );
}

/** The frame of a field, and of any control that must look like one. */
export const fieldBox = (palette: Palette): ViewStyle => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.field,
    borderWidth: size.line,
    borderColor: palette.edge,
    backgroundColor: palette.sheet,
});

const useStyles = themedStyles((palette) => ({
    box: {
        ...fieldBox(palette),
        paddingLeft: space.md,
    },
    focused: { borderColor: palette.gold, outlineColor: palette.gold, outlineStyle: 'solid', outlineWidth: size.line },
    wrong: { borderColor: palette.error, outlineColor: palette.error },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: size.touch,
        paddingRight: space.md,
        paddingVertical: space.sm,
        color: palette.text,
        fontFamily: font.sans,
        fontSize: typography.body.fontSize,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    area: { minHeight: size.textArea, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
    centred: { textAlign: 'center', fontFamily: font.sansBold, fontVariant: ['tabular-nums'] },
}));
