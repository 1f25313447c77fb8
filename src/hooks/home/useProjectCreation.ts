import { router, useNavigation } from 'expo-router';

import { getProjectHref } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';
import { useSolverTask } from '@/hooks/useSolverTask';
import { useStores } from '@/hooks/useStores';
import { createExampleProject } from '@/services/planning/project/exampleProject';
import { createProject } from '@/services/planning/project/projectEdits';

interface ProjectCreation {
  startCalculation: () => void;
  openExample: () => Promise<void>;
  isCalculatingExample: boolean;
}

export function useProjectCreation(): ProjectCreation {
  const { t } = useLocalizer();
  const settings = useSettings();
  const { projectStore } = useStores();
  const { runTask, isRunning } = useSolverTask();
  const navigation = useNavigation();

  function startCalculation(): void {
    // The second tap of a double tap arrives while Job setup slides in.
    if (!navigation.isFocused()) return;
    const project = createProject(settings);
    projectStore.getState().startProject(project);
    router.push(getProjectHref(project.id, 'setup'));
  }

  async function openExample(): Promise<void> {
    const name = t('home.exampleName');
    const project = await runTask((solver) => createExampleProject(settings, name, solver));
    if (!project || !navigation.isFocused()) return;
    projectStore.getState().putProject(project);
    router.push(getProjectHref(project.id, 'results'));
  }

  return { startCalculation, openExample, isCalculatingExample: isRunning };
}
