import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, IconButton, Inline, Text, Touch } from '@/components/ui';
import type { Entry } from '@/content/dictionary';
import { size, space } from '@/theme';
import { entryHref } from './links';
import { OwnText } from './OwnText';
import { useEntryActions } from './use-entry-actions';

/** An entry in brief, for an unfolded row, with the user's own texts under it. Its heading opens the whole entry. */
export function EntryText({ entry, label }: { entry: Entry; label?: string }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { own, copy, write } = useEntryActions(entry);
    const { title } = entry;
    return (
        <Column gap="sm">
            <Column gap="none">
                <Inline gap="none" style={styles.head}>
                    <Touch
                        label={t('dictionary.open', { title })}
                        onPress={() => router.navigate(entryHref(entry))}
                        style={styles.link}
                    >
                        <Text variant="label" tone="lavender" style={styles.label}>
                            {label ?? title}
                        </Text>
                        <Icon name="chevron-right" tone="lavender" size={size.smallIcon} />
                    </Touch>
                    {write && (
                        <IconButton
                            icon="edit-3"
                            tone="quiet"
                            label={t('dictionary.own.writeFor', { title })}
                            onPress={write}
                        />
                    )}
                    <IconButton icon="copy" tone="quiet" label={t('dictionary.copy', { title })} onPress={copy} />
                </Inline>
                <Text variant="small" tone="reading">
                    {entry.line ?? entry.body}
                </Text>
                {entry.composed && (
                    <Text variant="caption" tone="quiet">
                        {t('dictionary.composed')}
                    </Text>
                )}
            </Column>
            {own.map((text) => (
                <OwnText key={text.id} text={text} title={title} brief />
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    // The buttons keep their room for a thumb, and lend its empty edges to the text.
    head: { marginRight: -space.md, marginVertical: -space.xs },
    link: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    label: { flexShrink: 1 },
});
