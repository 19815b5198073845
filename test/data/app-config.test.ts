/** What the phone builds would be made from, as Expo's own tool works it out. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import lock from '@/package-lock.json';

function introspect(APP_VARIANT, EXPO_PUBLIC_ORBIT_URL) {
    const env = {
        ...process.env,
        APP_VARIANT,
        EXPO_PUBLIC_ORBIT_URL,
        EXPO_NO_DOTENV: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
    };
    return JSON.parse(
        execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env, stdio: 'pipe' }),
    );
}

/** Android's build merges these into the app's manifest. */
const LIBRARY_PERMISSIONS = Object.keys(lock.packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((file) => file.startsWith('node_modules') && existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);

test.each([
    ['development', '', 'app.octant.dev'],
    ['preview', '/orbits', 'app.octant.preview'],
    ['production', '/orbits', 'app.octant'],
])('the %s variant asks for the network alone, with no cloud backup or updates', (variant, orbitUrl, id) => {
    const config = introspect(variant, orbitUrl);
    const { android, ios } = config._internal.modResults;
    const { application, 'uses-permission': listed } = android.manifest.manifest;
    const nameOf = ({ $ }) => $['android:name'];
    const removed = listed.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const asked = new Set([...listed.map(nameOf), ...LIBRARY_PERMISSIONS]);

    expect([config.android.package, config.ios.bundleIdentifier]).toEqual([id, id]);
    expect(LIBRARY_PERMISSIONS).not.toEqual([]);
    expect([...asked].filter((name) => !removed.includes(name))).toEqual(['android.permission.INTERNET']);
    expect(application[0].$['android:allowBackup']).toBe('false');
    expect(
        Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes|FileSharing/.test(key)),
    ).toEqual([]);
    expect(ios.entitlements).toEqual({});
    expect(config.updates).toEqual({ enabled: false });
});

test.each([
    ['preview', 'needs EXPO_PUBLIC_ORBIT_URL'],
    ['production', 'needs EXPO_PUBLIC_ORBIT_URL'],
    ['staging', 'APP_VARIANT must be one of'],
])('a %s build without an orbit address is refused', (variant, cause) => {
    expect(() => introspect(variant, '')).toThrow(cause);
});
