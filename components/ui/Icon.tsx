import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { usePalette } from '@/contexts/palette';
import { size as sizes } from '@/theme';
import type { Tone } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
    name: IconName;
    tone?: Tone;
    size?: number;
}

/** A decoration: the control around it carries the label. */
export function Icon({ name, tone = 'quiet', size = sizes.icon }: IconProps): ReactNode {
    return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
