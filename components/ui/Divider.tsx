import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { size } from '@/theme';

export function Divider(): ReactNode {
    return <View style={useStyles().line} />;
}

const useStyles = themedStyles((palette) => ({ line: { height: size.line, backgroundColor: palette.hairline } }));
