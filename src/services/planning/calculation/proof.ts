import type { Remnant } from '@/services/model/inventory';
import { MAX_LENGTH_MM } from '@/services/model/limits';
import type { Plan, Program } from '@/services/model/plan';
import { sumBy } from '@/utils/collections';
import { scaleLength, unscaleLength } from '@/utils/units';

import { fitsAlone, getBarCapacity } from '../programs/barFit';
import { getRepeatCount, isRemnantProgram } from '../programs/bars';
import { getFreeSize } from '../programs/pendingCuts';

import { getBarCost, listStockOptions } from './stockOptions';

/**
 * How far a plan can be from the best one. With one length of new bars that is a bar count.
 * Otherwise it is a length of stock, in which a remnant counts half.
 */
export type PlanProof =
  | { measure: 'BARS'; isOptimal: boolean; excessBarCount: number }
  | { measure: 'LENGTH'; isOptimal: boolean; excessMm: number };

/** Returns the cost as a scaled length; see `getBarCost`. */
export function getProgramsCost(programs: readonly Program[]): number {
  return sumBy(programs, (program) => getRepeatCount(program) * getBarCost(program));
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
  // Where an unused remnant could lower the cost, the bound is no whole number of bars.
  if (stockLengthMm === null || excessCost % scaleLength(stockLengthMm) !== 0) {
    return { measure: 'LENGTH', isOptimal, excessMm: unscaleLength(excessCost) };
  }
  const excessBarCount = excessCost / scaleLength(stockLengthMm);
  return { measure: 'BARS', isOptimal, excessBarCount };
}

/** Bounds the cost of the plan's cuts from their total length alone. */
function getContinuousBound(plan: Plan): number {
  const { programs, saw, usableRemnantMm } = plan;
  const stockLengthMm = getSingleStockLength(plan);
  if (stockLengthMm === null || usableRemnantMm > 0) {
    const cutLength = sumBy(
      programs,
      (program) =>
        getRepeatCount(program) *
        sumBy(program.cutRuns, ({ count, lengthMm }) => count * scaleLength(lengthMm)),
    );
    // What lies on a remnant costs half its length.
    return cutLength - Math.min(cutLength, scaleLength(usableRemnantMm)) / 2;
  }
  const capacity = getBarCapacity(stockLengthMm, saw);
  if (capacity <= 0) return getProgramsCost(programs);
  const freeSize = sumBy(
    programs,
    (program) => getRepeatCount(program) * Math.max(0, getFreeSize(program, saw)),
  );
  return getProgramsCost(programs) - Math.floor(freeSize / capacity) * scaleLength(stockLengthMm);
}

/** Records the remnants that the plan uses, and those of `remnants` that hold one of its cuts. */
export function setUsableRemnants(plan: Plan, remnants: readonly Remnant[]): Plan {
  const shortestMm = plan.programs
    .flatMap(({ cutRuns }) => cutRuns)
    .reduce((shortest, { lengthMm }) => Math.min(shortest, lengthMm), MAX_LENGTH_MM);
  const freeBars = listStockOptions(plan, remnants)
    .map(({ bars }) => bars)
    .filter(({ stockLengthMm }) => fitsAlone(shortestMm, stockLengthMm, plan.saw));
  const usableLength = sumBy(
    [...plan.programs, ...freeBars].filter(isRemnantProgram),
    (bars) => getRepeatCount(bars) * scaleLength(bars.stockLengthMm),
  );
  return { ...plan, usableRemnantMm: unscaleLength(usableLength) };
}

/** Stores the better of `provedBound`, a scaled length, and the continuous bound. */
export function setLowerBound(plan: Plan, provedBound: number): Plan {
  return { ...plan, lowerBoundMm: unscaleLength(Math.max(provedBound, getContinuousBound(plan))) };
}
