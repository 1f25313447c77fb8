'worklet';

// Depth-first branch and bound for columns whose repeat counts are given. It takes one item at a
// time and writes its demand as a sum of multiples of the repeat counts, within each bar's space.

import { spendWork, type WorkMeter } from '../cost/workMeter';

import { type FillBounds, getFillBounds, type ItemList } from './itemList';

/** A column whose items are not chosen yet. */
export interface Slot {
  capacity: number;
  repeatCount: number;
}

export interface Placement {
  itemIndex: number;
  slotIndex: number;
  count: number;
}

/** An assignment's penalty is its placement count less `offcutReward` per squared offcut. */
export interface AssignmentOptions {
  offcutReward: number;
  /** Only a penalty below this is accepted. */
  penaltyLimit: number;
  /** Whether to go on after the first accepted assignment, for a lower penalty. */
  shouldMinimize: boolean;
  workLimit: number;
}

/** The slots as parallel arrays. */
interface SlotState {
  repeatCounts: number[];
  spaces: number[];
  bounds: FillBounds[];
  /** Per slot, the space that no remaining item can use. */
  minOffcuts: number[];
  totalOffcut: number;
}

/** Keeps the recursion well within the stack of Hermes. */
const MAX_ITEM_COUNT = 200;
const MIN_IMPROVEMENT = 0.01;

function createSlotState(items: ItemList, slots: Slot[]): SlotState {
  const state: SlotState = {
    repeatCounts: [],
    spaces: [],
    bounds: [],
    minOffcuts: [],
    totalOffcut: -items.totalSize,
  };
  for (let index = 0; index < slots.length; index++) {
    const { capacity, repeatCount } = slots[index];
    state.repeatCounts[index] = repeatCount;
    state.spaces[index] = capacity;
    state.bounds[index] = getFillBounds(items, repeatCount);
    state.totalOffcut += capacity * repeatCount;
  }
  return state;
}

/** Updates `minOffcuts`, and returns the rest of the total offcut. Below 0 nothing can fit. */
function updateMinOffcuts(state: SlotState, itemIndex: number): number {
  const { repeatCounts, spaces, bounds, minOffcuts } = state;
  let freeOffcut = state.totalOffcut;
  for (let slot = spaces.length - 1; slot >= 0; slot--) {
    let offcut = spaces[slot];
    if (offcut >= bounds[slot].minSizes[itemIndex]) offcut -= bounds[slot].maxTotalSizes[itemIndex];
    if (offcut < 0) offcut = 0;
    minOffcuts[slot] = offcut;
    freeOffcut -= offcut * repeatCounts[slot];
  }
  return freeOffcut;
}

/**
 * Bounds the sum of squared offcuts from above. The slot that gains most per unit of offcut takes
 * all of `freeOffcut` that it can, and the rest counts at the second best rate.
 */
function boundSquaredOffcuts(state: SlotState, freeOffcut: number): number {
  const { repeatCounts, spaces, minOffcuts } = state;
  let sum = 0;
  let bestRate = 0;
  let secondRate = 0;
  let bestShare = 0;
  for (let slot = spaces.length - 1; slot >= 0; slot--) {
    const minOffcut = minOffcuts[slot];
    const growth = Math.min(spaces[slot] - minOffcut, freeOffcut / repeatCounts[slot]);
    const rate = 2 * minOffcut + growth;
    sum += repeatCounts[slot] * minOffcut * minOffcut;
    if (rate > bestRate) {
      secondRate = bestRate;
      bestRate = rate;
      bestShare = growth * repeatCounts[slot];
    } else if (rate > secondRate) {
      secondRate = rate;
    }
  }
  return sum + bestShare * bestRate + (freeOffcut - bestShare) * secondRate;
}

function sumSquaredOffcuts({ repeatCounts, spaces }: SlotState): number {
  return spaces.reduce((sum, space, slot) => sum + repeatCounts[slot] * space * space, 0);
}

/**
 * Returns placements that meet every demand exactly, or null when the search finds none within
 * its limits. `slots` must be in descending order of repeat count.
 */
export function assignItems(
  items: ItemList,
  slots: Slot[],
  options: AssignmentOptions,
  meter: WorkMeter,
): Placement[] | null {
  const { sizes, demands } = items;
  const itemCount = sizes.length;
  const slotCount = slots.length;
  if (itemCount > MAX_ITEM_COUNT) return null;
  const state = createSlotState(items, slots);
  const { repeatCounts, spaces } = state;
  const { offcutReward } = options;
  const path: Placement[] = [];
  let { penaltyLimit, workLimit } = options;
  let bestPath: Placement[] | null = null;
  let work = 0;

  function acceptPath(depth: number): void {
    const penalty = depth - offcutReward * sumSquaredOffcuts(state);
    if (penalty >= penaltyLimit) return;
    bestPath = path.slice(0, depth);
    penaltyLimit = penalty - MIN_IMPROVEMENT;
    if (!options.shouldMinimize) workLimit = 0;
  }

  function placeItem(itemIndex: number, depth: number): void {
    if (itemIndex === itemCount) return acceptPath(depth);
    work += 2 + slotCount;
    const freeOffcut = updateMinOffcuts(state, itemIndex);
    if (freeOffcut < 0) return;
    const maxReward = offcutReward && offcutReward * boundSquaredOffcuts(state, freeOffcut);
    if (depth + itemCount - itemIndex - maxReward >= penaltyLimit) return;

    const size = sizes[itemIndex];
    const demand = demands[itemIndex];
    let room = 0;
    for (let slot = 0; slot < slotCount; slot++) {
      if (spaces[slot] < size || repeatCounts[slot] > demand) continue;
      room += repeatCounts[slot] * Math.floor(spaces[slot] / size);
    }
    if (room >= demand) placePieces(itemIndex, depth, 0, demand, room);
  }

  /** Places `pieceCount` pieces in the slots from `firstSlot` on, which have `room` for so many. */
  function placePieces(
    itemIndex: number,
    depth: number,
    firstSlot: number,
    pieceCount: number,
    room: number,
  ): void {
    const size = sizes[itemIndex];
    let laterRoom = room;
    work += 2;
    for (let slot = firstSlot; pieceCount <= laterRoom; slot++) {
      const space = spaces[slot];
      const repeatCount = repeatCounts[slot];
      work++;
      if (space < size || repeatCount > demands[itemIndex]) continue;
      let count = Math.floor(space / size);
      laterRoom -= count * repeatCount;
      const isSymmetric =
        slot > firstSlot && space === spaces[slot - 1] && repeatCount === repeatCounts[slot - 1];
      if (isSymmetric) continue;
      if (count * repeatCount > pieceCount) count = Math.floor(pieceCount / repeatCount);
      for (; count > 0; count--) {
        const restCount = pieceCount - count * repeatCount;
        if (restCount > laterRoom) break;
        path[depth] = { itemIndex, slotIndex: slot, count };
        spaces[slot] = space - count * size;
        if (restCount === 0) placeItem(itemIndex + 1, depth + 1);
        else placePieces(itemIndex, depth + 1, slot + 1, restCount, laterRoom);
        spaces[slot] = space;
        if (work > workLimit) return;
      }
    }
  }

  placeItem(0, 0);
  spendWork(meter, work + 4 * slotCount);
  return bestPath;
}
