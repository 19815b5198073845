/** Exports the app for a browser, serves it, and finds Chromium: for the browser tests and the benchmarks. */
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import sirv from 'sirv';
import which from 'which';

const ROOT = join(__dirname, '..');
const NOT_BUNDLED = /^(docs|bench|scripts|test\/(?!stand-ins|reference))|\.md$/;

const modifiedMs = (file: string): number => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function newestSourceMs(): number {
    const files = execFileSync('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard'], {
        cwd: ROOT,
        encoding: 'utf8',
    }).split('\0');
    return Math.max(
        ...files.filter((file) => file && !NOT_BUNDLED.test(file)).map((file) => modifiedMs(join(ROOT, file))),
    );
}

/**
 * Exports one entry unless its last export is newer than every source, and returns the folder. The production build
 * sends its two lookups to /orbits and /places on the page's own host.
 */
export function exportWeb(entry: 'dev' | 'production'): string {
    const cwd = entry === 'dev' ? join(ROOT, 'dev') : ROOT;
    const folder = join(cwd, 'dist', 'e2e');
    const release = { APP_VARIANT: 'production', EXPO_PUBLIC_ORBIT_URL: '/orbits', EXPO_PUBLIC_PLACES_URL: '/places' };
    if (modifiedMs(join(folder, 'index.html')) < newestSourceMs()) {
        execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', folder], {
            cwd,
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...(entry === 'production' && release) },
            stdio: ['ignore', 'ignore', 'inherit'],
        });
    }
    return folder;
}

export async function serveFolder(folder: string): Promise<{ url: string; close: () => void }> {
    const server = createServer(sirv(folder, { single: true, dotfiles: true, maxAge: 3600 })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        close: () => server.close().closeAllConnections(),
    };
}

export function chromiumOptions(): LaunchOptions {
    const names = [process.env.CHROMIUM ?? 'chromium', 'chromium-browser', 'google-chrome'];
    const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its file.');
    // Phones do not hint their fonts, and hinting changes the width of text.
    return { executablePath, args: ['--font-render-hinting=none'] };
}
