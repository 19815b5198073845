import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/ui';

interface SaveFooterProps {
    /** Why the form was not saved: the field at fault may be out of view. */
    refusal?: string;
    saving: boolean;
    onSave: () => void;
}

export function SaveFooter({ refusal, saving, onSave }: SaveFooterProps): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            {!!refusal && (
                <Text role="alert" variant="small" tone="error" centred>
                    {refusal}
                </Text>
            )}
            <Button label={t('common.save')} onPress={onSave} disabled={saving} />
        </>
    );
}
