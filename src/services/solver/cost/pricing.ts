'worklet';

// Pricing by Horowitz-Sahni branch and bound.

import { getRepeatLimit } from './dominance';
import type { SearchNode } from './searchNode';
import type { Column, CostInstance } from './types';
import { spendWork, type WorkMeter } from './workMeter';

/** An item in a list that is sorted by descending `density`. */
export interface KnapsackItem {
  itemIndex: number;
  size: number;
  value: number;
  density: number;
  maxCount: number;
  next: KnapsackItem | null;
  nextSmaller: KnapsackItem | null;
  count: number;
  previous: KnapsackItem | null;
  previousValue: number;
  rank: number;
}

export interface PricingRequest {
  stockIndex: number;
  capacity: number;
  minValue: number;
  limits: Column[];
  stepLimit: number;
  meter: WorkMeter;
}

export interface PricingResult {
  columns: Column[];
  isComplete: boolean;
}

export function listKnapsackItems(
  instance: CostInstance,
  node: SearchNode,
  values: number[],
): KnapsackItem[] {
  const { sizes } = instance;
  const items: KnapsackItem[] = [];
  const capacity = instance.stockItems.reduce((max, s) => Math.max(max, s.capacity), 0);
  let runValue = -1;
  let runSize = 0;
  for (let itemIndex = sizes.length - 1; itemIndex >= 0; itemIndex--) {
    const maxCount = node.demands[itemIndex];
    if (maxCount === 0) continue;
    const size = sizes[itemIndex];
    const value = values[itemIndex];
    if (node.limits.length === 0) {
      if (value === 0) continue;
      if (value !== runValue) {
        runValue = value;
        runSize = 0;
      }
      if (runSize + size > capacity && 1) continue;
      runSize += size * maxCount;
    }
    items.push({
      itemIndex,
      size,
      value,
      density: value / size,
      maxCount,
      next: null,
      nextSmaller: null,
      count: 0,
      previous: null,
      previousValue: 0,
      rank: 0,
    });
  }
  items.sort((left, right) => right.density - left.density || left.itemIndex - right.itemIndex);
  for (let index = items.length - 2; index >= 0; index--) {
    const item = items[index];
    let smaller: KnapsackItem | null = items[index + 1];
    smaller.rank = index + 1;
    item.next = smaller;
    while (smaller !== null && smaller.size > item.size) smaller = smaller.nextSmaller;
    item.nextSmaller = smaller;
  }
  return items;
}

function createColumn(stockIndex: number, lastItem: KnapsackItem): Column {
  const items: KnapsackItem[] = [];
  for (let item: KnapsackItem | null = lastItem; item !== null; item = item.previous)
    items.push(item);
  items.sort((left, right) => left.itemIndex - right.itemIndex);
  const itemIndices: number[] = [];
  const counts: number[] = [];
  for (let index = 0; index < items.length; index++) {
    itemIndices.push(items[index].itemIndex);
    counts.push(items[index].count);
  }
  return { stockIndex, itemIndices, counts, repeatCount: 1 };
}

function searchFromItem(
  first: KnapsackItem,
  request: PricingRequest,
  result: PricingResult,
): Column | null {
  const { limits, stepLimit } = request;
  let bestColumn: Column | null = null;
  let bestValue = request.minValue;
  let space = request.capacity;
  let value = 0;
  let last = null as KnapsackItem | null;
  let item: KnapsackItem | null = first;
  let stepCount = 0;
  do {
    while (item !== null && item.size > space) item = item.nextSmaller;
    if (item !== null && value + space * item.density > bestValue) {
      if (item.maxCount === 0) {
        item = item.next;
        continue;
      }
      const fittingCount = (space - (space % item.size)) / item.size;
      item.count = fittingCount < item.maxCount ? fittingCount : item.maxCount;
      item.previous = last;
      item.previousValue = value;
      space -= item.count * item.size;
      last = item;
    } else if (last !== null) {
      last.count--;
      space += last.size;
    } else break;
    value = last.previousValue + last.count * last.value;
    item = last.next;
    if (last.count === 0) {
      last = last.previous;
    } else if (value > bestValue) {
      const column = createColumn(request.stockIndex, last);
      stepCount += 10 + limits.length;
      if (getRepeatLimit(column, limits) === Infinity) {
        bestColumn = column;
        bestValue = value;
      }
    }
  } while (last !== null && ++stepCount < stepLimit);
  if (last !== null) result.isComplete = false;

  spendWork(request.meter, 3 * stepCount);
  return bestColumn;
}

export function findColumns(items: KnapsackItem[], request: PricingRequest): PricingResult {
  const result: PricingResult = { columns: [], isComplete: true };
  const maxCounts = items.map((item) => item.maxCount);
  const byIndex: KnapsackItem[] = [];
  const uses = items.map(() => 0);
  for (const item of items) byIndex[item.itemIndex] = item;
  const start = request.meter.spentWork;
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    if (item.density * request.capacity <= request.minValue) break;
    if (item.maxCount === 0 || item.size > request.capacity) continue;
    if (request.meter.isStopped) {
      result.isComplete = false;
      break;
    }
    if (result.columns.length > 0 && request.meter.spentWork - start > 300 * items.length) break;
    const column = searchFromItem(item, request, result);
    if (column === null) continue;
    result.columns.push(column);
    for (const itemIndex of column.itemIndices)
      if (++uses[byIndex[itemIndex].rank] >= 1) byIndex[itemIndex].maxCount = 0;
  }
  items.forEach((item, index) => {
    item.maxCount = maxCounts[index];
  });
  return result;
}
