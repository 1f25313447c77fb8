import fc from 'fast-check';

import {
  buildProblem,
  buildStockItem,
  singleStockArbitrary,
} from '../../../../dev/testing/solverProblems';
import {
  formatPatterns,
  measureSolution,
  solveWithLimits,
} from '../../../../dev/testing/solverRuns';

function countBarsPieceByPiece({ items, stockItems: [{ capacity }] }) {
  const sizes = items
    .flatMap(({ size, markDemands }) => markDemands.flatMap((demand) => Array(demand).fill(size)))
    .sort((left, right) => right - left);
  const spaces = [];
  for (const size of sizes) {
    const index = spaces.findIndex((space) => space >= size);
    if (index < 0) spaces.push(capacity - size);
    else spaces[index] -= size;
  }
  return spaces.length;
}

describe('Greedy', () => {
  it('puts each piece, longest first, on the first bar with room', () => {
    const problem = buildProblem(100, [
      [45, 2],
      [30, 2],
      [25, 2],
    ]);
    expect(formatPatterns(problem, solveWithLimits(problem, 'GREEDY'))).toEqual([
      '1 x 45 45',
      '1 x 30 30 25',
      '1 x 25',
    ]);
  });

  it('uses as many bars as placing one piece at a time', () => {
    const property = fc.property(singleStockArbitrary, (problem) => {
      const { cost } = measureSolution(problem, solveWithLimits(problem, 'GREEDY'));
      expect(cost).toBe(countBarsPieceByPiece(problem));
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it('takes the stock item with the least cost per used size', () => {
    const problem = buildProblem([buildStockItem(120, 120), buildStockItem(100, 100)], [[50, 4]]);
    expect(solveWithLimits(problem, 'GREEDY').patterns).toMatchObject([
      { stockIndex: 1, repeatCount: 2 },
    ]);
  });

  it('plans what fits when the stock runs out', () => {
    const problem = buildProblem(
      [buildStockItem(100, 1, 2)],
      [
        [60, 3],
        [40, 1],
      ],
    );
    expect(formatPatterns(problem, solveWithLimits(problem, 'GREEDY'))).toEqual([
      '1 x 60 40',
      '1 x 60',
    ]);
  });
});
