import type { ReactNode } from 'react';
import { Field, type FieldProps } from '@/components/ui';
import type { Typed } from './use-typed';

/** The box of a `useTyped`. Its keypad opens on digits, and keeps the letters within reach. */
export function TypedField<Value>({ field, ...props }: FieldProps & { field: Typed<Value> }): ReactNode {
    return (
        <Field
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoComplete="off"
            value={field.text}
            onChangeText={field.type}
            {...props}
            onBlur={(event) => {
                field.leave();
                props.onBlur?.(event);
            }}
        />
    );
}
