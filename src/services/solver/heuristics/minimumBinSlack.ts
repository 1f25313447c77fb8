'worklet';

// Minimum bin slack, truncated: a depth-first search for the remaining items that leave the least
// space. Its time depends on the node limit and not on the item count. Unlike an exact subset sum,
// it keeps the small items for the last bars.

import type { Column } from '../cost/types';
import { spendWork, type WorkMeter } from '../cost/workMeter';
import type { Instance } from '../instance';

import { findLargestFitting, type Residual } from './residual';
import { buildSequentially } from './sequentialHeuristic';

export interface SlackSettings {
  /** The search for one bar ends at an offcut of this size or less. */
  allowedSlack: number;
  nodeLimit: number;
  /** Whether each fill must hold the largest item that fits, as in Fleszar and Hindi's MBS'. */
  isLargestRequired: boolean;
}

type Fill = Pick<Column, 'itemIndices' | 'counts'>;

const WORK_PER_NODE = 12;

/** Returns the fullest fill of `capacity` that the search reaches. It is empty after a stop. */
export function minimizeBinSlack(
  residual: Residual,
  capacity: number,
  { allowedSlack, nodeLimit, isLargestRequired }: SlackSettings,
  meter: WorkMeter,
): Fill {
  const { sizes, demands } = residual;
  const itemIndices: number[] = [];
  const counts: number[] = [];
  const bestFill: Fill = { itemIndices: [], counts: [] };
  let space = capacity;
  let bestSpace = capacity;
  let depth = 0;
  let nextIndex = 0;
  let nodeCount = 0;
  for (; !meter.isStopped; nodeCount++) {
    const index = findLargestFitting(residual, nextIndex, space);
    if (index < sizes.length) {
      const count = Math.min(demands[index], Math.floor(space / sizes[index]));
      nextIndex = index + 1;
      if (count === 0) continue;
      itemIndices[depth] = index;
      counts[depth++] = count;
      space -= count * sizes[index];
      continue;
    }
    if (space < bestSpace) {
      bestSpace = space;
      bestFill.itemIndices = itemIndices.slice(0, depth);
      bestFill.counts = counts.slice(0, depth);
    }
    const isExhausted = depth === 0 || (isLargestRequired && depth === 1 && counts[0] === 1);
    if (isExhausted || bestSpace <= allowedSlack || nodeCount >= nodeLimit) break;
    // Backtrack by one piece of the last item, and go on with the smaller items.
    space += sizes[itemIndices[depth - 1]];
    nextIndex = itemIndices[depth - 1] + 1;
    if (--counts[depth - 1] === 0) depth--;
  }
  spendWork(meter, nodeCount * WORK_PER_NODE);
  return bestFill;
}

/** The columns fall short of the demand when the stock runs out or `meter` stops. */
export function packMinimumSlack(
  instance: Instance,
  settings: SlackSettings,
  meter: WorkMeter,
): Column[] {
  return buildSequentially(instance, (residual, stockIndex) => {
    const { capacity } = instance.stockItems[stockIndex];
    const { itemIndices, counts } = minimizeBinSlack(residual, capacity, settings, meter);
    return { stockIndex, itemIndices, counts, repeatCount: 1 };
  });
}
