/** A typed offset from UTC. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TypedField } from '@/components/form/TypedField';
import { useTyped, type Typed } from '@/components/form/use-typed';
import { readOffset, type OffsetProblem } from '@/records/read-offset';
import { writeOffset } from '@/records/write-place';

/** Its value is in minutes east of Greenwich. */
export type TypedOffset = Typed<number, OffsetProblem>;

export function useOffsetField(initialMinutes?: number): TypedOffset {
    return useTyped(initialMinutes, readOffset, writeOffset);
}

export function OffsetField({ field, hint }: { field: TypedOffset; hint?: string }): ReactNode {
    const { t } = useTranslation();
    return (
        <TypedField
            field={field}
            label={t('places.offset.label')}
            hint={hint}
            error={field.shownProblem && t(`places.offset.${field.shownProblem}`)}
        />
    );
}
