'worklet';

// Multi-start iterated local search for the goal. Optimized runs only the first short descent.
// Optimized Plus goes on from there, and from fresh plans of value correction, until it converges.

import {
  getLongestOffcutSize,
  getTotalCost,
  getTotalOffcutSize,
  mergeEqualColumns,
} from '../columns';
import type { Column } from '../cost/types';
import { createWorkMeter } from '../cost/workMeter';
import type { NormalizedProblem } from '../instance';
import { assignMarks, hasSharedSizes, removeMarks } from '../marks/assignMarks';
import { createRandom } from '../random';
import type { SolverOptions } from '../types';

import { searchNeighborhoods } from './neighborhoodSearch';
import { computeMinPenalty, computePenalty, createObjective, type GoalSearch } from './objective';
import { reserveOffcut } from './offcutReservation';
import { searchByValueCorrection } from './valueCorrection';

export interface GoalControl {
  shouldStop: () => boolean;
  /** Called when the best columns improve by a noticeable amount. */
  reportProgress: (columns: Column[]) => void;
}

interface GoalRun extends GoalSearch {
  normalized: NormalizedProblem;
  reportProgress: GoalControl['reportProgress'];
  minPenalty: number;
  best: { columns: Column[]; cost: number; penalty: number };
  /** The work spent at the last noticeable improvement. */
  improvementWork: number;
}

/** One change, or a few millimetres of a long offcut. */
const NOTICEABLE_PENALTY = 1;
const SHORT_DESCENT_WORK_LIMIT = 20_000;
const SHORT_DESCENT_REMOVED_COUNT = 5;
const MAX_REMOVED_COUNT = 8;
const DESCENT_WORK_PER_COLUMN = 1500;
const MAX_DESCENT_WORK = 200_000;
/** The work of an exploration and of a value correction series, in descents. */
const EXPLORATION_WORK_FACTOR = 3;
const VALUE_CORRECTION_WORK_FACTOR = 20;
const MAX_FAILED_ROUND_COUNT = 3;
/** A reservation rebuilds the whole plan, so it must be able to gain this many column penalties. */
const MIN_RESERVATION_GAIN = 4;
/** The search has converged after this work per fourth power of columns without improvement. */
const CONVERGENCE_WORK_FACTOR = 2000;
const MAX_CONVERGENCE_WORK = 60_000_000;
/** Reassignment also follows a stop, which it would delay on longer lists. */
const MAX_REASSIGNED_MARK_COUNT = 500;

/** Adopts `columns` when they are better than the best plan. Returns their penalty. */
function updateBestPlan(run: GoalRun, columns: Column[]): number {
  const { best } = run;
  const cost = getTotalCost(run.instance, columns);
  const penalty = computePenalty(run, columns);
  if ((cost - best.cost || penalty - best.penalty) >= 0) return penalty;
  run.best = { columns, cost, penalty };
  if (cost < best.cost || penalty <= best.penalty - NOTICEABLE_PENALTY) {
    run.improvementWork = run.meter.spentWork;
    run.reportProgress(columns);
  }
  return penalty;
}

function isFinished({ meter, best, minPenalty, improvementWork }: GoalRun): boolean {
  const convergenceWork = CONVERGENCE_WORK_FACTOR * best.columns.length ** 4;
  return (
    meter.isStopped ||
    best.penalty < minPenalty + NOTICEABLE_PENALTY ||
    meter.spentWork - improvementWork > Math.min(MAX_CONVERGENCE_WORK, convergenceWork)
  );
}

function getDescentWork(columns: Column[]): number {
  return Math.min(MAX_DESCENT_WORK, DESCENT_WORK_PER_COLUMN * columns.length);
}

function runShortDescent(run: GoalRun, columns: Column[]): Column[] {
  const workLimit = Math.min(SHORT_DESCENT_WORK_LIMIT, getDescentWork(columns));
  const settings = { isExploring: false, maxRemovedCount: SHORT_DESCENT_REMOVED_COUNT, workLimit };
  return mergeEqualColumns(searchNeighborhoods(run, columns, settings));
}

function runDescent(run: GoalRun, columns: Column[]): Column[] {
  const workLimit = getDescentWork(columns);
  const settings = { isExploring: false, maxRemovedCount: MAX_REMOVED_COUNT, workLimit };
  return mergeEqualColumns(searchNeighborhoods(run, columns, settings));
}

function runExploration(run: GoalRun, columns: Column[]): Column[] {
  const workLimit = EXPLORATION_WORK_FACTOR * getDescentWork(columns);
  const settings = { isExploring: true, maxRemovedCount: MAX_REMOVED_COUNT, workLimit };
  return searchNeighborhoods(run, columns, settings);
}

/** Descends, and explores when that fails, until several rounds in a row bring no improvement. */
function searchLocally(run: GoalRun, startColumns: Column[]): void {
  let columns = startColumns;
  let lowestPenalty = Infinity;
  let failedCount = 0;
  do {
    if (failedCount > 0) columns = runExploration(run, columns);
    columns = runDescent(run, columns);
    const penalty = updateBestPlan(run, columns);
    failedCount = penalty <= lowestPenalty - NOTICEABLE_PENALTY ? 0 : failedCount + 1;
    lowestPenalty = Math.min(lowestPenalty, penalty);
  } while (failedCount <= MAX_FAILED_ROUND_COUNT && !isFinished(run));
}

/** Bisection on the longest offcut that can be reserved. Returns the plan of the last step. */
function maximizeLongestOffcut(run: GoalRun): Column[] {
  const { instance, normalized, objective, meter } = run;
  const minGain = MIN_RESERVATION_GAIN * objective.columnPenalty;
  let { columns } = run.best;
  let low = getLongestOffcutSize(instance, columns);
  let high = Math.min(instance.stockItems[0].capacity, getTotalOffcutSize(instance, columns));
  while (objective.offcutReward * (high * high - low * low) > minGain && !meter.isStopped) {
    const middle = Math.ceil((low + high) / 2);
    const sizeColumns = removeMarks(normalized, columns);
    const reserved = reserveOffcut(normalized.bySize, sizeColumns, middle, meter);
    if (reserved === null) high = middle - 1;
    else low = middle;
    // A descent after every step keeps the run improving while reservations fail.
    columns = runDescent(run, reserved === null ? columns : assignMarks(normalized, reserved));
    updateBestPlan(run, columns);
    low = Math.max(low, getLongestOffcutSize(instance, columns));
  }
  return columns;
}

/** Moves can leave columns that differ only in marks, which a fresh assignment may unite. */
function reassignMarks(run: GoalRun): void {
  const { normalized, best } = run;
  if (!hasSharedSizes(normalized) || normalized.marks.length > MAX_REASSIGNED_MARK_COUNT) return;
  updateBestPlan(run, assignMarks(normalized, removeMarks(normalized, best.columns)));
}

function searchUntilConverged(run: GoalRun): void {
  if (!isFinished(run)) searchLocally(run, maximizeLongestOffcut(run));
  while (!isFinished(run)) {
    const { columns } = run.best;
    const workLimit = VALUE_CORRECTION_WORK_FACTOR * getDescentWork(columns);
    searchLocally(run, searchByValueCorrection(run, columns, workLimit) ?? columns);
  }
  reassignMarks(run);
}

/**
 * Takes distinct columns of `byMark`, at least one. Returns distinct columns with the same items
 * that cost less, or as much with no higher penalty.
 */
export function improveGoal(
  normalized: NormalizedProblem,
  columns: Column[],
  options: SolverOptions,
  { shouldStop, reportProgress }: GoalControl,
): Column[] {
  const instance = normalized.byMark;
  const search: GoalSearch = {
    instance,
    objective: createObjective(instance, options.goal),
    random: createRandom(options.seed),
    meter: createWorkMeter(shouldStop),
  };
  const run: GoalRun = {
    ...search,
    normalized,
    reportProgress,
    minPenalty: computeMinPenalty(search, columns),
    best: {
      columns,
      cost: getTotalCost(instance, columns),
      penalty: computePenalty(search, columns),
    },
    improvementWork: 0,
  };
  if (!isFinished(run)) updateBestPlan(run, runShortDescent(run, columns));
  reassignMarks(run);
  if (options.algorithm === 'OPTIMIZED_PLUS') searchUntilConverged(run);
  return run.best.columns;
}
