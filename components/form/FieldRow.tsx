import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components/ui';
import { size } from '@/theme';

/** Fields side by side, or one above another where they would be too narrow. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
    return (
        <Inline gap="md" wrap top>
            {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
        </Inline>
    );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: size.narrowField } });
