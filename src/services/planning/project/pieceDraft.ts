import type { Localizer } from '@/services/i18n/localizer';
import { parseNumberInput } from '@/services/i18n/numberInput';
import { SQUARE_ENDS } from '@/services/model/angles';
import { getMaterial } from '@/services/model/material';
import { createNewPiece, type NewPiece, type Piece } from '@/services/model/piece';
import type { PieceDraft, Project } from '@/services/model/project';
import { memoizeByIdentity } from '@/utils/memoize';

const FIRST_MARK = 'B1';
const LAST_NUMBER_PATTERN = /\d{1,9}(?=\D*$)/;

/** Applies while the quantity field is empty. */
export const DEFAULT_QUANTITY_TEXT = '1';

export interface DraftErrors {
  lengthText?: string;
  quantityText?: string;
}

/** Increments the last number of `mark`: `B09` becomes `B10`. A mark without one is unchanged. */
export function incrementMark(mark: string): string {
  return mark.replace(LAST_NUMBER_PATTERN, (digits) =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

const getUsedMarks = memoizeByIdentity(
  (pieces: Piece[]) => new Set(pieces.map(({ mark }) => mark)),
);

/** Counts up from `firstMark` to a mark that no row has. */
function findUnusedMark({ pieces }: Project, firstMark: string): string {
  const usedMarks = getUsedMarks(pieces);
  let mark = firstMark;
  while (usedMarks.has(mark) && LAST_NUMBER_PATTERN.test(mark)) mark = incrementMark(mark);
  return mark;
}

/** Starts a row in the job's material or, when the job names no profile, in the last row's. */
export function createPieceDraft(project: Project): PieceDraft {
  const { settings, pieces } = project;
  const lastRow = pieces[pieces.length - 1] ?? { ...settings, mark: FIRST_MARK };
  return {
    ...getMaterial(settings.profile ? settings : lastRow),
    mark: findUnusedMark(project, lastRow.mark),
    lengthText: '',
    quantityText: '',
    angles: SQUARE_ENDS,
  };
}

/** Returns the stored draft. While it has no length, its mark skips those added elsewhere. */
export function resumePieceDraft(project: Project): PieceDraft {
  const draft = project.pieceDraft ?? createPieceDraft(project);
  return draft.lengthText ? draft : { ...draft, mark: findUnusedMark(project, draft.mark) };
}

/** Starts the row that follows `draft`. The material and the angles carry over. */
export function advanceDraft(draft: PieceDraft): PieceDraft {
  return { ...draft, mark: incrementMark(draft.mark.trim()), lengthText: '', quantityText: '' };
}

/** `piece` is `null` when `errors` has a message. */
export function parseDraft(
  { mark, lengthText, quantityText, ...fields }: PieceDraft,
  localizer: Localizer,
): { piece: NewPiece | null; errors: DraftErrors } {
  const length = parseNumberInput(lengthText, 'length', localizer);
  const count = parseNumberInput(
    quantityText.trim() || DEFAULT_QUANTITY_TEXT,
    'quantity',
    localizer,
  );
  const errors = {
    lengthText: length.errorMessage ?? undefined,
    quantityText: count.errorMessage ?? undefined,
  };
  if (length.value === null || count.value === null) return { piece: null, errors };
  const values = { ...fields, mark: mark.trim(), lengthMm: length.value, quantity: count.value };
  return { piece: createNewPiece(values), errors };
}
