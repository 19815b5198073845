/** Towns for a typed text: the atlas's at once, then the endpoint's, which is asked once the typing pauses. */
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services';
import { useLanguage } from '@/hooks/use-language';
import type { PlaceMatch } from '@/services/atlas/atlas';
import type { FoundPlace } from '@/services/place-lookup';
import { useAtlas } from './use-atlas';

const PAUSE_MS = 350;

interface PlaceSearch {
    matches: PlaceMatch[];
    /** A source has yet to answer. */
    waiting: boolean;
    /** A source has failed. */
    unavailable: boolean;
}

/** An empty text asks for nothing. */
export function usePlaceSearch(text: string): PlaceSearch {
    const { placeLookup } = useServices();
    const language = useLanguage();
    const { atlas, failed } = useAtlas(text !== '');
    const [reply, setReply] = useState<{ text: string; places?: FoundPlace[] }>();

    useEffect(() => {
        if (!text) return;
        let current = true;
        const timer = setTimeout(async () => {
            const places = await placeLookup.search(text).catch(() => undefined);
            if (current) setReply({ text, places });
        }, PAUSE_MS);
        return () => {
            current = false;
            clearTimeout(timer);
        };
    }, [placeLookup, text]);

    if (!text) return { matches: [], waiting: false, unavailable: false };
    const answered = reply?.text === text;
    const found = (answered && reply.places) || [];
    return {
        matches: atlas
            ? atlas.join(atlas.search(text, language), found)
            : failed
              ? found.map((place) => ({ town: place.name, area: '', place }))
              : [],
        waiting: !answered || !(atlas || failed),
        unavailable: failed || (answered && !reply.places),
    };
}
