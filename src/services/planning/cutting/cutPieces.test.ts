import { SQUARE_ENDS } from '@/services/model/angles';

import { buildPlannedProject } from '../../../../dev/testing/projects';
import { setPlanProgress } from '../project/projectEdits';

import { countInvalidatedCuts, countSurplusCuts } from './cutPieces';
import { completeProgram } from './cuttingProgress';

async function buildCutProject() {
  const project = await buildPlannedProject([[1000, 4]]);
  return setPlanProgress(project, completeProgram(project.plans[0], 0));
}

test.each([
  ['length', 4, { lengthMm: 1001 }],
  ['angle', 4, { angles: { ...SQUARE_ENDS, flangeEndDeg: 30 } }],
  ['grade', 4, { grade: 'S355' }],
  ['mark', 0, { mark: 'B9' }],
])('a new %s invalidates %i of 4 completed cuts', async (_, expectedCount, changes) => {
  const project = await buildCutProject();
  expect(countInvalidatedCuts(project, project.pieces, changes)).toBe(expectedCount);
});

test('completed cuts beyond a reduced quantity are a surplus', async () => {
  const project = await buildCutProject();
  expect(countSurplusCuts(project, project.pieces, { quantity: 3 })).toBe(1);
});
