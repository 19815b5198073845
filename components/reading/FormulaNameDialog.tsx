import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Field } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useStores } from '@/contexts/stores';
import { LIMITS } from '@/records/limits';
import type { Draft } from '@/services/storage/record-store';

interface FormulaNameDialogProps {
    /** With an `id`, the saved formula to rename. */
    draft: Draft<'formulas'>;
    /** The formula, written out. */
    title: string;
    onClose: () => void;
}

export function FormulaNameDialog({ draft, title, onClose }: FormulaNameDialogProps): ReactNode {
    const { t } = useTranslation();
    const { formulas } = useStores();
    const { newId } = useServices();
    // One id for the dialog's life: a double tap writes the same record twice.
    const [id] = useState(() => draft.id ?? newId());
    const [name, setName] = useState(draft.name ?? '');
    const [failed, setFailed] = useState(false);
    const save = (): void =>
        void formulas.save({ ...draft, id, name: name.trim() || undefined }).then(onClose, () => setFailed(true));
    return (
        <Dialog title={title} confirmLabel={t('common.save')} onConfirm={save} onCancel={onClose}>
            <Field
                label={t('reading.sensitive.name')}
                value={name}
                onChangeText={setName}
                onSubmitEditing={save}
                maxLength={LIMITS.name.max}
                hint={t('reading.sensitive.nameHint')}
                error={failed ? t('common.saveFailed') : undefined}
                autoFocus
            />
        </Dialog>
    );
}
