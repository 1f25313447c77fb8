'worklet';

// First-fit decreasing. Filling one bar at a time with the largest items that fit gives the same
// bars as placing one piece at a time, and lets equal bars be counted instead of rebuilt.

import type { Column } from '../cost/types';
import type { Instance } from '../instance';
import { findLargestFitting, type Residual } from './residual';
import { buildSequentially } from './sequentialHeuristic';

export function fillLargestFirst(residual: Residual, stockIndex: number): Column {
  const { sizes, demands } = residual;
  const itemIndices: number[] = [];
  const counts: number[] = [];
  let space = residual.stockItems[stockIndex].capacity;
  let index = findLargestFitting(residual, 0, space);
  while (index < sizes.length) {
    const count = Math.min(demands[index], Math.floor(space / sizes[index]));
    itemIndices.push(index);
    counts.push(count);
    space -= count * sizes[index];
    index = findLargestFitting(residual, index + 1, space);
  }
  return { stockIndex, itemIndices, counts, repeatCount: 1 };
}

export function packFirstFitDecreasing(instance: Instance): Column[] {
  return buildSequentially(instance, fillLargestFirst);
}
