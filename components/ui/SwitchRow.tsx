import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { radius, size, space } from '@/theme';
import { Column } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface SwitchRowProps {
    label: string;
    detail?: string;
    value: boolean;
    onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactNode {
    const styles = useStyles();
    return (
        <Touch
            role="switch"
            label={label}
            accessibilityHint={detail}
            aria-checked={value}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <Column gap="none" fill>
                <Text>{label}</Text>
                {!!detail && (
                    <Text variant="small" tone="quiet">
                        {detail}
                    </Text>
                )}
            </Column>
            <View style={[styles.track, value && styles.trackOn]}>
                <View style={[styles.thumb, value && styles.thumbOn]} />
            </View>
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    track: {
        width: size.button,
        padding: space.xs,
        borderRadius: radius.pill,
        borderWidth: size.line,
        borderColor: palette.edge,
        backgroundColor: palette.raised,
    },
    trackOn: { alignItems: 'flex-end', borderColor: palette.goldEdge, backgroundColor: palette.goldFill[0] },
    thumb: { width: size.icon, height: size.icon, borderRadius: radius.pill, backgroundColor: palette.edge },
    thumbOn: { backgroundColor: palette.onGold },
}));
