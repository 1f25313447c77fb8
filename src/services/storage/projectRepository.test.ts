import { addPieces, removePieces } from '@/services/planning/project/pieceEdits';
import { setPlanProgress } from '@/services/planning/project/projectEdits';

import { createMemoryStore } from '../../../dev/testing/memoryStore';
import {
  buildExampleProject,
  buildPieces,
  buildPlannedProject,
  calculateProject,
  completeCuts,
} from '../../../dev/testing/projects';

import { createProjectRepository } from './projectRepository';

async function storeProjects(...projects) {
  const store = createMemoryStore();
  const repository = createProjectRepository(store);
  for (const project of projects) await repository.saveProject(project);
  return { store, repository };
}

function loadAfterRestart(store, { id }) {
  return createProjectRepository(store).loadProject(id);
}

let example;
beforeAll(async () => {
  example = await buildExampleProject();
});

test('loads a project as it was saved', async () => {
  const { store } = await storeProjects(example);
  expect(await loadAfterRestart(store, example)).toEqual(example);
});

test('keeps the order of rows that span several chunks', async () => {
  const project = addPieces(example, buildPieces(Array(250).fill([1000])));
  const { store } = await storeProjects(project);
  expect((await loadAfterRestart(store, project)).pieces).toEqual(project.pieces);
});

test('lists a project by reading one record', async () => {
  const { store, repository } = await storeProjects(example);
  const getSpy = jest.spyOn(store, 'get');
  expect((await repository.listProjects()).summaries).toMatchObject([{ name: 'Mezzanine' }]);
  expect(getSpy).toHaveBeenCalledTimes(1);
});

test('saves a cut without writing any machining', async () => {
  const { store, repository } = await storeProjects(example);
  const setSpy = jest.spyOn(store, 'set');
  await repository.saveProject(setPlanProgress(example, completeCuts(example.plans[0], 1)));
  expect(setSpy).toHaveBeenCalledTimes(2);
  expect(setSpy.mock.calls.join()).not.toContain('machining');
});

test('saves a deleted row by writing only its chunk and the head', async () => {
  const project = addPieces(example, buildPieces(Array(250).fill([1000])));
  const { store, repository } = await storeProjects(project);
  const setSpy = jest.spyOn(store, 'set');
  await repository.saveProject(removePieces(project, [project.pieces[0].id]));
  expect(setSpy).toHaveBeenCalledTimes(2);
});

test('removes a chunk that an interrupted save left behind', async () => {
  const { store } = await storeProjects(example);
  const orphanKey = `chunk.${example.id}.orphan`;
  store.entries.set(orphanKey, '');
  const repository = createProjectRepository(store);
  await repository.saveProject(await repository.loadProject(example.id));
  expect(store.entries.has(orphanKey)).toBe(false);
});

test('removes the chunks that a save replaces', async () => {
  const { store, repository } = await storeProjects(example);
  const recordCount = store.entries.size;
  await repository.saveProject(await calculateProject(example));
  expect(store.entries.size).toBe(recordCount);
});

test('refuses a piece that could not be read back', async () => {
  const { store, repository } = await storeProjects(example);
  await expect(repository.saveProject(addPieces(example, buildPieces([[NaN]])))).rejects.toThrow();
  expect(await loadAfterRestart(store, example)).toEqual(example);
});

// The save writes two chunks and the head, and removes two chunks.
describe.each([1, 2, 3, 4, 5])('when write %d of a save fails', (writeNumber) => {
  async function failSave() {
    const before = await buildPlannedProject([[1000]]);
    const after = await calculateProject(addPieces(before, buildPieces([[2000]])));
    const { store, repository } = await storeProjects(before);
    store.failNthWrite(writeNumber);
    await expect(repository.saveProject(after)).rejects.toThrow();
    return { store, repository, before, after };
  }

  test('a restart finds one whole version', async () => {
    const { store, before, after } = await failSave();
    expect([before, after]).toContainEqual(await loadAfterRestart(store, before));
  });

  test('a retry stores the new version', async () => {
    const { store, repository, after } = await failSave();
    await repository.saveProject(after);
    expect(await loadAfterRestart(store, after)).toEqual(after);
  });
});

describe.each([
  ['truncated', (text) => text.slice(0, -20), 'DAMAGED'],
  ['of the wrong shape', () => '{"schemaVersion":1,"data":{}}', 'DAMAGED'],
  [
    'from a newer version',
    (text) => text.replace('"schemaVersion":1', '"schemaVersion":2'),
    'NEWER_VERSION',
  ],
])('when any one record is %s', (_, damageText, expectedCode) => {
  async function listDamagedStores(otherProject) {
    const { store } = await storeProjects(example, otherProject);
    const records = Object.fromEntries(store.entries);
    return Object.keys(records)
      .filter((key) => key.includes(example.id))
      .map((key) => createMemoryStore({ ...records, [key]: damageText(records[key]) }));
  }

  test('its project is reported and left untouched', async () => {
    for (const store of await listDamagedStores(await buildPlannedProject([[1000]]))) {
      await expect(loadAfterRestart(store, example)).rejects.toMatchObject({ code: expectedCode });
      expect(store.writeCount).toBe(0);
    }
  });

  test('another project still opens', async () => {
    const otherProject = await buildPlannedProject([[1000]]);
    for (const store of await listDamagedStores(otherProject)) {
      expect(await loadAfterRestart(store, otherProject)).toEqual(otherProject);
    }
  });
});

test('reports a stored plan whose bar is overfull', async () => {
  const { store } = await storeProjects(example);
  for (const [key, text] of store.entries) {
    store.entries.set(key, text.replace('"stockLengthMm":12000', '"stockLengthMm":1200'));
  }
  await expect(loadAfterRestart(store, example)).rejects.toMatchObject({ code: 'DAMAGED' });
});
