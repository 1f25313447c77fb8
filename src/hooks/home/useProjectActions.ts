import { type Href, router } from 'expo-router';

import { getProjectHref } from '@/hooks/navigation';
import { showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useStores } from '@/hooks/useStores';
import type { ProjectSummary } from '@/services/model/projectSummary';

interface ProjectActions {
  openProject: (summary: ProjectSummary) => void;
  /** Makes an archived project the most recent one, and opens it in place of the archive. */
  reopenProject: (summary: ProjectSummary) => Promise<void>;
  deleteProject: (projectId: string, displayName: string) => void;
}

function getStartHref({ id, barCount }: ProjectSummary): Href {
  return getProjectHref(id, barCount > 0 ? 'results' : 'pieces');
}

export function useProjectActions(): ProjectActions {
  const { t } = useLocalizer();
  const { projectStore } = useStores();

  async function reopenProject(summary: ProjectSummary): Promise<void> {
    const { loadProject, updateProject } = projectStore.getState();
    // The project's screen explains a failure to load it.
    const project = await loadProject(summary.id).catch(() => null);
    if (project) updateProject(project.id, 'edit', (unchanged) => unchanged);
    router.replace(getStartHref(summary));
  }

  function deleteProject(projectId: string, name: string): void {
    const onUndo = projectStore.getState().deleteProject(projectId);
    showToast({ message: t('home.projectDeleted', { name }), onUndo });
  }

  return {
    openProject: (summary) => router.navigate(getStartHref(summary)),
    reopenProject,
    deleteProject,
  };
}
