/** The small bodies' orbits: from the cache when it has them, else from the orbit source, which fills the cache. */
import type { SmallBody } from '@/astronomy/bodies';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';
import { SmallBodyOrbit } from '@/astronomy/small-body-orbit';
import { DESIGNATIONS } from './orbit-source';
import type { Services } from './services';
import type { Stores } from './storage/stores';

/** JPL moves its elements to a new epoch this often. */
const FRESH_MS = 200 * SECONDS_PER_DAY * 1000;

/** Gives the same orbit each time, so that what it has computed is kept; nothing when there are no elements. */
export type OrbitLibrary = (body: SmallBody) => Promise<SmallBodyOrbit | undefined>;

export function createOrbitLibrary(
    { orbitSource, now }: Pick<Services, 'orbitSource' | 'now'>,
    cache: Stores['smallBodyCache'],
): OrbitLibrary {
    const opened = new Map<SmallBody, Promise<SmallBodyOrbit | undefined>>();

    async function download(designation: string): Promise<SmallBodyOrbit> {
        const elements = await orbitSource.fetch(designation);
        // Elements that make no orbit throw here, before they can replace good ones.
        const orbit = new SmallBodyOrbit(elements);
        // A cache that cannot be written costs one more request at the next start, and nothing else.
        await cache.save({ designation, elements }).catch(() => undefined);
        return orbit;
    }

    async function open(designation: string): Promise<SmallBodyOrbit> {
        const cached = cache.get(designation);
        if (!cached) return download(designation);
        if (now() - Date.parse(cached.fetchedAt) > FRESH_MS) download(designation).catch(() => undefined);
        return new SmallBodyOrbit(cached.elements);
    }

    return (body) => {
        const orbit = opened.get(body) ?? open(DESIGNATIONS[body]).catch(() => void opened.delete(body));
        opened.set(body, orbit);
        return orbit;
    };
}
