'worklet';

// Sequential value correction. It builds plan after plan from item values. Items that end on poor
// bars, or on none, gain value, so the next plan places them earlier.

import { getPlannedDemands, getTotalCost, getTotalOffcutSize, getUsedSize } from '../columns';
import type { Column } from '../cost/types';
import { spendWork } from '../cost/workMeter';
import type { Instance } from '../instance';
import type { Random } from '../random';

import { computePenalty, type GoalSearch } from './objective';
import { buildWithSetups, type Construction } from './setupAwareHeuristic';

/** What all plans of one series share. Each series draws its own settings. */
interface Series {
  demands: number[];
  stockCounts: number[];
  maxCost: number;
  maxOffcut: number;
  /** At most 1. It shrinks every preference that competes with filling the bars. */
  scale: number;
  nodeLimit: number;
  /** Value per unit of size. It is corrected after each plan. */
  densities: number[];
}

const BASE_NODE_LIMIT = 30;
const LONG_ITEM_BONUS = 0.08;
const DENSITY_NOISE = 0.02;
const UNPLANNED_BONUS = 0.5;
const MAX_CORRECTION = 0.3;
const CORRECTION_RATE = 0.3;
const MAX_SETUP_BAR_COUNT = 2;
const MIN_SETUP_RATIO = 0.03;
/** A job with this share of a bar as offcut per column needs no scale below 1. */
const LOOSE_OFFCUT_RATIO = 0.1;
const MIN_SCALE = 0.001;
const OFFCUT_LIMIT_PROBABILITY = 0.5;
const ITEM_WORK = 12;

/** Returns a number between about `min` and 1, with each halving equally likely. */
function sampleLogUniform(min: number, random: Random): number {
  const halvingCount = 31 - Math.clz32(1 / min);
  return halvingCount > 0 ? (1 - random() / 2) / (1 << Math.floor(random() * halvingCount)) : 1;
}

/** The bars of `reference`, and with `canExchange` any number of the unlimited stock items. */
function countStock(instance: Instance, reference: Column[], canExchange: boolean): number[] {
  const stockCounts = instance.stockItems.map(({ availableCount }): number =>
    canExchange && availableCount === null ? Infinity : 0,
  );
  for (const { stockIndex, repeatCount } of reference) stockCounts[stockIndex] += repeatCount;
  return stockCounts;
}

function createSeries({ instance, random }: GoalSearch, reference: Column[]): Series {
  const maxCapacity = instance.stockItems[0].capacity;
  const totalOffcut = getTotalOffcutSize(instance, reference);
  const offcutRatio = totalOffcut / maxCapacity / reference.length;
  const minScale = Math.min(1, MIN_SCALE + offcutRatio / LOOSE_OFFCUT_RATIO);
  const scale = sampleLogUniform(minScale, random);
  return {
    demands: getPlannedDemands(instance, reference),
    stockCounts: countStock(instance, reference, random() < 0.5),
    maxCost: getTotalCost(instance, reference),
    maxOffcut: random() < OFFCUT_LIMIT_PROBABILITY ? totalOffcut : Infinity,
    scale,
    nodeLimit: BASE_NODE_LIMIT / Math.sqrt(minScale),
    densities: instance.sizes.map(
      (size) => 1 + scale * LONG_ITEM_BONUS * (Math.sqrt(size / maxCapacity) - 0.5),
    ),
  };
}

function startConstruction({ instance, random }: GoalSearch, series: Series): Construction {
  const { demands, densities, scale } = series;
  const maxSetupSize = scale * MAX_SETUP_BAR_COUNT * instance.stockItems[0].capacity;
  const items = instance.sizes
    .map((size, index) => {
      const density = densities[index] * (1 + scale * DENSITY_NOISE * (random() - 0.5));
      return { index, size, demand: demands[index], density };
    })
    .filter((item) => item.demand > 0)
    .sort((left, right) => right.density - left.density);
  return {
    items,
    stockCounts: series.stockCounts.slice(),
    remainingCost: series.maxCost,
    remainingOffcut: series.maxOffcut,
    setupSize: maxSetupSize * sampleLogUniform(MIN_SETUP_RATIO, random),
    nodeLimit: series.nodeLimit,
  };
}

/** Moves each density towards the one at which the item's bars would be worth their length. */
function correctDensities(instance: Instance, series: Series, columns: Column[]): void {
  const { demands, densities } = series;
  const values = instance.sizes.map((size, index) => size * densities[index]);
  const unplannedRatio = 1 + series.scale * UNPLANNED_BONUS;
  const maxRatio = 1 + series.scale * MAX_CORRECTION;
  const meanRatios = demands.map(() => unplannedRatio);
  columns.forEach((column) => {
    const { capacity } = instance.stockItems[column.stockIndex];
    const ratio = Math.min(maxRatio, capacity / getUsedSize(values, column));
    column.itemIndices.forEach((index, position) => {
      const share = (column.counts[position] * column.repeatCount) / demands[index];
      meanRatios[index] += share * (ratio - unplannedRatio);
    });
  });
  meanRatios.forEach((ratio, index) => (densities[index] *= 1 + CORRECTION_RATE * (ratio - 1)));
}

/**
 * Returns the best of the plans built within `workLimit` that cut the items of `reference` at no
 * higher cost, or null when none does.
 */
export function searchByValueCorrection(
  search: GoalSearch,
  reference: Column[],
  workLimit: number,
): Column[] | null {
  const { instance, meter } = search;
  const series = createSeries(search, reference);
  const endWork = meter.spentWork + workLimit;
  let bestColumns: Column[] | null = null;
  let bestPenalty = Infinity;
  while (meter.spentWork < endWork && !meter.isStopped) {
    const construction = startConstruction(search, series);
    spendWork(meter, ITEM_WORK * instance.sizes.length);
    const columns = buildWithSetups(search, construction);
    correctDensities(instance, series, columns);
    const penalty = construction.items.length === 0 ? computePenalty(search, columns) : Infinity;
    if (penalty < bestPenalty) {
      bestColumns = columns;
      bestPenalty = penalty;
    }
  }
  return bestColumns;
}
