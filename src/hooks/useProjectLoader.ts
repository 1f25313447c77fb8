import { useCallback, useEffect, useState } from 'react';

import type { Project } from '@/services/model/project';
import { getRecordErrorCode, type RecordErrorCode } from '@/services/storage/record';

import { hideToast } from './toast';
import { useProjectStore } from './useProjectStore';
import { useStores } from './useStores';

interface ProjectLoader {
  project: Project | undefined;
  errorCode: RecordErrorCode | null;
  retryLoad: () => void;
}

export function useProjectLoader(projectId: string): ProjectLoader {
  const { projectStore } = useStores();
  const project = useProjectStore().loadedProjects.get(projectId);
  const [errorCode, setErrorCode] = useState<RecordErrorCode | null>(null);

  const startLoad = useCallback(() => {
    const { loadProject } = projectStore.getState();
    loadProject(projectId).catch((error: unknown) => setErrorCode(getRecordErrorCode(error)));
  }, [projectStore, projectId]);

  // A project can also vanish while it is open, when the opening of its file is undone.
  useEffect(() => {
    if (!project) startLoad();
  }, [project, startLoad]);

  useEffect(() => {
    // Undo ends with the visit, because other projects may then take the remnants it released.
    return () => {
      if (projectStore.getState().history?.projectId !== projectId) return;
      projectStore.setState({ history: null });
      hideToast();
    };
  }, [projectStore, projectId]);

  return { project, errorCode, retryLoad: startLoad };
}
