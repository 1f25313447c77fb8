'worklet';

// Multi-start iterated local search for the goal. A short descent is all that Optimized runs.
// Optimized Plus goes on from there, and from fresh plans of value correction, until it converges.

import { getTotalCost, mergeEqualColumns } from '../columns';
import type { Column } from '../cost/types';
import { createWorkMeter, spendWork } from '../cost/workMeter';
import type { Instance } from '../instance';
import { createRandom } from '../random';
import type { SolverOptions } from '../types';
import { type GoalSearch, searchNeighborhoods } from './neighborhoodSearch';
import { computePenalty, createObjective } from './objective';
import { searchByValueCorrection } from './valueCorrection';

export interface GoalControl {
  shouldStop: () => boolean;
  /** Called when the best columns improve by at least one change. */
  reportProgress: (columns: Column[]) => void;
}

interface BestPlan {
  columns: Column[];
  cost: number;
  penalty: number;
  /** The work spent at the last reported improvement. */
  improvedWork: number;
  reportProgress: GoalControl['reportProgress'];
}

const SHORT_PASS_WORK = 20_000;
const SHORT_SUBSET_SIZE = 3;
const SUBSET_SIZE = 8;
const DESCENT_SUBSET_SIZE = 6;
const DESCENT_WORK_PER_COLUMN = 1500;
const EXPLORE_FACTOR = 3;
const MAX_DESCENT_WORK = 200_000;
const MAX_FAILED_ROUND_COUNT = 3;
const RESTART_FACTOR = 20;
const CONVERGENCE_FACTOR = 1000;
const MAX_CONVERGENCE_WORK = 60_000_000;

function getDescentWork(columns: Column[]): number {
  return Math.min(MAX_DESCENT_WORK, DESCENT_WORK_PER_COLUMN * columns.length);
}

/** Adopts `columns` when they are better than the best plan. Returns their penalty. */
function offerPlan(search: GoalSearch, best: BestPlan, columns: Column[]): number {
  const cost = getTotalCost(search.instance, columns);
  const penalty = computePenalty(search.instance, search.objective, columns);
  if ((cost - best.cost || penalty - best.penalty) >= 0) return penalty;
  const isSignificant = cost < best.cost || penalty <= best.penalty - 1;
  best.columns = columns;
  best.cost = cost;
  best.penalty = penalty;
  if (isSignificant) {
    best.improvedWork = search.meter.spentWork;
    best.reportProgress(columns);
  }
  return penalty;
}

function isFinished({ meter }: GoalSearch, best: BestPlan): boolean {
  const convergenceWork = Math.min(
    MAX_CONVERGENCE_WORK,
    CONVERGENCE_FACTOR * best.columns.length ** 4,
  );
  return meter.isStopped || meter.spentWork - best.improvedWork > convergenceWork;
}

/** Alternates exploration and descent until several rounds in a row bring no improvement. */
function searchLocally(search: GoalSearch, best: BestPlan, start: Column[]): void {
  let columns = start;
  let minPenalty = offerPlan(search, best, start);
  let failedCount = 0;
  while (failedCount <= MAX_FAILED_ROUND_COUNT && !search.meter.isStopped) {
    const work = getDescentWork(columns);
    if (failedCount > 0) {
      columns = searchNeighborhoods(search, columns, 'explore', EXPLORE_FACTOR * work, SUBSET_SIZE);
    }
    columns = mergeEqualColumns(
      searchNeighborhoods(search, columns, 'descend', work, DESCENT_SUBSET_SIZE),
    );
    const penalty = offerPlan(search, best, columns);
    failedCount = penalty <= minPenalty - 1 ? 0 : failedCount + 1;
    minPenalty = Math.min(minPenalty, penalty);
  }
}

/** Returns columns with the same items, no higher cost and no higher penalty than `columns`. */
export function improveGoal(
  instance: Instance,
  columns: Column[],
  options: SolverOptions,
  control: GoalControl,
): Column[] {
  const objective = createObjective(instance, options.goal);
  const meter = createWorkMeter(control.shouldStop);
  const search = { instance, objective, meter, random: createRandom(options.seed) };
  const best: BestPlan = {
    columns,
    cost: getTotalCost(instance, columns),
    penalty: computePenalty(instance, objective, columns),
    improvedWork: 0,
    reportProgress: control.reportProgress,
  };
  spendWork(meter, 0);
  const shortPassWork = Math.min(SHORT_PASS_WORK, getDescentWork(columns));
  offerPlan(
    search,
    best,
    mergeEqualColumns(
      searchNeighborhoods(search, columns, 'descend', shortPassWork, SHORT_SUBSET_SIZE),
    ),
  );
  if (options.algorithm !== 'OPTIMIZED_PLUS') return best.columns;

  searchLocally(search, best, best.columns);
  while (!isFinished(search, best)) {
    const work = RESTART_FACTOR * getDescentWork(best.columns);
    searchLocally(
      search,
      best,
      searchByValueCorrection(search, best.columns, work) ?? best.columns,
    );
  }
  return best.columns;
}
