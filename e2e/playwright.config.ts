import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  APP_URL,
  getDatabaseUrl,
  getPorts,
  OUTPUT_DIRECTORY,
  PORTS,
  ROOT_DIRECTORY,
  WORKER_COUNT,
} from './support/environment';

const SERVER_OPTIONS = {
  cwd: ROOT_DIRECTORY,
  timeout: 600_000,
  reuseExistingServer: !process.env.CI,
};

// The headless shell comes first: it builds no browser window, so a test takes much less CPU time.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
} as const;

function findChromiumPath(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return chromiumPath;
}

/** Each worker has its own API and database, because some tests move the API's clock. */
function buildApiServer(workerIndex: number) {
  const port = getPorts(workerIndex).api;
  return {
    ...SERVER_OPTIONS,
    name: `API ${workerIndex}`,
    command: `npm run dev:api -- --host 127.0.0.1 --port ${port} --reset --product-count 300`,
    env: { DATABASE_URL: getDatabaseUrl('e2e', workerIndex) },
    url: `http://127.0.0.1:${port}/health`,
  };
}

const exportCommand = 'npm exec --workspace dev/app -- expo export --platform web --no-minify';
const serveCommand = `npx sirv dev/app/dist --single --dev --quiet --host 127.0.0.1 --port ${PORTS.app}`;

export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  workers: WORKER_COUNT,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    // The headless shell's default font hinting changes text widths.
    launchOptions: { executablePath: findChromiumPath(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'acceptance', testIgnore: 'screenshots/**' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots-${variant}`,
      testDir: 'screenshots',
      metadata: { variant },
      use: { ...options, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    ...Array.from({ length: WORKER_COUNT }, (_, workerIndex) => buildApiServer(workerIndex)),
    {
      ...SERVER_OPTIONS,
      name: 'App',
      command: process.env.E2E_SKIP_EXPORT ? serveCommand : `${exportCommand} && ${serveCommand}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
    },
  ],
});
