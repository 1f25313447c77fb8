import type { Remnant } from '@/services/model/inventory';
import { isSameMaterial } from '@/services/model/material';
import type { BarGroup, Plan } from '@/services/model/plan';
import { groupBy, sumBy } from '@/utils/collections';
import { scaleLength } from '@/utils/units';

import { createBarGroup, getRepeatCount, isRemnantProgram, listRemnantIds } from './bars';

/** Bars of one length that a plan can still take. */
export interface StockOption {
  lengthMm: number;
  /** `Infinity` for unlimited stock. */
  availableCount: number;
  /** `null` for new bars. */
  remnantIds: string[] | null;
}

/**
 * Returns a bar's cost as a scaled length. A new bar costs its length and a remnant half of it,
 * so that remnants are preferred but a long one is not spent on a short piece.
 */
export function getBarCost(lengthMm: number, isRemnant: boolean): number {
  return scaleLength(lengthMm) / (isRemnant ? 2 : 1);
}

function listNewBarOptions({ programs, stockItems }: Plan): StockOption[] {
  const newBarPrograms = programs.filter((program) => !isRemnantProgram(program));
  const programsByLength = groupBy(newBarPrograms, ({ stockLengthMm }) => stockLengthMm);
  return stockItems.map(({ lengthMm, quantity }) => {
    const usedCount = sumBy(programsByLength.get(lengthMm) ?? [], getRepeatCount);
    return { lengthMm, availableCount: (quantity ?? Infinity) - usedCount, remnantIds: null };
  });
}

function listRemnantOptions(plan: Plan, remnants: readonly Remnant[]): StockOption[] {
  const usedIds = new Set(listRemnantIds(plan.programs.flatMap(({ barGroups }) => barGroups)));
  const freeRemnants = remnants.filter(
    (remnant) => isSameMaterial(remnant, plan) && !usedIds.has(remnant.id),
  );
  return [...groupBy(freeRemnants, ({ lengthMm }) => lengthMm)].map(([lengthMm, group]) => ({
    lengthMm,
    availableCount: group.length,
    remnantIds: group.map(({ id }) => id),
  }));
}

/** Lists what is left of the plan's stock, and of `remnants`, after the plan's own bars. */
export function listStockOptions(plan: Plan, remnants: readonly Remnant[]): StockOption[] {
  const options = [...listNewBarOptions(plan), ...listRemnantOptions(plan, remnants)];
  return options.filter(({ availableCount }) => availableCount > 0);
}

/** Removes `barCount` bars from `option`, which it mutates, and returns them. */
export function takeBars(option: StockOption, barCount: number): BarGroup[] {
  option.availableCount -= barCount;
  if (!option.remnantIds) return [createBarGroup(barCount, null)];
  return option.remnantIds.splice(0, barCount).map((remnantId) => createBarGroup(1, remnantId));
}
