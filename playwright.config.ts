import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/browser';

const STATIC_PORT = 8090;
const STATIC_URL = `http://localhost:${STATIC_PORT}`;

// PREVIEW_URL names a running preview, such as that of `npm run dev`, and skips the export.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    baseURL: previewUrl ?? STATIC_URL,
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run preview:export && npx sirv dev/dist --single --quiet --port ${STATIC_PORT}`,
        cwd: __dirname,
        url: STATIC_URL,
        timeout: 900_000,
      },
});
