'worklet';

// The pricing problem: a bounded knapsack whose item values are the duals of the master problem.

import type { Instance } from '../../instance';
import type { SearchNode } from '../searchNode';
import { getMaxCapacity } from '../stock';
import type { Column } from '../types';

/** Items form a linked list, because Hermes reads a property faster than an array element. */
export interface KnapsackItem {
  itemIndex: number;
  size: number;
  value: number;
  density: number;
  maxCount: number;
  /** The following item in descending order of `density`. */
  next: KnapsackItem | null;
  /** The nearest following item that is smaller. */
  nextSmaller: KnapsackItem | null;
  /** While the item is on a search path: its count, the item before it, and the value before it. */
  count: number;
  previous: KnapsackItem | null;
  previousValue: number;
}

export interface Knapsack {
  stockIndex: number;
  capacity: number;
  /** Only patterns that are worth more are of interest. */
  minValue: number;
  /** Patterns that these limit are skipped. */
  limits: Column[];
}

export interface KnapsackResult {
  column: Column | null;
  /** Whether it is proved that no pattern of interest is worth more than `column`. */
  isComplete: boolean;
}

/** A pattern as a chain of item counts, in any order. An item may occur several times. */
export interface ItemChain {
  itemIndex: number;
  count: number;
  previous: ItemChain | null;
}

function createItem(
  itemIndex: number,
  size: number,
  value: number,
  maxCount: number,
): KnapsackItem {
  return {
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
  };
}

function linkItems(items: KnapsackItem[]): void {
  for (let index = items.length - 2; index >= 0; index--) {
    const item = items[index];
    item.next = items[index + 1];
    let smaller: KnapsackItem | null = item.next;
    while (smaller !== null && smaller.size > item.size) smaller = smaller.nextSmaller;
    item.nextSmaller = smaller;
  }
}

/**
 * Lists the items in demand by descending density. Without limits, an item is left out when it has
 * no value, or when the smaller items of its value are so many that one can always replace it.
 */
export function listKnapsackItems(
  instance: Instance,
  { demands, limits }: SearchNode,
  values: number[],
): KnapsackItem[] {
  const { sizes } = instance;
  const maxCapacity = getMaxCapacity(instance);
  const items: KnapsackItem[] = [];
  let substituteSize = 0;
  for (let index = sizes.length - 1; index >= 0; index--) {
    const isRedundant = values[index] === 0 || substituteSize + sizes[index] > maxCapacity;
    if (demands[index] > 0 && (limits.length > 0 || !isRedundant)) {
      items.push(createItem(index, sizes[index], values[index], demands[index]));
      substituteSize += sizes[index] * demands[index];
    }
    if (index > 0 && values[index - 1] !== values[index]) substituteSize = 0;
  }
  items.sort((left, right) => right.density - left.density || left.itemIndex - right.itemIndex);
  linkItems(items);
  return items;
}

export function convertChainToColumn(stockIndex: number, chain: ItemChain): Column {
  const itemIndices: number[] = [];
  const counts: number[] = [];
  for (let link: ItemChain | null = chain; link !== null; link = link.previous) {
    let position = counts.length;
    while (position > 0 && itemIndices[position - 1] > link.itemIndex) position--;
    if (position > 0 && itemIndices[position - 1] === link.itemIndex) {
      counts[position - 1] += link.count;
    } else if (link.count > 0) {
      itemIndices.splice(position, 0, link.itemIndex);
      counts.splice(position, 0, link.count);
    }
  }
  return { stockIndex, itemIndices, counts, repeatCount: 1 };
}
