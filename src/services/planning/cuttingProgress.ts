import type { BarGroup, Plan, Program } from '@/services/model/plan';
import { getSawKey } from '@/services/model/stock';
import { createId } from '@/utils/id';

import { type BarReference, countBars, getBarGroup, getBarStatus, splitBar } from './bars';
import { countCuts, joinCutRuns, sliceCuts } from './cutRuns';
import { mergeBarGroups, replacePrograms } from './mergePrograms';
import { getBarUsage } from './programLayout';

export interface CutReference extends BarReference {
  cutIndex: number;
}

function isUnfinished({ barGroups }: Program): boolean {
  return barGroups.some(({ offcutDisposal }) => !offcutDisposal);
}

/**
 * Returns the next cut to make, or `null` when every bar is finished. `cutIndex` equals the
 * program's cut count while the bar's offcut waits to be kept or scrapped.
 */
export function getSawPosition({ programs }: Plan): CutReference | null {
  const sawIndex = programs.findIndex(({ isAtSaw }) => isAtSaw);
  const nextIndex = programs.findIndex(
    (program, index) => index >= sawIndex && isUnfinished(program),
  );
  const programIndex = nextIndex >= 0 ? nextIndex : programs.findIndex(isUnfinished);
  if (programIndex < 0) return null;

  const program = programs[programIndex];
  const barIndex = countBars(program.barGroups.filter(({ offcutDisposal }) => offcutDisposal));
  return { programIndex, barIndex, cutIndex: getBarGroup(program, barIndex).completedCutCount };
}

/** Brings a program to the saw, with its bars in the state `barGroups`. */
function setBarGroups(plan: Plan, programIndex: number, barGroups: BarGroup[]): Plan {
  const programs = plan.programs.map((program, index) => {
    if (index !== programIndex) return program.isAtSaw ? { ...program, isAtSaw: false } : program;
    return { ...program, barGroups: mergeBarGroups(barGroups), isAtSaw: true };
  });
  return { ...plan, programs };
}

/** An offcut too short to keep is scrapped with the last cut; a longer one waits for the user. */
function setProgress(program: Program, barGroup: BarGroup, completedCutCount: number): BarGroup {
  const isScrapped =
    completedCutCount === countCuts(program.cutRuns) && !getBarUsage(program).isOffcutReusable;
  return { ...barGroup, completedCutCount, offcutDisposal: isScrapped ? { type: 'SCRAP' } : null };
}

function setBarProgress(plan: Plan, reference: BarReference, completedCutCount: number): Plan {
  const program = plan.programs[reference.programIndex];
  const { bar, others } = splitBar(program, reference.barIndex);
  const barGroup = setProgress(program, bar.barGroups[0], completedCutCount);
  return setBarGroups(plan, reference.programIndex, [barGroup, ...others.barGroups]);
}

export function selectProgram(plan: Plan, programIndex: number): Plan {
  return setBarGroups(plan, programIndex, plan.programs[programIndex].barGroups);
}

/** Completes the cut at the saw position. */
export function completeCut(plan: Plan, position: CutReference): Plan {
  return setBarProgress(plan, position, position.cutIndex + 1);
}

/** Completes the remaining cuts of an unfinished bar. */
export function completeBar(plan: Plan, reference: BarReference): Plan {
  return setBarProgress(plan, reference, countCuts(plan.programs[reference.programIndex].cutRuns));
}

/** Completes every unfinished bar of a program, as when they are cut as a bundle. */
export function completeProgram(plan: Plan, programIndex: number): Plan {
  const program = plan.programs[programIndex];
  const barGroups = program.barGroups.map((group) =>
    group.offcutDisposal ? group : setProgress(program, group, countCuts(program.cutRuns)),
  );
  return setBarGroups(plan, programIndex, barGroups);
}

/** Counts the bars of `program` whose offcut waits to be kept or scrapped. */
export function countUndecidedOffcuts(program: Program): number {
  return countBars(program.barGroups.filter((group) => getBarStatus(program, group) === 'CUT'));
}

function decideOffcuts(
  plan: Plan,
  programIndex: number,
  decide: (barGroup: BarGroup) => BarGroup[],
): Plan {
  const program = plan.programs[programIndex];
  const barGroups = program.barGroups.flatMap((group) =>
    getBarStatus(program, group) === 'CUT' ? decide(group) : [group],
  );
  return setBarGroups(plan, programIndex, barGroups);
}

/** Records each undecided offcut of a program as a remnant, which puts it in the inventory. */
export function keepOffcuts(plan: Plan, programIndex: number, measuredLengthMm: number): Plan {
  return decideOffcuts(plan, programIndex, (group) =>
    Array.from({ length: group.barCount }, () => ({
      ...group,
      barCount: 1,
      offcutDisposal: { type: 'KEEP', remnantId: createId(), measuredLengthMm },
    })),
  );
}

export function scrapOffcuts(plan: Plan, programIndex: number): Plan {
  return decideOffcuts(plan, programIndex, (group) => [
    { ...group, offcutDisposal: { type: 'SCRAP' } },
  ]);
}

/**
 * Whether a bar's last completed cut can be marked as not made. It cannot once something builds
 * on it: it was rejected, the saw settings changed, or a plan counts on the bar's kept offcut.
 */
export function canUndoCut(
  plan: Plan,
  { programIndex, barIndex }: BarReference,
  plannedRemnantIds: ReadonlySet<string>,
): boolean {
  const program = plan.programs[programIndex];
  const { completedCutCount, offcutDisposal } = getBarGroup(program, barIndex);
  if (completedCutCount === 0 || getSawKey(program.saw) !== getSawKey(plan.saw)) return false;
  const [lastCut] = sliceCuts(program.cutRuns, completedCutCount - 1);
  if (lastCut.rejection) return false;
  return offcutDisposal?.type !== 'KEEP' || !plannedRemnantIds.has(offcutDisposal.remnantId);
}

/** Marks a bar's last completed cut as not made. A kept offcut leaves the inventory again. */
export function undoCut(plan: Plan, reference: BarReference): Plan {
  const program = plan.programs[reference.programIndex];
  const { completedCutCount } = getBarGroup(program, reference.barIndex);
  return setBarProgress(plan, reference, completedCutCount - 1);
}

/** Marks a completed cut as spoiled. It stays on its bar as waste, and its piece is available. */
export function rejectCut(plan: Plan, { programIndex, barIndex, cutIndex }: CutReference): Plan {
  const { bar, others } = splitBar(plan.programs[programIndex], barIndex);
  const [cut] = sliceCuts(bar.cutRuns, cutIndex, cutIndex + 1);
  const cutRuns = joinCutRuns([
    ...sliceCuts(bar.cutRuns, 0, cutIndex),
    { ...cut, rejection: 'SPOILED' },
    ...sliceCuts(bar.cutRuns, cutIndex + 1),
  ]);
  const programs = replacePrograms(plan.programs, {
    [programIndex]: [{ ...bar, cutRuns }, others],
  });
  return { ...plan, programs, greedyBarCount: null, nearMiss: null };
}
