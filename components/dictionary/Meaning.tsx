import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui';
import { distinct, type Headword } from '@/content/headwords';
import { EntryText } from './EntryText';
import { WithDictionary } from './WithDictionary';

interface MeaningProps {
    /** A `label` heads its text in place of the entry's title. */
    of: readonly (Headword & { label?: string })[];
    /** The row above already names the first entry, which is then headed "Meaning". */
    named?: boolean;
}

/** The texts of some entries, each once, with the user's own beside them. */
export function Meaning({ of, named }: MeaningProps): ReactNode {
    const { t } = useTranslation();
    return (
        <WithDictionary>
            {(dictionary) => (
                <Column gap="xs">
                    {distinct(of).map((headword, place) => (
                        <EntryText
                            key={headword.type + headword.key}
                            entry={dictionary.entry(headword)}
                            label={named && place === 0 ? t('dictionary.meaning') : headword.label}
                        />
                    ))}
                </Column>
            )}
        </WithDictionary>
    );
}
