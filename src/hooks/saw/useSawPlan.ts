import { useLocalSearchParams } from 'expo-router';

import { useProject } from '@/hooks/useProject';
import { getMaterialKey } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';

/** Returns the plan of the route's `material` parameter. */
export function useSawPlan(): Plan | null {
  const { material } = useLocalSearchParams<{ material?: string }>();
  return useProject().plans.find((plan) => getMaterialKey(plan) === material) ?? null;
}
