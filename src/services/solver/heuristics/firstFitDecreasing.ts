'worklet';

// First-fit decreasing. Filling one bar at a time with the largest items that fit gives the same
// bars as placing one piece at a time, and lets equal bars be counted instead of rebuilt.

import { mergeEqualColumns } from '../columns';
import type { Column } from '../cost/types';
import type { Instance } from '../instance';

import { createResidual, findLargestFitting, type Residual, subtractColumn } from './residual';
import { buildSequentially, completeSequentially } from './sequentialHeuristic';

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

/** Returns `columns`, followed by bars of the unused stock that hold their unplanned items. */
export function fillUnusedStock(instance: Instance, columns: Column[]): Column[] {
  const residual = createResidual(instance);
  for (const column of columns) subtractColumn(residual, column);
  const addedColumns = completeSequentially(residual, fillLargestFirst);
  return addedColumns.length === 0 ? columns : mergeEqualColumns(columns.concat(addedColumns));
}
