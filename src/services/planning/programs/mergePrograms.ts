import type { BarGroup, CutRun, Program } from '@/services/model/plan';
import { getSawKey } from '@/services/model/stock';
import { groupBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

import { countBars, getBarStatus, isRemnantProgram } from './bars';

function getCutRunKey({ pieceId, count, lengthMm, angles, rejection }: CutRun): string {
  const { webStartDeg, webEndDeg, flangeStartDeg, flangeEndDeg } = angles;
  const geometry = [lengthMm, webStartDeg, webEndDeg, flangeStartDeg, flangeEndDeg];
  return [pieceId, count, rejection, ...geometry].join();
}

/** Equal for programs whose bars are cut in the same way. */
export const getProgramKey = memoizeByIdentity((program: Program): string =>
  [
    program.stockLengthMm,
    isRemnantProgram(program),
    getSawKey(program.saw),
    ...program.cutRuns.map(getCutRunKey),
  ].join(';'),
);

function getBarStateKey({ remnantId, completedCutCount, offcutDisposal }: BarGroup): string {
  return JSON.stringify([remnantId, completedCutCount, offcutDisposal]);
}

function getProgressRank({ completedCutCount, offcutDisposal }: BarGroup): number {
  return completedCutCount + (offcutDisposal ? 1 : 0);
}

/** Joins groups in the same state, and puts the furthest advanced first. */
export function mergeBarGroups(barGroups: readonly BarGroup[]): BarGroup[] {
  return [...groupBy(barGroups, getBarStateKey).values()]
    .map((equalGroups) => ({ ...equalGroups[0], barCount: countBars(equalGroups) }))
    .sort((left, right) => getProgressRank(right) - getProgressRank(left));
}

function joinPrograms(equalPrograms: Program[]): Program {
  if (equalPrograms.length === 1) return equalPrograms[0];
  return {
    ...equalPrograms[0],
    barGroups: mergeBarGroups(equalPrograms.flatMap(({ barGroups }) => barGroups)),
    isAtSaw: equalPrograms.some(({ isAtSaw }) => isAtSaw),
  };
}

function hasBarInProgress(program: Program): boolean {
  return program.barGroups.some((group) =>
    ['STARTED', 'CUT'].includes(getBarStatus(program, group)),
  );
}

/** When the program at the saw was split, the operator stays with the bar that is being cut. */
function keepOneProgramAtSaw(programs: Program[]): Program[] {
  const candidates = programs.filter(({ isAtSaw }) => isAtSaw);
  const current = candidates.find(hasBarInProgress) ?? candidates[0];
  return programs.map((program) =>
    program.isAtSaw && program !== current ? { ...program, isAtSaw: false } : program,
  );
}

/** Drops programs with no bar or no cut, and joins equal ones at the position of the first. */
export function mergePrograms(programs: readonly Program[]): Program[] {
  const nonEmptyPrograms = programs.filter(
    ({ barGroups, cutRuns }) => barGroups.length > 0 && cutRuns.length > 0,
  );
  return keepOneProgramAtSaw(
    [...groupBy(nonEmptyPrograms, getProgramKey).values()].map(joinPrograms),
  );
}

/** Replaces the programs at the given indices, each by any number of programs, and merges. */
export function replacePrograms(
  programs: readonly Program[],
  replacementsByIndex: Record<number, Program[]>,
): Program[] {
  return mergePrograms(programs.flatMap((program, index) => replacementsByIndex[index] ?? program));
}
