import { chooseFiles, createUpload } from './files';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getPieceRow(page, mark) {
  return getButton(page, new RegExp(`^${mark},`));
}

/** The summary card of Results. */
export function getSummary(page) {
  return getButton(page, /efficiency/);
}

export function getProgramHeadings(page) {
  return page.getByRole('heading', { name: /^Program \d+$/ });
}

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

/** Goes from Home through Job setup, with its defaults of 6000 mm bars and kerf 3, to Pieces. */
export async function startProject(page) {
  await page.goto('/');
  await pressButtons(page, 'New calculation', 'Continue');
}

export async function addRow(page, lengthMm, quantity = 1) {
  await getField(page, 'Length').fill(String(lengthMm));
  await getField(page, 'Qty').fill(String(quantity));
  await pressButtons(page, 'Add piece');
}

/** Goes from Home to the review of the files. */
export async function importFiles(page, contentByName) {
  const uploads = Object.entries(contentByName).map(([name, content]) =>
    createUpload(name, content),
  );
  await pressButtons(page, 'Import files');
  await chooseFiles(page, () => pressButtons(page, 'Choose files'), uploads);
}
