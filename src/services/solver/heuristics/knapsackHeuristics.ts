'worklet';

// Subset-sum heuristics. Pure Knapsack gives each bar the fullest fill of the remaining items.
// Hybrid Knapsack cuts the longest remaining item first, and gives the rest the fullest fill.

import { createColumn } from '../columns';
import type { Column } from '../cost/types';
import { spendWork, type WorkMeter } from '../cost/workMeter';
import type { Instance } from '../instance';
import { solveSubsetSum } from '../knapsack/solveSubsetSum';

import { fillLargestFirst } from './firstFitDecreasing';
import { minimizeBinSlack } from './minimumBinSlack';
import { findLargestFitting, findRemaining, type Residual } from './residual';
import { buildSequentially } from './sequentialHeuristic';

/** With more items to choose from, an exact search is slow and a short one comes very close. */
const MAX_EXACT_ITEM_COUNT = 32;
const EXACT_FILL_WORK_PER_ITEM = 1000;
/** A plan has about one column per item, so the items share this limit on the short searches. */
const PLAN_NODE_LIMIT = 200_000;
const MIN_NODE_LIMIT = 40;

/** Returns up to `maxCount` indices of remaining items that fit `space`, largest item first. */
function listLargestFitting(residual: Residual, space: number, maxCount: number): number[] {
  const indices: number[] = [];
  let index = findLargestFitting(residual, 0, space);
  while (index < residual.sizes.length && indices.length < maxCount) {
    indices.push(index);
    index = findRemaining(residual, index + 1);
  }
  return indices;
}

function approximateFullestFill(
  residual: Residual,
  space: number,
  meter: WorkMeter,
): Map<number, number> {
  const nodeLimit = Math.max(MIN_NODE_LIMIT, PLAN_NODE_LIMIT / residual.sizes.length);
  const settings = { allowedSlack: 0, nodeLimit, isLargestRequired: false };
  const { itemIndices, counts } = minimizeBinSlack(residual, space, settings, meter);
  return new Map(itemIndices.map((index, position) => [index, counts[position]]));
}

function findFullestFill(residual: Residual, space: number, meter: WorkMeter): Map<number, number> {
  const indices = listLargestFitting(residual, space, MAX_EXACT_ITEM_COUNT + 1);
  if (indices.length > MAX_EXACT_ITEM_COUNT) return approximateFullestFill(residual, space, meter);

  const sizes = indices.map((index) => residual.sizes[index]);
  const demands = indices.map((index) => residual.demands[index]);
  const countByIndex = new Map<number, number>();
  solveSubsetSum(sizes, demands, space, meter).counts.forEach((count, position) => {
    if (count > 0) countByIndex.set(indices[position], count);
  });
  spendWork(meter, indices.length * EXACT_FILL_WORK_PER_ITEM);
  return countByIndex;
}

function fillAfterLongest(residual: Residual, stockIndex: number, meter: WorkMeter): Column {
  const { sizes, demands } = residual;
  const { capacity } = residual.stockItems[stockIndex];
  const longestIndex = findLargestFitting(residual, 0, capacity);
  if (longestIndex === sizes.length) return createColumn(stockIndex, new Map(), 1);

  demands[longestIndex]--;
  const countByIndex = findFullestFill(residual, capacity - sizes[longestIndex], meter);
  demands[longestIndex]++;
  countByIndex.set(longestIndex, (countByIndex.get(longestIndex) ?? 0) + 1);
  return createColumn(stockIndex, countByIndex, 1);
}

/**
 * Whether a limited stock item must be kept for its longest item: the unlimited stock, or the
 * shortest stock when all is limited, could take shorter items but not that one.
 */
function isNeededByLongest(residual: Residual, stockIndex: number): boolean {
  const { sizes, stockItems } = residual;
  const otherStockItem =
    stockItems.find((stockItem) => stockItem.availableCount === null) ??
    stockItems[stockItems.length - 1];
  const longestIndex = findLargestFitting(residual, 0, stockItems[stockIndex].capacity);
  return longestIndex < sizes.length && sizes[longestIndex] > otherStockItem.capacity;
}

/** After a stop, first-fit decreasing fills the remaining bars. */
export function packPureKnapsack(instance: Instance, meter: WorkMeter): Column[] {
  return buildSequentially(instance, (residual, stockIndex) => {
    if (meter.isStopped) return fillLargestFirst(residual, stockIndex);
    if (isNeededByLongest(residual, stockIndex)) {
      return fillAfterLongest(residual, stockIndex, meter);
    }
    const { capacity } = residual.stockItems[stockIndex];
    return createColumn(stockIndex, findFullestFill(residual, capacity, meter), 1);
  });
}

/** After a stop, first-fit decreasing fills the remaining bars. */
export function packHybridKnapsack(instance: Instance, meter: WorkMeter): Column[] {
  return buildSequentially(instance, (residual, stockIndex) =>
    meter.isStopped
      ? fillLargestFirst(residual, stockIndex)
      : fillAfterLongest(residual, stockIndex, meter),
  );
}
