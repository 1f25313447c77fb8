import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
  colorScheme: 'light',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

/** Uses `chromium` on PATH, or the executable that CHROMIUM_PATH names. */
export function getLaunchOptions(): LaunchOptions {
  return { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') };
}
