import '../../scripts/loadEnvFile.ts';

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

// Not the port of `npm run dev`, so that both can run at once.
const PREVIEW_PORT = Number(process.env.TEST_PREVIEW_PORT ?? 8083);

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
    );
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export default defineConfig({
  tsconfig: join(import.meta.dirname, '../../tsconfig.json'),
  workers: 1,
  reporter: 'list',
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  globalSetup: join(import.meta.dirname, 'buildPreviewBundle.ts'),
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 10_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-gpu', '--use-fake-device-for-media-stream'],
    },
  },
  webServer: {
    // A production bundle loads faster, and has no hot reload to disturb a test.
    command: `npx expo start --no-dev --port ${PREVIEW_PORT}`,
    cwd: join(import.meta.dirname, '../../dev/preview'),
    port: PREVIEW_PORT,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
});
