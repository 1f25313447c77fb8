import type { Plan, Program } from '@/services/model/plan';

/** Program numbers, both inclusive. `null` leaves that end open. */
export interface ProgramRange {
  from: number | null;
  to: number | null;
}

export interface NumberedProgram {
  program: Program;
  /** The program's index in its plan, plus one. */
  number: number;
}

export const ALL_PROGRAMS: ProgramRange = { from: null, to: null };

export function listProgramsInRange(plan: Plan, { from, to }: ProgramRange): NumberedProgram[] {
  return plan.programs
    .map((program, index) => ({ program, number: index + 1 }))
    .filter(({ number }) => number >= (from ?? 1) && number <= (to ?? Infinity));
}
