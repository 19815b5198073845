import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { radius, size, space } from '@/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const ICONS = { info: 'info', error: 'alert-triangle', success: 'check-circle' } as const;

interface NoticeProps {
    text: string;
    kind?: keyof typeof ICONS;
    /** What to do about it: a button. */
    children?: ReactNode;
}

/** A banner within the page. */
export function Notice({ text, kind = 'info', children }: NoticeProps): ReactNode {
    return (
        <View role={kind === 'error' ? 'alert' : 'status'} style={useStyles().notice}>
            <Icon name={ICONS[kind]} tone={kind === 'info' ? 'lavender' : kind} />
            <Column gap="xs" fill>
                <Text variant="small">{text}</Text>
                {children}
            </Column>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    notice: {
        flexDirection: 'row',
        gap: space.md,
        padding: space.md,
        borderRadius: radius.row,
        borderWidth: size.line,
        borderColor: palette.hairline,
        backgroundColor: palette.raised,
    },
}));
