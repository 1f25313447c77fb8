import type { Localizer } from '@/services/i18n/localizer';
import { parseNumberInput } from '@/services/i18n/numberInput';
import { SQUARE_ENDS } from '@/services/model/angles';
import { getMaterial } from '@/services/model/material';
import { createNewPiece, type NewPiece } from '@/services/model/piece';
import type { PieceDraft, Project } from '@/services/model/project';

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

function findUnusedMark({ pieces }: Project): string {
  const usedMarks = new Set(pieces.map(({ mark }) => mark));
  const lastMark = pieces[pieces.length - 1]?.mark ?? '';
  let mark = LAST_NUMBER_PATTERN.test(lastMark) ? lastMark : FIRST_MARK;
  while (usedMarks.has(mark)) mark = incrementMark(mark);
  return mark;
}

/** Starts a row in the job's material or, when the job names no profile, in the last row's. */
export function createPieceDraft(project: Project): PieceDraft {
  const { settings, pieces } = project;
  const material = settings.profile ? settings : (pieces[pieces.length - 1] ?? settings);
  return {
    ...getMaterial(material),
    mark: findUnusedMark(project),
    lengthText: '',
    quantityText: '',
    angles: SQUARE_ENDS,
  };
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
