import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Field } from '@/components/ui';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { LIMITS } from '@/records/limits';

interface NameDialogProps {
    title: string;
    label: string;
    hint?: string;
    name?: string;
    /** Why this name will not do, if it will not. */
    objection?: (name: string) => string | undefined;
    /** Stores the name, then closes the dialog. */
    store: (name: string) => Promise<void>;
    onCancel: () => void;
}

/** Asks for a record's name. A failed save shows beside the field, since the dialog would hide a toast. */
export function NameDialog({ title, label, hint, name = '', objection, store, onCancel }: NameDialogProps): ReactNode {
    const { t } = useTranslation();
    const [typed, setTyped] = useState(name);
    const [error, setError] = useState<string>();
    const { once } = useTapGuard();

    const refuse = (reason: string): boolean => {
        setError(reason);
        return false;
    };
    const save = (): Promise<void> =>
        once(async () => {
            const reason = objection?.(typed.trim());
            if (reason) return refuse(reason);
            return store(typed.trim()).then(
                () => true,
                () => refuse(t('common.saveFailed')),
            );
        });
    const type = (text: string): void => {
        setTyped(text);
        setError(undefined);
    };
    return (
        <Dialog title={title} confirmLabel={t('common.save')} onConfirm={save} onCancel={onCancel}>
            <Field
                autoFocus
                label={label}
                hint={hint}
                value={typed}
                error={error}
                maxLength={LIMITS.name.max}
                returnKeyType="done"
                onChangeText={type}
                onSubmitEditing={save}
            />
        </Dialog>
    );
}
