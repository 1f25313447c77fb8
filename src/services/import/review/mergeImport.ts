import type { NewPiece } from '@/services/model/piece';
import type { Project } from '@/services/model/project';
import { addPieces, updatePieces } from '@/services/planning/project/pieceEdits';

import type { PieceComparison } from './comparePieces';

export type RowAction = 'ADD' | 'REPLACE' | 'SKIP';

export type ReviewedRow = PieceComparison & { action: RowAction };

const DEFAULT_ACTIONS: Record<PieceComparison['status'], RowAction> = {
  NEW: 'ADD',
  CHANGED: 'REPLACE',
  UNCHANGED: 'SKIP',
};

/** Gives each row the action that the user chose for it, or the default for its status. */
export function assignActions(
  comparisons: readonly PieceComparison[],
  actionByPiece: ReadonlyMap<NewPiece, RowAction>,
): ReviewedRow[] {
  return comparisons.map((comparison) => ({
    ...comparison,
    action: actionByPiece.get(comparison.piece) ?? DEFAULT_ACTIONS[comparison.status],
  }));
}

export function selectPieces(rows: readonly ReviewedRow[], action: RowAction): NewPiece[] {
  return rows.filter((row) => row.action === action).map(({ piece }) => piece);
}

/** A replaced row keeps its position, its colour and the lock that the user gave it. */
export function mergeImport(project: Project, rows: readonly ReviewedRow[]): Project {
  const replacementById = new Map(
    rows.flatMap(({ action, piece, existingPiece }) =>
      action === 'REPLACE' && existingPiece ? [[existingPiece.id, piece] as const] : [],
    ),
  );
  const updatedProject = updatePieces(project, replacementById.keys(), ({ id, isLocked }) => ({
    ...replacementById.get(id),
    isLocked,
  }));
  return addPieces(updatedProject, selectPieces(rows, 'ADD'));
}
