'worklet';

// The demand and the stock that remain while a plan is built one column at a time.

import type { Column } from '../cost/types';
import type { Instance } from '../instance';

export interface Residual extends Instance {
  /** `Infinity` for unlimited stock. */
  stockCounts: number[];
  /** Disjoint-set links from each index towards the next item whose demand is positive. */
  successors: number[];
}

export function createResidual(instance: Instance): Residual {
  const { sizes, demands, stockItems } = instance;
  const successors = demands.map((demand, index) => (demand > 0 ? index : index + 1));
  successors.push(sizes.length);
  const stockCounts = stockItems.map((stockItem) => stockItem.availableCount ?? Infinity);
  return { sizes, demands: demands.slice(), stockItems, stockCounts, successors };
}

/** The first index from `firstIndex` on whose item remains, or the item count. */
export function findRemaining({ successors }: Residual, firstIndex: number): number {
  let index = firstIndex;
  while (successors[index] !== index) {
    successors[index] = successors[successors[index]];
    index = successors[index];
  }
  return index;
}

/**
 * Returns the first index from `firstIndex` on whose item remains and fits `space`, or the item
 * count when there is none.
 */
export function findLargestFitting(residual: Residual, firstIndex: number, space: number): number {
  const { sizes } = residual;
  let index = firstIndex;
  let endIndex = sizes.length;
  while (index < endIndex) {
    const middleIndex = (index + endIndex) >> 1;
    if (sizes[middleIndex] > space) index = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return findRemaining(residual, index);
}

/** The number of times that the remaining demand and stock allow the bar of `column`. */
export function getMaxRepeatCount(
  residual: Pick<Residual, 'demands' | 'stockCounts'>,
  column: Column,
): number {
  const { itemIndices, counts } = column;
  let repeatCount = residual.stockCounts[column.stockIndex];
  for (let position = 0; position < counts.length; position++) {
    const demand = residual.demands[itemIndices[position]];
    repeatCount = Math.min(repeatCount, Math.floor(demand / counts[position]));
  }
  return repeatCount;
}

export function subtractColumn(residual: Residual, column: Column): void {
  const { itemIndices, counts, repeatCount } = column;
  residual.stockCounts[column.stockIndex] -= repeatCount;
  for (let position = 0; position < counts.length; position++) {
    const index = itemIndices[position];
    residual.demands[index] -= counts[position] * repeatCount;
    if (residual.demands[index] === 0) residual.successors[index] = index + 1;
  }
}
