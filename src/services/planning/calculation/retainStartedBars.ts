// What is cut stays cut: a recalculation starts from the bars that the saw has touched.
import type { Piece } from '@/services/model/piece';
import type { CutRun, Plan, Program } from '@/services/model/plan';
import { indexById } from '@/utils/collections';

import { getRepeatCount, isStarted, splitByBarGroup } from '../programs/bars';
import { hasSameGeometry, joinCutRuns } from '../programs/cutRuns';
import { mergePrograms } from '../programs/mergePrograms';
import {
  addCuts,
  countFittingCuts,
  getCompletedCuts,
  getPendingCuts,
} from '../programs/pendingCuts';
import { getPieceQuantities } from '../totals/quantities';

/**
 * Returns `emptyPlan` with the started bars of `previousPrograms`. Completed cuts all stay, and are
 * rejected if their piece has changed. Pending cuts stay while they are required and still fit.
 */
export function retainStartedBars(
  emptyPlan: Plan,
  previousPrograms: readonly Program[],
  pieces: readonly Piece[],
): Plan {
  const startedBars = splitByBarGroup(previousPrograms).filter(({ barGroups }) =>
    barGroups.every(isStarted),
  );
  if (startedBars.length === 0) return emptyPlan;

  const piecesById = indexById(pieces);
  function isCurrent(cutRun: CutRun): boolean {
    const piece = piecesById.get(cutRun.pieceId);
    return piece !== undefined && hasSameGeometry(cutRun, piece);
  }
  function updateRejection(cutRun: CutRun): CutRun {
    if (cutRun.rejection === 'SPOILED') return cutRun;
    return { ...cutRun, rejection: isCurrent(cutRun) ? null : 'PIECE_CHANGED' };
  }

  const completedParts = startedBars.map((bars) => ({
    ...bars,
    cutRuns: joinCutRuns(getCompletedCuts(bars).map(updateRejection)),
  }));
  const completedPlan = { ...emptyPlan, programs: completedParts };
  const missingCounts = new Map(
    pieces
      .filter(({ isLocked }) => !isLocked)
      .map((piece) => [piece.id, getPieceQuantities(piece, completedPlan).unplannedQuantity]),
  );

  function restoreCuts(bars: Program, cutRun: CutRun): Program {
    const missingCount = missingCounts.get(cutRun.pieceId) ?? 0;
    const count = Math.min(
      cutRun.count,
      Math.floor(missingCount / getRepeatCount(bars)),
      countFittingCuts(bars, cutRun, emptyPlan.saw),
    );
    missingCounts.set(cutRun.pieceId, missingCount - count * getRepeatCount(bars));
    return count > 0 ? addCuts(bars, [{ ...cutRun, count }], emptyPlan.saw) : bars;
  }

  const programs = startedBars.map((bars, index) =>
    getPendingCuts(bars).filter(isCurrent).reduce(restoreCuts, completedParts[index]),
  );
  return { ...emptyPlan, programs: mergePrograms(programs) };
}
