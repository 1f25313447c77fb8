import { useDocumentActions } from '@/hooks/export/useDocumentActions';
import { showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectStore } from '@/hooks/useProjectStore';
import { createProjectDocument } from '@/services/export/kerfbarDocuments';

/** Returns the function that shares a stored project as a .kerfbar file. */
export function useProjectSharing(): (projectId: string) => Promise<void> {
  const { t } = useLocalizer();
  const { shareDocument } = useDocumentActions();
  const { loadProject } = useProjectStore();

  return async function shareProject(projectId) {
    const project = await loadProject(projectId).catch(() => null);
    if (project) await shareDocument(createProjectDocument(project));
    else showToast({ message: t('common.projectUnreadable.title'), tone: 'error' });
  };
}
