import { isSameMaterial } from '@/services/model/material';
import type { BarGroup, Plan, Program } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { createId } from '@/utils/id';

import {
  type BarReference,
  countBars,
  getBarGroup,
  getBarStatus,
  hasCuttingStarted,
  splitBar,
} from '../programs/bars';
import { countCuts } from '../programs/cutRuns';
import { mergeBarGroups } from '../programs/mergePrograms';
import { type CutRunLayout, getBarUsage, getCutLayout } from '../programs/programLayout';

export interface CutReference extends BarReference {
  cutIndex: number;
}

export function isUnfinished({ barGroups }: Program): boolean {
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

export function setBarProgress(
  plan: Plan,
  reference: BarReference,
  completedCutCount: number,
): Plan {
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

/** Returns the cut that the saw reaches after the one at `position`, or `null` for the last. */
export function findFollowingCut(plan: Plan, position: CutReference): CutRunLayout | null {
  let laterPlan = completeCut(plan, position);
  for (let next = getSawPosition(laterPlan); next; next = getSawPosition(laterPlan)) {
    const cut = getCutLayout(laterPlan.programs[next.programIndex], next.cutIndex);
    if (cut) return cut;
    laterPlan = scrapOffcuts(laterPlan, next.programIndex);
  }
  return null;
}

/** Returns the unfinished plan to cut next: the one last worked on, a started one, or the first. */
export function findPlanToCut({ plans, sawMaterial }: Project): Plan | null {
  const unfinishedPlans = plans.filter((plan) => getSawPosition(plan) !== null);
  const startedPlans = unfinishedPlans.filter(hasCuttingStarted);
  const lastPlan = startedPlans.find((plan) => sawMaterial && isSameMaterial(plan, sawMaterial));
  return lastPlan ?? startedPlans[0] ?? unfinishedPlans[0] ?? null;
}
