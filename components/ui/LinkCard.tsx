import type { ReactNode } from 'react';
import { themedStyles } from '@/contexts/palette';
import { radius, space } from '@/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface LinkCardProps {
    picture: ReactNode;
    title: string;
    lines: readonly string[];
    /** Further lines, in gold. */
    highlights?: readonly string[];
    onPress: () => void;
}

/** A card with a picture and a few lines, that leads somewhere. */
export function LinkCard({ picture, title, lines, highlights = [], onPress }: LinkCardProps): ReactNode {
    const styles = useStyles();
    return (
        <Touch label={[title, ...lines, ...highlights].join(', ')} onPress={onPress} style={styles.card}>
            {picture}
            <Column gap="none" fill>
                <Text variant="name">{title}</Text>
                {lines.map((line) => (
                    <Text key={line} variant="small" tone="reading">
                        {line}
                    </Text>
                ))}
                {highlights.map((line) => (
                    <Text key={line} variant="label" tone="gold">
                        {line}
                    </Text>
                ))}
            </Column>
            <Icon name="chevron-right" />
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.md,
        borderRadius: radius.row,
        backgroundColor: palette.card,
    },
}));
