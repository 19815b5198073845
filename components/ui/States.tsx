/** What a screen shows when it has nothing, or nothing yet. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '@/contexts/palette';
import { size, space } from '@/theme';
import { Emblem } from './Emblem';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Tile } from './Tile';

interface EmptyStateProps {
    title: string;
    /** What to do next. */
    text: string;
    /** Without one, the emblem shows: for a whole empty screen. */
    icon?: IconName;
    children?: ReactNode;
}

export function EmptyState({ title, text, icon, children }: EmptyStateProps): ReactNode {
    return (
        <Column centred style={styles.state}>
            {icon ? <Tile icon={icon} /> : <Emblem />}
            <Text role="heading" aria-level={2} variant={icon ? 'name' : 'title'} centred>
                {title}
            </Text>
            <Text variant={icon ? 'small' : 'body'} tone="reading" centred>
                {text}
            </Text>
            {children && <Column style={styles.actions}>{children}</Column>}
        </Column>
    );
}

export function Loading({ text }: { text?: string }): ReactNode {
    const { t } = useTranslation();
    return (
        <Column centred style={styles.state}>
            <ActivityIndicator aria-label={text ?? t('common.loading')} color={usePalette().gold} />
            {!!text && (
                <Text variant="small" tone="quiet" centred>
                    {text}
                </Text>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    state: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: size.dialog,
        paddingVertical: space.xl,
        paddingHorizontal: space.sm,
    },
    actions: { paddingTop: space.md, maxWidth: '100%' },
});
