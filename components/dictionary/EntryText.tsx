import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Inline, Text } from '@/components/ui';
import type { Entry } from '@/content/dictionary';
import { useCopy } from '@/hooks/use-copy';

export function EntryText({ entry, label = entry.title }: { entry: Entry; label?: string }): ReactNode {
    const { t } = useTranslation();
    const copy = useCopy();
    const text = entry.line ?? entry.body;
    return (
        <Column gap="none">
            <Inline gap="none">
                <Text variant="label" tone="lavender" fill>
                    {label}
                </Text>
                <IconButton icon="copy" label={t('common.copy')} onPress={() => copy(`${entry.title}\n${text}`)} />
            </Inline>
            <Text tone="reading">{text}</Text>
            {entry.composed && (
                <Text variant="caption" tone="quiet">
                    {t('dictionary.composed')}
                </Text>
            )}
        </Column>
    );
}
