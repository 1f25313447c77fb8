import { getButton, getSummary, pressButtons } from './support/actions';
import { expect, test } from './support/test';

/** A phone keeps a button within reach while the next screen slides in, and a browser does not. */
async function doubleTap(button) {
  const element = await button.elementHandle();
  await element.dispatchEvent('click');
  await element.dispatchEvent('click');
}

test('a double tap on New calculation opens one screen', async ({ page }) => {
  await page.goto('/');
  await doubleTap(getButton(page, 'New calculation'));
  await pressButtons(page, 'Back');

  await expect(getButton(page, 'New calculation')).toBeVisible();
});

test('a double tap on a link in Results opens one screen', async ({ page }) => {
  await page.goto('/');
  await pressButtons(page, 'Open example');
  await doubleTap(getButton(page, 'Order list'));
  await pressButtons(page, 'Back');

  await expect(getSummary(page)).toBeVisible();
});
