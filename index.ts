/** The real entry point. */
import { launch } from '@/launch';
import { DEVICE } from '@/services/device';
import { createOrbitSource } from '@/services/orbit-source';
import { createPlaceLookup } from '@/services/place-lookup';
import { APP_VERSION } from '@/services/version';

launch({
    ...DEVICE,
    placeLookup: createPlaceLookup(process.env.EXPO_PUBLIC_PLACES_URL),
    orbitSource: createOrbitSource({
        url: process.env.EXPO_PUBLIC_ORBIT_URL,
        contact: process.env.EXPO_PUBLIC_CONTACT,
        version: APP_VERSION,
    }),
});
