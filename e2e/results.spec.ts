import {
  getButton,
  getProgramHeadings,
  getSummary,
  importFiles,
  pressButtons,
} from './support/actions';
import { expect, test } from './support/test';

async function openExample(page) {
  await page.goto('/');
  await pressButtons(page, 'Open example');
  await expect(getSummary(page)).toContainText('13bars of 12000');
}

/** Imports three profiles of 200 lengths each, and starts a run that uses all its time. */
async function startLongRun(page) {
  const profiles = ['IPE200', 'HEA160', 'UPN120'];
  const rows = Array.from({ length: 600 }, (_, index) =>
    [`M${index}`, 1400 + ((index * 761) % 4500), 1 + (index % 7), profiles[index % 3]].join(';'),
  );
  await page.goto('/');
  await importFiles(page, { 'Warehouse.csv': rows.join('\n') });
  await pressButtons(page, /^Add \d+ pieces/, 'Continue', 'Calculate', /^All profiles/);
  await page.getByRole('radio', { name: 'Fewer changes' }).click();
  await pressButtons(page, 'Run');
  await expect(page.getByRole('dialog')).toContainText(/profile \d of 3.*Best so far\d+ bars/);
}

test('Cancel ends a run and stores no plan', async ({ page }) => {
  await startLongRun(page);
  await pressButtons(page, 'Cancel');

  await expect(getButton(page, 'Run')).toBeEnabled();
  await page.goto(page.url().replace('algorithm', 'results'));
  await expect(page.getByText('No plan yet')).toBeVisible();
});

test('Use this plan ends a run with a plan for the last profile too', async ({ page }) => {
  await startLongRun(page);
  await pressButtons(page, 'Use this plan');
  await page.getByRole('tab', { name: 'UPN120' }).click();

  await expect(page.getByRole('tab', { name: 'UPN120', selected: true })).toBeVisible();
  await expect(getSummary(page)).toContainText('bars of 6000');
});

test('the search fields keep the focus while the list filters', async ({ page }) => {
  await openExample(page);
  await page.getByLabel('From program').click();
  await page.keyboard.type('29');
  await expect(page.getByText('No matching programs')).toBeVisible();
  await page.keyboard.press('Backspace');
  await page.getByLabel('To program').click();
  await page.keyboard.type('2');

  await expect(getProgramHeadings(page)).toHaveText(['Program 2']);
});

test('the toast of a deleted program undoes the deletion', async ({ page }) => {
  await openExample(page);
  await pressButtons(page, 'More actions for Program 1', /^Delete program/);
  await expect(getSummary(page)).not.toContainText('13bars');
  await pressButtons(page, 'Undo');

  await expect(getSummary(page)).toContainText('13bars');
});

test('the search stays in reach once the list has scrolled', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openExample(page);
  await getSummary(page).hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByText(/programs · IPE200 · S275$/)).toBeVisible();
  await getButton(page, 'Search the plan').last().click();

  await expect(page.getByLabel('Mark or length')).toBeFocused();
  await expect(page.getByLabel('From program')).toBeInViewport();
});

test('after two recalculations, Back still leads from Results to Home', async ({ page }) => {
  await openExample(page);
  await pressButtons(page, 'More actions', 'Pieces', 'Calculate', /^HEA160.*lengths/, 'Run');
  await pressButtons(page, 'More actions', 'Compare algorithms', 'Use Optimized Plus');
  await expect(page.getByRole('tab', { name: 'HEA160', selected: true })).toBeVisible();
  await expect(getSummary(page)).toBeVisible();
  await pressButtons(page, 'Back');

  await expect(getButton(page, 'New calculation')).toBeVisible();
});
