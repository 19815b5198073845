import { createOrbitLibrary } from '@/services/orbit-library';
import { openStores } from '@/services/storage/stores';
import { openMemoryConnection } from '@/test/stand-ins/database';
import { createOrbitSourceStandIn } from '@/test/stand-ins/orbit-source';

const SEDNA = '90377';
const YEAR_MS = 365 * 86_400_000;

async function setUp() {
    const clock = { ms: Date.parse('2026-01-01T00:00:00Z') };
    const now = () => clock.ms;
    const stores = await openStores({ connection: await openMemoryConnection(), newId: () => 'id', now });
    const orbitSource = createOrbitSourceStandIn();
    const fetch = jest.spyOn(orbitSource, 'fetch');
    return {
        clock,
        stores,
        orbitSource,
        fetch,
        start: () => createOrbitLibrary({ orbitSource, now }, stores.smallBodyCache),
    };
}

test('with no cache and no source there is no orbit, until the source is back', async () => {
    const { orbitSource, stores, start } = await setUp();
    const orbitOf = start();
    orbitSource.mode = 'fail';
    expect(await orbitOf('sedna')).toBeUndefined();
    orbitSource.mode = 'answer';
    const orbit = await orbitOf('sedna');
    expect(await orbitOf('sedna')).toBe(orbit);
    expect(stores.smallBodyCache.get(SEDNA).fetchedAt).toBe('2026-01-01T00:00:00.000Z');
});

test('fresh elements are not asked for again; old ones serve while they are renewed', async () => {
    const { clock, stores, fetch, start } = await setUp();
    await start()('sedna');
    await start()('sedna');
    expect(fetch).toHaveBeenCalledTimes(1);
    clock.ms += YEAR_MS;
    expect(await start()('sedna')).toBeDefined();
    await stores.snapshot();
    expect(stores.smallBodyCache.get(SEDNA).fetchedAt).toBe('2027-01-01T00:00:00.000Z');
});

test('neither a failure nor unusable elements replace good ones', async () => {
    const { clock, stores, fetch, start } = await setUp();
    await start()('sedna');
    const good = stores.smallBodyCache.get(SEDNA);
    clock.ms += YEAR_MS;
    fetch.mockRejectedValueOnce(new Error('offline')).mockResolvedValueOnce({ ...good.elements, epoch: 12 });
    expect([await start()('sedna'), await start()('sedna')]).toEqual([expect.anything(), expect.anything()]);
    await stores.snapshot();
    expect(fetch).toHaveBeenCalledTimes(3);
    expect(stores.smallBodyCache.get(SEDNA)).toEqual(good);
});
