import { useEffect, useState } from 'react';

import type { AppStores } from '@/hooks/stores/appStores';
import { useStores } from '@/hooks/useStores';
import { serializeKerfbarFile } from '@/services/storage/kerfbarFile';

export type Backup =
  | { status: 'building' | 'tooLarge' }
  | { status: 'ready'; content: Uint8Array; projectCount: number; unreadableCount: number };

async function buildBackup(stores: AppStores): Promise<Backup> {
  const { summaries, unreadableIds, loadProject } = stores.projectStore.getState();
  const results = await Promise.all(summaries.map(({ id }) => loadProject(id).catch(() => null)));
  const projects = results.filter((project) => project !== null);
  const unreadableCount = unreadableIds.length + results.length - projects.length;
  const inventory = stores.inventoryStore.getState().value;
  const settings = stores.settingsStore.getState().value;
  try {
    const content = serializeKerfbarFile({ projects, inventory, settings });
    return { status: 'ready', content, projectCount: projects.length, unreadableCount };
  } catch {
    return { status: 'tooLarge' };
  }
}

/** Builds a backup of every project, the rack and the settings, once, on mounting. */
export function useBackup(): Backup {
  const stores = useStores();
  const [backup, setBackup] = useState<Backup>({ status: 'building' });
  useEffect(() => void buildBackup(stores).then(setBackup), [stores]);
  return backup;
}
