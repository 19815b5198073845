import type { ReactNode } from 'react';
import { themedStyles } from '@/contexts/palette';
import { radius } from '@/theme';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touch } from './Touch';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    tone?: Tone;
    /** Stands on a disc. */
    raised?: boolean;
    disabled?: boolean;
}

export function IconButton({ icon, tone = 'reading', raised, ...touch }: IconButtonProps): ReactNode {
    const styles = useStyles();
    return (
        <Touch {...touch} style={[styles.button, raised && styles.raised]}>
            <Icon name={icon} tone={tone} />
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    raised: { backgroundColor: palette.raised },
}));
