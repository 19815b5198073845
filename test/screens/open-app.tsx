/** Runs the whole app at an address, on stand-ins and a fixed clock. */
import { renderRouter } from 'expo-router/testing-library';
import { jdUtFromClock } from '@/astronomy/calendar';
import { ServicesContext } from '@/contexts/services';
import { momentChart } from '@/records/moment-chart';
import { openStores } from '@/services/storage/stores';
import { openMemoryConnection } from '@/test/stand-ins/database';
import { createMemoryKeyValue } from '@/test/stand-ins/key-value';
import { createOrbitSourceStandIn } from '@/test/stand-ins/orbit-source';
import { createPlaceLookupStandIn } from '@/test/stand-ins/place-lookup';

/** 1990-06-15 14:30, UTC+2, at 48.85 N 2.35 E. */
export const SAMPLE_CHART = {
    ...momentChart('Sample', jdUtFromClock('1990-06-15T12:30:00'), { lat: 48.85, lon: 2.35, utcOffsetMinutes: 120 }),
    id: 'sample',
    kind: 'natal',
    houseSystem: 'placidus',
};

/** `prepare` fills the database first; by default with the sample chart. `reopen` reads what is stored afterwards. */
export async function openApp(initialUrl, prepare = (stores, _services) => stores.charts.save(SAMPLE_CHART)) {
    const connection = await openMemoryConnection();
    let ids = 0;
    const services = {
        openConnection: async () => connection,
        keyValue: createMemoryKeyValue(),
        newId: () => `id-${++ids}`,
        now: () => Date.parse('2025-07-01T12:00:00Z'),
        placeLookup: createPlaceLookupStandIn(),
        orbitSource: createOrbitSourceStandIn(),
    };
    const reopen = () => openStores({ ...services, connection });
    await prepare(await reopen(), services);
    renderRouter('app', {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    return { services, connection, reopen };
}
