// A project is stored as a small head and immutable chunks of pieces, or of one plan. A save
// writes the chunks that changed under new keys, and then the head, which commits them. A failure
// at any step therefore leaves the last good copy whole, and a cut never rewrites the geometry.
import { z, type ZodType } from 'zod';

import { pieceSchema } from '@/services/model/piece';
import { type Project, projectSchema } from '@/services/model/project';
import { type ProjectSummary, projectSummarySchema } from '@/services/model/projectSummary';
import { idSchema } from '@/services/model/values';
import { summarizeProject } from '@/services/planning/project/summarizeProject';

import { assignChunks, type Chunk } from './chunks';
import type { KeyValueStore } from './keyValueStore';
import { readRecord, RecordError, serializeRecord } from './record';
import { validPlansSchema } from './validPlans';

const PIECES_PER_CHUNK = 100;

const headSchema = z.object({
  project: projectSchema.omit({ pieces: true, plans: true }),
  summary: projectSummarySchema,
  pieceChunkIds: z.array(idSchema),
  planChunkIds: z.array(idSchema),
});

const pieceChunkSchema = z.array(pieceSchema);

export interface ProjectRepository {
  /** Reads only the heads. */
  listProjects: () => Promise<{ summaries: ProjectSummary[]; unreadableIds: string[] }>;
  loadProject: (projectId: string) => Promise<Project>;
  saveProject: (project: Project) => Promise<void>;
  /** Works on unreadable projects too, and holds the records in memory for `restoreProject`. */
  removeProject: (projectId: string) => Promise<void>;
  restoreProject: (projectId: string) => Promise<void>;
}

function getHeadKey(projectId: string): string {
  return `project.${projectId}`;
}

function getChunkKey(projectId: string, chunkId: string): string {
  return `chunk.${projectId}.${chunkId}`;
}

/** Calls that change the same project must not overlap; the save queue sees to that. */
export function createProjectRepository(store: KeyValueStore): ProjectRepository {
  const storedChunksByProject = new Map<string, Set<Chunk>>();
  const removedRecordsByProject = new Map<string, Map<string, string>>();

  async function listIds(keyPrefix: string): Promise<string[]> {
    const keys = (await store.listKeys()).filter((key) => key.startsWith(keyPrefix));
    return keys.map((key) => key.slice(keyPrefix.length));
  }

  async function readHead(projectId: string): Promise<z.infer<typeof headSchema>> {
    const head = await readRecord(store, getHeadKey(projectId), headSchema);
    if (!head) throw new RecordError('MISSING');
    return head;
  }

  async function readChunk<Item>(
    projectId: string,
    id: string,
    schema: ZodType<Item[]>,
  ): Promise<Chunk<Item>> {
    const items = await readRecord(store, getChunkKey(projectId, id), schema);
    if (!items) throw new RecordError('DAMAGED');
    return { id, items };
  }

  async function listProjects(): ReturnType<ProjectRepository['listProjects']> {
    const projectIds = await listIds(getHeadKey(''));
    const heads = await Promise.all(projectIds.map((id) => readHead(id).catch(() => null)));
    return {
      summaries: heads.flatMap((head) => head?.summary ?? []),
      unreadableIds: projectIds.filter((_, index) => heads[index] === null),
    };
  }

  async function loadProject(projectId: string): Promise<Project> {
    const head = await readHead(projectId);
    const [pieceChunks, planChunks] = await Promise.all([
      Promise.all(head.pieceChunkIds.map((id) => readChunk(projectId, id, pieceChunkSchema))),
      Promise.all(head.planChunkIds.map((id) => readChunk(projectId, id, validPlansSchema))),
    ]);
    const chunks = [...pieceChunks, ...planChunks];
    // An interrupted save leaves chunks that no head names. The next save removes them.
    const orphanChunks = (await listIds(getChunkKey(projectId, '')))
      .filter((id) => !chunks.some((chunk) => chunk.id === id))
      .map((id) => ({ id, items: [] }));
    if (!storedChunksByProject.has(projectId)) {
      storedChunksByProject.set(projectId, new Set([...chunks, ...orphanChunks]));
    }
    return {
      ...head.project,
      pieces: pieceChunks.flatMap(({ items }) => items),
      plans: planChunks.flatMap(({ items }) => items),
    };
  }

  async function saveProject(project: Project): Promise<void> {
    const { pieces, plans, ...headProject } = project;
    const storedChunks = storedChunksByProject.get(project.id) ?? new Set<Chunk>();
    storedChunksByProject.set(project.id, storedChunks);
    const pieceChunks = assignChunks(pieces, PIECES_PER_CHUNK, storedChunks);
    const planChunks = assignChunks(plans, 1, storedChunks);
    const chunks = [...pieceChunks, ...planChunks];
    const isNew = (chunk: Chunk): boolean => !storedChunks.has(chunk);

    // What could not be read back must not replace a good copy. Plans have passed validatePlan.
    for (const chunk of pieceChunks.filter(isNew)) pieceChunkSchema.parse(chunk.items);
    const head = headSchema.parse({
      project: headProject,
      summary: summarizeProject(project),
      pieceChunkIds: pieceChunks.map(({ id }) => id),
      planChunkIds: planChunks.map(({ id }) => id),
    });

    for (const chunk of chunks.filter(isNew)) {
      await store.set(getChunkKey(project.id, chunk.id), serializeRecord(chunk.items));
      storedChunks.add(chunk);
    }
    await store.set(getHeadKey(project.id), serializeRecord(head));

    for (const chunk of [...storedChunks].filter((stored) => !chunks.includes(stored))) {
      storedChunks.delete(chunk);
      await store.remove(getChunkKey(project.id, chunk.id));
    }
  }

  async function removeProject(projectId: string): Promise<void> {
    const records = removedRecordsByProject.get(projectId) ?? new Map<string, string>();
    const chunkIds = await listIds(getChunkKey(projectId, ''));
    const keys = [getHeadKey(projectId), ...chunkIds.map((id) => getChunkKey(projectId, id))];
    for (const key of keys) {
      const text = await store.get(key);
      if (text !== null) records.set(key, text);
    }
    removedRecordsByProject.set(projectId, records);
    storedChunksByProject.delete(projectId);
    for (const key of keys) await store.remove(key);
  }

  async function restoreProject(projectId: string): Promise<void> {
    // In reverse, so that the head comes last.
    const records = [...(removedRecordsByProject.get(projectId) ?? [])].reverse();
    for (const [key, text] of records) await store.set(key, text);
    removedRecordsByProject.delete(projectId);
  }

  return { listProjects, loadProject, saveProject, removeProject, restoreProject };
}
