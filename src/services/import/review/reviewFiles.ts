import { memoizeByIdentity } from '@/utils/memoize';

import { type ImportIssue, isLayoutQuestion, needsConfirmation } from '../issues';
import { getPieceKey } from '../pieceCollector';
import type { FileResult } from '../types';

export type FileStatus =
  | 'FAILED'
  | 'NEEDS_LAYOUT'
  | 'NEEDS_CONFIRMATION'
  | 'WARNING'
  | 'SHAPED_PLATE'
  | 'READY'
  | 'IGNORED';

export interface ReviewedFile extends FileResult {
  /** The file's position among the results, which identifies it. */
  index: number;
  status: FileStatus;
  isIncluded: boolean;
  /** Whether the file is left out only because the user has not answered its question. */
  isUndecided: boolean;
}

const getContentKey = memoizeByIdentity(({ pieces }: FileResult) =>
  pieces.map((piece) => `${piece.quantity} ${getPieceKey(piece)}`).join(),
);

function getStatus(error: ImportIssue | null, warnings: ImportIssue[]): FileStatus {
  if (error?.code === 'DRAWING_FILE') return 'IGNORED';
  if (error) return isLayoutQuestion(error) ? 'NEEDS_LAYOUT' : 'FAILED';
  if (warnings.some(needsConfirmation)) return 'NEEDS_CONFIRMATION';
  if (warnings.some(({ code }) => code === 'SHAPED_PLATE')) return 'SHAPED_PLATE';
  return warnings.length > 0 ? 'WARNING' : 'READY';
}

/**
 * Decides which files take part. `inclusionByIndex` holds the user's answers. A file that
 * contradicts itself, or that repeats an earlier file, takes part only when the user says so.
 */
export function reviewFiles(
  results: readonly FileResult[],
  inclusionByIndex: ReadonlyMap<number, boolean>,
): ReviewedFile[] {
  const firstNameByContent = new Map<string, string>();
  return results.map((result, index) => {
    const firstName = result.error ? undefined : firstNameByContent.get(getContentKey(result));
    if (firstName === undefined) firstNameByContent.set(getContentKey(result), result.name);
    const warnings: ImportIssue[] =
      firstName === undefined
        ? result.warnings
        : [{ code: 'DUPLICATE_FILE', value: firstName }, ...result.warnings];

    const status = getStatus(result.error, warnings);
    const isUndecided = status === 'NEEDS_CONFIRMATION' && !inclusionByIndex.has(index);
    const isIncluded = !result.error && (inclusionByIndex.get(index) ?? !isUndecided);
    return { ...result, warnings, index, status, isIncluded, isUndecided };
  });
}
