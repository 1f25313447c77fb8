import { buildDstv, buildXlsx, buildZip } from '../dev/testing/importFixtures';

import { importFiles, pressButtons } from './support/actions';
import { expect, test } from './support/test';

test('a ZIP of 400 files is listed without drawing every row', async ({ page }) => {
  const entries = Array.from({ length: 400 }, (_, index) => [
    `NC/B${index}.nc1`,
    buildDstv({ mark: `B${index}` }),
  ]);
  await page.goto('/');
  await importFiles(page, { 'Warehouse.zip': buildZip(Object.fromEntries(entries)) });

  await expect(page.getByRole('button', { name: 'Add 400 pieces' })).toBeVisible();
  await expect(page.getByText('B0.nc1')).toBeVisible();
  await expect(page.getByText('B399.nc1')).toHaveCount(0);
});

test('a workbook in metres is read once its unit is confirmed', async ({ page }) => {
  const rows = [
    ['Mark', 'Length', 'Qty'],
    ['B1', 5.48, 4],
  ];
  await page.goto('/');
  await importFiles(page, { 'list.xlsx': buildXlsx({ List: rows }) });

  await pressButtons(page, /Check columns/);
  await expect(page.getByRole('dialog').getByText('5480 mm')).toBeVisible();
  await pressButtons(page, 'Use these columns');

  await expect(page.getByRole('button', { name: 'Add 4 pieces' })).toBeVisible();
});

test('pasted rows are read without a network', async ({ page, context }) => {
  await page.goto('/import');
  await page.getByText('Bring in a piece list').waitFor();
  await page.evaluate(() => navigator.clipboard.writeText('B1\t1250,5\t2\tIPE200'));
  await context.setOffline(true);

  await pressButtons(page, /^Paste rows/);

  await expect(page.getByText('2 pieces · IPE200')).toBeVisible();
});
