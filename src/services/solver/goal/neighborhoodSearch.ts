'worklet';

// Large neighbourhood search. A move takes a few columns out of the plan and cuts their items from
// bars of the same cost in a new way: it samples repeat counts, then assigns the items to them.

import type { Column } from '../cost/types';
import { spendWork, type WorkMeter } from '../cost/workMeter';
import type { Instance } from '../instance';
import type { Random } from '../random';
import { extractColumns } from './columnSelection';
import { assignItems, type Slot } from './itemAssignment';
import { computePenalty, type Objective } from './objective';
import { sampleSlots } from './splitAndMerge';
import { convertToColumns, createSubproblem, type Subproblem } from './subproblem';

export interface GoalSearch {
  instance: Instance;
  objective: Objective;
  random: Random;
  meter: WorkMeter;
}

/** `descend` never raises the penalty. `explore` takes the first move within the tolerance. */
export type SearchMode = 'descend' | 'explore';

interface Move {
  subproblem: Subproblem;
  penaltyLimit: number;
  mode: SearchMode;
  workLimit: number;
}

const MAX_SUBSET_SIZE = 8;
const MIN_SUBSET_SIZE = 2;
const SAMPLING_WORK_PER_COLUMN = 500;
const ASSIGNMENT_WORK_PER_ITEM = 40;
const MAX_REPEATED_SAMPLE_COUNT = 4;

function hashSlots(slots: Slot[]): number {
  let hash = 0;
  for (let index = 0; index < slots.length; index++) {
    hash = (hash * 8191 + slots[index].repeatCount * 127 + slots[index].capacity) % 1_000_000_007;
  }
  return hash;
}

/** A demand below the second smallest repeat count must be a multiple of the smallest. */
function canDivideDemands(demands: number[], slots: Slot[]): boolean {
  const minCount = slots[slots.length - 1].repeatCount;
  if (minCount === 1) return true;
  let nextCount = Infinity;
  for (let index = 0; index < slots.length; index++) {
    if (slots[index].repeatCount % minCount !== 0) nextCount = slots[index].repeatCount;
  }
  for (let index = demands.length - 1; index >= 0; index--) {
    if (demands[index] < nextCount && demands[index] % minCount !== 0) return false;
  }
  return true;
}

/** Returns at most `columnCount` columns for the move's subproblem, or null. */
function rebuildColumns(search: GoalSearch, move: Move, columnCount: number): Column[] | null {
  const { instance, objective, random, meter } = search;
  const { subproblem } = move;
  const endWork = meter.spentWork + move.workLimit;
  const triedHashes = new Set<number>();
  let repeatedCount = 0;
  while (meter.spentWork < endWork && repeatedCount < MAX_REPEATED_SAMPLE_COUNT) {
    spendWork(meter, 20 + 4 * columnCount);
    const slots = sampleSlots(instance, subproblem.slots, columnCount, random);
    if (slots === null) return null;
    const hash = hashSlots(slots);
    repeatedCount = triedHashes.has(hash) ? repeatedCount + 1 : 0;
    triedHashes.add(hash);
    if (repeatedCount > 0 || !canDivideDemands(subproblem.items.demands, slots)) continue;

    const anchorCount = slots.filter((slot) => slot.anchorIndex !== null).length;
    const options = {
      offcutReward: objective.offcutReward,
      penaltyLimit: move.penaltyLimit - columnCount * objective.columnPenalty - anchorCount,
      shouldMinimize: move.mode === 'descend',
      workLimit: ASSIGNMENT_WORK_PER_ITEM * subproblem.itemIndices.length,
    };
    const placements = assignItems(subproblem.items, slots, options, meter);
    if (placements !== null) return convertToColumns(subproblem, slots, placements);
  }
  return null;
}

/** Tries one column fewer, then as many, then one more where longer offcuts can pay for it. */
function replaceColumns(search: GoalSearch, subset: Column[], mode: SearchMode): Column[] {
  const { instance, objective, random, meter } = search;
  const subproblem = createSubproblem(instance, subset, random);
  spendWork(meter, 50 + 20 * subproblem.itemIndices.length);
  const tolerance = mode === 'explore' ? objective.tolerance : 1e-6;
  const penaltyLimit = computePenalty(instance, objective, subset) + tolerance;
  const workLimit = SAMPLING_WORK_PER_COLUMN * subset.length;
  const move = { subproblem, penaltyLimit, mode, workLimit };
  const maxCount = subset.length + (objective.offcutReward > 0 ? 1 : 0);
  for (let count = Math.max(1, subset.length - 1); count <= maxCount; count++) {
    const columns = rebuildColumns(search, move, count);
    if (columns !== null) return columns;
  }
  return subset;
}

/** Applies moves until `workLimit` is spent, and returns the last plan. */
export function searchNeighborhoods(
  search: GoalSearch,
  initialColumns: Column[],
  mode: SearchMode,
  workLimit: number,
  maxSubsetSize: number,
): Column[] {
  const { random, meter } = search;
  const columns = initialColumns.slice();
  const endWork = meter.spentWork + workLimit;
  while (meter.spentWork < endWork && !meter.isStopped) {
    const subsetSize =
      MIN_SUBSET_SIZE + Math.floor(random() * (maxSubsetSize - MIN_SUBSET_SIZE + 1));
    const subset = extractColumns(search, columns, subsetSize);
    replaceColumns(search, subset, mode).forEach((column) => columns.push(column));
  }
  return columns;
}
