'worklet';

// Normalisation: a canonical form that is independent of the problem's order and scale.

import type { Column } from './cost/types';
import type { Pattern, Problem, StockItem } from './types';

/** The input of every search. A column's `itemIndices` and `stockIndex` refer to these arrays. */
export interface Instance {
  /** In descending order. Each fits some stock item. */
  sizes: number[];
  demands: number[];
  /** In descending order of capacity. */
  stockItems: StockItem[];
}

/** A mark with a positive demand, and its position in the problem. */
interface Mark {
  itemIndex: number;
  markIndex: number;
  size: number;
  demand: number;
}

export interface NormalizedProblem {
  /** One item per distinct size. */
  bySize: Instance;
  /** One item per mark, so sizes may repeat. */
  byMark: Instance;
  /** Item `i` of `bySize` is items `markOffsets[i]` to `markOffsets[i + 1] - 1` of `byMark`. */
  markOffsets: number[];
  /** For each item of `byMark`, its index in `bySize`. */
  sizeIndices: number[];
  /** The origin of each item of `byMark`. */
  marks: Mark[];
  /** The problem's index of each stock item. */
  stockIndices: number[];
  /** Whether a demand was dropped because its size fits no stock item. */
  hasOversizedItem: boolean;
}

export function getGreatestCommonDivisor(values: number[]): number {
  let divisor = 0;
  for (const value of values) {
    let remainder = value;
    while (remainder > 0) {
      const nextRemainder = divisor % remainder;
      divisor = remainder;
      remainder = nextRemainder;
    }
  }
  return divisor;
}

function listMarks(problem: Problem): Mark[] {
  const marks: Mark[] = [];
  problem.items.forEach(({ size, markDemands }, itemIndex) => {
    markDemands.forEach((demand, markIndex) => {
      if (demand > 0) marks.push({ itemIndex, markIndex, size, demand });
    });
  });
  return marks.sort(
    (left, right) =>
      right.size - left.size || right.demand - left.demand || left.markIndex - right.markIndex,
  );
}

function listAvailableStockIndices(stockItems: StockItem[]): number[] {
  const getCount = (index: number): number => stockItems[index].availableCount ?? Number.MAX_VALUE;
  return stockItems
    .map((_, index) => index)
    .filter((index) => getCount(index) > 0 && stockItems[index].capacity > 0)
    .sort(
      (left, right) =>
        stockItems[right].capacity - stockItems[left].capacity ||
        stockItems[left].cost - stockItems[right].cost ||
        getCount(left) - getCount(right) ||
        left - right,
    );
}

function mergeEqualSizes(
  byMark: Instance,
): Pick<NormalizedProblem, 'bySize' | 'markOffsets' | 'sizeIndices'> {
  const sizes: number[] = [];
  const demands: number[] = [];
  const markOffsets: number[] = [];
  const sizeIndices = byMark.sizes.map((size, index) => {
    if (index === 0 || size !== byMark.sizes[index - 1]) {
      sizes.push(size);
      demands.push(0);
      markOffsets.push(index);
    }
    demands[demands.length - 1] += byMark.demands[index];
    return sizes.length - 1;
  });
  markOffsets.push(byMark.sizes.length);
  return { bySize: { sizes, demands, stockItems: byMark.stockItems }, markOffsets, sizeIndices };
}

/** Sorts items and stock, drops what cannot be used, and divides by the sizes' common divisor. */
export function normalizeProblem(problem: Problem): NormalizedProblem {
  const availableIndices = listAvailableStockIndices(problem.stockItems);
  const maxCapacity = problem.stockItems[availableIndices[0]]?.capacity ?? 0;
  const allMarks = listMarks(problem);
  const marks = allMarks.filter((mark) => mark.size <= maxCapacity);
  const minSize = marks[marks.length - 1]?.size ?? Infinity;
  const stockIndices = availableIndices.filter(
    (index) => problem.stockItems[index].capacity >= minSize,
  );
  const divisor = getGreatestCommonDivisor(marks.map((mark) => mark.size));
  const byMark: Instance = {
    sizes: marks.map((mark) => mark.size / divisor),
    demands: marks.map((mark) => mark.demand),
    stockItems: stockIndices.map((index) => {
      const { capacity, cost, availableCount } = problem.stockItems[index];
      return { capacity: Math.floor(capacity / divisor), cost, availableCount };
    }),
  };
  const { bySize, markOffsets, sizeIndices } = mergeEqualSizes(byMark);
  const hasOversizedItem = marks.length < allMarks.length;
  return { bySize, byMark, markOffsets, sizeIndices, marks, stockIndices, hasOversizedItem };
}

/** Translates a column of `byMark` back to the indices of the problem. */
export function convertToPattern(normalized: NormalizedProblem, column: Column): Pattern {
  return {
    stockIndex: normalized.stockIndices[column.stockIndex],
    itemCounts: column.itemIndices.map((index, position) => {
      const { itemIndex, markIndex } = normalized.marks[index];
      return { itemIndex, markIndex, count: column.counts[position] };
    }),
    repeatCount: column.repeatCount,
  };
}
