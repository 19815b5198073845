/** Everything that the app takes from outside itself. An entry point hands these in. */
import type { OrbitSource } from './orbit-source';
import type { PlaceLookup } from './place-lookup';
import type { OpenConnection } from './storage/connection';
import type { KeyValueStore } from './storage/settings-store';

export interface DeviceServices {
    openConnection: OpenConnection;
    keyValue: KeyValueStore;
    newId: () => string;
    /** Milliseconds since 1970. */
    now: () => number;
}

export interface Services extends DeviceServices {
    placeLookup: PlaceLookup;
    orbitSource: OrbitSource;
}
