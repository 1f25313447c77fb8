import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Plan } from '@/services/model/plan';
import { getProjectInventory, type ProjectInventory } from '@/services/planning/inventory';
import { listStaleReasons, type StaleReason } from '@/services/planning/staleness';

import { useProject } from './useProject';
import { useProjectStore } from './useProjectStore';
import { useStores } from './useStores';

/** Returns the rack as the open project sees it. */
export function useProjectInventory(): ProjectInventory {
  const project = useProject();
  const inventory = useStore(useStores().inventoryStore, ({ value }) => value);
  const { summaries } = useProjectStore();
  return useMemo(
    () => getProjectInventory(project, inventory, summaries),
    [project, inventory, summaries],
  );
}

/** Returns why a plan of the open project is out of date; none when it is not. */
export function useStaleReasons(plan: Plan | null): StaleReason[] {
  const project = useProject();
  const inventory = useProjectInventory();
  return useMemo(
    () => (plan ? listStaleReasons(project, plan, inventory) : []),
    [project, plan, inventory],
  );
}
