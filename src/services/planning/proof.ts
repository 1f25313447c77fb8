import type { Plan, Program } from '@/services/model/plan';
import { sumBy } from '@/utils/collections';
import { scaleLength, unscaleLength } from '@/utils/units';

import { getBarCapacity } from './barFit';
import { getRepeatCount, isRemnantProgram } from './bars';
import { getFreeSize } from './pendingCuts';
import { getBarCost } from './stockOptions';

/**
 * How far a plan can be from the best one. With one length of new bars that is a bar count.
 * Otherwise it is a length of stock, in which a remnant counts half.
 */
export type PlanProof =
  | { measure: 'BARS'; isOptimal: boolean; excessBarCount: number }
  | { measure: 'LENGTH'; isOptimal: boolean; excessMm: number };

/** Returns the cost as a scaled length; see `getBarCost`. */
export function getProgramsCost(programs: readonly Program[]): number {
  return sumBy(
    programs,
    (program) =>
      getRepeatCount(program) * getBarCost(program.stockLengthMm, isRemnantProgram(program)),
  );
}

/** Returns the plan's only bar length, or `null` when it has several or uses remnants. */
export function getSingleStockLength({ stockItems, programs }: Plan): number | null {
  const { lengthMm } = stockItems[0];
  const isSingle =
    stockItems.length === 1 &&
    programs.every((program) => program.stockLengthMm === lengthMm && !isRemnantProgram(program));
  return isSingle ? lengthMm : null;
}

export function getPlanProof(plan: Plan): PlanProof {
  const cost = getProgramsCost(plan.programs);
  const isOptimal = unscaleLength(cost) <= plan.lowerBoundMm;
  const excessCost = isOptimal ? 0 : cost - scaleLength(plan.lowerBoundMm);
  const stockLengthMm = getSingleStockLength(plan);
  if (stockLengthMm === null) {
    return { measure: 'LENGTH', isOptimal, excessMm: unscaleLength(excessCost) };
  }
  const excessBarCount = Math.ceil(excessCost / scaleLength(stockLengthMm));
  return { measure: 'BARS', isOptimal, excessBarCount };
}

/** Bounds the cost of the plan's cuts from their total length alone. */
function getContinuousBound(plan: Plan): number {
  const { programs, saw } = plan;
  const stockLengthMm = getSingleStockLength(plan);
  if (stockLengthMm === null) {
    const cutLength = sumBy(
      programs,
      (program) =>
        getRepeatCount(program) *
        sumBy(program.cutRuns, ({ count, lengthMm }) => count * scaleLength(lengthMm)),
    );
    // A remnant saves exactly what it costs: half its length.
    return Math.max(0, cutLength - getProgramsCost(programs.filter(isRemnantProgram)));
  }
  const capacity = getBarCapacity(stockLengthMm, saw);
  if (capacity <= 0) return getProgramsCost(programs);
  const freeSize = sumBy(
    programs,
    (program) => getRepeatCount(program) * Math.max(0, getFreeSize(program, saw)),
  );
  return getProgramsCost(programs) - Math.floor(freeSize / capacity) * scaleLength(stockLengthMm);
}

/** Stores the better of `provedBound`, a scaled length, and the continuous bound. */
export function setLowerBound(plan: Plan, provedBound: number): Plan {
  return { ...plan, lowerBoundMm: unscaleLength(Math.max(provedBound, getContinuousBound(plan))) };
}
