import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import type { ProjectState } from './stores/projectStore';
import { useRequiredContext } from './useRequiredContext';
import { useStores } from './useStores';

const ProjectStateContext = createContext<ProjectState | null>(null);

/**
 * Gives one screen the project store's state, which stands still while the screen is covered. The
 * native stack keeps the screen below the top one live, and it would render again on every tap.
 */
export function ProjectStateProvider({ children }: { children: ReactNode }): ReactElement {
  const state = useStore(useStores().projectStore);
  const [visibleState, setVisibleState] = useState(state);
  if (useIsFocused() && visibleState !== state) setVisibleState(state);
  return <ProjectStateContext value={visibleState}>{children}</ProjectStateContext>;
}

export function useProjectStore(): ProjectState {
  return useRequiredContext(ProjectStateContext, 'ProjectStateProvider');
}
