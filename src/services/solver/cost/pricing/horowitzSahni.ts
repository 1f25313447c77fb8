'worklet';

// Horowitz-Sahni branch and bound for the bounded knapsack problem. It finds good patterns in few
// steps whatever the capacity, but can need very many to prove that there is none.

import { getRepeatLimit } from '../dominance';
import type { Column } from '../types';
import { spendWork, type WorkMeter } from '../workMeter';

import {
  convertChainToColumn,
  type Knapsack,
  type KnapsackItem,
  type KnapsackResult,
} from './knapsack';

const WORK_PER_STEP = 3;
const WORK_PER_COLUMN = 30;
const STEPS_PER_POLL = 4096;

/** Finds the most valuable pattern that holds `firstItem`, which must fit, and only later items. */
export function solveByBranchAndBound(
  knapsack: Knapsack,
  firstItem: KnapsackItem,
  stepLimit: number,
  meter: WorkMeter,
): KnapsackResult {
  let bestColumn: Column | null = null;
  let bestValue = knapsack.minValue;
  let space = knapsack.capacity;
  let value = 0;
  let lastItem = null as KnapsackItem | null;
  let item: KnapsackItem | null = firstItem;
  let stepCount = 0;
  do {
    while (item !== null && (item.size > space || item.maxCount === 0)) {
      item = item.size > space ? item.nextSmaller : item.next;
    }
    if (item !== null && value + space * item.density > bestValue) {
      // Forward move: take as many of the densest fitting item as possible.
      const fittingCount = (space - (space % item.size)) / item.size;
      item.count = fittingCount < item.maxCount ? fittingCount : item.maxCount;
      item.previous = lastItem;
      item.previousValue = value;
      space -= item.count * item.size;
      lastItem = item;
    } else if (lastItem !== null) {
      // Backward move: put one copy of the last item back.
      lastItem.count--;
      space += lastItem.size;
    } else {
      break;
    }
    value = lastItem.previousValue + lastItem.count * lastItem.value;
    item = lastItem.next;
    if (lastItem.count === 0) {
      lastItem = lastItem.previous;
    } else if (value > bestValue) {
      const column = convertChainToColumn(knapsack.stockIndex, lastItem);
      spendWork(meter, WORK_PER_COLUMN + 5 * knapsack.limits.length);
      if (getRepeatLimit(column, knapsack.limits) === Infinity) {
        bestColumn = column;
        bestValue = value;
      }
    }
    if (++stepCount % STEPS_PER_POLL === 0) spendWork(meter, WORK_PER_STEP * STEPS_PER_POLL);
  } while (lastItem !== null && stepCount < stepLimit && !meter.isStopped);
  spendWork(meter, WORK_PER_STEP * (stepCount % STEPS_PER_POLL));
  return { column: bestColumn, isComplete: lastItem === null };
}
