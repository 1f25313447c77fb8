import Decimal from 'decimal.js';

import type { Program } from '@/services/model/plan';
import { sumDecimals } from '@/utils/decimal';
import { MM_PER_UNIT } from '@/utils/units';

import type { ResolvedMaterial } from '../project/materials';

import { getTotals, listStockUsage, type StockUsage } from './totals';

/** The weight and cost of some steel. A value is `null` when its inputs are missing. */
export interface Valuation {
  weightKg: number | null;
  cost: number | null;
}

/** A sum is incomplete when it leaves out a part that has no value. */
export interface ValuationSum extends Valuation {
  isWeightIncomplete: boolean;
  isCostIncomplete: boolean;
}

/** The cost is rounded to cents here, so that printed lines add up to their printed total. */
export function valueLength(lengthMm: Decimal.Value, material: ResolvedMaterial): Valuation {
  const { weightPerMetreKg, pricePerKg } = material;
  if (weightPerMetreKg === null) return { weightKg: null, cost: null };
  const weight = Decimal.div(lengthMm, MM_PER_UNIT.m).times(weightPerMetreKg);
  const cost = pricePerKg === null ? null : weight.times(pricePerKg).toDecimalPlaces(2).toNumber();
  return { weightKg: weight.toNumber(), cost };
}

export function valueStockUsage(usage: StockUsage, material: ResolvedMaterial): Valuation {
  return valueLength(Decimal.mul(usage.lengthMm, usage.barCount), material);
}

function sumKnownValues(values: (number | null)[]): { sum: number | null; isIncomplete: boolean } {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return { sum: null, isIncomplete: false };
  const sum = sumDecimals(knownValues, (value) => value).toNumber();
  return { sum, isIncomplete: knownValues.length < values.length };
}

export function sumValuations(valuations: readonly Valuation[]): ValuationSum {
  const weight = sumKnownValues(valuations.map(({ weightKg }) => weightKg));
  const cost = sumKnownValues(valuations.map((valuation) => valuation.cost));
  return {
    weightKg: weight.sum,
    cost: cost.sum,
    isWeightIncomplete: weight.isIncomplete,
    isCostIncomplete: cost.isIncomplete,
  };
}

/** Values the whole bars of `programs`, remnants included. An offcut that they reuse counts once. */
export function valuePrograms(programs: readonly Program[], material: ResolvedMaterial): Valuation {
  const newLengths = listStockUsage(programs)
    .filter(({ isRemnant }) => !isRemnant)
    .map(({ lengthMm, barCount }) => Decimal.mul(lengthMm, barCount));
  const remnantLength = Decimal.sub(getTotals(programs).stockMm, Decimal.sum(0, ...newLengths));
  return sumValuations(
    [...newLengths, remnantLength].map((length) => valueLength(length, material)),
  );
}
