import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface SearchFieldProps extends FieldProps {
    value: string;
    onChangeText: (text: string) => void;
    clearLabel?: string;
}

/** A box that narrows a list as it is typed in, with a button that empties it. */
export function SearchField({ clearLabel, ...field }: SearchFieldProps): ReactNode {
    const { t } = useTranslation();
    const clear = (
        <IconButton icon="x" label={clearLabel ?? t('common.clearSearch')} onPress={() => field.onChangeText('')} />
    );
    return (
        <Field
            bare
            icon="search"
            autoCapitalize="none"
            returnKeyType="search"
            accessory={field.value !== '' && clear}
            {...field}
        />
    );
}
