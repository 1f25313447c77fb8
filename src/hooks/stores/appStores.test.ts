import fc from 'fast-check';

import { deleteProgram } from '@/services/planning/editing/deleteBars';
import { resolveMaterial } from '@/services/planning/project/materials';
import { addPieces } from '@/services/planning/project/pieceEdits';
import {
  setPlanProgress,
  setPlans,
  updateJobSettings,
} from '@/services/planning/project/projectEdits';

import { jobArbitrary } from '../../../dev/testing/projectArbitraries';
import {
  buildPieces,
  buildPlannedProject,
  buildProject,
  completeCuts,
  IPE200,
} from '../../../dev/testing/projects';
import { applyStep, createShop, createStepsArbitrary } from '../../../dev/testing/shopSimulation';
import { startStores } from '../../../dev/testing/startStores';

const renameProject = (project) => ({ ...project, name: 'Renamed' });
const deleteFirstProgram = (project) => setPlans(project, [deleteProgram(project.plans[0], 0)]);
const completeFirstCut = (project) => setPlanProgress(project, completeCuts(project.plans[0], 1));

async function startWithProject() {
  const project = await buildPlannedProject([[5000], [4000], [1500]]);
  const app = await startStores();
  app.getProjects().putProject(project);
  await app.saveQueue.waitUntilIdle();
  return { app, project, id: project.id };
}

describe('saving', () => {
  test('stores a change at once', async () => {
    const { app, id } = await startWithProject();
    app.getProjects().updateProject(id, 'edit', renameProject);
    expect((await app.restart()).getProjects().summaries).toMatchObject([{ name: 'Renamed' }]);
  });

  test('lists the most recently updated project first after a restart', async () => {
    const app = await startStores();
    for (const year of ['2025', '2027', '2026']) {
      app.getProjects().putProject({
        ...buildProject([], { name: year }),
        updatedAt: `${year}-01-01T00:00:00.000Z`,
      });
    }
    const { summaries } = (await app.restart()).getProjects();
    expect(summaries.map(({ name }) => name)).toEqual(['2027', '2026', '2025']);
  });

  test('does not store a blank project that was never changed', async () => {
    const app = await startStores();
    app.getProjects().startProject(buildProject());
    expect((await app.restart()).getProjects().summaries).toEqual([]);
  });

  test('reports a failed write and keeps the change in memory', async () => {
    const { app, id } = await startWithProject();
    app.services.documentStore.shouldFailWrites = true;
    app.getProjects().updateProject(id, 'edit', renameProject);
    await app.saveQueue.waitUntilIdle();
    expect(app.statusStore.getState().unsavedSubject).toBe('project');
    expect((await app.getProjects().loadProject(id)).name).toBe('Renamed');
  });

  test('stores the change when the failed write is retried', async () => {
    const { app, id } = await startWithProject();
    app.services.documentStore.failNthWrite(1);
    app.getProjects().updateProject(id, 'edit', renameProject);
    await app.saveQueue.waitUntilIdle();
    app.saveQueue.retryFailedTasks();
    expect((await app.restart()).getProjects().summaries).toMatchObject([{ name: 'Renamed' }]);
    expect(app.statusStore.getState().unsavedSubject).toBeNull();
  });
});

describe('undo', () => {
  test('restores the plan after any sequence of edits', () => {
    const steps = createStepsArbitrary([
      'deleteProgram',
      'deleteBar',
      'movePiece',
      'fillOffcuts',
      'addBars',
      'addRow',
    ]);
    const property = fc.asyncProperty(jobArbitrary, steps, async (job, editSteps) => {
      const shop = await createShop(job);
      const { id, plans, pieces } = shop.project;
      const { putProject, updateProject, undoChange, loadProject } = (
        await startStores()
      ).getProjects();
      putProject(shop.project);
      for (const step of editSteps) {
        await applyStep(shop, step);
        updateProject(id, 'edit', () => shop.project);
      }
      editSteps.forEach(() => undoChange(id, 'edit'));
      expect(await loadProject(id)).toMatchObject({ plans, pieces });
    });
    return fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('never gives one revision to two different plans', async () => {
    const { app, id, project } = await startWithProject();
    const { updateProject, undoChange, loadProject } = app.getProjects();
    updateProject(id, 'edit', deleteFirstProgram);
    undoChange(id, 'edit');
    updateProject(id, 'edit', deleteFirstProgram);
    expect((await loadProject(id)).plans[0].revision).toBe(project.plans[0].revision + 2);
  });

  test('leaves settings that were typed after the change', async () => {
    const { app, id } = await startWithProject();
    const { updateProject, undoChange, loadProject } = app.getProjects();
    updateProject(id, 'edit', (project) =>
      updateJobSettings(deleteFirstProgram(project), { grade: 'S355' }),
    );
    updateProject(id, 'edit', (project) => updateJobSettings(project, { pricePerKg: 2 }));
    undoChange(id, 'edit');
    expect((await loadProject(id)).settings.pricePerKg).toBe(2);
  });

  test('of an edit never takes back a later cut', async () => {
    const { app, id } = await startWithProject();
    const { updateProject, undoChange, loadProject } = app.getProjects();
    updateProject(id, 'edit', deleteFirstProgram);
    updateProject(id, 'cut', completeFirstCut);
    const cutProject = await loadProject(id);
    undoChange(id, 'edit');
    expect(await loadProject(id)).toBe(cutProject);
  });
});

describe('deleting a project', () => {
  test('removes all its records', async () => {
    const { app, id } = await startWithProject();
    app.getProjects().deleteProject(id);
    await app.saveQueue.waitUntilIdle();
    expect(app.services.documentStore.entries.size).toBe(0);
  });

  test.each([
    ['is open', (app) => app],
    ['was never opened', (app) => app.restart()],
  ])('can be undone when the project %s', async (_, prepareApp) => {
    const { app: firstApp, project, id } = await startWithProject();
    const app = await prepareApp(firstApp);
    const undoDeletion = app.getProjects().deleteProject(id);
    await app.saveQueue.waitUntilIdle();
    undoDeletion();
    expect(await (await app.restart()).getProjects().loadProject(id)).toEqual(project);
  });
});

describe.each([
  ['settings', 'settingsStore', 'settingsStore'],
  ['inventory', 'documentStore', 'inventoryStore'],
])('a damaged %s record', (key, serviceName, storeName) => {
  async function startDamaged() {
    const { app } = await startWithProject();
    const { entries } = app.services[serviceName];
    entries.set(key, '{damaged');
    return { app: await app.restart(), entries };
  }

  test('does not keep the projects from loading', async () => {
    const { app } = await startDamaged();
    expect(app.getProjects().summaries).toHaveLength(1);
  });

  test('is never overwritten by a change', async () => {
    const { app, entries } = await startDamaged();
    app[storeName].getState().updateValue((value) => value);
    await app.saveQueue.waitUntilIdle();
    expect(entries.get(key)).toBe('{damaged');
  });

  test('is kept as a copy when the user starts afresh', async () => {
    const { app, entries } = await startDamaged();
    app[storeName].getState().replaceUnreadableRecord();
    expect((await app.restart())[storeName].getState().isUnreadable).toBe(false);
    expect([...entries.values()]).toContain('{damaged');
  });
});

describe('remembered stock', () => {
  const stockItems = [{ lengthMm: 14000, quantity: null }];

  function rememberStock(app) {
    const rememberedStock = [{ profile: 'IPE200', stockItems }];
    app.settingsStore.getState().updateValue((settings) => ({ ...settings, rememberedStock }));
  }

  async function addRow(app, { id }) {
    app
      .getProjects()
      .updateProject(id, 'edit', (project) => addPieces(project, buildPieces([[1000]])));
    return resolveMaterial(await app.getProjects().loadProject(id), IPE200).stockItems;
  }

  test('applies to a profile that is new to the project', async () => {
    const [app, project] = [await startStores(), buildProject()];
    app.getProjects().startProject(project);
    rememberStock(app);
    expect(await addRow(app, project)).toEqual(stockItems);
  });

  test('leaves a profile that the project already has', async () => {
    const [app, project] = [await startStores(), buildProject()];
    app.getProjects().startProject(project);
    await addRow(app, project);
    rememberStock(app);
    expect(await addRow(app, project)).toEqual(project.settings.stockItems);
  });
});
