import type { Project } from '@/services/model/project';

const MAX_STEP_COUNT = 200;

/**
 * Edits and work at the saw have separate histories, and each clears the other. Undoing an edit
 * therefore never takes back a cut.
 */
export type ChangeKind = 'edit' | 'cut';

type UndoStep = Pick<Project, 'pieces' | 'plans'> & Partial<Project>;

export interface ProjectHistory {
  projectId: string;
  kind: ChangeKind;
  steps: UndoStep[];
}

/** Keeps Undo from reverting settings that the user typed after the recorded steps. */
function omitSettings(history: ProjectHistory): ProjectHistory {
  return { ...history, steps: history.steps.map(({ pieces, plans }) => ({ pieces, plans })) };
}

/** Records a change of pieces or plans, with any settings that changed together with them. */
export function recordChange(
  history: ProjectHistory | null,
  kind: ChangeKind,
  before: Project,
  after: Project,
): ProjectHistory | null {
  const { id, pieces, plans, settings, materialSettings } = before;
  if (pieces === after.pieces && plans === after.plans) {
    const hasTypedSettings =
      settings !== after.settings || materialSettings !== after.materialSettings;
    return history && hasTypedSettings ? omitSettings(history) : history;
  }

  const step: UndoStep = {
    pieces,
    plans,
    ...(settings !== after.settings && { settings }),
    ...(materialSettings !== after.materialSettings && { materialSettings }),
  };
  const steps = [...getUndoSteps(history, id, kind), step].slice(-MAX_STEP_COUNT);
  return { projectId: id, kind, steps };
}

export function getUndoSteps(
  history: ProjectHistory | null,
  projectId: string,
  kind: ChangeKind,
): UndoStep[] {
  return history?.projectId === projectId && history.kind === kind ? history.steps : [];
}
