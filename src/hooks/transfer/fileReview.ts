import type { AppStores } from '@/hooks/stores/appStores';
import type { InputFile } from '@/services/device/types';
import { MAX_FILE_BYTES } from '@/services/model/limits';
import type { Project } from '@/services/model/project';
import {
  compareProject,
  type IncomingProject,
  mergeInventory,
  resolveProject,
} from '@/services/storage/fileMerge';
import { isKerfbarFile, type KerfbarFile, parseKerfbarFile } from '@/services/storage/kerfbarFile';
import { getRecordErrorCode } from '@/services/storage/record';
import { createId } from '@/utils/id';

/** The content of a .kerfbar file, and what the user has chosen to take from it. */
export interface FileReview extends Omit<KerfbarFile, 'projects'> {
  projects: IncomingProject[];
  newRemnantCount: number;
  includesInventory: boolean;
  includesSettings: boolean;
}

export type FileErrorCode =
  'NOT_KERFBAR' | 'TOO_LARGE' | 'DAMAGED' | 'NEWER_VERSION' | 'READ_FAILED';

async function compareWithStored(project: Project, stores: AppStores): Promise<IncomingProject> {
  try {
    return compareProject(project, await stores.projectStore.getState().loadProject(project.id));
  } catch (error) {
    // A new id leaves an unreadable project with the same id untouched.
    const id = getRecordErrorCode(error) === 'MISSING' ? project.id : createId();
    return compareProject({ ...project, id }, null);
  }
}

/** Changes nothing on the phone. Rejects when the file cannot be read at all. */
export async function reviewFile(
  file: InputFile,
  stores: AppStores,
): Promise<FileReview | FileErrorCode> {
  if (file.sizeBytes > MAX_FILE_BYTES) return 'TOO_LARGE';
  const bytes = await file.readBytes();
  if (!isKerfbarFile(bytes)) return 'NOT_KERFBAR';

  let content: KerfbarFile;
  try {
    content = parseKerfbarFile(bytes);
  } catch (error) {
    return getRecordErrorCode(error) === 'NEWER_VERSION' ? 'NEWER_VERSION' : 'DAMAGED';
  }
  const local = stores.inventoryStore.getState().value;
  const merged = mergeInventory(local, content.inventory ?? local);
  return {
    ...content,
    projects: await Promise.all(
      content.projects.map((project) => compareWithStored(project, stores)),
    ),
    newRemnantCount: merged.remnants.length - local.remnants.length,
    includesInventory: content.inventory !== null,
    includesSettings: content.settings !== null,
  };
}

export function hasChanges(review: FileReview): boolean {
  return (
    review.includesSettings ||
    (review.includesInventory && review.newRemnantCount > 0) ||
    review.projects.some((incoming) => resolveProject(incoming, '') !== null)
  );
}

/** Stores what the user chose, and returns the function that undoes it. */
export function applyReview(
  review: FileReview,
  { projectStore, inventoryStore, settingsStore }: AppStores,
  getCopyName: (project: Project) => string,
): () => void {
  const { putProject, deleteProject, loadedProjects } = projectStore.getState();
  const { value: previousInventory, updateValue: updateInventory } = inventoryStore.getState();
  const { value: previousSettings, updateValue: updateSettings } = settingsStore.getState();
  const { inventory, settings } = review;
  const projects = review.projects.flatMap(
    (incoming) => resolveProject(incoming, getCopyName(incoming.project)) ?? [],
  );

  for (const project of projects) putProject(project);
  if (inventory && review.includesInventory) {
    updateInventory((local) => mergeInventory(local, inventory));
  }
  if (settings && review.includesSettings) updateSettings(() => settings);

  return () => {
    for (const { id } of projects) {
      const replacedProject = loadedProjects.get(id);
      if (replacedProject) putProject(replacedProject);
      else deleteProject(id);
    }
    updateInventory(() => previousInventory);
    if (review.includesSettings) updateSettings(() => previousSettings);
  };
}
