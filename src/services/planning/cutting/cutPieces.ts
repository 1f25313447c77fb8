import { areAnglesEqual } from '@/services/model/angles';
import { isSameMaterial } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import type { Project } from '@/services/model/project';
import { indexById, sumBy } from '@/utils/collections';

import { hasCuttingStarted } from '../programs/bars';
import { findPlan } from '../project/materials';
import { getPieceQuantities } from '../totals/quantities';

function getCompletedQuantity(project: Project, piece: Piece): number {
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
    return isSameCut ? 0 : getCompletedQuantity(project, piece);
  });
}

/** Counts the completed cuts of `pieces` beyond the quantity in `changes`. */
export function countSurplusCuts(
  project: Project,
  pieces: readonly Piece[],
  { quantity }: Partial<Piece>,
): number {
  if (quantity === undefined) return 0;
  return sumBy(pieces, (piece) => Math.max(0, getCompletedQuantity(project, piece) - quantity));
}

/** Counts the completed cuts that count towards a piece in `before` and no longer do in `after`. */
export function countLostCuts(before: Project, after: Project): number {
  if (!before.plans.some(hasCuttingStarted)) return 0;
  const piecesById = indexById(after.pieces);
  return sumBy(before.pieces, (piece) => {
    const laterPiece = piecesById.get(piece.id);
    const laterCount = laterPiece ? getCompletedQuantity(after, laterPiece) : 0;
    return Math.max(0, getCompletedQuantity(before, piece) - laterCount);
  });
}

export function isProjectCut(project: Project): boolean {
  return project.pieces.every(
    (piece) => piece.isLocked || getCompletedQuantity(project, piece) >= piece.quantity,
  );
}
