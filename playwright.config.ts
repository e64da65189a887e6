import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { API_URL, findVariable, getVariable, PREVIEW_URL } from './e2e/support/environment';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Without a result, Playwright uses the browser that `npx playwright install` downloads. */
function findChromium(): string | undefined {
  return getVariable('PATH')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
}

const listServers = (): PlaywrightTestConfig['webServer'] => [
  {
    name: 'server',
    command: 'poetry run python -m dev --reset',
    cwd: 'server',
    url: `${API_URL}/health`,
    env: {
      API_PORT: getVariable('E2E_API_PORT'),
      DATABASE_URL: `${getVariable('TEST_DATABASE_URL')}_e2e`,
      REDIS_URL: getVariable('TEST_REDIS_URL'),
    },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    timeout: 120_000,
  },
  {
    name: 'preview',
    command: `expo export --platform web --output-dir dist dev && expo serve --port ${getVariable('E2E_PREVIEW_PORT')} dev/dist`,
    url: PREVIEW_URL,
    env: { EXPO_OFFLINE: '1' },
    timeout: 600_000,
  },
];

const isCi = findVariable('CI') !== undefined;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: isCi,
  // Touch gestures depend on timing. The report lists a flow that needed its retry as flaky.
  retries: isCi ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findVariable('CHROMIUM_PATH') ?? findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: findVariable('E2E_PREVIEW_URL') === undefined ? listServers() : undefined,
});
