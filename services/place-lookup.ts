/** Place search through the app's own endpoint. The contract is in docs/places.md. */
import { LIMITS } from '@/records/limits';
import type { Place } from '@/records/place';
import { decimal, optional, problemsOf, shape, text, validated } from '@/records/rules';
import { getJson } from './http';

export interface FoundPlace extends Place {
    name: string;
}

export interface PlaceLookup {
    /** Rejects when the endpoint is slow, unreachable, refusing or garbled. */
    search(text: string): Promise<FoundPlace[]>;
}

const FOUND_PLACE_RULE = shape<FoundPlace>({
    name: text({ ...LIMITS.placeName, min: 1 }),
    lat: decimal(LIMITS.lat),
    lon: decimal(LIMITS.lon),
    utcOffsetMinutes: decimal(LIMITS.typedOffsetMinutes),
    timeZone: optional(text(LIMITS.placeName)),
});

/** A faulty entry is left out; a reply with nothing else counts as garbled. */
function readPlaces(reply: unknown): FoundPlace[] {
    if (Array.isArray(reply)) {
        const sound = reply.filter((entry) => problemsOf(FOUND_PLACE_RULE, entry).length === 0);
        if (sound.length > 0 || reply.length === 0) return sound.map((entry) => validated(FOUND_PLACE_RULE, entry));
    }
    throw new Error('The place lookup sent an unreadable reply');
}

/** Without an address the lookup finds nothing and never fails, so that the atlas serves alone. */
export function createPlaceLookup(url: string | undefined, timeoutMs?: number): PlaceLookup {
    return {
        async search(typed) {
            const q = typed.trim();
            return url && q ? readPlaces(await getJson(url, { params: { q }, timeoutMs })) : [];
        },
    };
}
