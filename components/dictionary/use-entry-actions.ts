import { useRouter } from 'expo-router';
import type { Entry } from '@/content/dictionary';
import { TARGET_TYPE_OF } from '@/content/headwords';
import { useStored } from '@/contexts/stores';
import { useCopy } from '@/hooks/use-copy';
import { useLanguage } from '@/hooks/use-language';
import type { Interpretation } from '@/records/interpretation';
import { interpretationHref } from './links';
import { ownTextsOf } from './own-texts';

interface EntryActions {
    /** The user's texts for the entry, those in the language in force first. */
    own: Interpretation[];
    /** Copies the built-in text under its title. */
    copy: () => void;
    /** Absent when the entry takes no own text, or already has one in the language in force. */
    write?: () => void;
}

export function useEntryActions(entry: Entry): EntryActions {
    const router = useRouter();
    const copy = useCopy();
    const language = useLanguage();
    const texts = ownTextsOf(
        useStored(({ interpretations }) => interpretations.all()),
        entry,
    );
    const inLanguage = texts.filter(({ lang }) => lang === language);
    const writable = TARGET_TYPE_OF[entry.type] && inLanguage.length === 0;
    return {
        own: [...inLanguage, ...texts.filter(({ lang }) => lang !== language)],
        copy: () => void copy([entry.title, entry.line, entry.body].filter(Boolean).join('\n')),
        write: writable ? () => router.navigate(interpretationHref({ target: entry.key })) : undefined,
    };
}
