'worklet';

// Binary max-heap of indices, ordered by `keys[index]` and then by the lower index.

function hasPriority(keys: number[], index: number, otherIndex: number): boolean {
  return keys[index] > keys[otherIndex] || (keys[index] === keys[otherIndex] && index < otherIndex);
}

export function pushIndex(heap: number[], keys: number[], index: number): void {
  let position = heap.length;
  while (position > 0 && hasPriority(keys, index, heap[(position - 1) >> 1])) {
    heap[position] = heap[(position - 1) >> 1];
    position = (position - 1) >> 1;
  }
  heap[position] = index;
}

/** Removes and returns the index with the largest key. `heap` must not be empty. */
export function popIndex(heap: number[], keys: number[]): number {
  const topIndex = heap[0];
  const length = heap.length - 1;
  const lastIndex = heap[length];
  let position = 0;
  for (let child = 1; child < length; child = 2 * position + 1) {
    if (child + 1 < length && hasPriority(keys, heap[child + 1], heap[child])) child++;
    if (!hasPriority(keys, heap[child], lastIndex)) break;
    heap[position] = heap[child];
    position = child;
  }
  heap[position] = lastIndex;
  heap.pop();
  return topIndex;
}
