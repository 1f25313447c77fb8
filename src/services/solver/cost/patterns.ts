'worklet';

// Operations that adapt the pattern of one bar to the remaining demand.

import { copyWithRepeatCount, getUsedSize } from '../columns';
import { getMaxRepeatCount, type Residual, subtractColumn } from '../heuristics/residual';
import type { Instance } from '../instance';

import type { Column } from './types';

/** Whether the pattern holds no more of any item than `demands`. */
export function isProper(column: Column, demands: number[]): boolean {
  const { itemIndices, counts } = column;
  for (let position = counts.length - 1; position >= 0; position--) {
    if (counts[position] > demands[itemIndices[position]]) return false;
  }
  return true;
}

/** Replaces each piece beyond `demands` with the next smaller one that is in demand, if any. */
export function makeProper(column: Column, demands: number[]): Column {
  if (isProper(column, demands)) return column;
  const itemIndices: number[] = [];
  const counts: number[] = [];
  let position = 0;
  let vacantCount = 0;
  for (let itemIndex = 0; itemIndex < demands.length; itemIndex++) {
    if (position < column.counts.length) {
      if (vacantCount === 0) itemIndex = column.itemIndices[position];
      if (itemIndex === column.itemIndices[position]) vacantCount += column.counts[position++];
    }
    if (vacantCount === 0) break;
    if (demands[itemIndex] === 0) continue;
    const count = Math.min(vacantCount, demands[itemIndex]);
    itemIndices.push(itemIndex);
    counts.push(count);
    vacantCount -= count;
  }
  return { stockIndex: column.stockIndex, itemIndices, counts, repeatCount: 1 };
}

/** Takes up to `barCount` bars of `pattern` from `residual`, adapting it as items run out. */
export function cutBars(residual: Residual, pattern: Column, barCount: number): Column[] {
  const columns: Column[] = [];
  for (let remainingCount = barCount; remainingCount > 0;) {
    const properPattern = makeProper(pattern, residual.demands);
    const repeatCount = Math.min(remainingCount, getMaxRepeatCount(residual, properPattern));
    if (properPattern.counts.length === 0 || repeatCount === 0) break;
    const column = copyWithRepeatCount(properPattern, repeatCount);
    subtractColumn(residual, column);
    columns.push(column);
    remainingCount -= repeatCount;
  }
  return columns;
}

/** Fills the offcut of a proper pattern with pieces that are in demand, largest first. */
export function makeMaximal(instance: Instance, column: Column, demands: number[]): Column {
  const { sizes, stockItems } = instance;
  const itemIndices: number[] = [];
  const counts: number[] = [];
  let space = stockItems[column.stockIndex].capacity - getUsedSize(sizes, column);
  let position = 0;
  for (let itemIndex = 0; itemIndex < sizes.length; itemIndex++) {
    const isIncluded =
      position < column.counts.length && column.itemIndices[position] === itemIndex;
    let count = isIncluded ? column.counts[position++] : 0;
    if (sizes[itemIndex] <= space) {
      const addedCount = Math.min(demands[itemIndex] - count, Math.floor(space / sizes[itemIndex]));
      count += addedCount;
      space -= addedCount * sizes[itemIndex];
    }
    if (count === 0) continue;
    itemIndices.push(itemIndex);
    counts.push(count);
  }
  return { stockIndex: column.stockIndex, itemIndices, counts, repeatCount: 1 };
}
