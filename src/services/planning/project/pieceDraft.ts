import type { Localizer } from '@/services/i18n/localizer';
import { parseNumberInput } from '@/services/i18n/numberInput';
import { SQUARE_ENDS } from '@/services/model/angles';
import type { UnitSystem } from '@/services/model/appSettings';
import { getMaterial, isSameMaterial, type Material } from '@/services/model/material';
import { createNewPiece, type NewPiece, type Piece } from '@/services/model/piece';
import type { PieceDraft, Project } from '@/services/model/project';
import { memoizeByIdentity } from '@/utils/memoize';
import { hasLengthUnit } from '@/utils/parseLength';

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

/** Returns the job's material or, when the job names no profile, the last row's. */
function getDefaultMaterial({ settings, pieces }: Project): Material {
  return getMaterial(settings.profile ? settings : (pieces[pieces.length - 1] ?? settings));
}

/** Returns the material that the entry form shows. */
export function getDraftMaterial(project: Project): Material {
  return project.pieceDraft ? getMaterial(project.pieceDraft) : getDefaultMaterial(project);
}

/** Moves the stored draft to `target` if it is of `source`. */
export function replaceDraftMaterial(
  project: Project,
  source: Material,
  target: Material,
): Project {
  const { pieceDraft } = project;
  if (!pieceDraft || !isSameMaterial(pieceDraft, source)) return project;
  return { ...project, pieceDraft: { ...pieceDraft, ...getMaterial(target) } };
}

export function createPieceDraft(project: Project): PieceDraft {
  const { pieces } = project;
  return {
    ...getDefaultMaterial(project),
    mark: findUnusedMark(project, pieces[pieces.length - 1]?.mark ?? FIRST_MARK),
    lengthText: '',
    quantityText: '',
    angles: SQUARE_ENDS,
  };
}

function getUnitSuffix(unitSystem: UnitSystem): string {
  return unitSystem === 'MILLIMETRES' ? ' mm' : ' in';
}

/** Stores `draft` with the unit of its length, so that a change of units cannot change its value. */
export function setPieceDraft(
  project: Project,
  draft: PieceDraft,
  unitSystem: UnitSystem,
): Project {
  const text = draft.lengthText.trim();
  const lengthText = text === '' || hasLengthUnit(text) ? text : text + getUnitSuffix(unitSystem);
  return { ...project, pieceDraft: { ...draft, lengthText } };
}

/**
 * Returns the stored draft, whose length names its unit only where `unitSystem` implies another.
 * While it has no length, its mark skips those added elsewhere.
 */
export function resumePieceDraft(project: Project, unitSystem: UnitSystem): PieceDraft {
  const draft = project.pieceDraft ?? createPieceDraft(project);
  if (!draft.lengthText) return { ...draft, mark: findUnusedMark(project, draft.mark) };

  const suffix = getUnitSuffix(unitSystem);
  return draft.lengthText.endsWith(suffix)
    ? { ...draft, lengthText: draft.lengthText.slice(0, -suffix.length) }
    : draft;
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
