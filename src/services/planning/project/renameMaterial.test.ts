import { resolveMaterial } from './materials';
import { addPieces } from './pieceEdits';
import { renameMaterial } from './renameMaterial';
import {
  buildPieces,
  buildPlannedProject,
  buildStartedProject,
  calculateProject,
  IPE200,
} from '../../../../dev/testing/projects';
import { countLostCuts } from '../cutting/cutPieces';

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
