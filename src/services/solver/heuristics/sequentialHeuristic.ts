'worklet';

// Sequential heuristic procedure: fill one bar, repeat it while demand and stock last, and go on
// with what remains. Among several stock items it takes the bar with the least cost per used size.

import { copyWithRepeatCount, getUsedSize } from '../columns';
import type { Column } from '../cost/types';
import type { Instance } from '../instance';

import { createResidual, getMaxRepeatCount, type Residual, subtractColumn } from './residual';

/** Fills one bar of a stock item from the remaining demand. The bar is empty when nothing fits. */
export type BarFiller = (residual: Residual, stockIndex: number) => Column;

/** A stock item and its latest fill, which stays in use until the demand no longer allows it. */
interface Candidate {
  stockIndex: number;
  minUnitCost: number;
  column: Column | null;
}

function selectCheapestColumn(
  residual: Residual,
  candidates: Candidate[],
  fillBar: BarFiller,
): Column | null {
  let bestColumn: Column | null = null;
  let bestUnitCost = Infinity;
  for (const candidate of candidates) {
    if (candidate.minUnitCost >= bestUnitCost) break;
    if (residual.stockCounts[candidate.stockIndex] === 0) continue;
    if (candidate.column === null || getMaxRepeatCount(residual, candidate.column) === 0) {
      candidate.column = fillBar(residual, candidate.stockIndex);
    }
    const usedSize = getUsedSize(residual.sizes, candidate.column);
    const unitCost = residual.stockItems[candidate.stockIndex].cost / usedSize;
    if (usedSize > 0 && unitCost < bestUnitCost) {
      bestColumn = candidate.column;
      bestUnitCost = unitCost;
    }
  }
  return bestColumn;
}

/** Consumes `residual` until no remaining item fits any remaining stock. */
export function completeSequentially(residual: Residual, fillBar: BarFiller): Column[] {
  const candidates = residual.stockItems
    .map(({ cost, capacity }, stockIndex): Candidate => {
      return { stockIndex, minUnitCost: cost / Math.max(1, capacity), column: null };
    })
    .sort(
      (left, right) => left.minUnitCost - right.minUnitCost || left.stockIndex - right.stockIndex,
    );
  const columns: Column[] = [];
  for (;;) {
    const bar = selectCheapestColumn(residual, candidates, fillBar);
    if (bar === null) return columns;
    const column = copyWithRepeatCount(bar, getMaxRepeatCount(residual, bar));
    subtractColumn(residual, column);
    columns.push(column);
  }
}

/** Returns columns that meet every demand, or as much of it as the stock holds. */
export function buildSequentially(instance: Instance, fillBar: BarFiller): Column[] {
  return completeSequentially(createResidual(instance), fillBar);
}
