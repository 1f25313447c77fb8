// Usage: npm run screenshots -- [--project VARIANT] [--grep TITLE]
// Writes screenshots/VARIANT/NAME.png for every screen and state.
import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.capture.ts',
  timeout: 300_000,
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark', locale: 'pt-PT' } },
    { name: 'small-french', use: { viewport: { width: 320, height: 640 }, locale: 'fr-FR' } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
    // A browser reports no font scale, so this width selects the layout that large text would.
    {
      name: 'large-text',
      use: { viewport: { width: 349, height: 780 }, locale: 'es-ES', textScalePct: 130 },
    },
  ],
});
