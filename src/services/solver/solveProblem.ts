'worklet';

// The solver's entry point: normalises the problem, runs one algorithm and translates its columns.

import { countBars, getTotalCost, meetsBound } from './columns';
import { minimizeCost } from './cost/minimizeCost';
import type { Column } from './cost/types';
import { createWorkMeter } from './cost/workMeter';
import { type BoundedColumns, runCostPhase } from './costPhase';
import { sortForCutting } from './cuttingOrder';
import { improveGoal } from './goal/improveGoal';
import { fillUnusedStock, packFirstFitDecreasing } from './heuristics/firstFitDecreasing';
import { packGrouped } from './heuristics/grouped';
import { packHybridKnapsack, packPureKnapsack } from './heuristics/knapsackHeuristics';
import { fillOffcuts } from './heuristics/offcutFilling';
import { convertToPattern, type NormalizedProblem, normalizeProblem } from './instance';
import { assignMarks, removeMarks } from './marks/assignMarks';
import type { Problem, Solution, SolverControl, SolverOptions, SolverPhase } from './types';

interface Run {
  normalized: NormalizedProblem;
  options: SolverOptions;
  control: SolverControl;
}

function reportColumns(run: Run, phase: SolverPhase, columns: Column[], lowerBound: number): void {
  run.control.reportProgress({
    phase,
    cost: getTotalCost(run.normalized.bySize, columns),
    lowerBound,
    barCount: countBars(columns),
    patternCount: columns.length,
  });
}

function packByHeuristic({ normalized, options, control }: Run): Column[] {
  const { bySize, byMark } = normalized;
  const meter = createWorkMeter(() => control.shouldStop('cost'));
  switch (options.algorithm) {
    case 'KNAPSACK':
      return assignMarks(normalized, packPureKnapsack(bySize, meter));
    case 'HYBRID':
      return assignMarks(normalized, packHybridKnapsack(bySize, meter));
    case 'GROUPED':
      return packGrouped(byMark, options.goal, meter);
    default:
      return assignMarks(normalized, packFirstFitDecreasing(bySize));
  }
}

function runHeuristic(run: Run): BoundedColumns {
  const { normalized, options } = run;
  const columns = packByHeuristic(run);
  // Stopped from the start, the exact search returns only the bounds that need no search.
  const { lowerBound } = minimizeCost(normalized.bySize, removeMarks(normalized, columns), {
    seed: options.seed,
    shouldStop: () => true,
    reportProgress: () => {},
  });
  reportColumns(run, 'cost', columns, lowerBound);
  return { columns, lowerBound };
}

function runGoalPhase(run: Run, { columns, lowerBound }: BoundedColumns): BoundedColumns {
  const { normalized, options, control } = run;
  const reportProgress = (best: Column[]): void => reportColumns(run, 'goal', best, lowerBound);
  const shouldStop = (): boolean => control.shouldStop('goal');
  let best = assignMarks(normalized, columns);
  reportProgress(best);
  if (best.length > 0 && !shouldStop()) {
    best = improveGoal(normalized, best, options, { shouldStop, reportProgress });
  }
  // When the stock ran out, a gathered offcut or a freed bar may now hold an unplanned item.
  best = fillUnusedStock(normalized.byMark, fillOffcuts(normalized.byMark, best));
  reportProgress(best);
  return { columns: best, lowerBound };
}

function runOptimized(run: Run): BoundedColumns {
  const costResult = runCostPhase(run.normalized, {
    seed: run.options.seed,
    shouldStop: () => run.control.shouldStop('cost'),
    reportProgress: (columns, lowerBound) => reportColumns(run, 'cost', columns, lowerBound),
  });
  return runGoalPhase(run, costResult);
}

/** `problem.items` must have distinct sizes, in any order. */
export function solveProblem(
  problem: Problem,
  options: SolverOptions,
  control: SolverControl,
): Solution {
  const { algorithm } = options;
  const normalized = normalizeProblem(problem);
  const { byMark, hasOversizedItem } = normalized;
  const isOptimized = algorithm === 'OPTIMIZED' || algorithm === 'OPTIMIZED_PLUS';
  const run = { normalized, options, control };
  const { columns, lowerBound } = isOptimized ? runOptimized(run) : runHeuristic(run);
  const orderedColumns = algorithm === 'GROUPED' ? columns : sortForCutting(byMark, columns);
  return {
    patterns: orderedColumns.map((column) => convertToPattern(normalized, column)),
    lowerBound,
    isOptimal: !hasOversizedItem && meetsBound(byMark, columns, lowerBound),
  };
}
