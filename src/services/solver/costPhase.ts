'worklet';

// The cost phase of the Optimized pair: a staged portfolio. Most jobs are proved by a brief exact
// search. Only the others pay for the heuristics, whose best plan then starts the unlimited search.

import { compareByCost } from './columns';
import { minimizeCost } from './cost/minimizeCost';
import type { Column, CostControl } from './cost/types';
import { createWorkMeter } from './cost/workMeter';
import { packFirstFitDecreasing } from './heuristics/firstFitDecreasing';
import { packGrouped } from './heuristics/grouped';
import { packHybridKnapsack, packPureKnapsack } from './heuristics/knapsackHeuristics';
import type { NormalizedProblem } from './instance';
import { removeMarks } from './marks/assignMarks';

export interface BoundedColumns {
  columns: Column[];
  lowerBound: number;
}

/** Enough to prove nearly every job of up to 30 sizes, and well under a second on Hermes. */
const BRIEF_SEARCH_POLL_COUNT = 100;

function selectBestHeuristic(
  normalized: NormalizedProblem,
  initialColumns: Column[],
  shouldStop: () => boolean,
): Column[] {
  const { bySize, byMark } = normalized;
  const meter = createWorkMeter(shouldStop);
  const heuristics: (() => Column[])[] = [
    () => packHybridKnapsack(bySize, meter),
    () => packPureKnapsack(bySize, meter),
    () => removeMarks(normalized, packGrouped(byMark, 'WASTE', meter)),
  ];
  return heuristics.reduce((bestColumns, packColumns) => {
    if (meter.isStopped) return bestColumns;
    const columns = packColumns();
    return compareByCost(bySize, columns, bestColumns) < 0 ? columns : bestColumns;
  }, initialColumns);
}

/** Returns columns of `bySize`. */
export function runCostPhase(normalized: NormalizedProblem, control: CostControl): BoundedColumns {
  const { bySize } = normalized;
  const { seed, shouldStop, reportProgress } = control;
  let pollCount = 0;
  const briefResult = minimizeCost(bySize, packFirstFitDecreasing(bySize), {
    seed,
    shouldStop: () => ++pollCount > BRIEF_SEARCH_POLL_COUNT || shouldStop(),
    reportProgress,
  });
  if (briefResult.isOptimal || shouldStop()) return briefResult;

  const startColumns = selectBestHeuristic(normalized, briefResult.columns, shouldStop);
  const { columns, lowerBound } = minimizeCost(bySize, startColumns, {
    seed,
    shouldStop,
    reportProgress: (best, bound) => reportProgress(best, Math.max(bound, briefResult.lowerBound)),
  });
  return { columns, lowerBound: Math.max(lowerBound, briefResult.lowerBound) };
}
