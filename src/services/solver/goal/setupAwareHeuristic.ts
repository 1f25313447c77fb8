'worklet';

// Sequential heuristic with a set-up cost. It chooses pattern and repeat count together: the next
// column is the one with the most value for the length of its bars plus one set-up.

import { createColumn } from '../columns';
import type { Column } from '../cost/types';
import { spendWork } from '../cost/workMeter';

import type { GoalSearch } from './objective';
import { maximizeFillValue, type ValuedItem, type ValueFill } from './valueFill';

/** What remains for a plan under construction, and the settings of its choices. */
export interface Construction {
  /** In descending order of density. */
  items: ValuedItem[];
  stockCounts: number[];
  remainingCost: number;
  /** `Infinity` when the offcut is not limited. */
  remainingOffcut: number;
  /** The price of one more column, as a length of stock. */
  setupSize: number;
  nodeLimit: number;
}

interface Choice {
  fill: ValueFill;
  stockIndex: number;
  repeatCount: number;
  /** Value per length, the set-up included. */
  score: number;
}

/** Each tried repeat count is lower than the last by a random share of up to this. */
const MAX_REPEAT_STEP = 0.6;
const COLUMN_WORK = 30;

function countRepeats(fill: ValueFill, barCount: number, remainingOffcut: number): number {
  const offcutLimit = fill.offcut > 0 ? Math.floor(remainingOffcut / fill.offcut) : Infinity;
  return fill.items.reduce(
    (count, item, position) => Math.min(count, Math.floor(item.demand / fill.counts[position])),
    Math.min(barCount, offcutLimit),
  );
}

/** Returns the best choice for one stock item if it beats `incumbent`, and otherwise `incumbent`. */
function chooseForStock(
  { instance, random, meter }: GoalSearch,
  construction: Construction,
  stockIndex: number,
  incumbent: Choice | null,
): Choice | null {
  const { items, setupSize, nodeLimit, remainingCost, remainingOffcut } = construction;
  const { capacity, cost } = instance.stockItems[stockIndex];
  const affordableCount = cost > 0 ? Math.floor(remainingCost / cost) : Infinity;
  const barCount = Math.min(construction.stockCounts[stockIndex], affordableCount);
  if (barCount === 0) return incumbent;

  const maxDemand = items.reduce((max, item) => Math.max(max, item.demand), 0);
  let best = incumbent;
  let count = Math.min(barCount, maxDemand);
  while (count > 0 && !meter.isStopped) {
    const minValue = (best?.score ?? 0) * (capacity + setupSize / count);
    if (minValue >= capacity * items[0].density) break;
    // A repeated bar may leave up to twice the average offcut.
    const maxOffcut = remainingOffcut / (count > 1 ? Math.max(count, barCount / 2) : 1);
    const request = { capacity, repeatCount: count, minValue, maxOffcut, nodeLimit };
    const fill = maximizeFillValue(items, request, meter);
    if (fill !== null) {
      const repeatCount = countRepeats(fill, barCount, remainingOffcut);
      const score = fill.value / (capacity + setupSize / repeatCount);
      best = { fill, stockIndex, repeatCount, score };
    }
    count = Math.min(count - 1, Math.round(count * (1 - MAX_REPEAT_STEP * random())));
  }
  return best;
}

function applyChoice({ instance }: GoalSearch, construction: Construction, choice: Choice): Column {
  const { fill, stockIndex, repeatCount } = choice;
  const countByIndex = new Map<number, number>();
  fill.items.forEach((item, position) => {
    countByIndex.set(item.index, fill.counts[position]);
    item.demand -= fill.counts[position] * repeatCount;
  });
  construction.items = construction.items.filter((item) => item.demand > 0);
  construction.stockCounts[stockIndex] -= repeatCount;
  construction.remainingCost -= repeatCount * instance.stockItems[stockIndex].cost;
  construction.remainingOffcut -= repeatCount * fill.offcut;
  return createColumn(stockIndex, countByIndex, repeatCount);
}

/** Consumes `construction` until its items, its stock or its cost run out. */
export function buildWithSetups(search: GoalSearch, construction: Construction): Column[] {
  const columns: Column[] = [];
  while (construction.items.length > 0) {
    const choice = construction.stockCounts.reduce<Choice | null>(
      (best, _, stockIndex) => chooseForStock(search, construction, stockIndex, best),
      null,
    );
    if (choice === null) break;
    columns.push(applyChoice(search, construction, choice));
    spendWork(search.meter, COLUMN_WORK + construction.items.length);
  }
  return columns;
}
