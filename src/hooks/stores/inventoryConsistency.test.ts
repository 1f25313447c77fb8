import { findUndoableCut, undoCut } from '@/services/planning/cutting/cutCorrections';
import { keepOffcuts } from '@/services/planning/cutting/cuttingProgress';
import { deleteProgram } from '@/services/planning/editing/deleteBars';
import {
  getProjectInventory,
  listInventoryEntries,
  putRemnants,
  removeRemnants,
} from '@/services/planning/inventory';
import { setPlanProgress, setPlans } from '@/services/planning/project/projectEdits';

import {
  buildProject,
  calculateProject,
  completeCuts,
  IPE200,
} from '../../../dev/testing/projects';
import { startStores } from '../../../dev/testing/startStores';

const REMNANT = { ...IPE200, id: 'remnant', lengthMm: 3000, sourceProjectId: null };

const completeOnlyCut = (project) => setPlanProgress(project, completeCuts(project.plans[0], 1));
const keepOffcut = (project) => setPlanProgress(project, keepOffcuts(project.plans[0], 0, 1990));

function undoOnlyCut(project) {
  const [plan] = project.plans;
  return setPlanProgress(project, undoCut(plan, findUndoableCut(plan, 0, [])));
}

function listEntries(app) {
  return listInventoryEntries(app.inventoryStore.getState().value, app.getProjects().summaries);
}

function listLengths(app) {
  return listEntries(app).map(({ remnant }) => remnant.lengthMm);
}

/** Starts with one 1000 mm piece planned on the only remnant, and then applies `cutSteps`. */
async function startWithRemnant(...cutSteps) {
  const app = await startStores();
  const project = await calculateProject(buildProject([[1000]]), { remnants: [REMNANT] });
  app.inventoryStore.getState().updateValue((inventory) => putRemnants(inventory, [REMNANT]));
  app.getProjects().putProject(project);
  for (const step of cutSteps) app.getProjects().updateProject(project.id, 'cut', step);
  await app.saveQueue.waitUntilIdle();
  return { app, id: project.id };
}

describe('a reserved remnant', () => {
  test('names its project after a restart', async () => {
    const { app, id } = await startWithRemnant();
    expect(listEntries(await app.restart())).toMatchObject([{ reservedBy: { id } }]);
  });

  test('is closed to another project', async () => {
    const { app } = await startWithRemnant();
    const inventory = app.inventoryStore.getState().value;
    expect(
      getProjectInventory(buildProject(), inventory, app.getProjects().summaries).remnants,
    ).toEqual([]);
  });

  test('belongs to the more recent of two copies of its project', async () => {
    const { app, id } = await startWithRemnant();
    const project = await app.getProjects().loadProject(id);
    app.getProjects().putProject({ ...project, id: 'copy', updatedAt: '2099-01-01T00:00:00.000Z' });
    expect(listEntries(app)).toMatchObject([{ reservedBy: { id: 'copy' } }]);
  });

  test('is released with its program', async () => {
    const { app, id } = await startWithRemnant();
    app
      .getProjects()
      .updateProject(id, 'edit', (project) =>
        setPlans(project, [deleteProgram(project.plans[0], 0)]),
      );
    expect(listEntries(app)).toEqual([{ remnant: REMNANT, reservedBy: null }]);
  });

  test('is released with its project', async () => {
    const { app, id } = await startWithRemnant();
    app.getProjects().deleteProject(id);
    expect(listEntries(app)).toEqual([{ remnant: REMNANT, reservedBy: null }]);
  });
});

describe('cutting', () => {
  test('replaces the used remnant by the kept offcut', async () => {
    const { app } = await startWithRemnant(completeOnlyCut, keepOffcut);
    expect(listLengths(await app.restart())).toEqual([1990]);
  });

  test('is not reversed in the rack when an uncut file replaces the project', async () => {
    const { app, id } = await startWithRemnant(completeOnlyCut, keepOffcut);
    app.getProjects().putProject({ ...buildProject([[1000]]), id });
    expect(listLengths(await app.restart())).toEqual([1990]);
  });

  test('is reversed in the rack by undo, even after the offcut was edited', async () => {
    const { app, id } = await startWithRemnant(completeOnlyCut, keepOffcut);
    const editedRemnant = { ...listEntries(app)[0].remnant, lengthMm: 1980 };
    app.inventoryStore
      .getState()
      .updateValue((inventory) => putRemnants(inventory, [editedRemnant]));
    app.getProjects().undoChange(id, 'cut');
    app.getProjects().undoChange(id, 'cut');
    expect(listLengths(app)).toEqual([3000]);
  });

  test.each([1, 2, 3])(
    'adds the offcut once when write %d fails and is retried',
    async (writeNumber) => {
      const { app, id } = await startWithRemnant(completeOnlyCut);
      app.services.documentStore.failNthWrite(writeNumber);
      app.getProjects().updateProject(id, 'cut', keepOffcut);
      await app.saveQueue.waitUntilIdle();
      app.saveQueue.retryFailedTasks();
      expect(listLengths(await app.restart())).toEqual([1990]);
    },
  );
});

describe('undoing a cut restores the rack', () => {
  test('after a file with the same cut replaced the project', async () => {
    const { app, id } = await startWithRemnant(completeOnlyCut, keepOffcut);
    app.getProjects().putProject({ ...(await app.getProjects().loadProject(id)), name: 'Renamed' });
    app.getProjects().updateProject(id, 'cut', undoOnlyCut);
    expect(listLengths(app)).toEqual([3000]);
  });

  test('after a copy of the project was deleted', async () => {
    const { app, id } = await startWithRemnant(completeOnlyCut, keepOffcut);
    app.getProjects().putProject({ ...(await app.getProjects().loadProject(id)), id: 'copy' });
    app.getProjects().deleteProject('copy');
    app.getProjects().updateProject(id, 'cut', undoOnlyCut);
    expect(listLengths(app)).toEqual([3000]);
  });
});

describe('deleting a cut project', () => {
  test.each([1, 2, 3, 4, 5])(
    'leaves the rack as it is, whether or not write %d fails',
    async (writeNumber) => {
      const { app, id } = await startWithRemnant(completeOnlyCut, keepOffcut);
      app.services.documentStore.failNthWrite(writeNumber);
      app.getProjects().deleteProject(id);
      expect(listLengths(await app.restart())).toEqual([1990]);
    },
  );

  test('does not bring back an offcut that the user removed', async () => {
    const { app, id } = await startWithRemnant(completeOnlyCut, keepOffcut);
    const keptId = listEntries(app)[0].remnant.id;
    app.inventoryStore.getState().updateValue((inventory) => removeRemnants(inventory, [keptId]));
    app.getProjects().deleteProject(id);
    expect(listLengths(app)).toEqual([]);
  });
});
