import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { radius, size, space, type GlyphName } from '@/theme';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Tile } from './Tile';
import { Touch } from './Touch';

interface ResultRowProps {
    glyphs?: readonly GlyphName[];
    icon?: IconName;
    title: string;
    detail?: string;
    /** The key figure at the end: an orb, a degree. */
    figure?: string;
    /** Leave it out for a row that opens something else. */
    unfolded?: boolean;
    onPress: () => void;
    /** The meaning, shown while the row is unfolded. */
    children?: ReactNode;
}

export function ResultRow({
    glyphs,
    icon,
    title,
    detail,
    figure,
    unfolded,
    onPress,
    children,
}: ResultRowProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.row, unfolded && styles.unfolded]}>
            <Touch
                label={[title, detail, figure].filter(Boolean).join(', ')}
                aria-expanded={unfolded}
                onPress={onPress}
                style={styles.head}
            >
                <Tile glyphs={glyphs} icon={icon} />
                <Column gap="none" fill>
                    <Text variant="label">{title}</Text>
                    {!!detail && (
                        <Text variant="small" tone="quiet">
                            {detail}
                        </Text>
                    )}
                </Column>
                {!!figure && (
                    <Text variant="figure" tone={unfolded ? 'gold' : 'reading'}>
                        {figure}
                    </Text>
                )}
            </Touch>
            {unfolded && <View style={styles.meaning}>{children}</View>}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    row: { borderRadius: radius.row, borderWidth: size.line, borderColor: palette.card, backgroundColor: palette.card },
    unfolded: { borderColor: palette.gold },
    head: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm, paddingRight: space.lg },
    meaning: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md, paddingTop: space.xs },
}));
