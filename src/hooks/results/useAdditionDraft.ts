import { useState } from 'react';

import type { PieceEntryOptions } from '@/hooks/pieces/usePieceEntry';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { getMaterial, isSameMaterial, type Material } from '@/services/model/material';
import type { PieceDraft } from '@/services/model/project';
import {
  createPieceDraft,
  resumePieceDraft,
  setPieceDraft,
} from '@/services/planning/project/pieceDraft';

/** Resumes the project's draft if it is of `material`, and otherwise starts one that is. */
export function useAdditionDraft(material: Material): Omit<PieceEntryOptions, 'onAdd'> {
  const project = useProject();
  const { unitSystem } = useLocalizer();
  const { editProject } = useProjectEditor();
  const [resumedDraft] = useState(() => resumePieceDraft(project, unitSystem));

  function storeDraft(draft: PieceDraft): void {
    editProject((latest) => setPieceDraft(latest, draft, unitSystem));
  }

  if (isSameMaterial(resumedDraft, material)) {
    return { storedDraft: resumedDraft, onDraftChange: storeDraft };
  }
  return {
    storedDraft: { ...createPieceDraft(project), ...getMaterial(material) },
    // A project stores one draft, and an unfinished row of another material has priority.
    onDraftChange: resumedDraft.lengthText ? undefined : storeDraft,
  };
}
