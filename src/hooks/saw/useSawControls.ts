import { useEffect, useState } from 'react';

import { hideToast } from '@/hooks/toast';
import { useProjectEditor } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { Plan } from '@/services/model/plan';
import { undoSawStep } from '@/services/planning/cutting/cutCorrections';
import { setPlanProgress } from '@/services/planning/project/projectEdits';

import { useCutCorrections } from './useCutCorrections';

/** A glove often touches twice, which would record a cut that was never made. */
const DEBOUNCE_MS = 300;

export interface SawControls {
  /** Stores the plan with its new progress. */
  recordProgress: (plan: Plan) => void;
  canUndo: boolean;
  undoStep: () => void;
  /** While set, the controls are disabled. */
  isDebouncing: boolean;
}

export function useSawControls(plan: Plan): SawControls {
  const { haptics } = useServices();
  const { projectStore } = useStores();
  const { editProject, canUndo: hasHistory, undoChange } = useProjectEditor('cut');
  const { findLastCut } = useCutCorrections(plan);
  const [isDebouncing, setIsDebouncing] = useState(false);

  useEffect(() => {
    if (!isDebouncing) return undefined;
    const timer = setTimeout(() => setIsDebouncing(false), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing]);

  // Undo on another material's screen must not take back the cuts of this one.
  useEffect(
    () => () => {
      if (projectStore.getState().history?.kind !== 'cut') return;
      projectStore.setState({ history: null });
      hideToast();
    },
    [projectStore],
  );

  function recordProgress(nextPlan: Plan): void {
    editProject((project) => setPlanProgress(project, nextPlan));
    haptics.playFeedback('success');
    setIsDebouncing(true);
  }

  const sawIndex = plan.programs.findIndex(({ isAtSaw }) => isAtSaw);
  const lastCut = sawIndex >= 0 ? findLastCut(sawIndex) : null;

  /** The history takes back a whole tap. After a restart, Undo steps back one cut at a time. */
  function undoStep(): void {
    if (hasHistory) {
      undoChange();
    } else if (lastCut) {
      editProject((project) => setPlanProgress(project, undoSawStep(plan, lastCut)));
      // Otherwise the next Undo would take back this step, and make the cut again.
      projectStore.setState({ history: null });
    }
    haptics.playFeedback('impact');
    setIsDebouncing(true);
  }

  return { recordProgress, canUndo: hasHistory || lastCut !== null, undoStep, isDebouncing };
}
