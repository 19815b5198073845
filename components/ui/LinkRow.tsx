import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text, type Tone } from './Text';
import { Tile } from './Tile';
import { Touch } from './Touch';

interface LinkRowProps {
    label: string;
    detail?: string;
    icon?: IconName;
    tone?: Tone;
    onPress: () => void;
}

/** A row of a card or a sheet that leads somewhere. */
export function LinkRow({ label, detail, icon, tone, onPress }: LinkRowProps): ReactNode {
    return (
        <Touch label={label} accessibilityHint={detail} onPress={onPress} style={styles.row}>
            {icon && <Tile icon={icon} />}
            <Column gap="none" fill>
                <Text variant="strong" tone={tone}>
                    {label}
                </Text>
                {!!detail && (
                    <Text variant="small" tone="quiet">
                        {detail}
                    </Text>
                )}
            </Column>
            <Icon name="chevron-right" />
        </Touch>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
