/** Place search through the app's own endpoint. The contract is in docs/places.md. */
import type { Place } from '@/records/place';
import { fieldsOf, getJson } from './http';

export interface FoundPlace extends Place {
    name: string;
}

export interface PlaceLookup {
    /** Rejects when the endpoint is slow, unreachable, refusing or garbled. */
    search(text: string): Promise<FoundPlace[]>;
}

const isWithin = (value: unknown, min: number, max: number): value is number =>
    typeof value === 'number' && value >= min && value <= max;

function readPlace(entry: unknown): FoundPlace | undefined {
    const { name, lat, lon, utcOffsetMinutes, timeZone } = fieldsOf(entry);
    if (typeof name !== 'string' || name.trim() === '') return undefined;
    if (!isWithin(lat, -90, 90) || !isWithin(lon, -180, 180) || !isWithin(utcOffsetMinutes, -720, 840))
        return undefined;
    const place = { name: name.trim(), lat, lon, utcOffsetMinutes };
    return typeof timeZone === 'string' ? { ...place, timeZone } : place;
}

function readPlaces(reply: unknown): FoundPlace[] {
    if (Array.isArray(reply)) {
        const places = reply.flatMap((entry) => readPlace(entry) ?? []);
        if (places.length > 0 || reply.length === 0) return places;
    }
    throw new Error('The place lookup sent an unreadable reply');
}

/** Without an address the lookup finds nothing and never fails, so that the atlas serves alone. */
export function createPlaceLookup(url: string | undefined, timeoutMs?: number): PlaceLookup {
    return {
        async search(text) {
            const q = text.trim();
            return url && q ? readPlaces(await getJson(url, { params: { q }, timeoutMs })) : [];
        },
    };
}
