// Quantities are expanded only here, so only the outputs that use this file need a size limit.
import type { BarGroup, CutRun, Program } from '@/services/model/plan';
import { getRepeatCount } from '@/services/planning/programs/bars';
import { countCuts } from '@/services/planning/programs/cutRuns';
import { sumBy } from '@/utils/collections';

import type { ExportSelection, SelectedPlan } from './selection';

export interface PhysicalCut {
  selectedPlan: SelectedPlan;
  program: Program;
  cutRun: CutRun;
  programNumber: number;
  /** Counted from 1 within the program. */
  barNumber: number;
  /** Counted from 1 within the bar. */
  order: number;
  status: 'PENDING' | 'COMPLETED' | 'REJECTED';
}

export function countPhysicalCuts({ plans }: ExportSelection): number {
  return sumBy(
    plans.flatMap(({ programs }) => programs),
    (program) => getRepeatCount(program) * countCuts(program.cutRuns),
  );
}

function getCutStatus(cutRun: CutRun, order: number, bar: BarGroup): PhysicalCut['status'] {
  if (cutRun.rejection) return 'REJECTED';
  return order <= bar.completedCutCount ? 'COMPLETED' : 'PENDING';
}

function listPlanCuts(selectedPlan: SelectedPlan): PhysicalCut[] {
  return selectedPlan.programs.flatMap((program, programIndex) => {
    const bars = program.barGroups.flatMap((group) => Array<BarGroup>(group.barCount).fill(group));
    const cuts = program.cutRuns.flatMap((cutRun) => Array<CutRun>(cutRun.count).fill(cutRun));
    return bars.flatMap((bar, barIndex) =>
      cuts.map((cutRun, cutIndex) => ({
        selectedPlan,
        program,
        cutRun,
        programNumber: selectedPlan.firstNumber + programIndex,
        barNumber: barIndex + 1,
        order: cutIndex + 1,
        status: getCutStatus(cutRun, cutIndex + 1, bar),
      })),
    );
  });
}

/** Lists every cut of every bar in cutting order. Throws when there are over `maxCutCount`. */
export function listPhysicalCuts(selection: ExportSelection, maxCutCount: number): PhysicalCut[] {
  const cutCount = countPhysicalCuts(selection);
  if (cutCount > maxCutCount) {
    throw new RangeError(`cutCount ${cutCount} exceeds the format's maxCutCount ${maxCutCount}`);
  }
  return selection.plans.flatMap(listPlanCuts);
}
