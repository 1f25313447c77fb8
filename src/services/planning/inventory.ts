// The rack is derived. Plans record which remnants they reserve, use up and leave, in the same
// write as the cut, so an interrupted save or an undo cannot make the rack and a plan disagree.
import type { Inventory, Remnant } from '@/services/model/inventory';
import { getMaterial } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import type { ProjectSummary } from '@/services/model/projectSummary';
import { dedupeBy } from '@/utils/collections';
import { compareText } from '@/utils/compareText';

import { isRemnantProgram, isStarted, listRemnantIds } from './programs/bars';

export interface InventoryEntry {
  remnant: Remnant;
  /** The project whose plan reserves the remnant. */
  reservedBy: ProjectSummary | null;
}

/** The inventory as one project sees it. */
export interface ProjectInventory {
  /** What a calculation may use: remnants that are free or that this project reserves. */
  remnants: Remnant[];
}

export const NO_INVENTORY: ProjectInventory = { remnants: [] };

/** Returns the ids of the remnants that the plans of `summaries` reserve or have used. */
export function listPlannedRemnantIds(summaries: readonly ProjectSummary[]): string[] {
  return summaries.flatMap((summary) => [
    ...summary.reservedRemnantIds,
    ...summary.consumedRemnantIds,
  ]);
}

function getAbsentIds(
  { removedIds }: Inventory,
  summaries: readonly ProjectSummary[],
): Set<string> {
  return new Set([...removedIds, ...summaries.flatMap((summary) => summary.consumedRemnantIds)]);
}

/** Two copies of a project reserve the same remnants. The more recently updated one has them. */
function getReservations(summaries: readonly ProjectSummary[]): Map<string, ProjectSummary> {
  const oldestFirst = [...summaries].sort((left, right) =>
    compareText(left.updatedAt, right.updatedAt),
  );
  return new Map(
    oldestFirst.flatMap((summary) => summary.reservedRemnantIds.map((id) => [id, summary])),
  );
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
  const absentIds = getAbsentIds(inventory, summaries);
  const reservations = getReservations(summaries);
  return dedupeBy([...storedRemnants, ...keptRemnants], ({ id }) => id)
    .filter(({ id }) => !absentIds.has(id))
    .map((remnant) => ({ remnant, reservedBy: reservations.get(remnant.id) ?? null }));
}

/** Lists the remnants that a plan counts on and has not started, as the plan knows them. */
export function listReservedRemnants(plan: Plan): Remnant[] {
  return plan.programs
    .filter(isRemnantProgram)
    .flatMap(({ barGroups, stockLengthMm: lengthMm }) => {
      const remnantIds = listRemnantIds(barGroups.filter((group) => !isStarted(group)));
      return remnantIds.map((id) => ({
        ...getMaterial(plan),
        id,
        lengthMm,
        sourceProjectId: null,
      }));
    });
}

export function getProjectInventory(
  project: Project,
  inventory: Inventory,
  summaries: readonly ProjectSummary[],
): ProjectInventory {
  const listedRemnants = listInventoryEntries(inventory, summaries).map(({ remnant }) => remnant);
  // A plan made on another phone counts on remnants that this phone has no record of.
  const allRemnants = dedupeBy(
    [...listedRemnants, ...project.plans.flatMap(listReservedRemnants)],
    ({ id }) => id,
  );
  const absentIds = getAbsentIds(inventory, summaries);
  const reservations = getReservations(summaries);

  const remnants = allRemnants.filter(({ id, sourceProjectId }) => {
    const isHeldByOther = (reservations.get(id) ?? project).id !== project.id;
    // A project that does not use the inventory still reuses its own offcuts.
    const isAllowed = project.settings.usesInventory || sourceProjectId === project.id;
    return isAllowed && !isHeldByOther && !absentIds.has(id);
  });
  return { remnants };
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

/**
 * Copies what a project's cutting did to the rack into `inventory`, so that it can be deleted or
 * replaced. What `remainingSummaries` also record stays derived from them, where Undo reaches it.
 */
export function detachProject(
  inventory: Inventory,
  summary: ProjectSummary,
  remainingSummaries: readonly ProjectSummary[],
): Inventory {
  const keptIds = new Set(summary.keptRemnants.map(({ id }) => id));
  const consumedIds = new Set(summary.consumedRemnantIds);
  for (const remaining of remainingSummaries) {
    for (const { id } of remaining.keptRemnants) keptIds.delete(id);
    for (const id of remaining.consumedRemnantIds) consumedIds.delete(id);
  }

  const keptRemnants = listInventoryEntries(inventory, [summary])
    .filter(({ remnant }) => keptIds.has(remnant.id))
    .map(({ remnant }) => ({ ...remnant, sourceProjectId: null }));
  return removeRemnants(putRemnants(inventory, keptRemnants), [...consumedIds]);
}
