import fc from 'fast-check';

import { createWorkMeter } from '../cost/workMeter';

import { assignItems } from './itemAssignment';
import { createItemList } from './itemList';

const itemsArbitrary = fc.array(
  fc.record({ size: fc.integer({ min: 1, max: 9 }), demand: fc.integer({ min: 1, max: 6 }) }),
  { minLength: 1, maxLength: 4 },
);

const slotsArbitrary = fc
  .array(
    fc.record({ capacity: fc.constantFrom(12, 20), repeatCount: fc.constantFrom(1, 1, 2, 3) }),
    { minLength: 1, maxLength: 3 },
  )
  .map((slots) => slots.sort((left, right) => right.repeatCount - left.repeatCount));

/** `Infinity` when the placements overfill a slot. */
function computePenalty(items, slots, placements, offcutReward) {
  const spaces = slots.map((slot) => slot.capacity);
  for (const { itemIndex, slotIndex, count } of placements)
    spaces[slotIndex] -= count * items[itemIndex].size;
  if (spaces.some((space) => space < 0)) return Infinity;
  const squaredSum = spaces.reduce(
    (sum, space, index) => sum + slots[index].repeatCount * space ** 2,
    0,
  );
  return placements.length - offcutReward * squaredSum;
}

/** Every way to place exactly `demand` pieces in the slots from `slotIndex` on. */
function listItemPlacements(slots, itemIndex, demand, slotIndex = 0) {
  if (slotIndex === slots.length) return demand === 0 ? [[]] : [];
  const { repeatCount } = slots[slotIndex];
  return Array.from({ length: Math.floor(demand / repeatCount) + 1 }).flatMap((_, count) =>
    listItemPlacements(slots, itemIndex, demand - count * repeatCount, slotIndex + 1).map((rest) =>
      count > 0 ? [{ itemIndex, slotIndex, count }, ...rest] : rest,
    ),
  );
}

function findMinPenalty(items, slots, offcutReward, placements = [], itemIndex = 0) {
  const penalty = computePenalty(items, slots, placements, offcutReward);
  if (itemIndex === items.length || penalty === Infinity) return penalty;
  const penalties = listItemPlacements(slots, itemIndex, items[itemIndex].demand).map((added) =>
    findMinPenalty(items, slots, offcutReward, [...placements, ...added], itemIndex + 1),
  );
  return Math.min(...penalties);
}

it.each([0, 0.25])('matches brute force with offcutReward %d and no work limit', (offcutReward) => {
  const property = fc.property(itemsArbitrary, slotsArbitrary, (items, slots) => {
    const sizes = items.map((item) => item.size);
    const demands = items.map((item) => item.demand);
    const placements = assignItems(
      createItemList(sizes, demands),
      slots,
      { offcutReward, penaltyLimit: Infinity, shouldMinimize: true, workLimit: Infinity },
      createWorkMeter(() => false),
    );
    const penalty = placements ? computePenalty(items, slots, placements, offcutReward) : Infinity;
    expect(penalty).toBe(findMinPenalty(items, slots, offcutReward));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
