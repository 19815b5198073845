import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '@/theme';
import { pageStyles } from './page-styles';

interface ListProps<T> extends Omit<FlatListProps<T>, 'ListHeaderComponent'> {
    /** The gutters of the screen that it fills. Leave it out in a chart's sub-tab, which scrolls with the dial. */
    page?: keyof typeof pageStyles;
    /** What scrolls away above the rows. */
    header?: ReactNode;
    /** No gap between rows: tables and timelines. */
    flush?: boolean;
}

/** Rows of any number: only those near the screen are drawn. */
export function List<T>({ page, header, flush, ...list }: ListProps<T>): ReactNode {
    return (
        <FlatList
            keyboardShouldPersistTaps="handled"
            initialNumToRender={page ? 8 : 4}
            maxToRenderPerBatch={8}
            windowSize={5}
            ListHeaderComponent={
                header ? <View style={[styles.header, !page && styles.close]}>{header}</View> : undefined
            }
            ItemSeparatorComponent={flush ? undefined : Gap}
            contentContainerStyle={page && pageStyles[page]}
            {...list}
        />
    );
}

function Gap(): ReactNode {
    return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
    header: { gap: space.lg, paddingBottom: space.lg },
    close: { gap: space.sm, paddingBottom: space.sm },
    gap: { height: space.sm },
});
