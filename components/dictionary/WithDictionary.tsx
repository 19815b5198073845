import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loading, Notice } from '@/components/ui';
import type { Dictionary } from '@/content/dictionary';
import { useDictionary } from '@/hooks/use-dictionary';

/** Draws its children once the texts are there; until then a spinner, or the way to try again. */
export function WithDictionary({ children }: { children: (dictionary: Dictionary) => ReactNode }): ReactNode {
    const { t } = useTranslation();
    const { dictionary, failed, retry } = useDictionary();
    if (dictionary) return children(dictionary);
    if (!failed) return <Loading />;
    return (
        <Notice kind="error" text={t('dictionary.loadFailed')}>
            <Button kind="third" label={t('common.retry')} onPress={retry} />
        </Notice>
    );
}
