import {
  buildPieces,
  buildStartedProject,
  calculateProject,
  completeCuts,
} from '../../../../dev/testing/projects';
import { countLostCuts } from '../cutting/cutPieces';
import { NO_INVENTORY } from '../inventory';
import { listStaleReasons } from '../staleness';

import { addPieces, removePieces, updatePieces } from './pieceEdits';
import { setPlanProgress } from './projectEdits';

const removeFirstRow = (project) => removePieces(project, [project.pieces[0].id]);
const addFirstRow = (project) => addPieces(project, buildPieces([[3500, 2]]));

describe('a row that is deleted and added again', () => {
  test('gets its completed cuts back', async () => {
    const project = await buildStartedProject(1);
    expect(countLostCuts(project, addFirstRow(removeFirstRow(project)))).toBe(0);
  });

  test('gets the colour of its cuts back', async () => {
    const project = await buildStartedProject(1);
    const { pieces } = addFirstRow(removeFirstRow(project));
    expect(pieces.at(-1).colorIndex).toBe(project.pieces[0].colorIndex);
  });
});

describe('a row that is added again after a recalculation rejected its cuts', () => {
  async function restoreRejectedRow(project) {
    return addFirstRow(await calculateProject(removeFirstRow(project)));
  }

  test('makes the plan out of date', async () => {
    const restored = await restoreRejectedRow(await buildStartedProject(1));
    expect(listStaleReasons(restored, restored.plans[0], NO_INVENTORY)).toEqual(['PIECE_CHANGED']);
  });

  test('gets those of its last length back, when it was cut in two lengths', async () => {
    const started = await buildStartedProject(1);
    const changed = await calculateProject(
      updatePieces(started, [started.pieces[0].id], () => ({ lengthMm: 50 })),
    );
    const project = setPlanProgress(changed, completeCuts(changed.plans[0], 2));
    const deleted = await calculateProject(removeFirstRow(project));
    const restored = await calculateProject(addPieces(deleted, buildPieces([[50, 2]])));
    expect(countLostCuts(project, deleted)).toBe(1);
    expect(countLostCuts(project, restored)).toBe(0);
  });

  test('gets them back with the next recalculation', async () => {
    const project = await buildStartedProject(1);
    const restored = await calculateProject(await restoreRejectedRow(project));
    expect(countLostCuts(project, restored)).toBe(0);
  });
});
