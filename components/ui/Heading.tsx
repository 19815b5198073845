import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

/** The small spaced capitals over a card or a list. */
export function Heading({ children }: { children: string }): ReactNode {
    return (
        <Text role="heading" aria-level={2} variant="capitals" tone="quiet" style={styles.heading}>
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm, paddingHorizontal: space.xs, flexShrink: 1 } });
