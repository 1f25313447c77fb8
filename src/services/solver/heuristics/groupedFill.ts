'worklet';

// The two best-fit rules by which Grouped completes a bar, one for each goal.

import { findLargestFitting, findRemaining, type Residual } from './residual';

/** A bar that is being filled. It starts with one piece of its lead mark and of each open mark. */
export interface Bar {
  stockIndex: number;
  leadIndex: number;
  countByIndex: Map<number, number>;
  space: number;
}

export type BarCompleter = (residual: Residual, bar: Bar) => void;

/** The longest few marks that fit a bar and are not on it, and where the scan for more resumes. */
interface FillerCandidates {
  indices: number[];
  nextIndex: number;
}

const FILLER_CANDIDATE_COUNT = 12;
const MAX_OPEN_MARK_COUNT = 3;
/** Fewer changes spends up to this many bars to avoid one change. */
const BARS_PER_CHANGE = 1;

function addPieces(residual: Residual, bar: Bar, index: number, count: number): void {
  bar.countByIndex.set(index, (bar.countByIndex.get(index) ?? 0) + count);
  bar.space -= count * residual.sizes[index];
}

function listCandidates(
  residual: Residual,
  bar: Bar,
  previous: FillerCandidates = { indices: [], nextIndex: 0 },
): FillerCandidates {
  const { sizes } = residual;
  const indices = previous.indices.filter(
    (index) => sizes[index] <= bar.space && !bar.countByIndex.has(index),
  );
  let nextIndex = findLargestFitting(residual, previous.nextIndex, bar.space);
  while (nextIndex < sizes.length && indices.length < FILLER_CANDIDATE_COUNT) {
    if (!bar.countByIndex.has(nextIndex)) indices.push(nextIndex);
    nextIndex = findRemaining(residual, nextIndex + 1);
  }
  return { indices, nextIndex };
}

/**
 * Adds new marks one at a time, each time the candidate that fills most of the space. `getCount`
 * gives the pieces that a mark would add, or 0 to reject it.
 */
function addFillers(residual: Residual, bar: Bar, getCount: (index: number) => number): void {
  let candidates = listCandidates(residual, bar);
  for (;;) {
    const fillSizes = candidates.indices.map((index) => getCount(index) * residual.sizes[index]);
    const bestSize = Math.max(0, ...fillSizes.filter((size) => size <= bar.space));
    if (bestSize === 0) return;
    const bestIndex = candidates.indices[fillSizes.indexOf(bestSize)];
    addPieces(residual, bar, bestIndex, getCount(bestIndex));
    candidates = listCandidates(residual, bar, candidates);
  }
}

/** Cuts as many of the bar's marks as fit, and fills the remainder with other marks. */
export function completeForWaste(residual: Residual, bar: Bar): void {
  const { sizes, demands } = residual;
  const countFitting = (index: number, demand: number): number =>
    Math.min(demand, Math.floor(bar.space / sizes[index]));
  const countOpenMarks = (): number => {
    let openCount = 0;
    bar.countByIndex.forEach((count, index) => (openCount += count < demands[index] ? 1 : 0));
    return openCount;
  };
  bar.countByIndex.forEach((count, index) => {
    addPieces(residual, bar, index, countFitting(index, demands[index] - count));
  });
  addFillers(residual, bar, (index) => {
    const count = countFitting(index, demands[index]);
    return count === demands[index] || countOpenMarks() < MAX_OPEN_MARK_COUNT ? count : 0;
  });
}

/** The fewest equal bars that cut `demand` with at most `maxCount` pieces on each. */
function countEqualBars(demand: number, maxCount: number): number {
  let count = Math.min(demand, maxCount);
  while (demand % count !== 0) count--;
  return demand / count;
}

/**
 * Ending the column early costs the lead mark one more change. That pays when it lets the
 * remainders hold a mark that would otherwise take more than `BARS_PER_CHANGE` bars.
 */
function chooseRepeatCount(residual: Residual, bar: Bar, maxRepeatCount: number): number {
  const { sizes, demands, stockItems } = residual;
  let repeatCount = maxRepeatCount;
  let savedSize = BARS_PER_CHANGE * stockItems[bar.stockIndex].capacity;
  for (const index of listCandidates(residual, bar).indices) {
    const barCount = countEqualBars(demands[index], Math.floor(bar.space / sizes[index]));
    if (barCount > maxRepeatCount || demands[index] * sizes[index] <= savedSize) continue;
    repeatCount = barCount;
    savedSize = demands[index] * sizes[index];
  }
  return repeatCount;
}

/** Spreads the lead mark evenly over its bars, and adds only marks that this column finishes. */
export function completeForChanges(residual: Residual, bar: Bar): void {
  const { sizes, demands, stockCounts } = residual;
  const leadDemand = demands[bar.leadIndex];
  const maxCount = 1 + Math.floor(bar.space / sizes[bar.leadIndex]);
  const equalBarCount = countEqualBars(leadDemand, maxCount);
  const isAffordable = equalBarCount - leadDemand / maxCount <= BARS_PER_CHANGE;
  const count = isAffordable ? leadDemand / equalBarCount : maxCount;
  addPieces(residual, bar, bar.leadIndex, count - 1);

  const maxRepeatCount = Math.min(Math.floor(leadDemand / count), stockCounts[bar.stockIndex]);
  const repeatCount = chooseRepeatCount(residual, bar, maxRepeatCount);
  addFillers(residual, bar, (index) =>
    demands[index] % repeatCount === 0 ? demands[index] / repeatCount : 0,
  );
}
