'worklet';

// Binary max-heap of indices, ordered by `keys[index]`.

export function pushIndex(heap: number[], keys: number[], index: number): void {
  const key = keys[index];
  let position = heap.length;
  while (position > 0 && key > keys[heap[(position - 1) >> 1]]) {
    heap[position] = heap[(position - 1) >> 1];
    position = (position - 1) >> 1;
  }
  heap[position] = index;
}

/** Removes and returns the index with the largest key. `heap` must not be empty. */
export function popIndex(heap: number[], keys: number[]): number {
  const topIndex = heap[0];
  const length = heap.length - 1;
  const lastKey = keys[heap[length]];
  let position = 0;
  for (let child = 1; child < length; child = 2 * position + 1) {
    if (child + 1 < length && keys[heap[child + 1]] > keys[heap[child]]) child++;
    if (keys[heap[child]] < lastKey) break;
    heap[position] = heap[child];
    position = child;
  }
  heap[position] = heap[length];
  heap.pop();
  return topIndex;
}
