'worklet';

// The default cutting order: long runs first, and the offcut that goes back on the rack last.

import { getOffcutSize } from './columns';
import type { Column } from './cost/types';
import type { Instance } from './instance';

/** A shorter offcut, as a share of its bar, is no reason to move a column. */
const MIN_LONG_OFFCUT_RATIO = 0.1;

export function sortForCutting(instance: Instance, columns: Column[]): Column[] {
  const entries = columns
    .map((column) => ({ column, offcutSize: getOffcutSize(instance, column) }))
    .sort(
      ({ column: left }, { column: right }) =>
        right.repeatCount - left.repeatCount || left.itemIndices[0] - right.itemIndices[0],
    );
  let longestIndex = -1;
  let longestSize = 0;
  entries.forEach(({ column, offcutSize }, index) => {
    const minSize = MIN_LONG_OFFCUT_RATIO * instance.stockItems[column.stockIndex].capacity;
    if (offcutSize < longestSize || offcutSize < minSize) return;
    longestIndex = index;
    longestSize = offcutSize;
  });
  if (longestIndex >= 0) entries.push(entries.splice(longestIndex, 1)[0]);
  return entries.map((entry) => entry.column);
}
