import Papa from 'papaparse';

import { buildDstv } from '../dev/testing/importFixtures';

import {
  addRow,
  getButton,
  getField,
  getPieceRow,
  getProgramHeadings,
  getSummary,
  importFiles,
  pressButtons,
  startProject,
} from './support/actions';
import { captureDownload } from './support/files';
import { expect, test } from './support/test';

function getCut(page, mark) {
  return getButton(page, new RegExp(`^Cuts? .*\\b${mark}\\b`));
}

async function calculateRows(page, rows) {
  await startProject(page);
  for (const [lengthMm, quantity] of rows) await addRow(page, lengthMm, quantity);
  await pressButtons(page, 'Calculate', 'Run');
  await expect(getSummary(page)).toBeVisible();
}

test('1. a fresh install is empty, and its example opens and can be edited', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Start a calculation or open the example')).toBeVisible();
  await pressButtons(page, 'Open example');
  await expect(getSummary(page)).toContainText('Proven minimum');

  await pressButtons(page, 'More actions', 'Pieces');
  await getPieceRow(page, 'B1').click();
  await getField(page.getByRole('dialog'), 'Length').fill('5100');
  await pressButtons(page, 'Save');
  await expect(getPieceRow(page, 'B1')).toContainText('5100');
});

test.describe('2. Greedy counts the kerf between three pieces on a 6000 bar', () => {
  for (const [lengthMm, kerfMm, expectedSummary] of [
    [2000, 3, /^2bars.*50\.0%/],
    [1998, 3, /^1bar.*99\.9%/],
    [2000, 0, /^1bar.*100\.0%/],
  ]) {
    test(`${lengthMm} with kerf ${kerfMm}`, async ({ page }) => {
      await page.goto('/');
      await pressButtons(page, 'New calculation');
      await getField(page, 'Saw kerf').fill(String(kerfMm));
      await pressButtons(page, 'Continue');
      await addRow(page, lengthMm, 3);
      await pressButtons(page, 'Calculate');
      await page.getByRole('radio', { name: /^Greedy/ }).click();
      await pressButtons(page, 'Run');
      await expect(getSummary(page)).toHaveText(expectedSummary);
    });
  }
});

test('3. a piece longer than the bar is flagged and left out', async ({ page }) => {
  await startProject(page);
  await addRow(page, 7000);
  await addRow(page, 1000);
  await expect(getPieceRow(page, 'B1')).toContainText('Too long');

  await pressButtons(page, 'Calculate', 'Run');
  await expect(getCut(page, 'B2')).toBeVisible();
  await expect(getCut(page, 'B1')).toHaveCount(0);
});

test('4. with two profiles, only the chosen one is calculated', async ({ page }) => {
  await page.goto('/');
  await importFiles(page, { 'frame.csv': 'C1;3000;2;HEA200\nB1;2500;2;IPE200' });
  await pressButtons(page, 'Add 4 pieces', 'Continue', 'Calculate');
  await getButton(page.getByRole('dialog', { name: 'Which profile?' }), /^IPE200/).click();
  await pressButtons(page, 'Run');

  await expect(getCut(page, 'B1')).toBeVisible();
  await expect(getCut(page, 'C1')).toHaveCount(0);
});

test('5. a locked piece leaves the plan and stays in the list', async ({ page }) => {
  await calculateRows(page, [[2000], [1000]]);
  await pressButtons(page, 'More actions', 'Pieces', 'Lock B1', 'Calculate', 'Run');
  await expect(getCut(page, 'B2')).toBeVisible();
  await expect(getCut(page, 'B1')).toHaveCount(0);

  await pressButtons(page, 'More actions', 'Pieces');
  await expect(getPieceRow(page, 'B1')).toContainText('Locked');
});

test('6. two equal bars are one program', async ({ page }) => {
  await calculateRows(page, [[2900, 4]]);
  await expect(getProgramHeadings(page)).toHaveText(['Program 1']);
  await expect(page.getByText('×2', { exact: true })).toBeVisible();
});

test('7. deleting a program frees its pieces and its bars', async ({ page }) => {
  await calculateRows(page, [[5000, 2], [4000]]);
  await expect(getSummary(page)).toHaveText(/^3bars/);
  await pressButtons(page, 'More actions for Program 1', /^Delete program/);

  await expect(getSummary(page)).toHaveText(/^1bar/);
  await expect(page.getByText('2 pieces available')).toBeVisible();
});

test('8. a 1000 piece fills a 1500 offcut without a new bar', async ({ page }) => {
  await calculateRows(page, [[4497]]);
  await pressButtons(page, 'Add pieces');
  await addRow(page, 1000);
  await page.getByRole('radio', { name: 'Fill offcuts' }).click();
  await pressButtons(page, 'Add 1 piece to the plan', 'Done');

  await expect(getCut(page, 'B2')).toBeVisible();
  await expect(getSummary(page)).toHaveText(/^1bar/);
});

test('9. two DSTV files bring their weight, and a corrupt one shows an error', async ({ page }) => {
  await page.goto('/');
  await importFiles(page, {
    'B1.nc1': buildDstv({ quantity: 10, weight: 23.5 }),
    'B2.nc1': buildDstv({ mark: 'B2', quantity: 12, weight: 23.5 }),
    'B7.nc1': buildDstv().slice(0, 40),
  });
  await expect(page.getByLabel('2 of 3 files read')).toBeVisible();
  await expect(page.getByText(/The file stops at line 8/)).toBeVisible();

  await pressButtons(page, 'Add 22 pieces');
  await expect(getField(page, 'Weight per metre')).toHaveValue('23.5');
});

test('10. the shared CSV has a row for each cut', async ({ page }) => {
  await calculateRows(page, [[2900, 4]]);
  await pressButtons(page, 'Export');
  await page.getByRole('radio', { name: 'CSV' }).click();
  const file = await captureDownload(page, () => pressButtons(page, 'Share'));

  const cut = { Program: '1', Mark: 'B1', 'Length (mm)': '2900' };
  expect(Papa.parse(file.text.trim(), { header: true }).data).toMatchObject(
    ['1', '1', '2', '2'].map((bar) => ({ ...cut, Bar: bar })),
  );
});

test('11. the eleventh project moves the oldest to the Archive', async ({ page }) => {
  await page.goto('/');
  for (let number = 1; number <= 11; number++) {
    await pressButtons(page, 'New calculation');
    await getField(page, 'Project name').fill(`Job ${number}.`);
    await pressButtons(page, 'Back');
  }
  await expect(getButton(page, /^Job \d+\./)).toHaveCount(10);
  await expect(getButton(page, /^Job 1\./)).toHaveCount(0);

  await pressButtons(page, /^Archive/);
  await expect(getButton(page, /^Job \d+\./)).toHaveText([/^Job 1\./]);
});

test('12. import, calculation and PDF export work offline and send nothing', async ({
  page,
  context,
  baseURL,
}) => {
  const outgoingUrls = [];
  // A phone has the app's own files installed. Here they are handed in past the offline network.
  await context.route(/^http/, async (route, request) => {
    const isAppFile = request.url().startsWith(baseURL) && request.method() === 'GET';
    if (isAppFile) return route.fulfill({ response: await route.fetch() });
    outgoingUrls.push(request.url());
    return route.abort();
  });
  await context.setOffline(true);

  await page.goto('/');
  await importFiles(page, { 'peças.csv': Buffer.from('Travessão;2500;4;IPE200', 'latin1') });
  await pressButtons(page, 'Add 4 pieces', 'Continue', 'Calculate', 'Run', 'Export');
  const file = await captureDownload(page, () => pressButtons(page, 'Share'));

  expect(file.name).toContain('.pdf');
  expect(file.text).toContain('Travessão');
  expect(outgoingUrls).toEqual([]);
});
