import { buildProject, calculateProject } from '../../../../dev/testing/projects';

import { listMetrics, scorePlan } from './comparePlans';

// Greedy takes three bars of 6000, and the minimum is two.
const ROWS = [
  [2500, 2],
  [1700, 4],
];

async function calculateBoth(options = {}) {
  const project = buildProject(ROWS, options);
  const optimized = (await calculateProject(project)).plans[0];
  const greedy = (await calculateProject(project, { algorithm: 'GREEDY' })).plans[0];
  return { optimized, greedy, plans: [optimized, greedy] };
}

function listBestMetrics(plan, plans) {
  return scorePlan(plan, plans).flatMap(({ metric, isBest }) => (isBest ? metric : []));
}

test('a plan is scored by bars, programs, changes and longest offcut', async () => {
  const { optimized, plans } = await calculateBoth();
  expect(scorePlan(optimized, plans)).toEqual([
    { metric: 'barCount', value: 2, isBest: true },
    { metric: 'programCount', value: 1, isBest: true },
    { metric: 'changeCount', value: 2, isBest: true },
    { metric: 'longestOffcutMm', value: 91, isBest: true },
  ]);
});

test('the long offcut of an extra bar is not a best value', async () => {
  const { greedy, plans } = await calculateBoth();
  expect(scorePlan(greedy, plans)[3]).toMatchObject({ value: 4297, isBest: false });
});

test('a plan that runs out of stock has no best value beside one that does not', async () => {
  const { greedy, plans } = await calculateBoth({ stockItems: [{ lengthMm: 6000, quantity: 2 }] });
  expect(listBestMetrics(greedy, plans)).toEqual([]);
});

test('plans on several stock lengths compare by length instead of bar count', async () => {
  const stockItems = [6000, 4000].map((lengthMm) => ({ lengthMm, quantity: null }));
  const { plans } = await calculateBoth({ stockItems });
  expect(listMetrics(plans)[0]).toBe('stockMm');
});
