import fc from 'fast-check';

import {
  buildProblem,
  buildStockItem,
  generateShopProblem,
  mixedStockArbitrary,
  singleStockArbitrary,
} from '../../../dev/testing/solverProblems';
import {
  ALL_VARIANTS,
  formatPatterns,
  HEURISTIC_VARIANTS,
  listViolations,
  measureSolution,
  solveWithLimits,
} from '../../../dev/testing/solverRuns';

function checkProblems(arbitrary, numRuns, checkProblem) {
  fc.assert(fc.property(arbitrary, checkProblem), { seed: 1, numRuns });
}

describe.each(ALL_VARIANTS)('%s with goal %s', (algorithm, goal) => {
  const solve = (problem, limits?) => solveWithLimits(problem, algorithm, goal, limits);
  const expectValid = (problem, limits?) => {
    expect(listViolations(problem, solve(problem, limits))).toEqual([]);
  };

  it('is valid with one stock item', () => {
    checkProblems(singleStockArbitrary, 30, (problem) => expectValid(problem));
  });

  it('is valid with several stock items that may run out', () => {
    checkProblems(mixedStockArbitrary, 60, (problem) => expectValid(problem));
  });

  it('is valid with sizes beyond 32 bits', () => {
    const rows = generateShopProblem(1, 8).items.map(({ size }) => [size * 800_000 + 1, 7, 9999]);
    expectValid(buildProblem(1e10, rows));
  });

  it('is valid with 2,000 sizes', () => {
    expectValid(generateShopProblem(1, 2000), { cost: 30, goal: 3 });
  });

  it.each([0, 1, 3])('is complete and valid when stopped after %i iterations', (limit) => {
    expectValid(generateShopProblem(2, 200), { cost: limit, goal: limit });
  });

  it('does not expand quantities into pieces', () => {
    const problem = buildProblem(100, [[50, 2e12]]);
    expect(formatPatterns(problem, solve(problem))).toEqual(['1000000000000 x 50 50']);
  });

  it('gives the same plan for reordered items and stock', () => {
    checkProblems(mixedStockArbitrary, 10, (problem) => {
      const items = [...problem.items].reverse();
      const reordered = { items, stockItems: [...problem.stockItems].reverse() };
      const expected = formatPatterns(problem, solve(problem));
      expect(formatPatterns(reordered, solve(reordered))).toEqual(expected);
    });
  });

  it('gives the same plan for scaled sizes', () => {
    checkProblems(singleStockArbitrary, 10, (problem) => {
      const scaled = {
        items: problem.items.map((item) => ({ ...item, size: item.size * 10_000 })),
        stockItems: [buildStockItem(problem.stockItems[0].capacity * 10_000 + 9999)],
      };
      expect(solve(scaled)).toEqual(solve(problem));
    });
  });

  it('prefers a remnant to a new bar', () => {
    const problem = buildProblem([buildStockItem(100, 200), buildStockItem(60, 60, 1)], [[55, 1]]);
    expect(solve(problem).patterns).toMatchObject([{ stockIndex: 1 }]);
  });

  it('plans the other items when one fits no stock item, without a proof', () => {
    const problem = buildProblem(100, [
      [101, 1],
      [50, 2],
    ]);
    const solution = solve(problem);
    expect(formatPatterns(problem, solution)).toEqual(['1 x 50 50']);
    expect(solution.isOptimal).toBe(false);
  });
});

describe('the Optimized pair', () => {
  const measureRun = (problem, algorithm, goal) =>
    measureSolution(problem, solveWithLimits(problem, algorithm, goal));

  it.each(['OPTIMIZED', 'OPTIMIZED_PLUS'])('%s proves a bar fewer than Greedy', (algorithm) => {
    const problem = buildProblem(6003, [
      [2503, 2],
      [1703, 4],
    ]);
    const solution = solveWithLimits(problem, algorithm);
    expect(measureRun(problem, 'GREEDY', 'WASTE').cost).toBe(3);
    expect(formatPatterns(problem, solution)).toEqual(['2 x 2503 1703 1703']);
    expect(solution).toMatchObject({ lowerBound: 2, isOptimal: true });
  });

  it.each([
    ['one stock item', singleStockArbitrary],
    ['several stock items', mixedStockArbitrary],
  ])('is never worse than a heuristic with %s', (_, arbitrary) => {
    checkProblems(arbitrary, 60, (problem) => {
      const optimized = measureRun(problem, 'OPTIMIZED', 'WASTE');
      for (const [algorithm, goal] of HEURISTIC_VARIANTS) {
        const { unplannedSize, cost } = measureRun(problem, algorithm, goal);
        const difference = optimized.unplannedSize - unplannedSize || optimized.cost - cost;
        expect(difference).toBeLessThanOrEqual(0);
      }
    });
  });

  it('plans a remaining item on a bar that the goal phase frees', () => {
    const stockItems = [
      buildStockItem(1000, 3, 2),
      buildStockItem(1152, 0, 3),
      buildStockItem(267, 3, 3),
      buildStockItem(251, 0, 2),
    ];
    const problem = buildProblem(stockItems, [
      [148, 1, 5, 1],
      [854, 1, 3, 2],
      [200, 1, 2],
      [336, 1],
      [166, 1],
      [500, 1],
    ]);
    const solution = solveWithLimits(problem, 'OPTIMIZED', 'CHANGES', { cost: 0, goal: 3 });
    expect(listViolations(problem, solution)).toEqual([]);
  });

  it('never costs less than the bound of a heuristic', () => {
    checkProblems(mixedStockArbitrary, 30, (problem) => {
      const { cost, unplannedSize } = measureRun(problem, 'OPTIMIZED', 'WASTE');
      fc.pre(unplannedSize === 0);
      for (const [algorithm, goal] of HEURISTIC_VARIANTS) {
        expect(solveWithLimits(problem, algorithm, goal).lowerBound).toBeLessThanOrEqual(cost);
      }
    });
  });
});
