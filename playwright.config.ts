import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/web-build';

export default defineConfig({
    testDir: 'test/e2e',
    outputDir: 'test-results/runs',
    globalSetup: './test/e2e/build.ts',
    fullyParallel: true,
    forbidOnly: !!process.env.CI,
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        launchOptions: chromiumOptions(),
        actionTimeout: 20_000,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        colorScheme: 'dark',
        locale: 'en-GB',
        timezoneId: 'Europe/Paris',
        permissions: ['clipboard-read', 'clipboard-write'],
        screenshot: 'only-on-failure',
    },
});
