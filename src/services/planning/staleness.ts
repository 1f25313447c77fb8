import { isSameMaterial } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { getSawKey, isSameStock } from '@/services/model/stock';
import { indexById } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

import { listReservedRemnants, type ProjectInventory } from './inventory';
import { hasSameGeometry } from './programs/cutRuns';
import { resolveMaterial } from './project/materials';
import { type CutTally, getPieceQuantities, tallyCutsByPiece } from './totals/quantities';
import { findStockViolation } from './validatePlan';

export type StaleReason =
  | 'PIECE_CHANGED'
  | 'PIECE_DELETED'
  | 'PIECE_LOCKED'
  | 'QUANTITY_REDUCED'
  | 'SAW_CHANGED'
  | 'STOCK_CHANGED'
  | 'REMNANT_UNAVAILABLE';

const getPiecesById = memoizeByIdentity(indexById<Piece>);

function findPieceReason(
  plan: Plan,
  piece: Piece | undefined,
  tallies: CutTally[],
): StaleReason | null {
  if (!piece) return 'PIECE_DELETED';
  const isUnchanged =
    isSameMaterial(piece, plan) && tallies.every(({ cutRun }) => hasSameGeometry(cutRun, piece));
  if (!isUnchanged) return 'PIECE_CHANGED';

  const { plannedQuantity, completedQuantity } = getPieceQuantities(piece, plan);
  // A recalculation cannot take back completed cuts.
  if (plannedQuantity === completedQuantity) return null;
  if (piece.isLocked) return 'PIECE_LOCKED';
  return plannedQuantity > piece.quantity ? 'QUANTITY_REDUCED' : null;
}

/** A cut that was rejected for a change of its piece counts again once the piece matches it. */
function hasObsoleteRejection(plan: Plan, piecesById: Map<string, Piece>): boolean {
  return plan.programs.some(({ cutRuns }) =>
    cutRuns.some((cutRun) => {
      if (cutRun.rejection !== 'PIECE_CHANGED') return false;
      const piece = piecesById.get(cutRun.pieceId);
      return piece !== undefined && isSameMaterial(piece, plan) && hasSameGeometry(cutRun, piece);
    }),
  );
}

function lacksRemnant(plan: Plan, { remnants }: ProjectInventory): boolean {
  const remnantsById = indexById(remnants);
  return listReservedRemnants(plan).some(({ id, lengthMm }) => {
    const remnant = remnantsById.get(id);
    return remnant?.lengthMm !== lengthMm || !isSameMaterial(remnant, plan);
  });
}

/** Compares the inputs that `plan` was made from with today's. No reason means up to date. */
export function listStaleReasons(
  project: Project,
  plan: Plan,
  inventory: ProjectInventory,
): StaleReason[] {
  const reasons = new Set<StaleReason>();
  const piecesById = getPiecesById(project.pieces);
  for (const [pieceId, tallies] of tallyCutsByPiece(plan.programs)) {
    const reason = findPieceReason(plan, piecesById.get(pieceId), tallies);
    if (reason) reasons.add(reason);
  }
  if (hasObsoleteRejection(plan, piecesById)) reasons.add('PIECE_CHANGED');
  if (getSawKey(plan.saw) !== getSawKey(project.settings.saw)) reasons.add('SAW_CHANGED');

  const { stockItems } = resolveMaterial(project, plan);
  if (!isSameStock(plan.stockItems, stockItems) || findStockViolation(plan)) {
    reasons.add('STOCK_CHANGED');
  }
  if (lacksRemnant(plan, inventory)) reasons.add('REMNANT_UNAVAILABLE');
  return [...reasons];
}
