// Best-fit decreasing over the offcuts of unfinished bars. It works on groups of equal bars, so its
// cost does not grow with quantities.
import type { CutRun, Plan, Program } from '@/services/model/plan';
import type { SawSettings } from '@/services/model/stock';

import { getCutSize } from '../programs/barFit';
import { getRepeatCount, splitByBarGroup } from '../programs/bars';
import { sortCutRuns } from '../programs/cutRuns';
import { addCuts, countFittingCuts, getFreeSize } from '../programs/pendingCuts';

/** Equal bars, and the cuts that each of them gained. */
export interface FilledBars {
  bars: Program;
  addedRuns: CutRun[];
  freeSize: number;
}

function setBarCount(bars: Program, barCount: number): Program {
  return { ...bars, barGroups: [{ ...bars.barGroups[0], barCount }] };
}

function findTightestIndex(groups: FilledBars[], demand: CutRun, saw: SawSettings): number {
  const size = getCutSize(demand, saw);
  let tightestIndex = -1;
  let tightestSize = Infinity;
  groups.forEach(({ bars, freeSize }, index) => {
    if (freeSize >= size && freeSize < tightestSize && countFittingCuts(bars, demand, saw) > 0) {
      tightestIndex = index;
      tightestSize = freeSize;
    }
  });
  return tightestIndex;
}

/** Adds cuts of `demand` to `groups`, which it mutates, and returns how many did not fit. */
function placeDemand(groups: FilledBars[], demand: CutRun, saw: SawSettings): number {
  let remainingCount = demand.count;
  while (remainingCount > 0) {
    const index = findTightestIndex(groups, demand, saw);
    if (index < 0) break;

    const group = groups[index];
    const count = Math.min(remainingCount, countFittingCuts(group.bars, demand, saw));
    const filledCount = Math.min(getRepeatCount(group.bars), Math.floor(remainingCount / count));
    const unchangedCount = getRepeatCount(group.bars) - filledCount;
    const cutRun = { ...demand, count };
    const bars = addCuts(setBarCount(group.bars, filledCount), [cutRun], saw);

    groups[index] = {
      bars,
      addedRuns: [...group.addedRuns, cutRun],
      freeSize: getFreeSize(bars, saw),
    };
    if (unchangedCount > 0) {
      groups.splice(index, 0, { ...group, bars: setBarCount(group.bars, unchangedCount) });
    }
    remainingCount -= count * filledCount;
  }
  return remainingCount;
}

/** Returns all the bars of `plan`, in order, and the demands that no offcut holds. */
export function fillOffcuts(
  { programs, saw }: Plan,
  demands: readonly CutRun[],
): { groups: FilledBars[]; remainingDemands: CutRun[] } {
  const groups = splitByBarGroup(programs).map((bars): FilledBars => {
    const isOffcutGone = bars.barGroups[0].offcutDisposal !== null;
    return { bars, addedRuns: [], freeSize: isOffcutGone ? 0 : getFreeSize(bars, saw) };
  });
  const remainingDemands: CutRun[] = [];
  for (const demand of sortCutRuns(demands)) {
    const count = placeDemand(groups, demand, saw);
    if (count > 0) remainingDemands.push({ ...demand, count });
  }
  return { groups, remainingDemands };
}
