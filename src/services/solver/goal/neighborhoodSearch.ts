'worklet';

// Large neighbourhood search. A move takes a few columns out of the plan and cuts their items from
// bars of the same cost in a new way: it samples repeat counts, then assigns the items to them.

import type { Column } from '../cost/types';
import { spendWork } from '../cost/workMeter';

import { assignItems, type Slot } from './itemAssignment';
import { computePenalty, type GoalSearch } from './objective';
import { removeColumns } from './relatedRemoval';
import { sampleSlots } from './splitAndMerge';
import { convertToColumns, createSubproblem, type StockSlot, type Subproblem } from './subproblem';

export interface SearchSettings {
  /** An exploring move takes its first result within the tolerance. Others never get worse. */
  isExploring: boolean;
  maxRemovedCount: number;
  workLimit: number;
}

interface Move {
  subproblem: Subproblem;
  penaltyLimit: number;
  isExploring: boolean;
}

const MIN_REMOVED_COUNT = 3;
/** Lets a move that is not exploring cross to another plan of equal penalty. */
const PLATEAU_TOLERANCE = 1e-6;
const SAMPLING_WORK_LIMIT_PER_COLUMN = 300;
const ASSIGNMENT_WORK_LIMIT_PER_ITEM = 60;
/** This many known samples in a row suggest that no new one is left. */
const MAX_KNOWN_SAMPLE_COUNT = 4;
const SAMPLE_WORK = 40;
const SUBPROBLEM_WORK_PER_ITEM = 20;

function hashSlots(slots: Slot[]): number {
  let hash = 0;
  for (let index = 0; index < slots.length; index++) {
    hash = (hash * 8191 + slots[index].repeatCount * 127 + slots[index].capacity) | 0;
  }
  return hash;
}

/**
 * A quick necessary test. A demand must be a multiple of the smallest repeat count, unless it
 * reaches a repeat count that is not such a multiple.
 */
function canDivideDemands(demands: number[], slots: Slot[]): boolean {
  const minCount = slots[slots.length - 1].repeatCount;
  if (minCount === 1) return true;
  let minOtherCount = Infinity;
  for (let index = 0; index < slots.length; index++) {
    if (slots[index].repeatCount % minCount !== 0) minOtherCount = slots[index].repeatCount;
  }
  for (let index = demands.length - 1; index >= 0; index--) {
    if (demands[index] < minOtherCount && demands[index] % minCount !== 0) return false;
  }
  return true;
}

function fillSlots(
  { objective, meter }: GoalSearch,
  move: Move,
  slots: StockSlot[],
): Column[] | null {
  const { items } = move.subproblem;
  if (!canDivideDemands(items.demands, slots)) return null;
  const anchorCount = slots.filter((slot) => slot.anchorIndex !== null).length;
  const options = {
    offcutReward: objective.offcutReward,
    penaltyLimit: move.penaltyLimit - slots.length * objective.columnPenalty - anchorCount,
    shouldMinimize: !move.isExploring,
    workLimit: ASSIGNMENT_WORK_LIMIT_PER_ITEM * items.sizes.length,
  };
  const placements = assignItems(items, slots, options, meter);
  return placements && convertToColumns(move.subproblem, slots, placements);
}

/** Returns at most `columnCount` columns within the move's penalty limit, or null. */
function rebuildColumns(search: GoalSearch, move: Move, columnCount: number): Column[] | null {
  const { instance, random, meter } = search;
  const endWork = meter.spentWork + SAMPLING_WORK_LIMIT_PER_COLUMN * move.subproblem.slots.length;
  const knownHashes = new Set<number>();
  let knownCount = 0;
  while (meter.spentWork < endWork && knownCount < MAX_KNOWN_SAMPLE_COUNT) {
    spendWork(meter, SAMPLE_WORK);
    const slots = sampleSlots(instance, move.subproblem.slots, columnCount, random);
    if (slots === null) return null;
    const hash = hashSlots(slots);
    knownCount = knownHashes.has(hash) ? knownCount + 1 : 0;
    if (knownCount > 0) continue;
    knownHashes.add(hash);
    const columns = fillSlots(search, move, slots);
    if (columns !== null) return columns;
  }
  return null;
}

/** Tries one column fewer, then as many, then one more where longer offcuts can pay for it. */
function findReplacement(search: GoalSearch, removed: Column[], isExploring: boolean): Column[] {
  const { instance, objective, random, meter } = search;
  const subproblem = createSubproblem(instance, removed, random);
  spendWork(meter, SUBPROBLEM_WORK_PER_ITEM * (removed.length + subproblem.itemIndices.length));
  const tolerance = isExploring ? objective.tolerance : PLATEAU_TOLERANCE;
  const penaltyLimit = computePenalty(search, removed) + tolerance;
  const move = { subproblem, penaltyLimit, isExploring };
  const maxCount = objective.offcutReward > 0 ? removed.length + 1 : removed.length;
  for (let count = Math.max(1, removed.length - 1); count <= maxCount; count++) {
    const columns = rebuildColumns(search, move, count);
    if (columns !== null) return columns;
  }
  return removed;
}

/** Applies moves until the work limit, and returns the last plan. It may hold equal columns. */
export function searchNeighborhoods(
  search: GoalSearch,
  initialColumns: Column[],
  { isExploring, maxRemovedCount, workLimit }: SearchSettings,
): Column[] {
  const { random, meter } = search;
  const columns = initialColumns.slice();
  const endWork = meter.spentWork + workLimit;
  while (meter.spentWork < endWork && !meter.isStopped) {
    const extraCount = Math.floor(random() * (maxRemovedCount - MIN_REMOVED_COUNT + 1));
    const removed = removeColumns(search, columns, MIN_REMOVED_COUNT + extraCount);
    columns.push(...findReplacement(search, removed, isExploring));
  }
  return columns;
}
