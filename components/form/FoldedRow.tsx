import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Text, Tile, Touch, type IconName } from '@/components/ui';
import { space } from '@/theme';

interface FoldedRowProps {
    icon: IconName;
    label: string;
    /** What is chosen, in words. */
    value: string;
    unfolded: boolean;
    onToggle: () => void;
    children: ReactNode;
}

/** One row that names a choice, and unfolds the controls that change it. */
export function FoldedRow({ icon, label, value, unfolded, onToggle, children }: FoldedRowProps): ReactNode {
    return (
        <Column>
            <Touch label={`${label}, ${value}`} aria-expanded={unfolded} onPress={onToggle} style={styles.row}>
                <Tile icon={icon} />
                <Column gap="none" fill>
                    <Text variant="caption" tone="quiet">
                        {label}
                    </Text>
                    <Text variant="label" numberOfLines={2}>
                        {value}
                    </Text>
                </Column>
                <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} />
            </Touch>
            {unfolded && children}
        </Column>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
