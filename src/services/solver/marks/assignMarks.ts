'worklet';

// Mark assignment: turns columns over sizes into columns over marks. Each size is first searched
// for an assignment that splits no column, and apportioned when there is none. Splits that later
// ones make unnecessary are then undone.

import { copyWithRepeatCount, getColumnKey, mergeEqualColumns } from '../columns';
import type { Column } from '../cost/types';
import { createWorkMeter, spendWork, type WorkMeter } from '../cost/workMeter';
import { assignItems } from '../goal/itemAssignment';
import { createItemList } from '../goal/itemList';
import type { NormalizedProblem } from '../instance';

import { apportionMarks, type CutGroup, type MarkShare } from './apportionment';

/** The cuts of one size in a column, and the parts into which that column has been split. */
interface Occurrence {
  count: number;
  parts: Column[];
}

/** Assignment also runs after a stop, so all its searches share a small fixed budget. */
const WORK_LIMIT = 80_000;
const SIZE_WORK_LIMIT = 3000;
const GROUP_WORK = 40;

function searchUnsplitShares(
  groups: CutGroup[],
  markDemands: number[],
  meter: WorkMeter,
): MarkShare[][] | null {
  if (meter.spentWork > WORK_LIMIT) return null;
  const unitSizes = markDemands.map(() => 1);
  const placements = assignItems(
    createItemList(unitSizes, markDemands),
    groups.map(({ count, repeatCount }) => ({ capacity: count, repeatCount })),
    { offcutReward: 0, penaltyLimit: Infinity, shouldMinimize: true, workLimit: SIZE_WORK_LIMIT },
    meter,
  );
  if (placements === null) return null;
  const shares = groups.map(({ repeatCount }): MarkShare => ({ repeatCount, markCounts: [] }));
  for (const { itemIndex, slotIndex, count } of placements) {
    shares[slotIndex].markCounts.push({ markIndex: itemIndex, count });
  }
  return shares.map((share) => [share]);
}

function appendShare(part: Column, share: MarkShare, markOffset: number): Column {
  const markCounts = share.markCounts.sort((left, right) => left.markIndex - right.markIndex);
  return {
    stockIndex: part.stockIndex,
    itemIndices: part.itemIndices.concat(markCounts.map(({ markIndex }) => markOffset + markIndex)),
    counts: part.counts.concat(markCounts.map(({ count }) => count)),
    repeatCount: share.repeatCount,
  };
}

function assignOnlyMark(occurrences: Occurrence[], markOffset: number): void {
  for (const { count, parts } of occurrences) {
    for (const part of parts) {
      part.itemIndices.push(markOffset);
      part.counts.push(count);
    }
  }
}

/** Replaces each part that holds the size by one part per share. */
function assignSeveralMarks(
  occurrences: Occurrence[],
  markOffset: number,
  markDemands: number[],
  meter: WorkMeter,
): void {
  const groups = occurrences
    .flatMap(({ count, parts }) =>
      parts.splice(0).map((part) => ({ count, repeatCount: part.repeatCount, part, parts })),
    )
    .sort((left, right) => right.repeatCount - left.repeatCount || right.count - left.count);
  spendWork(meter, GROUP_WORK * groups.length);
  const sharesByGroup =
    searchUnsplitShares(groups, markDemands, meter) ?? apportionMarks(groups, markDemands);
  groups.forEach(({ part, parts }, groupIndex) => {
    for (const share of sharesByGroup[groupIndex]) parts.push(appendShare(part, share, markOffset));
  });
}

function splitColumns(
  { bySize, byMark, markOffsets }: NormalizedProblem,
  columns: Column[],
  meter: WorkMeter,
): Column[] {
  const occurrencesBySize = bySize.sizes.map((): Occurrence[] => []);
  const partsByColumn = columns.map(({ stockIndex, itemIndices, counts, repeatCount }) => {
    const parts: Column[] = [{ stockIndex, itemIndices: [], counts: [], repeatCount }];
    itemIndices.forEach((sizeIndex, position) => {
      occurrencesBySize[sizeIndex].push({ count: counts[position], parts });
    });
    return parts;
  });
  spendWork(meter, GROUP_WORK * columns.length);
  occurrencesBySize.forEach((occurrences, sizeIndex) => {
    const markOffset = markOffsets[sizeIndex];
    const markDemands = byMark.demands.slice(markOffset, markOffsets[sizeIndex + 1]);
    if (markDemands.length === 1) assignOnlyMark(occurrences, markOffset);
    else assignSeveralMarks(occurrences, markOffset, markDemands, meter);
  });
  return partsByColumn.flat();
}

function convertToSizes({ sizeIndices }: NormalizedProblem, column: Column): Column {
  const itemIndices: number[] = [];
  const counts: number[] = [];
  column.itemIndices.forEach((markIndex, position) => {
    if (itemIndices[itemIndices.length - 1] !== sizeIndices[markIndex]) {
      itemIndices.push(sizeIndices[markIndex]);
      counts.push(0);
    }
    counts[counts.length - 1] += column.counts[position];
  });
  return { stockIndex: column.stockIndex, itemIndices, counts, repeatCount: column.repeatCount };
}

/** Merges two columns that differ only in their marks, if the marks then need fewer columns. */
function undoOneSplit(
  normalized: NormalizedProblem,
  columns: Column[],
  meter: WorkMeter,
): Column[] | null {
  if (meter.spentWork > WORK_LIMIT) return null;
  const parts = columns.map((column) => convertToSizes(normalized, column));
  const keys = parts.map(getColumnKey);
  for (let first = 0; first < parts.length; first++) {
    let second = keys.indexOf(keys[first], first + 1);
    for (; second >= 0; second = keys.indexOf(keys[first], second + 1)) {
      if (meter.spentWork > WORK_LIMIT) return null;
      const mergedParts = parts.slice();
      const repeatCount = parts[first].repeatCount + parts[second].repeatCount;
      mergedParts[first] = copyWithRepeatCount(parts[first], repeatCount);
      mergedParts.splice(second, 1);
      const mergedColumns = splitColumns(normalized, mergedParts, meter);
      if (mergedColumns.length < columns.length) return mergedColumns;
    }
  }
  return null;
}

export function hasSharedSizes({ bySize, byMark }: NormalizedProblem): boolean {
  return bySize.sizes.length < byMark.sizes.length;
}

/** Converts columns of `bySize` to columns of `byMark`, splitting as few as it can. */
export function assignMarks(normalized: NormalizedProblem, sizeColumns: Column[]): Column[] {
  if (!hasSharedSizes(normalized)) return sizeColumns;
  const meter = createWorkMeter(() => false);
  let columns = splitColumns(normalized, sizeColumns, meter);
  while (columns.length > sizeColumns.length) {
    const mergedColumns = undoOneSplit(normalized, columns, meter);
    if (mergedColumns === null) break;
    columns = mergedColumns;
  }
  return mergeEqualColumns(columns);
}

/** Converts columns of `byMark` to distinct columns of `bySize`. */
export function removeMarks(normalized: NormalizedProblem, columns: Column[]): Column[] {
  if (!hasSharedSizes(normalized)) return columns;
  return mergeEqualColumns(columns.map((column) => convertToSizes(normalized, column)));
}
