import type { Piece } from '@/services/model/piece';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { listProgramsInRange, type ProgramRange } from '@/services/planning/programs/programSearch';
import { findPlan, getMaterialPieces } from '@/services/planning/project/materials';
import { memoizeByIdentity } from '@/utils/memoize';

import { formatRange } from '../wording';

/** The pieces that are browsed and printed together. */
export interface SheetSet {
  /** In the order of the piece list. */
  pieces: Piece[];
  /** The programs that the pieces come from; none when they are those of a material. */
  programNumbers: number[];
}

const indexProgramNumbers = memoizeByIdentity((plan: Plan) => {
  const numbersByPieceId = new Map<string, Set<number>>();
  plan.programs.forEach(({ cutRuns }, index) => {
    for (const { pieceId } of cutRuns.filter(({ rejection }) => !rejection)) {
      numbersByPieceId.set(
        pieceId,
        (numbersByPieceId.get(pieceId) ?? new Set<number>()).add(index + 1),
      );
    }
  });
  return numbersByPieceId;
});

/** The programs that cut the piece, in ascending order. */
export function listProgramNumbers(plan: Plan, pieceId: string): number[] {
  return [...(indexProgramNumbers(plan).get(pieceId) ?? [])];
}

/** Formats ascending numbers, as in `1–3, 7`. */
export function formatNumberRanges(numbers: readonly number[]): string {
  const firsts = numbers.filter((number, index) => numbers[index - 1] !== number - 1);
  const lasts = numbers.filter((number, index) => numbers[index + 1] !== number + 1);
  return firsts.map((first, index) => formatRange(first, lasts[index])).join(', ');
}

/** Selects the pieces of the programs in `range`, or of the material when those lack `piece`. */
export function selectSheetSet(project: Project, piece: Piece, range: ProgramRange): SheetSet {
  const materialSet = { pieces: getMaterialPieces(project, piece), programNumbers: [] };
  const plan = findPlan(project, piece);
  if (!plan) return materialSet;

  const programs = listProgramsInRange(plan, range);
  const pieceIds = new Set(
    programs.flatMap(({ program }) => program.cutRuns.map(({ pieceId }) => pieceId)),
  );
  if (!pieceIds.has(piece.id)) return materialSet;
  return {
    pieces: materialSet.pieces.filter(({ id }) => pieceIds.has(id)),
    programNumbers: programs.map(({ number }) => number),
  };
}
