import { useMemo } from 'react';

import { useProject } from '@/hooks/useProject';
import { listWorkloads, type Workload } from '@/services/planning/calculation/workload';

/** Returns the materials of the open project that have a piece to plan. */
export function useWorkloads(): Workload[] {
  const project = useProject();
  return useMemo(() => listWorkloads(project), [project]);
}
