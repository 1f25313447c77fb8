import type { ReviewedRow } from '@/services/import/review/mergeImport';
import type { FileStatus, ReviewedFile } from '@/services/import/review/reviewFiles';

export type MatchedReviewRow = Exclude<ReviewedRow, { status: 'NEW' }>;

export type ReviewSection = 'problems' | 'changed' | 'unchanged' | 'plates' | 'ready' | 'ignored';

export type ReviewEntry =
  | { type: 'file'; key: string; file: ReviewedFile }
  | { type: 'matchedRow'; key: string; row: MatchedReviewRow }
  | { type: 'identicalRows'; key: string; rows: MatchedReviewRow[] };

export type ReviewItem =
  | { type: 'heading'; key: string; section: ReviewSection; count: number }
  | (ReviewEntry & { isFirst: boolean; isLast: boolean });

function listSection(
  section: ReviewSection,
  entries: ReviewEntry[],
  count = entries.length,
): ReviewItem[] {
  if (entries.length === 0) return [];
  return [
    { type: 'heading', key: section, section, count },
    ...entries.map((entry, index) => ({
      ...entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

function createRowEntry(row: MatchedReviewRow): ReviewEntry {
  return { type: 'matchedRow', key: row.existingPiece.id, row };
}

/** Identical rows share one choice. A row that differs in quantity gets its own. */
function listUnchangedEntries(rows: MatchedReviewRow[]): ReviewEntry[] {
  const isIdentical = (row: MatchedReviewRow): boolean =>
    row.piece.quantity === row.existingPiece.quantity;
  const entries = rows.filter((row) => !isIdentical(row)).map(createRowEntry);
  const identicalRows = rows.filter(isIdentical);
  if (identicalRows.length === 0) return entries;
  return [...entries, { type: 'identicalRows', key: 'identicalRows', rows: identicalRows }];
}

/** Flattens the review into the items of one list, problems first. */
export function listReviewItems(files: ReviewedFile[], rows: ReviewedRow[]): ReviewItem[] {
  const listFiles = (...statuses: FileStatus[]): ReviewEntry[] =>
    statuses
      .flatMap((status) => files.filter((file) => file.status === status))
      .map((file) => ({ type: 'file', key: `file ${file.index}`, file }));
  const matchedRows = rows.filter((row) => row.status !== 'NEW');
  const changedRows = matchedRows.filter(({ status }) => status === 'CHANGED');
  const unchangedRows = matchedRows.filter(({ status }) => status === 'UNCHANGED');

  return [
    ...listSection(
      'problems',
      listFiles('FAILED', 'NEEDS_LAYOUT', 'NEEDS_CONFIRMATION', 'WARNING'),
    ),
    ...listSection('changed', changedRows.map(createRowEntry)),
    ...listSection('unchanged', listUnchangedEntries(unchangedRows), unchangedRows.length),
    ...listSection('plates', listFiles('SHAPED_PLATE')),
    ...listSection('ready', listFiles('READY')),
    ...listSection('ignored', listFiles('IGNORED')),
  ];
}
