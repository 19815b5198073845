/** Calculation and storage code runs under Node; screens run under the iOS and Android presets. */
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const screens = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
    moduleNameMapper,
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            displayName: 'engine',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/test/**/*.test.ts'],
            // Globals are slow to reach from Jest's sandbox, and the numeric loops reach this one constantly.
            sandboxInjectedGlobals: ['Math'],
            moduleNameMapper,
        },
        screens('ios'),
        screens('android'),
    ],
};
