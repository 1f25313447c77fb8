import { useEffect, useState } from 'react';

import { useProjectEditor } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { Plan } from '@/services/model/plan';
import { setPlanProgress } from '@/services/planning/projectEdits';

import { useCutCorrections } from './useCutCorrections';

/** A glove often touches twice, which would record a cut that was never made. */
const DEBOUNCE_MS = 300;

export interface SawControls {
  /** Stores the plan with its new progress. */
  recordProgress: (plan: Plan) => void;
  /** `null` when there is nothing to undo. */
  undoStep: (() => void) | null;
  /** While set, the controls are disabled. */
  isDebouncing: boolean;
}

export function useSawControls(plan: Plan): SawControls {
  const { haptics } = useServices();
  const { projectStore } = useStores();
  const { editProject, canUndo, undoChange } = useProjectEditor('cut');
  const { getCutUndo } = useCutCorrections(plan);
  const [isDebouncing, setIsDebouncing] = useState(false);

  useEffect(() => {
    if (!isDebouncing) return undefined;
    const timer = setTimeout(() => setIsDebouncing(false), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing]);

  // Undo on another material's screen must not take back the cuts of this one.
  useEffect(
    () => () => {
      if (projectStore.getState().history?.kind === 'cut') projectStore.setState({ history: null });
    },
    [projectStore],
  );

  function recordProgress(nextPlan: Plan): void {
    editProject((project) => setPlanProgress(project, nextPlan));
    haptics.playFeedback('success');
    setIsDebouncing(true);
  }

  // The history takes back a whole tap. After a restart, Undo steps back one cut at a time.
  const sawIndex = plan.programs.findIndex(({ isAtSaw }) => isAtSaw);
  const undoLastCut = sawIndex >= 0 ? getCutUndo(sawIndex) : null;
  return { recordProgress, undoStep: canUndo ? undoChange : undoLastCut, isDebouncing };
}
