/** Asks before a form with unsaved changes is left, by the back arrow, a swipe or Android's back button. */
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { DiscardDialog, type DiscardWords } from './DiscardDialog';
import { useBrowserGuard } from './use-browser-guard';

interface DiscardGuard {
    /** Render it anywhere in the screen. */
    question: ReactNode;
    /** Call it once the form is saved, before navigating away. */
    release: () => void;
}

export function useDiscardGuard(unsaved: boolean, words?: DiscardWords): DiscardGuard {
    const navigation = useNavigation();
    const released = useRef(false);
    const [leaving, setLeaving] = useState<NavigationAction>();
    usePreventRemove(unsaved, ({ data: { action } }) => {
        if (released.current) navigation.dispatch(action);
        else setLeaving(action);
    });
    useBrowserGuard(unsaved, () => navigation.goBack());
    return {
        release() {
            released.current = true;
        },
        question: leaving && (
            <DiscardDialog
                words={words}
                onConfirm={() => {
                    setLeaving(undefined);
                    navigation.dispatch(leaving);
                }}
                onCancel={() => setLeaving(undefined)}
            />
        ),
    };
}
