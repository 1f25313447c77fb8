import {
  buildProblem,
  buildStockItem,
  generateShopProblem,
} from '../../../../dev/testing/solverProblems';
import { formatPatterns, solveWithLimits } from '../../../../dev/testing/solverRuns';
import { getOffcutSize } from '../columns';
import { createWorkMeter } from '../cost/workMeter';
import { normalizeProblem } from '../instance';

import { packHybridKnapsack, packPureKnapsack } from './knapsackHeuristics';

const problem = buildProblem(100, [
  [61, 2],
  [31, 4],
  [19, 4],
]);

describe('Pure Knapsack', () => {
  it('repeats the fullest bar while quantities last', () => {
    expect(formatPatterns(problem, solveWithLimits(problem, 'KNAPSACK'))).toEqual([
      '2 x 31 31 19 19',
      '2 x 61',
    ]);
  });

  it('keeps a limited long bar for the piece that fits no other', () => {
    const scarce = buildProblem(
      [buildStockItem(100, 1, 1), buildStockItem(50, 1)],
      [
        [70, 1],
        [50, 2],
      ],
    );
    expect(formatPatterns(scarce, solveWithLimits(scarce, 'KNAPSACK'))).toEqual([
      '2 x 50',
      '1 x 70',
    ]);
  });
});

describe('Hybrid Knapsack', () => {
  it('cuts the longest piece, then the fullest fill of the rest', () => {
    expect(formatPatterns(problem, solveWithLimits(problem, 'HYBRID'))).toEqual([
      '2 x 61 19 19',
      '1 x 31 31 31',
      '1 x 31',
    ]);
  });
});

it.each([
  ['Pure Knapsack', packPureKnapsack],
  ['Hybrid Knapsack', packHybridKnapsack],
])('%s leaves no offcut on the first bar of a long list', (_, packColumns) => {
  const { bySize } = normalizeProblem(generateShopProblem(1, 200));
  const [firstColumn] = packColumns(
    bySize,
    createWorkMeter(() => false),
  );
  expect(getOffcutSize(bySize, firstColumn)).toBe(0);
});
