import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { parseKerfbarFile } from '@/services/storage/kerfbarFile';

import { buildProgramsProject, changeKerf } from '../../../dev/testing/exportProjects';
import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { buildPlannedProject } from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/userActions';

async function openResults(project, services = createMemoryServices()) {
  await renderApp({ initialUrl: `/project/${project.id}/results`, projects: [project], services });
  return services;
}

async function openSheet(project, services = createMemoryServices()) {
  await openResults(project ?? (await buildPlannedProject([[2000, 2]])), services);
  await pressControl('Export');
  return services;
}

test.each([
  [/with drawings/, 'Cutting plan.pdf', 'application/pdf'],
  [/compact/, 'Cut list.pdf', 'application/pdf'],
  [/Labels/, 'Labels.pdf', 'application/pdf'],
  [/CSV/, 'Cut list.csv', 'text/csv'],
  [/XML/, 'Cutting plan.xml', 'text/xml'],
  [/KISS/, 'Piece list.kss', 'application/octet-stream'],
])('%s is shared as %s', async (formatName, nameEnding, mimeType) => {
  const { sharing } = await openSheet();
  await pressControl(formatName, 'radio');
  await pressControl('Share');
  expect(sharing.sharedFiles).toMatchObject([
    { name: `Test job - IPE200 - ${nameEnding}`, mimeType },
  ]);
});

test('the project file holds the whole project', async () => {
  const project = await buildPlannedProject([[1000], [1000, 1, { profile: 'HEA160' }]]);
  const { sharing } = await openSheet(project);
  await pressControl(/another phone/, 'radio');
  await pressControl('Share');
  expect(screen.getByRole('radio', { name: 'Whole project' })).toBeChecked();
  expect(parseKerfbarFile(sharing.sharedFiles[0].content).projects).toEqual([project]);
});

test('a searched range is the first scope', async () => {
  const { sharing } = await openResults(await buildProgramsProject(4));
  await typeText('From program', '3');
  await pressControl('Export');
  await pressControl('Share');
  expect(screen.getByRole('radio', { name: 'Programs 3–4' })).toBeChecked();
  expect(sharing.sharedFiles[0].content).toContain('Programs 3–4 of 4');
});

test('Print sends the PDF to the print dialog', async () => {
  const { printing } = await openSheet();
  await pressControl('Print');
  expect(printing.printJobs).toMatchObject([
    { orientation: 'portrait', file: { content: expect.stringContaining('Program 1') } },
  ]);
});

test('only a PDF can be printed', async () => {
  await openSheet();
  await pressControl(/CSV/, 'radio');
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});

test('Save names the saved file', async () => {
  const { fileWriter } = await openSheet();
  await pressControl('Save');
  expect(await screen.findByText(`Saved ${fileWriter.savedFiles[0].name}`)).toBeOnTheScreen();
});

test('a dismissed save dialog shows no message', async () => {
  const { fileWriter } = await openSheet();
  fileWriter.saveResult = 'dismissed';
  await pressControl('Save');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(screen.queryByText(/Saved|Could not/)).toBeNull();
});

test('a failed write shows a message, and the next try works', async () => {
  const { fileWriter } = await openSheet();
  fileWriter.shouldFailWrites = true;
  await pressControl('Save');
  expect(await screen.findByText(/Could not save the file/)).toBeOnTheScreen();

  fileWriter.shouldFailWrites = false;
  await pressControl('Save');
  expect(fileWriter.savedFiles).toHaveLength(1);
});

test('unavailable sharing shows a message', async () => {
  await openSheet(null, createMemoryServices({ isSharingAvailable: false }));
  await pressControl('Share');
  expect(await screen.findByText(/Sharing is not available/)).toBeOnTheScreen();
});

test('a tap during another action is ignored', async () => {
  const { sharing, fileWriter } = await openSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  expect(fileWriter.savedFiles).toEqual([]);
});

test('KISS warns of a shortened mark before sharing', async () => {
  await openSheet(await buildPlannedProject([[1000, 1, { mark: 'STAIR-STRINGER-LEFT' }]]));
  await pressControl(/KISS/, 'radio');
  expect(screen.getByText(/1 mark is shortened/)).toBeOnTheScreen();
});

test('an out-of-date plan is pointed out', async () => {
  await openSheet(changeKerf(await buildPlannedProject([[1000]])));
  expect(screen.getByText(/The export will say so/)).toBeOnTheScreen();
});

test('too many labels are refused with the reason', async () => {
  await openSheet(
    await buildPlannedProject([
      [4000, 9999],
      [4100, 9999],
    ]),
  );
  await pressControl(/Labels/, 'radio');
  expect(screen.getByText(/10500 at most, and this has 19998/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
