'worklet';

// The Martello-Toth dominance criterion. One pattern dominates another of the same stock item when
// it has a piece at least as large for each of the other's pieces. Exchanging pieces between bars
// turns a solution with the dominated pattern into one with the dominating pattern at the same
// cost, so a branch that forbids a pattern may forbid all that it dominates.

import type { Column } from './types';

export function isDominatedBy(column: Column, other: Column): boolean {
  if (column.stockIndex !== other.stockIndex) return false;
  const { itemIndices, counts } = other;
  let otherPosition = 0;
  let spareCount = 0;
  for (let position = 0; position < column.counts.length; position++) {
    const itemIndex = column.itemIndices[position];
    while (otherPosition < counts.length && itemIndices[otherPosition] <= itemIndex) {
      spareCount += counts[otherPosition++];
    }
    spareCount -= column.counts[position];
    if (spareCount < 0) return false;
  }
  return true;
}

export function isSamePattern(column: Column, other: Column): boolean {
  return isDominatedBy(column, other) && isDominatedBy(other, column);
}

/** How often `limits` allow the pattern of `column` to be cut. */
export function getRepeatLimit(column: Column, limits: Column[]): number {
  let repeatLimit = Infinity;
  for (let index = limits.length - 1; index >= 0; index--) {
    const limit = limits[index];
    if (!isDominatedBy(column, limit)) continue;
    if (limit.repeatCount === 0) return 0;
    if (isDominatedBy(limit, column)) repeatLimit = Math.min(repeatLimit, limit.repeatCount);
  }
  return repeatLimit;
}
