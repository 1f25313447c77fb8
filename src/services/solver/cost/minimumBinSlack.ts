'worklet';

// The minimum bin slack heuristic MBS' of Fleszar and Hindi, truncated: each bar takes the largest
// remaining item, and the fullest completion that a short depth-first search finds. Unlike an exact
// subset sum, it keeps the small items for the last bars.

import type { Column, CostInstance } from './types';
import { spendWork, type WorkMeter } from './workMeter';
import { findLargestFitting, type Residual } from '../heuristics/residual';
import { buildSequentially } from '../heuristics/sequentialHeuristic';

export interface SlackSettings {
  /** The search for one bar ends at an offcut of this size or less. */
  allowedSlack: number;
  nodeLimit: number;
}

const WORK_PER_NODE = 12;

function fillBar(
  residual: Residual,
  stockIndex: number,
  { allowedSlack, nodeLimit }: SlackSettings,
  meter: WorkMeter,
): Column {
  const { sizes, demands } = residual;
  const itemIndices: number[] = [];
  const counts: number[] = [];
  const bestColumn: Column = { stockIndex, itemIndices: [], counts: [], repeatCount: 1 };
  let space = residual.stockItems[stockIndex].capacity;
  let bestSpace = space;
  let depth = 0;
  let nextIndex = 0;
  let nodeCount = 0;
  for (; !meter.isStopped; nodeCount++) {
    const index = findLargestFitting(residual, nextIndex, space);
    if (index < sizes.length) {
      itemIndices[depth] = index;
      counts[depth] = Math.min(demands[index], Math.floor(space / sizes[index]));
      space -= counts[depth++] * sizes[index];
      nextIndex = index + 1;
      continue;
    }
    if (space < bestSpace) {
      bestSpace = space;
      bestColumn.itemIndices = itemIndices.slice(0, depth);
      bestColumn.counts = counts.slice(0, depth);
    }
    const hasOnlyLargest = depth === 0 || (depth === 1 && counts[0] === 1);
    if (hasOnlyLargest || bestSpace <= allowedSlack || nodeCount >= nodeLimit) break;
    // Put one piece of the last item back, and go on with the smaller items.
    space += sizes[itemIndices[depth - 1]];
    nextIndex = itemIndices[depth - 1] + 1;
    if (--counts[depth - 1] === 0) depth--;
  }
  spendWork(meter, nodeCount * WORK_PER_NODE);
  return bestColumn;
}

/** The columns fall short of the demand when the stock runs out or `meter` stops. */
export function packMinimumSlack(
  instance: CostInstance,
  settings: SlackSettings,
  meter: WorkMeter,
): Column[] {
  return buildSequentially(instance, (residual, stockIndex) =>
    fillBar(residual, stockIndex, settings, meter),
  );
}
