import type { BarGroup, Plan, Program } from '@/services/model/plan';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

import { countCuts } from './cutRuns';

/** One physical bar. It refers to one state of a plan, because edits reorder both indices. */
export interface BarReference {
  programIndex: number;
  barIndex: number;
}

/** `CUT` is a bar whose cuts are all completed and whose offcut is neither kept nor scrapped. */
export type BarStatus = 'NOT_STARTED' | 'STARTED' | 'CUT' | 'FINISHED';

export function createBarGroup(barCount: number, remnantId: string | null): BarGroup {
  return { barCount, remnantId, completedCutCount: 0, offcutDisposal: null };
}

export function countBars(barGroups: readonly BarGroup[]): number {
  return sumBy(barGroups, ({ barCount }) => barCount);
}

export function getRepeatCount(program: Program): number {
  return countBars(program.barGroups);
}

export function isRemnantProgram(program: Program): boolean {
  return program.barGroups[0].remnantId !== null;
}

export function isStarted(barGroup: BarGroup): boolean {
  return barGroup.completedCutCount > 0;
}

export function isStartedProgram(program: Program): boolean {
  return program.barGroups.some(isStarted);
}

export function getBarStatus(program: Program, barGroup: BarGroup): BarStatus {
  if (barGroup.offcutDisposal) return 'FINISHED';
  if (barGroup.completedCutCount === countCuts(program.cutRuns)) return 'CUT';
  return isStarted(barGroup) ? 'STARTED' : 'NOT_STARTED';
}

/** Returns the group that holds the bar at `barIndex`. */
export function getBarGroup(program: Program, barIndex: number): BarGroup {
  let groupEnd = 0;
  for (const barGroup of program.barGroups) {
    groupEnd += barGroup.barCount;
    if (barIndex < groupEnd) return barGroup;
  }
  throw new RangeError(`barIndex ${barIndex} is not below the repeat count ${groupEnd}`);
}

/** Separates one bar from the others, which may be none. `mergePrograms` joins them again. */
export function splitBar(program: Program, barIndex: number): { bar: Program; others: Program } {
  const barGroup = getBarGroup(program, barIndex);
  const otherGroups = program.barGroups
    .map((group) => (group === barGroup ? { ...group, barCount: group.barCount - 1 } : group))
    .filter(({ barCount }) => barCount > 0);
  return {
    bar: { ...program, barGroups: [{ ...barGroup, barCount: 1 }] },
    others: { ...program, barGroups: otherGroups },
  };
}

/** Returns one program for each bar group. `mergePrograms` joins them again. */
export function splitByBarGroup(programs: readonly Program[]): Program[] {
  return programs.flatMap((program) =>
    program.barGroups.length === 1
      ? [program]
      : program.barGroups.map((barGroup) => ({ ...program, barGroups: [barGroup] })),
  );
}

export function listRemnantIds(barGroups: readonly BarGroup[]): string[] {
  return barGroups.flatMap(({ remnantId }) => remnantId ?? []);
}

export const listBarGroups = memoizeByIdentity((plan: Plan): BarGroup[] =>
  plan.programs.flatMap(({ barGroups }) => barGroups),
);

export function hasCuttingStarted(plan: Plan): boolean {
  return listBarGroups(plan).some(isStarted);
}
