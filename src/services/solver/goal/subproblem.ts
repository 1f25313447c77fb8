'worklet';

// The subproblem of a neighbourhood search move: the items and the bars of a few columns.

import type { Column } from '../cost/types';
import type { Instance } from '../instance';
import type { Random } from '../random';

import type { Placement, Slot } from './itemAssignment';
import { createItemList, type ItemList } from './itemList';

export interface StockSlot extends Slot {
  stockIndex: number;
  /** An item that is already on the bar. `capacity` excludes it. */
  anchorIndex: number | null;
}

export interface Subproblem {
  items: ItemList;
  /** The instance's index of each item. */
  itemIndices: number[];
  slots: StockSlot[];
}

const ORDER_NOISE = 0.3;

/**
 * An anchor fits only the longest stock item, and never shares a bar with another anchor. It can
 * stay on its bars at no loss, which leaves the search fewer items and fewer repeat counts.
 */
function isAnchor({ stockItems }: Instance, size: number): boolean {
  return 2 * size > stockItems[0].capacity && size > (stockItems[1]?.capacity ?? 0);
}

function createSlot(
  instance: Instance,
  { stockIndex, itemIndices, repeatCount }: Column,
): StockSlot {
  const { capacity } = instance.stockItems[stockIndex];
  const maxSize = instance.sizes[itemIndices[0]];
  return isAnchor(instance, maxSize)
    ? { stockIndex, anchorIndex: itemIndices[0], capacity: capacity - maxSize, repeatCount }
    : { stockIndex, anchorIndex: null, capacity, repeatCount };
}

/** Long and numerous items come first, as they are the hardest to place. */
export function createSubproblem(
  instance: Instance,
  columns: Column[],
  random: Random,
): Subproblem {
  const slots = columns.map((column) => createSlot(instance, column));
  const demandByIndex = new Map<number, number>();
  columns.forEach(({ itemIndices, counts, repeatCount }, columnIndex) => {
    const firstPosition = slots[columnIndex].anchorIndex === null ? 0 : 1;
    for (let position = firstPosition; position < counts.length; position++) {
      const index = itemIndices[position];
      demandByIndex.set(index, (demandByIndex.get(index) ?? 0) + counts[position] * repeatCount);
    }
  });
  const entries: { index: number; demand: number; priority: number }[] = [];
  demandByIndex.forEach((demand, index) => {
    const priority = instance.sizes[index] * Math.sqrt(demand) * (1 + ORDER_NOISE * random());
    entries.push({ index, demand, priority });
  });
  entries.sort((left, right) => right.priority - left.priority);
  const sizes = entries.map((entry) => instance.sizes[entry.index]);
  const demands = entries.map((entry) => entry.demand);
  const itemIndices = entries.map((entry) => entry.index);
  return { items: createItemList(sizes, demands), itemIndices, slots };
}

/** Builds the columns of an assignment. A slot that stayed empty gives no column. */
export function convertToColumns(
  { itemIndices }: Subproblem,
  slots: StockSlot[],
  placements: Placement[],
): Column[] {
  const columns = slots.map(({ stockIndex, anchorIndex, repeatCount }): Column => {
    if (anchorIndex === null) return { stockIndex, itemIndices: [], counts: [], repeatCount };
    return { stockIndex, itemIndices: [anchorIndex], counts: [1], repeatCount };
  });
  placements
    .sort((left, right) => itemIndices[left.itemIndex] - itemIndices[right.itemIndex])
    .forEach(({ itemIndex, slotIndex, count }) => {
      columns[slotIndex].itemIndices.push(itemIndices[itemIndex]);
      columns[slotIndex].counts.push(count);
    });
  return columns.filter((column) => column.counts.length > 0);
}
