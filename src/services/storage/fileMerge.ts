// How the content of a .kerfbar file joins what is already on the phone.
import type { Inventory } from '@/services/model/inventory';
import { type Project, projectSchema } from '@/services/model/project';
import { createId } from '@/utils/id';

export const CONFLICT_RESOLUTIONS = ['KEEP_BOTH', 'REPLACE', 'SKIP'] as const;
export type ConflictResolution = (typeof CONFLICT_RESOLUTIONS)[number];

export type IncomingProject =
  | { status: 'NEW' | 'IDENTICAL'; project: Project }
  | {
      status: 'DIFFERENT';
      project: Project;
      localProject: Project;
      resolution: ConflictResolution;
    };

/** Parsing puts the keys in the schema's order. */
function serializeContent(project: Project): string {
  return JSON.stringify(projectSchema.omit({ updatedAt: true, lastRevision: true }).parse(project));
}

/** A conflict starts with the resolution that loses nothing. */
export function compareProject(project: Project, localProject: Project | null): IncomingProject {
  if (!localProject) return { status: 'NEW', project };
  if (serializeContent(project) === serializeContent(localProject)) {
    return { status: 'IDENTICAL', project };
  }
  return { status: 'DIFFERENT', project, localProject, resolution: 'KEEP_BOTH' };
}

/** Returns the project to store, if any. */
export function resolveProject(incoming: IncomingProject, copyName: string): Project | null {
  const { project } = incoming;
  if (incoming.status !== 'DIFFERENT') return incoming.status === 'NEW' ? project : null;
  if (incoming.resolution === 'KEEP_BOTH') return { ...project, id: createId(), name: copyName };
  const lastRevision = Math.max(project.lastRevision, incoming.localProject.lastRevision);
  return incoming.resolution === 'REPLACE' ? { ...project, lastRevision } : null;
}

/** Adds what the phone has no record of. Where both know a remnant, the phone's record stands. */
export function mergeInventory(local: Inventory, incoming: Inventory): Inventory {
  const knownIds = new Set([...local.remnants.map(({ id }) => id), ...local.removedIds]);
  return {
    remnants: [...local.remnants, ...incoming.remnants.filter(({ id }) => !knownIds.has(id))],
    removedIds: [...local.removedIds, ...incoming.removedIds.filter((id) => !knownIds.has(id))],
  };
}
