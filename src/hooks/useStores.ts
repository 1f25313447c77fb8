import { memoizeByIdentity } from '@/utils/memoize';

import { type AppStores, createAppStores } from './stores/appStores';
import { useServices } from './useServices';

// The stores live as long as the services, not as long as a component, so unsaved changes survive
// when the error boundary replaces the tree.
const getAppStores = memoizeByIdentity(createAppStores);

export function useStores(): AppStores {
  return getAppStores(useServices());
}
