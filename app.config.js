/** The app's identity. APP_VARIANT picks one of three builds, which can be installed side by side. */
const { version } = require('./package.json');

const VARIANTS = {
    development: { name: 'Octant Dev', id: 'app.octant.dev', scheme: 'octant-dev' },
    preview: { name: 'Octant Preview', id: 'app.octant.preview', scheme: 'octant-preview' },
    production: { name: 'Octant', id: 'app.octant', scheme: 'octant' },
};
const NIGHT_PAGE = '#130827';

const variant = process.env.APP_VARIANT ?? 'development';
if (!VARIANTS[variant]) throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}.`);
if (variant !== 'development' && !process.env.EXPO_PUBLIC_ORBIT_URL) {
    throw new Error(`The ${variant} variant needs EXPO_PUBLIC_ORBIT_URL for its small bodies. See .env.example.`);
}
const { name, id, scheme } = VARIANTS[variant];

/** `images` is the path of assets/images from the Expo project: dev/ is a project of its own. */
module.exports = ({ images = './assets/images' }) => ({
    name,
    slug: 'octant',
    version,
    scheme,
    icon: `${images}/icon.png`,
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android', 'web'],
    updates: { enabled: false },
    ios: { bundleIdentifier: id, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
        package: id,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: `${images}/adaptive-icon.png`,
            monochromeImage: `${images}/adaptive-icon.png`,
            backgroundColor: NIGHT_PAGE,
        },
        permissions: ['android.permission.INTERNET'],
        blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'].map(
            (permission) => `android.permission.${permission}`,
        ),
    },
    web: { name: 'Octant', output: 'single', favicon: `${images}/icon.png`, themeColor: NIGHT_PAGE },
    plugins: [
        ['expo-router', { sitemap: false }],
        ['expo-localization', { supportedLocales: ['en', 'fr'] }],
        ['expo-splash-screen', { image: `${images}/splash.png`, imageWidth: 160, backgroundColor: NIGHT_PAGE }],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
});
