import { screen } from '@testing-library/react-native';

import { serializeRecord } from '@/services/storage/record';

import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { buildProject, calculateProject, IPE200 } from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/userActions';

const REMNANT = { ...IPE200, id: 'remnant', lengthMm: 2400, sourceProjectId: null };

function renderRack(projects = []) {
  const services = createMemoryServices();
  services.documentStore.entries.set(
    'inventory',
    serializeRecord({ remnants: [REMNANT], removedIds: [] }),
  );
  return renderApp({ services, projects, initialUrl: '/rack' });
}

test('adds several offcuts under their normalised profile', async () => {
  await renderRack();
  await pressControl('Add offcut');
  await typeText('Profile', 'hea 160');
  await typeText('Length', '1500');
  await typeText('Quantity', '2');
  await pressControl('Save');
  expect(screen.getByText('HEA160')).toBeOnTheScreen();
  expect(screen.getAllByText('1500 mm')).toHaveLength(2);
});

test('edits the length of an offcut', async () => {
  await renderRack();
  await pressControl(/^2400/);
  await typeText('Length', '2350');
  await pressControl('Save');
  expect(screen.getByText('2350 mm')).toBeOnTheScreen();
});

test('restores a deleted offcut with Undo', async () => {
  await renderRack();
  await pressControl('Delete the 2400 mm offcut');
  expect(screen.getByText('No offcuts yet')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getByText('2400 mm')).toBeOnTheScreen();
});

test('names the project that reserves an offcut', async () => {
  await renderRack([await calculateProject(buildProject([[1000]]), { remnants: [REMNANT] })]);
  expect(screen.getByText('Reserved for Test job')).toBeOnTheScreen();
});
