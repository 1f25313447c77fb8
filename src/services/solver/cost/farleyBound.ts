'worklet';

// Farley's bound, extended to several stock items. Give each item any nonnegative value. If no bar
// of stock item j can hold more than `barValues[j]`, the bars of a solution must together be able
// to hold the value of the whole demand, and the cheapest such bars bound its cost.

import { getCommittedCost, getCostStep, type SearchNode } from './searchNode';
import type { CostInstance } from './types';

/**
 * Values are sums of at most 10,000 nonnegative products, so their relative rounding error is
 * below 2e-12. Giving up more than that makes the bound safe, however inexact the values' origin.
 */
const ROUNDING_MARGIN = 1e-11;

export function getDemandValue(demands: number[], itemValues: ArrayLike<number>): number {
  let value = 0;
  for (let index = 0; index < demands.length; index++) value += demands[index] * itemValues[index];
  return value;
}

/**
 * Returns a bound on the total cost below `node`, or `Infinity` when its stock cannot hold
 * `demandValue`. `freeValue` is what limited patterns may hold beyond `barValues`.
 */
export function computeFarleyBound(
  instance: CostInstance,
  node: SearchNode,
  values: { demandValue: number; barValues: number[]; freeValue: number },
): number {
  const { stockItems } = instance;
  const { minBarCounts, maxBarCounts } = node;
  const { demandValue, barValues, freeValue } = values;
  let missingValue = barValues.reduce(
    (value, barValue, index) => value - barValue * minBarCounts[index],
    demandValue * (1 - ROUNDING_MARGIN) - freeValue,
  );
  const getUnitCost = (index: number): number => stockItems[index].cost / barValues[index];
  const stockIndices = stockItems
    .map((_, index) => index)
    .filter((index) => barValues[index] > 0)
    .sort((left, right) => getUnitCost(left) - getUnitCost(right) || left - right);

  let addedCost = 0;
  for (const index of stockIndices) {
    if (missingValue <= 0) break;
    const maxValue = (maxBarCounts[index] - minBarCounts[index]) * barValues[index];
    addedCost += Math.min(missingValue, maxValue) * getUnitCost(index);
    missingValue -= maxValue;
  }
  if (missingValue > 0) return Infinity;
  const step = getCostStep(instance, node);
  return getCommittedCost(instance, node) + Math.ceil(addedCost / step) * step;
}

/** The continuous bound: Farley's bound with the sizes as values. */
export function computeSizeBound(instance: CostInstance, node: SearchNode): number {
  return computeFarleyBound(instance, node, {
    demandValue: getDemandValue(node.demands, instance.sizes),
    barValues: instance.stockItems.map((stockItem) => stockItem.capacity),
    freeValue: 0,
  });
}
