import { isSameMaterial, type Material } from '@/services/model/material';
import type { Project } from '@/services/model/project';
import { getDraftMaterial, replaceDraftMaterial } from '@/services/planning/project/pieceDraft';

const MAX_STEP_COUNT = 200;

/**
 * Edits and work at the saw have separate histories, and each clears the other. Undoing an edit
 * therefore never takes back a cut.
 */
export type ChangeKind = 'edit' | 'cut';

interface UndoStep extends Pick<Project, 'pieces' | 'plans'> {
  settings?: Project['settings'];
  materialSettings?: Project['materialSettings'];
  /** Set when the change moved the entry form to another material. */
  draftMaterials?: { before: Material; after: Material };
}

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

  const draftMaterials = { before: getDraftMaterial(before), after: getDraftMaterial(after) };
  const step: UndoStep = {
    pieces,
    plans,
    ...(settings !== after.settings && { settings }),
    ...(materialSettings !== after.materialSettings && { materialSettings }),
    ...(!isSameMaterial(draftMaterials.before, draftMaterials.after) && { draftMaterials }),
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

export function applyUndoStep(project: Project, { draftMaterials, ...fields }: UndoStep): Project {
  const restoredProject = { ...project, ...fields };
  return draftMaterials
    ? replaceDraftMaterial(restoredProject, draftMaterials.after, draftMaterials.before)
    : restoredProject;
}
