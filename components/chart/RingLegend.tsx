import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Text } from '@/components/ui';
import { radius, size } from '@/theme';
import { useWorkspace } from './workspace-context';

/** Names the rings, from the innermost out, when there are several. */
export function RingLegend(): ReactNode {
    const { rings } = useWorkspace();
    if (rings.length < 2) return null;
    return (
        <Inline centred wrap>
            {rings.map(({ id, label, mark, color }) => (
                <Inline key={id} gap="xs" style={styles.shrink}>
                    <View style={[styles.dot, { backgroundColor: color }]} />
                    <Text variant="caption" tone="reading" numberOfLines={1} style={styles.shrink}>
                        {mark ? `${mark} · ${label}` : label}
                    </Text>
                </Inline>
            ))}
        </Inline>
    );
}

const styles = StyleSheet.create({
    shrink: { flexShrink: 1 },
    dot: { width: size.dot, height: size.dot, borderRadius: radius.pill },
});
