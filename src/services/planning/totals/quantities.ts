import type { Material } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import type { CutRun, Plan, Program } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { groupBy, sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

import { listStockOptions } from '../calculation/stockOptions';
import { fitsAlone, getBarCapacity, getCutSize, isTooLong, needsOwnBar } from '../programs/barFit';
import { getRepeatCount } from '../programs/bars';
import { hasSameGeometry } from '../programs/cutRuns';
import { findPlan, getMaterialPieces, resolveMaterial } from '../project/materials';

export interface PieceQuantities {
  /** On a bar, whether cut or not. */
  plannedQuantity: number;
  completedQuantity: number;
  /** Required and on no bar. */
  unplannedQuantity: number;
}

export type UnplannedReason = 'AVAILABLE' | 'LOCKED' | 'TOO_LONG' | 'STOCK_EXHAUSTED';

export interface UnplannedPiece {
  piece: Piece;
  quantity: number;
  reason: UnplannedReason;
}

/** One cut run, counted over all the bars of its program. */
export interface CutTally {
  cutRun: CutRun;
  plannedCount: number;
  completedCount: number;
}

const tallyProgram = memoizeByIdentity((program: Program): CutTally[] => {
  const repeatCount = getRepeatCount(program);
  const tallies: CutTally[] = [];
  let runStart = 0;
  for (const cutRun of program.cutRuns) {
    let completedCount = 0;
    for (const { barCount, completedCutCount } of program.barGroups) {
      completedCount +=
        barCount * Math.max(0, Math.min(cutRun.count, completedCutCount - runStart));
    }
    tallies.push({ cutRun, plannedCount: repeatCount * cutRun.count, completedCount });
    runStart += cutRun.count;
  }
  return tallies.filter(({ cutRun }) => !cutRun.rejection);
});

/** Maps each piece id to its cuts, leaving out rejected ones. */
export const tallyCutsByPiece = memoizeByIdentity((programs: readonly Program[]) =>
  groupBy(programs.flatMap(tallyProgram), ({ cutRun }) => cutRun.pieceId),
);

/** `plan` is that of the piece's material. Cuts made for an earlier length or angle do not count. */
export function getPieceQuantities(piece: Piece, plan: Plan | null): PieceQuantities {
  const allTallies = (plan && tallyCutsByPiece(plan.programs).get(piece.id)) ?? [];
  const tallies = allTallies.filter(({ cutRun }) => hasSameGeometry(cutRun, piece));
  const plannedQuantity = sumBy(tallies, ({ plannedCount }) => plannedCount);
  return {
    plannedQuantity,
    completedQuantity: sumBy(tallies, ({ completedCount }) => completedCount),
    unplannedQuantity: Math.max(0, piece.quantity - plannedQuantity),
  };
}

export function listUnplannedPieces(project: Project, material: Material): UnplannedPiece[] {
  const plan = findPlan(project, material);
  const { saw } = project.settings;
  const { stockItems } = resolveMaterial(project, material);
  const remainingLengthsMm = plan
    ? listStockOptions({ ...plan, stockItems }, []).map(({ bars }) => bars.stockLengthMm)
    : stockItems.map(({ lengthMm }) => lengthMm);
  const longestMm = Math.max(0, ...remainingLengthsMm);

  function getReason(piece: Piece): UnplannedReason {
    if (piece.isLocked) return 'LOCKED';
    if (isTooLong(piece.lengthMm, stockItems, saw)) return 'TOO_LONG';
    const hasStock = needsOwnBar(piece, stockItems, saw)
      ? fitsAlone(piece.lengthMm, longestMm, saw)
      : getCutSize(piece, saw) <= getBarCapacity(longestMm, saw);
    return hasStock ? 'AVAILABLE' : 'STOCK_EXHAUSTED';
  }

  return getMaterialPieces(project, material).flatMap((piece) => {
    const quantity = getPieceQuantities(piece, plan).unplannedQuantity;
    return quantity > 0 ? { piece, quantity, reason: getReason(piece) } : [];
  });
}
