import { createLocalizer } from '@/services/i18n/localizer';

import { buildPlannedProject } from '../../../dev/testing/projects';

import { describeProof, describeSaving } from './describePlan';

const localizer = createLocalizer('en', 'MILLIMETRES');

async function buildPlan(stockLengthsMm) {
  const stockItems = stockLengthsMm.map((lengthMm) => ({ lengthMm, quantity: null }));
  return (await buildPlannedProject([[3500, 3]], { stockItems })).plans[0];
}

test.each([
  [[6000], 18000, 'Proven minimum'],
  [[6000], 12000, 'Best found · at most 1 bar above the minimum'],
  [[6000, 4000], 12000, 'Proven minimum stock'],
  [[6000, 4000], 10500, 'Best found · at most 1500\u00A0mm above the minimum'],
])('stock of %j mm with a bound of %d mm reads "%s"', async (lengthsMm, lowerBoundMm, expected) => {
  const plan = { ...(await buildPlan(lengthsMm)), lowerBoundMm };
  expect(describeProof(plan, localizer)).toBe(expected);
});

test('Grouped says how many bars it spent on fewer changes', async () => {
  const method = { algorithm: 'GROUPED', goal: 'CHANGES' } as const;
  const plan = { ...(await buildPlan([6000])), ...method, greedyBarCount: 2 };
  expect(describeSaving(plan, localizer)).toBe('1 bar more than Greedy, spent on fewer changes');
});
