'worklet';

// Mark assignment: turns columns over sizes into columns over marks, one size at a time.

import type { Column } from '../cost/types';
import type { NormalizedProblem } from '../instance';
import { apportionMarks, type MarkShare } from './apportionment';

/** The cuts of one size in a column, and the parts into which that column has been split. */
interface Occurrence {
  count: number;
  parts: Column[];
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

function assignSeveralMarks(
  occurrences: Occurrence[],
  markOffset: number,
  markDemands: number[],
): void {
  const groups = occurrences
    .flatMap(({ count, parts }) => parts.splice(0).map((part) => ({ count, parts, part })))
    .map(({ count, parts, part }, index) => {
      return { count, repeatCount: part.repeatCount, parts, part, index };
    })
    .sort(
      (left, right) =>
        right.repeatCount - left.repeatCount ||
        right.count - left.count ||
        left.index - right.index,
    );
  apportionMarks(groups, markDemands).forEach((shares, groupIndex) => {
    const { parts, part } = groups[groupIndex];
    for (const share of shares) parts.push(appendShare(part, share, markOffset));
  });
}

/** Converts columns of `bySize` to columns of `byMark`, splitting as few as it can. */
export function assignMarks(normalized: NormalizedProblem, columns: Column[]): Column[] {
  const { bySize, byMark, markOffsets } = normalized;
  if (bySize.sizes.length === byMark.sizes.length) return columns;

  const occurrencesBySize = bySize.sizes.map((): Occurrence[] => []);
  const partsByColumn = columns.map(({ stockIndex, itemIndices, counts, repeatCount }) => {
    const parts: Column[] = [{ stockIndex, itemIndices: [], counts: [], repeatCount }];
    itemIndices.forEach((sizeIndex, position) => {
      occurrencesBySize[sizeIndex].push({ count: counts[position], parts });
    });
    return parts;
  });
  occurrencesBySize.forEach((occurrences, sizeIndex) => {
    const markOffset = markOffsets[sizeIndex];
    const markDemands = byMark.demands.slice(markOffset, markOffsets[sizeIndex + 1]);
    if (markDemands.length === 1) assignOnlyMark(occurrences, markOffset);
    else assignSeveralMarks(occurrences, markOffset, markDemands);
  });
  return partsByColumn.flat();
}
