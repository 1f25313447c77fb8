import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppSettings } from '@/services/model/appSettings';
import type { Inventory } from '@/services/model/inventory';
import type { Project } from '@/services/model/project';
import type { ProjectSummary } from '@/services/model/projectSummary';
import { detachProject } from '@/services/planning/inventory';
import { applyRememberedStock } from '@/services/planning/project/materials';
import { summarizeProject } from '@/services/planning/project/summarizeProject';
import type { ProjectRepository } from '@/services/storage/projectRepository';
import type { SaveQueue } from '@/services/storage/saveQueue';
import { compareText } from '@/utils/compareText';

import {
  applyUndoStep,
  type ChangeKind,
  getUndoSteps,
  type ProjectHistory,
  recordChange,
} from './projectHistory';
import type { RecordStore } from './recordStore';

interface ProjectStoreOptions {
  repository: ProjectRepository;
  saveQueue: SaveQueue;
  settingsStore: RecordStore<AppSettings>;
  inventoryStore: RecordStore<Inventory>;
}

export interface ProjectState {
  /** Every readable project, the most recently updated first. */
  summaries: ProjectSummary[];
  unreadableIds: string[];
  /** The projects opened so far. They stay in memory, so a failed write loses nothing. */
  loadedProjects: ReadonlyMap<string, Project>;
  history: ProjectHistory | null;

  loadSummaries: () => Promise<void>;
  /** Rejects when the project is unreadable; see `getRecordErrorCode`. */
  loadProject: (projectId: string) => Promise<Project>;
  /** Opens a blank project, which is listed and stored from its first change on. */
  startProject: (project: Project) => void;
  /** Adds a project exactly as it is, or replaces the one with its id. */
  putProject: (project: Project) => void;
  updateProject: (
    projectId: string,
    kind: ChangeKind,
    update: (project: Project) => Project,
  ) => void;
  undoChange: (projectId: string, kind: ChangeKind) => void;
  /** Returns the function that undoes the deletion. */
  deleteProject: (projectId: string) => () => void;
}

export function getLoadedProject({ loadedProjects }: ProjectState, projectId: string): Project {
  const project = loadedProjects.get(projectId);
  if (!project) throw new Error(`projectId ${projectId} is not loaded`);
  return project;
}

function sortSummaries(summaries: ProjectSummary[]): ProjectSummary[] {
  return [...summaries].sort((left, right) => compareText(right.updatedAt, left.updatedAt));
}

function insertSummary(summaries: ProjectSummary[], summary: ProjectSummary): ProjectSummary[] {
  return sortSummaries([summary, ...summaries.filter(({ id }) => id !== summary.id)]);
}

function affectsInventory({ keptRemnants, consumedRemnantIds }: ProjectSummary): boolean {
  return keptRemnants.length > 0 || consumedRemnantIds.length > 0;
}

export function createProjectStore(options: ProjectStoreOptions): StoreApi<ProjectState> {
  const { repository, saveQueue, settingsStore, inventoryStore } = options;
  const store = createStore<ProjectState>(() => ({
    summaries: [],
    unreadableIds: [],
    loadedProjects: new Map(),
    history: null,
    loadSummaries,
    loadProject,
    startProject: holdProject,
    putProject,
    updateProject,
    undoChange,
    deleteProject,
  }));
  const { getState, setState } = store;

  function enqueueWrite(projectId: string, write: () => Promise<void>): void {
    saveQueue.enqueueTask({ key: `project ${projectId}`, subject: 'project', write });
  }

  /** Keeps a copy that is already in memory, because the user may have changed it. */
  function holdProject(project: Project): void {
    setState((state) => ({
      loadedProjects: new Map([[project.id, project], ...state.loadedProjects]),
    }));
  }

  function commitProject(project: Project, history: ProjectHistory | null): void {
    setState((state) => ({
      loadedProjects: new Map(state.loadedProjects).set(project.id, project),
      summaries: insertSummary(state.summaries, summarizeProject(project)),
      unreadableIds: state.unreadableIds.filter((id) => id !== project.id),
      history,
    }));
    enqueueWrite(project.id, () => repository.saveProject(project));
  }

  async function loadSummaries(): Promise<void> {
    const { summaries, unreadableIds } = await repository.listProjects();
    setState({ summaries: sortSummaries(summaries), unreadableIds });
  }

  async function loadProject(projectId: string): Promise<Project> {
    if (getState().loadedProjects.has(projectId)) return getLoadedProject(getState(), projectId);
    await saveQueue.waitUntilIdle();
    holdProject(await repository.loadProject(projectId));
    return getLoadedProject(getState(), projectId);
  }

  function updateProject(
    projectId: string,
    kind: ChangeKind,
    update: (project: Project) => Project,
  ): void {
    const before = getLoadedProject(getState(), projectId);
    const after = { ...update(before), updatedAt: new Date().toISOString() };
    commitProject(
      applyRememberedStock(after, settingsStore.getState().value),
      recordChange(getState().history, kind, before, after),
    );
  }

  function undoChange(projectId: string, kind: ChangeKind): void {
    const steps = [...getUndoSteps(getState().history, projectId, kind)];
    const step = steps.pop();
    if (!step) return;
    const updatedAt = new Date().toISOString();
    commitProject(
      { ...applyUndoStep(getLoadedProject(getState(), projectId), step), updatedAt },
      { projectId, kind, steps },
    );
  }

  function listOtherSummaries(projectId: string): ProjectSummary[] {
    return getState().summaries.filter(({ id }) => id !== projectId);
  }

  /** The rack keeps what the project's cutting did to it. Returns the function that undoes this. */
  function detachInventory(summary: ProjectSummary): () => void {
    const before = inventoryStore.getState().value;
    const after = detachProject(before, summary, listOtherSummaries(summary.id));
    inventoryStore.setState({ value: after });
    return () =>
      inventoryStore.getState().updateValue((value) => (value === after ? before : value));
  }

  function putProject(project: Project): void {
    const replaced = getState().summaries.find(({ id }) => id === project.id);
    if (replaced && affectsInventory(replaced)) {
      const remaining = [summarizeProject(project), ...listOtherSummaries(project.id)];
      inventoryStore.getState().updateValue((value) => detachProject(value, replaced, remaining));
    }
    commitProject(project, null);
  }

  function deleteProject(projectId: string): () => void {
    const project = getState().loadedProjects.get(projectId);
    const summary = getState().summaries.find(({ id }) => id === projectId);
    const restoreInventory = summary && affectsInventory(summary) ? detachInventory(summary) : null;
    setState((state) => ({
      loadedProjects: new Map([...state.loadedProjects].filter(([id]) => id !== projectId)),
      summaries: state.summaries.filter(({ id }) => id !== projectId),
      unreadableIds: state.unreadableIds.filter((id) => id !== projectId),
    }));
    enqueueWrite(projectId, async () => {
      if (restoreInventory) await inventoryStore.getState().writeValue();
      await repository.removeProject(projectId);
    });

    return () => {
      if (project) {
        commitProject(project, null);
      } else {
        setState(({ summaries, unreadableIds }) =>
          summary
            ? { summaries: insertSummary(summaries, summary) }
            : { unreadableIds: [...unreadableIds, projectId] },
        );
        enqueueWrite(projectId, () => repository.restoreProject(projectId));
      }
      restoreInventory?.();
    };
  }

  return store;
}
