import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useProject } from '@/hooks/useProject';
import type { Project } from '@/services/model/project';
import { listPieceGroups, type PieceGroup } from '@/services/planning/project/pieceList';

/** Blanks the two properties that each keystroke in the entry form changes. */
function omitDraft(project: Project): Project {
  return { ...project, pieceDraft: null, updatedAt: project.createdAt };
}

/** Returns the same array while a row is being typed, so that the list does not render again. */
export function usePieceGroups(): PieceGroup[] {
  const selectStableProject = useShallow(omitDraft);
  const project = selectStableProject(useProject());
  return useMemo(() => listPieceGroups(project), [project]);
}
