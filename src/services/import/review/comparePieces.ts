import type { NewPiece, Piece } from '@/services/model/piece';
import { groupBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

import { getPieceKey } from '../pieceCollector';

/**
 * An imported row against the project. `UNCHANGED` has the mark, material, length and geometry of
 * `existingPiece`; `CHANGED` differs from the only other row with its mark, if only in quantity.
 */
export type PieceComparison =
  | { status: 'NEW'; piece: NewPiece; existingPiece: null }
  | { status: 'UNCHANGED' | 'CHANGED'; piece: NewPiece; existingPiece: Piece };

const getKey = memoizeByIdentity(getPieceKey);

function getUniqueMarks(pieces: readonly NewPiece[]): Set<string> {
  const groups = [...groupBy(pieces, ({ mark }) => mark)];
  return new Set(
    groups.filter(([mark, group]) => mark && group.length === 1).map(([mark]) => mark),
  );
}

/** Compares each of `pieces` with the project's rows. A project row is matched at most once. */
export function comparePieces(
  pieces: readonly NewPiece[],
  existingPieces: readonly Piece[],
): PieceComparison[] {
  const comparisons = pieces.map((piece): PieceComparison => ({
    status: 'NEW',
    piece,
    existingPiece: null,
  }));
  const unmatchedPieces = new Set(existingPieces);

  function matchRows(
    status: 'UNCHANGED' | 'CHANGED',
    getMatchKey: (piece: NewPiece) => string | null,
  ): void {
    if (unmatchedPieces.size === 0) return;
    const candidates = groupBy([...unmatchedPieces].reverse(), getMatchKey);
    candidates.delete(null);
    comparisons.forEach(({ piece, existingPiece: earlierMatch }, index) => {
      const existingPiece = earlierMatch ? undefined : candidates.get(getMatchKey(piece))?.pop();
      if (!existingPiece) return;
      comparisons[index] = { status, piece, existingPiece };
      unmatchedPieces.delete(existingPiece);
    });
  }

  const uniqueMarkSets = [getUniqueMarks(pieces), getUniqueMarks(existingPieces)];
  matchRows('UNCHANGED', (piece) => `${piece.quantity} ${getKey(piece)}`);
  matchRows('CHANGED', ({ mark }) =>
    uniqueMarkSets.every((marks) => marks.has(mark)) ? mark : null,
  );
  matchRows('UNCHANGED', getKey);
  return comparisons;
}
