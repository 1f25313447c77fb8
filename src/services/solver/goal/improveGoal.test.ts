import {
  buildProblem,
  buildStockItem,
  generateShopProblem,
} from '../../../../dev/testing/solverProblems';
import {
  formatPatterns,
  measureSolution,
  solveWithLimits,
} from '../../../../dev/testing/solverRuns';
import { solveProblem } from '../solveProblem';

const SHOP_PROBLEMS = Array.from({ length: 12 }, (_, seed) => generateShopProblem(seed, 12));

function formatPlan(problem, goal) {
  return formatPatterns(problem, solveWithLimits(problem, 'OPTIMIZED_PLUS', goal));
}

function measureShopPlans(algorithm, goal) {
  return SHOP_PROBLEMS.map((problem) =>
    measureSolution(problem, solveWithLimits(problem, algorithm, goal)),
  );
}

function sumMeasure(measures, name) {
  return measures.reduce((sum, measure) => sum + measure[name], 0);
}

function countGoalIterations(problem, goal) {
  let iterationCount = 0;
  const shouldStop = (phase) => phase === 'goal' && ++iterationCount >= 1000;
  solveProblem(
    problem,
    { algorithm: 'OPTIMIZED_PLUS', goal, seed: 1 },
    { shouldStop, reportProgress: () => {} },
  );
  return iterationCount;
}

describe('Fewer changes', () => {
  it('finds the fewest patterns at the minimum bar count', () => {
    const problem = buildProblem(100, [
      [40, 5],
      [30, 5],
      [20, 5],
    ]);
    expect(formatPlan(problem, 'CHANGES')).toEqual(['5 x 40 30 20']);
  });

  it('spends neither a bar nor a surplus piece on a pattern', () => {
    expect(formatPlan(buildProblem(100, [[50, 5]]), 'CHANGES')).toEqual(['2 x 50 50', '1 x 50']);
  });

  it('has the fewest changes among plans with the fewest patterns', () => {
    const problem = buildProblem(100, [
      [60, 1],
      [30, 3],
    ]);
    expect(formatPlan(problem, 'CHANGES')).toEqual(['1 x 30 30 30', '1 x 60']);
  });

  it('counts patterns by mark', () => {
    const problem = buildProblem(100, [
      [60, 3, 2],
      [20, 6],
    ]);
    expect(formatPlan(problem, 'CHANGES')).toEqual(['3 x 60a 20 20', '2 x 60b']);
  });

  it('moves to stock of equal cost when that saves a pattern', () => {
    const problem = buildProblem([buildStockItem(120, 2), buildStockItem(60, 1)], [[29, 10]]);
    expect(formatPlan(problem, 'CHANGES')).toEqual(['5 x 29 29']);
  });

  it('is never worse with Optimized Plus than with Optimized', () => {
    const optimized = measureShopPlans('OPTIMIZED', 'CHANGES');
    measureShopPlans('OPTIMIZED_PLUS', 'CHANGES').forEach((plus, index) => {
      const { cost, patternCount, changeCount } = optimized[index];
      const difference =
        plus.cost - cost || plus.patternCount - patternCount || plus.changeCount - changeCount;
      expect(difference).toBeLessThanOrEqual(0);
    });
  });
});

describe('Least waste', () => {
  it('gathers the leftover into one offcut', () => {
    const problem = buildProblem(100, [
      [45, 2],
      [30, 1],
      [25, 1],
    ]);
    expect(formatPlan(problem, 'WASTE')).toEqual(['1 x 45 30 25', '1 x 45']);
  });

  it('adds a pattern for a usable offcut', () => {
    const problem = buildProblem(12000, [
      [5900, 2],
      [4000, 2],
    ]);
    expect(formatPlan(problem, 'WASTE')).toEqual(['1 x 5900 5900', '1 x 4000 4000']);
  });

  it('adds no pattern to lengthen scrap', () => {
    const problem = buildProblem(12000, [
      [5990, 2],
      [5900, 2],
    ]);
    expect(formatPlan(problem, 'WASTE')).toEqual(['2 x 5990 5900']);
  });

  it('has longer offcuts and fewer patterns with Optimized Plus than with Optimized', () => {
    const optimized = measureShopPlans('OPTIMIZED', 'WASTE');
    const plus = measureShopPlans('OPTIMIZED_PLUS', 'WASTE');
    expect(sumMeasure(plus, 'squaredOffcutSum')).toBeGreaterThan(
      sumMeasure(optimized, 'squaredOffcutSum'),
    );
    expect(sumMeasure(plus, 'patternCount')).toBeLessThan(sumMeasure(optimized, 'patternCount'));
  });
});

it.each(['OPTIMIZED', 'OPTIMIZED_PLUS'])('each goal of %s wins on its own measure', (algorithm) => {
  const waste = measureShopPlans(algorithm, 'WASTE');
  const changes = measureShopPlans(algorithm, 'CHANGES');
  expect(sumMeasure(waste, 'longestOffcut')).toBeGreaterThan(sumMeasure(changes, 'longestOffcut'));
  expect(sumMeasure(changes, 'patternCount')).toBeLessThan(sumMeasure(waste, 'patternCount'));
});

describe.each(['WASTE', 'CHANGES'])('Optimized Plus with goal %s', (goal) => {
  it('does not search when no plan can be better', () => {
    expect(
      countGoalIterations(
        buildProblem(100, [
          [60, 8],
          [40, 8],
        ]),
        goal,
      ),
    ).toBe(1);
  });

  it('converges on a small job without being stopped', () => {
    expect(countGoalIterations(generateShopProblem(1, 5), goal)).toBeLessThan(200);
  });
});
