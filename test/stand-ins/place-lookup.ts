/** A place lookup over a short list in memory. */
import { foldText } from '@/records/fold-text';
import type { FoundPlace, PlaceLookup } from '@/services/place-lookup';

/** The last two are not in the atlas, and the very last comes without a zone. */
const PLACES: FoundPlace[] = [
    { name: 'Paris, France', lat: 48.8566, lon: 2.3522, utcOffsetMinutes: 60, timeZone: 'Europe/Paris' },
    { name: 'Hamburg, Germany', lat: 53.5511, lon: 9.9937, utcOffsetMinutes: 60, timeZone: 'Europe/Berlin' },
    { name: 'London, United Kingdom', lat: 51.5074, lon: -0.1278, utcOffsetMinutes: 0, timeZone: 'Europe/London' },
    { name: 'Montréal, Canada', lat: 45.5019, lon: -73.5674, utcOffsetMinutes: -300, timeZone: 'America/Toronto' },
    { name: 'Jungfraujoch, Switzerland', lat: 46.5475, lon: 7.9853, utcOffsetMinutes: 60, timeZone: 'Europe/Zurich' },
    { name: 'Pic du Midi, France', lat: 42.9369, lon: 0.1411, utcOffsetMinutes: 60 },
];

interface PlaceLookupStandIn extends PlaceLookup {
    /** Can be changed at any time. */
    mode: 'answer' | 'time-out' | 'fail';
}

export function createPlaceLookupStandIn(
    mode: PlaceLookupStandIn['mode'] = 'answer',
    timeoutMs = 8000,
): PlaceLookupStandIn {
    const standIn: PlaceLookupStandIn = {
        mode,
        async search(text) {
            if (standIn.mode === 'fail') throw new Error('The place lookup refused');
            if (standIn.mode === 'time-out') {
                await new Promise((resolve) => setTimeout(resolve, timeoutMs));
                throw new Error('The place lookup timed out');
            }
            const wanted = foldText(text.trim());
            return wanted ? PLACES.filter(({ name }) => foldText(name).startsWith(wanted)) : [];
        },
    };
    return standIn;
}
