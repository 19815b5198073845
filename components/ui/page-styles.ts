/** A page's column: gutters of 24 on a tab, 16 on a data screen, and centred in a wide window. */
import { StyleSheet } from 'react-native';
import { size, space } from '@/theme';

const column = {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xxl,
} as const;

export const pageStyles = StyleSheet.create({
    tab: { ...column, paddingHorizontal: space.xl },
    data: { ...column, paddingHorizontal: space.lg },
});
