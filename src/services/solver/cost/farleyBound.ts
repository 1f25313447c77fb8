'worklet';

// Farley's bound, extended to several stock items. Give each item any nonnegative value. The bars
// of a solution must together hold the value of the whole demand, so the cheapest bars that could
// hold it bound the cost. Every proof of the search rests on this bound.

import { getUsedSize } from '../columns';
import type { Instance } from '../instance';

import { getRepeatLimit } from './dominance';
import { isProper } from './patterns';
import { getCommittedCost, getCostStep, type SearchNode } from './searchNode';

/**
 * A sum of 10,000 nonnegative products has a relative rounding error below 2e-12. Giving up more
 * than that makes the bound safe, however inexactly the item values were computed.
 */
const ROUNDING_MARGIN = 1e-11;

export function getDemandValue(demands: number[], itemValues: number[]): number {
  let value = 0;
  for (let index = 0; index < demands.length; index++) value += demands[index] * itemValues[index];
  return value;
}

/** The most value that the node's limited patterns can hold in excess of `barValues`. */
function getExcessValue(node: SearchNode, itemValues: number[], barValues: number[]): number {
  return node.limits.reduce((value, limit) => {
    const { repeatCount, stockIndex } = limit;
    if (repeatCount === 0 || node.maxBarCounts[stockIndex] === 0) return value;
    if (!isProper(limit, node.demands)) return value;
    const excessPerBar = Math.max(0, getUsedSize(itemValues, limit) - barValues[stockIndex]);
    return value + excessPerBar * getRepeatLimit(limit, node.limits);
  }, 0);
}

/**
 * Returns a bound on the total cost below `node`, or `Infinity` when its stock is insufficient.
 * No pattern of stock item `j` that the node leaves unlimited may exceed `barValues[j]` in value.
 */
export function computeFarleyBound(
  instance: Instance,
  node: SearchNode,
  itemValues: number[],
  barValues: number[],
): number {
  const { stockItems } = instance;
  const { demands, minBarCounts, maxBarCounts } = node;
  let missingValue =
    getDemandValue(demands, itemValues) * (1 - ROUNDING_MARGIN) -
    getExcessValue(node, itemValues, barValues) -
    barValues.reduce((value, barValue, index) => value + barValue * minBarCounts[index], 0);

  const unitCosts = stockItems.map((stockItem, index) => stockItem.cost / barValues[index]);
  const stockIndices = stockItems
    .map((_, index) => index)
    .filter((index) => barValues[index] > 0 && maxBarCounts[index] > minBarCounts[index])
    .sort((left, right) => unitCosts[left] - unitCosts[right] || left - right);
  // Each bar holds a piece, so even unlimited stock holds a limited value.
  const pieceCount = demands.reduce((count, demand) => count + demand, 0);
  let addedCost = 0;
  for (const index of stockIndices) {
    if (missingValue <= 0) break;
    const maxCount = Math.min(pieceCount, maxBarCounts[index] - minBarCounts[index]);
    const maxValue = maxCount * barValues[index];
    addedCost += Math.min(missingValue, maxValue) * unitCosts[index];
    missingValue -= maxValue;
  }
  if (missingValue > 0) return Infinity;
  const step = getCostStep(instance, node);
  return getCommittedCost(instance, node) + Math.ceil(addedCost / step) * step;
}

/** The continuous bound: Farley's bound with the sizes as values. */
export function computeSizeBound(instance: Instance, node: SearchNode): number {
  const capacities = instance.stockItems.map((stockItem) => stockItem.capacity);
  return computeFarleyBound(instance, node, instance.sizes, capacities);
}
