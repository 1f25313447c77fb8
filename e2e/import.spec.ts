import { buildDstv, buildDstvBlock, buildXlsx, buildZip } from '../dev/testing/importFixtures';
import { chooseFiles, createUpload } from './support/files';
import { expect, test } from './support/test';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function importFromHome(page, contentByName) {
  await page.goto('/');
  await pressButton(page, 'Import files');
  const uploads = Object.entries(contentByName).map(([name, content]) =>
    createUpload(name, content),
  );
  await chooseFiles(page, () => pressButton(page, 'Choose files'), uploads);
}

test('two DSTV files arrive with their weight, and a corrupt one shows its error', async ({
  page,
}) => {
  await importFromHome(page, {
    'B1.nc1': buildDstv({
      quantity: 10,
      weight: 23.5,
      blocks: [buildDstvBlock('BO', 'v 45 52 18')],
    }),
    'B2.nc1': buildDstv({ mark: 'B2', quantity: 12, weight: 23.5, length: 4215 }),
    'B7.nc1': buildDstv().slice(0, 40),
  });
  await expect(page.getByLabel('2 of 3 files read')).toBeVisible();
  await expect(page.getByText(/The file stops at line 8/)).toBeVisible();

  await pressButton(page, 'Add 22 pieces');
  await pressButton(page, 'IPE200 · S275');
  await expect(page.getByText('Weight taken from the imported files')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Weight per metre' })).toHaveValue('23.5');

  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: /B1.*machining/i })).toBeVisible();
});

test('a ZIP of 400 files is listed without drawing every row', async ({ page }) => {
  const entries = Array.from({ length: 400 }, (_, index) => [
    `NC/B${index}.nc1`,
    buildDstv({ mark: `B${index}` }),
  ]);
  await importFromHome(page, { 'Warehouse.zip': buildZip(Object.fromEntries(entries)) });

  await expect(page.getByRole('button', { name: 'Add 400 pieces' })).toBeVisible();
  await expect(page.getByText('B0.nc1')).toBeVisible();
  await expect(page.getByText('B399.nc1')).toHaveCount(0);
});

test('a workbook in metres is read once its unit is confirmed', async ({ page }) => {
  const rows = [
    ['Mark', 'Length', 'Qty'],
    ['B1', 5.48, 4],
  ];
  await importFromHome(page, { 'list.xlsx': buildXlsx({ List: rows }) });

  await pressButton(page, 'Check columns');
  await expect(page.getByRole('dialog').getByText('5480 mm')).toBeVisible();
  await pressButton(page, 'Use these columns');

  await expect(page.getByRole('button', { name: 'Add 4 pieces' })).toBeVisible();
});

test('pasted rows are read without a network', async ({ page, context }) => {
  await page.goto('/import');
  await page.getByText('Bring in a piece list').waitFor();
  await page.evaluate(() => navigator.clipboard.writeText('B1\t1250,5\t2\tIPE200'));
  await context.setOffline(true);

  await pressButton(page, 'Paste rows');

  await expect(page.getByText('2 pieces · IPE200')).toBeVisible();
});
