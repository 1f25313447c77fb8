import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/hooks/useServices';
import type { Services } from '@/services/device/types';

const routes = require.context('./app');

/** The routes in src/app, over the services that an entry point hands in. */
export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
