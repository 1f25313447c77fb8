import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/device/types';
import {
  type AppSettings,
  appSettingsSchema,
  createDefaultSettings,
} from '@/services/model/appSettings';
import { EMPTY_INVENTORY, type Inventory, inventorySchema } from '@/services/model/inventory';
import { createProjectRepository } from '@/services/storage/projectRepository';
import { createSaveQueue, type SaveQueue, type SaveSubject } from '@/services/storage/saveQueue';

import { createProjectStore, type ProjectState } from './projectStore';
import { createRecordStore, type RecordStore } from './recordStore';

interface StorageStatus {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** What the oldest failed write was saving, until it succeeds. */
  unsavedSubject: SaveSubject | null;
}

export interface AppStores {
  statusStore: StoreApi<StorageStatus>;
  settingsStore: RecordStore<AppSettings>;
  inventoryStore: RecordStore<Inventory>;
  projectStore: StoreApi<ProjectState>;
  saveQueue: SaveQueue;
  /** Reads the stored data, unless that has already succeeded. */
  loadStores: () => Promise<void>;
}

type StorageServices = Pick<Services, 'settingsStore' | 'documentStore' | 'localization'>;

export function createAppStores(services: StorageServices): AppStores {
  const statusStore = createStore<StorageStatus>(() => ({
    loadStatus: 'loading',
    unsavedSubject: null,
  }));
  const saveQueue = createSaveQueue(([failedTask]) =>
    statusStore.setState({ unsavedSubject: failedTask?.subject ?? null }),
  );
  const settingsStore = createRecordStore({
    key: 'settings',
    schema: appSettingsSchema,
    defaultValue: createDefaultSettings(services.localization.getPreferredLanguageCodes()),
    keyValueStore: services.settingsStore,
    saveQueue,
  });
  const inventoryStore = createRecordStore({
    key: 'inventory',
    schema: inventorySchema,
    defaultValue: EMPTY_INVENTORY,
    keyValueStore: services.documentStore,
    saveQueue,
  });
  const repository = createProjectRepository(services.documentStore);
  const projectStore = createProjectStore({ repository, saveQueue, settingsStore, inventoryStore });

  async function loadStores(): Promise<void> {
    if (statusStore.getState().loadStatus === 'loaded') return;
    try {
      await settingsStore.getState().loadValue();
      await inventoryStore.getState().loadValue();
      await projectStore.getState().loadSummaries();
      statusStore.setState({ loadStatus: 'loaded' });
    } catch {
      statusStore.setState({ loadStatus: 'failed' });
    }
  }

  return { statusStore, settingsStore, inventoryStore, projectStore, saveQueue, loadStores };
}
