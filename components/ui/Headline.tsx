import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column } from './Layout';
import { Text } from './Text';

/** A tab's big title and its quiet lead. */
export function Headline({ title, lead }: { title: string; lead?: string }): ReactNode {
    return (
        <Column gap="xs" style={styles.headline}>
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
                {title}
            </Text>
            {!!lead && <Text tone="reading">{lead}</Text>}
        </Column>
    );
}

const styles = StyleSheet.create({ headline: { paddingBottom: space.xs } });
