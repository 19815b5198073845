import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { radius, space } from '@/theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
    const styles = useStyles();
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    track: { height: space.sm, borderRadius: radius.pill, backgroundColor: palette.chip, overflow: 'hidden' },
    done: { flex: 1, borderRadius: radius.pill, backgroundColor: palette.goldEdge },
}));
