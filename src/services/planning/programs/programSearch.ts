import { ROUNDED_SIGN } from '@/services/i18n/formatter';
import type { Localizer } from '@/services/i18n/localizer';
import { parseNumberInput } from '@/services/i18n/numberInput';
import type { CutRun, Plan, Program } from '@/services/model/plan';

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

export type CutFilter = (cutRun: CutRun) => boolean;

export const ALL_PROGRAMS: ProgramRange = { from: null, to: null };

export function listProgramsInRange(plan: Plan, { from, to }: ProgramRange): NumberedProgram[] {
  return plan.programs
    .map((program, index) => ({ program, number: index + 1 }))
    .filter(({ number }) => number >= (from ?? 1) && number <= (to ?? Infinity));
}

/**
 * Matches the cuts whose mark contains `query`, or whose length it spells or begins. Lengths
 * compare as displayed, so a rounded one is found too. Returns `null` for a blank `query`.
 */
export function createCutFilter(query: string, localizer: Localizer): CutFilter | null {
  const text = query.trim().toLowerCase();
  if (text === '') return null;

  const getLengthText = (lengthMm: number): string =>
    localizer.formatLength(lengthMm).replace(ROUNDED_SIGN, '');
  const queryLengthMm = parseNumberInput(text, 'length', localizer).value;
  const queryLengthText = queryLengthMm === null ? null : getLengthText(queryLengthMm);
  return ({ mark, lengthMm }) => {
    if (mark.toLowerCase().includes(text)) return true;
    const lengthText = getLengthText(lengthMm);
    return lengthText === queryLengthText || lengthText.startsWith(text);
  };
}

export function searchPrograms(
  plan: Plan,
  range: ProgramRange,
  cutFilter: CutFilter | null,
): NumberedProgram[] {
  return listProgramsInRange(plan, range).filter(
    ({ program }) => !cutFilter || program.cutRuns.some(cutFilter),
  );
}
