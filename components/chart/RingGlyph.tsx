import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph, Text } from '@/components/ui';
import type { DialPoint } from '@/hamburg/points';
import { space } from '@/theme';
import { useWorkspace } from './workspace-context';

/** A point's glyph in its ring's colour, followed by that ring's mark. */
export function RingGlyph({ point }: { point: DialPoint }): ReactNode {
    const ring = useWorkspace().rings.find(({ id }) => id === point.ring);
    return (
        <>
            <Glyph name={point.key} color={ring?.color} />
            {!!ring?.mark && (
                <Text variant="tiny" style={[styles.mark, { color: ring.color }]}>
                    {ring.mark}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({ mark: { paddingTop: space.md } });
