'worklet';

// The items of an assignment search, with cached bounds on what they can add to a column.

/** Entry `i` describes the items from `i` on whose demand allows a given repeat count. */
export interface FillBounds {
  minSizes: number[];
  maxTotalSizes: number[];
}

/** In the order in which the search assigns them. */
export interface ItemList {
  sizes: number[];
  demands: number[];
  totalSize: number;
  boundsByRepeatCount: Map<number, FillBounds>;
}

export function createItemList(sizes: number[], demands: number[]): ItemList {
  const totalSize = sizes.reduce((total, size, index) => total + size * demands[index], 0);
  return { sizes, demands, totalSize, boundsByRepeatCount: new Map() };
}

export function getFillBounds(items: ItemList, repeatCount: number): FillBounds {
  const cachedBounds = items.boundsByRepeatCount.get(repeatCount);
  if (cachedBounds !== undefined) return cachedBounds;

  const { sizes, demands } = items;
  const minSizes = sizes.slice();
  const maxTotalSizes = sizes.slice();
  let minSize = Infinity;
  let maxTotalSize = 0;
  for (let index = sizes.length - 1; index >= 0; index--) {
    if (demands[index] >= repeatCount) {
      if (sizes[index] < minSize) minSize = sizes[index];
      maxTotalSize += sizes[index] * Math.floor(demands[index] / repeatCount);
    }
    minSizes[index] = minSize;
    maxTotalSizes[index] = maxTotalSize;
  }
  const bounds = { minSizes, maxTotalSizes };
  items.boundsByRepeatCount.set(repeatCount, bounds);
  return bounds;
}
