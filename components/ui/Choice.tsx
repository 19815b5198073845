import type { ReactNode } from 'react';
import type { GlyphName } from '@/theme';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

export interface Option<T> {
    value: T;
    label: string;
    glyph?: GlyphName;
    glyphOnly?: boolean;
}

export interface ChoiceProps<T> {
    label: string;
    options: readonly Option<T>[];
    value: T | undefined;
    onChange: (value: T) => void;
}

/** One value out of a few, as filter chips. */
export function Choice<T extends string | number>({
    options,
    value,
    onChange,
    fill,
    ...row
}: ChoiceProps<T> & { bare?: boolean; scroll?: boolean; fill?: boolean }): ReactNode {
    return (
        <ChipRow {...row} role="radiogroup">
            {options.map(({ value: own, ...chip }) => (
                <Chip
                    key={own}
                    {...chip}
                    fill={fill}
                    role="radio"
                    chosen={own === value}
                    onPress={() => onChange(own)}
                />
            ))}
        </ChipRow>
    );
}
