import { test as baseTest, expect } from '@playwright/test';

// The development server's sockets for hot reloading and for reload commands.
const DEV_SERVER_SOCKET_PATTERN = /\/(hot|message)(\?|$)/;

/**
 * Playwright's `test`, which also fails on an uncaught error in the page. A spec chooses language
 * and colour scheme with `test.use({ locale: 'fr-FR', colorScheme: 'dark' })`.
 */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    // A handler that never connects to the server keeps source edits from reloading the page.
    await page.routeWebSocket(DEV_SERVER_SOCKET_PATTERN, () => {});

    await runTest(page);

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
