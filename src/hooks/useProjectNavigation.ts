import { router, useNavigation } from 'expo-router';

import { getMaterialKey, type Material } from '@/services/model/material';

import { getProjectHref, type ProjectScreen } from './navigation';
import { useProject } from './useProject';

interface ProjectNavigation {
  /** Adds no screen when that one is already on top, as after a double tap. */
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
  const navigation = useNavigation();

  function showResults(material: Material): void {
    // Compare opens above Algorithm, and a plan from either ends both.
    if (navigation.getState()?.routes.at(-2)?.name === 'algorithm') router.back();
    router.dismissTo(getProjectHref(id, 'results', getParams(material)));
  }

  return {
    pushScreen: (screen, material) =>
      router.navigate(getProjectHref(id, screen, getParams(material))),
    replaceScreen: (screen, material) =>
      router.replace(getProjectHref(id, screen, getParams(material))),
    showResults,
  };
}
