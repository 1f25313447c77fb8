'worklet';

// Nemhauser-Ullmann dynamic programming for the bounded knapsack problem. It keeps only the partial
// patterns that no smaller one matches in value and that can still beat the best. Round lengths
// give countless patterns of equal size, which defeat branch and bound but collapse here.

import { splitCount } from '../../knapsack/binarySplitting';
import { getRepeatLimit } from '../dominance';
import { spendWork, type WorkMeter } from '../workMeter';

import {
  convertChainToColumn,
  type ItemChain,
  type Knapsack,
  type KnapsackItem,
  type KnapsackResult,
} from './knapsack';

/** A partial pattern. Lists of states ascend in both size and value. */
interface State extends ItemChain {
  size: number;
  value: number;
}

const WORK_PER_STATE = 4;

/** The states that have space for `count` more copies of `item`, with those added. */
function extendStates(
  states: State[],
  item: KnapsackItem,
  count: number,
  capacity: number,
): State[] {
  const { itemIndex } = item;
  const addedSize = count * item.size;
  const addedValue = count * item.value;
  const extendedStates: State[] = [];
  for (let index = 0; index < states.length; index++) {
    const previous = states[index];
    const size = previous.size + addedSize;
    if (size > capacity) break;
    extendedStates.push({ size, value: previous.value + addedValue, itemIndex, count, previous });
  }
  return extendedStates;
}

/** Keeps the undominated states that would beat `bestValue` if filled up at `density`. */
function mergeStates(
  left: State[],
  right: State[],
  { capacity, density, bestValue }: { capacity: number; density: number; bestValue: number },
): State[] {
  const states: State[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  let maxValue = -1;
  while (leftIndex < left.length || rightIndex < right.length) {
    const isLeftNext =
      rightIndex === right.length ||
      (leftIndex < left.length && left[leftIndex].size <= right[rightIndex].size);
    const state = isLeftNext ? left[leftIndex++] : right[rightIndex++];
    if (state.value <= maxValue) continue;
    maxValue = state.value;
    if (state.value + (capacity - state.size) * density <= bestValue) continue;
    if (states.length > 0 && states[states.length - 1].size === state.size) states.pop();
    states.push(state);
  }
  return states;
}

/** Finds the most valuable pattern of `items`, and gives up beyond `stateLimit` states. */
export function solveByDynamicProgramming(
  { stockIndex, capacity, minValue, limits }: Knapsack,
  items: KnapsackItem[],
  stateLimit: number,
  meter: WorkMeter,
): KnapsackResult {
  let states: State[] = [{ size: 0, value: 0, itemIndex: -1, count: 0, previous: null }];
  let bestState: State | null = null;
  let bestValue = minValue;
  const isWithinLimits = (): boolean => states.length <= stateLimit && !meter.isStopped;
  for (const item of items) {
    for (const count of splitCount(Math.min(item.maxCount, Math.floor(capacity / item.size)))) {
      if (states.length === 0 || !isWithinLimits()) break;
      const extendedStates = extendStates(states, item, count, capacity);
      const lastState = extendedStates[extendedStates.length - 1];
      if (extendedStates.length > 0 && lastState.value > bestValue) {
        bestState = lastState;
        bestValue = lastState.value;
      }
      states = mergeStates(states, extendedStates, { capacity, density: item.density, bestValue });
      spendWork(meter, WORK_PER_STATE * states.length);
    }
  }
  const column = bestState && convertChainToColumn(stockIndex, bestState);
  // A limited pattern may have displaced unlimited ones, so nothing is known about those.
  if (column && getRepeatLimit(column, limits) < Infinity)
    return { column: null, isComplete: false };
  return { column, isComplete: isWithinLimits() };
}
