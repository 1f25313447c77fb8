'worklet';

// Offcut reservation: adds a dummy item of the offcut's size and minimises the cost again.
// It gathers slack that is spread over many bars, which moves among a few columns cannot reach.

import { getPlannedDemands, getTotalCost, meetsBound } from '../columns';
import { minimizeCost } from '../cost/minimizeCost';
import type { Column } from '../cost/types';
import { spendWork, type WorkMeter } from '../cost/workMeter';
import { packFirstFitDecreasing } from '../heuristics/firstFitDecreasing';
import type { Instance } from '../instance';

/** Short enough that a failed reservation does not look like stagnation on a phone. */
const MAX_POLL_COUNT = 150;
const WORK_PER_POLL = 10_000;

/** The planned items and the dummy. `originalIndices` holds null for the dummy. */
interface ExtendedInstance extends Instance {
  originalIndices: (number | null)[];
}

function addDummyItem(instance: Instance, columns: Column[], offcutSize: number): ExtendedInstance {
  const items: { index: number | null; size: number; demand: number }[] = [];
  getPlannedDemands(instance, columns).forEach((demand, index) => {
    if (demand > 0) items.push({ index, size: instance.sizes[index], demand });
  });
  let size = offcutSize;
  // The minimum-cost search needs distinct sizes.
  for (const item of items) if (item.size === size) size--;
  if (size > 0) items.push({ index: null, size, demand: 1 });
  items.sort((left, right) => right.size - left.size);
  return {
    sizes: items.map((item) => item.size),
    demands: items.map((item) => item.demand),
    stockItems: instance.stockItems,
    originalIndices: items.map((item) => item.index),
  };
}

function removeDummyItem({ originalIndices }: ExtendedInstance, column: Column): Column {
  const itemIndices: number[] = [];
  const counts: number[] = [];
  column.itemIndices.forEach((index, position) => {
    const originalIndex = originalIndices[index];
    if (originalIndex === null) return;
    itemIndices.push(originalIndex);
    counts.push(column.counts[position]);
  });
  return { stockIndex: column.stockIndex, itemIndices, counts, repeatCount: column.repeatCount };
}

/**
 * Returns columns that cut the items of `columns` at no higher cost and leave an offcut of about
 * `offcutSize` or more, or null when a limited search finds none. The sizes must be distinct.
 */
export function reserveOffcut(
  instance: Instance,
  columns: Column[],
  offcutSize: number,
  meter: WorkMeter,
): Column[] | null {
  const extended = addDummyItem(instance, columns, offcutSize);
  const maxCost = getTotalCost(instance, columns);
  let pollCount = 0;
  let isDecided = false;
  const result = minimizeCost(extended, packFirstFitDecreasing(extended), {
    seed: offcutSize,
    shouldStop: () => {
      spendWork(meter, WORK_PER_POLL);
      return isDecided || meter.isStopped || ++pollCount > MAX_POLL_COUNT;
    },
    reportProgress: (best, lowerBound) => {
      isDecided = lowerBound > maxCost || meetsBound(extended, best, maxCost);
    },
  });
  if (!meetsBound(extended, result.columns, maxCost)) return null;
  return result.columns
    .map((column) => removeDummyItem(extended, column))
    .filter((column) => column.counts.length > 0);
}
