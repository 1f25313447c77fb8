import type { Remnant } from '@/services/model/inventory';
import { isSameMaterial } from '@/services/model/material';
import type { BarGroup, Plan, Program } from '@/services/model/plan';
import type { SawSettings } from '@/services/model/stock';
import { groupBy, sumBy } from '@/utils/collections';
import { scaleLength } from '@/utils/units';

import { getBarCapacity } from '../programs/barFit';
import {
  countBars,
  createBarGroup,
  getRepeatCount,
  isRemnantProgram,
  listBarGroups,
  listRemnantIds,
  splitByBarGroup,
} from '../programs/bars';
import { getFreeSize } from '../programs/pendingCuts';

/** Equal bars that can take cuts. */
export interface StockOption {
  /** The bars as they are now, which is with no cuts unless they are started. */
  bars: Program;
  /** `Infinity` for unlimited stock. */
  availableCount: number;
  capacity: number;
  /** What using one of the bars adds to the plan's cost. */
  cost: number;
}

/**
 * Returns a bar's cost as a scaled length. A new bar costs its length and a remnant half of it,
 * so that remnants are preferred but a long one is not spent on a short piece.
 */
export function getBarCost(program: Program): number {
  return scaleLength(program.stockLengthMm) / (isRemnantProgram(program) ? 2 : 1);
}

function createOption(stockLengthMm: number, barGroups: BarGroup[], saw: SawSettings): StockOption {
  const bars = { stockLengthMm, saw, cutRuns: [], barGroups, isAtSaw: false };
  const capacity = getBarCapacity(stockLengthMm, saw);
  return { bars, availableCount: countBars(barGroups), capacity, cost: getBarCost(bars) };
}

function listNewBarOptions({ programs, stockItems, saw }: Plan): StockOption[] {
  const newBarPrograms = programs.filter((program) => !isRemnantProgram(program));
  const programsByLength = groupBy(newBarPrograms, ({ stockLengthMm }) => stockLengthMm);
  return stockItems.map(({ lengthMm, quantity }) => {
    const usedCount = sumBy(programsByLength.get(lengthMm) ?? [], getRepeatCount);
    return createOption(lengthMm, [createBarGroup((quantity ?? Infinity) - usedCount, null)], saw);
  });
}

function listRemnantOptions(plan: Plan, remnants: readonly Remnant[]): StockOption[] {
  const usedIds = new Set(listRemnantIds(listBarGroups(plan)));
  const freeRemnants = remnants.filter(
    (remnant) => isSameMaterial(remnant, plan) && !usedIds.has(remnant.id),
  );
  return [...groupBy(freeRemnants, ({ lengthMm }) => lengthMm)].map(([lengthMm, group]) => {
    const barGroups = group.map(({ id }) => createBarGroup(1, id));
    return createOption(lengthMm, barGroups, plan.saw);
  });
}

/** Lists what is left of the plan's stock, and of `remnants`, after the plan's own bars. */
export function listStockOptions(plan: Plan, remnants: readonly Remnant[]): StockOption[] {
  const options = [...listNewBarOptions(plan), ...listRemnantOptions(plan, remnants)];
  return options.filter(({ availableCount }) => availableCount > 0);
}

/** On a bar started with a wider blade, a cut has another size than the solver is given. */
export function hasWiderKerf(program: Program, planSaw: SawSettings): boolean {
  return program.saw.kerfMm > planSaw.kerfMm;
}

/** Offers the room on each bar of `programs`, which are already paid for. */
export function listOffcutOptions(programs: readonly Program[], saw: SawSettings): StockOption[] {
  return splitByBarGroup(programs).map((bars) => {
    const isClosed = bars.barGroups[0].offcutDisposal !== null || hasWiderKerf(bars, saw);
    const capacity = isClosed ? 0 : getFreeSize(bars, saw);
    return { bars, availableCount: getRepeatCount(bars), capacity, cost: 0 };
  });
}

/** Removes `barCount` bars from `option`, which it mutates, and returns them. */
export function takeBars(option: StockOption, barCount: number): Program {
  const { bars, availableCount } = option;
  option.availableCount -= barCount;
  const barGroups = isRemnantProgram(bars)
    ? bars.barGroups.slice(option.availableCount, availableCount)
    : [{ ...bars.barGroups[0], barCount }];
  return { ...bars, barGroups };
}

export function takeRemainingBars(offcutOptions: StockOption[]): Program[] {
  return offcutOptions
    .filter(({ availableCount }) => availableCount > 0)
    .map((option) => takeBars(option, option.availableCount));
}
