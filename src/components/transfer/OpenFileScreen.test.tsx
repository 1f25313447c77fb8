import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { resolveSystemPath } from '@/services/device/systemPath';
import { serializeProjectFile } from '@/services/storage/kerfbarFile';
import { serializeRecord } from '@/services/storage/record';

import { createInputFile } from '../../../dev/testing/memoryFiles';
import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { buildExampleProject, buildProject, IPE200 } from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { startStores } from '../../../dev/testing/startStores';
import { pressControl } from '../../../dev/testing/userActions';

async function openFile(content, projects = []) {
  const view = await renderApp({ initialUrl: '/open', projects });
  view.services.filePicker.queueResult([createInputFile('job.kerfbar', content)]);
  await pressControl('Choose a file');
  return view;
}

function openChangedProject() {
  const project = buildProject([[1000]], { name: 'Office' });
  return openFile(serializeProjectFile({ ...project, name: 'Saw' }), [project]);
}

test('restores projects, rack and settings from a backup on another phone', async () => {
  const project = await buildExampleProject();
  const inventory = {
    remnants: [{ ...IPE200, id: 'a', lengthMm: 900, sourceProjectId: null }],
    removedIds: ['b'],
  };
  const services = createMemoryServices();
  services.documentStore.entries.set('inventory', serializeRecord(inventory));
  const firstPhone = await renderApp({ services, projects: [project], initialUrl: '/settings' });
  await pressControl('American', 'radio');
  await pressControl(/^Back up everything/);
  await pressControl('Share');
  firstPhone.unmount();

  const secondPhone = await openFile(services.sharing.sharedFiles[0].content);
  await pressControl('Add to this phone');
  const stores = await startStores(secondPhone.services);
  expect(await stores.getProjects().loadProject(project.id)).toEqual(project);
  expect(stores.inventoryStore.getState().value).toEqual(inventory);
  expect(stores.settingsStore.getState().value.projection).toBe('US');
});

test('keeps both versions of a project unless told otherwise', async () => {
  await openChangedProject();
  await pressControl('Add to this phone');
  expect(screen.getByText('Office')).toBeOnTheScreen();
  expect(screen.getByText('Saw (copy)')).toBeOnTheScreen();
});

test('undoes the replacement of a project', async () => {
  await openChangedProject();
  await pressControl(/^Replace/, 'radio');
  await pressControl('Add to this phone');
  expect(screen.queryByText('Office')).toBeNull();
  await pressControl('Undo');
  expect(screen.getByText('Office')).toBeOnTheScreen();
});

test('asks for an update when the file is from a newer version', async () => {
  await openFile(zipSync({ 'kerfbar.json': strToU8('{"schemaVersion":2}') }));
  expect(screen.getByText(/newer version of Kerfbar/)).toBeOnTheScreen();
});

test('passes a piece list from another app on to Import', async () => {
  const services = createMemoryServices();
  const uri = 'content://documents/primary%3AJobs%2Flist';
  services.filePicker.filesByUri.set(uri, createInputFile('list', 'B1;1000;3;IPE200'));
  await renderApp({ services, initialUrl: resolveSystemPath(uri) });
  expect(await screen.findByRole('button', { name: 'Add 3 pieces' })).toBeOnTheScreen();
});
