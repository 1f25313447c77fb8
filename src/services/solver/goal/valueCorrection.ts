'worklet';

// Sequential value correction over (pattern, repeat count). Each plan is built by taking, again and
// again, the column with the most value for the cost of its bars plus one set-up. Items that end on
// poor bars, or on none, gain value, so the next plan places them earlier.

import { createColumn, getTotalCost, getUnplannedDemands, getOffcutSize } from '../columns';
import type { Column } from '../cost/types';
import { spendWork } from '../cost/workMeter';
import type { GoalSearch } from './neighborhoodSearch';
import { computePenalty } from './objective';
import { maximizeFillValue, type ValuedItem, type ValueFill } from './valueFill';

/** One plan under construction. */
interface Construction {
  /** The items that remain, in descending order of density. */
  items: ValuedItem[];
  stockCounts: number[];
  remainingCost: number;
  /** The price of one more column, as a length of stock. */
  setupSize: number;
  nodeLimit: number;
}

interface Choice {
  fill: ValueFill;
  stockIndex: number;
  repeatCount: number;
  score: number;
}

const BASE_NODE_LIMIT = 25;
const LONG_ITEM_BONUS = 0.08;
const DENSITY_NOISE = 0.02;
const UNPLACED_BONUS = 0.2;
const MAX_CORRECTION = 1.3;
const CORRECTION_RATE = 0.3;
const MAX_SETUP_BARS = 3;
const MIN_SETUP_RATIO = 0.03;
const TIGHTNESS_FACTOR = 10;
const REPEAT_STEP = 0.5;

/** Returns a number between `min` and 1 whose logarithm is about uniform. */
function sampleScale(min: number, random: () => number): number {
  const octaveCount = 31 - Math.clz32(1 / min);
  if (octaveCount <= 0) return 1;
  return (1 - random() / 2) / (1 << Math.floor(random() * octaveCount));
}

function chooseForStock(
  { instance, random, meter }: GoalSearch,
  construction: Construction,
  stockIndex: number,
  minScore: number,
): Choice | null {
  const { items, setupSize, nodeLimit } = construction;
  const { capacity, cost } = instance.stockItems[stockIndex];
  const affordableCount = cost > 0 ? Math.floor(construction.remainingCost / cost) : Infinity;
  const barCount = Math.min(construction.stockCounts[stockIndex], affordableCount);
  const maxDemand = items.reduce((max, item) => Math.max(max, item.demand), 0);
  let best: Choice | null = null;
  let score = minScore;
  let minCount = Math.min(barCount, maxDemand);
  while (minCount > 0) {
    const minValue = score * (capacity + setupSize / minCount);
    if (minValue >= capacity * items[0].density) break;
    const request = { capacity, repeatCount: minCount, minValue, nodeLimit };
    const fill = maximizeFillValue(items, request, meter);
    if (fill !== null) {
      const repeatCount = fill.items.reduce(
        (count, item, position) => Math.min(count, Math.floor(item.demand / fill.counts[position])),
        barCount,
      );
      score = fill.value / (capacity + setupSize / repeatCount);
      best = { fill, stockIndex, repeatCount, score };
    }
    minCount = Math.min(minCount - 1, Math.round(minCount * (1 - REPEAT_STEP * random())));
  }
  return best;
}

function chooseColumn(search: GoalSearch, construction: Construction): Choice | null {
  let best: Choice | null = null;
  for (let stockIndex = 0; stockIndex < construction.stockCounts.length; stockIndex++) {
    if (construction.stockCounts[stockIndex] === 0) continue;
    best = chooseForStock(search, construction, stockIndex, best?.score ?? 0) ?? best;
  }
  return best;
}

/** Builds columns until the items or the stock run out, and sums each item's corrections. */
function buildPlan(
  search: GoalSearch,
  construction: Construction,
  corrections: number[],
): Column[] {
  const columns: Column[] = [];
  while (construction.items.length > 0 && !search.meter.isStopped) {
    const choice = chooseColumn(search, construction);
    if (choice === null) break;
    const { fill, stockIndex, repeatCount } = choice;
    const { capacity, cost } = search.instance.stockItems[stockIndex];
    const correction = Math.min(MAX_CORRECTION, capacity / fill.value);
    const countByIndex = new Map<number, number>();
    fill.items.forEach((item, position) => {
      countByIndex.set(item.index, fill.counts[position]);
      item.demand -= fill.counts[position] * repeatCount;
      corrections[item.index] += fill.counts[position] * repeatCount * correction;
    });
    columns.push(createColumn(stockIndex, countByIndex, repeatCount));
    construction.items = construction.items.filter((item) => item.demand > 0);
    construction.stockCounts[stockIndex] -= repeatCount;
    construction.remainingCost -= repeatCount * cost;
    spendWork(search.meter, 30 + construction.items.length);
  }
  return columns;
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
  const { instance, objective, random, meter } = search;
  const { sizes, stockItems } = instance;
  const maxCapacity = stockItems[0].capacity;
  const unplanned = getUnplannedDemands(instance, reference);
  const demands = instance.demands.map((demand, index) => demand - unplanned[index]);
  const totalOffcut = reference.reduce(
    (sum, column) => sum + column.repeatCount * getOffcutSize(instance, column),
    0,
  );
  const scale = sampleScale(
    1e-4 + (TIGHTNESS_FACTOR * totalOffcut) / maxCapacity / reference.length,
    random,
  );
  const stockCounts = stockItems.map(() => 0);
  reference.forEach((column) => (stockCounts[column.stockIndex] += column.repeatCount));
  if (random() < 0.5) {
    stockItems.forEach((stockItem, index) => {
      if (stockItem.availableCount === null) stockCounts[index] = Infinity;
    });
  }
  const densities = sizes.map(
    (size) => 1 + scale * LONG_ITEM_BONUS * (Math.sqrt(size / maxCapacity) - 0.6),
  );
  const endWork = meter.spentWork + workLimit;
  let bestColumns: Column[] | null = null;
  let bestPenalty = Infinity;
  while (meter.spentWork < endWork && !meter.isStopped) {
    const items = sizes
      .map((size, index) => {
        const density = densities[index] * (1 + scale * DENSITY_NOISE * (random() - 0.5));
        return { index, size, demand: demands[index], density };
      })
      .filter((item) => item.demand > 0)
      .sort((left, right) => right.density - left.density);
    spendWork(meter, 12 * sizes.length);
    const construction = {
      items,
      stockCounts: stockCounts.slice(),
      remainingCost: getTotalCost(instance, reference),
      setupSize: scale * MAX_SETUP_BARS * maxCapacity * sampleScale(MIN_SETUP_RATIO, random),
      nodeLimit: BASE_NODE_LIMIT / Math.sqrt(scale),
    };
    const corrections = sizes.map(() => 0);
    const columns = buildPlan(search, construction, corrections);
    items.forEach(({ index, demand }) => {
      const correction =
        (corrections[index] + demand * (1 + scale * UNPLACED_BONUS)) / demands[index];
      densities[index] *= 1 + CORRECTION_RATE * (correction - 1);
    });
    if (construction.items.length > 0) continue;
    const penalty = computePenalty(instance, objective, columns);
    if (penalty < bestPenalty) {
      bestColumns = columns;
      bestPenalty = penalty;
    }
  }
  return bestColumns;
}
