import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Inline, ProgressBar, Text } from '@/components/ui';

interface UnderwayProps {
    label: string;
    progress: number;
    onCancel: () => void;
}

/** Takes the place of the button that started long work. Cancel stands higher, clear of a double tap. */
export function Underway({ label, progress, onCancel }: UnderwayProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Column gap="sm">
            <Inline>
                <Text variant="strong" fill>
                    {label}
                </Text>
                <Button kind="second" label={t('common.cancel')} onPress={onCancel} />
            </Inline>
            <ProgressBar label={label} fraction={progress} />
            <Text variant="small" tone="quiet">
                {t('data.allOrNothing')}
            </Text>
        </Column>
    );
}
