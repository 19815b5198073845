/** The user's own texts, by the entry that they are written for. */
import { headwordOf, partsOf, TARGET_TYPE_OF, type Headword } from '@/content/headwords';
import type { Interpretation } from '@/records/interpretation';
import { remembered } from '@/records/remembered';

const byTarget = remembered((own: readonly Interpretation[]) => {
    const texts = new Map<string, Interpretation[]>();
    for (const text of own) {
        if (!texts.get(text.targetKey)?.push(text)) texts.set(text.targetKey, [text]);
    }
    return texts;
});

/** In both languages. */
export function ownTextsOf(own: readonly Interpretation[], { type, key }: Headword): Interpretation[] {
    return (TARGET_TYPE_OF[type] && byTarget(own).get(key)) ?? [];
}

/** The entry that a stored key stands for. An address or an edited backup can hold a key that has none. */
export function targetOf(targetKey: string): Headword | undefined {
    const headword = headwordOf(partsOf(targetKey));
    return headword?.key === targetKey ? headword : undefined;
}
