// Changes to the cuts that are still to be made. The completed cuts of a bar never move.
import type { CutRun, Program } from '@/services/model/plan';
import type { SawSettings } from '@/services/model/stock';
import { sumBy } from '@/utils/collections';

import { getBarCapacity, getCutSize } from './barFit';
import { joinCutRuns, sliceCuts, sortCutRuns } from './cutRuns';

/** Returns the cuts that the furthest advanced bar of `program` has completed. */
export function getCompletedCuts(program: Program): CutRun[] {
  return sliceCuts(program.cutRuns, 0, program.barGroups[0].completedCutCount);
}

/** Returns the cuts that no bar of `program` has completed. */
export function getPendingCuts(program: Program): CutRun[] {
  return sliceCuts(program.cutRuns, program.barGroups[0].completedCutCount);
}

export function setPendingCuts(program: Program, pendingRuns: readonly CutRun[]): Program {
  const sortedRuns = sortCutRuns(pendingRuns.filter(({ count }) => count > 0));
  return { ...program, cutRuns: joinCutRuns([...getCompletedCuts(program), ...sortedRuns]) };
}

/** A bar started under earlier settings has already lost that trim, and kerfs of that width. */
function getSawForMoreCuts(program: Program, planSaw: SawSettings): SawSettings {
  const { kerfMm, trimMm } = program.saw;
  return { ...planSaw, kerfMm: Math.max(kerfMm, planSaw.kerfMm), trimMm };
}

/** Returns how many cuts like `cutRun` fit the offcut of each bar of `program`. */
export function countFittingCuts(program: Program, cutRun: CutRun, planSaw: SawSettings): number {
  const saw = getSawForMoreCuts(program, planSaw);
  return Math.max(0, Math.floor(getFreeSize(program, planSaw) / getCutSize(cutRun, saw)));
}

/** Returns the unused capacity of each bar of `program`, in the units of `getCutSize`. */
export function getFreeSize(program: Program, planSaw: SawSettings): number {
  const saw = getSawForMoreCuts(program, planSaw);
  const usedSize = sumBy(program.cutRuns, (cutRun) => cutRun.count * getCutSize(cutRun, saw));
  return getBarCapacity(program.stockLengthMm, saw) - usedSize;
}

/** Adds `cutRuns` to every bar of `program`. The caller has checked that they fit. */
export function addCuts(program: Program, cutRuns: CutRun[], planSaw: SawSettings): Program {
  const saw = getSawForMoreCuts(program, planSaw);
  return setPendingCuts({ ...program, saw }, [...getPendingCuts(program), ...cutRuns]);
}
