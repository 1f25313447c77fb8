// The independent check of every plan. It recomputes from the cuts themselves, and uses neither
// the solver's code nor the sizes and capacities that the solver was given.
import type { Piece } from '@/services/model/piece';
import type { BarGroup, Plan, Program } from '@/services/model/plan';
import { indexById, sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';
import { scaleLength, unscaleLength } from '@/utils/units';

import { getAngleAllowances } from './programs/barFit';
import {
  countBars,
  isRemnantProgram,
  isStarted,
  listBarGroups,
  listRemnantIds,
} from './programs/bars';
import { countCuts, hasSameGeometry, sliceCuts } from './programs/cutRuns';
import { tallyCutsByPiece } from './totals/quantities';

function isPositiveInteger(value: number): boolean {
  return Number.isInteger(value) && value > 0;
}

function getRequiredLength({ cutRuns, saw }: Program): number {
  const cutCount = countCuts(cutRuns);
  const cutLength = sumBy(cutRuns, ({ count, lengthMm }) => count * scaleLength(lengthMm));
  if (cutCount === 1) return scaleLength(saw.trimMm) + cutLength;

  const allowanceLength = sumBy(cutRuns, (cutRun) => {
    const { startMm, endMm } = getAngleAllowances(cutRun, saw.kerfMm);
    return cutRun.count * (scaleLength(startMm) + scaleLength(endMm));
  });
  const kerfLength = (cutCount - 1) * scaleLength(saw.kerfMm) + allowanceLength;
  return scaleLength(saw.trimMm) + cutLength + kerfLength + scaleLength(saw.clampMm);
}

function findBarViolation({ cutRuns }: Program, barGroup: BarGroup): string | null {
  const { barCount, remnantId, completedCutCount, offcutDisposal } = barGroup;
  const cutCount = countCuts(cutRuns);
  if (!isPositiveInteger(barCount)) return `barCount ${barCount} is not a positive integer`;
  if (barCount > 1 && (remnantId || offcutDisposal?.type === 'KEEP')) {
    return `barCount ${barCount} shares one remnant`;
  }
  if (completedCutCount > cutCount || (offcutDisposal && completedCutCount < cutCount)) {
    return `completedCutCount ${completedCutCount} contradicts the cut count ${cutCount}`;
  }
  if (sliceCuts(cutRuns, completedCutCount).some(({ rejection }) => rejection)) {
    return `a cut after completedCutCount ${completedCutCount} is rejected`;
  }
  return null;
}

const findProgramViolation = memoizeByIdentity((program: Program): string | null => {
  const { cutRuns, barGroups, stockLengthMm } = program;
  if (cutRuns.length === 0 || barGroups.length === 0) return 'a program has no cut or no bar';
  const invalidRun = cutRuns.find(({ count }) => !isPositiveInteger(count));
  if (invalidRun) return `count ${invalidRun.count} is not a positive integer`;

  const requiredLength = getRequiredLength(program);
  if (requiredLength > scaleLength(stockLengthMm)) {
    return `cuts need ${unscaleLength(requiredLength)} mm, but stockLengthMm is ${stockLengthMm}`;
  }
  return barGroups.map((barGroup) => findBarViolation(program, barGroup)).find(Boolean) ?? null;
});

function findRemnantViolation(plan: Plan): string | null {
  const remnantIds = listRemnantIds(listBarGroups(plan));
  return new Set(remnantIds).size < remnantIds.length ? 'two bars have the same remnantId' : null;
}

/** Started bars are exempt: they were cut from whatever stock there was then. */
export function findStockViolation({ programs, stockItems }: Plan): string | null {
  const newBarPrograms = programs.filter((program) => !isRemnantProgram(program));
  for (const lengthMm of new Set(newBarPrograms.map(({ stockLengthMm }) => stockLengthMm))) {
    const barGroups = newBarPrograms
      .filter(({ stockLengthMm }) => stockLengthMm === lengthMm)
      .flatMap((program) => program.barGroups);
    const stockItem = stockItems.find((item) => item.lengthMm === lengthMm);
    const quantity = stockItem ? (stockItem.quantity ?? Infinity) : 0;
    if (countBars(barGroups) > quantity && !barGroups.every(isStarted)) {
      return `${countBars(barGroups)} bars of ${lengthMm} mm exceed the quantity ${quantity}`;
    }
  }
  return null;
}

function findRequirementViolation(plan: Plan, pieces: readonly Piece[]): string | null {
  const piecesById = indexById(pieces);
  for (const [pieceId, tallies] of tallyCutsByPiece(plan.programs)) {
    const piece = piecesById.get(pieceId);
    if (!piece || !tallies.every(({ cutRun }) => hasSameGeometry(cutRun, piece))) {
      return `cuts of pieceId ${pieceId} match no piece`;
    }
    const plannedCount = sumBy(tallies, (tally) => tally.plannedCount);
    const completedCount = sumBy(tallies, (tally) => tally.completedCount);
    const requiredCount = piece.isLocked ? 0 : piece.quantity;
    if (plannedCount > Math.max(requiredCount, completedCount)) {
      return `${plannedCount} cuts of pieceId ${pieceId} exceed the required ${requiredCount}`;
    }
  }
  return null;
}

/** Describes the first bar that cannot be cut as planned, or returns `null`. */
export function findPlanViolation(plan: Plan): string | null {
  return plan.programs.map(findProgramViolation).find(Boolean) ?? findRemnantViolation(plan);
}

/**
 * Throws unless every bar can be cut as planned. With `pieces`, those of the plan's material, it
 * also requires what only an up-to-date plan has: no surplus cut, and no bar beyond the stock.
 */
export function validatePlan(plan: Plan, pieces?: readonly Piece[]): void {
  const violation =
    findPlanViolation(plan) ??
    (pieces ? (findStockViolation(plan) ?? findRequirementViolation(plan, pieces)) : null);
  if (violation) throw new Error(`Invalid plan for profile "${plan.profile}": ${violation}`);
}
