import { areAnglesEqual } from '@/services/model/angles';
import type { NewPiece, Piece } from '@/services/model/piece';
import type { CutRun } from '@/services/model/plan';
import { sumBy } from '@/utils/collections';
import { compareNaturally, compareText } from '@/utils/compareText';

export function createCutRun(piece: Piece, count: number): CutRun {
  const { id, mark, colorIndex, lengthMm, angles } = piece;
  return { mark, colorIndex, lengthMm, angles, pieceId: id, count, rejection: null };
}

export function countCuts(cutRuns: readonly CutRun[]): number {
  return sumBy(cutRuns, ({ count }) => count);
}

/** Whether cutting `cutRun` yields `piece` as it is today. */
export function hasSameGeometry(cutRun: CutRun, piece: NewPiece): boolean {
  return cutRun.lengthMm === piece.lengthMm && areAnglesEqual(cutRun.angles, piece.angles);
}

/** Slices by cut index, as `Array.slice` would if each cut were an element. */
export function sliceCuts(cutRuns: readonly CutRun[], start: number, end = Infinity): CutRun[] {
  const slice: CutRun[] = [];
  let runStart = 0;
  for (const cutRun of cutRuns) {
    const count = Math.min(end, runStart + cutRun.count) - Math.max(start, runStart);
    if (count > 0) slice.push({ ...cutRun, count });
    runStart += cutRun.count;
  }
  return slice;
}

function isSameCut(left: CutRun, right: CutRun): boolean {
  return (
    left.pieceId === right.pieceId &&
    left.rejection === right.rejection &&
    left.lengthMm === right.lengthMm &&
    areAnglesEqual(left.angles, right.angles)
  );
}

/** Joins adjacent runs of the same cut. */
export function joinCutRuns(cutRuns: readonly CutRun[]): CutRun[] {
  const joinedRuns: CutRun[] = [];
  for (const cutRun of cutRuns) {
    const lastIndex = joinedRuns.length - 1;
    if (lastIndex >= 0 && isSameCut(joinedRuns[lastIndex], cutRun)) {
      joinedRuns[lastIndex] = { ...cutRun, count: joinedRuns[lastIndex].count + cutRun.count };
    } else {
      joinedRuns.push(cutRun);
    }
  }
  return joinedRuns;
}

/** Sorts into the canonical cutting order, longest first, so that equal bars always group. */
export function sortCutRuns(cutRuns: readonly CutRun[]): CutRun[] {
  const sortedRuns = [...cutRuns].sort(
    (left, right) =>
      right.lengthMm - left.lengthMm ||
      compareNaturally(left.mark, right.mark) ||
      compareText(left.pieceId, right.pieceId),
  );
  return joinCutRuns(sortedRuns);
}
