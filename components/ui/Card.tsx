import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { radius, space } from '@/theme';
import { Heading } from './Heading';
import { Column } from './Layout';

/** A round card, with its label in capitals above it if it has one. */
export function Card({ label, style, ...rest }: ViewProps & { label?: string }): ReactNode {
    const styles = useStyles();
    const card = <View {...rest} style={[styles.card, style]} />;
    if (!label) return card;
    return (
        <Column gap="sm">
            <Heading>{label}</Heading>
            {card}
        </Column>
    );
}

const useStyles = themedStyles((palette) => ({
    card: { backgroundColor: palette.card, borderRadius: radius.card, padding: space.lg, gap: space.md },
}));
