import { buildPlannedProject, completeCuts } from '../../../../dev/testing/projects';
import { keepOffcuts, scrapOffcuts } from '../cutting/cuttingProgress';

import {
  countCompletedCuts,
  countPendingCuts,
  getOffcutStatus,
  listMovableCuts,
} from './programStatus';

async function buildPlan(rows, completedCutCount = 0) {
  return completeCuts((await buildPlannedProject(rows)).plans[0], completedCutCount);
}

test.each([
  [6000, 'NONE'],
  [5900, 'SCRAP'],
  [4000, 'KEEP'],
])('a piece of %d mm leaves the offcut status %s', async (lengthMm, expected) => {
  const plan = await buildPlan([[lengthMm]]);
  expect(getOffcutStatus(plan.programs[0])).toBe(expected);
});

test.each([
  ['KEPT', (plan) => keepOffcuts(plan, 0, 1990)],
  ['SCRAPPED', (plan) => scrapOffcuts(plan, 0)],
])('the decision at the saw makes a long offcut %s', async (expected, decideOffcuts) => {
  const plan = decideOffcuts(await buildPlan([[4000]], 1));
  expect(getOffcutStatus(plan.programs[0])).toBe(expected);
});

test('the completed cuts are those of the bar at the saw', async () => {
  const plan = await buildPlan([[1990, 9]], 4);
  expect(countCompletedCuts(plan.programs[0])).toBe(1);
});

test('the pending cuts are counted over all the bars', async () => {
  const plan = await buildPlan([[1990, 9]], 4);
  expect(countPendingCuts(plan.programs[0])).toBe(5);
});

test('a completed cut cannot move', async () => {
  const plan = await buildPlan([[3000], [2000]], 1);
  expect(listMovableCuts(plan.programs[0])).toMatchObject([{ lengthMm: 2000 }]);
});
