// The rack is derived. Plans record which remnants they reserve, use up and leave, in the same
// write as the cut, so an interrupted save or an undo cannot make the rack and a plan disagree.
import type { Inventory, Remnant } from '@/services/model/inventory';
import type { Project } from '@/services/model/project';
import type { ProjectSummary } from '@/services/model/projectSummary';
import { dedupeBy } from '@/utils/collections';

export interface InventoryEntry {
  remnant: Remnant;
  /** The project whose plan reserves the remnant. */
  reservedBy: ProjectSummary | null;
}

/** The inventory as one project sees it. */
export interface ProjectInventory {
  /** What a calculation may use: remnants that are free or that this project reserves. */
  remnants: Remnant[];
  /** Remnants known to be gone, or closed to this project. An id from another phone is in neither. */
  unavailableIds: ReadonlySet<string>;
}

/** Returns the ids of the remnants that the plans of `summaries` reserve or have used. */
export function listPlannedRemnantIds(summaries: readonly ProjectSummary[]): string[] {
  return summaries.flatMap((summary) => [
    ...summary.reservedRemnantIds,
    ...summary.consumedRemnantIds,
  ]);
}

export function listInventoryEntries(
  inventory: Inventory,
  summaries: readonly ProjectSummary[],
): InventoryEntry[] {
  const keptRemnants = summaries.flatMap((summary) => summary.keptRemnants);
  const keptIds = new Set(keptRemnants.map(({ id }) => id));
  // The edited copy of a kept offcut counts only while its plan still keeps the offcut.
  const storedRemnants = inventory.remnants.filter(
    ({ id, sourceProjectId }) => sourceProjectId === null || keptIds.has(id),
  );
  const absentIds = new Set([
    ...inventory.removedIds,
    ...summaries.flatMap((summary) => summary.consumedRemnantIds),
  ]);
  const reservations = new Map(
    summaries.flatMap((summary) => summary.reservedRemnantIds.map((id) => [id, summary] as const)),
  );
  return dedupeBy([...storedRemnants, ...keptRemnants], ({ id }) => id)
    .filter(({ id }) => !absentIds.has(id))
    .map((remnant) => ({ remnant, reservedBy: reservations.get(remnant.id) ?? null }));
}

export function getProjectInventory(
  project: Project,
  inventory: Inventory,
  summaries: readonly ProjectSummary[],
): ProjectInventory {
  const allRemnants = listInventoryEntries(inventory, summaries).map(({ remnant }) => remnant);
  // A project that does not use the inventory still reuses its own offcuts.
  const excludedRemnants = project.settings.usesInventory
    ? []
    : allRemnants.filter(({ sourceProjectId }) => sourceProjectId !== project.id);
  const unavailableIds = new Set([
    ...inventory.removedIds,
    ...listPlannedRemnantIds(summaries.filter(({ id }) => id !== project.id)),
    ...excludedRemnants.map(({ id }) => id),
  ]);
  return { remnants: allRemnants.filter(({ id }) => !unavailableIds.has(id)), unavailableIds };
}

/** Adds remnants, replaces those with the same ids, and restores removed ones. */
export function putRemnants(inventory: Inventory, remnants: readonly Remnant[]): Inventory {
  const remnantsById = new Map([...inventory.remnants, ...remnants].map((item) => [item.id, item]));
  const putIds = new Set(remnants.map(({ id }) => id));
  return {
    remnants: [...remnantsById.values()],
    removedIds: inventory.removedIds.filter((id) => !putIds.has(id)),
  };
}

export function removeRemnants(inventory: Inventory, remnantIds: readonly string[]): Inventory {
  const removedIds = new Set([...inventory.removedIds, ...remnantIds]);
  return {
    remnants: inventory.remnants.filter(({ id }) => !removedIds.has(id)),
    removedIds: [...removedIds],
  };
}

/** Copies what a project's cutting did to the rack into `inventory`, so it can be deleted. */
export function detachProject(inventory: Inventory, summary: ProjectSummary): Inventory {
  const keptIds = new Set(summary.keptRemnants.map(({ id }) => id));
  const keptRemnants = listInventoryEntries(inventory, [summary])
    .filter(({ remnant }) => keptIds.has(remnant.id))
    .map(({ remnant }) => ({ ...remnant, sourceProjectId: null }));
  return removeRemnants(putRemnants(inventory, keptRemnants), summary.consumedRemnantIds);
}
