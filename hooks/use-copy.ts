import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/toast';

/** Puts a text on the clipboard, and says so. */
export function useCopy(): (text: string) => Promise<void> {
    const { t } = useTranslation();
    const toast = useToast();
    return async (text) => {
        if (await setStringAsync(text).catch(() => false)) toast(t('common.copied'));
        else toast(t('common.copyFailed'), 'error');
    };
}
