import type { PieceFields } from '../pieceCollector';

/** A report rounds each length, to 1 mm or 1/16 in, but sums the exact ones. */
const ROUNDING_PER_PIECE_MM = 0.8;

const TOTAL_WORD_PATTERN = /\b(sub)?tota(le?s?|is|ux)\b/i;

interface Sums {
  rowLengthMm: number;
  pieceLengthMm: number;
  pieceCount: number;
}

const NO_SUMS: Sums = { rowLengthMm: 0, pieceLengthMm: 0, pieceCount: 0 };

function addRow(sums: Sums, { lengthMm, quantity }: PieceFields): Sums {
  return {
    rowLengthMm: sums.rowLengthMm + lengthMm,
    pieceLengthMm: sums.pieceLengthMm + lengthMm * (quantity ?? 1),
    pieceCount: sums.pieceCount + (quantity ?? 1),
  };
}

function equalsSums({ lengthMm, quantity }: PieceFields, sums: Sums): boolean {
  const toleranceMm = ROUNDING_PER_PIECE_MM * sums.pieceCount;
  return (
    (quantity === null || quantity === sums.pieceCount) &&
    [sums.rowLengthMm, sums.pieceLengthMm].some(
      (sumMm) => Math.abs(sumMm - lengthMm) <= toleranceMm,
    )
  );
}

/**
 * Returns a function that takes a table's rows in order, and tells whether each is a total: its mark
 * or profile says so, as `IPE200 Total` does, or it has neither and sums the labelled rows above it.
 */
export function createTotalDetector(): (row: PieceFields) => boolean {
  let groupSums = NO_SUMS;
  let tableSums = NO_SUMS;
  let hasLabels = false;

  return (row) => {
    const isLabelled = Boolean(row.mark || row.profile);
    const isTotal =
      TOTAL_WORD_PATTERN.test(`${row.mark} ${row.profile}`) ||
      (hasLabels && !isLabelled && (equalsSums(row, groupSums) || equalsSums(row, tableSums)));
    hasLabels ||= isLabelled;
    groupSums = isTotal ? NO_SUMS : addRow(groupSums, row);
    tableSums = isTotal ? tableSums : addRow(tableSums, row);
    return isTotal;
  };
}
