import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/toast';

/** Sees a write through: calls `then` once it is stored, or tells the user that it failed. Resolves to which it was. */
export function useWrite(): <T>(writing: Promise<T>, then?: (stored: T) => void) => Promise<boolean> {
    const { t } = useTranslation();
    const toast = useToast();
    return (writing, then) =>
        writing.then(
            (stored) => {
                then?.(stored);
                return true;
            },
            () => {
                toast(t('common.saveFailed'), 'error');
                return false;
            },
        );
}
