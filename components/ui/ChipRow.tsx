import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

interface ChipRowProps {
    label: string;
    /** The label is spoken but not shown. */
    bare?: boolean;
    /** One line that scrolls sideways, in place of wrapped lines. */
    scroll?: boolean;
    role?: 'group' | 'radiogroup';
    children: ReactNode;
}

export function ChipRow({ label, bare, scroll, role = 'group', children }: ChipRowProps): ReactNode {
    return (
        <View role={role} aria-label={label} style={styles.group}>
            {!bare && (
                <Text variant="label" tone="reading">
                    {label}
                </Text>
            )}
            {scroll ? (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.line}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={[styles.line, styles.wrapped]}>{children}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: space.xs },
    line: { flexDirection: 'row', columnGap: space.sm },
    wrapped: { flexWrap: 'wrap' },
});
