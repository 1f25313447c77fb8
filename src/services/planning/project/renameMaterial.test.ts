import {
  buildPieces,
  buildPlannedProject,
  buildProject,
  buildStartedProject,
  calculateProject,
  completeCuts,
  describePrograms,
  IPE200,
} from '../../../../dev/testing/projects';
import { countLostCuts } from '../cutting/cutPieces';

import { resolveMaterial } from './materials';
import { addPieces } from './pieceEdits';
import { setPlanProgress } from './projectEdits';
import { renameMaterial } from './renameMaterial';

describe('completed cuts still count', () => {
  test('when their material is renamed', async () => {
    const project = await buildStartedProject(3);
    expect(
      countLostCuts(project, renameMaterial(project, IPE200, { profile: 'I200', grade: '' })),
    ).toBe(0);
  });

  test('when their material is merged into one that has a plan', async () => {
    const target = { profile: 'I200', grade: '' };
    const project = await calculateProject(
      addPieces(await buildStartedProject(3), buildPieces([[900, 1, target]])),
    );
    const merged = await calculateProject(renameMaterial(project, IPE200, target));
    expect(merged.plans).toHaveLength(1);
    expect(countLostCuts(project, merged)).toBe(0);
  });
});

test('a renamed material keeps its imported weight', async () => {
  const target = { profile: 'BEAM200', grade: '' };
  const project = await buildPlannedProject([[1000, 1, { weightPerMetreKg: 23 }]]);
  const renamed = renameMaterial(project, IPE200, target);
  expect(resolveMaterial(renamed, target).weightPerMetreKg).toBe(23);
});

test('a material renamed to an unknown designation keeps the weight of its section', async () => {
  const target = { profile: 'BEAM200', grade: '' };
  const renamed = renameMaterial(await buildPlannedProject([[1000]]), IPE200, target);
  expect(resolveMaterial(renamed, target).weightPerMetreKg).toBe(22.4);
});

test('a remnant that both merged plans hold stays with the one that cut it', async () => {
  const target = { profile: 'I200', grade: '' };
  const remnants = [IPE200, target].map((material) => ({
    ...material,
    id: 'remnant',
    lengthMm: 2000,
    sourceProjectId: null,
  }));
  const project = await calculateProject(buildProject([[1000], [900, 1, target]]), { remnants });
  const started = setPlanProgress(project, completeCuts(project.plans[0], 1));
  const { plans } = renameMaterial(started, IPE200, target);
  expect(describePrograms(plans[0])).toEqual(['1 × [1000] + 997']);
});
