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
import { fillOffcuts } from './offcutFilling';
import {
  createResidual,
  findLargestFitting,
  getMaxRepeatCount,
  listLargestFitting,
  type Residual,
  subtractColumn,
} from './residual';
import { completeSequentially } from './sequentialHeuristic';

/** A bar that is being filled. It starts with one piece of its lead mark and of each open mark. */
interface Bar {
  stockIndex: number;
  leadIndex: number;
  countByIndex: Map<number, number>;
  space: number;
}

type BarCompleter = (residual: Residual, bar: Bar) => void;

const MAX_OPEN_MARK_COUNT = 3;
const FILLER_CANDIDATE_COUNT = 12;
/** Fewer changes spends up to this share of extra bars to cut a mark in one column. */
const MAX_EXTRA_BAR_RATIO = 0.25;
const BAR_WORK = 200;

function addPieces(residual: Residual, bar: Bar, index: number, count: number): void {
  bar.countByIndex.set(index, (bar.countByIndex.get(index) ?? 0) + count);
  bar.space -= count * residual.sizes[index];
}

/**
 * Adds new marks while any fits, each time the one that fills most of the space. `getCount` gives
 * the pieces that a mark would add, or 0 to reject it.
 */
function addFillers(residual: Residual, bar: Bar, getCount: (index: number) => number): void {
  for (;;) {
    const candidateCount = FILLER_CANDIDATE_COUNT + bar.countByIndex.size;
    let bestIndex = 0;
    let bestSize = 0;
    for (const index of listLargestFitting(residual, bar.space, candidateCount)) {
      const size = bar.countByIndex.has(index) ? 0 : getCount(index) * residual.sizes[index];
      if (size > bestSize && size <= bar.space) {
        bestIndex = index;
        bestSize = size;
      }
    }
    if (bestSize === 0) return;
    addPieces(residual, bar, bestIndex, getCount(bestIndex));
  }
}

/** Cuts as many of the bar's marks as fit, and fills the remainder with other marks. */
function completeForWaste(residual: Residual, bar: Bar): void {
  const { sizes, demands } = residual;
  const countFitting = (index: number, demand: number): number =>
    Math.min(demand, Math.floor(bar.space / sizes[index]));
  const countOpenMarks = (): number => {
    let openCount = 0;
    bar.countByIndex.forEach((count, index) => (openCount += Number(count < demands[index])));
    return openCount;
  };
  bar.countByIndex.forEach((count, index) => {
    addPieces(residual, bar, index, countFitting(index, demands[index] - count));
  });
  addFillers(residual, bar, (index) => {
    const count = countFitting(index, demands[index]);
    return count === demands[index] || countOpenMarks() < MAX_OPEN_MARK_COUNT ? count : 0;
  });
}

/** The pieces per bar that cut `demand` in one column if that is affordable, else `maxCount`. */
function chooseEvenCount(demand: number, maxCount: number): number {
  const maxBarCount = Math.ceil(demand / maxCount) * (1 + MAX_EXTRA_BAR_RATIO);
  for (let count = maxCount; count * maxBarCount >= demand; count--) {
    if (demand % count === 0) return count;
  }
  return maxCount;
}

/** Spreads the lead mark evenly over its bars, and adds only marks that this column finishes. */
function completeForChanges(residual: Residual, bar: Bar): void {
  const { sizes, demands, stockCounts } = residual;
  const leadDemand = demands[bar.leadIndex];
  const maxCount = Math.min(leadDemand, 1 + Math.floor(bar.space / sizes[bar.leadIndex]));
  const count = chooseEvenCount(leadDemand, maxCount);
  addPieces(residual, bar, bar.leadIndex, count - 1);
  const repeatCount = Math.min(Math.floor(leadDemand / count), stockCounts[bar.stockIndex]);
  addFillers(residual, bar, (index) =>
    demands[index] % repeatCount === 0 ? demands[index] / repeatCount : 0,
  );
}

/** The column with the least cost per used size that holds `requiredIndices`, the lead first. */
function selectColumn(
  residual: Residual,
  requiredIndices: number[],
  completeBar: BarCompleter,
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
): Column | null {
  const longestStockItem = residual.stockItems.find((_, index) => residual.stockCounts[index] > 0);
  const leadIndex = findLargestFitting(residual, 0, longestStockItem?.capacity ?? 0);
  if (leadIndex === residual.sizes.length) return null;
  const openIndices = previousIndices.filter(
    (index) => index !== leadIndex && residual.demands[index] > 0,
  );
  return (
    selectColumn(residual, [leadIndex].concat(openIndices), completeBar) ??
    selectColumn(residual, [leadIndex], completeBar)
  );
}

/** After a stop, first-fit decreasing fills the remaining bars. */
function buildColumns(instance: Instance, completeBar: BarCompleter, meter: WorkMeter): Column[] {
  const residual = createResidual(instance);
  const columns: Column[] = [];
  let column = selectNextColumn(residual, [], completeBar);
  while (column !== null && !meter.isStopped) {
    columns.push(column);
    subtractColumn(residual, column);
    spendWork(meter, BAR_WORK * column.counts.length);
    column = selectNextColumn(residual, column.itemIndices, completeBar);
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
