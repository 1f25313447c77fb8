import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDefaultSettings } from '@/services/model/appSettings';
import { MAX_IMPORT_FILE_COUNT } from '@/services/model/limits';
import { createNewPiece } from '@/services/model/piece';
import { addPieces } from '@/services/planning/project/pieceEdits';
import { createProject } from '@/services/planning/project/projectEdits';
import { createProjectRepository } from '@/services/storage/projectRepository';

import {
  buildContradictoryDstv,
  buildDstv,
  buildShapedPlateDstv,
  buildZip,
} from '../../../dev/testing/importFixtures';
import { createInputFile } from '../../../dev/testing/memoryFiles';
import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { renderApp } from '../../../dev/testing/renderApp';

const PROJECT = addPieces(createProject(createDefaultSettings(['en']), 'Mezzanine'), [
  createNewPiece({ mark: 'B1', profile: 'IPE200', lengthMm: 5480, quantity: 10 }),
]);

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function chooseFiles(contentByName) {
  const { services } = await renderApp({ initialUrl: '/import' });
  services.filePicker.queueResult(
    Object.entries(contentByName).map(([name, content]) => createInputFile(name, content)),
  );
  await press('Choose files');
  return services;
}

async function pasteIntoProject(clipboardText) {
  const services = createMemoryServices({ clipboardText });
  const initialUrl = `/project/${PROJECT.id}/import?source=clipboard`;
  await renderApp({ initialUrl, services, projects: [PROJECT] });
  return services;
}

async function loadSavedProject(services) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  const repository = createProjectRepository(services.documentStore);
  const { summaries } = await repository.listProjects();
  return repository.loadProject(summaries[0].id);
}

describe('from Home', () => {
  test('lists a corrupt file, with its line, before the files that were read', async () => {
    await chooseFiles({ 'B1.nc1': buildDstv({ quantity: 10 }), 'B7.nc1': 'ST\n  1' });
    expect(await screen.findByText(/The file stops at line 2/)).toBeOnTheScreen();
    expect(screen.getAllByText(/\.nc1$/).map(({ props }) => props.children)).toEqual([
      'B7.nc1',
      'B1.nc1',
    ]);
  });

  test('starts a project named after the list, and leads to Job setup', async () => {
    const services = await chooseFiles({ 'Canopy.csv': 'B1;900;4;IPE200' });
    await press('Add 4 pieces');
    const project = await loadSavedProject(services);
    expect(project).toMatchObject({ name: 'Canopy', pieces: [{ mark: 'B1' }] });
    expect(screen).toHavePathname(`/project/${project.id}/setup`);
  });

  test('reads a file that another app sent', async () => {
    const services = createMemoryServices();
    services.filePicker.filesByUri.set('content://mail/42', createInputFile('42', buildDstv()));
    await renderApp({
      initialUrl: `/import?uri=${encodeURIComponent('content://mail/42')}`,
      services,
    });
    expect(await screen.findByRole('button', { name: 'Add 1 piece' })).toBeEnabled();
  });

  test('words an error in the language of the app', async () => {
    const services = createMemoryServices({
      languageCodes: ['pt'],
      clipboardText: 'Marca;Comprimento\nB1;TBC',
    });
    await renderApp({ initialUrl: '/import', services });
    await press(/Colar linhas/);
    expect(await screen.findByText('Linha 2: «TBC» não é um comprimento.')).toBeOnTheScreen();
  });

  test('shows shaped plates apart', async () => {
    await chooseFiles({ 'P1.nc1': buildShapedPlateDstv() });
    expect(await screen.findByRole('heading', { name: 'Shaped plates' })).toBeOnTheScreen();
  });

  test.each([
    ['Include it', 'Add 2 pieces'],
    ['Leave it out', 'Add 1 piece'],
  ])('asks about a contradictory file, and "%s" leads to "%s"', async (answer, expected) => {
    await chooseFiles({ 'B1.nc1': buildDstv(), 'B2.nc1': buildContradictoryDstv() });
    await press('Continue');
    await press(answer);
    expect(await screen.findByRole('button', { name: expected })).toBeEnabled();
  });

  test('reads an ambiguous table with the columns and the unit that the user chooses', async () => {
    const services = await chooseFiles({ 'list.txt': '12;6' });
    await press('Check columns, list.txt');
    await press('Quantity');
    await press(/^Column 2/, 'tab');
    await press('Length');
    await press('m', 'radio');
    await press('Use these columns');
    await press('Add 12 pieces');
    expect((await loadSavedProject(services)).pieces).toMatchObject([{ lengthMm: 6000 }]);
  });

  test('leaves out a file that the user unticks', async () => {
    await chooseFiles({ 'a.csv': 'A1;900;4', 'b.csv': 'B1;900;3' });
    await press(/^a\.csv/);
    await press('Include this file', 'checkbox');
    await press('Close');
    expect(await screen.findByRole('button', { name: 'Add 3 pieces' })).toBeEnabled();
  });

  test('points to Settings for a Kerfbar project file', async () => {
    await chooseFiles({ 'job.kerfbar': buildZip({ 'kerfbar.json': '{}' }) });
    expect(await screen.findByText(/Open a Kerfbar file/)).toBeOnTheScreen();
  });

  test('Cancel stops before the next file is read', async () => {
    const { services } = await renderApp({ initialUrl: '/import' });
    let finishRead;
    const slowFile = {
      name: 'a.csv',
      sizeBytes: 1,
      readBytes: () => new Promise((resolve) => (finishRead = resolve)),
    };
    const nextFile = { name: 'b.csv', sizeBytes: 1, readBytes: jest.fn() };
    services.filePicker.queueResult([slowFile, nextFile]);
    await press('Choose files');
    await waitFor(() => expect(finishRead).toBeDefined());

    await press('Cancel');
    finishRead(Buffer.from('A1;900;4'));
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(nextFile.readBytes).not.toHaveBeenCalled();
    expect(screen.getByText('Bring in a piece list')).toBeOnTheScreen();
  });

  test('refuses a directory with too many files', async () => {
    const { services } = await renderApp({ initialUrl: '/import' });
    services.filePicker.queueResult(
      Array(MAX_IMPORT_FILE_COUNT + 1).fill(createInputFile('a.csv', '')),
    );
    await press(/Choose a folder/);
    expect(await screen.findByText(/There are over 2000 files/)).toBeOnTheScreen();
  });
});

describe('into a project', () => {
  test('says when the clipboard is empty', async () => {
    await pasteIntoProject('');
    expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  test('does not add the same pieces twice', async () => {
    await pasteIntoProject('B1\t5480\t10\tIPE200');
    expect(await screen.findByRole('button', { name: 'Nothing to add' })).toBeDisabled();
  });

  test('adds identical rows again on request', async () => {
    const services = await pasteIntoProject('B1\t5480\t10\tIPE200');
    await press(/Add 1 identical row again/, 'checkbox');
    await press('Add 10 pieces');
    expect((await loadSavedProject(services)).pieces).toHaveLength(2);
  });

  test('shows what changed in a row, and replaces it', async () => {
    const services = await pasteIntoProject('B1\t5480\t12\tIPE200');
    expect(await screen.findByText('Quantity 10 → 12')).toBeOnTheScreen();
    await press('Replace 1 row');
    expect((await loadSavedProject(services)).pieces).toMatchObject([{ quantity: 12 }]);
  });

  test('keeps both versions of a changed row on request', async () => {
    const services = await pasteIntoProject('B1\t5500\t10\tIPE200');
    await press('Keep both', 'radio');
    await press('Add 10 pieces');
    expect((await loadSavedProject(services)).pieces).toMatchObject([
      { lengthMm: 5480 },
      { lengthMm: 5500 },
    ]);
  });

  test('can be undone', async () => {
    const services = await pasteIntoProject('B1\t5500\t10\tIPE200\nB2\t900\t4\tIPE200');
    await press('Add 4 pieces · Replace 1 row');
    fireEvent.press(await screen.findByText('Undo'));
    expect((await loadSavedProject(services)).pieces).toEqual(PROJECT.pieces);
  });
});
