import { router } from 'expo-router';

import { getProjectHref } from '@/hooks/navigation';
import { hideToast, showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { useSettings } from '@/hooks/useSettings';
import { useStores } from '@/hooks/useStores';
import { joinDetails } from '@/services/i18n/localizer';
import type { Translate } from '@/services/i18n/translation';
import { sumQuantities } from '@/services/import/review/describePieces';
import { mergeImport, type ReviewedRow, selectPieces } from '@/services/import/review/mergeImport';
import type { Piece } from '@/services/model/piece';
import { adoptSoleMaterial } from '@/services/planning/project/materialEdits';
import { createProject } from '@/services/planning/project/projectEdits';

const NO_PIECES: Piece[] = [];

/** The project that an import goes into. */
export interface ImportTarget {
  subtitle: string;
  existingPieces: Piece[];
  /** Merges the rows, and leaves the Import screen. A new project takes `suggestedName`. */
  confirmImport: (rows: readonly ReviewedRow[], suggestedName: string) => void;
}

function describeMerge(rows: readonly ReviewedRow[], t: Translate): string {
  const addedCount = sumQuantities(selectPieces(rows, 'ADD'));
  const replacedCount = selectPieces(rows, 'REPLACE').length;
  return joinDetails(
    addedCount > 0 && t('importing.added', { count: addedCount }),
    replacedCount > 0 && t('importing.replaced', { count: replacedCount }),
  );
}

export function useOpenProjectTarget(): ImportTarget {
  const { t, formatProjectName } = useLocalizer();
  const { id, name, pieces } = useProject();
  const { editProject } = useProjectEditor();
  return {
    subtitle: t('importing.intoProject', { name: formatProjectName(name) }),
    existingPieces: pieces,
    confirmImport: (rows) => {
      editProject((project) => mergeImport(project, rows), describeMerge(rows, t));
      router.dismissTo(getProjectHref(id, 'pieces'));
    },
  };
}

export function useNewProjectTarget(): ImportTarget {
  const { t } = useLocalizer();
  const settings = useSettings();
  const { projectStore } = useStores();

  function confirmImport(rows: readonly ReviewedRow[], suggestedName: string): void {
    const { putProject, updateProject, undoChange } = projectStore.getState();
    const emptyProject = createProject(settings, suggestedName);
    const { id } = emptyProject;
    putProject(emptyProject);
    updateProject(id, 'edit', (project) => adoptSoleMaterial(mergeImport(project, rows)));
    router.replace(getProjectHref(id, 'setup'));
    showToast({
      message: describeMerge(rows, t),
      onUndo: () => {
        hideToast();
        undoChange(id, 'edit');
      },
    });
  }

  return { subtitle: t('importing.intoNewProject'), existingPieces: NO_PIECES, confirmImport };
}
