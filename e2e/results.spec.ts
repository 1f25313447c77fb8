import { chooseFiles, createUpload } from './support/files';
import { expect, test } from './support/test';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getSummary(page) {
  return getButton(page, /efficiency/);
}

function getProgramHeadings(page) {
  return page.getByRole('heading', { name: /^Program \d+$/ });
}

async function openExample(page) {
  await page.goto('/');
  await getButton(page, 'Open example').click();
  await expect(getSummary(page)).toContainText('13bars of 12000');
}

/** Imports three profiles of 200 lengths each, and starts a run that uses all its time. */
async function startLongRun(page) {
  const profiles = ['IPE200', 'HEA160', 'UPN120'];
  const rows = Array.from({ length: 600 }, (_, index) =>
    [`M${index}`, 1400 + ((index * 761) % 4500), 1 + (index % 7), profiles[index % 3]].join(';'),
  );
  await page.goto('/');
  await getButton(page, 'Import files').click();
  const upload = createUpload('Warehouse.csv', rows.join('\n'));
  await chooseFiles(page, () => getButton(page, 'Choose files').click(), [upload]);
  for (const name of [/^Add \d+ pieces/, 'Continue', 'Calculate', /^All profiles/]) {
    await getButton(page, name).click();
  }
  await page.getByRole('radio', { name: 'Fewer changes' }).click();
  await getButton(page, 'Run').click();
  await expect(page.getByRole('dialog')).toContainText(/profile \d of 3.*Best so far\d+ bars/);
}

test('Cancel ends a run and stores no plan', async ({ page }) => {
  await startLongRun(page);
  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Run')).toBeEnabled();
  await page.goto(page.url().replace('algorithm', 'results'));
  await expect(page.getByText('No plan yet')).toBeVisible();
});

test('Use this plan ends a run with a plan for the last profile too', async ({ page }) => {
  await startLongRun(page);
  await getButton(page, 'Use this plan').click();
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

test('a deleted program is still gone after a reload', async ({ page }) => {
  await openExample(page);
  await getButton(page, 'More actions for Program 1').click();
  await getButton(page, /^Delete program/).click();
  await expect(page.getByText('Program 1 deleted')).toBeVisible();
  await expect(page.getByText('Program 1 deleted')).toBeHidden();
  await page.reload();

  await expect(page.getByText(/^\d+ pieces available$/)).toBeVisible();
});

test('a late piece goes into an offcut and costs no bar', async ({ page }) => {
  await openExample(page);
  await getButton(page, 'Add pieces').click();
  await page.getByRole('textbox', { name: 'Length' }).fill('100');
  await getButton(page, 'Add piece').click();
  await getButton(page, 'Add 1 piece to the plan').click();
  await expect(page.getByText('In the offcut')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getSummary(page)).toContainText('13bars of 12000');
});

test('after two recalculations, Back still leads from Results to Home', async ({ page }) => {
  await openExample(page);
  const recalculation = ['More actions', 'Pieces', 'Calculate', /^HEA160.*lengths/, 'Run'];
  const comparison = ['More actions', 'Compare algorithms', 'Use Optimized Plus'];
  for (const name of [...recalculation, ...comparison]) await getButton(page, name).click();
  await expect(page.getByRole('tab', { name: 'HEA160', selected: true })).toBeVisible();
  await expect(getSummary(page)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'New calculation')).toBeVisible();
});
