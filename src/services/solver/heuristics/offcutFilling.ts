'worklet';

// Offcut filling: first-fit decreasing of the unplanned items into the offcuts of a plan. It keeps
// a plan that ran out of stock from leaving out an item for which it still has room.

import {
  copyWithRepeatCount,
  createColumn,
  getOffcutSize,
  getUnplannedDemands,
  mergeEqualColumns,
} from '../columns';
import type { Column } from '../cost/types';
import type { Instance } from '../instance';

import { packFirstFitDecreasing } from './firstFitDecreasing';

/** Returns `addition.repeatCount` bars that hold the items of both columns. */
function addItems(column: Column, addition: Column): Column {
  const countByIndex = new Map(
    column.itemIndices.map((index, position) => [index, column.counts[position]]),
  );
  addition.itemIndices.forEach((index, position) => {
    countByIndex.set(index, (countByIndex.get(index) ?? 0) + addition.counts[position]);
  });
  return createColumn(column.stockIndex, countByIndex, addition.repeatCount);
}

/** Returns the same bars in the same order, with as many unplanned items added as fit. */
export function fillOffcuts(instance: Instance, columns: Column[]): Column[] {
  const demands = getUnplannedDemands(instance, columns);
  if (demands.every((demand) => demand === 0)) return columns;

  const stockItems = columns.map((column) => {
    const capacity = getOffcutSize(instance, column);
    return { capacity, cost: 0, availableCount: column.repeatCount };
  });
  const additionsByColumn = columns.map((): Column[] => []);
  for (const addition of packFirstFitDecreasing({ sizes: instance.sizes, demands, stockItems })) {
    additionsByColumn[addition.stockIndex].push(addition);
  }
  const filledColumns = columns.flatMap((column, columnIndex) => {
    const parts = additionsByColumn[columnIndex].map((addition) => addItems(column, addition));
    const restCount = parts.reduce((count, part) => count - part.repeatCount, column.repeatCount);
    return restCount > 0 ? parts.concat(copyWithRepeatCount(column, restCount)) : parts;
  });
  return mergeEqualColumns(filledColumns);
}
