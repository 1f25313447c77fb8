import { createContext, useCallback } from 'react';

import type { Project } from '@/services/model/project';

import { type ChangeKind, getUndoSteps } from './stores/projectHistory';
import { hideToast, showToast } from './toast';
import { useRequiredContext } from './useRequiredContext';
import { useProjectStore, useStores } from './useStores';

export const ProjectContext = createContext<Project | null>(null);

/** Returns the open project, on any screen under /project/[projectId]. */
export function useProject(): Project {
  return useRequiredContext(ProjectContext, 'ProjectGate');
}

export interface ProjectEditor {
  /**
   * Applies `update` to the latest state of the project, and saves it. A change of pieces or plans
   * can be undone; `undoMessage` says so in a toast.
   */
  editProject: (update: (project: Project) => Project, undoMessage?: string) => void;
  canUndo: boolean;
  undoChange: () => void;
}

export function useProjectEditor(kind: ChangeKind = 'edit'): ProjectEditor {
  const { id } = useProject();
  const { projectStore } = useStores();
  const canUndo = useProjectStore(({ history }) => getUndoSteps(history, id, kind).length > 0);

  const undoChange = useCallback(() => {
    hideToast();
    projectStore.getState().undoChange(id, kind);
  }, [projectStore, id, kind]);

  const editProject = useCallback<ProjectEditor['editProject']>(
    (update, undoMessage) => {
      const { history, updateProject } = projectStore.getState();
      updateProject(id, kind, update);
      if (undoMessage) showToast({ message: undoMessage, onUndo: undoChange });
      // The Undo button of an earlier toast would now undo this change instead.
      else if (projectStore.getState().history !== history) hideToast();
    },
    [projectStore, id, kind, undoChange],
  );

  return { editProject, canUndo, undoChange };
}
