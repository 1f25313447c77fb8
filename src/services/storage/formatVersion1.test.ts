// Every later release must open these fixtures. Never edit or regenerate them.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { countHoles } from '@/services/model/machining';
import { listInventoryEntries } from '@/services/planning/inventory';
import { getTotals } from '@/services/planning/totals/totals';

import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { describePrograms } from '../../../dev/testing/projects';
import { startStores } from '../../../dev/testing/startStores';

import { parseKerfbarFile } from './kerfbarFile';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/v1');

function copyRecords(directoryName, store) {
  const directory = path.join(FIXTURE_DIRECTORY, directoryName);
  for (const fileName of readdirSync(directory)) {
    store.entries.set(
      path.basename(fileName, '.json'),
      readFileSync(path.join(directory, fileName), 'utf8'),
    );
  }
}

let stored;
let summaries;
beforeAll(async () => {
  const services = createMemoryServices();
  copyRecords('documents', services.documentStore);
  copyRecords('settings', services.settingsStore);
  const app = await startStores(services);
  ({ summaries } = app.getProjects());
  stored = {
    projects: [await app.getProjects().loadProject(summaries[0].id)],
    inventory: app.inventoryStore.getState().value,
    settings: app.settingsStore.getState().value,
  };
});

test('opens the pieces', () => {
  expect(stored.projects[0].pieces).toMatchObject([
    { mark: 'B2', lengthMm: 4320, quantity: 4, angles: { webEndDeg: -15 } },
    { mark: 'Travessão', lengthMm: 2250.5, quantity: 1 },
    { lengthMm: 900, quantity: 2, isLocked: true },
  ]);
});

test('opens every kind of machining', () => {
  const { machining } = stored.projects[0].pieces[0];
  expect(new Set(machining.map(({ type }) => type)).size).toBe(8);
  expect(countHoles(machining)).toBe(7);
});

test('opens the plan with its progress', () => {
  const [plan] = stored.projects[0].plans;
  expect(describePrograms(plan)).toEqual([
    '1 × [2250.5] + 736.5',
    '1 × [4320] + 1666.89',
    '3 × [4320] + 1666.89',
  ]);
  expect(getTotals(plan.programs)).toMatchObject({ completedBarCount: 2, rejectedMm: 4320 });
});

test('opens the rack', () => {
  expect(listInventoryEntries(stored.inventory, summaries)).toMatchObject([
    { remnant: { profile: 'HEA160', lengthMm: 1800 } },
    { remnant: { profile: 'IPE200', lengthMm: 735 } },
  ]);
});

test('opens the settings', () => {
  expect(stored.settings).toMatchObject({
    language: 'pt',
    unitSystem: 'FEET_AND_INCHES',
    currency: 'R$',
    rememberedStock: [{ profile: 'IPE200', stockItems: [{ lengthMm: 6000, quantity: 8 }] }],
  });
});

test('opens the .kerfbar backup of the same data', () => {
  expect(parseKerfbarFile(readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.kerfbar')))).toEqual(
    stored,
  );
});
