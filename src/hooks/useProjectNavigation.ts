import { router } from 'expo-router';

import { getMaterialKey, type Material } from '@/services/model/material';

import { getProjectHref, type ProjectScreen } from './navigation';
import { useProject } from './useProject';

interface ProjectNavigation {
  pushScreen: (screen: ProjectScreen, material?: Material) => void;
  replaceScreen: (screen: ProjectScreen, material?: Material) => void;
  /** Goes back to Results if it is on the stack, and otherwise replaces this screen with it. */
  showResults: (material: Material) => void;
}

function getParams(material: Material | undefined): Record<string, string> {
  return material ? { material: getMaterialKey(material) } : {};
}

/** Navigates between the screens of the open project. */
export function useProjectNavigation(): ProjectNavigation {
  const { id } = useProject();
  return {
    pushScreen: (screen, material) => router.push(getProjectHref(id, screen, getParams(material))),
    replaceScreen: (screen, material) =>
      router.replace(getProjectHref(id, screen, getParams(material))),
    showResults: (material) => router.dismissTo(getProjectHref(id, 'results', getParams(material))),
  };
}
