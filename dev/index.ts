/** The dev entry point: the same app, with stand-ins for its two lookups. */
import { launch } from '@/launch';
import { DEVICE } from '@/services/device';
import { createOrbitSourceStandIn } from '@/test/stand-ins/orbit-source';
import { createPlaceLookupStandIn } from '@/test/stand-ins/place-lookup';

const standIns = { placeLookup: createPlaceLookupStandIn(), orbitSource: createOrbitSourceStandIn() };

// For the browser's console and the browser tests: `standIns.orbitSource.mode = 'fail'`.
Object.assign(globalThis, { standIns });

launch({ ...DEVICE, ...standIns });
