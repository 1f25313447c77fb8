import { useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useServices } from '@/hooks/useServices';
import { getMaterial, isSameMaterial } from '@/services/model/material';
import type { NewPiece } from '@/services/model/piece';
import type { PieceDraft } from '@/services/model/project';
import { advanceDraft, type DraftErrors, parseDraft } from '@/services/planning/project/pieceDraft';

export interface PieceEntryOptions {
  /** The form starts from it, and afterwards follows only changes of its material. */
  storedDraft: PieceDraft;
  onAdd: (piece: NewPiece) => void;
  onDraftChange?: (draft: PieceDraft) => void;
}

interface PieceEntry {
  draft: PieceDraft;
  errors: DraftErrors;
  /** The field to focus. Each submission makes a new object. */
  focusRequest: { field: 'mark' | keyof DraftErrors } | null;
  changeDraft: (changes: Partial<PieceDraft>) => void;
  submitDraft: () => void;
}

export function usePieceEntry(options: PieceEntryOptions): PieceEntry {
  const { storedDraft, onAdd, onDraftChange } = options;
  const localizer = useLocalizer();
  const { haptics } = useServices();
  const [draft, setDraft] = useState(storedDraft);
  const [errors, setErrors] = useState<DraftErrors>({});
  const [focusRequest, setFocusRequest] = useState<PieceEntry['focusRequest']>(null);

  const [storedMaterial, setStoredMaterial] = useState(getMaterial(storedDraft));
  if (!isSameMaterial(storedDraft, storedMaterial)) {
    setStoredMaterial(getMaterial(storedDraft));
    setDraft({ ...draft, ...getMaterial(storedDraft) });
  }

  function changeDraft(changes: Partial<PieceDraft>): void {
    const changedDraft = { ...draft, ...changes };
    setDraft(changedDraft);
    setErrors(Object.fromEntries(Object.entries(errors).filter(([field]) => !(field in changes))));
    onDraftChange?.(changedDraft);
  }

  function submitDraft(): void {
    const result = parseDraft(draft, localizer);
    if (result.piece) {
      haptics.playFeedback('selection');
      onAdd(result.piece);
      changeDraft(advanceDraft(draft));
      setFocusRequest({ field: 'mark' });
    } else {
      setErrors(result.errors);
      setFocusRequest({ field: result.errors.lengthText ? 'lengthText' : 'quantityText' });
    }
  }

  return { draft, errors, focusRequest, changeDraft, submitDraft };
}
