/** A note that is written to the database at every keystroke, so that leaving or closing the app finds it stored. */
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStored, useStores } from '@/contexts/stores';
import { useWrite } from '@/hooks/use-write';
import type { Note } from '@/records/chart';
import { LIMITS } from '@/records/limits';

/** One keystroke's text. The same words can come twice while writes are queued, so drafts are compared by identity. */
interface Draft {
    body: string;
}

/** Texts that the database has not taken yet. They outlive their editor, so a failed save loses nothing. */
const unstored = new Map<string, Draft>();

export type NoteSubject = Pick<Note, 'id' | 'chartId' | 'pointKey'>;

interface NoteControl {
    body: string;
    state: 'stored' | 'saving' | 'failed';
    /** How many characters too long the last change was, if it was refused. */
    excess: number;
    change: (body: string) => void;
    retry: () => void;
}

/** For one note, stored or not yet: key its component by the id. */
export function useNote({ id, chartId, pointKey }: NoteSubject): NoteControl {
    const { notes } = useStores();
    const write = useWrite();
    const stored = useStored((stores) => stores.notes.get(id));
    const [draft, setDraft] = useState(() => unstored.get(id));
    const [failed, setFailed] = useState(draft !== undefined);
    const [excess, setExcess] = useState(0);

    const store = async (): Promise<void> => {
        const sent = unstored.get(id);
        if (!sent) return;
        const { body } = sent;
        const saved = await write<unknown>(body ? notes.save({ id, chartId, pointKey, body }) : notes.remove(id));
        setFailed(!saved);
        if (!saved) return;
        if (unstored.get(id) === sent) unstored.delete(id);
        setDraft((latest) => (latest === sent ? undefined : latest));
    };
    const retry = useEffectEvent(() => void store());
    useEffect(() => {
        const subscription = AppState.addEventListener('change', () => retry());
        return () => {
            subscription.remove();
            retry();
        };
    }, []);

    const storedBody = stored?.body ?? '';
    const shownBody = draft?.body ?? storedBody;
    const pending = failed ? 'failed' : 'saving';
    return {
        body: shownBody,
        state: shownBody === storedBody ? 'stored' : pending,
        excess,
        retry: () => void store(),
        change(typed) {
            const body = typed.replaceAll('\0', '');
            const over = Math.max(0, [...body].length - LIMITS.note.max);
            setExcess(over);
            if (over > 0) return;
            const next = { body };
            unstored.set(id, next);
            setDraft(next);
            void store();
        },
    };
}
