import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { radius, size, space } from '@/theme';
import { Text } from './Text';

interface TimelineItemProps {
    /** Leave it out for a further entry of the date above. */
    date?: string;
    /** Fills the dot in gold. */
    marked?: boolean;
    children: ReactNode;
}

/** A dated entry on a rail. Stack them with no gap, so that the rail runs on. */
export function TimelineItem({ date, marked, children }: TimelineItemProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.item}>
            {!!date && (
                <>
                    <View style={[styles.dot, marked && styles.marked]} />
                    <Text variant="capitals" tone={marked ? 'gold' : 'quiet'}>
                        {date}
                    </Text>
                </>
            )}
            {children}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    item: {
        marginLeft: size.dot / 2,
        paddingLeft: space.lg,
        paddingBottom: space.lg,
        gap: space.sm,
        borderLeftWidth: size.line,
        borderLeftColor: palette.chip,
    },
    dot: {
        position: 'absolute',
        top: space.xs,
        left: -(size.dot + size.line) / 2,
        width: size.dot,
        height: size.dot,
        borderRadius: radius.pill,
        borderWidth: size.line,
        borderColor: palette.edge,
        backgroundColor: palette.page,
    },
    marked: { borderColor: palette.goldEdge, backgroundColor: palette.goldFill[0] },
}));
