// The state of a program's bars, reduced to what one card can show.
import type { CutRun, Program } from '@/services/model/plan';
import { dedupeBy, sumBy } from '@/utils/collections';

import { isOffcutKept } from '../totals/totals';

import { getRepeatCount, isStartedProgram, splitBar, splitByBarGroup } from './bars';
import { countCuts } from './cutRuns';
import { getPendingCuts } from './pendingCuts';
import { getBarUsage } from './programLayout';

/** `KEPT` and `SCRAPPED` are the operator's decisions on an offcut long enough to keep. */
export type OffcutStatus = 'NONE' | 'SCRAP' | 'KEEP' | 'KEPT' | 'SCRAPPED';

export function getOffcutStatus(program: Program): OffcutStatus {
  const { offcutMm, isOffcutReusable } = getBarUsage(program);
  if (offcutMm === 0) return 'NONE';
  if (!program.barGroups.some((group) => isOffcutKept(program, group))) {
    return isOffcutReusable ? 'SCRAPPED' : 'SCRAP';
  }
  return program.barGroups.every(({ offcutDisposal }) => offcutDisposal) ? 'KEPT' : 'KEEP';
}

/** Counts the completed cuts of the bar to cut next, or all the cuts when every bar is cut. */
export function countCompletedCuts({ cutRuns, barGroups }: Program): number {
  const cutCount = countCuts(cutRuns);
  const nextBar = barGroups.find(({ completedCutCount }) => completedCutCount < cutCount);
  return nextBar?.completedCutCount ?? cutCount;
}

/** Counts the cuts that are still to be made, over all the bars. */
export function countPendingCuts(program: Program): number {
  return sumBy(
    splitByBarGroup([program]),
    (bars) => getRepeatCount(bars) * countCuts(getPendingCuts(bars)),
  );
}

/** Returns the least advanced bar, which is the one that an edit of a single bar changes. */
export function getLastBar(program: Program): Program {
  return splitBar(program, getRepeatCount(program) - 1).bar;
}

/** Lists one run for each piece that can still move to another bar. */
export function listMovableCuts(program: Program): CutRun[] {
  return dedupeBy(getPendingCuts(getLastBar(program)), ({ pieceId }) => pieceId);
}

export function listUnstartedBars(programs: readonly Program[]): Program[] {
  return splitByBarGroup(programs).filter((bars) => !isStartedProgram(bars));
}

/** Returns the length that sets the scale of a plan's drawings. */
export function getLongestBarLength(programs: readonly Program[]): number {
  return programs.reduce((longest, { stockLengthMm }) => Math.max(longest, stockLengthMm), 0);
}
