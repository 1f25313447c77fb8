import { solveProblem } from '@/services/solver/solveProblem';
import type { Algorithm, Goal, Pattern, Problem, Solution } from '@/services/solver/types';

export const HEURISTIC_VARIANTS: [Algorithm, Goal][] = [
  ['GREEDY', 'WASTE'],
  ['KNAPSACK', 'WASTE'],
  ['HYBRID', 'WASTE'],
  ['GROUPED', 'WASTE'],
  ['GROUPED', 'CHANGES'],
];

export const ALL_VARIANTS: [Algorithm, Goal][] = [
  ...HEURISTIC_VARIANTS,
  ['OPTIMIZED', 'WASTE'],
  ['OPTIMIZED', 'CHANGES'],
  ['OPTIMIZED_PLUS', 'WASTE'],
  ['OPTIMIZED_PLUS', 'CHANGES'],
];

const ITERATION_LIMITS = { cost: 300, goal: 20 };

/** Stops each phase after its limit of `shouldStop` calls. */
export function solveWithLimits(
  problem: Problem,
  algorithm: Algorithm,
  goal: Goal = 'WASTE',
  limits = ITERATION_LIMITS,
): Solution {
  const counts = { cost: 0, goal: 0 };
  return solveProblem(
    problem,
    { algorithm, goal, seed: 1 },
    { shouldStop: (phase) => ++counts[phase] > limits[phase], reportProgress: () => {} },
  );
}

/** Formats each pattern as `2 x 60 20a 20b`. Letters tell apart the marks of one size. */
export function formatPatterns({ items }: Problem, { patterns }: Solution): string[] {
  return patterns.map(({ repeatCount, itemCounts }) => {
    const cuts = itemCounts.flatMap(({ itemIndex, markIndex, count }) => {
      const { size, markDemands } = items[itemIndex];
      return Array(count).fill(`${size}${markDemands.length > 1 ? 'abcdef'[markIndex] : ''}`);
    });
    return `${repeatCount} x ${cuts.join(' ')}`;
  });
}

function sumValues<T>(values: T[], getValue: (value: T) => number): number {
  return values.reduce((sum, value) => sum + getValue(value), 0);
}

function getOffcut({ items, stockItems }: Problem, { stockIndex, itemCounts }: Pattern): number {
  const usedSize = sumValues(itemCounts, ({ itemIndex, count }) => items[itemIndex].size * count);
  return stockItems[stockIndex].capacity - usedSize;
}

/** One entry per mark: its size, and its demand less its planned pieces. */
function listShortfalls({ items }: Problem, { patterns }: Solution) {
  const counts = items.map((item) => [...item.markDemands]);
  for (const { itemCounts, repeatCount } of patterns) {
    for (const { itemIndex, markIndex, count } of itemCounts) {
      counts[itemIndex][markIndex] -= count * repeatCount;
    }
  }
  return items.flatMap(({ size }, index) => counts[index].map((count) => ({ size, count })));
}

export function measureSolution(problem: Problem, solution: Solution) {
  const { patterns } = solution;
  const sumPerBar = (getValue: (pattern: Pattern) => number) =>
    sumValues(patterns, (pattern) => pattern.repeatCount * getValue(pattern));
  return {
    cost: sumPerBar((pattern) => problem.stockItems[pattern.stockIndex].cost),
    unplannedSize: sumValues(listShortfalls(problem, solution), ({ size, count }) => size * count),
    patternCount: patterns.length,
    changeCount: sumValues(patterns, (pattern) => pattern.itemCounts.length),
    longestOffcut: Math.max(0, ...patterns.map((pattern) => getOffcut(problem, pattern))),
    squaredOffcutSum: sumPerBar((pattern) => getOffcut(problem, pattern) ** 2),
  };
}

/** Names each promise of the `Solution` type that `solution` breaks. */
export function listViolations(problem: Problem, solution: Solution): string[] {
  const { patterns, lowerBound, isOptimal } = solution;
  const { cost, unplannedSize } = measureSolution(problem, solution);
  const shortfalls = listShortfalls(problem, solution);
  const spareCounts = problem.stockItems.map(({ availableCount }) => availableCount ?? Infinity);
  for (const { stockIndex, repeatCount } of patterns) spareCounts[stockIndex] -= repeatCount;
  const maxSpace = Math.max(
    ...patterns.map((pattern) => getOffcut(problem, pattern)),
    ...problem.stockItems.map(({ capacity }, index) => (spareCounts[index] > 0 ? capacity : 0)),
  );
  const counts = patterns.flatMap(({ repeatCount, itemCounts }) => [
    repeatCount,
    itemCounts.length,
    ...itemCounts.map(({ count }) => count),
  ]);
  const keys = patterns.map(({ stockIndex, itemCounts }) =>
    [stockIndex, ...itemCounts.map((itemCount) => JSON.stringify(itemCount)).sort()].join(),
  );
  const violations = {
    'count is not a positive integer': counts.some(
      (count) => !Number.isInteger(count) || count < 1,
    ),
    'pattern exceeds its capacity': patterns.some((pattern) => getOffcut(problem, pattern) < 0),
    'patterns are not distinct': new Set(keys).size < keys.length,
    'demand is exceeded': shortfalls.some(({ count }) => count < 0),
    'availableCount is exceeded': spareCounts.some((count) => count < 0),
    'unplanned item fits': shortfalls.some(({ size, count }) => count > 0 && size <= maxSpace),
    'lowerBound is not finite': !Number.isFinite(lowerBound),
    'lowerBound exceeds the cost': unplannedSize === 0 && lowerBound > cost,
    'isOptimal is wrong': isOptimal !== (unplannedSize === 0 && lowerBound === cost),
  };
  return Object.keys(violations).filter((name) => violations[name]);
}
