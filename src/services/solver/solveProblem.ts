'worklet';

// The solver's entry point.

import { countBars, getTotalCost, mergeEqualColumns } from './columns';
import { minimizeCost } from './cost/minimizeCost';
import { packFirstFitDecreasing } from './heuristics/firstFitDecreasing';
import { convertToPattern, normalizeProblem } from './instance';
import { assignMarks } from './marks/assignMarks';
import type { Problem, Solution, SolverControl, SolverOptions } from './types';

export function solveProblem(
  problem: Problem,
  options: SolverOptions,
  control: SolverControl,
): Solution {
  const normalized = normalizeProblem(problem);
  const instance = normalized.bySize;
  const isExact = options.algorithm === 'OPTIMIZED' || options.algorithm === 'OPTIMIZED_PLUS';
  const result = minimizeCost(instance, packFirstFitDecreasing(instance), {
    seed: options.seed,
    shouldStop: () => !isExact || control.shouldStop('cost'),
    reportProgress: (columns, lowerBound) =>
      control.reportProgress({
        phase: 'cost',
        cost: getTotalCost(instance, columns),
        lowerBound,
        barCount: countBars(columns),
        patternCount: columns.length,
      }),
  });
  const columns = mergeEqualColumns(assignMarks(normalized, result.columns));
  return {
    patterns: columns.map((column) => convertToPattern(normalized, column)),
    lowerBound: result.lowerBound,
    isOptimal: result.isOptimal && !normalized.hasOversizedItem,
  };
}
