import type { RunProgress } from '@/hooks/useSolverTask';
import { createLocalizer } from '@/services/i18n/localizer';

import { IPE200 } from '../../../dev/testing/projects';

import { describeProgress, getProgressFraction } from './describeProgress';

const localizer = createLocalizer('en', 'MILLIMETRES');

function buildProgress(stockCosts, fields = {}): RunProgress {
  const stockItems = stockCosts.map((cost) => ({ capacity: 1, cost, availableCount: null }));
  const options = { algorithm: 'OPTIMIZED_PLUS', goal: 'CHANGES', seed: 1 } as const;
  return {
    phase: 'cost',
    cost: 15,
    lowerBound: 14,
    barCount: 15,
    patternCount: 5,
    costUnitMm: 6000,
    startedAtMs: 0,
    deadlineMs: 1000,
    request: { problem: { items: [], stockItems }, options, timeoutMs: 1000, goalTimeoutMs: 500 },
    ...fields,
  };
}

test('progress on one stock length is worded in bars', () => {
  const text = describeProgress(buildProgress([1]), localizer);
  expect(text).toMatchObject({ best: '15 bars', bound: '14 bars' });
});

test('progress on several stock lengths is worded in length', () => {
  const text = describeProgress(buildProgress([1, 2]), localizer);
  expect(text).toMatchObject({ best: '90.0\u00A0m', bound: '84.0\u00A0m' });
});

test('the title names the goal once the bar count is settled', () => {
  const text = describeProgress(buildProgress([1], { phase: 'goal' }), localizer);
  expect(text.title).toBe('Looking for fewer programs…');
});

test('the fraction counts finished materials and the time that the current run has used', () => {
  const position = { material: IPE200, index: 1, count: 2 };
  expect(getProgressFraction(position, buildProgress([1]), 500)).toBe(0.75);
});
