'worklet';

// Multiple pricing: each round finds several patterns per stock item. They share no item, because
// patterns with the same overvalued item stop being useful after a single simplex step.

import type { Instance } from '../../instance';
import type { SearchNode } from '../searchNode';
import type { Column } from '../types';
import { spendWork, type WorkMeter } from '../workMeter';

import { solveByBranchAndBound } from './horowitzSahni';
import { type Knapsack, type KnapsackItem, listKnapsackItems } from './knapsack';
import { solveByDynamicProgramming } from './nemhauserUllmann';

export interface PricingRequest {
  itemValues: number[];
  /** Per stock item, the value that a pattern must exceed. */
  barValues: number[];
  /** The step limit at which pricing gives up. */
  maxStepLimit: number;
}

export interface PricingResult {
  columns: Column[];
  /** With no columns: whether it is proved that no unlimited pattern exceeds `barValues`. */
  isComplete: boolean;
}

interface PricingRound {
  items: KnapsackItem[];
  /** The same items, at their `itemIndex`. */
  itemsByIndex: KnapsackItem[];
  demands: number[];
  meter: WorkMeter;
}

const FIRST_STEP_LIMIT = 2000;
const STEP_LIMIT_GROWTH = 8;
/** The state limit of dynamic programming, relative to the step limit of branch and bound. */
const STATES_PER_STEP = 0.5;
/** Bounds the memory of dynamic programming, and the time between its polls. */
const MAX_STATE_LIMIT = 50_000;
const SETUP_WORK_PER_ITEM = 40;
/** The work per item after which a search that has found a pattern looks for no more. */
const SEARCH_WORK_PER_ITEM = 1500;

function findDisjointColumns(
  { items, itemsByIndex, demands, meter }: PricingRound,
  knapsack: Knapsack,
  stepLimit: number,
): PricingResult {
  const result: PricingResult = { columns: [], isComplete: true };
  const endWork = meter.spentWork + SEARCH_WORK_PER_ITEM * items.length;
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    if (item.density * knapsack.capacity <= knapsack.minValue) break;
    if (item.maxCount === 0 || item.size > knapsack.capacity) continue;
    const { column, isComplete } = solveByBranchAndBound(knapsack, item, stepLimit, meter);
    if (!isComplete || meter.isStopped) result.isComplete = false;
    if (column) {
      result.columns.push(column);
      for (const itemIndex of column.itemIndices) itemsByIndex[itemIndex].maxCount = 0;
    }
    if (meter.isStopped || (result.columns.length > 0 && meter.spentWork > endWork)) break;
  }
  for (const { itemIndices } of result.columns) {
    for (const itemIndex of itemIndices) itemsByIndex[itemIndex].maxCount = demands[itemIndex];
  }
  return result;
}

function solveKnapsack(round: PricingRound, knapsack: Knapsack, stepLimit: number): PricingResult {
  const result = findDisjointColumns(round, knapsack, stepLimit);
  if (result.columns.length > 0 || result.isComplete) return result;
  const stateLimit = Math.min(stepLimit * STATES_PER_STEP, MAX_STATE_LIMIT);
  const { column, isComplete } = solveByDynamicProgramming(
    knapsack,
    round.items,
    stateLimit,
    round.meter,
  );
  return { columns: column ? [column] : [], isComplete };
}

/** Searches with a growing step limit until it finds patterns or proves that there are none. */
export function findImprovingColumns(
  instance: Instance,
  node: SearchNode,
  { itemValues, barValues, maxStepLimit }: PricingRequest,
  meter: WorkMeter,
): PricingResult {
  const { demands, limits, maxBarCounts } = node;
  const items = listKnapsackItems(instance, node, itemValues);
  const itemsByIndex = new Array<KnapsackItem>(demands.length);
  for (const item of items) itemsByIndex[item.itemIndex] = item;
  const round = { items, itemsByIndex, demands, meter };
  spendWork(meter, SETUP_WORK_PER_ITEM * demands.length);

  let knapsacks = instance.stockItems
    .map(({ capacity }, stockIndex) => ({
      stockIndex,
      capacity,
      minValue: barValues[stockIndex],
      limits,
    }))
    .filter(({ stockIndex }) => maxBarCounts[stockIndex] > 0);
  for (let stepLimit = FIRST_STEP_LIMIT; ; stepLimit *= STEP_LIMIT_GROWTH) {
    const results = knapsacks.map((knapsack) => solveKnapsack(round, knapsack, stepLimit));
    const columns = results.flatMap((result) => result.columns);
    knapsacks = knapsacks.filter((_, index) => !results[index].isComplete);
    const isComplete = knapsacks.length === 0;
    if (columns.length > 0 || isComplete || stepLimit >= maxStepLimit || meter.isStopped) {
      return { columns, isComplete };
    }
  }
}
