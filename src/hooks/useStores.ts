import { useStore } from 'zustand';

import { memoizeByIdentity } from '@/utils/memoize';

import { type AppStores, createAppStores } from './stores/appStores';
import type { ProjectState } from './stores/projectStore';
import { useServices } from './useServices';

// The stores live as long as the services, not as long as a component, so unsaved changes survive
// when the error boundary replaces the tree.
const getAppStores = memoizeByIdentity(createAppStores);

export function useStores(): AppStores {
  return getAppStores(useServices());
}

export function useProjectStore<Selection>(select: (state: ProjectState) => Selection): Selection {
  return useStore(useStores().projectStore, select);
}
