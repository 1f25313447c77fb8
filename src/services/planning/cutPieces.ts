import { areAnglesEqual } from '@/services/model/angles';
import { isSameMaterial } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import type { Project } from '@/services/model/project';
import { sumBy } from '@/utils/collections';

import { findPlan } from './materials';
import { getPieceQuantities } from './quantities';

function countCompletedCuts(project: Project, piece: Piece): number {
  return getPieceQuantities(piece, findPlan(project, piece)).completedQuantity;
}

/** Counts the completed cuts of `pieces` that `changes` would turn into waste. */
export function countInvalidatedCuts(
  project: Project,
  pieces: readonly Piece[],
  changes: Partial<Piece>,
): number {
  return sumBy(pieces, (piece) => {
    const changedPiece = { ...piece, ...changes };
    const isSameCut =
      isSameMaterial(piece, changedPiece) &&
      piece.lengthMm === changedPiece.lengthMm &&
      areAnglesEqual(piece.angles, changedPiece.angles);
    return isSameCut ? 0 : countCompletedCuts(project, piece);
  });
}

/** Counts the completed cuts of `pieces` beyond the quantity in `changes`. */
export function countSurplusCuts(
  project: Project,
  pieces: readonly Piece[],
  { quantity }: Partial<Piece>,
): number {
  if (quantity === undefined) return 0;
  return sumBy(pieces, (piece) => Math.max(0, countCompletedCuts(project, piece) - quantity));
}
