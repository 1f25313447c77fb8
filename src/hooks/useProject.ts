import { createContext, useCallback } from 'react';

import { joinDetails } from '@/services/i18n/localizer';
import type { Project } from '@/services/model/project';
import { countLostCuts } from '@/services/planning/cutting/cutPieces';

import { type ChangeKind, getUndoSteps } from './stores/projectHistory';
import { getLoadedProject } from './stores/projectStore';
import { hideToast, showToast } from './toast';
import { useLocalizer } from './useLocalizer';
import { useProjectStore } from './useProjectStore';
import { useRequiredContext } from './useRequiredContext';
import { useStores } from './useStores';

export const ProjectIdContext = createContext<string | null>(null);

/** Returns the open project, on any screen under /project/[projectId]. */
export function useProject(): Project {
  const projectId = useRequiredContext(ProjectIdContext, 'ProjectGate');
  return getLoadedProject(useProjectStore(), projectId);
}

export interface ProjectEditor {
  /**
   * Applies `update` to the latest state of the project, and saves it. A change of pieces or plans
   * can be undone; `undoMessage` says so in a toast, which also warns of completed cuts made waste.
   */
  editProject: (update: (project: Project) => Project, undoMessage?: string) => void;
  canUndo: boolean;
  undoChange: () => void;
}

export function useProjectEditor(kind: ChangeKind = 'edit'): ProjectEditor {
  const { t } = useLocalizer();
  const { id } = useProject();
  const { projectStore } = useStores();
  const canUndo = getUndoSteps(useProjectStore().history, id, kind).length > 0;

  const undoChange = useCallback(() => {
    hideToast();
    projectStore.getState().undoChange(id, kind);
  }, [projectStore, id, kind]);

  const editProject = useCallback<ProjectEditor['editProject']>(
    (update, undoMessage) => {
      const { history, updateProject } = projectStore.getState();
      let lostCount = 0;
      updateProject(id, kind, (before) => {
        const after = update(before);
        if (after.pieces !== before.pieces) lostCount = countLostCuts(before, after);
        return after;
      });
      const message = joinDetails(
        undoMessage,
        lostCount > 0 && t('common.cutsLost', { count: lostCount }),
      );
      if (message) showToast({ message, onUndo: undoChange });
      // The Undo button of an earlier toast would now undo this change instead.
      else if (projectStore.getState().history !== history) hideToast();
    },
    [projectStore, id, kind, undoChange, t],
  );

  return { editProject, canUndo, undoChange };
}
