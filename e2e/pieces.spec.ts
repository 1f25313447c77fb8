import { addRow, getField, getPieceRow, pressButtons, startProject } from './support/actions';
import { expect, test } from './support/test';

const ROW_COUNT = 20;

// What a keyboard leaves of a phone's screen.
test.use({ viewport: { width: 390, height: 500 } });

test.beforeEach(({ page }) => startProject(page));

test('20 rows are typed with the keyboard alone, each scrolling into view', async ({ page }) => {
  await getField(page, 'Mark').click();
  for (let number = 1; number <= ROW_COUNT; number++) {
    await page.keyboard.press('Enter');
    await page.keyboard.type(String(number * 100));
    await page.keyboard.press('Enter');
    await page.keyboard.type('2');
    await page.keyboard.press('Enter');

    await expect(getPieceRow(page, `B${number}`)).toBeInViewport({ ratio: 0.9 });
    await expect(getField(page, 'Mark')).toBeFocused();
  }

  await expect(page.getByText('40 pieces', { exact: true })).toBeVisible();
  await expect(page.getByText('42.0 m', { exact: true })).toBeVisible();
});

test('the rows and the unfinished row survive a reload', async ({ page }) => {
  await addRow(page, 1200);
  await getField(page, 'Length').fill('227');
  await getField(page, 'Qty').click();
  await page.reload();

  await expect(getPieceRow(page, 'B1')).toContainText('1200');
  await expect(getField(page, 'Mark')).toHaveValue('B2');
  await expect(getField(page, 'Length')).toHaveValue('227');
});

test('a swipe deletes a row, and Undo restores it', async ({ page }) => {
  await addRow(page, 1200);
  const { x, y, width, height } = await getPieceRow(page, 'B1').boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'No pieces yet' })).toBeVisible();
  await pressButtons(page, 'Undo');

  await expect(getPieceRow(page, 'B1')).toBeInViewport({ ratio: 0.9 });
});

test('a tap opens the sheet that edits a row', async ({ page }) => {
  await addRow(page, 1200);
  await getPieceRow(page, 'B1').click();
  const sheet = page.getByRole('dialog', { name: 'Edit piece' });
  await getField(sheet, 'Length').fill('1350');
  await pressButtons(sheet, 'Save');

  await expect(getPieceRow(page, 'B1')).toContainText('1350');
});
