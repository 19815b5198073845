/** Things one above another, or side by side, with a gap from the theme. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface ColumnProps extends ViewProps {
    gap?: keyof typeof space | 'none';
    /** Takes the free room of its parent. */
    fill?: boolean;
    centred?: boolean;
}

export function Column({ gap = 'md', fill, centred, style, ...rest }: ColumnProps): ReactNode {
    return <View {...rest} style={[gaps[gap], fill && styles.fill, centred && styles.across, style]} />;
}

export function Inline({
    gap = 'sm',
    fill,
    centred,
    wrap,
    top,
    style,
    ...rest
}: ColumnProps & { wrap?: boolean; top?: boolean }): ReactNode {
    return (
        <View
            {...rest}
            style={[
                styles.inline,
                gaps[gap],
                fill && styles.fill,
                centred && styles.along,
                wrap && styles.wrap,
                top && styles.top,
                style,
            ]}
        />
    );
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
    inline: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    across: { alignItems: 'center' },
    along: { justifyContent: 'center' },
    wrap: { flexWrap: 'wrap' },
    top: { alignItems: 'flex-start' },
});
