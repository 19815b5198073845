import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';

export type DiscardWords = 'form.discard' | 'quiz.leave';

interface DiscardDialogProps {
    words?: DiscardWords;
    onConfirm: () => void;
    onCancel: () => void;
}

export function DiscardDialog({ words = 'form.discard', ...answers }: DiscardDialogProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Dialog
            title={t(`${words}.title`)}
            text={t(`${words}.text`)}
            confirmLabel={t(`${words}.confirm`)}
            cancelLabel={t(`${words}.cancel`)}
            danger
            {...answers}
        />
    );
}
