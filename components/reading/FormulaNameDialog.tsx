import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameDialog } from '@/components/form/NameDialog';
import { useStores } from '@/contexts/stores';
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
    return (
        <NameDialog
            title={title}
            label={t('reading.sensitive.name')}
            hint={t('reading.sensitive.nameHint')}
            name={draft.name}
            store={(name) => formulas.save({ ...draft, name: name || undefined }).then(onClose)}
            onCancel={onClose}
        />
    );
}
