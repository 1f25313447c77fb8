// A move changes the last bar of each program, which is the least advanced one.
import type { CutRun, Plan, Program } from '@/services/model/plan';

import { getRepeatCount, splitBar } from '../programs/bars';
import { replacePrograms } from '../programs/mergePrograms';
import { addCuts, countFittingCuts, getPendingCuts, setPendingCuts } from '../programs/pendingCuts';
import { getBarUsage } from '../programs/programLayout';

export interface MoveSource {
  programIndex: number;
  pieceId: string;
}

export interface MoveTarget {
  programIndex: number;
  /** What is left of the receiving bar after the move. */
  offcutMm: number;
}

interface SplitProgram {
  bar: Program;
  others: Program;
}

function splitLastBar(program: Program): SplitProgram {
  return splitBar(program, getRepeatCount(program) - 1);
}

function takeCut(program: Program, pieceId: string): (SplitProgram & { cut: CutRun }) | null {
  const { bar, others } = splitLastBar(program);
  const pendingRuns = getPendingCuts(bar);
  const sourceRun = pendingRuns.find((cutRun) => cutRun.pieceId === pieceId);
  if (!sourceRun) return null;
  const remainingRuns = pendingRuns.map((cutRun) =>
    cutRun === sourceRun ? { ...cutRun, count: cutRun.count - 1 } : cutRun,
  );
  return { bar: setPendingCuts(bar, remainingRuns), others, cut: { ...sourceRun, count: 1 } };
}

function putCut(plan: Plan, program: Program, cut: CutRun): SplitProgram | null {
  if (program.barGroups.length === 0 || countFittingCuts(program, cut, plan.saw) === 0) return null;
  const { bar, others } = splitLastBar(program);
  return bar.barGroups[0].offcutDisposal ? null : { bar: addCuts(bar, [cut], plan.saw), others };
}

/** Lists the programs with a bar that can take one of the piece; none if it is already cut. */
export function listMoveTargets(plan: Plan, source: MoveSource): MoveTarget[] {
  const taken = takeCut(plan.programs[source.programIndex], source.pieceId);
  if (!taken) return [];
  return plan.programs.flatMap((program, programIndex) => {
    const candidate = programIndex === source.programIndex ? taken.others : program;
    const target = putCut(plan, candidate, taken.cut);
    return target ? { programIndex, offcutMm: getBarUsage(target.bar).offcutMm } : [];
  });
}

/** Moves one piece to one bar of the program at `targetIndex`, which `listMoveTargets` lists. */
export function movePiece(plan: Plan, source: MoveSource, targetIndex: number): Plan {
  const isSameProgram = targetIndex === source.programIndex;
  const taken = takeCut(plan.programs[source.programIndex], source.pieceId);
  const target =
    taken && putCut(plan, isSameProgram ? taken.others : plan.programs[targetIndex], taken.cut);
  if (!taken || !target) {
    throw new RangeError(`pieceId ${source.pieceId} cannot move to targetIndex ${targetIndex}`);
  }
  const replacements = isSameProgram
    ? { [targetIndex]: [target.others, target.bar, taken.bar] }
    : {
        [targetIndex]: [target.others, target.bar],
        [source.programIndex]: [taken.others, taken.bar],
      };
  // The pieces are the same, so the lower bound still holds.
  return { ...plan, programs: replacePrograms(plan.programs, replacements), nearMiss: null };
}
