import {
  addRow,
  getButton,
  getField,
  getSummary,
  pressButtons,
  startProject,
} from './support/actions';
import { captureDownload, chooseFiles, createUpload } from './support/files';
import { expect, test } from './support/test';

const EARLY_QUANTITIES = { 2500: 3, 1700: 4, 900: 3 };
const LATE_QUANTITIES = { 1200: 2, 450: 2 };

async function addRows(page, quantityByLength) {
  for (const [lengthMm, quantity] of Object.entries(quantityByLength)) {
    await addRow(page, lengthMm, quantity);
  }
}

/** Follows the screen as an operator would, and returns the lengths that it asked for. */
async function cutPieces(page, maxCutCount = Infinity) {
  const lengthsMm = [];
  const mainButton = getButton(page, /^(Cut done|Keep|Done)$/);
  while (lengthsMm.length < maxCutCount) {
    await expect(mainButton).toBeEnabled();
    const label = await mainButton.textContent();
    if (label === 'Done') break;
    if (label === 'Cut done') {
      lengthsMm.push(Number(await page.getByRole('heading', { name: /^\d+\smm$/ }).textContent()));
    }
    await mainButton.click();
  }
  await expect(mainButton).toBeEnabled();
  return lengthsMm;
}

test('an interrupted job with late pieces has every piece cut exactly once', async ({ page }) => {
  await startProject(page);
  await addRows(page, EARLY_QUANTITIES);
  await pressButtons(page, 'Calculate', 'Run', 'Start cutting');
  const earlyCuts = await cutPieces(page, 5);

  await page.goto('/');
  await pressButtons(page, /^Untitled project/, 'More actions', 'Pieces');
  await addRows(page, LATE_QUANTITIES);
  await pressButtons(page, 'Calculate', 'Run', 'Continue cutting');
  const lateCuts = await cutPieces(page);

  const expectedCuts = Object.entries({ ...EARLY_QUANTITIES, ...LATE_QUANTITIES }).flatMap(
    ([lengthMm, quantity]) => Array(quantity).fill(Number(lengthMm)),
  );
  expect([...earlyCuts, ...lateCuts].sort()).toEqual(expectedCuts.sort());
});

test('an offcut kept at the saw spares the next job a bar', async ({ page }) => {
  await startProject(page);
  await addRow(page, 4000);
  await pressButtons(page, 'Calculate', 'Run', 'Start cutting', 'Cut done');
  await getField(page, 'Measured length').fill('1990');
  await pressButtons(page, 'Keep', 'Done');

  await startProject(page);
  await addRow(page, 1500);
  await pressButtons(page, 'Calculate', 'Run');
  await expect(getSummary(page)).toContainText('1990');
  await pressButtons(page, 'Order list');
  await expect(page.getByText('Nothing to buy').first()).toBeVisible();
});

test('a project file resumes at the same cut on another phone', async ({ page, browser }) => {
  await page.goto('/');
  await pressButtons(page, 'Open example', 'Start cutting', 'Cut done', 'Close', 'Back');
  await pressButtons(page, 'More actions for Workshop mezzanine');
  const file = await captureDownload(page, () => pressButtons(page, /^Share project file/));

  const otherPhone = await browser.newPage();
  await otherPhone.goto('/settings');
  await pressButtons(otherPhone, /^Open a Kerfbar file/);
  await chooseFiles(
    otherPhone,
    () => pressButtons(otherPhone, 'Choose a file'),
    createUpload(file.name, file.bytes),
  );
  await pressButtons(otherPhone, 'Add to this phone', /^At the saw/);
  await expect(otherPhone.getByText(/^Cut 2 of/)).toBeVisible();
  await otherPhone.close();
});
