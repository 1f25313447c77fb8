'worklet';

// Contiguous grouping, a sequential heuristic over marks. The longest remaining mark leads each
// bar, and an open mark (started but not finished) stays on every column until it is finished.
// Only running out of the stock that holds the open marks together can interrupt a mark.

import {
  compareByCost,
  copyWithRepeatCount,
  countChanges,
  createColumn,
  getUnplannedSize,
  getUsedSize,
} from '../columns';
import type { Column } from '../cost/types';
import { spendWork, type WorkMeter } from '../cost/workMeter';
import type { Instance } from '../instance';
import type { Goal } from '../types';

import { fillLargestFirst } from './firstFitDecreasing';
import { type BarCompleter, completeForChanges, completeForWaste } from './groupedFill';
import { fillOffcuts } from './offcutFilling';
import {
  createResidual,
  findLargestFitting,
  getMaxRepeatCount,
  type Residual,
  subtractColumn,
} from './residual';
import { completeSequentially } from './sequentialHeuristic';

const WORK_PER_MARK = 200;

/** The column with the least cost per used size that holds `requiredIndices`, the lead first. */
function selectColumn(
  residual: Residual,
  requiredIndices: number[],
  completeBar: BarCompleter,
  meter: WorkMeter,
): Column | null {
  const requiredSize = requiredIndices.reduce((size, index) => size + residual.sizes[index], 0);
  let bestColumn: Column | null = null;
  let bestUnitCost = Infinity;
  residual.stockItems.forEach(({ capacity, cost }, stockIndex) => {
    if (capacity < requiredSize || residual.stockCounts[stockIndex] === 0) return;
    if (cost / capacity >= bestUnitCost) return;
    const countByIndex = new Map(requiredIndices.map((index) => [index, 1]));
    const space = capacity - requiredSize;
    completeBar(residual, { stockIndex, leadIndex: requiredIndices[0], countByIndex, space });
    const column = createColumn(stockIndex, countByIndex, 1);
    spendWork(meter, WORK_PER_MARK * column.counts.length);
    const unitCost = cost / getUsedSize(residual.sizes, column);
    if (unitCost >= bestUnitCost) return;
    bestColumn = copyWithRepeatCount(column, getMaxRepeatCount(residual, column));
    bestUnitCost = unitCost;
  });
  return bestColumn;
}

function selectNextColumn(
  residual: Residual,
  previousIndices: number[],
  completeBar: BarCompleter,
  meter: WorkMeter,
): Column | null {
  const longestStockItem = residual.stockItems.find((_, index) => residual.stockCounts[index] > 0);
  const leadIndex = findLargestFitting(residual, 0, longestStockItem?.capacity ?? 0);
  if (leadIndex === residual.sizes.length) return null;
  const openIndices = previousIndices.filter(
    (index) => index !== leadIndex && residual.demands[index] > 0,
  );
  return (
    selectColumn(residual, [leadIndex].concat(openIndices), completeBar, meter) ??
    selectColumn(residual, [leadIndex], completeBar, meter)
  );
}

/** After a stop, first-fit decreasing fills the remaining bars. */
function buildColumns(instance: Instance, completeBar: BarCompleter, meter: WorkMeter): Column[] {
  const residual = createResidual(instance);
  const columns: Column[] = [];
  let column = selectNextColumn(residual, [], completeBar, meter);
  while (column !== null && !meter.isStopped) {
    columns.push(column);
    subtractColumn(residual, column);
    column = selectNextColumn(residual, column.itemIndices, completeBar, meter);
  }
  return fillOffcuts(instance, columns.concat(completeSequentially(residual, fillLargestFirst)));
}

/**
 * Returns columns in cutting order. Each rule occasionally beats the other on the other's own
 * measure, so both run and `goal` chooses between their plans.
 */
export function packGrouped(byMark: Instance, goal: Goal, meter: WorkMeter): Column[] {
  const wasteColumns = buildColumns(byMark, completeForWaste, meter);
  if (meter.isStopped) return wasteColumns;
  const changesColumns = buildColumns(byMark, completeForChanges, meter);

  const shortfallDifference =
    getUnplannedSize(byMark, wasteColumns) - getUnplannedSize(byMark, changesColumns);
  const costDifference = compareByCost(byMark, wasteColumns, changesColumns);
  const changeDifference = countChanges(wasteColumns) - countChanges(changesColumns);
  const difference =
    goal === 'WASTE' ? costDifference : shortfallDifference || changeDifference || costDifference;
  return difference <= 0 ? wasteColumns : changesColumns;
}
