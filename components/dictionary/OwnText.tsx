import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog, IconButton, Inline, Text } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { useStores } from '@/contexts/stores';
import { useCopy } from '@/hooks/use-copy';
import { useLanguage } from '@/hooks/use-language';
import { useWrite } from '@/hooks/use-write';
import type { Interpretation } from '@/records/interpretation';
import { radius, space } from '@/theme';
import { interpretationHref } from './links';

const BRIEF_LINES = 8;

interface OwnTextProps {
    text: Interpretation;
    /** That of its entry. */
    title: string;
    /** In an unfolded row: smaller, and cut short when it is long. */
    brief?: boolean;
}

/** One of the user's texts, to read, edit, copy or delete. */
export function OwnText({ text, title, brief }: OwnTextProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const router = useRouter();
    const language = useLanguage();
    const { interpretations } = useStores();
    const write = useWrite();
    const copy = useCopy();
    const [asking, setAsking] = useState(false);
    const remove = (): void => {
        setAsking(false);
        void write(interpretations.remove(text.id));
    };
    return (
        <View style={styles.box}>
            <Inline gap="none">
                <Text variant="caption" tone="lavender" fill>
                    {t(text.lang === language ? 'dictionary.own.yours' : `dictionary.own.writtenIn.${text.lang}`)}
                </Text>
                <IconButton
                    icon="edit-3"
                    tone="quiet"
                    label={t('dictionary.own.edit', { title })}
                    onPress={() => router.navigate(interpretationHref(text))}
                />
                <IconButton
                    icon="copy"
                    tone="quiet"
                    label={t('dictionary.own.copy', { title })}
                    onPress={() => copy(text.body)}
                />
                <IconButton
                    icon="trash-2"
                    tone="quiet"
                    label={t('dictionary.own.delete', { title })}
                    onPress={() => setAsking(true)}
                />
            </Inline>
            <Text
                variant={brief ? 'small' : 'body'}
                numberOfLines={brief ? BRIEF_LINES : undefined}
                style={styles.body}
            >
                {text.body}
            </Text>
            {asking && (
                <Dialog
                    title={t('dictionary.own.deleteQuestion')}
                    text={t('dictionary.own.deleteWarning', { title })}
                    confirmLabel={t('common.delete')}
                    danger
                    onConfirm={remove}
                    onCancel={() => setAsking(false)}
                />
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    box: {
        paddingLeft: space.md,
        paddingBottom: space.md,
        borderRadius: radius.field,
        backgroundColor: palette.raised,
    },
    body: { paddingRight: space.md },
}));
