'worklet';

// Minimum bin slack: a depth-first search for the remaining items that leave the least space.
// Its time depends on the node limit and not on the item count, which suits long piece lists.

import { findLargestFitting, type Residual } from './residual';
import { spendWork, type WorkMeter } from '../cost/workMeter';

/** A plan has about one column per item, so the items share this budget. */
const PLAN_NODE_LIMIT = 200_000;
const MIN_NODE_LIMIT = 40;
const NODE_WORK = 12;

/** Returns the count of each item in the fullest fill of `capacity` that the search reaches. */
export function minimizeBinSlack(
  residual: Residual,
  capacity: number,
  meter: WorkMeter,
): Map<number, number> {
  const { sizes, demands } = residual;
  const nodeLimit = Math.max(MIN_NODE_LIMIT, PLAN_NODE_LIMIT / sizes.length);
  const indices: number[] = [];
  const counts: number[] = [];
  let best = { indices, counts, space: capacity };
  let depth = 0;
  let space = capacity;
  let nextIndex = 0;
  let nodeCount = 0;
  for (; ; nodeCount++) {
    const index = findLargestFitting(residual, nextIndex, space);
    if (index < sizes.length) {
      indices[depth] = index;
      counts[depth] = Math.min(demands[index], Math.floor(space / sizes[index]));
      space -= counts[depth] * sizes[index];
      nextIndex = index + 1;
      if (counts[depth] > 0) depth++;
      continue;
    }
    if (space < best.space) {
      best = { indices: indices.slice(0, depth), counts: counts.slice(0, depth), space };
    }
    if (depth === 0 || space === 0 || nodeCount >= nodeLimit) break;
    // Backtrack by one piece of the last item, and go on with the smaller items.
    space += sizes[indices[depth - 1]];
    nextIndex = indices[depth - 1] + 1;
    counts[depth - 1]--;
    if (counts[depth - 1] === 0) depth--;
  }
  spendWork(meter, nodeCount * NODE_WORK);
  if (best.space === capacity) return new Map();
  return new Map(best.indices.map((index, position) => [index, best.counts[position]]));
}
