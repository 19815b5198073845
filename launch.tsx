/** Starts the app on the services that an entry point hands in. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesContext } from '@/contexts/services';
import type { Services } from '@/services/services';

const routes = require.context('./app', true, /\.tsx$/);

export function launch(services: Services): void {
    registerRootComponent(() => (
        <ServicesContext value={services}>
            <ExpoRoot context={routes} />
        </ServicesContext>
    ));
}
