import { createAppStores } from '@/hooks/stores/appStores';

import { createMemoryServices } from './memoryServices';

/** Loads the app's stores with no screen. `restart` loads new ones from what these have written. */
export async function startStores(services = createMemoryServices()) {
  const stores = createAppStores(services);
  await stores.loadStores();
  return {
    ...stores,
    services,
    getProjects: stores.projectStore.getState,
    restart: () => stores.saveQueue.waitUntilIdle().then(() => startStores(services)),
  };
}
