'worklet';

// Split-and-merge sampling of repeat counts. It regroups the same bars into a given number of
// slots. Sums and differences of the present repeat counts tend to suit the same demands, and
// sampling them takes no longer for thousands of bars than for ten.

import type { Instance } from '../instance';
import type { Random } from '../random';

import type { StockSlot } from './subproblem';

const EXTRA_SPLIT_PROBABILITY = 0.5;
const EXCHANGE_PROBABILITY = 0.3;

function copySlot(slot: StockSlot, repeatCount: number): StockSlot {
  const { stockIndex, anchorIndex, capacity } = slot;
  return { stockIndex, anchorIndex, capacity, repeatCount };
}

/** Splits off either another slot's repeat count or a random one, small more often than large. */
function splitSlot(slots: StockSlot[], random: Random): void {
  const offset = Math.floor(random() * slots.length);
  for (let step = 0; step < slots.length; step++) {
    const index = (offset + step) % slots.length;
    const slot = slots[index];
    if (slot.repeatCount === 1) continue;
    let splitCount = slots[Math.floor(random() * slots.length)].repeatCount;
    if (splitCount >= slot.repeatCount || random() < 0.5) {
      const bitCount = 32 - Math.clz32(slot.repeatCount);
      const maxCount = Math.min(slot.repeatCount - 1, 1 << Math.floor(random() * bitCount));
      splitCount = 1 + Math.floor(random() * maxCount);
    }
    slots[index] = copySlot(slot, slot.repeatCount - splitCount);
    slots.push(copySlot(slot, splitCount));
    return;
  }
}

/** Merges two random slots that have the same stock item and anchor. */
function mergeSlots(slots: StockSlot[], random: Random): void {
  const slotCount = slots.length;
  const offset = Math.floor(random() * slotCount);
  const distance = Math.floor(random() * (slotCount - 1));
  for (let step = 0; step < slotCount; step++) {
    const index = (offset + step) % slotCount;
    const slot = slots[index];
    for (let otherStep = 0; otherStep < slotCount - 1; otherStep++) {
      const otherIndex = (index + 1 + ((distance + otherStep) % (slotCount - 1))) % slotCount;
      const other = slots[otherIndex];
      if (other.anchorIndex !== slot.anchorIndex || other.stockIndex !== slot.stockIndex) continue;
      slots[index] = copySlot(slot, slot.repeatCount + other.repeatCount);
      slots[otherIndex] = slots[slotCount - 1];
      slots.pop();
      return;
    }
  }
}

/** Moves a slot to other unlimited stock of equal cost, such as two 6 m bars to one of 12 m. */
function exchangeStock({ stockItems }: Instance, slots: StockSlot[], random: Random): void {
  const index = Math.floor(random() * slots.length);
  const slot = slots[index];
  const stockIndex = Math.floor(random() * stockItems.length);
  const source = stockItems[slot.stockIndex];
  const target = stockItems[stockIndex];
  if (source.availableCount !== null || target.availableCount !== null) return;
  const repeatCount = (slot.repeatCount * source.cost) / target.cost;
  if (slot.anchorIndex !== null || !Number.isInteger(repeatCount) || repeatCount === 0) return;
  slots[index] = { stockIndex, anchorIndex: null, capacity: target.capacity, repeatCount };
}

/**
 * Returns `slotCount` slots that cost as much as `slots`, in descending order of repeat count, or
 * null when the bars cannot be grouped so.
 */
export function sampleSlots(
  instance: Instance,
  slots: StockSlot[],
  slotCount: number,
  random: Random,
): StockSlot[] | null {
  const sample = slots.slice();
  const extraSplitCount = random() < EXTRA_SPLIT_PROBABILITY ? 1 : 0;
  const maxSlotCount = Math.max(slotCount, slots.length + extraSplitCount);
  for (let count = slots.length; count < maxSlotCount; count++) splitSlot(sample, random);
  if (instance.stockItems.length > 1 && random() < EXCHANGE_PROBABILITY) {
    exchangeStock(instance, sample, random);
  }
  for (let count = sample.length; count > slotCount; count--) mergeSlots(sample, random);
  if (sample.length !== slotCount) return null;
  return sample.sort(
    (left, right) => right.repeatCount - left.repeatCount || left.capacity - right.capacity,
  );
}
